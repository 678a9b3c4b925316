"""One socket of `/sync/stream`, from its subscription to its close code."""

import asyncio
from datetime import UTC, datetime

from fastapi import WebSocket
from pydantic import ValidationError

from jobslip.auth.settings import AuthSettings
from jobslip.auth.tokens import decode_access_token
from jobslip.errors import ApiError
from jobslip.sync.hub import CloseCode, StreamHub, Subscriber
from jobslip.sync.schemas import StreamSubscription

SUBSCRIPTION_TIMEOUT_SECONDS = 10.0


async def serve_socket(websocket: WebSocket, hub: StreamHub, settings: AuthSettings) -> CloseCode:
    """Forward frames to `websocket`, and return the reason to close it."""
    try:
        message = await asyncio.wait_for(websocket.receive(), SUBSCRIPTION_TIMEOUT_SECONDS)
        subscription = StreamSubscription.model_validate_json(message.get("text") or "")
        token = decode_access_token(subscription.access_token, settings)
    except (TimeoutError, ValidationError):
        return CloseCode.INVALID_SUBSCRIPTION
    except ApiError:
        return CloseCode.INVALID_TOKEN

    with hub.subscribe(subscription.workspace_id, token.user_id) as subscriber:
        watcher = asyncio.create_task(_watch_for_disconnect(websocket, subscriber))
        try:
            async with asyncio.timeout((token.expires_at - datetime.now(UTC)).total_seconds()):
                while isinstance(frame := await subscriber.messages.get(), str):
                    await websocket.send_text(frame)
                return frame
        except TimeoutError:
            return CloseCode.INVALID_TOKEN
        finally:
            watcher.cancel()


async def _watch_for_disconnect(websocket: WebSocket, subscriber: Subscriber) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    subscriber.messages.put_nowait(CloseCode.NORMAL)
