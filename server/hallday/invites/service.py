"""The owner's management of invites."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hallday.errors import NotFoundError
from hallday.invites.codes import generate_invite_code
from hallday.invites.errors import InviteUsedError
from hallday.invites.models import Invite
from hallday.members.models import AssignableRole
from hallday.members.permissions import can_administer_workspace, require_permission
from hallday.workspaces.context import WorkspaceContext
from hallday.workspaces.rows import check_count_limit

INVITE_LIFETIME = timedelta(days=7)
MAX_OPEN_INVITE_COUNT = 100


async def list_open_invites(context: WorkspaceContext) -> Sequence[Invite]:
    require_permission(can_administer_workspace(context.member), "see invite codes")
    invites = await context.session.scalars(
        select(Invite)
        .where(
            Invite.workspace_id == context.workspace.id,
            Invite.used_by.is_(None),
            Invite.expires_at > context.now,
        )
        .order_by(Invite.expires_at.desc(), Invite.code)
    )
    return invites.all()


async def create_invite(context: WorkspaceContext, role: AssignableRole) -> Invite:
    require_permission(can_administer_workspace(context.member), "create an invite")
    new_count = len(await list_open_invites(context)) + 1
    check_count_limit(new_count, MAX_OPEN_INVITE_COUNT, "open invites per workspace")
    invite = None
    # The insert returns no row when another invite has the generated code.
    while invite is None:
        invite = await context.session.scalar(
            insert(Invite)
            .values(
                code=generate_invite_code(),
                workspace_id=context.workspace.id,
                role=role,
                expires_at=context.now + INVITE_LIFETIME,
                created_by=context.member.id,
            )
            .on_conflict_do_nothing()
            .returning(Invite)
        )
    return invite


async def revoke_invite(context: WorkspaceContext, code: str) -> None:
    require_permission(can_administer_workspace(context.member), "revoke an invite")
    invite = await context.session.get(Invite, code)
    if invite is None or invite.workspace_id != context.workspace.id:
        raise NotFoundError(f"invite {code} does not exist in this workspace")
    if invite.used_by is not None:
        raise InviteUsedError(f"code ({code}) has already been used")
    await context.session.delete(invite)
