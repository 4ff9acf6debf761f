"""The `from` and `to` query parameters of the list routes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Query

from hallday.errors import InvalidFieldError
from hallday.fields import Instant, format_instant

MAX_RANGE_DAYS = 400


@dataclass(frozen=True)
class TimeRange:
    start: datetime
    end: datetime


async def parse_time_range(
    start: Annotated[Instant, Query(alias="from")], end: Annotated[Instant, Query(alias="to")]
) -> TimeRange:
    if not start < end <= start + timedelta(days=MAX_RANGE_DAYS):
        raise InvalidFieldError(
            "to",
            f"to ({format_instant(end)}) must be after from ({format_instant(start)}) "
            f"by at most {MAX_RANGE_DAYS} days",
        )
    return TimeRange(start, end)


RequestedRange = Annotated[TimeRange, Depends(parse_time_range)]
