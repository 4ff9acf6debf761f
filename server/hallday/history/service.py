from collections.abc import Mapping, Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, Uuid, cast, func, insert, literal, select
from sqlalchemy.dialects.postgresql import JSONB

from hallday.bookings.models import Booking
from hallday.history.models import HistoryAction, HistoryEntry
from hallday.history.schemas import FieldChange
from hallday.workspaces.context import WorkspaceContext


def record_history(
    context: WorkspaceContext,
    booking: Booking,
    action: HistoryAction,
    changes: Sequence[FieldChange] = (),
) -> None:
    context.session.add(
        HistoryEntry(
            workspace_id=context.workspace.id,
            booking_id=booking.id,
            member_id=context.member.id,
            action=action,
            at=context.now,
            changes=[change.model_dump(by_alias=False) for change in changes],
        )
    )


async def record_history_in_bulk(
    context: WorkspaceContext,
    action: HistoryAction,
    changes_by_booking_id: Mapping[UUID, Sequence[FieldChange]],
) -> None:
    """Insert an entry for each of any number of stored bookings, in one statement."""
    changes = [to_json(item, by_alias=False).decode() for item in changes_by_booking_id.values()]
    rows = select(
        func.gen_random_uuid().label("id"),
        literal(context.workspace.id).label("workspace_id"),
        func.unnest(literal(list(changes_by_booking_id), ARRAY(Uuid))).label("booking_id"),
        literal(context.member.id).label("member_id"),
        literal(action).label("action"),
        literal(context.now, HistoryEntry.at.type).label("at"),
        cast(func.unnest(literal(changes, ARRAY(Text))), JSONB).label("changes"),
    )
    await context.session.execute(
        insert(HistoryEntry).from_select(rows.selected_columns.keys(), rows)
    )


async def list_history(context: WorkspaceContext, booking: Booking) -> Sequence[HistoryEntry]:
    entries = await context.session.scalars(
        select(HistoryEntry)
        .where(HistoryEntry.booking_id == booking.id)
        .order_by(HistoryEntry.sequence_number.desc())
    )
    return entries.all()
