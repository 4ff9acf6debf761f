"""Writes bookings as CSV or XLSX, in a form that import reads back with the same values."""

import csv
import io
from collections.abc import Iterator
from datetime import date, datetime, time
from decimal import Decimal

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from hallday.exports.escaping import escape_formula, escape_xlsx_text
from hallday.exports.queries import ExportData

ExportValue = str | int | Decimal | date | time | None

COLUMN_WIDTHS = {
    "Space": 18,
    "Date": 12,
    "Start": 8,
    "End date": 12,
    "End": 8,
    "Client": 28,
    "Phone": 18,
    "Email": 28,
    "Guests": 8,
    "Event type": 16,
    "Status": 11,
    "Payment status": 15,
    "Total price": 12,
    "Deposit amount": 15,
    "Paid amount": 13,
    "Deposit paid at": 26,
    "Setup minutes": 14,
    "Cleanup minutes": 16,
    "Time zone": 20,
    "Notes": 60,
}
NUMBER_FORMATS: dict[type, str] = {str: "@", time: "hh:mm", Decimal: "#,##0.00#"}


def get_time_value(local_time: datetime) -> time | str:
    """Only an offset tells the second occurrence of a repeated wall time from the first."""
    return local_time.isoformat() if local_time.fold else local_time.time()


def generate_rows(data: ExportData) -> Iterator[list[ExportValue]]:
    """Yield each booking's values in the order of `COLUMN_WIDTHS`."""
    zone = data.workspace.zone
    for booking in data.bookings:
        start, end = booking.start.astimezone(zone), booking.end.astimezone(zone)
        deposit_paid_at = booking.deposit_paid_at
        yield [
            data.space_names[booking.space_id],
            start.date(),
            get_time_value(start),
            end.date(),
            get_time_value(end),
            booking.client_name,
            booking.client_phone,
            booking.client_email,
            booking.guest_count,
            data.event_type_names.get(booking.event_type_id),
            booking.status,
            booking.payment_status,
            booking.total_price,
            booking.deposit_amount,
            booking.paid_amount,
            deposit_paid_at.astimezone(zone).isoformat() if deposit_paid_at else None,
            booking.setup_minutes,
            booking.cleanup_minutes,
            data.workspace.time_zone,
            booking.notes or None,
        ]


def format_csv_value(value: ExportValue) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_formula(value)
        case time():
            return value.isoformat(timespec="minutes")
        case Decimal() if value.as_tuple().exponent == -3:
            # 1.234 could be read as a thousands group; 1.2340 cannot.
            return f"{value}0"
        case _:
            return str(value)


def write_csv(data: ExportData) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMN_WIDTHS)
    writer.writerows(map(format_csv_value, row) for row in generate_rows(data))
    # Excel reads a CSV file as UTF-8 only when it starts with a BOM.
    return output.getvalue().encode("utf-8-sig")


def is_plain_value(value: ExportValue) -> bool:
    """Whether openpyxl writes `value` correctly without a `Cell`, which is slow to style."""
    if isinstance(value, str):
        return value[0].isalpha() and escape_xlsx_text(value) == value
    return type(value) not in NUMBER_FORMATS


def build_cell(sheet: Worksheet, value: ExportValue) -> Cell:
    cell = WriteOnlyCell(sheet)
    if isinstance(value, str):
        cell.value = escape_xlsx_text(value)
        # openpyxl would otherwise store "=1+1" as a formula and "#N/A" as an error.
        cell.data_type = "s"
    else:
        cell.value = value
    if number_format := NUMBER_FORMATS.get(type(value)):
        cell.number_format = number_format
    return cell


def write_xlsx(data: ExportData) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Bookings")
    sheet.freeze_panes = "A2"
    for column_number, width in enumerate(COLUMN_WIDTHS.values(), start=1):
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    header_cells = [build_cell(sheet, name) for name in COLUMN_WIDTHS]
    for cell in header_cells:
        cell.font = Font(name="Calibri", size=11, bold=True)
    sheet.append(header_cells)
    for row in generate_rows(data):
        sheet.append([item if is_plain_value(item) else build_cell(sheet, item) for item in row])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
