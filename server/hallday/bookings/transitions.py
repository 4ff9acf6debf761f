"""Every state transition of a booking.

Status:   pending -> confirmed; pending or confirmed -> cancelled; cancelled -> pending.
Payment:  unpaid -> deposit_paid -> paid, or unpaid -> paid; an undo reverses the last step.
Deletion: any state -> deleted, and back to that state within `UNDELETE_PERIOD`.
"""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import delete

from hallday.bookings.amounts import check_amounts
from hallday.bookings.changes import BookingValues, advance_version, apply_values
from hallday.bookings.models import Booking, BookingStatus, PaymentStatus
from hallday.bookings.queries import get_booking
from hallday.bookings.rules import check_version
from hallday.bookings.schemas import DepositPayment, FullPayment
from hallday.conflicts.service import check_no_conflict
from hallday.errors import InvalidTransitionError, NotFoundError
from hallday.history.models import HistoryAction
from hallday.history.service import record_history
from hallday.members.permissions import (
    can_edit_booking,
    can_edit_payments,
    can_manage_workspace,
    require_permission,
)
from hallday.sync.models import Tombstone
from hallday.sync.revisions import add_tombstone, stamp_row
from hallday.workspaces.context import WorkspaceContext

UNDELETE_PERIOD = timedelta(days=30)

StatusAction = Literal["confirm", "cancel", "restore"]
PaymentAction = Literal["mark-deposit-paid", "mark-paid", "undo-payment"]


@dataclass(frozen=True)
class StatusTransition:
    source_statuses: set[BookingStatus]
    target_status: BookingStatus
    history_action: HistoryAction


STATUS_TRANSITIONS: dict[StatusAction, StatusTransition] = {
    "confirm": StatusTransition({"pending"}, "confirmed", "confirmed"),
    "cancel": StatusTransition({"pending", "confirmed"}, "cancelled", "cancelled"),
    "restore": StatusTransition({"cancelled"}, "pending", "restored"),
}

PAYMENT_SOURCE_STATUSES: dict[PaymentAction, set[PaymentStatus]] = {
    "mark-deposit-paid": {"unpaid"},
    "mark-paid": {"unpaid", "deposit_paid"},
    "undo-payment": {"deposit_paid", "paid"},
}


def check_source_state(action: str, field: str, state: str, sources: Collection[str]) -> None:
    if state not in sources:
        raise InvalidTransitionError(
            f"{action} requires {field} ({state}) to be {' or '.join(sorted(sources))}"
        )


async def save_transition(context: WorkspaceContext, booking: Booking) -> Booking:
    advance_version(context, booking)
    await context.session.flush()
    return booking


def apply_status_action(context: WorkspaceContext, booking: Booking, action: StatusAction) -> None:
    transition = STATUS_TRANSITIONS[action]
    require_permission(can_edit_booking(context.member, booking), f"{action} booking {booking.id}")
    check_source_state(action, "status", booking.status, transition.source_statuses)
    apply_values(context, booking, transition.history_action, {"status": transition.target_status})


async def change_status(
    context: WorkspaceContext, booking_id: UUID, version: int, action: StatusAction
) -> Booking:
    booking = await get_booking(context, booking_id)
    check_version(booking, version)
    apply_status_action(context, booking, action)
    if action == "restore":
        await check_no_conflict(context, booking)
    return await save_transition(context, booking)


async def load_for_payment_action(
    context: WorkspaceContext, booking_id: UUID, version: int, action: PaymentAction
) -> Booking:
    require_permission(can_edit_payments(context.member), "record or undo a payment")
    booking = await get_booking(context, booking_id)
    check_version(booking, version)
    check_source_state(
        action, "paymentStatus", booking.payment_status, PAYMENT_SOURCE_STATUSES[action]
    )
    return booking


async def mark_deposit_paid(
    context: WorkspaceContext, booking_id: UUID, payment: DepositPayment
) -> Booking:
    booking = await load_for_payment_action(
        context, booking_id, payment.version, "mark-deposit-paid"
    )
    values = {
        "payment_status": "deposit_paid",
        "deposit_amount": payment.deposit_amount,
        "deposit_paid_at": context.now,
        "paid_amount": payment.deposit_amount,
    }
    apply_values(context, booking, "deposit_paid", values)
    if payment.also_confirm and booking.status != "confirmed":
        apply_status_action(context, booking, "confirm")
    return await save_transition(context, booking)


async def mark_paid(context: WorkspaceContext, booking_id: UUID, payment: FullPayment) -> Booking:
    booking = await load_for_payment_action(context, booking_id, payment.version, "mark-paid")
    values = {
        "payment_status": "paid",
        "paid_amount": payment.paid_amount,
        "previous_paid_amount": booking.paid_amount,
    }
    apply_values(context, booking, "paid", values)
    check_amounts(booking)
    return await save_transition(context, booking)


def get_previous_payment_values(booking: Booking) -> BookingValues:
    if booking.payment_status == "paid" and booking.deposit_paid_at is not None:
        return {
            "payment_status": "deposit_paid",
            "paid_amount": booking.previous_paid_amount,
            "previous_paid_amount": None,
        }
    return {
        "payment_status": "unpaid",
        "deposit_amount": None,
        "deposit_paid_at": None,
        "paid_amount": None,
    }


async def undo_payment(context: WorkspaceContext, booking_id: UUID, version: int) -> Booking:
    booking = await load_for_payment_action(context, booking_id, version, "undo-payment")
    apply_values(context, booking, "payment_undone", get_previous_payment_values(booking))
    return await save_transition(context, booking)


async def delete_booking(context: WorkspaceContext, booking_id: UUID, version: int) -> Booking:
    """Leave `version` as it is, so that the version that deleted a booking also undeletes it."""
    require_permission(can_manage_workspace(context.member), "delete a booking")
    booking = await get_booking(context, booking_id)
    check_version(booking, version)
    booking.deleted_at = context.now
    stamp_row(context, booking)
    add_tombstone(context, booking)
    record_history(context, booking, "deleted")
    await context.session.flush()
    return booking


async def undelete_booking(context: WorkspaceContext, booking_id: UUID, version: int) -> Booking:
    require_permission(can_manage_workspace(context.member), "undelete a booking")
    booking = await get_booking(context, booking_id, include_deleted=True)
    if booking.deleted_at is not None and context.now - booking.deleted_at > UNDELETE_PERIOD:
        raise NotFoundError(
            f"booking {booking_id} was deleted more than {UNDELETE_PERIOD.days} days ago"
        )
    check_version(booking, version)
    if booking.deleted_at is None:
        raise InvalidTransitionError(f"undelete requires booking {booking_id} to be deleted")
    booking.deleted_at = None
    await check_no_conflict(context, booking)
    await context.session.execute(delete(Tombstone).where(Tombstone.id == booking.id))
    record_history(context, booking, "undeleted")
    return await save_transition(context, booking)
