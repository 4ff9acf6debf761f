from uuid import UUID

from sqlalchemy import update

from hallday.bookings.models import Booking
from hallday.event_types.models import EventType
from hallday.event_types.schemas import EventTypeCreate, EventTypeUpdate
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.search.index_merge import defer_index_merge
from hallday.sync.revisions import add_row, delete_row
from hallday.workspaces.context import WorkspaceContext, get_row, list_rows
from hallday.workspaces.rows import check_count_limit, count_rows, find_created_row, update_row

MAX_EVENT_TYPE_COUNT = 200
DEFAULT_NAMES = ("Anniversary", "Birthday", "Corporate", "Dinner", "Party", "Wedding")


def add_default_event_types(context: WorkspaceContext) -> None:
    for name in DEFAULT_NAMES:
        add_row(context, EventType(name=name))


async def list_event_types(context: WorkspaceContext) -> list[EventType]:
    return sorted(await list_rows(context, EventType), key=lambda row: row.name.casefold())


async def create_event_type(context: WorkspaceContext, fields: EventTypeCreate) -> EventType:
    require_permission(can_manage_workspace(context.member), "add an event type")
    if stored := await find_created_row(context, EventType, fields.id):
        return stored
    new_count = await count_rows(context, EventType) + 1
    check_count_limit(new_count, MAX_EVENT_TYPE_COUNT, "event types per workspace")
    event_type = EventType(**fields.model_dump())
    add_row(context, event_type)
    await context.session.flush()
    return event_type


async def update_event_type(
    context: WorkspaceContext, event_type_id: UUID, changes: EventTypeUpdate
) -> EventType:
    require_permission(can_manage_workspace(context.member), "edit an event type")
    event_type = await get_row(context, EventType, event_type_id)
    update_row(context, event_type, changes)
    return event_type


async def delete_event_type(context: WorkspaceContext, event_type_id: UUID) -> None:
    require_permission(can_manage_workspace(context.member), "delete an event type")
    event_type = await get_row(context, EventType, event_type_id)
    await defer_index_merge(context.session)
    await context.session.execute(
        update(Booking)
        .where(Booking.event_type_id == event_type.id)
        .values(event_type_id=None, revision=context.workspace.revision)
    )
    await delete_row(context, event_type)
