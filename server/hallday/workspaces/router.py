from fastapi import APIRouter

from hallday.auth.dependencies import CurrentUser
from hallday.dependencies import AppServices, DatabaseSession
from hallday.errors import describe_errors
from hallday.workspaces import deletion, service
from hallday.workspaces.dependencies import WriteContext
from hallday.workspaces.schemas import (
    OwnershipTransfer,
    WorkspaceCreate,
    WorkspaceResponse,
    WorkspaceUpdate,
)

router = APIRouter(prefix="/workspaces", tags=["workspaces"], responses=describe_errors(401))


@router.post("", status_code=201, responses=describe_errors(409))
async def create_workspace(
    body: WorkspaceCreate, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> WorkspaceResponse:
    """A repeat with the same `id` returns the stored workspace."""
    workspace = await service.create_workspace(session, user, body, services.get_current_time())
    return WorkspaceResponse.model_validate(workspace)


@router.patch("/{workspaceId}", responses=describe_errors(403, 404))
async def update_workspace(body: WorkspaceUpdate, context: WriteContext) -> WorkspaceResponse:
    """A new `timeZone` moves no instant, and a new `currency` converts no amount."""
    service.update_workspace(context, body)
    return WorkspaceResponse.model_validate(context.workspace)


@router.delete("/{workspaceId}", status_code=204, responses=describe_errors(403, 404))
async def delete_workspace(context: WriteContext, services: AppServices) -> None:
    """Erase the workspace with all of its data, for every member."""
    await deletion.delete_workspace(context, services.settings.upload_directory)


@router.post("/{workspaceId}/transfer-ownership", responses=describe_errors(403, 404))
async def transfer_ownership(body: OwnershipTransfer, context: WriteContext) -> WorkspaceResponse:
    """Make another active member the owner. The caller becomes a manager."""
    await service.transfer_ownership(context, body.member_id)
    return WorkspaceResponse.model_validate(context.workspace)
