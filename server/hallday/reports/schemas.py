from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hallday.fields import normalize_money_scale
from hallday.schemas import ResponseModel

MoneyTotal = Annotated[Decimal, AfterValidator(normalize_money_scale)]


class ReportRowResponse(ResponseModel):
    """Totals of the bookings that start in one month in one space.

    Cancelled bookings count only in the `cancelled…` fields and in `unrecordedPaymentCount`.
    """

    month: Annotated[str, Field(description="YYYY-MM, in the workspace zone")]
    space_id: UUID
    booking_count: int
    booked_minutes: int
    guest_count: int
    received_amount: MoneyTotal
    due_amount: MoneyTotal
    cancelled_count: int
    cancelled_received_amount: MoneyTotal
    unrecorded_payment_count: Annotated[
        int, Field(description="Bookings with a payment but no `paidAmount`")
    ]
