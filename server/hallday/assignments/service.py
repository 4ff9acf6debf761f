"""Writes of assignments. Each stamps the booking's `revision` and leaves its `version` alone."""

from uuid import UUID, uuid4

from hallday.assignments.history import record_assignment, record_task_change, record_unassignment
from hallday.assignments.models import Assignment
from hallday.assignments.schemas import MAX_ASSIGNMENT_COUNT, AssignmentCreate, AssignmentUpdate
from hallday.bookings.models import Booking
from hallday.bookings.queries import get_booking
from hallday.errors import InvalidFieldError, NotFoundError
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.sync.revisions import stamp_row
from hallday.workers.models import Worker
from hallday.workspaces.context import WorkspaceContext, get_referenced_row, get_row, list_rows
from hallday.workspaces.rows import check_count_limit


async def load_booking_for_update(context: WorkspaceContext, booking_id: UUID) -> Booking:
    require_permission(can_manage_workspace(context.member), "assign workers")
    booking = await get_booking(context, booking_id)
    stamp_row(context, booking)
    return booking


def get_assignment(booking: Booking, assignment_id: UUID) -> Assignment:
    for assignment in booking.assignments:
        if assignment.id == assignment_id:
            return assignment
    raise NotFoundError(f"assignment {assignment_id} does not exist on booking {booking.id}")


def find_worker_assignment(booking: Booking, worker: Worker) -> Assignment | None:
    return next((item for item in booking.assignments if item.worker_id == worker.id), None)


def upsert_assignment(
    context: WorkspaceContext, booking: Booking, worker: Worker, task: str | None
) -> Assignment:
    assignment = find_worker_assignment(booking, worker)
    if assignment is None:
        check_count_limit(len(booking.assignments) + 1, MAX_ASSIGNMENT_COUNT, "workers per booking")
        assignment = Assignment(id=uuid4(), booking_id=booking.id, worker_id=worker.id, task=task)
        booking.assignments.append(assignment)
        record_assignment(context, booking, worker, task)
    elif assignment.task != task:
        record_task_change(context, booking, worker, assignment.task, task)
        assignment.task = task
    return assignment


async def create_assignment(
    context: WorkspaceContext, booking_id: UUID, fields: AssignmentCreate
) -> Assignment:
    booking = await load_booking_for_update(context, booking_id)
    worker = await get_referenced_row(context, Worker, fields.worker_id, "workerId")
    stored = find_worker_assignment(booking, worker)
    if stored is not None and "task" not in fields.model_fields_set:
        return stored
    return upsert_assignment(context, booking, worker, fields.task)


async def update_assignment(
    context: WorkspaceContext, booking_id: UUID, assignment_id: UUID, changes: AssignmentUpdate
) -> Assignment:
    booking = await load_booking_for_update(context, booking_id)
    assignment = get_assignment(booking, assignment_id)
    worker = await get_row(context, Worker, assignment.worker_id)
    task = changes.task if "task" in changes.model_fields_set else assignment.task
    if "worker_id" not in changes.model_fields_set or changes.worker_id == worker.id:
        return upsert_assignment(context, booking, worker, task)

    new_worker = await get_referenced_row(context, Worker, changes.worker_id, "workerId")
    if find_worker_assignment(booking, new_worker) is not None:
        raise InvalidFieldError("workerId", f"workerId ({new_worker.id}) is already assigned")
    record_unassignment(context, booking, worker)
    record_assignment(context, booking, new_worker, task)
    assignment.worker_id = new_worker.id
    assignment.task = task
    return assignment


def check_worker_ids(worker_ids: list[UUID], workers_by_id: dict[UUID, Worker]) -> None:
    for index, worker_id in enumerate(worker_ids):
        field = f"assignments.{index}.workerId"
        if worker_id not in workers_by_id:
            raise InvalidFieldError(
                field, f"{field} ({worker_id}) does not exist in this workspace"
            )
        if worker_id in worker_ids[:index]:
            raise InvalidFieldError(field, f"{field} ({worker_id}) is listed more than once")


async def replace_assignments(
    context: WorkspaceContext, booking_id: UUID, items: list[AssignmentCreate]
) -> Booking:
    booking = await load_booking_for_update(context, booking_id)
    old_worker_ids = [assignment.worker_id for assignment in booking.assignments]
    new_worker_ids = [item.worker_id for item in items]
    workers = await list_rows(context, Worker, Worker.id.in_(old_worker_ids + new_worker_ids))
    workers_by_id = {worker.id: worker for worker in workers}
    check_worker_ids(new_worker_ids, workers_by_id)

    for assignment in list(booking.assignments):
        if assignment.worker_id not in new_worker_ids:
            booking.assignments.remove(assignment)
            record_unassignment(context, booking, workers_by_id[assignment.worker_id])
    for item in items:
        upsert_assignment(context, booking, workers_by_id[item.worker_id], item.task)
    # Match the order of every later read.
    booking.assignments.sort(key=lambda assignment: assignment.id)
    return booking


async def delete_assignment(
    context: WorkspaceContext, booking_id: UUID, assignment_id: UUID
) -> None:
    booking = await load_booking_for_update(context, booking_id)
    assignment = get_assignment(booking, assignment_id)
    booking.assignments.remove(assignment)
    record_unassignment(context, booking, await get_row(context, Worker, assignment.worker_id))
