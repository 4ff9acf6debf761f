from sqlalchemy import Index, func, literal_column

from hallday.bookings.models import Booking

# A bound 0 would stop the planner from using the partial index.
IS_PRICE_ABOVE_PAID = Booking.total_price > func.coalesce(Booking.paid_amount, literal_column("0"))

# Without it, a workspace whose bookings are all settled would read its whole history.
Index(
    "ix_booking_unsettled",
    Booking.workspace_id,
    Booking.start,
    postgresql_where=IS_PRICE_ABOVE_PAID,
)
