"""Maps a table's columns to fields, and its rows to records."""

import re
import unicodedata
from dataclasses import dataclass

from openpyxl.utils import get_column_letter

from hallday.errors import InvalidFieldError
from hallday.exports.escaping import unescape_formula
from hallday.fields import MAX_NAME_LENGTH
from hallday.imports.columns import ImportField, match_columns
from hallday.imports.readers.table import Cell, Table, is_filled
from hallday.imports.schemas import ImportColumn

TEXT_FIELDS: set[ImportField] = {"space", "clientName", "clientPhone", "eventType", "notes"}
# What people type into a cell of any other field to leave it empty.
PLACEHOLDERS = {"", "-", "--", "–", "—", "?", "n/a", "#n/a", "na", "none", "null", "tbc", "tbd"}
TOTAL_LABEL = re.compile(r"\s*((grand |sub-?)?totals?|sum):?\s*", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Record:
    row_number: int
    # Holds only the fields that have a value.
    cells: dict[ImportField, Cell]
    # An unquoted delimiter in a CSV row shifts its later cells.
    has_extra_cells: bool

    def get_text(self, field: ImportField) -> str:
        return str(self.cells.get(field, ""))


def build_column_names(table: Table) -> list[str]:
    column_count = max([len(table.header), *(len(cells) for _, cells in table.rows)])
    names: list[str] = []
    for index in range(column_count):
        name = " ".join(table.header[index].split()) if index < len(table.header) else ""
        name = name[:MAX_NAME_LENGTH] or f"Column {get_column_letter(index + 1)}"
        while name in names:
            name += f" ({get_column_letter(index + 1)})"
        names.append(name)
    return names


def find_sample_value(table: Table, index: int) -> str | None:
    column_cells = (cells[index] for _, cells in table.rows if index < len(cells))
    cell = next(filter(is_filled, column_cells), None)
    return None if cell is None else unescape_formula(str(cell)).strip()[:MAX_NAME_LENGTH]


def map_columns(table: Table, overrides: dict[str, ImportField | None]) -> list[ImportColumn]:
    """Match the columns that `overrides` leaves open by their header names."""
    names = build_column_names(table)
    if unknown_names := overrides.keys() - set(names):
        raise InvalidFieldError(
            "columnMapping", f"columnMapping names columns not in file: {sorted(unknown_names)}"
        )
    chosen_fields = [field for field in overrides.values() if field]
    if len(set(chosen_fields)) < len(chosen_fields):
        raise InvalidFieldError("columnMapping", "columnMapping maps two columns to one field")

    matched_indexes = match_columns("" if name in overrides else name for name in names)
    fields = overrides | {
        names[index]: field
        for field, index in matched_indexes.items()
        if field not in chosen_fields
    }
    return [
        ImportColumn(
            name=name, sample_value=find_sample_value(table, index), field=fields.get(name)
        )
        for index, name in enumerate(names)
    ]


def list_missing_fields(columns: list[ImportColumn]) -> list[ImportField]:
    fields = {column.field for column in columns}
    missing_fields: list[ImportField] = []
    if not fields & {"date", "start"}:
        missing_fields.append("date")
    if "clientName" not in fields:
        missing_fields.append("clientName")
    return missing_fields


def clean_cell(field: ImportField, cell: Cell) -> Cell | None:
    if not isinstance(cell, str):
        return cell
    text = unescape_formula(cell)
    if field in TEXT_FIELDS:
        return (text if field == "notes" else text.strip()) or None
    text = " ".join(unicodedata.normalize("NFKC", text).split())
    return None if text.lower() in PLACEHOLDERS else text


def is_total_row(cells: list[Cell], columns: list[ImportColumn]) -> bool:
    """A row that sums the others has no date, unlike a booking for a client named Total."""
    has_date = any(
        column.field in ("date", "start") and any(map(str.isdigit, str(cell)))
        for column, cell in zip(columns, cells, strict=False)
    )
    return not has_date and any(TOTAL_LABEL.fullmatch(str(cell)) for cell in cells)


def build_records(table: Table, columns: list[ImportColumn]) -> list[Record]:
    max_cell_count = len(table.header if table.file_format == "csv" and table.header else columns)
    return [
        Record(
            row_number,
            {
                column.field: value
                for column, cell in zip(columns, cells, strict=False)
                if column.field and (value := clean_cell(column.field, cell)) is not None
            },
            has_extra_cells=any(map(is_filled, cells[max_cell_count:])),
        )
        for row_number, cells in table.rows
        if not is_total_row(cells, columns)
    ]
