from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import EmailStr, StrictInt

from hallday.assignments.schemas import AssignmentResponse
from hallday.bookings.models import BookingStatus, PaymentStatus
from hallday.fields import GuestCount, Instant, Money, Name, Notes, Phone, TurnaroundMinutes
from hallday.schemas import OMITTED, RequestModel, SyncedRowResponse


class BookingCreate(RequestModel):
    """`id` makes a retry safe. `setupMinutes` and `cleanupMinutes` default to the space's."""

    id: UUID | None = None
    space_id: UUID
    start: Instant
    end: Instant
    setup_minutes: TurnaroundMinutes | None = None
    cleanup_minutes: TurnaroundMinutes | None = None
    client_name: Name
    client_phone: Phone | None = None
    client_email: EmailStr | None = None
    guest_count: GuestCount
    event_type_id: UUID | None = None
    notes: Notes = ""
    total_price: Money | None = None


class VersionedRequest(RequestModel):
    """`version` is that of the booking as the caller last read it."""

    version: StrictInt


class BookingDetailsUpdate(VersionedRequest):
    space_id: UUID = OMITTED
    start: Instant = OMITTED
    end: Instant = OMITTED
    setup_minutes: TurnaroundMinutes = OMITTED
    cleanup_minutes: TurnaroundMinutes = OMITTED
    client_name: Name = OMITTED
    client_phone: Phone | None = OMITTED
    client_email: EmailStr | None = OMITTED
    guest_count: GuestCount = OMITTED
    event_type_id: UUID | None = OMITTED
    notes: Notes = OMITTED
    total_price: Money | None = OMITTED


class BookingUpdate(BookingDetailsUpdate):
    """`depositAmount` and `paidAmount` correct a payment that is already recorded."""

    deposit_amount: Money | None = OMITTED
    paid_amount: Money | None = OMITTED


class DepositPayment(VersionedRequest):
    """`alsoConfirm` confirms a pending booking in the same transaction."""

    deposit_amount: Money | None = None
    also_confirm: bool = False


class FullPayment(VersionedRequest):
    """`paidAmount` is all money received, the deposit included."""

    paid_amount: Money | None = None


class BookingResponse(SyncedRowResponse):
    space_id: UUID
    start: datetime
    end: datetime
    setup_minutes: int
    cleanup_minutes: int
    series_id: UUID | None
    client_name: str
    client_phone: str | None
    client_email: str | None
    guest_count: int
    event_type_id: UUID | None
    notes: str
    status: BookingStatus
    payment_status: PaymentStatus
    total_price: Decimal | None
    deposit_amount: Decimal | None
    deposit_paid_at: datetime | None
    paid_amount: Decimal | None
    created_by: UUID
    created_at: datetime
    updated_at: datetime
    version: int
    assignments: list[AssignmentResponse]
