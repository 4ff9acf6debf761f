"""The caller's access to one workspace, which every workspace service function takes."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.database import SyncedRow
from hallday.errors import InvalidFieldError, NotFoundError, WorkspaceNotFoundError
from hallday.members.models import Member
from hallday.workspaces.models import Workspace

RowT = TypeVar("RowT", bound=SyncedRow)


@dataclass(frozen=True)
class WorkspaceContext:
    session: AsyncSession
    workspace: Workspace
    member: Member
    now: datetime


async def lock_workspace(
    session: AsyncSession, workspace_id: UUID, *conditions: ColumnElement[bool]
) -> Workspace | None:
    """Take the workspace's write lock until the transaction ends, and advance its revision."""
    workspaces = await session.scalars(
        update(Workspace)
        .where(Workspace.id == workspace_id, *conditions)
        .values(revision=Workspace.revision + 1)
        .returning(Workspace)
        .execution_options(synchronize_session=False, populate_existing=True)
    )
    return workspaces.one_or_none()


def build_membership_filter(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return (
        (Member.workspace_id == Workspace.id)
        & (Member.user_id == user_id)
        & (Member.status == "active")
    )


# Built once, because it runs on every request.
WORKSPACE_AND_MEMBER = (
    select(Workspace, Member)
    .where(Workspace.id == bindparam("workspace_id"), build_membership_filter(bindparam("user_id")))
    .execution_options(populate_existing=True)
)


async def load_read_context(
    session: AsyncSession, workspace_id: UUID, user_id: UUID, now: datetime
) -> WorkspaceContext:
    rows = await session.execute(
        WORKSPACE_AND_MEMBER, {"workspace_id": workspace_id, "user_id": user_id}
    )
    row = rows.one_or_none()
    if row is None:
        raise WorkspaceNotFoundError(
            f"The caller is not an active member of workspace {workspace_id}"
        )
    return WorkspaceContext(session, row.Workspace, row.Member, now)


async def load_write_context(
    session: AsyncSession, workspace_id: UUID, user_id: UUID, now: datetime
) -> WorkspaceContext:
    """Read the member after the lock, since the previous holder may have changed their access."""
    await lock_workspace(session, workspace_id, build_membership_filter(user_id))
    return await load_read_context(session, workspace_id, user_id, now)


async def list_rows(
    context: WorkspaceContext, model: type[RowT], *conditions: ColumnElement[bool]
) -> Sequence[RowT]:
    rows = await context.session.scalars(
        select(model).where(model.workspace_id == context.workspace.id, *conditions)
    )
    return rows.all()


async def get_row(context: WorkspaceContext, model: type[RowT], row_id: UUID) -> RowT:
    """Load the row that a path parameter names. Another workspace's row is a 404."""
    rows = await list_rows(context, model, model.id == row_id)
    if not rows:
        raise NotFoundError(f"{model.__tablename__} {row_id} does not exist in this workspace")
    return rows[0]


async def get_referenced_row(
    context: WorkspaceContext, model: type[RowT], row_id: UUID, field: str
) -> RowT:
    """Load the row that the request's `field` names. Another workspace's row is a 422."""
    try:
        return await get_row(context, model, row_id)
    except NotFoundError as error:
        raise InvalidFieldError(field, f"{field}: {error.message}") from None
