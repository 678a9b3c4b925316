from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from jobslip.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_changes(body: PushRequest) -> PushResponse:
    raise NotImplementedError


@router.get("/pull")
def pull_changes(
    workspace_id: Annotated[UUID, Query(alias="workspaceId")], since: int = 0
) -> PullResponse:
    raise NotImplementedError
