"""Runs one step of a demo booking's history through the booking services."""

from datetime import date, timedelta
from decimal import Decimal
from random import Random

from dev.demo.events import DemoEvent, Step
from dev.demo.schedule import ScheduledEvent
from hallday.bookings import transitions
from hallday.bookings.creation import create_booking
from hallday.bookings.editing import update_booking
from hallday.bookings.models import Booking
from hallday.bookings.schemas import BookingCreate, BookingUpdate, DepositPayment, FullPayment
from hallday.event_types.models import EventType
from hallday.spaces.models import Space
from hallday.wall_time import combine_wall_time, convert_to_instant
from hallday.workspaces.context import WorkspaceContext, list_rows

ADDED_GUEST_COUNT = 6
START_CHANGE = timedelta(minutes=30)
EXTRAS_PRICE = 60
DEPOSIT_RATIO = Decimal("0.25")


async def build_booking_fields(
    context: WorkspaceContext, event: DemoEvent, local_date: date
) -> BookingCreate:
    [space] = await list_rows(context, Space, Space.name == event.space_name)
    event_types = await list_rows(context, EventType, EventType.name == event.event_type_name)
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
        event_type_id=event_types[0].id if event_types else None,
        notes=event.notes,
        total_price=Decimal(event.total_price),
    )


async def create_initial_booking(context: WorkspaceContext, scheduled: ScheduledEvent) -> Booking:
    """Create the booking as it was before the edits that give it the event's guests and start."""
    fields = await build_booking_fields(context, scheduled.event, scheduled.date)
    if "add_guests" in scheduled.event.steps:
        fields.guest_count -= ADDED_GUEST_COUNT
    if "start_earlier" in scheduled.event.steps:
        fields.start += START_CHANGE
    return await create_booking(context, fields)


async def run_step(context: WorkspaceContext, booking: Booking, step: Step) -> None:
    version = booking.version
    price = booking.total_price or Decimal(0)
    match step:
        case "confirm" | "cancel":
            await transitions.change_status(context, booking.id, version, step)
        case "delete":
            await transitions.delete_booking(context, booking.id, version)
        case "pay_deposit":
            deposit = DepositPayment(
                version=version, deposit_amount=price * DEPOSIT_RATIO, also_confirm=True
            )
            await transitions.mark_deposit_paid(context, booking.id, deposit)
        case "pay":
            payment = FullPayment(version=version, paid_amount=price)
            await transitions.mark_paid(context, booking.id, payment)
        case "add_guests":
            update = BookingUpdate(
                version=version, guest_count=booking.guest_count + ADDED_GUEST_COUNT
            )
            await update_booking(context, booking.id, update)
        case "start_earlier":
            update = BookingUpdate(version=version, start=booking.start - START_CHANGE)
            await update_booking(context, booking.id, update)
        case "add_extras":
            update = BookingUpdate(version=version, total_price=price + EXTRAS_PRICE)
            await update_booking(context, booking.id, update)
