from typing import Annotated
from uuid import UUID

from fastapi import Path

from hallday.errors import describe_errors
from hallday.search.index_merge import MERGE_INDEX_AFTER_RESPONSE
from hallday.workers import service
from hallday.workers.schemas import WorkerCreate, WorkerResponse, WorkerUpdate
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

WorkerId = Annotated[UUID, Path(alias="workerId")]

router = create_workspace_router("workers")


@router.get("/workers")
async def list_workers(context: ReadContext) -> list[WorkerResponse]:
    return [WorkerResponse.model_validate(worker) for worker in await service.list_workers(context)]


@router.post("/workers", status_code=201, responses=describe_errors(409))
async def create_worker(body: WorkerCreate, context: WriteContext) -> WorkerResponse:
    """A repeat with the same `id` returns the stored worker."""
    return WorkerResponse.model_validate(await service.create_worker(context, body))


@router.patch("/workers/{workerId}")
async def update_worker(
    worker_id: WorkerId, body: WorkerUpdate, context: WriteContext
) -> WorkerResponse:
    return WorkerResponse.model_validate(await service.update_worker(context, worker_id, body))


@router.delete("/workers/{workerId}", status_code=204, dependencies=[MERGE_INDEX_AFTER_RESPONSE])
async def delete_worker(worker_id: WorkerId, context: WriteContext) -> None:
    """The worker's assignments are deleted too."""
    await service.delete_worker(context, worker_id)
