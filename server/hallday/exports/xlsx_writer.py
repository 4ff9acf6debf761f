"""openpyxl writes the workbook, its styles and the header.

The rows are added as text, since openpyxl serializes each cell as an XML tree of its own.
"""

import io
from datetime import date, time
from decimal import Decimal
from xml.sax.saxutils import escape
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.utils.datetime import to_excel
from openpyxl.worksheet.worksheet import Worksheet

from hallday.exports.escaping import escape_xlsx_text
from hallday.exports.queries import ExportData
from hallday.exports.spreadsheets import COLUMN_WIDTHS, ExportValue, generate_rows

NUMBER_FORMATS: dict[type, str] = {
    str: "@",
    int: "0",
    Decimal: "#,##0.00#",
    date: "yyyy-mm-dd",
    time: "hh:mm",
}
COLUMN_LETTERS = [get_column_letter(index + 1) for index in range(len(COLUMN_WIDTHS))]
SHEET_PATH = "xl/worksheets/sheet1.xml"

StyleIds = dict[type, int]


def add_header(sheet: Worksheet) -> None:
    sheet.freeze_panes = "A2"
    for letter, width in zip(COLUMN_LETTERS, COLUMN_WIDTHS.values(), strict=True):
        sheet.column_dimensions[letter].width = width
    cells = [WriteOnlyCell(sheet, name) for name in COLUMN_WIDTHS]
    for cell in cells:
        cell.font = Font(name="Calibri", size=11, bold=True)
    sheet.append(cells)


def register_style(sheet: Worksheet, number_format: str) -> int:
    cell = WriteOnlyCell(sheet)
    cell.number_format = number_format
    return cell.style_id


def format_cell(reference: str, value: ExportValue, style_ids: StyleIds) -> str:
    if value is None:
        return ""
    attributes = f'r="{reference}" s="{style_ids[type(value)]}"'
    if isinstance(value, str):
        text = escape(escape_xlsx_text(value))
        return f'<c {attributes} t="inlineStr"><is><t xml:space="preserve">{text}</t></is></c>'
    if isinstance(value, date | time):
        value = to_excel(value)  # type: ignore[no-untyped-call]
    return f"<c {attributes}><v>{value}</v></c>"


def format_row(row_number: int, values: list[ExportValue], style_ids: StyleIds) -> bytes:
    cells = "".join(
        format_cell(f"{letter}{row_number}", value, style_ids)
        for letter, value in zip(COLUMN_LETTERS, values, strict=True)
    )
    return f'<row r="{row_number}">{cells}</row>'.encode()


def build_template() -> tuple[io.BytesIO, StyleIds]:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Bookings")
    add_header(sheet)
    style_ids = {kind: register_style(sheet, text) for kind, text in NUMBER_FORMATS.items()}
    template = io.BytesIO()
    workbook.save(template)
    return template, style_ids


def write_xlsx(data: ExportData) -> bytes:
    template, style_ids = build_template()
    output = io.BytesIO()
    with ZipFile(template) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for path in source.namelist():
            if path != SHEET_PATH:
                target.writestr(path, source.read(path))
        before_rows, end_tag, after_rows = source.read(SHEET_PATH).partition(b"</sheetData>")
        with target.open(SHEET_PATH, "w") as sheet_file:
            sheet_file.write(before_rows)
            for row_number, values in enumerate(generate_rows(data), start=2):
                sheet_file.write(format_row(row_number, values, style_ids))
            sheet_file.write(end_tag + after_rows)
    return output.getvalue()
