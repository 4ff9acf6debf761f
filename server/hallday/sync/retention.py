"""Erases deleted bookings and tombstones at the end of their retention period."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from hallday.bookings.models import Booking
from hallday.sync.models import Tombstone
from hallday.workspaces.models import Workspace


async def list_workspaces_to_purge(session: AsyncSession, cutoff: datetime) -> Sequence[UUID]:
    workspace_ids = await session.scalars(
        union(
            select(Tombstone.workspace_id).where(Tombstone.deleted_at < cutoff),
            select(Booking.workspace_id).where(Booking.deleted_at < cutoff),
        )
    )
    return workspace_ids.all()


async def purge_workspace(
    session: AsyncSession, workspace_id: UUID, cutoff: datetime
) -> Sequence[UUID]:
    """Erase bookings and tombstones deleted before `cutoff`, and return the bookings' ids."""
    # The lock of `lock_workspace` without a new revision, since no cached row changes.
    workspace = await session.get(Workspace, workspace_id, with_for_update={"key_share": True})
    if workspace is None:
        return []
    erased_booking_ids = await session.scalars(
        delete(Booking)
        .where(Booking.workspace_id == workspace_id, Booking.deleted_at < cutoff)
        .returning(Booking.id)
    )
    erased_revisions = await session.scalars(
        delete(Tombstone)
        .where(Tombstone.workspace_id == workspace_id, Tombstone.deleted_at < cutoff)
        .returning(Tombstone.revision)
    )
    workspace.purged_revision = max([workspace.purged_revision, *erased_revisions])
    return erased_booking_ids.all()
