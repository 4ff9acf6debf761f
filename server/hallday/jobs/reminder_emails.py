"""Emails a due reminder to a user who has turned `email_reminders` on.

PostgreSQL records which emails are outstanding, so a message that Redis loses only delays one.
"""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, func, select, update

from hallday.bookings.models import Booking
from hallday.jobs.context import JobContext
from hallday.mail import Mail
from hallday.members.models import Member
from hallday.reminders.models import Reminder
from hallday.reminders.queries import IS_LINKED_BOOKING, IS_OPEN
from hallday.users.models import User
from hallday.workspaces.models import Workspace

# Longer than all retries of one task, so that an SMTP outage does not make the queue grow.
REQUEUE_DELAY = timedelta(minutes=15)
MAX_EMAIL_DELAY = timedelta(hours=24)

HAS_RECIPIENT = (
    exists()
    .where(
        Member.workspace_id == Reminder.workspace_id,
        Member.user_id == Reminder.user_id,
        Member.status == "active",
        Member.user_id == User.id,
        User.email_reminders,
    )
    .correlate(Reminder)
)


async def claim_due_reminders(context: JobContext) -> Sequence[UUID]:
    """Return the ids to email. One that stays unsent is returned again after `REQUEUE_DELAY`.

    A reminder that falls due while it is done or has no recipient is ruled out, so that turning
    `email_reminders` on sends no backlog.
    """
    update_due_rows = (
        update(Reminder)
        .where(Reminder.next_email_at <= context.now)
        .execution_options(synchronize_session=False)
    )
    is_eligible = IS_OPEN & HAS_RECIPIENT & (Reminder.due_at > context.now - MAX_EMAIL_DELAY)
    await context.session.execute(update_due_rows.where(~is_eligible).values(next_email_at=None))
    reminder_ids = await context.session.scalars(
        update_due_rows.where(is_eligible)
        .values(next_email_at=context.now + REQUEUE_DELAY)
        .returning(Reminder.id)
    )
    return reminder_ids.all()


def build_reminder_mail(
    reminder: Reminder, user: User, workspace: Workspace, booking: Booking | None
) -> Mail:
    local_due_at = reminder.due_at.astimezone(workspace.zone)
    due_text = f"{local_due_at:%A} {local_due_at.day} {local_due_at:%B %Y, %H:%M}"
    lines = [reminder.title, "", f"Due: {due_text} ({workspace.time_zone})"]
    lines.append(f"Venue: {workspace.name}")
    if booking is not None:
        lines.append(f"Booking: {booking.client_name}")
    lines += ["", 'To stop these emails, turn off "Email my reminders" in your Hallday profile.']
    return Mail(user.email, f"Reminder: {reminder.title}", "\n".join(lines))


async def send_reminder_email(context: JobContext, reminder_id: UUID) -> None:
    """Send the email if it is still outstanding, so that a duplicate task sends nothing."""
    session = context.session
    # An advisory lock excludes other workers. A row lock would also make edits wait for SMTP.
    lock_key = func.hashtextextended(str(reminder_id), 0)
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        return

    rows = await session.execute(
        select(Reminder, User, Workspace, Booking)
        .join(User, Reminder.user_id == User.id)
        .join(Workspace, Reminder.workspace_id == Workspace.id)
        .outerjoin(Booking, IS_LINKED_BOOKING)
        .where(
            Reminder.id == reminder_id,
            Reminder.next_email_at.is_not(None),
            Reminder.due_at <= context.now,
            IS_OPEN,
            HAS_RECIPIENT,
        )
    )
    row = rows.one_or_none()
    if row is None:
        return
    await context.mailer.send_mail(build_reminder_mail(*row))
    # If `due_at` moved during the send, the email for the new time stays outstanding.
    await session.execute(
        update(Reminder)
        .where(Reminder.id == reminder_id, Reminder.due_at == row.Reminder.due_at)
        .values(next_email_at=None)
    )
