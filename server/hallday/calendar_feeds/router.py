import asyncio

from fastapi import APIRouter, Request, Response

from hallday.calendar_feeds import service
from hallday.calendar_feeds.models import CalendarFeed
from hallday.calendar_feeds.schemas import CalendarFeedResponse, CalendarFeedStatusResponse
from hallday.calendar_feeds.tokens import FEED_PATH_PREFIX, decode_feed_token, encode_feed_token
from hallday.dependencies import AppServices, DatabaseSession
from hallday.downloads import DOWNLOAD_HEADERS, DOWNLOAD_RESPONSES
from hallday.errors import describe_errors
from hallday.exports.calendars import ICS_MEDIA_TYPE, write_ics
from hallday.members.permissions import can_manage_workspace, require_permission
from hallday.settings import Settings
from hallday.workspaces.dependencies import ReadContext, WriteContext, create_workspace_router

router = create_workspace_router("calendar feed")
public_router = APIRouter(tags=["calendar feed"], responses=describe_errors(404))


def build_feed_url(feed: CalendarFeed, request: Request, settings: Settings) -> str:
    base_url = (settings.public_url or str(request.base_url)).rstrip("/")
    return f"{base_url}{FEED_PATH_PREFIX}{encode_feed_token(feed.id, settings.secret_key)}.ics"


@router.get("/calendar-feed")
async def get_calendar_feed(
    request: Request, context: ReadContext, services: AppServices
) -> CalendarFeedStatusResponse:
    """Return the caller's link, so that it can be shared again."""
    require_permission(can_manage_workspace(context.member), "use a calendar feed")
    feed = await service.find_feed(context)
    url = build_feed_url(feed, request, services.settings) if feed else None
    return CalendarFeedStatusResponse(url=url)


@router.post("/calendar-feed", status_code=201)
async def create_calendar_feed(
    request: Request, context: WriteContext, services: AppServices
) -> CalendarFeedResponse:
    """Create a new link for the caller. Their previous link stops working."""
    require_permission(can_manage_workspace(context.member), "use a calendar feed")
    feed = await service.replace_feed(context)
    return CalendarFeedResponse(url=build_feed_url(feed, request, services.settings))


@router.delete("/calendar-feed", status_code=204)
async def delete_calendar_feed(context: WriteContext) -> None:
    require_permission(can_manage_workspace(context.member), "use a calendar feed")
    await service.revoke_feed(context.session, context.member)


@public_router.get(
    FEED_PATH_PREFIX + "{token}.ics", response_class=Response, responses=DOWNLOAD_RESPONSES
)
async def download_calendar_feed(
    token: str, session: DatabaseSession, services: AppServices
) -> Response:
    """Serve the bookings from 90 days ago onwards, without contact details, notes or money."""
    feed_id = decode_feed_token(token, services.settings.secret_key)
    data = await service.load_feed_data(session, feed_id, services.get_current_time())
    content = await asyncio.to_thread(write_ics, data, include_private_details=False)
    return Response(content, headers=DOWNLOAD_HEADERS, media_type=ICS_MEDIA_TYPE)
