"""The columns and rows of a CSV or XLSX export, which import reads back with the same values."""

from collections.abc import Iterator
from datetime import date, datetime, time
from decimal import Decimal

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
