"""Add the generated columns and indexes of booking search"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

# Removes differences of case, accents and spacing. The ICU collation makes `lower` independent
# of the database's locale. The fixed search_path lets pg_restore find `unaccent`.
CREATE_FOLD_TEXT = r"""
CREATE FUNCTION fold_text(original text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
DECLARE
    lowered text := lower(unaccent(normalize(original, NFKD)) COLLATE "und-x-icu");
BEGIN
    RETURN regexp_replace(replace(lowered, 'ς', 'σ') COLLATE "C", '\s{2,}|[\t\r\n]', ' ', 'g');
END
$$
"""

# "(0)" is the trunk prefix in a number such as +44 (0)7700 900123.
CREATE_EXTRACT_PHONE_DIGITS = r"""
CREATE FUNCTION extract_phone_digits(phone text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN regexp_replace(phone, '\(0\)|[^0-9]', '', 'g')
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute(CREATE_FOLD_TEXT)
    op.execute(CREATE_EXTRACT_PHONE_DIGITS)
    op.add_column(
        "booking",
        sa.Column(
            "client_key",
            sa.Text(collation="C"),
            sa.Computed("fold_text(client_name)"),
            nullable=False,
        ),
    )
    op.add_column(
        "booking",
        sa.Column(
            "search_text",
            sa.Text(collation="C"),
            sa.Computed(
                "fold_text(client_name || ' ' || coalesce(extract_phone_digits(client_phone), '')"
                " || ' ' || coalesce(client_email, '') || ' ' || notes)"
            ),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_booking_search_text",
        "booking",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 512},
    )
    op.create_index("ix_booking_workspace_id_start", "booking", ["workspace_id", "start"])
    op.create_index("ix_booking_workspace_id_client_key", "booking", ["workspace_id", "client_key"])


def downgrade() -> None:
    op.drop_index("ix_booking_workspace_id_start", table_name="booking")
    op.drop_column("booking", "search_text")
    op.drop_column("booking", "client_key")
    op.execute("DROP FUNCTION extract_phone_digits, fold_text")
