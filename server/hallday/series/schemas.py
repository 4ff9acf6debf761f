from datetime import date, datetime
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from hallday.bookings.models import Frequency
from hallday.bookings.schemas import BookingCreate, BookingResponse
from hallday.conflicts.schemas import BlockConflict, BookingConflict
from hallday.fields import LocalDate
from hallday.schemas import RequestModel, ResponseModel

MAX_OCCURRENCE_COUNT = 366
MAX_INTERVAL = 99

RuleConflictKind = Literal["skipped_time", "occurrence"]


class Recurrence(RequestModel):
    """Takes `occurrenceCount` or `untilDate`. Dates that are left out count as occurrences."""

    frequency: Frequency
    interval: Annotated[int, Field(strict=True, ge=1, le=MAX_INTERVAL)] = 1
    occurrence_count: Annotated[int, Field(strict=True, ge=1, le=MAX_OCCURRENCE_COUNT)] | None = (
        None
    )
    until_date: LocalDate | None = None

    @model_validator(mode="after")
    def check_end_condition(self) -> Self:
        if (self.occurrence_count is None) == (self.until_date is None):
            raise ValueError("exactly one of occurrenceCount and untilDate is required")
        return self


class SeriesCreate(BookingCreate):
    """`start` and `end` are the first occurrence. `id` becomes the `seriesId`.

    `skippedDates` are left out, and with `skipConflicts` so is each date in `conflicts`.
    With `replaceExisting`, the series replaces the booking or series that the caller has already
    created with `id`, provided that none of its bookings has changed since.
    """

    recurrence: Recurrence
    skipped_dates: list[LocalDate] = Field(default_factory=list, max_length=MAX_OCCURRENCE_COUNT)
    skip_conflicts: bool = False
    replace_existing: bool = False
    dry_run: bool = False


class OccurrenceResponse(ResponseModel):
    """`date` is the start date in the workspace zone, as `skippedDates` takes it."""

    date: date
    start: datetime
    end: datetime


class OccurrenceBookingConflict(BookingConflict, OccurrenceResponse):
    pass


class OccurrenceBlockConflict(BlockConflict, OccurrenceResponse):
    pass


class OccurrenceRuleConflict(OccurrenceResponse):
    """`skipped_time`: a clock change skips its start or end.

    `occurrence`: it overlaps an earlier occurrence of the same series.
    """

    kind: RuleConflictKind


OccurrenceConflict = OccurrenceBookingConflict | OccurrenceBlockConflict | OccurrenceRuleConflict


class SeriesResponse(ResponseModel):
    """`bookings` are the occurrences that fit, and `conflicts` those that do not."""

    bookings: list[BookingResponse]
    conflicts: list[OccurrenceConflict]
