from hallday.schemas import SyncedRowResponse


class EventTypeResponse(SyncedRowResponse):
    name: str
