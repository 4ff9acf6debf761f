"""Reads of reminders."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.bookings.models import Booking
from hallday.reminders.models import Reminder
from hallday.reminders.schemas import ReminderResponse
from hallday.workspaces.context import build_membership_filter
from hallday.workspaces.models import Workspace

DONE_PAGE_SIZE = 200

IS_OPEN = Reminder.completed_at.is_(None)
IS_LINKED_BOOKING = (Booking.id == Reminder.booking_id) & Booking.deleted_at.is_(None)
RESPONSE_ROWS = select(
    Reminder.id,
    Reminder.user_id,
    Reminder.workspace_id,
    Reminder.title,
    Reminder.due_at,
    select(Booking.id).where(IS_LINKED_BOOKING).label("booking_id"),
    (~IS_OPEN).label("done"),
)


async def fetch_reminders(session: AsyncSession, query: Select[Any]) -> list[ReminderResponse]:
    rows = await session.execute(query)
    return [ReminderResponse.model_validate(dict(row)) for row in rows.mappings()]


async def load_reminder(session: AsyncSession, reminder_id: UUID) -> ReminderResponse:
    [reminder] = await fetch_reminders(session, RESPONSE_ROWS.where(Reminder.id == reminder_id))
    return reminder


async def list_reminders(
    session: AsyncSession, user_id: UUID, done_offset: int, *conditions: ColumnElement[bool]
) -> list[ReminderResponse]:
    """Return every open reminder and one page of done ones, from the user's workspaces."""
    workspace_ids = select(Workspace.id).where(build_membership_filter(user_id))
    own_rows = RESPONSE_ROWS.where(
        Reminder.user_id == user_id, Reminder.workspace_id.in_(workspace_ids), *conditions
    )
    done_page = (
        own_rows.where(~IS_OPEN)
        .order_by(Reminder.completed_at.desc(), Reminder.id)
        .offset(done_offset)
        .limit(DONE_PAGE_SIZE)
    )
    rows = union_all(own_rows.where(IS_OPEN), done_page).subquery()
    return await fetch_reminders(session, select(rows).order_by(rows.c.due_at, rows.c.id))
