from hallday.balances import service
from hallday.bookings.schemas import BookingResponse
from hallday.fields import Instant
from hallday.paging import RequestedPage
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("balances")


@router.get("/due-balances")
async def list_due_balances(
    before: Instant, context: ReadContext, page: RequestedPage
) -> list[BookingResponse]:
    """List the bookings that start before `before` and have a balance due, the latest first."""
    return await service.list_due_balances(context, before, page)
