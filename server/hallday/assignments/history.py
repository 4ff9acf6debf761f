"""History entries of assignments. They hold the worker's name, which outlives the worker's row."""

from hallday.bookings.models import Booking
from hallday.history.schemas import FieldChange
from hallday.history.service import record_history
from hallday.workers.models import Worker
from hallday.workspaces.context import WorkspaceContext


def record_assignment(
    context: WorkspaceContext, booking: Booking, worker: Worker, task: str | None
) -> None:
    changes = [FieldChange(field="worker", old_value=None, new_value=worker.name)]
    if task is not None:
        changes.append(FieldChange(field="task", old_value=None, new_value=task))
    record_history(context, booking, "worker_assigned", changes)


def list_unassignment_changes(worker: Worker) -> list[FieldChange]:
    return [FieldChange(field="worker", old_value=worker.name, new_value=None)]


def record_unassignment(context: WorkspaceContext, booking: Booking, worker: Worker) -> None:
    record_history(context, booking, "worker_unassigned", list_unassignment_changes(worker))


def record_task_change(
    context: WorkspaceContext,
    booking: Booking,
    worker: Worker,
    old_task: str | None,
    new_task: str | None,
) -> None:
    changes = [
        FieldChange(field="worker", old_value=worker.name, new_value=worker.name),
        FieldChange(field="task", old_value=old_task, new_value=new_task),
    ]
    record_history(context, booking, "task_changed", changes)
