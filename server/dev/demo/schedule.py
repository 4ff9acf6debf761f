"""Decides the date and the history of each demo event, for any value of today's date."""

from bisect import bisect_left
from dataclasses import dataclass, replace
from datetime import date, timedelta
from random import Random

from dateutil.relativedelta import SA, TU, WE, relativedelta

from dev.demo.events import DISTANT_WEDDING, TODAY_EVENTS, DemoEvent, Step, generate_events

DAY_OFFSETS = range(-30, 62)
# An event up to this many days ahead needs attention unless it is settled.
SETTLED_DAY_COUNT = 16

Steps = tuple[Step, ...]

SETTLED_STEP_WEIGHTS: dict[Steps, int] = {
    ("pay_deposit", "pay"): 9,
    ("confirm", "pay"): 4,
    ("pay_deposit", "add_guests", "pay"): 4,
    ("pay_deposit", "start_earlier", "pay"): 2,
}
OPEN_STEP_WEIGHTS: dict[Steps, int] = {
    ("pay_deposit",): 9,
    (): 5,
    ("confirm",): 2,
    ("pay_deposit", "add_guests"): 2,
    ("confirm", "pay"): 1,
}
# Each goes to the first generated event from that day offset on.
EXCEPTIONAL_STEPS: dict[int, Steps] = {
    -20: ("pay_deposit", "cancel"),
    -12: ("pay_deposit",),
    -8: ("pay_deposit", "pay", "add_extras"),
    3: ("confirm", "cancel"),
    12: ("delete",),
    25: ("cancel",),
}


@dataclass(frozen=True)
class ScheduledEvent:
    date: date
    event: DemoEvent


@dataclass(frozen=True)
class Closure:
    dates: tuple[date, ...]
    space_name: str | None
    reason: str


def list_closures(today: date) -> list[Closure]:
    """Closures fall in midweek, where no event runs over from the night before."""
    wednesday = today + relativedelta(days=5, weekday=WE)
    tuesday = wednesday + relativedelta(weeks=1, weekday=TU)
    return [
        Closure((wednesday,), None, "Staff training"),
        Closure((tuesday, tuesday + timedelta(days=1)), "Main Hall", "Floor resealing"),
    ]


def is_closed(event: DemoEvent, local_date: date, today: date) -> bool:
    return any(
        local_date in closure.dates and closure.space_name in (None, event.space_name)
        for closure in list_closures(today)
    )


def generate_schedule(today: date, random: Random) -> list[ScheduledEvent]:
    schedule = []
    for day_offset in DAY_OFFSETS:
        local_date = today + timedelta(days=day_offset)
        weights = SETTLED_STEP_WEIGHTS if day_offset <= SETTLED_DAY_COUNT else OPEN_STEP_WEIGHTS
        for event in generate_events(local_date, random):
            # A generated wedding ends after midnight.
            touches_today = day_offset == 0 or (day_offset, event.event_type_name) == (
                -1,
                "Wedding",
            )
            if not touches_today and not is_closed(event, local_date, today):
                [steps] = random.choices(list(weights), list(weights.values()))
                schedule.append(ScheduledEvent(local_date, replace(event, steps=steps)))
    return schedule


def build_schedule(today: date, random: Random) -> list[ScheduledEvent]:
    schedule = generate_schedule(today, random)
    for day_offset, steps in EXCEPTIONAL_STEPS.items():
        index = bisect_left(
            schedule, today + timedelta(days=day_offset), key=lambda item: item.date
        )
        scheduled = schedule[index]
        schedule[index] = ScheduledEvent(scheduled.date, replace(scheduled.event, steps=steps))
    return [
        *schedule,
        *(ScheduledEvent(today, event) for event in TODAY_EVENTS),
        ScheduledEvent(today + relativedelta(months=18, weekday=SA), DISTANT_WEDDING),
    ]
