"""What a job works with, in place of a request's dependencies."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

from sqlalchemy.ext.asyncio import AsyncSession

from hallday.clock import Clock, get_system_time
from hallday.database import create_engine, create_session
from hallday.mail import Mailer
from hallday.settings import Settings

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class JobContext:
    session: AsyncSession
    settings: Settings
    mailer: Mailer
    now: datetime


@dataclass(frozen=True)
class JobRunner:
    """Runs asynchronous jobs from Celery's synchronous tasks."""

    settings: Settings
    mailer: Mailer
    get_current_time: Clock = get_system_time

    def run_job(self, job: Callable[[JobContext], Awaitable[ResultT]]) -> ResultT:
        """Commit when `job` returns, and roll back when it raises."""
        return asyncio.run(self.run_in_session(job))

    async def run_in_session(self, job: Callable[[JobContext], Awaitable[ResultT]]) -> ResultT:
        # An asyncpg connection belongs to one event loop, so each run has an engine of its own.
        engine = create_engine(self.settings.database_url)
        try:
            async with create_session(engine) as session:
                context = JobContext(session, self.settings, self.mailer, self.get_current_time())
                result = await job(context)
                await session.commit()
                return result
        finally:
            await engine.dispose()
