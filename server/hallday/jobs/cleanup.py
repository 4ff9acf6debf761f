"""Removes rows and files that the API already treats as gone."""

from sqlalchemy import delete

from hallday.attachments.storage import remove_booking_files, sweep_orphan_files
from hallday.auth.models import SessionToken, SignInCode
from hallday.bookings.transitions import UNDELETE_PERIOD
from hallday.invites.cleanup import delete_old_invites
from hallday.jobs.context import JobContext
from hallday.rate_limits.models import RateLimitCounter
from hallday.sync.retention import list_workspaces_to_purge, purge_workspace


async def delete_expired_rows(context: JobContext) -> None:
    for model in (SignInCode, SessionToken, RateLimitCounter):
        await context.session.execute(delete(model).where(model.expires_at <= context.now))
        # A request locks rows of several of these tables, so one transaction could deadlock.
        await context.session.commit()
    await delete_old_invites(context.session, context.now)


async def erase_deleted_rows(context: JobContext) -> None:
    session = context.session
    upload_directory = context.settings.upload_directory
    cutoff = context.now - UNDELETE_PERIOD
    for workspace_id in await list_workspaces_to_purge(session, cutoff):
        erased_booking_ids = await purge_workspace(session, workspace_id, cutoff)
        await session.commit()
        for booking_id in erased_booking_ids:
            remove_booking_files(upload_directory, workspace_id, booking_id)
    await sweep_orphan_files(session, upload_directory, context.now)
