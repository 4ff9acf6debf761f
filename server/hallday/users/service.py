from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.members.models import Member
from hallday.users.locking import prevent_account_deletion
from hallday.users.models import User
from hallday.users.schemas import MembershipResponse, UserResponse, UserUpdate
from hallday.workspaces.context import lock_workspace
from hallday.workspaces.models import Workspace
from hallday.workspaces.rows import apply_changes


async def list_memberships(session: AsyncSession, user_id: UUID) -> list[MembershipResponse]:
    rows = await session.execute(
        select(Member.__table__, Workspace.name.label("workspace_name"))
        .join(Workspace, Workspace.id == Member.workspace_id)
        .where(Member.user_id == user_id, Member.status == "active")
        .order_by(Workspace.created_at, Workspace.id)
    )
    return [MembershipResponse.model_validate(row) for row in rows]


async def load_profile(session: AsyncSession, user: User) -> UserResponse:
    return UserResponse(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        email_reminders=user.email_reminders,
        memberships=await list_memberships(session, user.id),
    )


async def rename_members(session: AsyncSession, user_id: UUID, display_name: str) -> None:
    memberships = await list_memberships(session, user_id)
    # A fixed lock order prevents a deadlock between users who share several workspaces.
    for membership in sorted(memberships, key=lambda item: item.workspace_id):
        workspace = await lock_workspace(session, membership.workspace_id)
        if workspace is not None:
            await session.execute(
                update(Member)
                .where(Member.id == membership.id)
                .values(display_name=display_name, revision=workspace.revision)
            )


async def update_user(session: AsyncSession, user: User, changes: UserUpdate) -> None:
    if "display_name" in changes.model_fields_set:
        await rename_members(session, user.id, changes.display_name)
    await prevent_account_deletion(session, user.id)
    apply_changes(user, changes)
