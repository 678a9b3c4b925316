from fastapi import APIRouter

from jobslip.auth.dependencies import CurrentUser
from jobslip.database import DatabaseSession
from jobslip.sync.records import WorkspaceRecord
from jobslip.workspaces import service
from jobslip.workspaces.schemas import CreateWorkspaceRequest

router = APIRouter(tags=["workspaces"])


@router.post("/workspaces")
def create_workspace(
    body: CreateWorkspaceRequest, user: CurrentUser, session: DatabaseSession
) -> WorkspaceRecord:
    """Create a workspace with the caller as its owner, four statuses and the default labels."""
    return WorkspaceRecord.model_validate(
        service.create_workspace(session, user=user, request=body)
    )
