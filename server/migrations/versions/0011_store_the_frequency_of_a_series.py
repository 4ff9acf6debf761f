"""Store the frequency of a series"""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column("booking", sa.Column("series_frequency", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("booking", "series_frequency")
