"""The /live WebSocket.

The server sends `{"topic": ...}`. A client may send one message, `{"token": ...}`, to receive
its account's `progress` topic too. The token is not in the URL, which proxies log.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy.exc import SQLAlchemyError

from keviut.accounts.sessions import authenticate_token
from keviut.errors import ApiError
from keviut.live.hub import Hub, Subscriber

MAX_TOKEN_LENGTH = 1024


class TokenMessage(BaseModel):
    token: str = Field(max_length=MAX_TOKEN_LENGTH)


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.live_hub = Hub()
    relay = asyncio.create_task(app.state.live_hub.relay_events())
    yield
    relay.cancel()
    await asyncio.wait([relay])


router = APIRouter(lifespan=run_hub)


async def send_topics(websocket: WebSocket, subscriber: Subscriber) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            for topic in await subscriber.dequeue_topics():
                await websocket.send_json({"topic": topic})


async def receive_text(websocket: WebSocket) -> str:
    """Return the next message's text, which is empty for a binary message."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def subscribe_to_account(websocket: WebSocket, hub: Hub, subscriber: Subscriber) -> int:
    """Wait for a token and subscribe to its account. Returns the code to close with."""
    try:
        message = TokenMessage.model_validate_json(await receive_text(websocket))
        identity = await authenticate_token(message.token)
    except (ValidationError, ApiError):
        return status.WS_1008_POLICY_VIOLATION
    except SQLAlchemyError:
        return status.WS_1013_TRY_AGAIN_LATER
    subscriber.session_id = identity.session_id
    with hub.subscribe(subscriber, identity.user_key):
        # Covers changes between the app's last pull and this subscription.
        subscriber.add_topic("progress")
        await receive_text(websocket)
    return status.WS_1008_POLICY_VIOLATION


@router.websocket("/live")
async def stream_changes(websocket: WebSocket) -> None:
    hub: Hub = websocket.app.state.live_hub
    subscriber = Subscriber()
    with hub.subscribe(subscriber, user_key=None), suppress(WebSocketDisconnect):
        await websocket.accept()
        sender = asyncio.create_task(send_topics(websocket, subscriber))
        try:
            close_code = await subscribe_to_account(websocket, hub, subscriber)
        finally:
            sender.cancel()
        await websocket.close(close_code)
