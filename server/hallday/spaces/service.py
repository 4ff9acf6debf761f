from uuid import UUID

from hallday.bookings.models import Booking, build_occupies_after_filter
from hallday.members.permissions import can_administer_workspace, require_permission
from hallday.spaces.errors import LastActiveSpaceError
from hallday.spaces.models import Space
from hallday.spaces.schemas import MAX_SPACE_COUNT, SpaceCreate, SpaceFields, SpaceUpdate
from hallday.sync.revisions import add_row
from hallday.workspaces.context import WorkspaceContext, get_row, list_rows
from hallday.workspaces.rows import check_count_limit, count_rows, find_created_row, update_row

DEFAULT_COLORS = (
    "#5B4BD6",
    "#0B7D6E",
    "#C2317A",
    "#1565C0",
    "#9A5B00",
    "#4D7C0F",
    "#8E3BB8",
    "#475569",
)


async def list_spaces(context: WorkspaceContext) -> list[Space]:
    return sorted(await list_rows(context, Space), key=lambda space: space.sort_index)


async def add_spaces(context: WorkspaceContext, new_spaces: list[SpaceFields]) -> list[Space]:
    existing_count = await count_rows(context, Space)
    check_count_limit(existing_count + len(new_spaces), MAX_SPACE_COUNT, "spaces per workspace")
    spaces = [
        Space(
            **fields.model_dump(exclude={"color"}),
            color=fields.color or DEFAULT_COLORS[index % len(DEFAULT_COLORS)],
            sort_index=index,
        )
        for index, fields in enumerate(new_spaces, start=existing_count)
    ]
    for space in spaces:
        add_row(context, space)
    await context.session.flush()
    return spaces


async def create_space(context: WorkspaceContext, fields: SpaceCreate) -> Space:
    require_permission(can_administer_workspace(context.member), "add a space")
    if stored := await find_created_row(context, Space, fields.id):
        return stored
    [space] = await add_spaces(context, [fields])
    return space


async def check_other_space_is_active(context: WorkspaceContext, space: Space) -> None:
    if await count_rows(context, Space, ~Space.archived, Space.id != space.id) == 0:
        raise LastActiveSpaceError(
            f"space {space.id} is the last active one and cannot be archived"
        )


async def update_space(context: WorkspaceContext, space_id: UUID, changes: SpaceUpdate) -> Space:
    require_permission(can_administer_workspace(context.member), "edit a space")
    space = await get_row(context, Space, space_id)
    if changes.archived:
        await check_other_space_is_active(context, space)
    update_row(context, space, changes)
    return space


async def count_future_bookings(context: WorkspaceContext, space_id: UUID) -> int:
    space = await get_row(context, Space, space_id)
    return await count_rows(
        context,
        Booking,
        build_occupies_after_filter(space.id, context.now),
        Booking.end > context.now,
    )
