"""Repeats a booking's wall-clock times on other dates of the workspace zone."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import count, islice, takewhile
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from hallday.bookings.models import Frequency
from hallday.errors import InvalidFieldError
from hallday.fields import MAX_YEAR, MIN_YEAR
from hallday.series.schemas import MAX_OCCURRENCE_COUNT, Recurrence
from hallday.time_range import TimeRange
from hallday.wall_time import convert_to_instant, is_skipped_time

STEP_BY_FREQUENCY: dict[Frequency, relativedelta] = {
    "daily": relativedelta(days=1),
    "weekly": relativedelta(weeks=1),
    "monthly": relativedelta(months=1),
}


@dataclass(frozen=True)
class Occurrence:
    date: date
    start: datetime
    end: datetime
    # A clock change skips the wall time of `start` or `end`.
    has_skipped_time: bool = False


def list_dates(first_date: date, recurrence: Recurrence) -> list[date]:
    """Every date is an offset from `first_date`, so the 31st returns after a shorter month."""
    step = STEP_BY_FREQUENCY[recurrence.frequency] * recurrence.interval
    all_dates = (first_date + step * index for index in count())
    until_date = recurrence.until_date
    if until_date is None:
        return list(islice(all_dates, recurrence.occurrence_count))
    dates_in_range = takewhile(lambda local_date: local_date <= until_date, all_dates)
    dates = list(islice(dates_in_range, MAX_OCCURRENCE_COUNT + 1))
    if not 1 <= len(dates) <= MAX_OCCURRENCE_COUNT:
        raise InvalidFieldError(
            "recurrence.untilDate",
            f"untilDate ({until_date}) must give 1 to {MAX_OCCURRENCE_COUNT} occurrences "
            f"from {first_date}",
        )
    return dates


def build_occurrence(template: TimeRange, local_date: date, zone: ZoneInfo) -> Occurrence:
    """Return the occurrence that starts on `local_date` with the wall times of `template`."""
    template_start = template.start.astimezone(zone).replace(tzinfo=None)
    if local_date == template_start.date():
        return Occurrence(local_date, template.start, template.end)
    duration = template.end.astimezone(zone).replace(tzinfo=None) - template_start
    if duration <= timedelta(0):
        # Within the hour that a clock change repeats, the end's wall time can precede the start's.
        duration = template.end - template.start
    local_start = datetime.combine(local_date, template_start.time())
    local_end = local_start + duration
    return Occurrence(
        local_date,
        convert_to_instant(local_start, zone),
        convert_to_instant(local_end, zone),
        has_skipped_time=is_skipped_time(local_start, zone) or is_skipped_time(local_end, zone),
    )


def check_occurrence_year(occurrence: Occurrence, field: str) -> None:
    if occurrence.end.year > MAX_YEAR:
        raise InvalidFieldError(
            field,
            f"The occurrence on {occurrence.date} must be in the years {MIN_YEAR} to {MAX_YEAR}",
        )


def expand_recurrence(first: TimeRange, recurrence: Recurrence, zone: ZoneInfo) -> list[Occurrence]:
    dates = list_dates(first.start.astimezone(zone).date(), recurrence)
    occurrences = [build_occurrence(first, local_date, zone) for local_date in dates]
    check_occurrence_year(occurrences[-1], "recurrence")
    return occurrences
