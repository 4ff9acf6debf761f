"""Clients have no table: a client is the bookings whose names are equal after folding."""

from datetime import UTC, datetime
from typing import Any

from sqlalchemy import ColumnElement, Label, Subquery, Text, func, select
from sqlalchemy.orm import InstrumentedAttribute

from hallday.bookings.models import Booking
from hallday.bookings.schemas import BookingResponse
from hallday.clients.schemas import ClientResponse
from hallday.paging import Page
from hallday.search.filters import build_substring_pattern
from hallday.search.models import CLIENT_KEY, SEARCH_TEXT
from hallday.search.planning import force_custom_plans
from hallday.search.service import list_matching_bookings
from hallday.workspaces.context import WorkspaceContext

MAX_SUGGESTION_COUNT = 8
# Bounds the work for the first letters of a name, which match much of a long history.
MAX_RANKED_BOOKING_COUNT = 1000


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


def select_ranked_clients(query: str, is_visible: ColumnElement[bool]) -> Subquery:
    pattern = build_substring_pattern(query)
    matches = (
        select(CLIENT_KEY, Booking.created_at)
        # The search text contains the name, and has the index.
        .where(
            is_visible,
            SEARCH_TEXT.like(pattern),
            func.strpos(CLIENT_KEY, func.fold_text(query)) > 0,
        )
        # Always true, but the index on `start` serves only a query that compares it.
        .where(Booking.start > datetime.fromtimestamp(0, UTC))
        .order_by(Booking.start.desc())
        .limit(MAX_RANKED_BOOKING_COUNT)
        .subquery()
    )
    key = matches.c.client_key
    is_prefix_match = func.strpos(" " + key, " " + func.fold_text(query, type_=Text)) > 0
    rank = func.row_number().over(
        order_by=(is_prefix_match.desc(), func.max(matches.c.created_at).desc(), key)
    )
    return (
        select(key, rank.label("rank"))
        .group_by(key)
        .order_by("rank")
        .limit(MAX_SUGGESTION_COUNT)
        .subquery()
    )


async def suggest_clients(context: WorkspaceContext, query: str) -> list[ClientResponse]:
    is_visible = (Booking.workspace_id == context.workspace.id) & Booking.deleted_at.is_(None)
    clients = select_ranked_clients(query, is_visible)
    is_client_booking = is_visible & (clients.c.client_key == CLIENT_KEY)
    statement = (
        select(
            select_latest_value(Booking.client_name, is_client_booking),
            select_latest_value(Booking.client_phone, is_client_booking),
            select_latest_value(Booking.client_email, is_client_booking),
            select(func.count(Booking.id)).where(is_client_booking).label("booking_count"),
        )
        .select_from(clients)
        .order_by(clients.c.rank)
    )
    async with force_custom_plans(context.session):
        rows = await context.session.execute(statement)
    return [ClientResponse.model_validate(row) for row in rows]


async def list_client_bookings(
    context: WorkspaceContext, client_name: str, page: Page
) -> list[BookingResponse]:
    return await list_matching_bookings(context, func.fold_text(client_name) == CLIENT_KEY, page)
