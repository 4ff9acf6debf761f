"""The demo venue's workers, their assignments and an open invite."""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from hallday.assignments.schemas import AssignmentCreate
from hallday.assignments.service import replace_assignments
from hallday.bookings.models import IS_ACTIVE_BOOKING, Booking
from hallday.event_types.models import EventType
from hallday.invites.service import create_invite
from hallday.members.models import Member
from hallday.wall_time import get_day_start
from hallday.workers.schemas import WorkerCreate
from hallday.workers.service import create_worker
from hallday.workspaces.context import WorkspaceContext, list_rows

ASSIGNMENT_PERIOD = timedelta(days=15)


@dataclass(frozen=True)
class DemoWorker:
    name: str
    role_label: str
    task_by_event_type: dict[str, str | None]


DEMO_WORKERS = (
    DemoWorker(
        "Dana Kim",
        "Event host",
        {"Birthday": "Party games and cake", "Wedding": "Greet and seat guests"},
    ),
    DemoWorker("Sam Whitlock", "Duty manager", {"Wedding": "Run the day", "Corporate": None}),
    DemoWorker(
        "Marco Bellini", "Head chef", {"Wedding": "Three-course dinner", "Dinner": "Set menu"}
    ),
    DemoWorker(
        "Aisha Rahman", "Sous chef", {"Anniversary": "Buffet", "Corporate": "Working lunch"}
    ),
    DemoWorker("Tom Ferris", "Bartender", {"Wedding": "Evening bar", "Party": "Drinks table"}),
    DemoWorker("Lucy Adeyemi", "Server", {"Anniversary": "Welcome drinks", "Dinner": None}),
    DemoWorker("Piotr Zielinski", "Sound and lighting", {"Corporate": "Projector and microphones"}),
    DemoWorker("Nia Campbell", "Entertainer", {"Birthday": "Face painting"}),
    DemoWorker("Owen Price", "Caretaker", {"Party": "Put up the marquee"}),
    DemoWorker("Rosa Delgado", "Cleaner", {}),
)


async def create_demo_workers(context: WorkspaceContext) -> dict[UUID, DemoWorker]:
    """A worker who shares their name with a member is linked to that member."""
    member_ids = {member.display_name: member.id for member in await list_rows(context, Member)}
    workers_by_id = {}
    for index, demo_worker in enumerate(DEMO_WORKERS):
        fields = WorkerCreate(
            name=demo_worker.name,
            role_label=demo_worker.role_label,
            phone=f"+447700900{120 + index * 83}",
            member_id=member_ids.get(demo_worker.name),
        )
        worker = await create_worker(context, fields)
        workers_by_id[worker.id] = demo_worker
    return workers_by_id


async def assign_demo_workers(
    context: WorkspaceContext, workers_by_id: dict[UUID, DemoWorker]
) -> None:
    zone = context.workspace.zone
    period_start = get_day_start(context.now.astimezone(zone).date(), zone)
    is_in_period = Booking.start.between(period_start, period_start + ASSIGNMENT_PERIOD)
    for event_type in await list_rows(context, EventType):
        items = [
            AssignmentCreate(worker_id=worker_id, task=worker.task_by_event_type[event_type.name])
            for worker_id, worker in workers_by_id.items()
            if event_type.name in worker.task_by_event_type
        ]
        rows = await context.session.execute(
            select(Booking.id, Booking.updated_at).where(
                Booking.event_type_id == event_type.id, IS_ACTIVE_BOOKING, is_in_period
            )
        )
        for booking_id, updated_at in rows:
            await replace_assignments(replace(context, now=updated_at), booking_id, items)


async def create_demo_team(context: WorkspaceContext) -> None:
    await assign_demo_workers(context, await create_demo_workers(context))
    await create_invite(context, "staff")
