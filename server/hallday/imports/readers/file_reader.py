"""Chooses a reader by the file's content, since names and media types are unreliable."""

import asyncio
import re
from datetime import date
from functools import partial

import charset_normalizer

from hallday.errors import PayloadTooLargeError
from hallday.imports.errors import InvalidFileError
from hallday.imports.readers.csv_reader import read_csv
from hallday.imports.readers.ics_reader import read_ics
from hallday.imports.readers.process import read_in_process
from hallday.imports.readers.table import FileLimitError, Table, UnreadableFileError
from hallday.imports.readers.xlsx_reader import read_xlsx
from hallday.imports.schemas import FileProblem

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
        raise UnreadableFileError(
            f"{UNSUPPORTED_FORMAT_MESSAGE}; save a CSV file as UTF-8", "unsupported_format"
        )
    # Matches are sorted best first, but a code page outranks valid UTF-8 for text such as "€50".
    return str(max(matches, key=lambda match: "utf_8" in match.could_be_from_charset))


async def read_table(content: bytes, sheet_name: str | None, today: date) -> Table:
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnreadableFileError(UNSUPPORTED_FORMAT_MESSAGE, "unsupported_format")
    if content.startswith(ZIP_SIGNATURE):
        return await read_in_process(partial(read_xlsx, content, sheet_name))
    if ICS_SIGNATURE.encode() in content[:32]:
        content = FOLD_INSIDE_CHARACTER.sub(b"", content)
    text = await asyncio.to_thread(decode_text, content)
    if text.lstrip()[: len(ICS_SIGNATURE)].upper() == ICS_SIGNATURE:
        return await read_in_process(partial(read_ics, text.lstrip(), today))
    return await asyncio.to_thread(read_csv, text)


async def read_file(content: bytes, sheet_name: str | None, today: date) -> Table:
    try:
        return await read_table(content, sheet_name, today)
    except UnreadableFileError as error:
        problem = FileProblem(code=error.code, value=error.value, row_number=error.row_number)
        raise InvalidFileError("file", str(error), problem) from None
    except FileLimitError as error:
        raise PayloadTooLargeError(str(error)) from None
