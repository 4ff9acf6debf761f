from hallday.errors import ApiError


class OwnershipTransferRequiredError(ApiError):
    """The request would leave a workspace without its owner."""

    status_code = 409
    code = "ownership_transfer_required"
