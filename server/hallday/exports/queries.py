from dataclasses import dataclass
from uuid import UUID

from hallday.bookings.queries import list_bookings_in_range
from hallday.bookings.schemas import BookingResponse
from hallday.event_types.models import EventType
from hallday.spaces.models import Space
from hallday.time_range import TimeRange
from hallday.workspaces.context import WorkspaceContext, list_rows
from hallday.workspaces.models import Workspace


@dataclass(frozen=True)
class ExportData:
    workspace: Workspace
    bookings: list[BookingResponse]
    space_names: dict[UUID, str]
    event_type_names: dict[UUID | None, str]


async def load_export_data(context: WorkspaceContext, time_range: TimeRange) -> ExportData:
    """Returns the connection to the pool, since rendering the file may take seconds."""
    data = ExportData(
        context.workspace,
        await list_bookings_in_range(context, time_range),
        {space.id: space.name for space in await list_rows(context, Space)},
        {event_type.id: event_type.name for event_type in await list_rows(context, EventType)},
    )
    await context.session.reset()
    return data
