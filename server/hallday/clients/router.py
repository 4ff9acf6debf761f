from typing import Annotated

from fastapi import Query

from hallday.bookings.schemas import BookingResponse
from hallday.clients import service
from hallday.clients.schemas import ClientResponse
from hallday.fields import Name
from hallday.paging import RequestedPage
from hallday.workspaces.dependencies import ReadContext, create_workspace_router

router = create_workspace_router("clients")


@router.get("/clients")
async def suggest_clients(query: Name, context: ReadContext) -> list[ClientResponse]:
    """List up to eight clients whose name contains `query`.

    Names with a word that starts with `query` come first, then the most recently booked.
    """
    return await service.suggest_clients(context, query)


@router.get("/clients/bookings")
async def list_client_bookings(
    client_name: Annotated[Name, Query(alias="clientName")],
    context: ReadContext,
    page: RequestedPage,
) -> list[BookingResponse]:
    """List the bookings whose whole client name is `clientName`, in the order of a search.

    Case, accents and spacing are ignored.
    """
    return await service.list_client_bookings(context, client_name, page)
