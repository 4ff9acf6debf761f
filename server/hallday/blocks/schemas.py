from datetime import datetime
from uuid import UUID

from hallday.schemas import SyncedRowResponse


class BlockResponse(SyncedRowResponse):
    group_id: UUID
    space_id: UUID | None
    start: datetime
    end: datetime
    reason: str
    created_by: UUID
