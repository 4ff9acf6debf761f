"""The demo workspace, its spaces and its test logins."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from hallday.auth.service import get_or_create_user
from hallday.members.models import Role
from hallday.members.service import build_member
from hallday.spaces.schemas import SpaceCreate
from hallday.sync.revisions import add_row
from hallday.users.models import User
from hallday.workspaces.context import WorkspaceContext, load_write_context
from hallday.workspaces.schemas import WorkspaceCreate
from hallday.workspaces.service import create_workspace


@dataclass(frozen=True)
class DemoLogin:
    email: str
    display_name: str
    role: Role


TEST_LOGINS = (
    DemoLogin("owner@example.com", "Jo Osei", "owner"),
    DemoLogin("manager@example.com", "Sam Whitlock", "manager"),
    DemoLogin("staff@example.com", "Dana Kim", "staff"),
)

DEMO_WORKSPACE = WorkspaceCreate(
    name="Willow Court",
    time_zone="Europe/London",
    currency="GBP",
    spaces=[
        SpaceCreate(name="Main Hall", capacity=180),
        SpaceCreate(name="Garden", capacity=80),
        SpaceCreate(name="Playroom", capacity=30, cleanup_minutes=30),
    ],
)


async def create_demo_user(session: AsyncSession, login: DemoLogin) -> User:
    user = await get_or_create_user(session, login.email)
    user.display_name = login.display_name
    return user


async def create_demo_venue(session: AsyncSession, now: datetime) -> WorkspaceContext:
    """Return the owner's write context for the new workspace."""
    owner_login, *teammate_logins = TEST_LOGINS
    owner = await create_demo_user(session, owner_login)
    created_at = now - timedelta(days=200)
    workspace = await create_workspace(session, owner, DEMO_WORKSPACE, created_at)
    context = await load_write_context(session, workspace.id, owner.id, now)
    for login in teammate_logins:
        add_row(context, build_member(await create_demo_user(session, login), login.role))
    await session.flush()
    return context
