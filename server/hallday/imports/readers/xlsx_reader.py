import io
import shutil
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from functools import lru_cache
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from openpyxl import load_workbook
from openpyxl.cell import Cell as SheetCell
from openpyxl.cell import MergedCell
from openpyxl.styles.numbers import is_datetime
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from hallday.imports.readers.table import (
    Cell,
    FileLimitError,
    Table,
    UnreadableFileError,
    build_table,
    score_first_rows,
)

MAX_UNPACKED_BYTES = 64 * 1024**2
MAX_CELL_LENGTH = 100_000
# Excel counts days from this year, so a time of 24:00 or later is read as a date in it.
EPOCH_YEAR = 1900


def unpack_archive(content: bytes) -> io.BytesIO:
    """Return an uncompressed copy. Copying in chunks stops at an entry's declared size."""
    output = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as archive, ZipFile(output, "w") as unpacked_archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise FileLimitError(
                f"file unpacks to more than the limit of {MAX_UNPACKED_BYTES // 1024**2} MiB"
            )
        for entry in archive.infolist():
            # XLSX allows no other method, and zipfile does not bound their output.
            if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise UnreadableFileError("file uses a compression method that XLSX does not allow")
            with archive.open(entry) as source, unpacked_archive.open(entry.filename, "w") as copy:
                shutil.copyfileobj(source, copy)
    return output


@lru_cache(maxsize=256)
def is_date_only_format(number_format: str) -> bool:
    return is_datetime(number_format.lower()) == "date"


def convert_cell(cell: SheetCell | MergedCell) -> Cell:
    """Write dates and times in ISO 8601, which has only one reading."""
    match value := cell.value:
        case None:
            return ""
        case str() if len(value) > MAX_CELL_LENGTH:
            raise FileLimitError(f"file has a cell of more than {MAX_CELL_LENGTH:,} characters")
        case str():
            # An escape may name half of a surrogate pair, which is not valid text on its own.
            return unescape(value).encode("utf-16", "surrogatepass").decode("utf-16", "replace")
        case bool():
            return str(value)
        case int() | float():
            # Excel keeps 15 significant digits; more would show binary rounding errors.
            return Decimal(f"{value:.15g}")
        case datetime() if value.year <= EPOCH_YEAR:
            return value.time().isoformat()
        case datetime() if value.time() == time() and is_date_only_format(cell.number_format):
            return value.date().isoformat()
        case timedelta():
            return (datetime.combine(date.min, time()) + abs(value)).time().isoformat()
        case _:
            return str(value)


def generate_rows(sheet: Worksheet) -> Iterator[list[Cell]]:
    for cells in sheet.iter_rows():
        yield [convert_cell(cell) for cell in cells]


def read_xlsx(content: bytes, sheet_name: str | None) -> Table:
    """Read `sheet_name`, or else the first visible sheet with the best header."""
    workbook = load_workbook(
        unpack_archive(content), read_only=True, data_only=True, keep_links=False
    )
    sheets = {sheet.title: sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"}
    for sheet in sheets.values():
        # Some programs declare wrong dimensions, which would cut rows off.
        sheet.reset_dimensions()
    if sheet_name is None:
        sheet_name = max(sheets, key=lambda name: score_first_rows(generate_rows(sheets[name])))
    elif sheet_name not in sheets:
        raise UnreadableFileError(f"file has no sheet named sheetName ({sheet_name!r})")
    table = build_table("xlsx", generate_rows(sheets[sheet_name]))
    return Table("xlsx", table.header, table.rows, sheet_name, list(sheets))
