from hallday.spaces import service
from hallday.spaces.schemas import SpaceResponse
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("spaces")


@router.get("/spaces")
async def list_spaces(context: ReadContext) -> list[SpaceResponse]:
    return [SpaceResponse.model_validate(space) for space in await service.list_spaces(context)]
