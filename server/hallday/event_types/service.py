from hallday.event_types.models import EventType
from hallday.sync.revisions import add_row
from hallday.workspaces.context import WorkspaceContext, list_rows

DEFAULT_NAMES = ("Anniversary", "Birthday", "Corporate", "Dinner", "Party", "Wedding")


def add_default_event_types(context: WorkspaceContext) -> None:
    for name in DEFAULT_NAMES:
        add_row(context, EventType(name=name))


async def list_event_types(context: WorkspaceContext) -> list[EventType]:
    return sorted(await list_rows(context, EventType), key=lambda row: row.name.casefold())
