from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.calendar_feeds.models import CalendarFeed
from hallday.errors import NotFoundError
from hallday.exports.queries import ExportData, load_export_data
from hallday.fields import MAX_YEAR
from hallday.members.models import Member
from hallday.members.permissions import can_manage_workspace
from hallday.time_range import TimeRange
from hallday.workspaces.context import WorkspaceContext
from hallday.workspaces.models import Workspace

PAST_DAYS_IN_FEED = 90
FEED_END = datetime(MAX_YEAR + 1, 1, 2, tzinfo=UTC)


async def find_feed(context: WorkspaceContext) -> CalendarFeed | None:
    feeds = await context.session.scalars(
        select(CalendarFeed).where(CalendarFeed.member_id == context.member.id)
    )
    return feeds.one_or_none()


async def revoke_feed(session: AsyncSession, member: Member) -> None:
    await session.execute(delete(CalendarFeed).where(CalendarFeed.member_id == member.id))


async def replace_feed(context: WorkspaceContext) -> CalendarFeed:
    await revoke_feed(context.session, context.member)
    feed = CalendarFeed(id=uuid4(), member_id=context.member.id, created_at=context.now)
    context.session.add(feed)
    return feed


async def load_feed_data(session: AsyncSession, feed_id: UUID | None, now: datetime) -> ExportData:
    rows = await session.execute(
        select(Workspace, Member)
        .join(Member, Member.workspace_id == Workspace.id)
        .join(CalendarFeed)
        .where(CalendarFeed.id == feed_id, Member.status == "active")
    )
    row = rows.one_or_none()
    if row is None or not can_manage_workspace(row.Member):
        raise NotFoundError("token does not name an active calendar feed")
    context = WorkspaceContext(session, row.Workspace, row.Member, now)
    time_range = TimeRange(now - timedelta(days=PAST_DAYS_IN_FEED), FEED_END)
    return await load_export_data(context, time_range)
