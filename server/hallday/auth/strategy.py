"""The fastapi-users strategy for revocable session tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.auth.models import SessionToken
from hallday.dependencies import Services
from hallday.users.models import User

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "hallday:session"


class SessionTokenStrategy(Strategy[User, UUID]):
    """A token is a JWT that signs the id of a `SessionToken` row, which holds the expiry."""

    def __init__(self, session: AsyncSession, services: Services) -> None:
        self.session = session
        self.key = jwt.Key.load(services.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
        self.now = services.get_current_time()

    def decode_token_id(self, token: str) -> UUID | None:
        try:
            claims = jwt.decode(token, self.key, [TOKEN_ALGORITHM], audience=TOKEN_AUDIENCE)
        except jwt.InvalidTokenError:
            return None
        return UUID(claims["jti"])

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[User, UUID] | None = None
    ) -> User | None:
        """One join finds the user, so `user_manager`, which the protocol passes, is not needed."""
        token_id = self.decode_token_id(token) if token else None
        if token_id is None:
            return None
        users = await self.session.scalars(
            select(User)
            .join(SessionToken)
            .where(SessionToken.id == token_id, SessionToken.expires_at > self.now)
        )
        return users.one_or_none()

    async def write_token(self, user: User) -> str:
        row = SessionToken(id=uuid4(), user_id=user.id, expires_at=self.now + TOKEN_LIFETIME)
        self.session.add(row)
        claims = {"jti": str(row.id), "aud": TOKEN_AUDIENCE}
        return jwt.encode(claims, self.key, TOKEN_ALGORITHM)

    async def destroy_token(self, token: str, user: User) -> None:
        await self.session.execute(
            delete(SessionToken).where(SessionToken.id == self.decode_token_id(token))
        )
