"""A weekly demo series, confirmed and paid for the whole term."""

from datetime import date

from dateutil.relativedelta import TH, relativedelta

from dev.demo.events import WEEKLY_CLUB
from dev.demo.steps import build_booking_fields, run_step
from hallday.bookings.queries import get_booking
from hallday.series.creation import create_series
from hallday.series.schemas import Recurrence, SeriesCreate
from hallday.workspaces.context import WorkspaceContext


async def create_demo_series(context: WorkspaceContext, today: date) -> None:
    first_date = today + relativedelta(weeks=-4, weekday=TH)
    first_booking = await build_booking_fields(context, WEEKLY_CLUB, first_date)
    fields = SeriesCreate(
        **first_booking.model_dump(),
        recurrence=Recurrence(frequency="weekly", occurrence_count=14),
        skipped_dates=[today],
    )
    for occurrence in (await create_series(context, fields)).bookings:
        booking = await get_booking(context, occurrence.id)
        await run_step(context, booking, "confirm")
        await run_step(context, booking, "pay")
