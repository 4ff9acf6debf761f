"""Turns each record into an unsaved booking, or into the reason why it is invalid."""

from dataclasses import dataclass, field
from typing import cast

from pydantic import TypeAdapter, ValidationError

from hallday.bookings.creation import build_new_booking
from hallday.bookings.new_booking import NewBooking
from hallday.bookings.schemas import BookingCreate
from hallday.errors import InvalidFieldError
from hallday.fields import MAX_NAME_LENGTH, Name
from hallday.imports.columns import ImportField
from hallday.imports.conventions import Conventions, read_amount, read_count
from hallday.imports.errors import InvalidRowError, convert_validation_error
from hallday.imports.records import Record
from hallday.imports.row_states import apply_payments, read_status
from hallday.imports.row_times import read_row_times, read_zone
from hallday.imports.schemas import Adjustment, ImportReason, RowStatus
from hallday.imports.space_matching import SpaceMatches
from hallday.spaces.models import Space
from hallday.workspaces.context import WorkspaceContext

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)


@dataclass(slots=True)
class RowResult:
    record: Record
    status: RowStatus = "ready"
    reason: ImportReason | None = None
    adjustments: list[Adjustment] = field(default_factory=list)

    def mark_invalid(self, error: InvalidRowError) -> None:
        value = self.record.get_text(error.field)[:MAX_NAME_LENGTH] if error.field else None
        self.status = "invalid"
        self.reason = ImportReason(
            code=error.code, field=error.field, value=value or None, other_row_number=None
        )


@dataclass(slots=True, kw_only=True)
class Draft(RowResult):
    """A row that describes a valid booking."""

    booking: NewBooking
    event_type_name: str | None


def read_event_type_name(record: Record) -> str | None:
    name = record.get_text("eventType")
    try:
        return NAME_ADAPTER.validate_python(name) if name else None
    except ValidationError as error:
        raise convert_validation_error(error, "eventType") from None


def validate_booking(
    context: WorkspaceContext, values: dict[str, object], space: Space
) -> NewBooking:
    """Apply the rules of any new booking. The keys of `values` are those of the JSON body."""
    try:
        return build_new_booking(context, BookingCreate.model_validate(values), space)
    except ValidationError as error:
        field_name = cast(ImportField, error.errors()[0]["loc"][0])
        raise convert_validation_error(error, field_name) from None
    except InvalidFieldError as error:
        if error.field == "spaceId":
            raise InvalidRowError("archived_space", "space") from None
        # The times are already in order and on their steps.
        raise InvalidRowError("duration_too_long", "end") from None


def build_draft(
    context: WorkspaceContext, record: Record, conventions: Conventions, spaces: SpaceMatches
) -> Draft:
    if record.has_extra_cells:
        raise InvalidRowError("extra_cells", None)
    zone = read_zone(record, context.workspace.zone)
    times = read_row_times(record, conventions, zone)
    if "clientName" not in record.cells:
        raise InvalidRowError("missing_value", "clientName")
    space = spaces.get_space(record.get_text("space"))
    guest_count = read_count(record, "guestCount", conventions)
    values: dict[str, object] = {
        "spaceId": space.id,
        "start": times.start,
        "end": times.end,
        "setupMinutes": read_count(record, "setupMinutes", conventions),
        "cleanupMinutes": read_count(record, "cleanupMinutes", conventions),
        "clientName": record.get_text("clientName"),
        "clientPhone": record.get_text("clientPhone") or None,
        "clientEmail": record.get_text("clientEmail") or None,
        "guestCount": 1 if guest_count is None else guest_count,
        "notes": record.get_text("notes"),
        "totalPrice": read_amount(record, "totalPrice", conventions),
    }
    booking = validate_booking(context, values, space)
    booking.status = read_status(record)
    apply_payments(booking, record, conventions, zone, context.now)

    adjustments = list(times.adjustments)
    if guest_count is None:
        adjustments.append("guest_count_defaulted")
    if record.get_text("space") in spaces.defaulted_names:
        adjustments.append("default_space_used")
    if "paymentStatus" not in record.cells and booking.payment_status != "unpaid":
        adjustments.append("payment_status_derived")
    event_type_name = read_event_type_name(record)
    return Draft(record, adjustments=adjustments, booking=booking, event_type_name=event_type_name)


def build_row_result(
    context: WorkspaceContext, record: Record, conventions: Conventions, spaces: SpaceMatches
) -> RowResult:
    try:
        return build_draft(context, record, conventions, spaces)
    except InvalidRowError as error:
        result = RowResult(record)
        result.mark_invalid(error)
        return result
