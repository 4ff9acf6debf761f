"""Files on today's wedding."""

import io
from pathlib import Path

from fastapi import UploadFile
from openpyxl import Workbook
from starlette.datastructures import Headers

from dev.demo.events import TODAY_EVENTS
from hallday.attachments.service import build_attachment, insert_attachment
from hallday.attachments.storage import get_file_path, write_file
from hallday.bookings.models import Booking
from hallday.exports.router import MEDIA_TYPES
from hallday.workspaces.context import WorkspaceContext, list_rows

MENU = """Amara & Tom

Starter: charred leek tart with hazelnuts
Main: jollof rice with roast chicken, or stuffed peppers (12 vegan)
Dessert: lemon and elderflower cake
"""
TABLE_COUNT = 16


def build_seating_plan(guest_count: int) -> bytes:
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Seating")
    sheet.append(["Table", "Guests"])
    for table_number in range(1, TABLE_COUNT + 1):
        sheet.append([table_number, guest_count // TABLE_COUNT])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


async def create_demo_attachments(context: WorkspaceContext, upload_directory: Path) -> None:
    [event] = (event for event in TODAY_EVENTS if event.event_type_name == "Wedding")
    [wedding] = await list_rows(context, Booking, Booking.client_name == event.client_name)
    for name, media_type, content in (
        ("Menu.txt", "text/plain", MENU.encode()),
        ("Seating plan.xlsx", MEDIA_TYPES["xlsx"], build_seating_plan(wedding.guest_count)),
    ):
        headers = Headers({"content-type": media_type})
        file = UploadFile(io.BytesIO(content), size=len(content), filename=name, headers=headers)
        attachment = build_attachment(context, wedding, file)
        await write_file(get_file_path(upload_directory, attachment), file)
        await insert_attachment(context, attachment)
