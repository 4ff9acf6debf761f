from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import SyncedRow


class Space(SyncedRow):
    __tablename__ = "space"
    __table_args__ = (Index(None, "workspace_id"),)

    name: Mapped[str]
    capacity: Mapped[int | None]
    color: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
    setup_minutes: Mapped[int]
    cleanup_minutes: Mapped[int]
    sort_index: Mapped[int]
