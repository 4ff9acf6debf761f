import pytest

from hallday.imports.readers.decoding import decode_text
from tests.support.imports import build_csv, list_booking_values, preview_import

NAMES_BY_ENCODING = {
    "utf-8": ["测试客户", "José", "€50 club", "Zoë 🎂 Анна", "Bell\x07 é"],
    "utf-8-sig": ["José"],
    "utf-16": ["José", "Анна Петрова", "山田太一さくら", "さくら幼稚園 🎂"],
    "utf-16-be": ["José", "Анна Петрова"],
    "cp1250": ["Łukasz Wiśniewski", "Jiří Dvořák", "Kovács Győző"],
    "cp1251": ["Анна Петрова", "Олена Шевченко"],
    "cp1252": ["José Muñoz", "Søren Åberg", "Hélène O’Brien – café", "Jürgen Weiß", "Chloë", "£50"],
    "cp1253": ["Γιώργος Παπαδόπουλος", "Μαρία"],
    "cp1254": ["Ayşe Yılmaz", "Çağrı Öztürk"],
    "cp1255": ["דוד כהן", "שרה לוי"],
    "cp1256": ["محمد علي", "فاطمة الزهراء"],
    "cp1257": ["Jānis Bērziņš"],
    "cp874": ["สมชาย ใจดี"],
    "cp932": ["山田太郎", "さくら幼稚園"],
    "cp936": ["测试客户", "王伟"],
    "cp949": ["김민준", "이서연"],
}


@pytest.mark.parametrize("encoding", NAMES_BY_ENCODING)
def test_file_of_local_names_is_decoded(encoding):
    text = build_csv(*({"client": name} for name in NAMES_BY_ENCODING[encoding] * 10))

    assert decode_text(text.encode(encoding)) == text


@pytest.mark.parametrize(
    ("encoding", "client_name"),
    [
        (encoding, name)
        for encoding in ("utf-8", "utf-16", "cp1252")
        for name in NAMES_BY_ENCODING[encoding]
    ],
)
def test_one_local_name_among_english_ones_is_decoded(encoding, client_name):
    text = build_csv(*[{}] * 70, {"client": client_name}, *[{}] * 30)

    assert decode_text(text.encode(encoding)) == text


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
def test_only_accent_at_the_end_of_a_long_file_is_decoded(encoding):
    text = build_csv(*[{}] * 10_000, {"client": "José"})

    assert decode_text(text.encode(encoding)) == text


def test_import_shows_the_decoded_name(owner):
    content = build_csv({"client": "Łukasz Wiśniewski"}).encode("cp1250")

    result = preview_import(owner, content)

    assert list_booking_values(result, "clientName") == ["Łukasz Wiśniewski"]
