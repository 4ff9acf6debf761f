from uuid import UUID

from hallday.schemas import ResponseModel


class AssignmentResponse(ResponseModel):
    id: UUID
    booking_id: UUID
    worker_id: UUID
    task: str | None
