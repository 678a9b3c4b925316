"""Writes a workspace's plan.

A plan from a store always has `plan_expires_at`. A paid plan without it is the operator's, and
no store event changes it.
"""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from jobslip.enums import Plan
from jobslip.models import Purchase, Workspace
from jobslip.workspaces.limits import FREE_SEAT_LIMIT, PRO_SEAT_LIMIT
from jobslip.workspaces.lock import WorkspaceLock, lock_workspace

MAX_SEAT_LIMIT = 100_000


def set_operator_plan(
    session: Session, *, workspace_id: UUID, plan: Plan, seat_limit: int | None = None
) -> Workspace:
    """Grant `plan` without an end date. The free plan leaves a paid store subscription in force."""
    if (plan == Plan.CUSTOM) != (seat_limit is not None):
        raise ValueError("seat_limit is required for plan custom and not allowed for other plans")
    if seat_limit is not None and not 1 <= seat_limit <= MAX_SEAT_LIMIT:
        raise ValueError(f"seat_limit {seat_limit} is outside 1 to {MAX_SEAT_LIMIT}")

    lock = lock_workspace(session, workspace_id)
    if plan == Plan.FREE:
        _write_store_plan(lock)
    else:
        _write_plan(lock, plan=plan, seat_limit=seat_limit or PRO_SEAT_LIMIT, expires_at=None)
    lock.commit()
    return lock.workspace


def update_store_plan(lock: WorkspaceLock) -> None:
    """Derive the plan from the recorded purchases, unless the operator has granted one."""
    workspace = lock.workspace
    is_operator_plan = workspace.plan != Plan.FREE and workspace.plan_expires_at is None
    if not is_operator_plan:
        _write_store_plan(lock)


def _write_store_plan(lock: WorkspaceLock) -> None:
    expires_at = lock.session.scalar(
        select(func.max(Purchase.expires_at)).where(
            Purchase.workspace_id == lock.workspace.id,
            Purchase.expires_at > datetime.now(UTC),
            ~Purchase.is_replaced,
        )
    )
    if expires_at is None:
        _write_plan(lock, plan=Plan.FREE, seat_limit=FREE_SEAT_LIMIT, expires_at=None)
    else:
        _write_plan(lock, plan=Plan.PRO, seat_limit=PRO_SEAT_LIMIT, expires_at=expires_at)


def _write_plan(
    lock: WorkspaceLock, *, plan: Plan, seat_limit: int, expires_at: datetime | None
) -> None:
    workspace = lock.workspace
    current_values = (workspace.plan, workspace.seat_limit, workspace.plan_expires_at)
    if current_values != (plan, seat_limit, expires_at):
        workspace.plan = plan
        workspace.seat_limit = seat_limit
        workspace.plan_expires_at = expires_at
        lock.mark_changed(workspace)
