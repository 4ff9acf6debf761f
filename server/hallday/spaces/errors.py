from hallday.errors import ApiError


class LastActiveSpaceError(ApiError):
    status_code = 409
    code = "last_active_space"
