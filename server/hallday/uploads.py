"""What every route that receives a file is built from."""

from collections.abc import Callable, Coroutine
from typing import Any
from uuid import UUID

from fastapi import APIRouter, HTTPException, Request, Response, UploadFile
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from hallday.auth.strategy import SessionTokenStrategy
from hallday.body_limit import FILE_LIMIT, MULTIPART_LIMIT, check_body_size, set_body_limit
from hallday.database import create_session
from hallday.dependencies import get_services
from hallday.errors import InvalidFieldError
from hallday.workspaces.context import load_read_context
from hallday.workspaces.dependencies import create_workspace_router

read_credentials = HTTPBearer(auto_error=False)


def parse_workspace_id(request: Request) -> UUID:
    try:
        return UUID(request.path_params["workspaceId"])
    except ValueError:
        raise InvalidFieldError("workspaceId", "workspaceId must be a UUID") from None


async def check_caller_is_member(request: Request) -> None:
    """Uses its own session, so that the connection is back in the pool before the body streams."""
    services = await get_services(request)
    credentials = await read_credentials(request)
    token = credentials.credentials if credentials else None
    async with create_session(services.autocommit_engine) as session:
        user = await SessionTokenStrategy(session, services).read_token(token)
        if user is None:
            raise HTTPException(401)
        workspace_id = parse_workspace_id(request)
        await load_read_context(session, workspace_id, user.id, services.get_current_time())


class UploadRoute(APIRoute):
    """FastAPI spools a form before it runs any dependency, so this checks the caller first."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await check_caller_is_member(request)
            set_body_limit(request.scope, MULTIPART_LIMIT)
            return await handle_request(request)

        return handle_upload if self.body_field else handle_request


def create_upload_router(tag: str) -> APIRouter:
    """Return a workspace router on which each route with a body accepts one file."""
    router = create_workspace_router(tag)
    router.route_class = UploadRoute
    return router


def check_file_size(file: UploadFile) -> int:
    """Return the size of `file` in bytes, unless it is empty or over the limit."""
    if not file.size:
        raise InvalidFieldError("file", "file is empty")
    check_body_size(file.size, FILE_LIMIT)
    return file.size
