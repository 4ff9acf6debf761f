from collections.abc import Sequence

from sqlalchemy import select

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


async def list_history(context: WorkspaceContext, booking: Booking) -> Sequence[HistoryEntry]:
    entries = await context.session.scalars(
        select(HistoryEntry)
        .where(HistoryEntry.booking_id == booking.id)
        .order_by(HistoryEntry.sequence_number.desc())
    )
    return entries.all()
