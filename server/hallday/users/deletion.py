"""Deletion of an account."""

from datetime import datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.auth.models import SignInCode
from hallday.dependencies import Services
from hallday.members.models import Member
from hallday.members.service import deactivate_member
from hallday.users.models import User
from hallday.workspaces.context import WorkspaceContext, lock_workspace
from hallday.workspaces.deletion import commit_workspace_deletions
from hallday.workspaces.rows import count_rows

DELETED_USER_NAME = "Former member"


async def lock_memberships(
    session: AsyncSession, user: User, now: datetime
) -> list[WorkspaceContext]:
    """Lock each workspace of which `user` is or was a member, in a fixed order."""
    members = await session.scalars(
        select(Member).where(Member.user_id == user.id).order_by(Member.workspace_id)
    )
    contexts = []
    for member in members.all():
        if workspace := await lock_workspace(session, member.workspace_id):
            # The previous holder of the lock may have changed the member's role.
            await session.refresh(member)
            contexts.append(WorkspaceContext(session, workspace, member, now))
    return contexts


async def has_other_members(context: WorkspaceContext) -> bool:
    is_other_member = (Member.status == "active") & (Member.id != context.member.id)
    return await count_rows(context, Member, is_other_member) > 0


async def anonymize_member(context: WorkspaceContext) -> None:
    member = context.member
    await deactivate_member(context, member)
    member.user_id = None
    member.display_name = DELETED_USER_NAME
    member.email = ""


async def delete_account(session: AsyncSession, services: Services, user: User) -> None:
    now = services.get_current_time()
    # Every writer locks workspaces before the user's row. That row's lock then stops new
    # memberships, so the second read below misses none.
    await lock_memberships(session, user, now)
    await session.execute(select(User).filter_by(id=user.id).with_for_update())
    deleted_workspace_ids = []
    for context in await lock_memberships(session, user, now):
        if await has_other_members(context):
            await anonymize_member(context)
        else:
            await session.delete(context.workspace)
            deleted_workspace_ids.append(context.workspace.id)
    await session.flush()

    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    # The database cascades to the user's session tokens and reminders.
    await session.execute(delete(User).filter_by(id=user.id))
    await commit_workspace_deletions(
        session, deleted_workspace_ids, services.settings.upload_directory
    )
