"""Rate limits, counted in PostgreSQL so that all server processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.errors import RateLimitedError
from hallday.rate_limits.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    """At most `max_count` requests for `subject` in a `window` that opens at the first one."""

    max_count: int
    description: str
    window: timedelta
    subject: str

    @property
    def key(self) -> str:
        return hashlib.sha256(f"{self.description}:{self.subject}".encode()).hexdigest()


async def consume_rate_limits(
    session: AsyncSession, limits: list[RateLimit], now: datetime
) -> None:
    """Count one request against each of `limits`. A refusal rolls all the counts back."""
    is_expired = RateLimitCounter.expires_at <= now
    for limit in limits:
        new_expiry = now + limit.window
        statement = (
            insert(RateLimitCounter)
            .values(key=limit.key, request_count=1, expires_at=new_expiry)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "request_count": case(
                        (is_expired, 1), else_=RateLimitCounter.request_count + 1
                    ),
                    "expires_at": case((is_expired, new_expiry), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
        )
        request_count, expires_at = (await session.execute(statement)).one()
        if request_count > limit.max_count:
            raise RateLimitedError(
                f"Exceeded the limit of {limit.max_count} {limit.description}",
                {"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
            )


async def refund_rate_limits(session: AsyncSession, limits: list[RateLimit]) -> None:
    """Take back one request. Rows are locked in the order of `consume_rate_limits`."""
    for limit in limits:
        await session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == limit.key)
            .values(request_count=RateLimitCounter.request_count - 1)
        )
