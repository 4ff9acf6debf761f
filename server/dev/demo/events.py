"""Invented events for the demo venue. Phone numbers are in the range reserved for fiction."""

from dataclasses import dataclass, replace
from datetime import date
from random import Random
from typing import Literal

Step = Literal[
    "confirm",
    "pay_deposit",
    "pay",
    "add_guests",
    "start_earlier",
    "add_extras",
    "cancel",
    "delete",
]


@dataclass(frozen=True)
class DemoEvent:
    space_name: str
    start_time: str
    duration_hours: float
    event_type_name: str | None
    guest_count: int
    total_price: int
    client_name: str = ""
    notes: str = ""
    # What has happened to the booking since its creation, in order.
    steps: tuple[Step, ...] = ()


TODAY_EVENTS = (
    DemoEvent(
        "Playroom", "10:00", 2, "Birthday", 16, 220, "Hannah Brooks", steps=("confirm", "pay")
    ),
    DemoEvent(
        "Playroom",
        "14:00",
        2,
        "Birthday",
        24,
        260,
        "Priya Nair",
        "Arjun turns 6. Nut-free cake.",
        steps=("pay_deposit", "add_guests", "pay"),
    ),
    DemoEvent("Garden", "15:00", 2.5, "Anniversary", 45, 900, "Lindqvist family"),
    DemoEvent(
        "Main Hall",
        "17:00",
        6.5,
        "Wedding",
        160,
        4000,
        "Amara & Tom",
        "Twelve vegan meals. Band arrives at 16:00.",
        steps=("pay_deposit", "start_earlier", "add_guests"),
    ),
)
DISTANT_WEDDING = DemoEvent(
    "Main Hall",
    "14:00",
    10,
    "Wedding",
    175,
    5600,
    "Elena & Marcus",
    "Ceremony on the terrace. Menu tasting to be arranged.",
    steps=("pay_deposit",),
)
WEEKLY_CLUB = DemoEvent("Playroom", "09:30", 1.5, None, 14, 45, "Tots club", "Paid by the term.")
WEEKEND_EVENTS = (
    DemoEvent("Playroom", "10:30", 2, "Birthday", 18, 220, notes="Dinosaur theme."),
    DemoEvent("Playroom", "14:00", 2.5, "Birthday", 26, 280),
    DemoEvent("Garden", "11:00", 4, "Party", 60, 1100, notes="Marquee if it rains."),
    DemoEvent("Garden", "17:00", 3, "Anniversary", 40, 850),
    DemoEvent("Main Hall", "16:00", 9, "Wedding", 150, 4800, notes="First dance at 20:30."),
)
WEEKDAY_EVENTS = (
    DemoEvent("Main Hall", "09:00", 8, "Corporate", 70, 1500, notes="Projector and two mics."),
    DemoEvent("Playroom", "15:30", 2, "Birthday", 14, 180),
    DemoEvent("Garden", "18:30", 3.5, "Dinner", 32, 750),
)

FIRST_NAMES = ("Sofia", "Leo", "Mei", "José", "Grace", "Omar", "Ines", "Felix", "Noor", "Callum")
LAST_NAMES = ("Okafor", "Chen", "Marín", "Haddad", "Novak", "Reid", "Tanaka", "Dubois", "Shah")
COMPANY_NAMES = ("Harbour Legal", "Kestrel Design", "Oakfield School", "Brightwater Rotary")


def generate_client_name(event: DemoEvent, random: Random) -> str:
    if event.event_type_name == "Corporate":
        return random.choice(COMPANY_NAMES)
    if event.event_type_name == "Wedding":
        return " & ".join(random.sample(FIRST_NAMES, 2))
    return f"{random.choice(FIRST_NAMES)} {random.choice(LAST_NAMES)}"


def generate_events(local_date: date, random: Random) -> list[DemoEvent]:
    """Mondays stay free, and weekends are the busiest."""
    if local_date.isoweekday() == 1:
        return []
    is_weekend = local_date.isoweekday() >= 6
    events, probability = (WEEKEND_EVENTS, 0.7) if is_weekend else (WEEKDAY_EVENTS, 0.35)
    return [
        replace(event, client_name=generate_client_name(event, random))
        for event in events
        if random.random() < probability
    ]
