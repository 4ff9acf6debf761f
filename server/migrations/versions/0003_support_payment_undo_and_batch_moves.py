"""Support the undo of a payment, and moving several bookings in one transaction"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

REPLACE_CONSTRAINT = """
    ALTER TABLE booking
    DROP CONSTRAINT ex_booking_no_overlap,
    ADD CONSTRAINT ex_booking_no_overlap
    EXCLUDE USING gist (space_id WITH =, tstzrange(occupied_start, occupied_end) WITH &&)
    WHERE (status <> 'cancelled' AND deleted_at IS NULL)
"""


def upgrade() -> None:
    op.add_column("booking", sa.Column("previous_paid_amount", sa.Numeric(), nullable=True))
    op.execute(f"{REPLACE_CONSTRAINT} DEFERRABLE")


def downgrade() -> None:
    op.execute(REPLACE_CONSTRAINT)
    op.drop_column("booking", "previous_paid_amount")
