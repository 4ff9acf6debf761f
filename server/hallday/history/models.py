from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hallday.bookings.models import Booking
from hallday.database import Base, build_deferred_foreign_key

HistoryAction = Literal[
    "created",
    "imported",
    "edited",
    "confirmed",
    "cancelled",
    "restored",
    "deposit_paid",
    "paid",
    "payment_undone",
    "deleted",
    "undeleted",
    "worker_assigned",
    "worker_unassigned",
    "task_changed",
    "attachment_added",
    "attachment_removed",
]


class HistoryEntry(Base):
    __tablename__ = "history_entry"
    __table_args__ = (Index(None, "workspace_id", "sequence_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Orders entries that share one `at`.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspace.id", ondelete="CASCADE"))
    booking_id: Mapped[UUID] = mapped_column(
        ForeignKey("booking.id", ondelete="CASCADE"), index=True
    )
    member_id: Mapped[UUID] = mapped_column(build_deferred_foreign_key("member.id"), index=True)
    action: Mapped[HistoryAction] = mapped_column(Text)
    at: Mapped[datetime]
    # Serialized `FieldChange` objects.
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)

    # Makes a flush insert a new booking before its first entry.
    booking: Mapped[Booking] = relationship(lazy="raise")
