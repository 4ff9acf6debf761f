from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from hallday.database import SyncedRow


class Tombstone(SyncedRow):
    """Tells phones that the row with this `id`, of any synced table, was deleted."""

    __tablename__ = "tombstone"
    __table_args__ = (Index(None, "workspace_id", "revision"),)

    deleted_at: Mapped[datetime]
