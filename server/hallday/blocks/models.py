from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hallday.database import SyncedRow, build_deferred_foreign_key, build_workspace_index


class Block(SyncedRow):
    __tablename__ = "block"
    __table_args__ = (
        CheckConstraint('start < "end"', name="start_before_end"),
        build_workspace_index("block", "revision"),
        Index(
            "ix_block_range",
            "workspace_id",
            text('tstzrange(start, "end")'),
            postgresql_using="gist",
        ),
    )

    # Shared by the blocks that one request created.
    group_id: Mapped[UUID] = mapped_column(index=True)
    # Null covers every space, including those added later.
    space_id: Mapped[UUID | None] = mapped_column(build_deferred_foreign_key("space.id"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    reason: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(build_deferred_foreign_key("member.id"))
