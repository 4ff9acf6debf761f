"""Resolves the Bearer header to a user through fastapi-users."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi_users import BaseUserManager, FastAPIUsers, UUIDIDMixin
from fastapi_users.authentication import AuthenticationBackend, BearerTransport
from fastapi_users_db_sqlalchemy import SQLAlchemyUserDatabase

from hallday.auth.strategy import SessionTokenStrategy
from hallday.dependencies import AppServices, DatabaseSession
from hallday.users.models import User


class UserManager(UUIDIDMixin, BaseUserManager[User, UUID]):
    pass


async def get_user_manager(session: DatabaseSession) -> UserManager:
    return UserManager(SQLAlchemyUserDatabase(session, User))


async def get_token_strategy(
    session: DatabaseSession, services: AppServices
) -> SessionTokenStrategy:
    return SessionTokenStrategy(session, services)


backend = AuthenticationBackend("session", BearerTransport("auth/verify"), get_token_strategy)
authenticator = FastAPIUsers[User, UUID](get_user_manager, [backend]).authenticator

TokenStrategy = Annotated[SessionTokenStrategy, Depends(get_token_strategy)]
CurrentUser = Annotated[User, Depends(authenticator.current_user(active=True))]
CurrentUserAndToken = Annotated[
    tuple[User, str], Depends(authenticator.current_user_token(active=True))
]
