"""The fastapi-users strategy for revocable session tokens."""

from datetime import timedelta
from uuid import UUID, uuid4

from fastapi_users import BaseUserManager
from fastapi_users.authentication import Strategy
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.auth.models import SessionToken
from hallday.auth.tokens import decode_token_id, encode_token_id
from hallday.dependencies import Services
from hallday.users.models import User

TOKEN_LIFETIME = timedelta(days=90)

# Runs on every request. Building a statement costs about as much as executing it.
USER_OF_TOKEN = (
    select(User)
    .join(SessionToken)
    .where(SessionToken.id == bindparam("token_id"), SessionToken.expires_at > bindparam("now"))
)


class SessionTokenStrategy(Strategy[User, UUID]):
    def __init__(self, session: AsyncSession, services: Services) -> None:
        self.session = session
        self.secret_key = services.settings.secret_key
        self.now = services.get_current_time()

    async def read_token(
        self, token: str | None, user_manager: BaseUserManager[User, UUID] | None = None
    ) -> User | None:
        """One join finds the user, so `user_manager`, which the protocol passes, is not needed."""
        token_id = decode_token_id(token, self.secret_key) if token else None
        if token_id is None:
            return None
        users = await self.session.scalars(USER_OF_TOKEN, {"token_id": token_id, "now": self.now})
        return users.one_or_none()

    async def write_token(self, user: User) -> str:
        row = SessionToken(id=uuid4(), user_id=user.id, expires_at=self.now + TOKEN_LIFETIME)
        self.session.add(row)
        return encode_token_id(row.id, self.secret_key)

    async def destroy_token(self, token: str, user: User) -> None:
        await self.session.execute(
            delete(SessionToken).where(SessionToken.id == decode_token_id(token, self.secret_key))
        )
