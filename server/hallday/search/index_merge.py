"""Takes the upkeep of the search index out of a bulk write, and so out of the workspace lock.

PostgreSQL collects new entries in the index's pending list, and merges a full list into the index.
Every search reads the whole list, so its limit is small. Each merge rewrites much of the index,
so a bulk write is faster with one merge after it than with many during it.
"""

from fastapi import BackgroundTasks, Depends
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from hallday.dependencies import AppServices
from hallday.search.models import SEARCH_INDEX_NAME

BULK_PENDING_LIST_LIMIT = "32MB"


async def defer_index_merge(session: AsyncSession) -> None:
    """Holds until the transaction ends. The route must depend on `MERGE_INDEX_AFTER_RESPONSE`."""
    await session.execute(text(f"SET LOCAL gin_pending_list_limit = '{BULK_PENDING_LIST_LIMIT}'"))


async def merge_index(autocommit_engine: AsyncEngine) -> None:
    """If this does not run, the next write to a booking merges the list."""
    async with autocommit_engine.connect() as connection:
        await connection.execute(text(f"SELECT gin_clean_pending_list('{SEARCH_INDEX_NAME}')"))


async def schedule_index_merge(services: AppServices, background_tasks: BackgroundTasks) -> None:
    background_tasks.add_task(merge_index, services.autocommit_engine)


MERGE_INDEX_AFTER_RESPONSE = Depends(schedule_index_merge)
