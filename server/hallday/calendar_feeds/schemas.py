from hallday.schemas import ResponseModel


class CalendarFeedResponse(ResponseModel):
    url: str


class CalendarFeedStatusResponse(ResponseModel):
    """`url` is null while the caller's link is off."""

    url: str | None
