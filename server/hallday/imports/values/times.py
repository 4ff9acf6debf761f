"""Times as people type them: 14:00, 2:00 PM, 2pm, 14.30, 14h30, 1400, 14:00-16:00."""

import re
from dataclasses import dataclass, replace
from datetime import datetime, timedelta, tzinfo
from decimal import Decimal
from functools import lru_cache

from hallday.imports.readers.table import Cell

MAX_CELL_LENGTH = 100
HALF_DAY = timedelta(hours=12)
FULL_DAY = timedelta(days=1)
NAMED_TIMES = {"noon": "12pm", "midday": "12pm", "midnight": "12am"}

TIME = re.compile(
    r"(?P<hour>\d\d?)(?:[:.h]?(?P<minute>[0-5]\d)(?::(?P<second>[0-5]\d(?:\.\d+)?))?)?"
    r" ?(?:(?P<meridiem>[ap])\.? ?m?\.?|h|hrs|uhr)?"
    r" ?(?P<offset>z|utc|gmt|[+-](?:0[0-9]|1[0-4]):?[0-5][0-9])?"
)
# A date ends where a time with a colon, a meridiem or a name begins.
DATE_AND_TIME = re.compile(
    r"(?P<date>.*?\d\d\.?)(?:t|,? (?:at |- )?)"
    r"(?P<time>(?:\d\d?(?:[:h]|\.\d\d(?![.\d])| ?[ap]\.?m\b| ?[-–] ?\d\d?[ap:])|noon|midnight).*)"
)
TIME_RANGE = re.compile(r"(.+?) ?(?:[-–—]|\bto\b|\buntil\b|\btill\b) ?(.+)")
ISO_DATE = re.compile(r"\d{4}-\d\d-\d\d")
# Here a hyphen starts a UTC offset. After a time without seconds it starts the end of a range.
ISO_TIMESTAMP = re.compile(r"\d{4}-\d\d-\d\d(t\d\d:\d\d[\d:.]*| \d\d:\d\d:[\d.]+ ?)-\d\d:?\d\d")
# 0.30 is half past midnight; 0.5 and 0.75 are fractions of a day.
SERIAL_NUMBER_WITH_TIME = re.compile(r"\d{5}[.,]\d+|0[.,](\d|[6-9]\d|\d{3,})")


@dataclass(frozen=True, slots=True)
class TimeOfDay:
    since_midnight: timedelta
    has_meridiem: bool = False
    offset: tzinfo | None = None


def parse_time(text: str) -> TimeOfDay | None:
    match = TIME.fullmatch(NAMED_TIMES.get(text, text))
    if match is None:
        return None
    hour, meridiem = int(match["hour"]), match["meridiem"]
    if meridiem == "a" and hour > 12:
        return None
    if meridiem and hour <= 12:
        hour = hour % 12 + (12 if meridiem == "p" else 0)
    seconds = float(match["second"] or 0)
    if not match["offset"]:
        # A wall time that a spreadsheet has calculated may be milliseconds short of its minute.
        seconds = round(seconds)
    since_midnight = timedelta(hours=hour, minutes=int(match["minute"] or 0), seconds=seconds)
    if since_midnight > FULL_DAY:
        return None
    return TimeOfDay(since_midnight, bool(meridiem), parse_offset(match["offset"]))


def parse_offset(text: str | None) -> tzinfo | None:
    if text is None:
        return None
    return datetime.fromisoformat(f"2000-01-01T00:00{'Z' if text.isalpha() else text}").tzinfo


def parse_time_range(text: str) -> list[TimeOfDay]:
    match = TIME_RANGE.fullmatch(text)
    start, end = map(parse_time, match.groups()) if match else (None, None)
    if start is None or end is None:
        return []
    if end.has_meridiem and not start.has_meridiem and start.since_midnight < HALF_DAY:
        # "2-4pm" starts at the 2 o'clock that comes last before its end.
        duration = (end.since_midnight - start.since_midnight) % FULL_DAY
        if duration > HALF_DAY and not text.startswith("0"):
            start = replace(start, since_midnight=start.since_midnight + HALF_DAY)
    return [start, end]


@lru_cache(maxsize=8192)
def parse_times(text: str, *, allow_range: bool = True) -> list[TimeOfDay]:
    """Return one time, the two times of a range, or nothing when `text` is neither."""
    if allow_range and (time_range := parse_time_range(text)):
        return time_range
    time_of_day = parse_time(text)
    return [time_of_day] if time_of_day else []


def split_serial_number(number: Decimal) -> tuple[str, list[TimeOfDay]]:
    """A spreadsheet stores a time as a fraction of a day."""
    day_count, fraction = divmod(number, 1)
    time_of_day = TimeOfDay(timedelta(minutes=round(fraction * 24 * 60)))
    return (str(day_count) if day_count else ""), [time_of_day]


def split_date_and_times(cell: Cell) -> tuple[str, list[TimeOfDay]]:
    """Return the text of the cell's date, which is empty when it has none, and its times."""
    text = str(cell).lower()
    if len(text) > MAX_CELL_LENGTH:
        return text, []
    if SERIAL_NUMBER_WITH_TIME.fullmatch(text) or (isinstance(cell, Decimal) and 0 < cell < 1):
        return split_serial_number(Decimal(text.replace(",", ".")))
    return split_text(text)


def split_text(text: str) -> tuple[str, list[TimeOfDay]]:
    if not ISO_DATE.match(text) and (times := parse_times(text)):
        return "", times
    if match := DATE_AND_TIME.fullmatch(text):
        times = parse_times(match["time"], allow_range=not ISO_TIMESTAMP.fullmatch(text))
        if times:
            return match["date"], times
    return text, []
