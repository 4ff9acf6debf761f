from datetime import datetime
from importlib import resources
from typing import Annotated
from uuid import UUID

from babel.numbers import is_currency
from pydantic import AfterValidator, Field

from hallday.fields import Name, WallTime
from hallday.schemas import OMITTED, RequestModel, ResponseModel
from hallday.spaces.schemas import MAX_SPACE_COUNT, SpaceFields

# The tzdata package lists IANA names only. The system's list adds entries such as "localtime".
TIME_ZONE_NAMES = frozenset(resources.files("tzdata").joinpath("zones").read_text().split())


def check_time_zone(value: str) -> str:
    if value not in TIME_ZONE_NAMES or value == "Factory":
        raise ValueError(f"{value!r} is not an IANA time zone name")
    return value


def check_currency(value: str) -> str:
    if not is_currency(value):
        raise ValueError(f"{value!r} is not an ISO 4217 currency code")
    return value


TimeZoneName = Annotated[Name, AfterValidator(check_time_zone)]
CurrencyCode = Annotated[Name, AfterValidator(check_currency)]


class WorkspaceCreate(RequestModel):
    """`id` makes a retry safe."""

    id: UUID | None = None
    name: Name
    time_zone: TimeZoneName
    currency: CurrencyCode = "USD"
    spaces: Annotated[list[SpaceFields], Field(min_length=1, max_length=MAX_SPACE_COUNT)]


class WorkspaceUpdate(RequestModel):
    name: Name = OMITTED
    time_zone: TimeZoneName = OMITTED
    currency: CurrencyCode = OMITTED
    opening_time: WallTime = OMITTED
    closing_time: WallTime = OMITTED


class OwnershipTransfer(RequestModel):
    member_id: UUID


class WorkspaceResponse(ResponseModel):
    id: UUID
    name: str
    time_zone: str
    currency: str
    opening_time: str
    closing_time: str
    owner_id: UUID
    created_at: datetime
    revision: int
