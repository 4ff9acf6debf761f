from sqlalchemy import and_, select

from hallday.activity.schemas import ActivityEntryResponse
from hallday.bookings.models import Booking
from hallday.bookings.transitions import UNDELETE_PERIOD
from hallday.history.models import HistoryEntry
from hallday.members.models import Member
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.workspaces.context import WorkspaceContext


async def list_activity(
    context: WorkspaceContext, limit: int, before: int | None
) -> list[ActivityEntryResponse]:
    require_permission(can_manage_workspace(context.member), "see the activity")
    is_deleted = Booking.deleted_at.is_not(None)
    can_undelete = and_(
        is_deleted,
        HistoryEntry.action == "deleted",
        HistoryEntry.at == Booking.deleted_at,
        Booking.deleted_at >= context.now - UNDELETE_PERIOD,
    )
    query = (
        select(
            HistoryEntry.__table__,
            Member.display_name.label("member_name"),
            Booking.client_name,
            Booking.space_id,
            Booking.start,
            Booking.end,
            Booking.version,
            is_deleted.label("is_deleted"),
            can_undelete.label("can_undelete"),
        )
        .join(Booking, Booking.id == HistoryEntry.booking_id)
        .join(Member, Member.id == HistoryEntry.member_id)
        .where(HistoryEntry.workspace_id == context.workspace.id)
        .order_by(HistoryEntry.sequence_number.desc())
        .limit(limit)
    )
    if before is not None:
        query = query.where(HistoryEntry.sequence_number < before)
    rows = await context.session.execute(query)
    return [ActivityEntryResponse.model_validate(dict(row)) for row in rows.mappings()]
