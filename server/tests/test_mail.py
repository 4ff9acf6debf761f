from email import message_from_bytes

import pytest

from hallday.mail import Mail, build_message


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("Cake\r\nBcc: al@example.com", "Cake Bcc: al@example.com"),
        ("=?utf-8?q?Cake=0ABcc:_al@example.com?=", "= ?utf-8?q?Cake=0ABcc:_al@example.com?="),
    ],
    ids=["plain", "encoded word"],
)
def test_line_break_in_a_subject_adds_no_header(subject, expected):
    content = build_message(Mail("jo@example.com", subject, ""), "hallday@example.com").as_bytes()

    message = message_from_bytes(content)

    assert (message["Subject"], message["Bcc"]) == (expected, None)
