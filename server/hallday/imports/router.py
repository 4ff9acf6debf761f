from typing import Annotated

from fastapi import Form

from hallday.auth.dependencies import CurrentUser
from hallday.errors import ValidationErrorResponse
from hallday.imports import service
from hallday.imports.schemas import ImportErrorResponse, ImportRequest, ImportResponse
from hallday.search.index_merge import MERGE_INDEX_AFTER_RESPONSE
from hallday.uploads import create_upload_router
from hallday.workspaces.dependencies import ReadContext

router = create_upload_router("imports")


@router.post(
    "/imports",
    responses={422: {"model": ImportErrorResponse | ValidationErrorResponse}},
    dependencies=[MERGE_INDEX_AFTER_RESPONSE],
)
async def import_bookings(
    request: Annotated[ImportRequest, Form(media_type="multipart/form-data")],
    user: CurrentUser,
    context: ReadContext,
) -> ImportResponse:
    """Check each row of a CSV, XLSX or ICS file, and save the ready rows in one transaction.

    An unreadable file is a 422 that names `file`. Past 20 MiB or 20,000 rows, it is a 413.
    """
    return await service.import_file(context, user.id, request)
