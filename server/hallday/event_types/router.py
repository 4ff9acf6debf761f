from typing import Annotated
from uuid import UUID

from fastapi import Path

from hallday.errors import describe_errors
from hallday.event_types import service
from hallday.event_types.schemas import EventTypeCreate, EventTypeResponse, EventTypeUpdate
from hallday.search.index_merge import MERGE_INDEX_AFTER_RESPONSE
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

EventTypeId = Annotated[UUID, Path(alias="eventTypeId")]

router = create_workspace_router("event types")


@router.get("/event-types")
async def list_event_types(context: ReadContext) -> list[EventTypeResponse]:
    event_types = await service.list_event_types(context)
    return [EventTypeResponse.model_validate(event_type) for event_type in event_types]


@router.post("/event-types", status_code=201, responses=describe_errors(409))
async def create_event_type(body: EventTypeCreate, context: WriteContext) -> EventTypeResponse:
    """A repeat with the same `id` returns the stored event type."""
    return EventTypeResponse.model_validate(await service.create_event_type(context, body))


@router.patch("/event-types/{eventTypeId}")
async def update_event_type(
    event_type_id: EventTypeId, body: EventTypeUpdate, context: WriteContext
) -> EventTypeResponse:
    event_type = await service.update_event_type(context, event_type_id, body)
    return EventTypeResponse.model_validate(event_type)


@router.delete(
    "/event-types/{eventTypeId}", status_code=204, dependencies=[MERGE_INDEX_AFTER_RESPONSE]
)
async def delete_event_type(event_type_id: EventTypeId, context: WriteContext) -> None:
    """Its bookings stay, with no event type."""
    await service.delete_event_type(context, event_type_id)
