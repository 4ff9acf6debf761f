"""Turns a calendar into a table with one row for each occurrence of each event."""

import re
from collections import defaultdict
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta

import recurring_ical_events
from dateutil.relativedelta import relativedelta
from dateutil.rrule import rrulestr
from icalendar import Calendar, Component, Event, vRecur
from icalendar.timezone import tzp

from hallday.exports.properties import GUEST_COUNT_PROPERTY
from hallday.imports.readers.table import (
    Cell,
    Table,
    UnreadableFileError,
    check_row_count,
    collect_rows,
)

HEADER = ["Start", "End", "Time zone", "Client", "Space", "Guests", "Status", "Notes"]
TEXT_PROPERTIES = ("SUMMARY", "LOCATION", GUEST_COUNT_PROPERTY, "STATUS", "DESCRIPTION")

ENDLESS_MONTHS_AHEAD = 24
# Wider than the years that a booking may have, so that an event outside them is reported.
FIRST_DATE = date(1900, 1, 1)
LAST_DATE = date(2200, 1, 1)
MAX_STARTS_PER_HOUR = 4
# icalendar refuses a lone CR, and spaces after a value. Spaces before a folded line are text.
LINE_END = re.compile(r"(?<! ) *+(?>\r\n|\r|\n)(?![ \t])|\r\n?")
# Half or more of the lines that calendar programs write. Each costs icalendar the same to parse.
UNUSED_PROPERTY = re.compile(
    r"\n(?:DTSTAMP|CREATED|LAST-MODIFIED|TRANSP|CLASS|PRIORITY|ATTENDEE|ORGANIZER|ATTACH|URL"
    r"|X-(?:ALT|APPLE|GOOGLE|MICROSOFT|MS)-[\w-]+)[:;].*(?:\n+[ \t].*)*+"
)
ALARM_COMPONENT = re.compile(r"\nBEGIN:VALARM(?:\n(?!BEGIN:|END:).*)*+\nEND:VALARM")


def list_values(component: Component, name: str) -> list[object]:
    values = component.get(name, [])
    return values if isinstance(values, list) else [values]


def get_text(component: Component, name: str) -> str:
    return "\n".join(map(str, list_values(component, name))).strip()


def list_rules(component: Component) -> list[vRecur]:
    return [rule for rule in list_values(component, "RRULE") if isinstance(rule, vRecur)]


def format_rule(rule: vRecur) -> str:
    text: str = rule.to_ical().decode()  # type: ignore[no-untyped-call]
    return text


def check_rule(component: Component, rule: vRecur) -> None:
    """Refuse a rule whose expansion would not end, or would yield millions of occurrences."""
    starts_per_hour = len(rule.get("BYMINUTE", [0])) * len(rule.get("BYSECOND", [0]))
    if (
        {"SECONDLY", "MINUTELY"} & set(rule.get("FREQ", []))
        or starts_per_hour > MAX_STARTS_PER_HOUR
        or min(rule.get("INTERVAL", [1])) < 1
    ):
        title = get_text(component, "SUMMARY") or component.name
        raise UnreadableFileError(
            f"{title!r} repeats too often to be a booking (RRULE:{format_rule(rule)})",
            "repeats_too_often",
            value=title,
        )


def check_occurrence_count(event: Event, last_date: date) -> None:
    """Count rules with several starts a day first, since the expansion itself cannot stop early."""
    for rule in list_rules(event):
        if "HOURLY" in rule.get("FREQ", []) or "BYHOUR" in rule:
            first_start = datetime.combine(event.start, time())
            starts = rrulestr(format_rule(rule), dtstart=first_start, ignoretz=True)
            for start_count, start in enumerate(starts, start=1):
                if start.date() >= last_date:
                    break
                check_row_count(start_count)


def group_events(calendar: Calendar) -> list[list[Event]]:
    """Group each event with its changed occurrences. Other events that share a UID stay apart."""
    events = calendar.events
    changed_uids = {get_text(event, "UID") for event in events if "RECURRENCE-ID" in event}
    groups: dict[str | int, list[Event]] = defaultdict(list)
    for index, event in enumerate(events):
        uid = get_text(event, "UID")
        groups[uid if uid in changed_uids else index].append(event)
    return list(groups.values())


def find_unknown_zone(event: Component) -> str:
    """icalendar reads a time in an unknown zone as floating. Naming the zone makes it invalid."""
    zone_name = str(event["DTSTART"].params.get("TZID", ""))
    return zone_name if zone_name and tzp.timezone(zone_name) is None else ""


def build_row(event: Component, start: str, end: str, zone_name: str) -> list[Cell]:
    return [start, end, zone_name, *(get_text(event, name) for name in TEXT_PROPERTIES)]


def get_last_date(events: list[Event], today: date) -> date:
    rules = (rule for event in events for rule in list_rules(event))
    is_endless = any("COUNT" not in rule and "UNTIL" not in rule for rule in rules)
    return today + relativedelta(months=ENDLESS_MONTHS_AHEAD) if is_endless else LAST_DATE


def list_occurrences(calendar: Calendar, events: list[Event], today: date) -> list[Event]:
    if not any(needs_expansion(calendar, event) for event in events):
        return events
    last_date = get_last_date(events, today)
    for event in events:
        check_occurrence_count(event, last_date)
    # The copy keeps X-WR-TIMEZONE, the zone of Google's recurrences and floating times.
    series_calendar = calendar.copy()
    series_calendar.subcomponents = [*events]
    return list(recurring_ical_events.of(series_calendar).between(FIRST_DATE, last_date))


def is_floating_time(value: date) -> bool:
    return isinstance(value, datetime) and value.tzinfo is None


def needs_expansion(calendar: Calendar, event: Event) -> bool:
    is_recurring = any(name in event for name in ("RRULE", "RDATE", "RECURRENCE-ID"))
    return is_recurring or ("X-WR-TIMEZONE" in calendar and is_floating_time(event.start))


def expand_events(calendar: Calendar, events: list[Event], today: date) -> Iterator[list[Cell]]:
    for event in events:
        # The expansion would swap the two.
        if event.end < event.start:
            yield build_row(event, str(event.start), str(event.end), "")
            return
    zone_name = max(map(find_unknown_zone, events))
    for occurrence in list_occurrences(calendar, events, today):
        start, end = occurrence.start, occurrence.end
        if not isinstance(end, datetime):
            # An all-day event's DTEND is exclusive; a table's last date is inclusive.
            end = max(start, end - timedelta(days=1))
        yield build_row(occurrence, start.isoformat(), end.isoformat(), zone_name)


def generate_rows(calendars: list[Calendar], today: date) -> Iterator[list[Cell]]:
    for calendar in calendars:
        for component in calendar.walk():
            for rule in list_rules(component):
                check_rule(component, rule)
        for events in group_events(calendar):
            try:
                yield from expand_events(calendar, events, today)
            except (ValueError, TypeError, OverflowError):
                # An event with broken dates becomes an invalid row, and the others still import.
                yield build_row(events[0], "", "", "")


def read_ics(text: str, today: date) -> Table:
    # Empties icalendar's process-wide cache, where an earlier file may have defined the same TZID.
    tzp.use_zoneinfo()
    text = UNUSED_PROPERTY.sub("", LINE_END.sub("\n", text))
    text = ALARM_COMPONENT.sub("", text)
    calendars = Calendar.from_ical(text.encode(), multiple=True)
    if not calendars:
        raise UnreadableFileError("file ends before END:VCALENDAR")
    return Table("ics", HEADER, collect_rows(enumerate(generate_rows(calendars, today), start=1)))
