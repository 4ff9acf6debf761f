"""Index the bookings whose price is above the amount paid"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        "ix_booking_unsettled",
        "booking",
        ["workspace_id", "start"],
        postgresql_where=sa.text("total_price > coalesce(paid_amount, 0)"),
    )


def downgrade() -> None:
    op.drop_index("ix_booking_unsettled", table_name="booking")
