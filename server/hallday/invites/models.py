from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import Base, build_deferred_foreign_key
from hallday.members.models import AssignableRole


class Invite(Base):
    """Only the owner may see a code, so invites are not synced to phones."""

    __tablename__ = "invite"
    __table_args__ = (CheckConstraint("role IN ('manager', 'staff')", name="role"),)

    code: Mapped[str] = mapped_column(primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspace.id", ondelete="CASCADE"), index=True
    )
    role: Mapped[AssignableRole] = mapped_column(Text)
    expires_at: Mapped[datetime]
    created_by: Mapped[UUID] = mapped_column(build_deferred_foreign_key("member.id"), index=True)
    used_by: Mapped[UUID | None] = mapped_column(
        build_deferred_foreign_key("member.id"), index=True
    )
