"""A database with rows in every table at the first migration is upgraded to the newest."""

from pathlib import Path

import psycopg
import pytest

from dev.databases import create_temporary_database, migrate_database

INSERT_ROWS = (Path(__file__).parent / "support" / "first_migration_rows.sql").read_bytes()
SELECT_TABLE_QUERIES = """
    SELECT format('SELECT %s FROM %I ORDER BY 1',
        string_agg(quote_ident(column_name), ', ' ORDER BY ordinal_position), table_name)
    FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name <> 'alembic_version'
    GROUP BY table_name
"""


def fetch_rows_by_query(connection, queries):
    return {query: connection.execute(query).fetchall() for query in queries}


@pytest.fixture
def database_url(settings):
    with create_temporary_database(settings.database_url) as url:
        migrate_database(url, "0001")
        yield url


def test_upgrade_keeps_every_row(database_url):
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(INSERT_ROWS)
        queries = [query for (query,) in connection.execute(SELECT_TABLE_QUERIES)]
        expected_rows = fetch_rows_by_query(connection, queries)
        assert all(expected_rows.values())

        migrate_database(database_url)

        assert fetch_rows_by_query(connection, queries) == expected_rows
