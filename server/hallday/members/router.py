from typing import Annotated
from uuid import UUID

from fastapi import Path

from hallday.errors import describe_errors
from hallday.members import service
from hallday.members.schemas import MemberResponse, MemberUpdate
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

MemberId = Annotated[UUID, Path(alias="memberId")]

router = create_workspace_router("members")


@router.get("/members")
async def list_members(context: ReadContext) -> list[MemberResponse]:
    """List the members by name. Removed ones are included, since history refers to them."""
    return [MemberResponse.model_validate(member) for member in await service.list_members(context)]


@router.patch("/members/{memberId}", responses=describe_errors(409))
async def update_member(
    member_id: MemberId, body: MemberUpdate, context: WriteContext
) -> MemberResponse:
    """Changing the owner's access is `ownership_transfer_required`."""
    return MemberResponse.model_validate(await service.update_member(context, member_id, body))


@router.delete("/members/{memberId}", status_code=204, responses=describe_errors(409))
async def remove_member(member_id: MemberId, context: WriteContext) -> None:
    """A member leaves by naming their own id. Naming the owner is `ownership_transfer_required`."""
    await service.remove_member(context, member_id)
