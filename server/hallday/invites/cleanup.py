"""Deletion of old invites."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.invites.models import Invite

# For this long after expiry, a join reports a code as expired or used instead of unknown.
INVITE_RETENTION = timedelta(days=30)


async def delete_old_invites(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(Invite).where(Invite.expires_at <= now - INVITE_RETENTION))
