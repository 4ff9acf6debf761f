"""Creates, migrates and drops databases for the dev entry, the tests and the benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database of the server that `database_url` names, or exit."""
    try:
        return psycopg.connect(
            replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot use PostgreSQL at DATABASE_URL={make_url(database_url)} ({reason})"
        ) from None


def create_database_if_missing(database_url: str) -> None:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit(f"DATABASE_URL={make_url(database_url)} must end with a database name")
    with connect_to_server(database_url) as connection:
        existing = connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [database_name]
        )
        if existing.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(database_name)))


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(build_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the server of `server_url`, then drop it."""
    database_name = f"hallday_test_{uuid4().hex}"
    database_url = replace_database_name(server_url, database_name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(database_name)))
