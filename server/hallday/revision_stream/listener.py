"""The one LISTEN connection of a process, which is outside the connection pool.

Triggers send the notifications, so a write needs no statement for them and no code path can
omit one. The migration "Notify listeners of revisions and revoked access" defines the triggers.
"""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial
from uuid import UUID

import asyncpg
from sqlalchemy.ext.asyncio import AsyncEngine

from hallday.database import CONNECT_TIMEOUT_SECONDS
from hallday.revision_stream.subscriptions import SubscriptionRegistry

logger = logging.getLogger(__name__)

# The payload is "<workspace id> <revision>".
REVISION_CHANNEL = "revision_advanced"
# The payload is the id of a deleted token, or of a workspace that was deleted or lost a member.
ACCESS_CHANNEL = "access_revoked"

APPLICATION_NAME = "hallday-listener"
HEARTBEAT_INTERVAL_SECONDS = 15
RECONNECT_DELAY_SECONDS = 1


def dispatch_notification(
    registry: SubscriptionRegistry, _connection: object, _pid: int, channel: str, payload: str
) -> None:
    if channel == REVISION_CHANNEL:
        workspace_id, revision = payload.split()
        registry.publish_revision(UUID(workspace_id), int(revision))
    else:
        registry.invalidate_topic(UUID(payload))


async def wait_until_disconnected(connection: asyncpg.Connection) -> None:
    """The heartbeat raises for a connection that the network dropped without closing it."""
    termination_event = asyncio.Event()
    connection.add_termination_listener(lambda _connection: termination_event.set())
    while not termination_event.is_set():
        await connection.execute("SELECT 1")
        with suppress(TimeoutError):
            async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                await termination_event.wait()


async def listen_until_disconnected(engine: AsyncEngine, registry: SubscriptionRegistry) -> None:
    _, connect_options = engine.dialect.create_connect_args(engine.url)
    connection = await asyncpg.connect(
        **connect_options,
        timeout=CONNECT_TIMEOUT_SECONDS,
        command_timeout=CONNECT_TIMEOUT_SECONDS,
        server_settings={"application_name": APPLICATION_NAME},
    )
    try:
        for channel in (ACCESS_CHANNEL, REVISION_CHANNEL):
            await connection.add_listener(channel, partial(dispatch_notification, registry))
        # PostgreSQL does not replay the notifications that it sent before LISTEN.
        registry.invalidate_all_topics()
        await wait_until_disconnected(connection)
    finally:
        connection.terminate()


async def listen_with_reconnects(engine: AsyncEngine, registry: SubscriptionRegistry) -> None:
    while True:
        try:
            await listen_until_disconnected(engine, registry)
        except Exception as error:
            logger.warning("LISTEN connection failed: %s", type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(engine: AsyncEngine) -> AsyncIterator[SubscriptionRegistry]:
    """Listen in the background, so that the API also starts while the database is unreachable."""
    registry = SubscriptionRegistry()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(listen_with_reconnects(engine, registry))
        yield registry
        task.cancel()
