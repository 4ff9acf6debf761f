from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import Base, build_deferred_foreign_key


class Attachment(Base):
    """Describes a file in the upload directory. `file_name` is never part of its path."""

    __tablename__ = "attachment"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspace.id", ondelete="CASCADE"), index=True
    )
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("booking.id", ondelete="CASCADE"), index=True
    )
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    created_by: Mapped[UUID] = mapped_column(build_deferred_foreign_key("member.id"), index=True)
    created_at: Mapped[datetime]
