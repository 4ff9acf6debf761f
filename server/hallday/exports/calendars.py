"""Writes bookings as an iCalendar file."""

from datetime import timedelta

from icalendar import Calendar, Event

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


def build_description(booking: BookingResponse, include_private_details: bool) -> str:
    lines: list[str | None] = [f"Guests: {booking.guest_count}"]
    if include_private_details:
        lines += [booking.client_phone, booking.client_email, booking.notes]
    return "\n".join(filter(None, lines))


def build_event(booking: BookingResponse, space_name: str, description: str) -> Event:
    event = Event()
    event.add("UID", str(booking.id))
    event.add("SEQUENCE", booking.version)
    event.add("DTSTAMP", booking.updated_at)
    event.add("DTSTART", booking.start)
    event.add("DTEND", booking.end)
    event.add("SUMMARY", booking.client_name)
    event.add("LOCATION", space_name)
    event.add("DESCRIPTION", description)
    event.add("STATUS", EVENT_STATUSES[booking.status])
    event.add(GUEST_COUNT_PROPERTY, str(booking.guest_count))
    return event


def write_ics(data: ExportData, *, include_private_details: bool) -> bytes:
    calendar = Calendar()
    calendar.add("VERSION", "2.0")
    calendar.add("PRODID", "-//Hallday//Bookings//EN")
    calendar.calendar_name = " ".join(data.workspace.name.split())
    calendar.refresh_interval = REFRESH_INTERVAL
    for booking in data.bookings:
        description = build_description(booking, include_private_details)
        calendar.add_component(
            build_event(booking, data.space_names[booking.space_id], description)
        )
    content: bytes = calendar.to_ical()
    return content
