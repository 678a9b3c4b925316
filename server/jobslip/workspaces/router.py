from fastapi import APIRouter

from jobslip.sync.records import WorkspaceRecord
from jobslip.workspaces.schemas import CreateWorkspaceRequest

router = APIRouter(tags=["workspaces"])


@router.post("/workspaces")
def create_workspace(body: CreateWorkspaceRequest) -> WorkspaceRecord:
    raise NotImplementedError
