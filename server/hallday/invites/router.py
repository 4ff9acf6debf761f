from fastapi import APIRouter

from hallday.auth.dependencies import CurrentUser
from hallday.dependencies import AppServices, DatabaseSession
from hallday.errors import describe_errors
from hallday.invites import joining, service
from hallday.invites.schemas import InviteCode, InviteCreate, InviteResponse, JoinRequest
from hallday.members.schemas import MemberResponse
from hallday.rate_limits.dependencies import ClientAddress
from hallday.workspaces.context import load_write_context
from hallday.workspaces.dependencies import ReadContext, WriteContext

router = APIRouter(tags=["invites"], responses=describe_errors(401, 404))


@router.post("/invites", status_code=201, responses=describe_errors(403, 409))
async def create_invite(
    body: InviteCreate, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> InviteResponse:
    """The code works once, for 7 days. Staff start with both permissions off."""
    now = services.get_current_time()
    context = await load_write_context(session, body.workspace_id, user.id, now)
    return InviteResponse.model_validate(await service.create_invite(context, body.role))


@router.post("/invites/join", responses=describe_errors(409, 410, 429))
async def join_workspace(
    body: JoinRequest,
    user: CurrentUser,
    session: DatabaseSession,
    services: AppServices,
    client_address: ClientAddress,
) -> MemberResponse:
    """Join with the invite's role. An active member keeps their role, and the code stays open.

    A refused code is `invite_not_found`, `invite_expired` or `invite_used`.
    """
    now = services.get_current_time()
    member = await joining.join_workspace(session, user, body.code, client_address, now)
    return MemberResponse.model_validate(member)


@router.get("/workspaces/{workspaceId}/invites", responses=describe_errors(403))
async def list_invites(context: ReadContext) -> list[InviteResponse]:
    """List the invites that are neither used nor expired, newest first."""
    invites = await service.list_open_invites(context)
    return [InviteResponse.model_validate(invite) for invite in invites]


@router.delete(
    "/workspaces/{workspaceId}/invites/{code}", status_code=204, responses=describe_errors(403, 410)
)
async def revoke_invite(code: InviteCode, context: WriteContext) -> None:
    await service.revoke_invite(context, code)
