from uuid import UUID

from hallday.assignments.worker_deletion import record_worker_deletion
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.members.service import get_referenced_member
from hallday.sync.revisions import add_row, delete_row
from hallday.workers.models import Worker
from hallday.workers.schemas import WorkerCreate, WorkerUpdate
from hallday.workspaces.context import WorkspaceContext, get_row, list_rows
from hallday.workspaces.rows import check_count_limit, count_rows, find_created_row, update_row

MAX_WORKER_COUNT = 1000


async def list_workers(context: WorkspaceContext) -> list[Worker]:
    return sorted(await list_rows(context, Worker), key=lambda worker: worker.name.casefold())


async def create_worker(context: WorkspaceContext, fields: WorkerCreate) -> Worker:
    require_permission(can_manage_workspace(context.member), "add a worker")
    if stored := await find_created_row(context, Worker, fields.id):
        return stored
    new_count = await count_rows(context, Worker) + 1
    check_count_limit(new_count, MAX_WORKER_COUNT, "workers per workspace")
    if fields.member_id is not None:
        await get_referenced_member(context, fields.member_id)
    worker = Worker(**fields.model_dump())
    add_row(context, worker)
    await context.session.flush()
    return worker


async def update_worker(
    context: WorkspaceContext, worker_id: UUID, changes: WorkerUpdate
) -> Worker:
    require_permission(can_manage_workspace(context.member), "edit a worker")
    worker = await get_row(context, Worker, worker_id)
    if changes.member_id is not None:
        await get_referenced_member(context, changes.member_id)
    update_row(context, worker, changes)
    return worker


async def delete_worker(context: WorkspaceContext, worker_id: UUID) -> None:
    require_permission(can_manage_workspace(context.member), "delete a worker")
    worker = await get_row(context, Worker, worker_id)
    await record_worker_deletion(context, worker)
    await delete_row(context, worker)
