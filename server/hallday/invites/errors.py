from hallday.errors import ApiError


class UnusableInviteError(ApiError):
    """A join that fails with one of these counts against the wrong-code rate limits."""


class InviteNotFoundError(UnusableInviteError):
    status_code = 404
    code = "invite_not_found"


class InviteExpiredError(UnusableInviteError):
    status_code = 410
    code = "invite_expired"


class InviteUsedError(UnusableInviteError):
    status_code = 410
    code = "invite_used"
