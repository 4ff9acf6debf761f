"""Redemption of an invite code."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.fields import format_instant
from hallday.invites.errors import (
    InviteExpiredError,
    InviteNotFoundError,
    InviteUsedError,
    UnusableInviteError,
)
from hallday.invites.models import Invite
from hallday.members.models import Member
from hallday.members.service import MAX_MEMBER_COUNT, activate_member, check_membership_limit
from hallday.rate_limits.service import RateLimit, consume_rate_limits, refund_rate_limits
from hallday.sync.revisions import add_row
from hallday.users.models import User
from hallday.workspaces.context import WorkspaceContext, lock_workspace
from hallday.workspaces.models import Workspace
from hallday.workspaces.rows import check_count_limit, count_rows


def build_join_rate_limits(user: User, client_address: str) -> list[RateLimit]:
    hour = timedelta(hours=1)
    return [
        RateLimit(50, "wrong invite codes an hour per IP address", hour, client_address),
        RateLimit(10, "wrong invite codes an hour per user", hour, str(user.id)),
    ]


async def lock_invite(session: AsyncSession, code: str) -> tuple[Workspace, Invite]:
    """Read the invite after its workspace's lock, since the previous holder may have used it."""
    workspace_id = await session.scalar(select(Invite.workspace_id).where(Invite.code == code))
    workspace = await lock_workspace(session, workspace_id) if workspace_id else None
    invite = await session.get(Invite, code)
    if workspace is None or invite is None:
        raise InviteNotFoundError(f"code ({code}) matches no invite")
    return workspace, invite


def check_invite_is_open(invite: Invite, now: datetime) -> None:
    if invite.used_by is not None:
        raise InviteUsedError(f"code ({invite.code}) has already been used")
    if invite.expires_at <= now:
        raise InviteExpiredError(
            f"code ({invite.code}) expired at {format_instant(invite.expires_at)}"
        )


async def admit_member(context: WorkspaceContext, user: User, invite: Invite) -> None:
    await check_membership_limit(context.session, user)
    new_count = await count_rows(context, Member, Member.status == "active") + 1
    check_count_limit(new_count, MAX_MEMBER_COUNT, "members per workspace")
    activate_member(context.member, user, invite.role)
    add_row(context, context.member)
    await context.session.flush()
    invite.used_by = context.member.id


async def redeem_invite(session: AsyncSession, user: User, code: str, now: datetime) -> Member:
    workspace, invite = await lock_invite(session, code)
    stored_member = await session.scalar(
        select(Member).where(Member.workspace_id == workspace.id, Member.user_id == user.id)
    )
    member = stored_member or Member(user_id=user.id)
    is_active = member.status == "active"
    is_retry = is_active and invite.used_by == member.id
    if not is_retry:
        check_invite_is_open(invite, now)
    if not is_active:
        await admit_member(WorkspaceContext(session, workspace, member, now), user, invite)
    return member


async def join_workspace(
    session: AsyncSession, user: User, code: str, client_address: str, now: datetime
) -> Member:
    """Count the attempt before the lookup, so that simultaneous guesses cannot pass the limits."""
    rate_limits = build_join_rate_limits(user, client_address)
    await consume_rate_limits(session, rate_limits, now)
    try:
        async with session.begin_nested():
            member = await redeem_invite(session, user, code, now)
    except UnusableInviteError:
        # Commit the attempt, which the error would otherwise roll back.
        await session.commit()
        raise
    await refund_rate_limits(session, rate_limits)
    return member
