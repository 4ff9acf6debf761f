"""Bound a booking's duration, so that the B-tree on its start replaces the range index"""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_check_constraint("duration", "booking", "\"end\" - start <= interval '744 hours'")
    op.drop_index("ix_booking_range", table_name="booking")


def downgrade() -> None:
    op.create_index(
        "ix_booking_range",
        "booking",
        ["workspace_id", sa.text('tstzrange(start, "end")')],
        postgresql_using="gist",
    )
    op.drop_constraint(op.f("ck_booking_duration"), "booking")
