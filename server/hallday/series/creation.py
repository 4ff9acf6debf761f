"""Creation of a series: ordinary bookings that share a `series_id`."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select

from hallday.bookings.creation import (
    build_booking,
    require_creation_permissions,
    resolve_references,
)
from hallday.bookings.models import Booking
from hallday.bookings.queries import fetch_bookings, select_bookings
from hallday.bookings.rules import check_booking_times
from hallday.bookings.schemas import BookingCreate
from hallday.conflicts.errors import ScheduleConflictError
from hallday.conflicts.schemas import Conflict
from hallday.conflicts.service import find_conflicts
from hallday.errors import ApiError, InvalidFieldError
from hallday.history.service import record_history
from hallday.series.errors import OverlappingOccurrencesError, SkippedTimeError
from hallday.series.occurrences import Occurrence, expand_recurrence
from hallday.series.replacement import discard_earlier_create
from hallday.series.schemas import (
    OccurrenceBlockConflict,
    OccurrenceBookingConflict,
    OccurrenceConflict,
    OccurrenceRuleConflict,
    RuleConflictKind,
    SeriesCreate,
    SeriesResponse,
)
from hallday.sync.revisions import add_row
from hallday.time_range import TimeRange
from hallday.workspaces.context import WorkspaceContext

SHARED_FIELDS = BookingCreate.model_fields.keys() - {"id"}


@dataclass
class SeriesPlan:
    bookings: list[Booking] = field(default_factory=list)
    conflicts: list[OccurrenceConflict] = field(default_factory=list)


async def find_repeated_series(context: WorkspaceContext, series_id: UUID) -> SeriesResponse | None:
    """Return the series that the caller has already created with `series_id`, if any."""
    is_in_series = Booking.series_id == series_id
    creator_id = await context.session.scalar(
        select(Booking.created_by).where(is_in_series).limit(1)
    )
    if creator_id is None:
        return None
    if creator_id != context.member.id:
        raise InvalidFieldError("id", f"id ({series_id}) is already in use")
    query = select_bookings(context).where(is_in_series).order_by(Booking.start)
    return SeriesResponse(bookings=await fetch_bookings(context, query), conflicts=[])


def list_requested_occurrences(context: WorkspaceContext, fields: SeriesCreate) -> list[Occurrence]:
    check_booking_times(fields.start, fields.end)
    occurrences = expand_recurrence(
        TimeRange(fields.start, fields.end), fields.recurrence, context.workspace.zone
    )
    return [item for item in occurrences if item.date not in fields.skipped_dates]


async def build_candidates(
    context: WorkspaceContext, fields: SeriesCreate, occurrences: list[Occurrence]
) -> dict[Occurrence, Booking]:
    """Return an unsaved booking for each occurrence whose wall times exist."""
    space = await resolve_references(context, fields)
    template = BookingCreate.model_validate(fields.model_dump(include=SHARED_FIELDS))
    return {
        item: build_booking(
            context, template.model_copy(update={"start": item.start, "end": item.end}), space
        )
        for item in occurrences
        if not item.has_skipped_time
    }


def describe_conflict(
    occurrence: Occurrence, cause: Conflict | RuleConflictKind
) -> OccurrenceConflict:
    times: dict[str, Any] = {
        "date": occurrence.date,
        "start": occurrence.start,
        "end": occurrence.end,
    }
    if isinstance(cause, str):
        return OccurrenceRuleConflict(kind=cause, **times)
    if cause.kind == "booking":
        return OccurrenceBookingConflict(kind=cause.kind, item=cause.item, **times)
    return OccurrenceBlockConflict(kind=cause.kind, item=cause.item, **times)


async def plan_series(context: WorkspaceContext, fields: SeriesCreate) -> SeriesPlan:
    occurrences = list_requested_occurrences(context, fields)
    candidates = await build_candidates(context, fields, occurrences)
    conflicts = await find_conflicts(context, list(candidates.values()))
    conflict_by_occurrence = dict(zip(candidates, conflicts, strict=True))

    plan = SeriesPlan()
    for occurrence in occurrences:
        booking = candidates.get(occurrence)
        if booking is None:
            plan.conflicts.append(describe_conflict(occurrence, "skipped_time"))
        elif conflict := conflict_by_occurrence[occurrence]:
            plan.conflicts.append(describe_conflict(occurrence, conflict))
        elif plan.bookings and booking.occupied_start < plan.bookings[-1].occupied_end:
            plan.conflicts.append(describe_conflict(occurrence, "occurrence"))
        else:
            plan.bookings.append(booking)
    return plan


def build_conflict_error(conflict: OccurrenceConflict) -> ApiError:
    if not isinstance(conflict, OccurrenceRuleConflict):
        return ScheduleConflictError(conflict)
    if conflict.kind == "skipped_time":
        return SkippedTimeError(conflict.date)
    return OverlappingOccurrencesError(conflict.date)


def check_plan(plan: SeriesPlan, *, skip_conflicts: bool) -> None:
    if plan.conflicts and not (skip_conflicts and plan.bookings):
        raise build_conflict_error(plan.conflicts[0])
    if not plan.bookings:
        raise InvalidFieldError("skippedDates", "skippedDates must leave at least one occurrence")


async def create_series(context: WorkspaceContext, fields: SeriesCreate) -> SeriesResponse:
    """A dry run rolls the transaction back, so that the workspace's revision stays as it was."""
    require_creation_permissions(context, fields)
    if fields.id is not None:
        stored = await find_repeated_series(context, fields.id)
        if fields.replace_existing:
            await discard_earlier_create(context, fields.id)
        elif stored:
            return stored

    plan = await plan_series(context, fields)
    series_id = fields.id or uuid4()
    for booking in plan.bookings:
        booking.series_id = series_id
        booking.series_frequency = fields.recurrence.frequency
        add_row(context, booking)
        record_history(context, booking, "created")
    response = SeriesResponse.model_validate(plan)
    if fields.dry_run:
        await context.session.rollback()
    else:
        check_plan(plan, skip_conflicts=fields.skip_conflicts)
        await context.session.flush()
    return response
