"""The live socket. Its first message carries the token, which would reach logs in a query string."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.core.errors import UnauthorizedError
from app.core.runtime import Runtime
from app.features.auth.service import authenticate_token
from app.features.live.hub import Hub, Subscriber
from app.features.live.schemas import AuthenticateMessage, SubscribeMessage, format_server_message

HANDSHAKE_TIMEOUT_SECONDS = 10.0
TOKEN_CHECK_INTERVAL_SECONDS = 120.0


@asynccontextmanager
async def run_hub(api: FastAPI) -> AsyncIterator[None]:
    api.state.hub = Hub(api.state.runtime)
    relay_task = asyncio.create_task(api.state.hub.relay_messages())
    yield
    relay_task.cancel()
    await asyncio.wait([relay_task])


router = APIRouter(lifespan=run_hub)


def _get_user_id(runtime: Runtime, token: str) -> str:
    with runtime.open_context() as context:
        return str(authenticate_token(context, token).id)


async def _authenticate(socket: WebSocket, token: str) -> str:
    """Return the token's user id, holding a database connection only for the check."""
    async with socket.app.state.connection_slots:
        return await run_in_threadpool(_get_user_id, socket.app.state.runtime, token)


async def _receive_frame(socket: WebSocket) -> str | bytes:
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""


async def _receive_subscriptions(socket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        subscriber.symbols = SubscribeMessage.model_validate_json(await _receive_frame(socket)).symbols
        subscriber.enqueue_message(format_server_message("subscribed"))


async def _send_messages(socket: WebSocket, subscriber: Subscriber) -> None:
    while True:
        await socket.send_text(await subscriber.take_message())


async def _check_token_periodically(socket: WebSocket, token: str) -> None:
    while True:
        await asyncio.sleep(TOKEN_CHECK_INTERVAL_SECONDS)
        await _authenticate(socket, token)


async def _serve_socket(socket: WebSocket) -> None:
    hub: Hub = socket.app.state.hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        token = AuthenticateMessage.model_validate_json(await _receive_frame(socket)).token
        await hub.is_listening.wait()
    with hub.register_subscriber(await _authenticate(socket, token)) as subscriber:
        subscriber.enqueue_message(format_server_message("ready"))
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(_receive_subscriptions, socket, subscriber)
            tasks.start_soon(_send_messages, socket, subscriber)
            tasks.start_soon(_check_token_periodically, socket, token)


@router.websocket("/live")
async def open_live_socket(socket: WebSocket) -> None:
    await socket.accept()
    try:
        await _serve_socket(socket)
    except* WebSocketDisconnect:
        pass
    except* (UnauthorizedError, ValidationError, TimeoutError) as errors:
        with suppress(WebSocketDisconnect):
            await socket.close(status.WS_1008_POLICY_VIOLATION, type(errors.exceptions[0]).__name__)
    except* OperationalError:
        with suppress(WebSocketDisconnect):
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
