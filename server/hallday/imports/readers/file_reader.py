"""Chooses a reader by the file's content, since names and media types are unreliable."""

import asyncio
import re
from datetime import date
from functools import partial

from hallday.errors import PayloadTooLargeError
from hallday.imports.errors import InvalidFileError
from hallday.imports.readers.csv_reader import read_csv
from hallday.imports.readers.decoding import decode_text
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


async def read_table(content: bytes, sheet_name: str | None, today: date) -> Table:
    if content.startswith(UNSUPPORTED_SIGNATURES):
        raise UnreadableFileError(
            "file must be CSV, ICS, or XLSX without a password", "unsupported_format"
        )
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
