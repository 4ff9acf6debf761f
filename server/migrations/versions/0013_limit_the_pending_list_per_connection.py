"""Let each connection set the search index's pending list limit, which the index's own overrides"""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.execute("ALTER INDEX ix_booking_search_text RESET (gin_pending_list_limit)")


def downgrade() -> None:
    op.execute("ALTER INDEX ix_booking_search_text SET (gin_pending_list_limit = 512)")
