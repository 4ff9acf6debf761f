"""Writes of reminders. A phone replays them from its offline queue, so each is idempotent."""

from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from hallday.bookings.models import Booking
from hallday.errors import InvalidFieldError, NotFoundError, WorkspaceNotFoundError
from hallday.reminders.models import Reminder
from hallday.reminders.queries import IS_OPEN, load_reminder
from hallday.reminders.schemas import ReminderCreate, ReminderResponse, ReminderUpdate
from hallday.users.locking import prevent_account_deletion
from hallday.workspaces.context import WorkspaceContext
from hallday.workspaces.models import Workspace

MAX_OPEN_COUNT = 1000


def is_own_reminder(context: WorkspaceContext, reminder: Reminder) -> bool:
    return (
        reminder.user_id == context.member.user_id and reminder.workspace_id == context.workspace.id
    )


def build_not_found_error(reminder_id: UUID) -> NotFoundError:
    return NotFoundError(f"The caller has no reminder {reminder_id} in this workspace")


async def prevent_workspace_deletion(context: WorkspaceContext) -> None:
    """FOR KEY SHARE conflicts with a deletion of the workspace, but not with its write lock."""
    query = select(Workspace.id).where(Workspace.id == context.workspace.id)
    if await context.session.scalar(query.with_for_update(read=True, key_share=True)) is None:
        raise WorkspaceNotFoundError(f"workspace {context.workspace.id} has been deleted")


async def lock_reminder(context: WorkspaceContext, reminder_id: UUID) -> Reminder | None:
    return await context.session.get(Reminder, reminder_id, with_for_update=True)


async def resolve_booking_id(context: WorkspaceContext, booking_id: UUID | None) -> UUID | None:
    """Return the link to store. The booking may have been erased while the write was queued."""
    if booking_id is None:
        return None
    # FOR KEY SHARE delays the booking's erasure until the commit, and blocks no edit.
    booking = await context.session.get(
        Booking, booking_id, with_for_update={"read": True, "key_share": True}
    )
    if booking is None:
        return None
    if booking.workspace_id != context.workspace.id:
        raise InvalidFieldError(
            "bookingId", f"bookingId: booking {booking_id} does not exist in this workspace"
        )
    return booking_id


async def check_open_count(context: WorkspaceContext) -> None:
    """Run after a write that opened a reminder. The error rolls that write back."""
    counts = await context.session.scalars(
        select(func.count()).where(
            Reminder.user_id == context.member.user_id,
            Reminder.workspace_id == context.workspace.id,
            IS_OPEN,
        )
    )
    if counts.one() > MAX_OPEN_COUNT:
        raise InvalidFieldError(
            "done", f"A member may have at most {MAX_OPEN_COUNT} reminders with done=false"
        )


async def create_reminder(context: WorkspaceContext, fields: ReminderCreate) -> ReminderResponse:
    await prevent_account_deletion(context.session, context.member.user_id)
    await prevent_workspace_deletion(context)
    reminder_id = fields.id or uuid4()
    inserted_id = await context.session.scalar(
        insert(Reminder)
        .values(
            id=reminder_id,
            user_id=context.member.user_id,
            workspace_id=context.workspace.id,
            booking_id=await resolve_booking_id(context, fields.booking_id),
            title=fields.title,
            due_at=fields.due_at,
            completed_at=context.now if fields.done else None,
            next_email_at=fields.due_at,
        )
        .on_conflict_do_nothing()
        .returning(Reminder.id)
    )
    if inserted_id is None:
        stored = await lock_reminder(context, reminder_id)
        if stored is None or not is_own_reminder(context, stored):
            raise InvalidFieldError("id", f"id ({reminder_id}) is already in use")
    elif not fields.done:
        await check_open_count(context)
    return await load_reminder(context.session, reminder_id)


async def update_reminder(
    context: WorkspaceContext, reminder_id: UUID, fields: ReminderUpdate
) -> ReminderResponse:
    await prevent_workspace_deletion(context)
    reminder = await lock_reminder(context, reminder_id)
    if reminder is None or not is_own_reminder(context, reminder):
        raise build_not_found_error(reminder_id)

    was_done = reminder.completed_at is not None
    if "title" in fields.model_fields_set:
        reminder.title = fields.title
    if "booking_id" in fields.model_fields_set:
        reminder.booking_id = await resolve_booking_id(context, fields.booking_id)
    if "due_at" in fields.model_fields_set and fields.due_at != reminder.due_at:
        reminder.due_at = reminder.next_email_at = fields.due_at
    if "done" in fields.model_fields_set and fields.done != was_done:
        reminder.completed_at = context.now if fields.done else None
    await context.session.flush()

    if was_done and reminder.completed_at is None:
        await check_open_count(context)
    return await load_reminder(context.session, reminder_id)


async def delete_reminder(context: WorkspaceContext, reminder_id: UUID) -> None:
    reminder = await lock_reminder(context, reminder_id)
    if reminder is None:
        return
    if not is_own_reminder(context, reminder):
        raise build_not_found_error(reminder_id)
    await context.session.delete(reminder)
