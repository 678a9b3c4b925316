from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from jobslip.enums import Plan


class WorkspaceState(NamedTuple):
    """The columns of `Workspace` that a push needs, without the cost of an ORM session."""

    id: UUID
    plan: Plan
    plan_expires_at: datetime | None
    seat_limit: int
    latest_version: int
    last_job_number: int
    restore_generation: int
