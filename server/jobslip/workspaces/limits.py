"""Plan limits. A `require_` function is free of races only under the workspace lock."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import Connection, func, select
from sqlalchemy.orm import Session

from jobslip.enums import Plan
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Job, Member, Workspace
from jobslip.workspaces.state import WorkspaceState

FREE_JOB_LIMIT = 10
FREE_SEAT_LIMIT = 1
PRO_SEAT_LIMIT = 25


def get_effective_plan(workspace: Workspace | WorkspaceState) -> Plan:
    """Return the stored plan, or the free plan once `plan_expires_at` has passed."""
    expires_at = workspace.plan_expires_at
    has_expired = expires_at is not None and expires_at <= datetime.now(UTC)
    return Plan.FREE if has_expired else workspace.plan


def get_effective_seat_limit(workspace: Workspace | WorkspaceState) -> int:
    return FREE_SEAT_LIMIT if get_effective_plan(workspace) == Plan.FREE else workspace.seat_limit


def count_jobs(database: Session | Connection, workspace_id: UUID) -> int:
    """Count the jobs that are not deleted."""
    query = select(func.count()).where(Job.workspace_id == workspace_id, Job.deleted_at.is_(None))
    return database.scalars(query).one()


def count_used_seats(database: Session | Connection, workspace_id: UUID) -> int:
    """Count the active members, which include those with a pending invite."""
    query = select(func.count()).where(Member.workspace_id == workspace_id, Member.active)
    return database.scalars(query).one()


def require_free_job_slot(
    database: Session | Connection, workspace: Workspace | WorkspaceState
) -> None:
    is_free_plan = get_effective_plan(workspace) == Plan.FREE
    if is_free_plan and count_jobs(database, workspace.id) >= FREE_JOB_LIMIT:
        raise ApiError(ErrorCode.JOB_LIMIT_REACHED, f"the free plan allows {FREE_JOB_LIMIT} jobs")


def require_free_seat(
    database: Session | Connection, workspace: Workspace | WorkspaceState
) -> None:
    seat_limit = get_effective_seat_limit(workspace)
    if count_used_seats(database, workspace.id) >= seat_limit:
        raise ApiError(ErrorCode.SEAT_LIMIT_REACHED, f"seatLimit {seat_limit} is reached")
