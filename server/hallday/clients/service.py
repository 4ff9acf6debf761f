"""Clients have no table: a client is the bookings whose names are equal after folding."""

from typing import Any

from sqlalchemy import ColumnElement, Label, Text, func, select
from sqlalchemy.orm import InstrumentedAttribute

from hallday.bookings.models import Booking
from hallday.bookings.schemas import BookingResponse
from hallday.clients.schemas import ClientResponse
from hallday.paging import Page
from hallday.search.filters import build_words_filter
from hallday.search.models import CLIENT_KEY, SEARCH_TEXT
from hallday.search.service import list_matching_bookings
from hallday.workspaces.context import WorkspaceContext

MAX_SUGGESTION_COUNT = 8


def select_latest_value(
    column: InstrumentedAttribute[Any], condition: ColumnElement[bool]
) -> Label[Any]:
    return (
        select(column)
        .where(condition, column.is_not(None))
        .order_by(Booking.created_at.desc(), Booking.start.desc())
        .limit(1)
        .label(column.key)
    )


async def suggest_clients(context: WorkspaceContext, query: str) -> list[ClientResponse]:
    is_visible = (Booking.workspace_id == context.workspace.id) & Booking.deleted_at.is_(None)
    is_prefix_match = func.strpos(" " + CLIENT_KEY, " " + func.fold_text(query, type_=Text)) > 0
    rank = func.row_number().over(
        order_by=(is_prefix_match.desc(), func.max(Booking.created_at).desc(), CLIENT_KEY)
    )
    clients = (
        select(CLIENT_KEY, func.count().label("booking_count"), rank.label("rank"))
        # The search text contains the name, and has the index.
        .where(
            is_visible,
            build_words_filter(SEARCH_TEXT, query),
            build_words_filter(CLIENT_KEY, query),
        )
        .group_by(CLIENT_KEY)
        .order_by("rank")
        .limit(MAX_SUGGESTION_COUNT)
        .subquery()
    )
    is_client_booking = is_visible & (clients.c.client_key == CLIENT_KEY)
    rows = await context.session.execute(
        select(
            select_latest_value(Booking.client_name, is_client_booking),
            select_latest_value(Booking.client_phone, is_client_booking),
            select_latest_value(Booking.client_email, is_client_booking),
            clients.c.booking_count,
        ).order_by(clients.c.rank)
    )
    return [ClientResponse.model_validate(row) for row in rows]


async def list_client_bookings(
    context: WorkspaceContext, client_name: str, page: Page
) -> list[BookingResponse]:
    return await list_matching_bookings(context, func.fold_text(client_name) == CLIENT_KEY, page)
