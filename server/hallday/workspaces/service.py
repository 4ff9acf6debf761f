from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hallday.errors import InvalidFieldError
from hallday.event_types.service import add_default_event_types
from hallday.members.permissions import can_administer_workspace, require_permission
from hallday.members.service import (
    build_member,
    check_membership_limit,
    get_referenced_member,
    set_role,
)
from hallday.spaces.service import add_spaces
from hallday.sync.revisions import add_row, stamp_row
from hallday.users.models import User
from hallday.workspaces.context import WorkspaceContext
from hallday.workspaces.models import Workspace
from hallday.workspaces.rows import apply_changes
from hallday.workspaces.schemas import WorkspaceCreate, WorkspaceUpdate


async def create_workspace(
    session: AsyncSession, owner: User, fields: WorkspaceCreate, now: datetime
) -> Workspace:
    if fields.id and (stored := await session.get(Workspace, fields.id)):
        if stored.owner_id != owner.id:
            raise InvalidFieldError("id", f"id ({fields.id}) is already in use")
        return stored
    await check_membership_limit(session, owner)
    workspace = Workspace(
        **fields.model_dump(exclude={"spaces"}), owner_id=owner.id, created_at=now
    )
    session.add(workspace)
    await session.flush()

    context = WorkspaceContext(session, workspace, build_member(owner, "owner"), now)
    add_row(context, context.member)
    add_default_event_types(context)
    await add_spaces(context, fields.spaces)
    await session.flush()
    return workspace


def update_workspace(context: WorkspaceContext, changes: WorkspaceUpdate) -> None:
    require_permission(can_administer_workspace(context.member), "edit the workspace")
    workspace = context.workspace
    apply_changes(workspace, changes)
    if workspace.closing_time <= workspace.opening_time:
        raise InvalidFieldError(
            "closingTime",
            f"closingTime ({workspace.closing_time}) must be after "
            f"openingTime ({workspace.opening_time})",
        )


async def transfer_ownership(context: WorkspaceContext, member_id: UUID) -> None:
    require_permission(can_administer_workspace(context.member), "transfer ownership")
    new_owner = await get_referenced_member(context, member_id)
    if new_owner.id == context.member.id:
        raise InvalidFieldError("memberId", f"memberId ({member_id}) is already the owner")
    assert new_owner.user_id is not None, "An active member has an account"

    set_role(context.member, "manager")
    stamp_row(context, context.member)
    # The unique index on the owner role is checked after each statement.
    await context.session.flush()
    set_role(new_owner, "owner")
    stamp_row(context, new_owner)
    context.workspace.owner_id = new_owner.user_id
