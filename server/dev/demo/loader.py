"""Loads the demo data into a dev database."""

from datetime import datetime

import psycopg
from sqlalchemy import func, make_url, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateSchema

from dev.demo.attachments import create_demo_attachments
from dev.demo.bookings import create_demo_bookings
from dev.demo.reminders import create_demo_reminders
from dev.demo.team import create_demo_team
from dev.demo.venue import create_demo_venue
from hallday.database import create_engine, create_session
from hallday.history.models import HistoryEntry
from hallday.settings import Settings
from hallday.users.models import User

# An empty schema marks a database that received the demo workspace. The workspace itself is no
# reliable marker, since a developer can delete it in the app.
MARKER_SCHEMA = "hallday_demo"


def check_is_dev_database(database_url: str) -> None:
    """Exit if the database holds real accounts, which the fixed sign-in code would expose."""
    with psycopg.connect(database_url) as connection:
        try:
            has_foreign_users = connection.execute(
                "SELECT 1 FROM user_account WHERE to_regnamespace(%s) IS NULL LIMIT 1",
                [MARKER_SCHEMA],
            ).fetchone()
        except psycopg.errors.UndefinedTable:
            return
    if has_foreign_users:
        raise SystemExit(
            f"DATABASE_URL={make_url(database_url)} has users but never had the demo workspace; "
            "the dev entry refuses it"
        )


async def renumber_history(session: AsyncSession) -> None:
    """Make `sequence_number` follow `at`, since the demo writes backdated entries."""
    row_number = func.row_number().over(order_by=[HistoryEntry.at, HistoryEntry.sequence_number])
    numbered = select(HistoryEntry.id, row_number.label("row_number")).subquery()
    await session.execute(
        update(HistoryEntry)
        .where(HistoryEntry.id == numbered.c.id)
        .values(sequence_number=numbered.c.row_number)
    )


async def load_demo_data_once(settings: Settings, now: datetime) -> None:
    engine = create_engine(settings.database_url)
    async with create_session(engine) as session:
        if await session.scalar(select(User).limit(1)) is None:
            await session.execute(CreateSchema(MARKER_SCHEMA, if_not_exists=True))
            context = await create_demo_venue(session, now)
            await create_demo_bookings(context)
            await create_demo_team(context)
            await create_demo_reminders(context)
            await create_demo_attachments(context, settings.upload_directory)
            await renumber_history(session)
            await session.commit()
    await engine.dispose()
