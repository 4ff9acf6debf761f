from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from hallday.event_types.service import add_default_event_types
from hallday.members.service import build_member
from hallday.spaces.service import add_spaces
from hallday.sync.revisions import add_row
from hallday.users.models import User
from hallday.workspaces.context import WorkspaceContext
from hallday.workspaces.models import Workspace
from hallday.workspaces.schemas import WorkspaceCreate


async def create_workspace(
    session: AsyncSession, owner: User, fields: WorkspaceCreate, now: datetime
) -> Workspace:
    workspace = Workspace(
        **fields.model_dump(exclude={"spaces"}), owner_id=owner.id, created_at=now
    )
    session.add(workspace)
    await session.flush()

    context = WorkspaceContext(session, workspace, build_member(owner, "owner"), now)
    add_row(context, context.member)
    add_default_event_types(context)
    await add_spaces(context, fields.spaces)
    await session.flush()
    return workspace
