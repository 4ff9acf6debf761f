"""Let the search index serve one or two ideographs"""

from alembic import op

revision = "0008"
down_revision = "0007"

REPLACE_FOLD_TEXT = r"""
CREATE OR REPLACE FUNCTION fold_text(original text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE SET search_path FROM CURRENT AS $$
DECLARE
    lowered text := lower(unaccent(normalize(original, NFKD)) COLLATE "und-x-icu");
    spaced text := %s;
BEGIN
    RETURN regexp_replace(replace(spaced, 'ς', 'σ') COLLATE "C", '\s{2,}|[\t\r\n]', ' ', 'g');
END
$$
"""

# Many Chinese and Japanese names are too short for a trigram, but pg_trgm pads a whole word.
SPACE_IDEOGRAPHS = r"regexp_replace(lowered, '[\u3400-\u9FFF]', ' \& ', 'g')"

REGENERATE_COLUMNS = r"""
UPDATE booking SET client_name = client_name WHERE search_text ~ '[\u3400-\u9FFF]'
"""


def upgrade() -> None:
    op.execute(REPLACE_FOLD_TEXT % SPACE_IDEOGRAPHS)
    op.execute(REGENERATE_COLUMNS)


def downgrade() -> None:
    op.execute(REPLACE_FOLD_TEXT % "lowered")
    op.execute(REGENERATE_COLUMNS)
