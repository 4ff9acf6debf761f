from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.calendar_feeds.service import revoke_feed
from hallday.errors import InvalidFieldError, NotFoundError
from hallday.invites.models import Invite
from hallday.members.errors import OwnershipTransferRequiredError
from hallday.members.models import Member, Role
from hallday.members.permissions import can_administer_workspace, require_permission
from hallday.members.schemas import MemberUpdate
from hallday.sync.revisions import stamp_row
from hallday.users.locking import prevent_account_deletion
from hallday.users.models import User
from hallday.workers.models import Worker
from hallday.workspaces.context import WorkspaceContext, get_referenced_row, get_row, list_rows
from hallday.workspaces.rows import check_count_limit, update_row

MAX_MEMBER_COUNT = 500
MAX_MEMBERSHIP_COUNT = 100


def set_role(member: Member, role: Role) -> None:
    """Reset both permissions too, so that a demoted manager does not keep them."""
    member.role = role
    member.can_book = member.can_edit_payments = role != "staff"


def activate_member(member: Member, user: User, role: Role) -> None:
    member.display_name = user.display_name or user.email.partition("@")[0]
    member.email = user.email
    member.status = "active"
    set_role(member, role)


def build_member(user: User, role: Role) -> Member:
    member = Member(user_id=user.id)
    activate_member(member, user, role)
    return member


async def check_membership_limit(session: AsyncSession, user: User) -> None:
    """Call before `user` creates or joins a workspace."""
    await prevent_account_deletion(session, user.id)
    counts = await session.scalars(
        select(func.count()).where(Member.user_id == user.id, Member.status == "active")
    )
    check_count_limit(counts.one() + 1, MAX_MEMBERSHIP_COUNT, "workspaces per user")


def check_is_not_owner(member: Member) -> None:
    if member.role == "owner":
        raise OwnershipTransferRequiredError(
            f"member {member.id} owns workspace {member.workspace_id}; transfer ownership first"
        )


async def list_members(context: WorkspaceContext) -> list[Member]:
    return sorted(await list_rows(context, Member), key=lambda row: row.display_name.casefold())


async def get_referenced_member(context: WorkspaceContext, member_id: UUID) -> Member:
    """Load the active member that the request's `memberId` names."""
    member = await get_referenced_row(context, Member, member_id, "memberId")
    if member.status != "active":
        raise InvalidFieldError("memberId", f"memberId ({member_id}) names a removed member")
    return member


async def update_member(
    context: WorkspaceContext, member_id: UUID, changes: MemberUpdate
) -> Member:
    require_permission(can_administer_workspace(context.member), "change a member's access")
    member = await get_row(context, Member, member_id)
    if member.status != "active":
        raise NotFoundError(f"member {member_id} has been removed from this workspace")
    check_is_not_owner(member)
    if "role" in changes.model_fields_set and changes.role != member.role:
        set_role(member, changes.role)
        # Otherwise a demoted manager's calendar link would work again after a promotion.
        await revoke_feed(context.session, member)
    update_row(context, member, changes)
    return member


async def deactivate_member(context: WorkspaceContext, member: Member) -> None:
    check_is_not_owner(member)
    member.status = "removed"
    stamp_row(context, member)
    for worker in await list_rows(context, Worker, Worker.member_id == member.id):
        worker.member_id = None
        stamp_row(context, worker)
    # Otherwise the old calendar link would work again if the member rejoined.
    await revoke_feed(context.session, member)
    # A former owner knows the codes that they created, and could rejoin with one.
    await context.session.execute(
        delete(Invite).where(Invite.created_by == member.id, Invite.used_by.is_(None))
    )


async def remove_member(context: WorkspaceContext, member_id: UUID) -> None:
    if member_id != context.member.id:
        require_permission(can_administer_workspace(context.member), "remove another member")
    await deactivate_member(context, await get_row(context, Member, member_id))
