"""Dates as people type them: 2027-06-13, 13.06.2027, 6/13/27, Sun 13th June 2027."""

import re
from contextlib import suppress
from datetime import UTC, date, datetime, timedelta
from functools import lru_cache

from dateutil import parser

from hallday.imports.schemas import DateOrder

MAX_DATE_LENGTH = 60
WEEKDAY = re.compile(r"\(?\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b[.,)]*", re.IGNORECASE)
YEAR_FIRST = re.compile(r"(\d{4})[-./ ]+(\d\d?)[-./ ]+(\d\d?)|(20\d\d)(\d\d)(\d\d)")
YEAR_LAST = re.compile(r"(\d\d?)[-./ ]+(\d\d?)[-./ ]+(\d{4}|\d\d)")
MONTH_NAME = re.compile(r"[a-z]{3}", re.IGNORECASE)
# A date cell that lost its format shows the count of days since `SERIAL_EPOCH`.
SERIAL_NUMBER = re.compile(r"[3-7]\d{4}")
SERIAL_EPOCH = date(1899, 12, 30)
# dateutil takes a missing part from its default, so a complete date reads the same with both.
DIFFERENT_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 2, tzinfo=UTC))


def build_date(year: str, month: str, day: str) -> date | None:
    with suppress(ValueError):
        return date(int(year) + (2000 if len(year) == 2 else 0), int(month), int(day))
    return None


def parse_unambiguous_date(text: str) -> date | None:
    if match := YEAR_FIRST.fullmatch(text):
        return build_date(*filter(None, match.groups()))
    if SERIAL_NUMBER.fullmatch(text):
        return SERIAL_EPOCH + timedelta(days=int(text))
    if MONTH_NAME.search(text):
        with suppress(ValueError, ArithmeticError):
            first, second = (parser.parse(text, default=item) for item in DIFFERENT_DEFAULTS)
            # A time that is left in `text` is in a form that the caller did not recognise.
            return first.date() if first == second and not first.hour else None
    return None


@lru_cache(maxsize=8192)
def parse_date_readings(text: str) -> dict[DateOrder, date]:
    date_text = WEEKDAY.sub("", text).strip(" ,.")
    readings: dict[DateOrder, date | None]
    if match := YEAR_LAST.fullmatch(date_text):
        first, second, year = match.groups()
        readings = {"dmy": build_date(year, second, first), "mdy": build_date(year, first, second)}
    else:
        value = parse_unambiguous_date(date_text)
        readings = {"dmy": value, "mdy": value}
    return {order: value for order, value in readings.items() if value}


def list_date_readings(text: str) -> dict[DateOrder, date]:
    return parse_date_readings(text) if len(text) <= MAX_DATE_LENGTH else {}
