"""Maps every exception to the `{code, message}` response shape."""

import logging
from collections.abc import Mapping
from typing import Any

import asyncpg
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from hallday.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    FieldError,
    InvalidFieldError,
    ValidationErrorResponse,
)
from hallday.logs.request_id import REQUEST_ID_HEADER, current_request_id

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    401: "unauthorized",
    403: "forbidden",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
}

# Connection exception, insufficient resources, operator intervention, lock timeout.
UNAVAILABLE_SQLSTATE_PREFIXES = ("08", "53", "57", "55P03")


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    return Response(body.model_dump_json(), status_code, headers, media_type="application/json")


async def handle_api_error(_request: Request, error: ApiError) -> Response:
    return build_error_response(error.status_code, error.build_body(), error.headers)


async def handle_http_error(_request: Request, error: HTTPException) -> Response:
    code = ERROR_CODE_BY_STATUS.get(error.status_code, "bad_request")
    body = ErrorResponse(code=code, message=error.detail)
    return build_error_response(error.status_code, body, error.headers)


def build_field_error(detail: Mapping[str, Any]) -> FieldError:
    source, *path = detail["loc"]
    # For a malformed JSON body, `path` is a character offset and names no field.
    field = ".".join(map(str, path)) if path and isinstance(path[0], str) else source
    return FieldError(field=field, message=detail["msg"].removeprefix("Value error, "))


async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
    field_errors = [build_field_error(detail) for detail in error.errors()]
    body = ValidationErrorResponse(
        code="validation_failed",
        message="; ".join(f"{item.field}: {item.message}" for item in field_errors),
        field_errors=field_errors,
    )
    return build_error_response(422, body)


async def handle_unavailable_database(_request: Request, error: Exception) -> Response:
    logger.warning("Database unavailable: %s", type(error).__name__)
    body = ErrorResponse(code="service_unavailable", message="The database is unreachable or busy")
    return build_error_response(503, body)


def is_duplicate_id(error: DBAPIError) -> bool:
    """Two workspaces have separate locks, so both may find one client-generated id unused."""
    cause = error.orig.__cause__ if error.orig else None
    return isinstance(cause, asyncpg.UniqueViolationError) and cause.constraint_name.startswith(
        "pk_"
    )


async def handle_statement_error(request: Request, error: DBAPIError) -> Response:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(UNAVAILABLE_SQLSTATE_PREFIXES):
        return await handle_unavailable_database(request, error)
    if is_duplicate_id(error):
        return await handle_api_error(request, InvalidFieldError("id", "id is already in use"))
    raise error


async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
    body = ErrorResponse(code="internal_error", message="Internal server error")
    # This handler runs outside every middleware, including the one that adds the header.
    return build_error_response(500, body, {REQUEST_ID_HEADER: current_request_id.get()})


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(DBAPIError)(handle_statement_error)
    # SQLAlchemy does not wrap the errors that asyncpg raises while it connects.
    for connect_error in (OSError, asyncpg.PostgresError, PoolTimeoutError):
        app.exception_handler(connect_error)(handle_unavailable_database)
    app.exception_handler(Exception)(handle_unexpected_error)
