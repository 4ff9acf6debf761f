"""Follows a workspace's revision for as long as a token gives access to it."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import NoReturn
from uuid import UUID

import asyncpg
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from hallday.auth.models import SessionToken
from hallday.auth.tokens import decode_token_id
from hallday.database import create_session
from hallday.dependencies import Services
from hallday.errors import WorkspaceNotFoundError
from hallday.revision_stream.protocol import CloseCode, StreamClosedError
from hallday.revision_stream.subscriptions import SubscriptionRegistry
from hallday.workspaces.context import load_read_context

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class StreamAccess:
    revision: int
    expires_at: datetime


async def load_access(services: Services, workspace_id: UUID, token_id: UUID) -> StreamAccess:
    """Use a session of its own, so that a waiting socket holds no pooled connection."""
    now = services.get_current_time()
    try:
        async with create_session(services.autocommit_engine) as session:
            token = await session.get(SessionToken, token_id)
            if token is None or token.expires_at <= now:
                raise StreamClosedError(CloseCode.UNAUTHORIZED)
            context = await load_read_context(session, workspace_id, token.user_id, now)
            return StreamAccess(context.workspace.revision, token.expires_at)
    except WorkspaceNotFoundError:
        raise StreamClosedError(CloseCode.WORKSPACE_NOT_FOUND) from None
    except (OSError, asyncpg.PostgresError, DBAPIError, PoolTimeoutError) as error:
        logger.warning("Database unavailable: %s", type(error).__name__)
        raise StreamClosedError(CloseCode.SERVICE_UNAVAILABLE) from None


async def stream_revisions(
    services: Services,
    registry: SubscriptionRegistry,
    workspace_id: UUID,
    token: str,
    send_message: Callable[[dict[str, int]], Awaitable[None]],
) -> NoReturn:
    """Send the current revision and each later one. Raise `StreamClosedError` when access ends."""
    token_id = decode_token_id(token, services.settings.secret_key)
    if token_id is None:
        raise StreamClosedError(CloseCode.UNAUTHORIZED)

    sent_revision = 0
    # Subscribing before the first read leaves no interval in which a change is missed.
    with registry.open_subscription({workspace_id, token_id}) as subscription:
        while True:
            if subscription.is_stale:
                subscription.is_stale = False
                access = await load_access(services, workspace_id, token_id)
                subscription.advance_revision(access.revision)
            if subscription.revision > sent_revision:
                sent_revision = subscription.revision
                await send_message({"revision": sent_revision})

            time_to_expiry = access.expires_at - services.get_current_time()
            try:
                async with asyncio.timeout(time_to_expiry.total_seconds()):
                    await subscription.wait_for_change()
            except TimeoutError:
                raise StreamClosedError(CloseCode.UNAUTHORIZED) from None
