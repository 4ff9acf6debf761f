"""Conversion of wall-clock times in a workspace's zone to UTC instants."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil import tz


def combine_wall_time(local_date: date, wall_time: str) -> datetime:
    """Return the naive datetime of `wall_time` ("00:00" to "24:00") on `local_date`."""
    hours, minutes = wall_time.split(":")
    return datetime.combine(local_date, time()) + timedelta(hours=int(hours), minutes=int(minutes))


def is_skipped_time(local_time: datetime, zone: ZoneInfo) -> bool:
    """Whether a clock change in `zone` skips the naive `local_time`."""
    return not tz.datetime_exists(local_time, zone)


def convert_to_instant(local_time: datetime, zone: ZoneInfo) -> datetime:
    """A repeated `local_time` means its first occurrence; a skipped one moves past the gap."""
    return local_time.replace(tzinfo=zone, fold=0).astimezone(UTC)


def get_day_start(local_date: date, zone: ZoneInfo) -> datetime:
    return convert_to_instant(datetime.combine(local_date, time()), zone)
