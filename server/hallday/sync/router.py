from typing import Annotated

from fastapi import Query

from hallday.dependencies import AppServices
from hallday.errors import describe_errors
from hallday.sync import service
from hallday.sync.schemas import ChangesResponse, SnapshotResponse
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("sync")


@router.get("/changes", responses=describe_errors(410))
async def get_changes(since: Annotated[int, Query(ge=0)], context: ReadContext) -> ChangesResponse:
    """Return the rows written after revision `since`. On 410, load a new snapshot."""
    return await service.load_changes(context, since)


@router.get("/snapshot")
async def get_snapshot(context: ReadContext, services: AppServices) -> SnapshotResponse:
    # Requests that wait for the semaphore must not hold the pool's connections.
    await context.session.reset()
    async with services.snapshot_semaphore:
        return await service.load_snapshot(context)
