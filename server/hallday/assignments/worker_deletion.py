"""What the deletion of a worker does to the bookings that they are assigned to."""

from sqlalchemy import select, update

from hallday.assignments.history import list_unassignment_changes
from hallday.assignments.models import Assignment
from hallday.bookings.models import IS_ACTIVE_BOOKING, Booking
from hallday.history.service import record_history_in_bulk
from hallday.search.index_merge import defer_index_merge
from hallday.workers.models import Worker
from hallday.workspaces.context import WorkspaceContext


async def record_worker_deletion(context: WorkspaceContext, worker: Worker) -> None:
    """Stamp each booking that loses `worker`. Only those still to come get a history entry."""
    has_worker = Booking.id.in_(
        select(Assignment.booking_id).where(Assignment.worker_id == worker.id)
    )
    await defer_index_merge(context.session)
    await context.session.execute(
        update(Booking)
        .where(has_worker)
        .values(revision=context.workspace.revision)
        .execution_options(synchronize_session=False)
    )
    upcoming_ids = await context.session.scalars(
        select(Booking.id).where(has_worker, IS_ACTIVE_BOOKING, Booking.end > context.now)
    )
    changes = dict.fromkeys(upcoming_ids, list_unassignment_changes(worker))
    await record_history_in_bulk(context, "worker_unassigned", changes)
