from datetime import datetime
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import Base


class Workspace(Base):
    __tablename__ = "workspace"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    opening_time: Mapped[str] = mapped_column(default="08:00")
    closing_time: Mapped[str] = mapped_column(default="24:00")
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id"), index=True)
    created_at: Mapped[datetime]
    # Rises by one with every write to the workspace's shared data.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # Tombstones up to this revision have been erased.
    purged_revision: Mapped[int] = mapped_column(BigInteger, default=0)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)
