import asyncio
from uuid import UUID

from hallday.event_types.models import EventType
from hallday.imports.classification import classify_drafts
from hallday.imports.drafts import Draft
from hallday.imports.event_types import EventTypeIndex
from hallday.imports.insertion import insert_bookings
from hallday.imports.parsing import ParsedFile, parse_table
from hallday.imports.readers.file_reader import read_file
from hallday.imports.responses import build_response
from hallday.imports.schemas import ImportRequest, ImportResponse
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.spaces.service import list_spaces
from hallday.sync.revisions import add_row
from hallday.uploads import check_file_size
from hallday.workspaces.context import (
    WorkspaceContext,
    list_rows,
    load_read_context,
    load_write_context,
)


async def parse_upload(context: WorkspaceContext, request: ImportRequest) -> ParsedFile:
    """Holds no lock, and no pooled connection."""
    check_file_size(request.file)
    spaces = await list_spaces(context)
    await context.session.reset()
    today = context.now.astimezone(context.workspace.zone).date()
    table = await read_file(await request.file.read(), request.sheet_name, today)
    return await asyncio.to_thread(parse_table, context, table, spaces, request)


async def import_file(
    context: WorkspaceContext, user_id: UUID, request: ImportRequest
) -> ImportResponse:
    require_permission(can_manage_workspace(context.member), "import bookings")
    file = await parse_upload(context, request)

    load_context = load_read_context if request.dry_run else load_write_context
    context = await load_context(context.session, context.workspace.id, user_id, context.now)
    # The caller's role may have changed while the file was parsed.
    require_permission(can_manage_workspace(context.member), "import bookings")
    drafts = [result for result in file.results if isinstance(result, Draft)]
    event_types = EventTypeIndex(await list_rows(context, EventType))
    await classify_drafts(context, drafts, event_types)

    created_count = 0
    if not request.dry_run:
        for event_type in event_types.new_types.values():
            add_row(context, event_type)
        await context.session.flush()
        bookings = [draft.booking for draft in drafts if draft.status == "ready"]
        await insert_bookings(context, bookings)
        created_count = len(bookings)
    # Releases the lock before the response is built.
    await context.session.commit()
    return await asyncio.to_thread(build_response, file, created_count)
