from contextlib import contextmanager

import pytest
from starlette.websockets import WebSocketDisconnect

MAX_SKIPPED_FRAME_COUNT = 12


@contextmanager
def open_stream(actor, **overrides):
    subscription = {"accessToken": actor.access_token, "workspaceId": str(actor.workspace_id)}
    with actor.client.websocket_connect("/sync/stream") as socket:
        socket.send_json(subscription | overrides)
        yield socket


def receive_frame_with_changes(socket):
    for _ in range(MAX_SKIPPED_FRAME_COUNT):
        frame = socket.receive_json()
        if frame["changes"]:
            return frame
    pytest.fail("every frame was empty")


def receive_close_code(socket):
    """Return the close code, and fail if any row arrives before it."""
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_frame_with_changes(socket)
    return disconnect.value.code
