"""Compares drafts with the stored bookings and blocks, and with the rows above them."""

from bisect import bisect_right, insort
from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, func, literal, select

from hallday.bookings.models import Booking
from hallday.bookings.new_booking import NewBooking
from hallday.conflicts.schemas import Conflict
from hallday.conflicts.service import find_conflicts
from hallday.imports.drafts import Draft
from hallday.imports.errors import InvalidRowError
from hallday.imports.event_types import EventTypeIndex
from hallday.imports.schemas import ImportReason, ReasonCode, RowStatus
from hallday.imports.space_matching import normalize_name
from hallday.spaces.models import Space
from hallday.workspaces.context import WorkspaceContext, list_rows

DuplicateKey = tuple[UUID, datetime, datetime, str]


class ReadyRows:
    """The active rows accepted so far. Those of one space are disjoint, and sorted by time."""

    def __init__(self) -> None:
        self.drafts_by_space: dict[UUID, list[Draft]] = defaultdict(list)

    def add_draft(self, draft: Draft) -> None:
        insort(self.drafts_by_space[draft.booking.space_id], draft, key=get_occupied_end)

    def find_overlap(self, booking: NewBooking) -> Draft | None:
        drafts = self.drafts_by_space[booking.space_id]
        index = bisect_right(drafts, booking.occupied_start, key=get_occupied_end)
        if index < len(drafts) and drafts[index].booking.occupied_start < booking.occupied_end:
            return drafts[index]
        return None


def get_occupied_end(draft: Draft) -> datetime:
    return draft.booking.occupied_end


def get_duplicate_key(booking: NewBooking) -> DuplicateKey:
    return booking.space_id, booking.start, booking.end, normalize_name(booking.client_name)


async def load_stored_keys(context: WorkspaceContext, drafts: list[Draft]) -> set[DuplicateKey]:
    """Cancelled bookings count, so that a second import does not bring one back."""
    starts = list({draft.booking.start for draft in drafts})
    rows = await context.session.execute(
        select(Booking.space_id, Booking.start, Booking.end, Booking.client_name).where(
            Booking.workspace_id == context.workspace.id,
            Booking.deleted_at.is_(None),
            Booking.start.in_(select(func.unnest(literal(starts, ARRAY(Booking.start.type))))),
        )
    )
    return {(space_id, start, end, normalize_name(name)) for space_id, start, end, name in rows}


def reject_draft(
    draft: Draft, status: RowStatus, code: ReasonCode, name: str, row_number: int | None = None
) -> None:
    draft.status = status
    draft.reason = ImportReason(code=code, field=None, value=name, other_row_number=row_number)


def check_schedule(draft: Draft, conflict: Conflict | None, ready_rows: ReadyRows) -> None:
    if conflict is not None and conflict.kind == "booking":
        reject_draft(draft, "conflict", "conflicts_with_booking", conflict.item.client_name)
    elif conflict is not None:
        reject_draft(draft, "conflict", "conflicts_with_block", conflict.item.reason)
    elif other := ready_rows.find_overlap(draft.booking):
        name, row_number = other.booking.client_name, other.record.row_number
        if get_duplicate_key(other.booking) == get_duplicate_key(draft.booking):
            reject_draft(draft, "duplicate", "duplicate_of_row", name, row_number)
        else:
            reject_draft(draft, "conflict", "conflicts_with_row", name, row_number)


async def classify_drafts(
    context: WorkspaceContext, drafts: list[Draft], event_types: EventTypeIndex
) -> None:
    """Set the status of each draft that is not ready. Of two rows that overlap, the first wins."""
    # A space may have been archived while the file was parsed.
    bookable_ids = {space.id for space in await list_rows(context, Space, ~Space.archived)}
    stored_keys = await load_stored_keys(context, drafts)
    for draft in drafts:
        if get_duplicate_key(draft.booking) in stored_keys:
            reject_draft(draft, "duplicate", "duplicate_of_booking", draft.booking.client_name)
        elif draft.booking.space_id not in bookable_ids:
            draft.mark_invalid(InvalidRowError("archived_space", "space"))

    new_drafts = [draft for draft in drafts if draft.status == "ready"]
    conflicts = await find_conflicts(context, [draft.booking for draft in new_drafts])
    ready_rows = ReadyRows()
    for draft, conflict in zip(new_drafts, conflicts, strict=True):
        occupies_time = draft.booking.status != "cancelled"
        if occupies_time:
            check_schedule(draft, conflict, ready_rows)
        if draft.status == "ready":
            event_types.assign_event_type(draft)
        if draft.status == "ready" and occupies_time:
            ready_rows.add_draft(draft)
