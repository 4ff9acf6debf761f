"""What clients owe. `src/domain/balance.ts` holds the same rule for the app."""

from datetime import datetime

from sqlalchemy import case, func

from hallday.balances.models import IS_PRICE_ABOVE_PAID
from hallday.bookings.models import Booking
from hallday.bookings.queries import fetch_bookings, select_bookings
from hallday.bookings.schemas import BookingResponse
from hallday.paging import Page
from hallday.workspaces.context import WorkspaceContext

IS_CANCELLED = Booking.status == "cancelled"
HAS_UNRECORDED_PAYMENT = (Booking.payment_status != "unpaid") & Booking.paid_amount.is_(None)
# GREATEST ignores nulls, so a booking without a price owes nothing.
DUE_AMOUNT = case(
    (HAS_UNRECORDED_PAYMENT, None),
    else_=func.greatest(Booking.total_price - func.coalesce(Booking.paid_amount, 0), 0),
)


async def list_due_balances(
    context: WorkspaceContext, before: datetime, page: Page
) -> list[BookingResponse]:
    return await fetch_bookings(
        context,
        select_bookings(context)
        .where(Booking.start < before, IS_PRICE_ABOVE_PAID, ~IS_CANCELLED, DUE_AMOUNT > 0)
        .order_by(Booking.start.desc(), Booking.id)
        .limit(page.limit)
        .offset(page.offset),
    )
