"""What `create_app` hands to the routes, and the database session of a request."""

import asyncio
from collections.abc import AsyncIterator, Callable
from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from hallday.clock import Clock
from hallday.database import create_session
from hallday.mail import Mailer
from hallday.settings import Settings

# A snapshot of a busy venue takes about 20 MB while it is built.
MAX_CONCURRENT_SNAPSHOTS = 2

CodeGenerator = Callable[[], str]


@dataclass(frozen=True)
class Services:
    settings: Settings
    mailer: Mailer
    generate_code: CodeGenerator
    get_current_time: Clock
    engine: AsyncEngine
    autocommit_engine: AsyncEngine
    snapshot_semaphore: asyncio.Semaphore = field(
        default_factory=lambda: asyncio.Semaphore(MAX_CONCURRENT_SNAPSHOTS)
    )


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises.

    A GET runs without a transaction. Under READ COMMITTED its statements see the same rows
    either way, and it saves the round trips of BEGIN and COMMIT.
    """
    services = await get_services(request)
    engine = services.autocommit_engine if request.method == "GET" else services.engine
    async with create_session(engine) as session:
        yield session
        await session.commit()


# The "function" scope commits before the response is sent; the default scope would commit after.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
