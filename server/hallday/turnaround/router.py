from hallday.spaces.dependencies import SpaceId
from hallday.turnaround import service
from hallday.turnaround.schemas import TurnaroundRequest, TurnaroundResponse
from hallday.workspaces.dependencies import WriteContext, create_workspace_router

router = create_workspace_router("spaces")


@router.post("/spaces/{spaceId}/apply-turnaround")
async def apply_turnaround(
    space_id: SpaceId, body: TurnaroundRequest, context: WriteContext
) -> TurnaroundResponse:
    """Copy the space's `setupMinutes` and `cleanupMinutes` to its active future bookings.

    `dryRun` returns the same result and saves nothing.
    """
    return await service.apply_turnaround(context, space_id, dry_run=body.dry_run)
