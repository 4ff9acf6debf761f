from hallday.reports.schemas import ReportRowResponse
from hallday.reports.service import build_report
from hallday.time_range import RequestedRange
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("reports")


@router.get("/reports")
async def get_report(context: ReadContext, time_range: RequestedRange) -> list[ReportRowResponse]:
    """Total the bookings that start in the range: one row for each month and space that has any."""
    return await build_report(context, time_range)
