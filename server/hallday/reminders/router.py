from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from hallday.auth.dependencies import CurrentUser
from hallday.dependencies import DatabaseSession
from hallday.errors import describe_errors
from hallday.reminders import queries, service
from hallday.reminders.models import Reminder
from hallday.reminders.schemas import ReminderCreate, ReminderResponse, ReminderUpdate
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

ReminderId = Annotated[UUID, Path(alias="reminderId")]
DoneOffset = Annotated[
    int,
    Query(
        alias="doneOffset",
        ge=0,
        le=1_000_000,
        description=(
            f"A list holds every open reminder and the {queries.DONE_PAGE_SIZE} most recently"
            " completed ones, after skipping this many completed ones."
        ),
    ),
]

# Reminders are not shared data, so their writes take `ReadContext`, without the workspace lock.
router = create_workspace_router("reminders")
account_router = APIRouter(tags=["reminders"], responses=describe_errors(401))


@account_router.get("/me/reminders")
async def list_account_reminders(
    user: CurrentUser, session: DatabaseSession, done_offset: DoneOffset = 0
) -> list[ReminderResponse]:
    """List the caller's reminders in every workspace of which they are an active member."""
    return await queries.list_reminders(session, user.id, done_offset)


@router.get("/reminders")
async def list_reminders(
    user: CurrentUser, context: ReadContext, done_offset: DoneOffset = 0
) -> list[ReminderResponse]:
    """List the caller's reminders in this workspace, by due time."""
    is_in_workspace = Reminder.workspace_id == context.workspace.id
    return await queries.list_reminders(context.session, user.id, done_offset, is_in_workspace)


@router.post("/reminders", status_code=201)
async def create_reminder(body: ReminderCreate, context: ReadContext) -> ReminderResponse:
    """Create a reminder. A repeat with the same `id` returns the stored reminder.

    If the booking has been deleted, the reminder is saved and its `bookingId` is null.
    """
    return await service.create_reminder(context, body)


@router.patch("/reminders/{reminderId}")
async def update_reminder(
    reminder_id: ReminderId, body: ReminderUpdate, context: ReadContext
) -> ReminderResponse:
    return await service.update_reminder(context, reminder_id, body)


@router.delete("/reminders/{reminderId}", status_code=204)
async def delete_reminder(reminder_id: ReminderId, context: ReadContext) -> None:
    """Delete a reminder. A repeat also returns 204."""
    await service.delete_reminder(context, reminder_id)
