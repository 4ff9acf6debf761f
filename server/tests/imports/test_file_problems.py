import pytest

from tests.support.imports import build_csv, build_event, build_ics, post_import

SECONDLY_EVENT = build_event("DTSTART:20270612T180000Z", "DURATION:PT1H", "RRULE:FREQ=SECONDLY")


@pytest.mark.parametrize(
    ("content", "code", "value", "row_number"),
    [
        (b"%PDF-1.4 contract", "unsupported_format", None, None),
        (b"PK\x03\x04 truncated", "damaged_file", None, None),
        (b"\n \n", "no_rows", None, None),
        (build_csv({"notes": '"unclosed'}), "unmatched_quote", None, 2),
        (build_ics(SECONDLY_EVENT), "repeats_too_often", "Yoga", None),
        (build_csv({"date": "07/08/2027"}), "ambiguous_date", "07/08/2027", 2),
    ],
    ids=["pdf", "truncated xlsx", "blank", "unclosed quote", "secondly rule", "ambiguous date"],
)
def test_refused_file_reports_its_problem(owner, content, code, value, row_number):
    response = post_import(owner, content)

    assert response.json()["fileProblem"] == {"code": code, "value": value, "rowNumber": row_number}
