from hallday.errors import InvalidFieldError
from hallday.spaces.models import Space
from hallday.spaces.schemas import MAX_SPACE_COUNT, SpaceCreate
from hallday.sync.revisions import add_row
from hallday.workspaces.context import WorkspaceContext, list_rows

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


async def add_spaces(context: WorkspaceContext, new_spaces: list[SpaceCreate]) -> list[Space]:
    existing_count = len(await list_rows(context, Space))
    if existing_count + len(new_spaces) > MAX_SPACE_COUNT:
        raise InvalidFieldError("name", f"A workspace has at most {MAX_SPACE_COUNT} spaces")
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
