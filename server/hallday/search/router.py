from hallday.bookings.schemas import BookingResponse
from hallday.fields import Name
from hallday.paging import RequestedPage
from hallday.search.filters import build_search_filter
from hallday.search.service import list_matching_bookings
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("search")


@router.get("/bookings/search")
async def search_bookings(
    query: Name, context: ReadContext, page: RequestedPage
) -> list[BookingResponse]:
    """Find bookings whose client name, phone, email or notes contain every word of `query`.

    Case, accents and phone formatting are ignored. Upcoming bookings come first, then the most
    recent. A page shorter than `limit` is the last.
    """
    return await list_matching_bookings(context, build_search_filter(query), page)
