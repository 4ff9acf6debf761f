"""Combines a record's date and time cells into a booking's start and end."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache
from zoneinfo import ZoneInfo

from hallday.bookings.rules import TIME_STEP_MINUTES
from hallday.imports.columns import ImportField, normalize_label
from hallday.imports.conventions import Conventions, read_date
from hallday.imports.errors import InvalidRowError
from hallday.imports.records import Record
from hallday.imports.schemas import Adjustment
from hallday.imports.values.times import FULL_DAY, HALF_DAY, TimeOfDay, split_date_and_times
from hallday.wall_time import convert_to_instant, get_day_start, is_skipped_time
from hallday.workspaces.schemas import TIME_ZONE_NAMES

ALL_DAY_LABELS = {"allday", "fullday", "wholeday"}
LATEST_OVERNIGHT_END = timedelta(hours=8)
TIME_STEP = timedelta(minutes=TIME_STEP_MINUTES)
STEP_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)


@dataclass(frozen=True)
class RowTimes:
    start: datetime
    end: datetime
    adjustments: list[Adjustment]


def read_zone(record: Record, default_zone: ZoneInfo) -> ZoneInfo:
    zone_name = record.get_text("timeZone")
    if zone_name and zone_name not in TIME_ZONE_NAMES:
        raise InvalidRowError("invalid_value", "timeZone")
    return ZoneInfo(zone_name) if zone_name else default_zone


def read_date_and_times(
    record: Record, field: ImportField, conventions: Conventions
) -> tuple[date | None, list[TimeOfDay]]:
    if field not in record.cells:
        return None, []
    date_text, times = split_date_and_times(record.cells[field])
    if not date_text or normalize_label(date_text) in ALL_DAY_LABELS:
        return None, times
    return read_date(record, field, date_text, conventions), times


@lru_cache(maxsize=1024)
def build_instant(
    local_date: date, time_of_day: TimeOfDay, zone: ZoneInfo, field: ImportField
) -> datetime:
    local_time = datetime.combine(local_date, time(), time_of_day.offset)
    local_time += time_of_day.since_midnight
    if time_of_day.offset is not None:
        return local_time.astimezone(UTC)
    if is_skipped_time(local_time, zone):
        raise InvalidRowError("skipped_time", field)
    return convert_to_instant(local_time, zone)


def read_instant(
    record: Record, field: ImportField, conventions: Conventions, zone: ZoneInfo
) -> datetime | None:
    if field not in record.cells:
        return None
    local_date, times = read_date_and_times(record, field, conventions)
    if local_date is None:
        raise InvalidRowError("invalid_value", field)
    if not times:
        return get_day_start(local_date, zone)
    return build_instant(local_date, times[0], zone, field)


def read_boundary(
    record: Record, date_field: ImportField, time_field: ImportField, conventions: Conventions
) -> tuple[date | None, list[TimeOfDay]]:
    """Either cell may hold both a date and a time. Those of `time_field` take precedence."""
    local_date, times = read_date_and_times(record, time_field, conventions)
    if local_date is not None:
        return local_date, times
    local_date, date_cell_times = read_date_and_times(record, date_field, conventions)
    if local_date is None and date_field in record.cells:
        raise InvalidRowError("invalid_value", date_field)
    if "endDate" not in record.cells and not any(item.since_midnight for item in date_cell_times):
        # Many programs write a plain date with the time 00:00.
        return local_date, times
    return local_date, times or date_cell_times


def is_overnight(start_time: TimeOfDay, end_time: TimeOfDay) -> bool:
    """20:00 to 02:00 runs past midnight, while 16:00 to 14:00 and 9:00 to 5:00 are mistakes."""
    start, end = start_time.since_midnight, end_time.since_midnight
    if end >= start or end > LATEST_OVERNIGHT_END:
        return False
    return start >= HALF_DAY or end_time.has_meridiem or end < timedelta(hours=1)


def widen_times(start: datetime, end: datetime, adjustments: list[Adjustment]) -> RowTimes:
    if end <= start:
        raise InvalidRowError("end_not_after_start", "end")
    widened_start = start - (start - STEP_ORIGIN) % TIME_STEP
    widened_end = end + (STEP_ORIGIN - end) % TIME_STEP
    if (widened_start, widened_end) != (start, end):
        adjustments = [*adjustments, "times_widened"]
    return RowTimes(widened_start, widened_end, adjustments)


def read_row_times(record: Record, conventions: Conventions, zone: ZoneInfo) -> RowTimes:
    start_date, start_times = read_boundary(record, "date", "start", conventions)
    end_date, end_times = read_boundary(record, "endDate", "end", conventions)
    if start_date is None:
        raise InvalidRowError("missing_value", "date")
    if not start_times and not end_times:
        end = get_day_start((end_date or start_date) + FULL_DAY, zone)
        return widen_times(get_day_start(start_date, zone), end, ["all_day"])

    end_times = end_times or start_times[1:]
    if not start_times or not end_times:
        raise InvalidRowError("missing_value", "end" if start_times else "start")
    start_time, end_time = start_times[0], end_times[-1]
    adjustments: list[Adjustment] = []
    if end_date is None and is_overnight(start_time, end_time):
        end_date = start_date + FULL_DAY
        adjustments.append("ends_next_day")
    return widen_times(
        build_instant(start_date, start_time, zone, "start"),
        build_instant(end_date or start_date, end_time, zone, "end"),
        adjustments,
    )
