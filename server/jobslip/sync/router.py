from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from jobslip.auth.dependencies import AuthServicesDependency, CurrentUserId, find_membership
from jobslip.database import DatabaseSession
from jobslip.errors import ApiError, ErrorCode
from jobslip.field_types import MAX_SAFE_INTEGER
from jobslip.sync.pull import read_member_page
from jobslip.sync.push import apply_changes
from jobslip.sync.read_pool import ReadPool
from jobslip.sync.schemas import PullResponse, PushRequest, PushResponse
from jobslip.sync.stream import serve_socket

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", response_model=PushResponse)
def push_changes(body: PushRequest, user_id: CurrentUserId, session: DatabaseSession) -> Response:
    """Apply changes in order. Each gets its own result, and a replay writes nothing."""
    # As a dependency and a returned model, the lookup and the encoding would each take a thread.
    caller = find_membership(session, user_id)
    if caller is None or caller.workspace_id != body.workspace_id:
        raise _build_membership_error(body.workspace_id)
    response = apply_changes(session, caller=caller, request=body)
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
    read_pool: ReadPool = request.app.state.read_pool
    page = await read_member_page(
        read_pool, workspace_id=workspace_id, user_id=user_id, since=since
    )
    if page is None:
        raise _build_membership_error(workspace_id)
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


def _build_membership_error(workspace_id: UUID) -> ApiError:
    message = f"the caller is not a member of workspace {workspace_id}"
    return ApiError(ErrorCode.MEMBERSHIP_ENDED, message, "workspaceId")
