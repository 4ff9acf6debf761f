"""Every router of the API, in the order in which paths are matched."""

from hallday.activity.router import router as activity_router
from hallday.assignments.router import router as assignments_router
from hallday.attachments.router import router as attachments_router
from hallday.auth.router import router as auth_router
from hallday.balances.router import router as balances_router
from hallday.blocks.router import router as blocks_router
from hallday.bookings.router import router as bookings_router
from hallday.calendar_feeds.router import public_router as public_calendar_feeds_router
from hallday.calendar_feeds.router import router as calendar_feeds_router
from hallday.clients.router import router as clients_router
from hallday.event_types.router import router as event_types_router
from hallday.exports.router import router as exports_router
from hallday.health.router import router as health_router
from hallday.history.router import router as history_router
from hallday.imports.router import router as imports_router
from hallday.invites.router import router as invites_router
from hallday.members.router import router as members_router
from hallday.reminders.router import account_router as account_reminders_router
from hallday.reminders.router import router as reminders_router
from hallday.reports.router import router as reports_router
from hallday.revision_stream.router import router as revision_stream_router
from hallday.search.router import router as search_router
from hallday.series.router import router as series_router
from hallday.spaces.router import router as spaces_router
from hallday.sync.router import router as sync_router
from hallday.turnaround.router import router as turnaround_router
from hallday.users.router import router as users_router
from hallday.workers.router import router as workers_router
from hallday.workspaces.router import router as workspaces_router

ROUTERS = [
    health_router,
    sync_router,
    revision_stream_router,
    search_router,  # Before /bookings/{bookingId}, which would also match /bookings/search.
    bookings_router,
    balances_router,
    clients_router,
    history_router,
    blocks_router,
    series_router,
    turnaround_router,
    reminders_router,
    account_reminders_router,
    spaces_router,
    event_types_router,
    workers_router,
    assignments_router,
    members_router,
    invites_router,
    workspaces_router,
    auth_router,
    users_router,
    attachments_router,
    reports_router,
    activity_router,
    imports_router,
    exports_router,
    calendar_feeds_router,
    public_calendar_feeds_router,
]
