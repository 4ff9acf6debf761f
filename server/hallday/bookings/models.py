from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    ForeignKey,
    Text,
    literal_column,
    text,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hallday.assignments.models import Assignment
from hallday.database import (
    InstantExpression,
    SyncedRow,
    build_deferred_foreign_key,
    build_overlap_filter,
    build_workspace_index,
)

BookingStatus = Literal["pending", "confirmed", "cancelled"]
PaymentStatus = Literal["unpaid", "deposit_paid", "paid"]
Frequency = Literal["daily", "weekly", "monthly"]

NO_OVERLAP_CONSTRAINT = "ex_booking_no_overlap"
MAX_DURATION_DAYS = 31
# In hours, since the length of an interval's day depends on the connection's time zone.
MAX_DURATION_SQL = f"interval '{MAX_DURATION_DAYS * 24} hours'"


class Booking(SyncedRow):
    __tablename__ = "booking"
    __table_args__ = (
        # The second guard against double booking, after the conflict check under the lock.
        ExcludeConstraint(
            ("space_id", "="),
            (text("tstzrange(occupied_start, occupied_end)"), "&&"),
            where=text("status <> 'cancelled' AND deleted_at IS NULL"),
            name=NO_OVERLAP_CONSTRAINT,
            deferrable=True,
        ),
        CheckConstraint(
            'occupied_start <= start AND start < "end" AND "end" <= occupied_end', name="time_order"
        ),
        # Range reads would miss a longer booking. See `build_ends_after_filter`.
        CheckConstraint(f'"end" - start <= {MAX_DURATION_SQL}', name="duration"),
        CheckConstraint("status IN ('pending', 'confirmed', 'cancelled')", name="status"),
        CheckConstraint(
            "payment_status IN ('unpaid', 'deposit_paid', 'paid')", name="payment_status"
        ),
        build_workspace_index("booking", "revision"),
        build_workspace_index("booking", "start"),
    )

    space_id: Mapped[UUID] = mapped_column(build_deferred_foreign_key("space.id"), index=True)
    start: Mapped[datetime]
    end: Mapped[datetime]
    setup_minutes: Mapped[int]
    cleanup_minutes: Mapped[int]
    # `start` and `end`, widened by the set-up and clean-up time.
    occupied_start: Mapped[datetime]
    occupied_end: Mapped[datetime]
    series_id: Mapped[UUID | None] = mapped_column(index=True)
    series_frequency: Mapped[Frequency | None] = mapped_column(Text)

    client_name: Mapped[str]
    client_phone: Mapped[str | None]
    client_email: Mapped[str | None]
    guest_count: Mapped[int]
    event_type_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("event_type.id", ondelete="SET NULL"), index=True
    )
    notes: Mapped[str]

    status: Mapped[BookingStatus] = mapped_column(Text)
    payment_status: Mapped[PaymentStatus] = mapped_column(Text)
    total_price: Mapped[Decimal | None]
    deposit_amount: Mapped[Decimal | None]
    deposit_paid_at: Mapped[datetime | None]
    # All money received, the deposit included. Null when no amount is recorded.
    paid_amount: Mapped[Decimal | None]
    # While `payment_status` is "paid": the `paid_amount` that an undo brings back.
    previous_paid_amount: Mapped[Decimal | None]

    created_by: Mapped[UUID] = mapped_column(build_deferred_foreign_key("member.id"), index=True)
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # Rises with each direct edit. An indirect change stamps only `revision`.
    version: Mapped[int]

    assignments: Mapped[list[Assignment]] = relationship(
        lazy="raise", order_by=Assignment.id, cascade="all, delete-orphan", passive_deletes=True
    )


# A bound 'cancelled' parameter would stop the planner from using the constraint's partial index.
IS_ACTIVE_BOOKING = (Booking.status != literal_column("'cancelled'")) & Booking.deleted_at.is_(None)


def build_ends_after_filter(instant: InstantExpression) -> ColumnElement[bool]:
    """The bound on `start` changes no result. It keeps the index scan off the earlier history."""
    earliest_start = type_coerce(instant, Booking.start.type) - literal_column(MAX_DURATION_SQL)
    return (Booking.end > instant) & (Booking.start > earliest_start)


def build_in_range_filter(start: InstantExpression, end: InstantExpression) -> ColumnElement[bool]:
    """Match the bookings that overlap the half-open range from `start` to `end`."""
    return build_ends_after_filter(start) & (Booking.start < end)


def build_occupies_after_filter(space_id: UUID, instant: datetime) -> ColumnElement[bool]:
    """Match the bookings that occupy the space after `instant`, through the constraint's index."""
    occupied_range = (Booking.occupied_start, Booking.occupied_end)
    return (
        (Booking.space_id == space_id)
        & IS_ACTIVE_BOOKING
        & build_overlap_filter(occupied_range, (instant, None))
    )
