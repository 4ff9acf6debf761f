"""Validated field types that several features use."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    EmailStr,
    Field,
    StringConstraints,
    WithJsonSchema,
)

MAX_NAME_LENGTH = 200
MAX_NOTES_LENGTH = 10_000
MAX_PHONE_LENGTH = 50
MAX_GUEST_COUNT = 10_000
MAX_TURNAROUND_MINUTES = 1440
MIN_YEAR = 2000
MAX_YEAR = 2100


def reject_nul(value: str) -> str:
    """PostgreSQL cannot store U+0000 in text."""
    if "\x00" in value:
        raise ValueError("must not contain the NUL character (U+0000)")
    return value


def check_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year ({value.year}) must be from {MIN_YEAR} to {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def normalize_money_scale(value: Decimal) -> Decimal:
    """Return `value` with two decimal places, or three when the third is not zero."""
    two_places = abs(value).quantize(Decimal("0.01"))
    return two_places if two_places == value else value.quantize(Decimal("0.001"))


def format_instant(value: datetime) -> str:
    return convert_to_utc(value).isoformat().replace("+00:00", "Z")


Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul),
]
ShortText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    AfterValidator(reject_nul),
]
Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH), AfterValidator(reject_nul)]
Phone = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PHONE_LENGTH),
    AfterValidator(reject_nul),
]
AccountEmail = Annotated[EmailStr, AfterValidator(str.lower)]
Instant = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
LocalDate = Annotated[date, AfterValidator(check_year)]
GuestCount = Annotated[int, Field(strict=True, ge=1, le=MAX_GUEST_COUNT)]
TurnaroundMinutes = Annotated[int, Field(strict=True, ge=0, le=MAX_TURNAROUND_MINUTES)]
Money = Annotated[
    Decimal,
    Field(ge=0, lt=10**12, decimal_places=3),
    AfterValidator(normalize_money_scale),
    WithJsonSchema({"type": "string", "pattern": r"^\d{1,12}(\.\d{1,3})?$"}),
]
# A wall-clock time on a 15-minute step. "24:00" is the end of the day.
WallTime = Annotated[str, StringConstraints(pattern=r"^(([01][0-9]|2[0-3]):(00|15|30|45)|24:00)$")]
