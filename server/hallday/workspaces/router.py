from fastapi import APIRouter

from hallday.auth.dependencies import CurrentUser
from hallday.dependencies import AppServices, DatabaseSession
from hallday.errors import describe_errors
from hallday.workspaces import service
from hallday.workspaces.schemas import WorkspaceCreate, WorkspaceResponse

router = APIRouter(prefix="/workspaces", tags=["workspaces"], responses=describe_errors(401))


@router.post("", status_code=201)
async def create_workspace(
    body: WorkspaceCreate, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> WorkspaceResponse:
    workspace = await service.create_workspace(session, user, body, services.get_current_time())
    return WorkspaceResponse.model_validate(workspace)
