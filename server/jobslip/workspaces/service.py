from uuid import uuid4

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from jobslip.enums import InviteState, LabelKey, Role
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Label, Member, Status, User, Workspace
from jobslip.workspaces.lock import lock_workspace
from jobslip.workspaces.schemas import CreateWorkspaceRequest

ORDER_GAP = 1000

# Name, and whether the status is closed.
DEFAULT_STATUSES = (("Pending", False), ("In Progress", False), ("Done", True), ("Invoiced", True))

# Singular and plural text.
DEFAULT_LABELS = {
    LabelKey.JOB: ("Job", "Jobs"),
    LabelKey.CUSTOMER: ("Customer", "Customers"),
    LabelKey.ITEM: ("Item", "Items"),
    LabelKey.ISSUE: ("Issue", "Issues"),
    LabelKey.ADDRESS: ("Address", "Addresses"),
    LabelKey.DEADLINE: ("Deadline", "Deadlines"),
    LabelKey.TASK: ("Task", "Tasks"),
    LabelKey.MATERIAL: ("Material", "Materials"),
    LabelKey.TIME: ("Time", "Time"),
    LabelKey.TRIP: ("Trip", "Trips"),
    LabelKey.VEHICLE: ("Vehicle", "Vehicles"),
    LabelKey.EMPLOYEE: ("Employee", "Employees"),
    LabelKey.PHOTO: ("Photo", "Photos"),
    LabelKey.NOTE: ("Note", "Notes"),
    LabelKey.TRACKING_NUMBER: ("Tracking number", "Tracking numbers"),
    LabelKey.SIGNATURE: ("Signature", "Signatures"),
}


def create_workspace(session: Session, *, user: User, request: CreateWorkspaceRequest) -> Workspace:
    """Create a workspace with `user` as its owner, the default statuses and the labels."""
    workspace = Workspace(id=uuid4(), version=0, **request.model_dump())
    session.add(workspace)
    lock = lock_workspace(session, workspace.id)
    lock.mark_changed(workspace)
    lock.mark_changed(
        Member(
            workspace_id=workspace.id,
            user_id=user.id,
            name=user.name,
            email=user.email,
            role=Role.OWNER,
            invite_state=InviteState.ACCEPTED,
        )
    )
    try:
        session.flush()
    except IntegrityError as error:
        # The unique index on active memberships also decides between concurrent requests.
        raise ApiError(ErrorCode.ALREADY_MEMBER, "the user has an active membership") from error

    for position, (name, is_closed) in enumerate(DEFAULT_STATUSES, start=1):
        order = position * ORDER_GAP
        lock.mark_changed(
            Status(workspace_id=workspace.id, name=name, order=order, is_closed=is_closed)
        )
    for key, (text, plural_text) in DEFAULT_LABELS.items():
        lock.mark_changed(
            Label(workspace_id=workspace.id, key=key, text=text, plural_text=plural_text)
        )
    lock.commit()
    return workspace
