"""Writes bookings as an iCalendar file."""

from datetime import UTC, datetime, timedelta

from icalendar import Calendar, vText
from icalendar.parser import Contentline

from hallday.bookings.models import BookingStatus
from hallday.bookings.schemas import BookingResponse
from hallday.exports.properties import GUEST_COUNT_PROPERTY
from hallday.exports.queries import ExportData

ICS_MEDIA_TYPE = "text/calendar"
EVENT_STATUSES: dict[BookingStatus, str] = {
    "pending": "TENTATIVE",
    "confirmed": "CONFIRMED",
    "cancelled": "CANCELLED",
}
REFRESH_INTERVAL = timedelta(minutes=30)
CALENDAR_END = b"END:VCALENDAR\r\n"


def build_description(booking: BookingResponse, include_private_details: bool) -> str:
    lines: list[str | None] = [f"Guests: {booking.guest_count}"]
    if include_private_details:
        lines += [booking.client_phone, booking.client_email, booking.notes]
    return "\n".join(filter(None, lines))


def format_timestamp(instant: datetime) -> str:
    return f"{instant.astimezone(UTC):%Y%m%dT%H%M%SZ}"


def format_text_property(name: str, text: str) -> str:
    """Escape `text` and fold its line."""
    line = Contentline(f"{name}:{vText(text).to_ical().decode()}")  # type: ignore[no-untyped-call]
    folded_line: bytes = line.to_ical()  # type: ignore[no-untyped-call]
    return folded_line.decode()


def format_event(booking: BookingResponse, space_name: str, description: str) -> bytes:
    """Building and serializing an `icalendar.Event` takes several times as long."""
    lines = [
        "BEGIN:VEVENT",
        f"UID:{booking.id}",
        f"SEQUENCE:{booking.version}",
        f"DTSTAMP:{format_timestamp(booking.updated_at)}",
        f"DTSTART:{format_timestamp(booking.start)}",
        f"DTEND:{format_timestamp(booking.end)}",
        format_text_property("SUMMARY", booking.client_name),
        format_text_property("LOCATION", space_name),
        format_text_property("DESCRIPTION", description),
        f"STATUS:{EVENT_STATUSES[booking.status]}",
        f"{GUEST_COUNT_PROPERTY}:{booking.guest_count}",
        "END:VEVENT\r\n",
    ]
    return "\r\n".join(lines).encode()


def write_ics(data: ExportData, *, include_private_details: bool) -> bytes:
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Hallday//Bookings//EN")
    calendar.calendar_name = " ".join(data.workspace.name.split())
    calendar.refresh_interval = REFRESH_INTERVAL
    parts = [calendar.to_ical().removesuffix(CALENDAR_END)]
    for booking in data.bookings:
        description = build_description(booking, include_private_details)
        parts.append(format_event(booking, data.space_names[booking.space_id], description))
    return b"".join([*parts, CALENDAR_END])
