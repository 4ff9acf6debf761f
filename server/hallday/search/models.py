"""Columns that PostgreSQL generates on `booking`, and their indexes.

They belong to the table but not to the `Booking` class, so no write path loads or sets them.
A migration defines the SQL functions `fold_text` and `extract_phone_digits`.
"""

from sqlalchemy import Column, Computed, Index, Text

from hallday.bookings.models import Booking
from hallday.database import Base, build_workspace_index

SEARCH_INDEX_NAME = "ix_booking_search_text"

# Bookings with the same key belong to the same client.
CLIENT_KEY = Column(
    "client_key", Text(collation="C"), Computed("fold_text(client_name)"), nullable=False
)
SEARCH_TEXT = Column(
    "search_text",
    Text(collation="C"),
    Computed(
        "fold_text(client_name || ' ' || coalesce(extract_phone_digits(client_phone), '')"
        " || ' ' || coalesce(client_email, '') || ' ' || notes)"
    ),
    nullable=False,
)

booking_table = Base.metadata.tables[Booking.__tablename__]
booking_table.append_column(CLIENT_KEY)
booking_table.append_column(SEARCH_TEXT)

# Serves rare terms; for a common one, a scan in date order soon fills a page.
Index(
    SEARCH_INDEX_NAME,
    SEARCH_TEXT,
    postgresql_using="gin",
    postgresql_ops={"search_text": "gin_trgm_ops"},
)
booking_table.append_constraint(build_workspace_index("booking", "client_key"))
