"""Applies a space's set-up and clean-up minutes to its future bookings."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from hallday.bookings.changes import filter_changed_values
from hallday.bookings.editing import apply_edit
from hallday.bookings.models import Booking, build_occupies_after_filter
from hallday.bookings.schemas import BookingResponse
from hallday.conflicts.service import defer_overlap_constraint
from hallday.fields import MAX_TURNAROUND_MINUTES
from hallday.members.permissions import can_administer_workspace, require_permission
from hallday.spaces.models import Space
from hallday.time_range import TimeRange
from hallday.turnaround.schemas import TurnaroundResponse
from hallday.workspaces.context import WorkspaceContext, get_row


async def list_schedule(context: WorkspaceContext, space: Space) -> list[Booking]:
    """Return the active future bookings and those that their set-up could reach, by start."""
    earliest_setup_start = context.now - timedelta(minutes=MAX_TURNAROUND_MINUTES)
    bookings = await context.session.scalars(
        select(Booking)
        .where(build_occupies_after_filter(space.id, earliest_setup_start))
        .order_by(Booking.start)
        .options(selectinload(Booking.assignments))
    )
    return list(bookings)


def is_range_free(time_range: TimeRange, index: int, occupied_ranges: list[TimeRange]) -> bool:
    """Whether `time_range` can replace the range at `index` of the sorted `occupied_ranges`."""
    is_first, is_last = index == 0, index == len(occupied_ranges) - 1
    clears_previous = is_first or occupied_ranges[index - 1].end <= time_range.start
    clears_next = is_last or time_range.end <= occupied_ranges[index + 1].start
    return clears_previous and clears_next


def find_conflicting_indexes(
    schedule: list[Booking], outdated_indexes: set[int], space: Space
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


async def apply_turnaround(
    context: WorkspaceContext, space_id: UUID, *, dry_run: bool
) -> TurnaroundResponse:
    """A dry run rolls the transaction back, so that the workspace's revision stays as it was."""
    require_permission(can_administer_workspace(context.member), "apply a space's minutes")
    space = await get_row(context, Space, space_id)
    values = {"setup_minutes": space.setup_minutes, "cleanup_minutes": space.cleanup_minutes}
    schedule = await list_schedule(context, space)
    outdated_indexes = {
        index
        for index, booking in enumerate(schedule)
        if booking.start >= context.now and filter_changed_values(booking, values)
    }
    conflicting_indexes = find_conflicting_indexes(schedule, outdated_indexes, space)
    fitting_indexes = outdated_indexes - conflicting_indexes
    response = TurnaroundResponse(
        updated_count=len(fitting_indexes),
        conflicting_bookings=[
            BookingResponse.model_validate(schedule[index]) for index in sorted(conflicting_indexes)
        ],
    )
    if dry_run:
        await context.session.rollback()
        return response

    for index in sorted(fitting_indexes):
        apply_edit(context, schedule[index], values)
    await defer_overlap_constraint(context)
    await context.session.flush()
    return response
