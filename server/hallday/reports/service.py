from datetime import date
from zoneinfo import ZoneInfo

from dateutil.rrule import MONTHLY, rrule
from sqlalchemy import ARRAY, extract, func, literal, select

from hallday.balances.service import DUE_AMOUNT, HAS_UNRECORDED_PAYMENT, IS_CANCELLED
from hallday.bookings.models import Booking
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.reports.schemas import ReportRowResponse
from hallday.spaces.models import Space
from hallday.time_range import TimeRange
from hallday.wall_time import get_day_start
from hallday.workspaces.context import WorkspaceContext

DURATION_MINUTES = extract("epoch", Booking.end - Booking.start) / 60
SPACE_SORT_INDEX = select(Space.sort_index).where(Space.id == Booking.space_id).scalar_subquery()

TOTALS = [
    func.coalesce(aggregate, 0).label(name)
    for name, aggregate in {
        "booking_count": func.count().filter(~IS_CANCELLED),
        "booked_minutes": func.sum(DURATION_MINUTES).filter(~IS_CANCELLED),
        "guest_count": func.sum(Booking.guest_count).filter(~IS_CANCELLED),
        "received_amount": func.sum(Booking.paid_amount).filter(~IS_CANCELLED),
        "due_amount": func.sum(DUE_AMOUNT).filter(~IS_CANCELLED),
        "cancelled_count": func.count().filter(IS_CANCELLED),
        "cancelled_received_amount": func.sum(Booking.paid_amount).filter(IS_CANCELLED),
        "unrecorded_payment_count": func.count().filter(HAS_UNRECORDED_PAYMENT),
    }.items()
]


def list_months(time_range: TimeRange, zone: ZoneInfo) -> list[date]:
    """Return the first day of each month that `time_range` touches in `zone`."""
    first_month = time_range.start.astimezone(zone).date().replace(day=1)
    last_date = time_range.end.astimezone(zone).date()
    return [month.date() for month in rrule(MONTHLY, dtstart=first_month, until=last_date)]


async def build_report(context: WorkspaceContext, time_range: TimeRange) -> list[ReportRowResponse]:
    require_permission(can_manage_workspace(context.member), "see reports")
    # Month boundaries are computed here because PostgreSQL's zone database may lack the zone.
    zone = context.workspace.zone
    months = list_months(time_range, zone)
    month_starts = [get_day_start(month, zone) for month in months]
    month_index = (
        func.width_bucket(Booking.start, literal(month_starts, ARRAY(Booking.start.type))) - 1
    )
    rows = await context.session.execute(
        select(month_index.label("month_index"), Booking.space_id, *TOTALS)
        .where(
            Booking.workspace_id == context.workspace.id,
            Booking.deleted_at.is_(None),
            Booking.start >= time_range.start,
            Booking.start < time_range.end,
        )
        .group_by("month_index", Booking.space_id)
        .order_by("month_index", SPACE_SORT_INDEX)
    )
    return [
        ReportRowResponse.model_validate({**row, "month": f"{months[row['month_index']]:%Y-%m}"})
        for row in rows.mappings()
    ]
