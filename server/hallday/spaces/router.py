from hallday.errors import describe_errors
from hallday.spaces import service
from hallday.spaces.dependencies import SpaceId
from hallday.spaces.schemas import (
    FutureBookingCountResponse,
    SpaceCreate,
    SpaceResponse,
    SpaceUpdate,
)
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

router = create_workspace_router("spaces")


@router.get("/spaces")
async def list_spaces(context: ReadContext) -> list[SpaceResponse]:
    return [SpaceResponse.model_validate(space) for space in await service.list_spaces(context)]


@router.post("/spaces", status_code=201, responses=describe_errors(409))
async def create_space(body: SpaceCreate, context: WriteContext) -> SpaceResponse:
    """A repeat with the same `id` returns the stored space."""
    return SpaceResponse.model_validate(await service.create_space(context, body))


@router.patch("/spaces/{spaceId}", responses=describe_errors(409))
async def update_space(
    space_id: SpaceId, body: SpaceUpdate, context: WriteContext
) -> SpaceResponse:
    """Stored bookings are unaffected. Archiving the last active space is `last_active_space`."""
    return SpaceResponse.model_validate(await service.update_space(context, space_id, body))


@router.get("/spaces/{spaceId}/future-booking-count")
async def count_future_bookings(
    space_id: SpaceId, context: ReadContext
) -> FutureBookingCountResponse:
    """Count the space's pending and confirmed bookings that have not ended, over all dates."""
    return FutureBookingCountResponse(count=await service.count_future_bookings(context, space_id))
