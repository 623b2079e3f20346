"""WebSocket /sync/live. It carries no records: a message only tells the phone to pull."""

import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from sugi.auth.caller import Caller, authenticate_caller, load_caller
from sugi.auth.tokens import AccessClaims
from sugi.database import TRANSIENT_DATABASE_ERRORS
from sugi.dependencies import Resources, ResourcesDependency
from sugi.errors import ApiError
from sugi.live.listener import RECONNECT_DELAY_SECONDS
from sugi.live.schemas import LiveRequest, LiveUpdate

AUTHENTICATION_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket, resources: ResourcesDependency) -> None:
    await websocket.accept()
    try:
        claims = await authenticate_socket(websocket, resources)
        async with asyncio.TaskGroup() as tasks:
            disconnect_task = tasks.create_task(raise_on_disconnect(websocket))
            await send_updates_until_revoked(websocket, resources, claims)
            disconnect_task.cancel()
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* WebSocketDisconnect:
        pass
    except* (ApiError, ValidationError, TimeoutError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* TRANSIENT_DATABASE_ERRORS:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def raise_on_disconnect(websocket: WebSocket) -> None:
    while True:
        await receive_text(websocket)


async def authenticate_socket(websocket: WebSocket, resources: Resources) -> AccessClaims:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        request = LiveRequest.model_validate_json(await receive_text(websocket))
    claims = resources.token_codec.decode_token(request.access_token, AccessClaims)
    async with resources.create_session() as session:
        await authenticate_caller(session, claims)
    return claims


async def send_updates_until_revoked(
    websocket: WebSocket, resources: Resources, claims: AccessClaims
) -> None:
    """A revoked phone gets one last update, so that it pulls and receives its 401."""
    sent_state = None
    with resources.change_listener.subscribe(claims.shop_id) as change_event:
        while True:
            caller = await load_caller_with_retry(resources, claims)
            state = (caller.sync_epoch, caller.change_counter, caller.is_revoked)
            if state != sent_state:
                update = LiveUpdate(latest_cursor=caller.change_counter)
                await websocket.send_text(update.model_dump_json())
                sent_state = state
            if caller.is_revoked:
                return
            await change_event.wait()
            change_event.clear()


async def load_caller_with_retry(resources: Resources, claims: AccessClaims) -> Caller:
    while True:
        try:
            async with resources.create_session() as session:
                return await load_caller(session, claims)
        except TRANSIENT_DATABASE_ERRORS:
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
