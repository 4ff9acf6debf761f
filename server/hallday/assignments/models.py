from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import Base


class Assignment(Base):
    """Phones receive assignments inside their booking, so a change stamps the booking."""

    __tablename__ = "assignment"
    __table_args__ = (UniqueConstraint("booking_id", "worker_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    booking_id: Mapped[UUID] = mapped_column(ForeignKey("booking.id", ondelete="CASCADE"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("worker.id", ondelete="CASCADE"), index=True)
    task: Mapped[str | None]
