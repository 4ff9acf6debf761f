"""A validated booking that is not saved yet."""

from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from hallday.bookings.models import BookingStatus, PaymentStatus

INITIAL_VERSION = 1


@dataclass(kw_only=True)
class NewBooking:
    """Has the attributes of `Booking`, without the ORM's cost for each read and assignment."""

    id: UUID = field(default_factory=uuid4)
    space_id: UUID
    start: datetime
    end: datetime
    setup_minutes: int
    cleanup_minutes: int
    occupied_start: datetime = field(init=False)
    occupied_end: datetime = field(init=False)

    client_name: str
    client_phone: str | None = None
    client_email: str | None = None
    guest_count: int
    event_type_id: UUID | None = None
    notes: str

    status: BookingStatus = "pending"
    payment_status: PaymentStatus = "unpaid"
    total_price: Decimal | None = None
    deposit_amount: Decimal | None = None
    deposit_paid_at: datetime | None = None
    paid_amount: Decimal | None = None
    previous_paid_amount: Decimal | None = None

    created_by: UUID
    created_at: datetime
    updated_at: datetime
    version: int = INITIAL_VERSION
