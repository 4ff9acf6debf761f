"""Who may call each route of a workspace. A new route needs an entry here."""

from tests.access.route_case import RouteCase
from tests.access.scenario import WEEKLY_TWICE
from tests.support.attachments import PDF_CONTENT
from tests.support.factories import JUNE, build_instant
from tests.support.imports import build_csv

OWNER = {"owner"}
MANAGERS = OWNER | {"manager"}
CAN_BOOK = MANAGERS | {"booking_staff", "booking_and_payment_staff"}
CAN_EDIT_PAYMENTS = MANAGERS | {"payment_staff", "booking_and_payment_staff"}
MEMBERS = CAN_BOOK | CAN_EDIT_PAYMENTS | {"staff"}
# For the bookings that `booking_staff` created.
MANAGERS_AND_CREATOR = MANAGERS | {"booking_staff"}

STAFF_BOOKING = {"bookingId": "staffBookingId"}
VERSION_1 = {"version": 1}
VERSION_2 = {"version": 2}
NEW_NAME = {"name": "Terrace"}
NEW_NOTES = VERSION_1 | {"notes": "Nut-free cake"}
NEW_PRICE = {"totalPrice": "900"}
NEW_BOOKING = {
    "spaceId": "$spaceId",
    "start": build_instant("14:00"),
    "end": build_instant("16:00"),
    "clientName": "Priya Nair",
    "guestCount": 30,
}
NEW_SERIES = NEW_BOOKING | {"recurrence": WEEKLY_TWICE}
NEW_BLOCK = {"startDate": "2027-06-28", "endDate": "2027-06-28", "reason": "Closed"}
NEW_ASSIGNMENT = {"workerId": "$workerId"}

CALENDAR_CASES = [
    RouteCase("GET W/snapshot", MEMBERS),
    RouteCase("GET W/changes", MEMBERS, query={"since": 1}),
    RouteCase("GET W/bookings", MEMBERS, query=JUNE),
    RouteCase("GET W/bookings/search", MEMBERS, query={"query": "Priya"}),
    RouteCase("GET W/bookings/{bookingId}", MEMBERS),
    RouteCase("GET W/bookings/{bookingId}/history", MEMBERS),
    RouteCase("GET W/due-balances", MEMBERS, query={"before": JUNE["to"]}),
    RouteCase("GET W/clients", MEMBERS, query={"query": "Priya"}),
    RouteCase("GET W/clients/bookings", MEMBERS, query={"clientName": "Priya Nair"}),
    RouteCase("GET W/blocks", MEMBERS, query=JUNE),
    RouteCase("POST W/blocks", MANAGERS, NEW_BLOCK),
    RouteCase("DELETE W/blocks/{blockId}", MANAGERS),
    RouteCase("DELETE W/blocks/{blockId}/dates/{date}", MANAGERS),
]

# Staff may send these only for a booking that they created, and only while they may book.
EDIT_BODY_BY_ROUTE = {
    "PATCH W/bookings/{bookingId}": NEW_NOTES,
    "PATCH W/bookings/{bookingId}/following": NEW_NOTES,
    "POST W/bookings/{bookingId}/confirm": VERSION_1,
    "POST W/bookings/{bookingId}/cancel": VERSION_1,
    "POST W/bookings/{bookingId}/following/cancel": VERSION_1,
}

BOOKING_CASES = [
    RouteCase("POST W/bookings", CAN_BOOK, NEW_BOOKING, aliases={"id": "bookingId"}),
    RouteCase("POST W/booking-series", CAN_BOOK, NEW_SERIES, aliases={"id": "seriesId"}),
    *(RouteCase(route, MANAGERS, body) for route, body in EDIT_BODY_BY_ROUTE.items()),
    *(
        RouteCase(route, MANAGERS_AND_CREATOR, body, aliases=STAFF_BOOKING)
        for route, body in EDIT_BODY_BY_ROUTE.items()
    ),
    RouteCase(
        "POST W/bookings/{bookingId}/restore",
        MANAGERS_AND_CREATOR,
        VERSION_2,
        aliases={"bookingId": "cancelledStaffBookingId"},
    ),
    RouteCase("DELETE W/bookings/{bookingId}", MANAGERS, query=VERSION_1, aliases=STAFF_BOOKING),
    RouteCase(
        "POST W/bookings/{bookingId}/undelete",
        MANAGERS,
        VERSION_1,
        aliases={"bookingId": "deletedStaffBookingId"},
    ),
]

PAYMENT_CASES = [
    RouteCase("POST W/bookings", CAN_BOOK & CAN_EDIT_PAYMENTS, NEW_BOOKING | NEW_PRICE),
    RouteCase("POST W/booking-series", CAN_BOOK & CAN_EDIT_PAYMENTS, NEW_SERIES | NEW_PRICE),
    RouteCase("PATCH W/bookings/{bookingId}", CAN_EDIT_PAYMENTS, VERSION_1 | NEW_PRICE),
    RouteCase("PATCH W/bookings/{bookingId}/following", CAN_EDIT_PAYMENTS, VERSION_1 | NEW_PRICE),
    RouteCase("POST W/bookings/{bookingId}/mark-deposit-paid", CAN_EDIT_PAYMENTS, VERSION_1),
    RouteCase(
        "POST W/bookings/{bookingId}/mark-deposit-paid", MANAGERS, VERSION_1 | {"alsoConfirm": True}
    ),
    RouteCase("POST W/bookings/{bookingId}/mark-paid", CAN_EDIT_PAYMENTS, VERSION_1),
    RouteCase(
        "POST W/bookings/{bookingId}/undo-payment",
        CAN_EDIT_PAYMENTS,
        VERSION_2,
        aliases={"bookingId": "paidBookingId"},
    ),
]

FILE_CASES = [
    RouteCase("GET W/bookings/{bookingId}/attachments", MEMBERS),
    RouteCase(
        "POST W/bookings/{bookingId}/attachments",
        MANAGERS_AND_CREATOR,
        files={"file": ("Menu.pdf", PDF_CONTENT)},
        aliases=STAFF_BOOKING,
    ),
    RouteCase(
        "GET W/bookings/{bookingId}/attachments/{attachmentId}", MEMBERS, aliases=STAFF_BOOKING
    ),
    RouteCase(
        "DELETE W/bookings/{bookingId}/attachments/{attachmentId}",
        MANAGERS_AND_CREATOR,
        aliases=STAFF_BOOKING,
    ),
    RouteCase(
        "POST W/imports", MANAGERS, {"dryRun": False}, files={"file": ("June.csv", build_csv({}))}
    ),
    RouteCase("GET W/exports", MANAGERS, query=JUNE | {"format": "csv"}),
    RouteCase("GET W/calendar-feed", MANAGERS),
    RouteCase("POST W/calendar-feed", MANAGERS),
    RouteCase("DELETE W/calendar-feed", MANAGERS),
]

# The scenario's reminder is the owner's. For everyone else it does not exist.
REMINDER_CASES = [
    RouteCase("GET W/reminders", MEMBERS),
    RouteCase(
        "POST W/reminders",
        MEMBERS,
        {"title": "Call Priya", "dueAt": build_instant("10:00")},
        aliases={"id": "reminderId"},
    ),
    RouteCase("PATCH W/reminders/{reminderId}", OWNER, {"done": True}, refusal=(404, "not_found")),
    RouteCase("DELETE W/reminders/{reminderId}", OWNER, refusal=(404, "not_found")),
]

PERSONNEL_CASES = [
    RouteCase("GET W/workers", MEMBERS),
    RouteCase("POST W/workers", MANAGERS, NEW_NAME, aliases={"id": "workerId"}),
    RouteCase("PATCH W/workers/{workerId}", MANAGERS, NEW_NAME),
    RouteCase("DELETE W/workers/{workerId}", MANAGERS),
    RouteCase("GET W/assignments", MEMBERS),
    RouteCase(
        "POST W/bookings/{bookingId}/assignments", MANAGERS, NEW_ASSIGNMENT, aliases=STAFF_BOOKING
    ),
    RouteCase(
        "PUT W/bookings/{bookingId}/assignments", MANAGERS, {"assignments": [NEW_ASSIGNMENT]}
    ),
    RouteCase("PATCH W/bookings/{bookingId}/assignments/{assignmentId}", MANAGERS, {"task": "Bar"}),
    RouteCase("DELETE W/bookings/{bookingId}/assignments/{assignmentId}", MANAGERS),
]

TEAM_CASES = [
    RouteCase("GET W/members", MEMBERS),
    RouteCase("PATCH W/members/{memberId}", OWNER, {"canBook": True}),
    # `memberId` names `staff`, who may leave.
    RouteCase("DELETE W/members/{memberId}", OWNER | {"staff"}),
    RouteCase("POST W/transfer-ownership", OWNER, {"memberId": "$memberId"}),
    RouteCase("POST /invites", OWNER, {"workspaceId": "$workspaceId", "role": "staff"}),
    RouteCase("GET W/invites", OWNER),
    RouteCase("DELETE W/invites/{code}", OWNER),
]

BUSINESS_CASES = [
    RouteCase("PATCH W", OWNER, NEW_NAME),
    RouteCase("DELETE W", OWNER),
    RouteCase("GET W/spaces", MEMBERS),
    RouteCase("POST W/spaces", OWNER, NEW_NAME, aliases={"id": "spaceId"}),
    RouteCase("PATCH W/spaces/{spaceId}", OWNER, NEW_NAME),
    RouteCase("GET W/spaces/{spaceId}/future-booking-count", MEMBERS),
    RouteCase("POST W/spaces/{spaceId}/apply-turnaround", OWNER, {}),
    RouteCase("GET W/event-types", MEMBERS),
    RouteCase("POST W/event-types", MANAGERS, NEW_NAME, aliases={"id": "eventTypeId"}),
    RouteCase("PATCH W/event-types/{eventTypeId}", MANAGERS, NEW_NAME),
    RouteCase("DELETE W/event-types/{eventTypeId}", MANAGERS),
    RouteCase("GET W/reports", MANAGERS, query=JUNE),
    RouteCase("GET W/activity", MANAGERS),
]

ROUTE_CASES = [
    *CALENDAR_CASES,
    *BOOKING_CASES,
    *PAYMENT_CASES,
    *FILE_CASES,
    *REMINDER_CASES,
    *PERSONNEL_CASES,
    *TEAM_CASES,
    *BUSINESS_CASES,
]

# Their requests name no workspace.
NON_WORKSPACE_PATHS = {
    "/health",
    "/auth/code",
    "/auth/verify",
    "/auth/sign-out",
    "/me",
    "/me/reminders",
    "/workspaces",
    "/invites/join",
    "/calendar-feeds/{token}.ics",
}
