"""Runs migrations against DATABASE_URL, or the `database_url` attribute that a caller hands in."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from hallday.database import create_engine
from hallday.models import metadata
from hallday.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        # All migrations share one transaction, and PostgreSQL refuses to alter a table while
        # deferred checks of rows that an earlier migration changed are pending.
        context.execute("SET CONSTRAINTS ALL IMMEDIATE")
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
