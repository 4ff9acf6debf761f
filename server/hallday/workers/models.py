from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import SyncedRow


class Worker(SyncedRow):
    __tablename__ = "worker"
    __table_args__ = (Index(None, "workspace_id"),)

    name: Mapped[str]
    role_label: Mapped[str]
    phone: Mapped[str | None]
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("member.id", ondelete="SET NULL"), index=True
    )
