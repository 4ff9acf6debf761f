"""Chooses a reader by the file's content, since names and media types are unreliable."""

import re
from datetime import date

import charset_normalizer

from hallday.imports.readers.csv_reader import read_csv
from hallday.imports.readers.ics_reader import read_ics
from hallday.imports.readers.table import FileLimitError, Table, UnreadableFileError
from hallday.imports.readers.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
ICS_SIGNATURE = "BEGIN:VCALENDAR"
# Some calendars fold a long line between the bytes of one UTF-8 character.
FOLD_INSIDE_CHARACTER = re.compile(rb"\r?\n[ \t](?=[\x80-\xbf])")
# The signatures of PDF, and of the container of XLS and of password-protected XLSX.
UNSUPPORTED_SIGNATURES = (b"%PDF", b"\xd0\xcf\x11\xe0")
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "utf_32", "cp1252", "cp1251"]
# At its default of 0.2, charset-normalizer takes a table of Chinese names for noise.
MAX_NOISE_RATIO = 1.0
UNSUPPORTED_FORMAT_MESSAGE = "file must be CSV, ICS, or XLSX without a password"


def decode_text(content: bytes) -> str:
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=MAX_NOISE_RATIO, preemptive_behaviour=False
    )
    if not matches:
        raise UnreadableFileError(f"{UNSUPPORTED_FORMAT_MESSAGE}; save a CSV file as UTF-8")
    # Matches are sorted best first, but a code page outranks valid UTF-8 for text such as "€50".
    return str(max(matches, key=lambda match: "utf_8" in match.could_be_from_charset))


def read_file(content: bytes, sheet_name: str | None, today: date) -> Table:
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnreadableFileError(UNSUPPORTED_FORMAT_MESSAGE)
    try:
        if content.startswith(ZIP_SIGNATURE):
            return read_xlsx(content, sheet_name)
        is_ics_bytes = ICS_SIGNATURE.encode() in content[:32]
        text = decode_text(FOLD_INSIDE_CHARACTER.sub(b"", content) if is_ics_bytes else content)
        if text.lstrip()[: len(ICS_SIGNATURE)].upper() == ICS_SIGNATURE:
            return read_ics(text.lstrip(), today)
        return read_csv(text)
    except (UnreadableFileError, FileLimitError):
        raise
    except Exception as error:
        # The parsers raise many exception types for damaged input, and document none of them.
        raise UnreadableFileError(
            f"file is damaged, or is not CSV, XLSX or ICS: {error!s:.200}"
        ) from None
