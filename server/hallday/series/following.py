"""Changes to one occurrence and those that follow it in its series, saved all or none."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from hallday.bookings.changes import BookingValues, advance_version, filter_changed_values
from hallday.bookings.editing import SCHEDULE_FIELDS, apply_edit, validate_update
from hallday.bookings.models import IS_ACTIVE_BOOKING, Booking, Frequency
from hallday.bookings.queries import get_booking
from hallday.bookings.rules import check_booking_times, check_version
from hallday.bookings.schemas import BookingDetailsUpdate
from hallday.bookings.transitions import apply_status_action
from hallday.conflicts.errors import ScheduleConflictError
from hallday.conflicts.service import defer_overlap_constraint, find_conflicts
from hallday.series.errors import OverlappingOccurrencesError, SkippedTimeError
from hallday.series.occurrences import build_occurrence, check_occurrence_year
from hallday.time_range import TimeRange
from hallday.workspaces.context import WorkspaceContext


async def list_occurrences_from(context: WorkspaceContext, first: Booking) -> list[Booking]:
    """Return `first` and the active bookings of its series that start later, by start time."""
    if first.series_id is None:
        return [first]
    following = await context.session.scalars(
        select(Booking)
        .where(
            Booking.workspace_id == context.workspace.id,
            Booking.series_id == first.series_id,
            Booking.start > first.start,
            IS_ACTIVE_BOOKING,
        )
        .order_by(Booking.start)
        .options(selectinload(Booking.assignments))
    )
    return [first, *following]


def get_date_offset(old_date: date, new_date: date, frequency: Frequency | None) -> relativedelta:
    """A monthly series takes the new day of the month, or the last day of a shorter month."""
    if frequency != "monthly" or new_date == old_date:
        return relativedelta(days=(new_date - old_date).days)
    return relativedelta(
        years=new_date.year - old_date.year,
        months=new_date.month - old_date.month,
        day=new_date.day,
    )


def spread_values(
    bookings: list[Booking], values: BookingValues, zone: ZoneInfo
) -> list[BookingValues]:
    """Return the values for each booking, given the `values` of the first.

    After a change of time, each has the first's wall times and moves by its date offset.
    """
    if not values.keys() & {"start", "end"}:
        return [values] * len(bookings)
    first = bookings[0]
    template = TimeRange(values.get("start", first.start), values.get("end", first.end))
    check_booking_times(template.start, template.end)
    date_offset = get_date_offset(
        first.start.astimezone(zone).date(),
        template.start.astimezone(zone).date(),
        first.series_frequency,
    )
    values_by_index: list[BookingValues] = []
    for booking in bookings:
        local_date = booking.start.astimezone(zone).date() + date_offset
        occurrence = build_occurrence(template, local_date, zone)
        if occurrence.has_skipped_time:
            raise SkippedTimeError(local_date)
        check_occurrence_year(occurrence, "start")
        values_by_index.append({**values, "start": occurrence.start, "end": occurrence.end})
    return values_by_index


async def check_flushed_occurrences(context: WorkspaceContext, bookings: list[Booking]) -> None:
    """Since `bookings` are flushed, the check also compares them with each other."""
    active_bookings = [booking for booking in bookings if booking.status != "cancelled"]
    conflict = next(filter(None, await find_conflicts(context, active_bookings)), None)
    if conflict is None:
        return
    if any(booking.id == conflict.item.id for booking in bookings):
        local_start = conflict.item.start.astimezone(context.workspace.zone)
        raise OverlappingOccurrencesError(local_start.date())
    raise ScheduleConflictError(conflict)


async def update_following(
    context: WorkspaceContext, booking_id: UUID, update: BookingDetailsUpdate
) -> list[Booking]:
    first = await get_booking(context, booking_id)
    values = await validate_update(context, first, update)
    bookings = await list_occurrences_from(context, first)
    values_by_index = spread_values(bookings, values, context.workspace.zone)
    for booking, booking_values in zip(bookings, values_by_index, strict=True):
        if filter_changed_values(booking, booking_values):
            apply_edit(context, booking, booking_values)
    await defer_overlap_constraint(context)
    await context.session.flush()
    if values.keys() & SCHEDULE_FIELDS:
        await check_flushed_occurrences(context, bookings)
    return bookings


async def cancel_following(
    context: WorkspaceContext, booking_id: UUID, version: int
) -> list[Booking]:
    first = await get_booking(context, booking_id)
    check_version(first, version)
    bookings = await list_occurrences_from(context, first)
    for booking in bookings:
        apply_status_action(context, booking, "cancel")
        advance_version(context, booking)
    await context.session.flush()
    return bookings
