import asyncio
from collections.abc import Callable
from datetime import timedelta
from functools import partial
from typing import Annotated, Literal

from fastapi import Query, Response

from hallday.downloads import DOWNLOAD_HEADERS, DOWNLOAD_RESPONSES
from hallday.exports.calendars import ICS_MEDIA_TYPE, write_ics
from hallday.exports.queries import ExportData, load_export_data
from hallday.exports.spreadsheets import write_csv, write_xlsx
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.time_range import RequestedRange
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

ExportFormat = Literal["csv", "xlsx", "ics"]

WRITERS: dict[ExportFormat, Callable[[ExportData], bytes]] = {
    "csv": write_csv,
    "xlsx": write_xlsx,
    "ics": partial(write_ics, include_private_details=True),
}
MEDIA_TYPES: dict[ExportFormat, str] = {
    "csv": "text/csv",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "ics": ICS_MEDIA_TYPE,
}

router = create_workspace_router("exports")


@router.get("/exports", response_class=Response, responses=DOWNLOAD_RESPONSES)
async def export_bookings(
    export_format: Annotated[ExportFormat, Query(alias="format")],
    context: ReadContext,
    time_range: RequestedRange,
) -> Response:
    """Download the bookings that overlap the range, cancelled ones included."""
    require_permission(can_manage_workspace(context.member), "export bookings")
    data = await load_export_data(context, time_range)
    first_date = time_range.start.astimezone(context.workspace.zone).date()
    last_date = (time_range.end - timedelta.resolution).astimezone(context.workspace.zone).date()
    file_name = f"bookings-{first_date}-to-{last_date}.{export_format}"
    return Response(
        await asyncio.to_thread(WRITERS[export_format], data),
        headers={**DOWNLOAD_HEADERS, "Content-Disposition": f'attachment; filename="{file_name}"'},
        media_type=MEDIA_TYPES[export_format],
    )
