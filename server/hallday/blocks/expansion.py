"""Expands the dates, weekdays and wall times of a block request to UTC ranges."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from hallday.blocks.schemas import BlockCreate
from hallday.bookings.rules import TIME_STEP_MINUTES
from hallday.errors import InvalidFieldError
from hallday.time_range import TimeRange
from hallday.wall_time import combine_wall_time, convert_to_instant, is_skipped_time

MAX_DATE_COUNT = 366
WHOLE_DAY = ("00:00", "24:00")


def list_dates(fields: BlockCreate) -> list[date]:
    date_count = (fields.end_date - fields.start_date).days + 1
    if not 1 <= date_count <= MAX_DATE_COUNT:
        raise InvalidFieldError(
            "endDate",
            f"startDate ({fields.start_date}) to endDate ({fields.end_date}) "
            f"must cover 1 to {MAX_DATE_COUNT} days",
        )
    dates = [fields.start_date + timedelta(days=index) for index in range(date_count)]
    if fields.weekdays is None:
        return dates
    matching_dates = [item for item in dates if item.isoweekday() in fields.weekdays]
    if not matching_dates:
        raise InvalidFieldError(
            "weekdays",
            f"weekdays ({fields.weekdays}) match no date "
            f"from {fields.start_date} to {fields.end_date}",
        )
    return matching_dates


def get_wall_times(fields: BlockCreate) -> tuple[str, str]:
    if fields.start_time is None and fields.end_time is None:
        return WHOLE_DAY
    if fields.start_time is None:
        raise InvalidFieldError("startTime", "startTime is required with endTime")
    if fields.end_time is None:
        raise InvalidFieldError("endTime", "endTime is required with startTime")
    if fields.end_time <= fields.start_time:
        raise InvalidFieldError(
            "endTime", f"endTime ({fields.end_time}) must be after startTime ({fields.start_time})"
        )
    return fields.start_time, fields.end_time


def check_time_exists(field: str, local_date: date, wall_time: str, zone: ZoneInfo) -> None:
    local_time = combine_wall_time(local_date, wall_time)
    if wall_time not in WHOLE_DAY and is_skipped_time(local_time, zone):
        raise InvalidFieldError(
            field, f"{field} ({wall_time}) is skipped by a clock change in {zone} on {local_date}"
        )


def find_first_instant(local_date: date, wall_time: str, zone: ZoneInfo) -> datetime:
    """Return the first instant of `local_date` at which clocks show `wall_time` or later."""
    local_time = combine_wall_time(local_date, wall_time)
    while is_skipped_time(local_time, zone):
        local_time += timedelta(minutes=TIME_STEP_MINUTES)
    return convert_to_instant(local_time, zone)


def expand_block_ranges(fields: BlockCreate, zone: ZoneInfo) -> list[TimeRange]:
    """Return one range for each date.

    A time that a clock change skips is refused for a single date. Among several dates, that
    date keeps the part of the time range that exists, if any.
    """
    dates = list_dates(fields)
    start_time, end_time = get_wall_times(fields)
    if len(dates) == 1:
        check_time_exists("startTime", dates[0], start_time, zone)
        check_time_exists("endTime", dates[0], end_time, zone)
    time_ranges = (
        TimeRange(
            find_first_instant(local_date, start_time, zone),
            find_first_instant(local_date, end_time, zone),
        )
        for local_date in dates
    )
    return [time_range for time_range in time_ranges if time_range.start < time_range.end]
