from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import SyncedRow

Role = Literal["owner", "manager", "staff"]
# The owner role changes hands only by a transfer of ownership.
AssignableRole = Literal["manager", "staff"]
MemberStatus = Literal["active", "removed"]


class Member(SyncedRow):
    """A user's access to a workspace. The row outlives removal, since history refers to it."""

    __tablename__ = "member"
    __table_args__ = (
        UniqueConstraint("workspace_id", "user_id"),
        Index(
            "uq_member_owner", "workspace_id", unique=True, postgresql_where=text("role = 'owner'")
        ),
        CheckConstraint("role IN ('owner', 'manager', 'staff')", name="role"),
        CheckConstraint("status IN ('active', 'removed')", name="status"),
        CheckConstraint("role <> 'owner' OR status = 'active'", name="owner_is_active"),
    )

    # Null once the account has been deleted.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_account.id", ondelete="SET NULL"), index=True
    )
    display_name: Mapped[str]
    email: Mapped[str]
    role: Mapped[Role] = mapped_column(Text)
    can_book: Mapped[bool]
    can_edit_payments: Mapped[bool]
    status: Mapped[MemberStatus] = mapped_column(Text)
