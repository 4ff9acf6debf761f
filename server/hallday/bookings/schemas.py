from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import EmailStr

from hallday.assignments.schemas import AssignmentResponse
from hallday.bookings.models import BookingStatus, PaymentStatus
from hallday.fields import GuestCount, Instant, Money, Name, Notes, Phone, TurnaroundMinutes
from hallday.schemas import RequestModel, SyncedRowResponse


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
