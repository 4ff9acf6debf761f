"""The table that every reader returns, and the search for its header row."""

import re
from collections.abc import Iterable
from dataclasses import dataclass, field
from decimal import Decimal
from itertools import chain, islice
from typing import Literal

from hallday.imports.columns import match_columns

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 200
MAX_TEXT_LENGTH = 25_000_000
# Excel's last row. A sheet with a formatted column is saved with that many empty rows.
MAX_ROW_NUMBER = 1_048_576
ROW_LIMIT_MESSAGE = f"file exceeds the limit of {MAX_ROW_COUNT:,} rows"
HEADER_SEARCH_ROW_COUNT = 30
NUMERIC_DATE = re.compile(r"\d{1,2}[-./]\d{1,2}[-./]\d{2}")

FileFormat = Literal["csv", "xlsx", "ics"]
# A `Decimal` is a spreadsheet's numeric cell, whose value is never ambiguous.
Cell = str | Decimal
NumberedRow = tuple[int, list[Cell]]
FileProblemCode = Literal[
    "damaged_file",
    "unsupported_format",
    "no_rows",
    "unmatched_quote",
    "repeats_too_often",
    "ambiguous_date",
]


class UnreadableFileError(Exception):
    """Unpickling from a reader's process passes `message` alone, then restores the attributes."""

    def __init__(
        self,
        message: str,
        code: FileProblemCode = "damaged_file",
        value: str | None = None,
        row_number: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.value = value
        self.row_number = row_number


class FileLimitError(Exception):
    pass


@dataclass
class Table:
    file_format: FileFormat
    # Empty when the file has no header row.
    header: list[str]
    rows: list[NumberedRow]
    sheet_name: str | None = None
    sheet_names: list[str] = field(default_factory=list)


def is_filled(cell: Cell) -> bool:
    return isinstance(cell, Decimal) or bool(cell.strip())


def number_filled_rows(rows: Iterable[list[Cell]]) -> Iterable[NumberedRow]:
    for row_number, cells in enumerate(rows, start=1):
        if row_number > MAX_ROW_NUMBER:
            raise FileLimitError(ROW_LIMIT_MESSAGE)
        if any(map(is_filled, cells[MAX_COLUMN_COUNT:])):
            raise FileLimitError(f"file exceeds the limit of {MAX_COLUMN_COUNT} columns")
        if any(map(is_filled, cells)):
            yield row_number, cells[:MAX_COLUMN_COUNT]


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise FileLimitError(ROW_LIMIT_MESSAGE)


def collect_rows(rows: Iterable[NumberedRow]) -> list[NumberedRow]:
    """Limit the text too, since shared strings and recurrences repeat a file's text many times."""
    collected_rows = []
    text_length = 0
    for row_number, cells in rows:
        collected_rows.append((row_number, cells))
        check_row_count(len(collected_rows))
        text_length += sum(len(cell) for cell in cells if isinstance(cell, str))
        if text_length > MAX_TEXT_LENGTH:
            raise FileLimitError(f"file exceeds the limit of {MAX_TEXT_LENGTH:,} characters")
    return collected_rows


def score_header(cells: list[Cell]) -> tuple[int, int]:
    """The header is the row that names the most fields or, failing that, the widest row."""
    field_count = len(match_columns(cells))
    # A title or a value may equal one header name by chance.
    return (field_count if field_count > 1 else 0), sum(map(is_filled, cells))


def score_first_rows(rows: Iterable[list[Cell]]) -> tuple[int, int]:
    return max(map(score_header, islice(rows, HEADER_SEARCH_ROW_COUNT)), default=(0, 0))


def build_table(file_format: FileFormat, rows: Iterable[list[Cell]]) -> Table:
    """Skip empty rows, titles above the header, and repeats of the header."""
    remaining_rows = iter(number_filled_rows(rows))
    first_rows = list(islice(remaining_rows, HEADER_SEARCH_ROW_COUNT))
    if not first_rows:
        raise UnreadableFileError("file has no rows", "no_rows")
    header_number, header = max(first_rows, key=lambda row: score_header(row[1]))
    field_count, _ = score_header(header)
    if not field_count and any(NUMERIC_DATE.search(str(cell)) for cell in header):
        header_number, header = 0, []
    data_rows = (
        (row_number, cells)
        for row_number, cells in chain(first_rows, remaining_rows)
        if row_number > header_number and cells != header
    )
    return Table(file_format, [str(cell) for cell in header], collect_rows(data_rows))
