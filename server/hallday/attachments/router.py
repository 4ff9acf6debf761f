from typing import Annotated
from uuid import UUID

from fastapi import Path, UploadFile
from fastapi.responses import FileResponse

from hallday.attachments import service
from hallday.attachments.schemas import AttachmentResponse
from hallday.attachments.storage import check_file_is_readable, get_file_path
from hallday.auth.dependencies import CurrentUser
from hallday.bookings.dependencies import BookingId
from hallday.bookings.queries import get_booking
from hallday.dependencies import AppServices
from hallday.downloads import DOWNLOAD_HEADERS, DOWNLOAD_RESPONSES
from hallday.uploads import create_upload_router
from hallday.workspaces.dependencies import ReadContext, WriteContext

AttachmentId = Annotated[UUID, Path(alias="attachmentId")]

router = create_upload_router("attachments")


@router.get("/bookings/{bookingId}/attachments")
async def list_attachments(booking_id: BookingId, context: ReadContext) -> list[AttachmentResponse]:
    """List a booking's attachments, oldest first."""
    attachments = await service.list_attachments(context, await get_booking(context, booking_id))
    return [AttachmentResponse.model_validate(attachment) for attachment in attachments]


@router.post("/bookings/{bookingId}/attachments", status_code=201)
async def add_attachment(
    booking_id: BookingId,
    file: UploadFile,
    user: CurrentUser,
    context: ReadContext,
    services: AppServices,
) -> AttachmentResponse:
    """Attach a file of up to 20 MiB.

    A booking's 51st file is a 422 that names `bookingId`. Past 5 GiB in the workspace, it is a 413.
    """
    attachment = await service.add_attachment(
        context, user.id, booking_id, file, services.settings.upload_directory
    )
    return AttachmentResponse.model_validate(attachment)


@router.get(
    "/bookings/{bookingId}/attachments/{attachmentId}",
    response_class=FileResponse,
    responses=DOWNLOAD_RESPONSES,
)
async def download_attachment(
    booking_id: BookingId, attachment_id: AttachmentId, context: ReadContext, services: AppServices
) -> FileResponse:
    booking = await get_booking(context, booking_id)
    attachment = await service.get_attachment(context, booking, attachment_id)
    path = get_file_path(services.settings.upload_directory, attachment)
    await check_file_is_readable(path)
    return FileResponse(
        path,
        headers=DOWNLOAD_HEADERS,
        media_type=attachment.content_type,
        filename=attachment.file_name,
    )


@router.delete("/bookings/{bookingId}/attachments/{attachmentId}", status_code=204)
async def delete_attachment(
    booking_id: BookingId, attachment_id: AttachmentId, context: WriteContext, services: AppServices
) -> None:
    await service.delete_attachment(
        context, booking_id, attachment_id, services.settings.upload_directory
    )
