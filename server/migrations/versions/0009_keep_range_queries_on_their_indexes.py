"""Keep range queries on their indexes, by making the competing B-trees partial"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"

INDEXED_COLUMNS = [
    ("block", "revision"),
    ("booking", "revision"),
    ("booking", "start"),
    ("booking", "client_key"),
]


def replace_indexes(*, is_partial: bool) -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        index_name = f"ix_{table_name}_workspace_id_{column_name}"
        predicate = sa.text(f"{column_name} IS NOT NULL") if is_partial else None
        op.drop_index(index_name, table_name=table_name)
        op.create_index(
            index_name, table_name, ["workspace_id", column_name], postgresql_where=predicate
        )


def upgrade() -> None:
    replace_indexes(is_partial=True)


def downgrade() -> None:
    replace_indexes(is_partial=False)
