"""Reminders for each test login: one overdue, two later today, one upcoming and one done."""

from dataclasses import replace
from datetime import datetime, timedelta

from hallday.bookings.queries import list_bookings_in_range
from hallday.members.models import Member
from hallday.reminders.schemas import ReminderCreate
from hallday.reminders.service import create_reminder
from hallday.time_range import TimeRange
from hallday.wall_time import combine_wall_time, convert_to_instant
from hallday.workspaces.context import WorkspaceContext, list_rows


def build_instant(context: WorkspaceContext, day_offset: int, wall_time: str) -> datetime:
    zone = context.workspace.zone
    local_date = context.now.astimezone(zone).date() + timedelta(days=day_offset)
    return convert_to_instant(combine_wall_time(local_date, wall_time), zone)


def build_instant_later_today(context: WorkspaceContext, wall_time: str) -> datetime:
    """From 13:30 on, postpone `wall_time` by whole hours, so that it does not start overdue."""
    local_now = context.now.astimezone(context.workspace.zone)
    delay = timedelta(hours=max(0, local_now.hour + local_now.minute // 30 - 13))
    return min(build_instant(context, 0, wall_time) + delay, build_instant(context, 0, "23:45"))


async def build_reminders(context: WorkspaceContext) -> list[ReminderCreate]:
    today = TimeRange(build_instant(context, 0, "00:00"), build_instant(context, 1, "00:00"))
    bookings = await list_bookings_in_range(context, today)
    booking_id_by_client = {booking.client_name: booking.id for booking in bookings}
    return [
        ReminderCreate(
            title="Chase the deposit",
            due_at=build_instant(context, -1, "17:00"),
            booking_id=booking_id_by_client["Lindqvist family"],
        ),
        ReminderCreate(
            title="Check the cake delivery",
            due_at=build_instant_later_today(context, "13:30"),
            booking_id=booking_id_by_client["Priya Nair"],
        ),
        ReminderCreate(
            title="Unlock the side gate", due_at=build_instant_later_today(context, "14:30")
        ),
        ReminderCreate(title="Order table linen", due_at=build_instant(context, 3, "09:00")),
        ReminderCreate(
            title="Print the seating plan", due_at=build_instant(context, 0, "10:00"), done=True
        ),
    ]


async def create_demo_reminders(context: WorkspaceContext) -> None:
    reminders = await build_reminders(context)
    for member in await list_rows(context, Member, Member.status == "active"):
        for fields in reminders:
            await create_reminder(replace(context, member=member), fields)
