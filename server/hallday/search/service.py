from sqlalchemy import ColumnElement, case, select, union_all

from hallday.bookings.models import Booking, build_ends_after_filter
from hallday.bookings.queries import RESPONSE_ROWS, fetch_bookings
from hallday.bookings.schemas import BookingResponse
from hallday.paging import Page
from hallday.search.planning import force_custom_plans
from hallday.workspaces.context import WorkspaceContext


async def list_matching_bookings(
    context: WorkspaceContext, condition: ColumnElement[bool], page: Page
) -> list[BookingResponse]:
    """List bookings that have not ended, earliest first, and then past ones, latest first."""
    is_upcoming = Booking.end > context.now
    matching_ids = (
        select(Booking.id)
        .where(
            Booking.workspace_id == context.workspace.id, Booking.deleted_at.is_(None), condition
        )
        .limit(page.offset + page.limit)
    )
    # The bounds on `start` change no result. They let each half scan the index outwards from now.
    upcoming_ids = matching_ids.where(build_ends_after_filter(context.now))
    past_ids = matching_ids.where(~is_upcoming, Booking.start < context.now)
    nearest_ids = union_all(
        upcoming_ids.order_by(Booking.start, Booking.id),
        past_ids.order_by(Booking.start.desc(), Booking.id),
    )
    query = (
        RESPONSE_ROWS.where(Booking.id.in_(nearest_ids))
        .order_by(case((is_upcoming, Booking.start)).nulls_last(), Booking.start.desc(), Booking.id)
        .offset(page.offset)
        .limit(page.limit)
    )
    async with force_custom_plans(context.session):
        return await fetch_bookings(context, query)
