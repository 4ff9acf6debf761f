"""Three months of demo bookings around today, created through the booking service."""

from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dev.demo.events import TODAY_EVENTS, DemoEvent, generate_events
from hallday.bookings.creation import create_booking
from hallday.bookings.models import Booking
from hallday.bookings.schemas import BookingCreate
from hallday.event_types.models import EventType
from hallday.spaces.models import Space
from hallday.wall_time import combine_wall_time, convert_to_instant
from hallday.workspaces.context import WorkspaceContext, list_rows

DAY_OFFSETS = range(-30, 62)


async def build_booking_fields(
    context: WorkspaceContext, event: DemoEvent, local_date: date
) -> BookingCreate:
    [space] = await list_rows(context, Space, Space.name == event.space_name)
    [event_type] = await list_rows(context, EventType, EventType.name == event.event_type_name)
    local_start = combine_wall_time(local_date, event.start_time)
    start = convert_to_instant(local_start, context.workspace.zone)
    mailbox = "".join(letter for letter in event.client_name.lower() if "a" <= letter <= "z")
    return BookingCreate(
        space_id=space.id,
        start=start,
        end=start + timedelta(hours=event.duration_hours),
        client_name=event.client_name,
        client_phone=f"+447700900{Random(event.client_name).randrange(1000):03d}",
        client_email=f"{mailbox}@example.com",
        guest_count=event.guest_count,
        event_type_id=event_type.id,
        notes=event.notes,
        total_price=Decimal(event.total_price),
    )


async def create_demo_bookings(context: WorkspaceContext) -> list[Booking]:
    random = Random(1)
    today = context.now.astimezone(context.workspace.zone).date()
    bookings = []
    for day_offset in DAY_OFFSETS:
        local_date = today + timedelta(days=day_offset)
        for event in generate_events(local_date, random) if day_offset else TODAY_EVENTS:
            created_at = context.now + timedelta(days=min(day_offset, 0) - random.randint(3, 40))
            fields = await build_booking_fields(context, event, local_date)
            bookings.append(await create_booking(replace(context, now=created_at), fields))
    return bookings
