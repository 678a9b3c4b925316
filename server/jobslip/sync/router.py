from contextlib import suppress
from functools import partial
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from jobslip.auth.dependencies import AuthServicesDependency, CurrentUserId, build_membership_error
from jobslip.field_types import MAX_SAFE_INTEGER
from jobslip.sync.pools import SyncPool
from jobslip.sync.pull import read_member_page
from jobslip.sync.push import apply_changes
from jobslip.sync.schemas import PullResponse, PushRequest, PushResponse
from jobslip.sync.stream import serve_socket

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", response_model=PushResponse)
async def push_changes(request: Request, body: PushRequest, user_id: CurrentUserId) -> Response:
    """Apply changes in order. Each gets its own result, and a replay writes nothing."""
    push_pool: SyncPool = request.app.state.push_pool
    response = await push_pool.run_locking_operation(
        body.workspace_id, partial(apply_changes, user_id=user_id, request=body)
    )
    return Response(
        response.model_dump_json(by_alias=True, exclude_none=True), media_type="application/json"
    )


@router.get("/pull", response_model=PullResponse)
async def pull_changes(
    request: Request,
    user_id: CurrentUserId,
    workspace_id: Annotated[UUID, Query(alias="workspaceId")],
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> Response:
    """Return the rows with `since < version <= cursor`, deleted ones included."""
    read_pool: SyncPool = request.app.state.read_pool
    page = await read_member_page(
        read_pool, workspace_id=workspace_id, user_id=user_id, since=since
    )
    if page is None:
        raise build_membership_error(workspace_id)
    return Response(
        page.serialize_response(),
        media_type="application/json",
        headers={"Cache-Control": "no-store"},
    )


@router.websocket("/stream")
async def stream_changes(websocket: WebSocket, auth: AuthServicesDependency) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await serve_socket(websocket, websocket.app.state.stream_hub, auth.settings)
        if websocket.client_state == WebSocketState.CONNECTED:
            await websocket.close(close_code)
