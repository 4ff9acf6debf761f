from hallday.schemas import ResponseModel


class ClientResponse(ResponseModel):
    """Each detail comes from the most recently created booking that has it."""

    client_name: str
    client_phone: str | None
    client_email: str | None
    booking_count: int
