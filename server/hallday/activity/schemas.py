from datetime import datetime
from uuid import UUID

from hallday.history.schemas import HistoryEntryResponse


class ActivityEntryResponse(HistoryEntryResponse):
    """A history entry with its author's name and the current values of its booking.

    `canUndelete` is true on the entry of a deletion that `undelete` with `version` can reverse.
    """

    sequence_number: int
    member_name: str
    client_name: str
    space_id: UUID
    start: datetime
    end: datetime
    version: int
    is_deleted: bool
    can_undelete: bool
