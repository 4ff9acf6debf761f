"""Marks writes for sync. A change that bypasses these functions never reaches a phone."""

from hallday.database import SyncedRow
from hallday.sync.models import Tombstone
from hallday.workspaces.context import WorkspaceContext


def stamp_row(context: WorkspaceContext, row: SyncedRow) -> None:
    row.revision = context.workspace.revision


def add_row(context: WorkspaceContext, row: SyncedRow) -> None:
    row.workspace_id = context.workspace.id
    stamp_row(context, row)
    context.session.add(row)


def add_tombstone(context: WorkspaceContext, row: SyncedRow) -> None:
    add_row(context, Tombstone(id=row.id, deleted_at=context.now))


async def delete_row(context: WorkspaceContext, row: SyncedRow) -> None:
    add_tombstone(context, row)
    await context.session.delete(row)
