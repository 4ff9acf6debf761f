from uuid import UUID

from fastapi import HTTPException
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.users.models import User


async def prevent_account_deletion(session: AsyncSession, user_id: UUID | None) -> None:
    """Call before a write that changes or references the caller's user row.

    FOR KEY SHARE makes a later deletion wait for the commit, and waits for an earlier one.
    """
    query = select(User).filter_by(id=user_id).with_for_update(read=True, key_share=True)
    if await session.scalar(query) is None:
        raise HTTPException(401)
