"""The WebSocket route. `protocol.py` documents its messages and close codes."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from hallday.dependencies import AppServices
from hallday.revision_stream import protocol, service
from hallday.revision_stream.protocol import CloseCode, StreamClosedError, TokenMessage
from hallday.workspaces.dependencies import WorkspaceId, create_workspace_router

router = create_workspace_router("sync")


async def receive_message(websocket: WebSocket) -> str | bytes:
    """Accept text and binary frames alike; `receive_text` raises `KeyError` for a binary one."""
    event = await websocket.receive()
    if event["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(event["code"])
    return event.get("text") or event.get("bytes") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(protocol.TOKEN_TIMEOUT_SECONDS):
            return TokenMessage.model_validate_json(await receive_message(websocket)).token
    except TimeoutError:
        raise StreamClosedError(CloseCode.TOKEN_TIMEOUT) from None
    except ValidationError:
        raise StreamClosedError(CloseCode.BAD_REQUEST) from None


async def discard_messages(websocket: WebSocket) -> None:
    """Only a pending read reveals that the client has disconnected."""
    while True:
        await receive_message(websocket)


@router.websocket("/revision-stream")
async def stream_revisions(
    websocket: WebSocket, workspace_id: WorkspaceId, services: AppServices
) -> None:
    registry = websocket.state.subscription_registry
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        stream = service.stream_revisions(
            services, registry, workspace_id, token, websocket.send_json
        )
        tasks = [asyncio.create_task(discard_messages(websocket)), asyncio.create_task(stream)]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()
