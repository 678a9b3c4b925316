from contextlib import suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response, WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState

from jobslip.auth.dependencies import AuthServicesDependency, CurrentMember, Membership
from jobslip.database import DatabaseSession
from jobslip.errors import ApiError, ErrorCode
from jobslip.field_types import MAX_SAFE_INTEGER
from jobslip.sync.pull import read_page
from jobslip.sync.push import apply_changes
from jobslip.sync.schemas import PullResponse, PushRequest, PushResponse
from jobslip.sync.stream import serve_socket

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", response_model_exclude_none=True)
def push_changes(
    body: PushRequest, caller: CurrentMember, session: DatabaseSession
) -> PushResponse:
    """Apply changes in order. Each gets its own result, and a replay writes nothing."""
    _require_own_workspace(caller, body.workspace_id)
    return apply_changes(session, caller=caller, request=body)


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    caller: CurrentMember,
    session: DatabaseSession,
    workspace_id: Annotated[UUID, Query(alias="workspaceId")],
    since: Annotated[int, Query(ge=0, le=MAX_SAFE_INTEGER)] = 0,
) -> Response:
    """Return the rows with `since < version <= cursor`, deleted ones included."""
    _require_own_workspace(caller, workspace_id)
    page = read_page(session, workspace_id=workspace_id, since=since)
    session.commit()  # A rollback would make psycopg discard its prepared statements.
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


def _require_own_workspace(caller: Membership, workspace_id: UUID) -> None:
    if workspace_id != caller.workspace_id:
        message = f"the caller is not a member of workspace {workspace_id}"
        raise ApiError(ErrorCode.MEMBERSHIP_ENDED, message, "workspaceId")
