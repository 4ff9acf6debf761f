from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import Base


class Reminder(Base):
    """Private to its user, and therefore outside the workspace's revision and lock."""

    __tablename__ = "reminder"
    __table_args__ = (
        Index(None, "user_id", "completed_at"),
        Index(None, "next_email_at", postgresql_where=text("next_email_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("user_account.id", ondelete="CASCADE"))
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspace.id", ondelete="CASCADE"), index=True
    )
    # Responses omit the link while the booking is deleted, so undeleting the booking restores it.
    booking_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("booking.id", ondelete="SET NULL"), index=True
    )
    title: Mapped[str]
    due_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    # When the email job next considers the row. Null once the email was sent or ruled out.
    next_email_at: Mapped[datetime | None]
