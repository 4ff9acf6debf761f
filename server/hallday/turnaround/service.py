"""Applies a space's set-up and clean-up minutes to its future bookings."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select, update

from hallday.bookings.changes import filter_changed_values, list_changes
from hallday.bookings.models import Booking, build_occupies_after_filter
from hallday.bookings.queries import fetch_bookings, select_bookings
from hallday.conflicts.service import defer_overlap_constraint
from hallday.database import build_id_filter
from hallday.fields import MAX_TURNAROUND_MINUTES
from hallday.history.service import record_history_in_bulk
from hallday.members.permissions import can_administer_workspace, require_permission
from hallday.spaces.models import Space
from hallday.time_range import TimeRange
from hallday.turnaround.schemas import TurnaroundResponse
from hallday.workspaces.context import WorkspaceContext, get_row

SCHEDULE_ROWS = select(
    Booking.id,
    Booking.start,
    Booking.end,
    Booking.setup_minutes,
    Booking.cleanup_minutes,
    Booking.occupied_start,
    Booking.occupied_end,
).order_by(Booking.start)


def get_minutes(space: Space) -> dict[str, int]:
    return {"setup_minutes": space.setup_minutes, "cleanup_minutes": space.cleanup_minutes}


async def list_schedule(context: WorkspaceContext, space: Space) -> Sequence[Row[Any]]:
    """Return the active future bookings and those that their set-up could reach, by start."""
    earliest_setup_start = context.now - timedelta(minutes=MAX_TURNAROUND_MINUTES)
    rows = await context.session.execute(
        SCHEDULE_ROWS.where(build_occupies_after_filter(space.id, earliest_setup_start))
    )
    return rows.all()


def is_range_free(time_range: TimeRange, index: int, occupied_ranges: list[TimeRange]) -> bool:
    """Whether `time_range` can replace the range at `index` of the sorted `occupied_ranges`."""
    is_first, is_last = index == 0, index == len(occupied_ranges) - 1
    clears_previous = is_first or occupied_ranges[index - 1].end <= time_range.start
    clears_next = is_last or time_range.end <= occupied_ranges[index + 1].start
    return clears_previous and clears_next


def find_conflicting_indexes(
    schedule: Sequence[Row[Any]], outdated_indexes: set[int], space: Space
) -> set[int]:
    """Return those of `outdated_indexes` whose booking has no room for the minutes of `space`.

    Earlier bookings go first. A shortened range can make room for a neighbour that did not fit,
    so the passes repeat until one changes nothing.
    """
    setup = timedelta(minutes=space.setup_minutes)
    cleanup = timedelta(minutes=space.cleanup_minutes)
    occupied_ranges = [TimeRange(item.occupied_start, item.occupied_end) for item in schedule]
    remaining_indexes = set(outdated_indexes)
    while True:
        remaining_count = len(remaining_indexes)
        for index in sorted(remaining_indexes):
            new_range = TimeRange(schedule[index].start - setup, schedule[index].end + cleanup)
            if is_range_free(new_range, index, occupied_ranges):
                occupied_ranges[index] = new_range
                remaining_indexes.remove(index)
        if len(remaining_indexes) == remaining_count:
            return remaining_indexes


async def save_minutes(context: WorkspaceContext, space: Space, bookings: list[Row[Any]]) -> None:
    """The bulk form of `apply_edit`, whose ORM flush would hold the lock several times longer."""
    minutes = get_minutes(space)
    await defer_overlap_constraint(context)
    await context.session.execute(
        update(Booking)
        .where(build_id_filter(Booking.id, [booking.id for booking in bookings]))
        .values(
            **minutes,
            occupied_start=Booking.start - timedelta(minutes=space.setup_minutes),
            occupied_end=Booking.end + timedelta(minutes=space.cleanup_minutes),
            version=Booking.version + 1,
            updated_at=context.now,
            revision=context.workspace.revision,
        )
        .execution_options(synchronize_session=False)
    )
    changes = {booking.id: list_changes(booking, minutes) for booking in bookings}
    await record_history_in_bulk(context, "edited", changes)


async def apply_turnaround(
    context: WorkspaceContext, space_id: UUID, *, dry_run: bool
) -> TurnaroundResponse:
    """A dry run rolls the transaction back, so that the workspace's revision stays as it was."""
    require_permission(can_administer_workspace(context.member), "apply a space's minutes")
    space = await get_row(context, Space, space_id)
    minutes = get_minutes(space)
    schedule = await list_schedule(context, space)
    outdated_indexes = {
        index
        for index, booking in enumerate(schedule)
        if booking.start >= context.now and filter_changed_values(booking, minutes)
    }
    conflicting_indexes = find_conflicting_indexes(schedule, outdated_indexes, space)
    fitting_bookings = [schedule[index] for index in sorted(outdated_indexes - conflicting_indexes)]
    conflicting_bookings = await fetch_bookings(
        context,
        select_bookings(context)
        .where(build_id_filter(Booking.id, [schedule[index].id for index in conflicting_indexes]))
        .order_by(Booking.start),
    )
    if dry_run:
        await context.session.rollback()
    else:
        await save_minutes(context, space, fitting_bookings)
    return TurnaroundResponse(
        updated_count=len(fitting_bookings), conflicting_bookings=conflicting_bookings
    )
