from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from fastapi import UploadFile
from sqlalchemy import func, select

from hallday.attachments.file_metadata import choose_content_type, clean_file_name
from hallday.attachments.models import Attachment
from hallday.attachments.storage import get_file_path, remove_file, write_file
from hallday.bookings.models import Booking
from hallday.bookings.queries import get_booking
from hallday.errors import InvalidFieldError, NotFoundError, PayloadTooLargeError
from hallday.history.schemas import FieldChange
from hallday.history.service import record_history
from hallday.members.permissions import can_edit_booking, require_permission
from hallday.sync.revisions import stamp_row
from hallday.uploads import check_file_size
from hallday.workspaces.context import WorkspaceContext, load_write_context

MAX_ATTACHMENTS_PER_BOOKING = 50
MAX_WORKSPACE_BYTES = 5 * 1024**3


async def list_attachments(context: WorkspaceContext, booking: Booking) -> Sequence[Attachment]:
    attachments = await context.session.scalars(
        select(Attachment)
        .where(Attachment.booking_id == booking.id)
        .order_by(Attachment.created_at, Attachment.file_name, Attachment.id)
    )
    return attachments.all()


async def get_attachment(
    context: WorkspaceContext, booking: Booking, attachment_id: UUID
) -> Attachment:
    attachment = await context.session.get(Attachment, attachment_id)
    if attachment is None or attachment.booking_id != booking.id:
        raise NotFoundError(f"attachment {attachment_id} does not exist on booking {booking.id}")
    return attachment


async def get_editable_booking(context: WorkspaceContext, booking_id: UUID) -> Booking:
    booking = await get_booking(context, booking_id)
    require_permission(can_edit_booking(context.member, booking), "change this booking's files")
    return booking


def build_attachment(context: WorkspaceContext, booking: Booking, file: UploadFile) -> Attachment:
    file_name = clean_file_name(file.filename)
    return Attachment(
        id=uuid4(),
        workspace_id=context.workspace.id,
        booking_id=booking.id,
        file_name=file_name,
        content_type=choose_content_type(file.content_type, file_name),
        size_bytes=check_file_size(file),
        created_by=context.member.id,
        created_at=context.now,
    )


async def check_quotas(context: WorkspaceContext, attachment: Attachment) -> None:
    usage = await context.session.execute(
        select(
            func.count().filter(Attachment.booking_id == attachment.booking_id),
            func.coalesce(func.sum(Attachment.size_bytes), 0),
        ).where(Attachment.workspace_id == context.workspace.id)
    )
    attachment_count, stored_bytes = usage.one()
    if attachment_count >= MAX_ATTACHMENTS_PER_BOOKING:
        raise InvalidFieldError(
            "bookingId", f"A booking has at most {MAX_ATTACHMENTS_PER_BOOKING} attachments"
        )
    if stored_bytes + attachment.size_bytes > MAX_WORKSPACE_BYTES:
        raise PayloadTooLargeError(
            f"A workspace stores at most {MAX_WORKSPACE_BYTES // 1024**3} GiB of attachments"
        )


async def insert_attachment(context: WorkspaceContext, attachment: Attachment) -> None:
    """`context` holds the workspace lock."""
    booking = await get_editable_booking(context, attachment.booking_id)
    await check_quotas(context, attachment)
    context.session.add(attachment)
    stamp_row(context, booking)
    change = FieldChange(field="fileName", old_value=None, new_value=attachment.file_name)
    record_history(context, booking, "attachment_added", [change])
    await context.session.flush()


async def add_attachment(
    context: WorkspaceContext,
    user_id: UUID,
    booking_id: UUID,
    file: UploadFile,
    upload_directory: Path,
) -> Attachment:
    """Takes the workspace lock only after the file is on disk."""
    session = context.session
    attachment = build_attachment(context, await get_editable_booking(context, booking_id), file)
    path = get_file_path(upload_directory, attachment)
    # Returns the connection to the pool, and discards the rows that were read without the lock.
    await session.reset()
    try:
        await write_file(path, file)
        context = await load_write_context(session, context.workspace.id, user_id, context.now)
        await insert_attachment(context, attachment)
    except BaseException:
        await remove_file(path)
        raise
    return attachment


async def delete_attachment(
    context: WorkspaceContext, booking_id: UUID, attachment_id: UUID, upload_directory: Path
) -> None:
    booking = await get_editable_booking(context, booking_id)
    attachment = await get_attachment(context, booking, attachment_id)
    await context.session.delete(attachment)
    stamp_row(context, booking)
    change = FieldChange(field="fileName", old_value=attachment.file_name, new_value=None)
    record_history(context, booking, "attachment_removed", [change])
    await context.session.commit()
    await remove_file(get_file_path(upload_directory, attachment))
