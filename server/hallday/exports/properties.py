"""The iCalendar extension properties that export writes and import reads."""

GUEST_COUNT_PROPERTY = "X-HALLDAY-GUEST-COUNT"
