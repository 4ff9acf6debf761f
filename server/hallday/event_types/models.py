from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from hallday.database import SyncedRow


class EventType(SyncedRow):
    __tablename__ = "event_type"
    __table_args__ = (Index(None, "workspace_id"),)

    name: Mapped[str]
