import pytest


@pytest.fixture
def reject_writes(database):
    """Make each write to a table fail with an error in which PostgreSQL quotes the row."""
    table_names = []

    def add_constraint(table_name):
        database.execute(
            f"ALTER TABLE {table_name} ADD CONSTRAINT ck_reject_writes CHECK (false) NOT VALID"
        )
        table_names.append(table_name)

    yield add_constraint
    for table_name in table_names:
        database.execute(f"ALTER TABLE {table_name} DROP CONSTRAINT ck_reject_writes")
