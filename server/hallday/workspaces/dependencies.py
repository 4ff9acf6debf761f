"""What every route under `/workspaces/{workspaceId}` is built from."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path

from hallday.auth.dependencies import CurrentUser
from hallday.dependencies import AppServices, DatabaseSession
from hallday.errors import describe_errors
from hallday.workspaces.context import WorkspaceContext, load_read_context, load_write_context

WorkspaceId = Annotated[UUID, Path(alias="workspaceId")]


def create_workspace_router(tag: str) -> APIRouter:
    return APIRouter(
        prefix="/workspaces/{workspaceId}", tags=[tag], responses=describe_errors(401, 403, 404)
    )


async def get_read_context(
    workspace_id: WorkspaceId, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> WorkspaceContext:
    return await load_read_context(session, workspace_id, user.id, services.get_current_time())


async def get_write_context(
    workspace_id: WorkspaceId, user: CurrentUser, session: DatabaseSession, services: AppServices
) -> WorkspaceContext:
    return await load_write_context(session, workspace_id, user.id, services.get_current_time())


ReadContext = Annotated[WorkspaceContext, Depends(get_read_context)]
# Holds the workspace lock. Every route that changes shared data takes this one.
WriteContext = Annotated[WorkspaceContext, Depends(get_write_context)]
