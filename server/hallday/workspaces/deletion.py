"""Deletion of workspaces, with their rows and their files."""

import asyncio
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from hallday.attachments.storage import remove_workspace_files
from hallday.members.permissions import can_administer_workspace, require_permission
from hallday.workspaces.context import WorkspaceContext


async def commit_workspace_deletions(
    session: AsyncSession, workspace_ids: Sequence[UUID], upload_directory: Path
) -> None:
    """Remove the files only after the commit, since no rollback restores them."""
    await session.commit()
    for workspace_id in workspace_ids:
        await asyncio.to_thread(remove_workspace_files, upload_directory, workspace_id)


async def delete_workspace(context: WorkspaceContext, upload_directory: Path) -> None:
    require_permission(can_administer_workspace(context.member), "delete the workspace")
    # The database cascades to every row of the workspace.
    await context.session.delete(context.workspace)
    await commit_workspace_deletions(context.session, [context.workspace.id], upload_directory)
