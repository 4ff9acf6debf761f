"""The demo calendar, built through the services by the owner and the manager at past times."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from dev.demo.blocks import create_demo_blocks
from dev.demo.events import Step
from dev.demo.schedule import ScheduledEvent, build_schedule
from dev.demo.series import create_demo_series
from dev.demo.steps import create_initial_booking, run_step
from hallday.bookings.models import Booking
from hallday.members.models import Member
from hallday.wall_time import get_day_start
from hallday.workspaces.context import WorkspaceContext, list_rows

# How many days a step may precede the event, or today if that is earlier.
STEP_DAY_OFFSETS = range(1, 60)
# A booking that is still pending is a recent one.
PENDING_DAY_OFFSETS = range(1, 10)
OFFICE_MINUTES = range(9 * 60, 18 * 60)
SERIES_AGE = timedelta(days=95)


@dataclass(frozen=True)
class TimelineEntry:
    at: datetime
    scheduled: ScheduledEvent
    # None is the creation of the booking.
    step: Step | None


def build_timeline(today: date, zone: ZoneInfo, random: Random) -> list[TimelineEntry]:
    """Return the steps of all bookings by time, since the activity list is in insertion order."""
    timeline = []
    for scheduled in build_schedule(today, random):
        steps = (None, *scheduled.event.steps)
        day_offsets = random.sample(
            STEP_DAY_OFFSETS if scheduled.event.steps else PENDING_DAY_OFFSETS, len(steps)
        )
        for step, day_offset in zip(steps, sorted(day_offsets, reverse=True), strict=True):
            local_date = min(scheduled.date, today) - timedelta(days=day_offset)
            at = get_day_start(local_date, zone) + timedelta(minutes=random.choice(OFFICE_MINUTES))
            timeline.append(TimelineEntry(at, scheduled, step))
    return sorted(timeline, key=lambda entry: entry.at)


async def create_demo_bookings(context: WorkspaceContext) -> None:
    random = Random(1)
    zone = context.workspace.zone
    today = context.now.astimezone(zone).date()
    [manager] = await list_rows(context, Member, Member.role == "manager")
    await create_demo_blocks(context, today)
    await create_demo_series(replace(context, now=context.now - SERIES_AGE), today)

    bookings: dict[ScheduledEvent, Booking] = {}
    for entry in build_timeline(today, zone, random):
        step_context = replace(
            context, now=entry.at, member=random.choice([context.member, manager])
        )
        if entry.step is None:
            bookings[entry.scheduled] = await create_initial_booking(step_context, entry.scheduled)
        else:
            await run_step(step_context, bookings[entry.scheduled], entry.step)
