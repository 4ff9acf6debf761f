"""How any change reaches a stored booking: its values, its history and its version."""

from collections.abc import Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import Row

from hallday.bookings.models import Booking
from hallday.bookings.rules import update_occupied_range
from hallday.history.models import HistoryAction
from hallday.history.schemas import FieldChange
from hallday.history.service import record_history
from hallday.sync.revisions import stamp_row
from hallday.workspaces.context import WorkspaceContext

# Values by the name of their `Booking` attribute.
BookingValues = Mapping[str, Any]

# Left out of the history, which already holds both: as an entry's `at`, and as an old value.
UNRECORDED_FIELDS = {"deposit_paid_at", "previous_paid_amount"}
API_FIELD_NAMES = {column.name: to_camel(column.name) for column in Booking.__table__.c}


def filter_changed_values(booking: Booking | Row[Any], values: BookingValues) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value != getattr(booking, name)}


def list_changes(booking: Booking | Row[Any], values: BookingValues) -> list[FieldChange]:
    return [
        FieldChange(
            field=API_FIELD_NAMES[name],
            old_value=to_jsonable_python(getattr(booking, name)),
            new_value=to_jsonable_python(value),
        )
        for name, value in filter_changed_values(booking, values).items()
        if name not in UNRECORDED_FIELDS
    ]


def apply_values(
    context: WorkspaceContext, booking: Booking, action: HistoryAction, values: BookingValues
) -> None:
    """Assign `values`, and record `action` with the old and new value of each that differs."""
    changes = list_changes(booking, values)
    for name, value in values.items():
        setattr(booking, name, value)
    update_occupied_range(booking)
    record_history(context, booking, action, changes)


def advance_version(context: WorkspaceContext, booking: Booking) -> None:
    """Call once for each request that changes `booking`."""
    booking.version += 1
    booking.updated_at = context.now
    stamp_row(context, booking)
