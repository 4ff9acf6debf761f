from typing import Annotated

from fastapi import Query

from hallday.activity import service
from hallday.activity.schemas import ActivityEntryResponse
from hallday.paging import DEFAULT_PAGE_SIZE, PageSize
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

MAX_SEQUENCE_NUMBER = 2**53 - 1

router = create_workspace_router("activity")


@router.get("/activity")
async def list_activity(
    context: ReadContext,
    limit: PageSize = DEFAULT_PAGE_SIZE,
    before: Annotated[int | None, Query(ge=1, le=MAX_SEQUENCE_NUMBER)] = None,
) -> list[ActivityEntryResponse]:
    """List the history of all bookings, deleted ones included, newest first.

    For the next page, pass the last entry's `sequenceNumber` as `before`.
    A page shorter than `limit` is the last.
    """
    return await service.list_activity(context, limit, before)
