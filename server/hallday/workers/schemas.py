from uuid import UUID

from hallday.schemas import SyncedRowResponse


class WorkerResponse(SyncedRowResponse):
    name: str
    role_label: str
    phone: str | None
    member_id: UUID | None
