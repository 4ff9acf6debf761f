from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from hallday.fields import ShortText
from hallday.schemas import OMITTED, RequestModel, ResponseModel

MAX_ASSIGNMENT_COUNT = 100


def convert_blank_to_none(value: str | None) -> str | None:
    return value or None


Task = Annotated[ShortText | None, AfterValidator(convert_blank_to_none)]


class AssignmentCreate(RequestModel):
    worker_id: UUID
    task: Task = None


class AssignmentUpdate(RequestModel):
    worker_id: UUID = OMITTED
    task: Task = OMITTED


class AssignmentListUpdate(RequestModel):
    assignments: Annotated[list[AssignmentCreate], Field(max_length=MAX_ASSIGNMENT_COUNT)]


class AssignmentResponse(ResponseModel):
    id: UUID
    booking_id: UUID
    worker_id: UUID
    task: str | None
