"""Errors that the API reports, and their JSON shape."""

from typing import Any, ClassVar, Literal

from hallday.schemas import ResponseModel

ErrorCode = Literal[
    "bad_request",
    "invalid_code",
    "unauthorized",
    "forbidden",
    "not_found",
    "workspace_not_found",
    "method_not_allowed",
    "schedule_conflict",
    "version_mismatch",
    "invalid_transition",
    "limit_reached",
    "last_active_space",
    "ownership_transfer_required",
    "invite_not_found",
    "invite_expired",
    "invite_used",
    "snapshot_required",
    "payload_too_large",
    "validation_failed",
    "rate_limited",
    "internal_error",
    "service_unavailable",
]


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str


class FieldError(ResponseModel):
    field: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    field_errors: list[FieldError]


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that documents `status_codes` in the OpenAPI file."""
    return {
        status_code: {"model": ValidationErrorResponse if status_code == 422 else ErrorResponse}
        for status_code in status_codes
    }


class ApiError(Exception):
    """Raising one rolls the request's transaction back and sends `build_body()`."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=self.message)


class InvalidCodeError(ApiError):
    status_code = 400
    code = "invalid_code"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class WorkspaceNotFoundError(ApiError):
    status_code = 404
    code = "workspace_not_found"


class VersionMismatchError(ApiError):
    status_code = 409
    code = "version_mismatch"


class InvalidTransitionError(ApiError):
    status_code = 409
    code = "invalid_transition"


class LimitReachedError(ApiError):
    status_code = 409
    code = "limit_reached"


class SnapshotRequiredError(ApiError):
    status_code = 410
    code = "snapshot_required"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidFieldError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, field: str, message: str) -> None:
        super().__init__(message)
        self.field = field

    def build_body(self) -> ValidationErrorResponse:
        return ValidationErrorResponse(
            code=self.code,
            message=self.message,
            field_errors=[FieldError(field=self.field, message=self.message)],
        )


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
