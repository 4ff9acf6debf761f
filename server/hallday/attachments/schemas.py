from datetime import datetime
from uuid import UUID

from hallday.schemas import ResponseModel


class AttachmentResponse(ResponseModel):
    id: UUID
    booking_id: UUID
    file_name: str
    content_type: str
    size_bytes: int
    created_by: UUID
    created_at: datetime
