from hallday.event_types import service
from hallday.event_types.schemas import EventTypeResponse
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("event types")


@router.get("/event-types")
async def list_event_types(context: ReadContext) -> list[EventTypeResponse]:
    event_types = await service.list_event_types(context)
    return [EventTypeResponse.model_validate(event_type) for event_type in event_types]
