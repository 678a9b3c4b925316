"""The workspace lock, which every write to a synced row holds.

It hands out versions in commit order, so a pull cursor never skips a row, and it makes job
numbers, the job limit and the seat limit free of races.
"""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select, text
from sqlalchemy.orm import Session

from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Workspace
from jobslip.models.base import SyncedRow

NOTIFICATION_CHANNEL = "workspace_changed"

_LOCK_WORKSPACE = (
    select(Workspace)
    .where(Workspace.id == bindparam("workspace_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
_SAVE_COUNTERS = text(f"""
    UPDATE workspaces SET latest_version = :latest_version, last_job_number = :last_job_number
    WHERE id = :id
    RETURNING pg_notify('{NOTIFICATION_CHANNEL}', id::text)
""")


class WorkspaceLock:
    def __init__(self, session: Session, workspace: Workspace) -> None:
        self.session = session
        self.workspace = workspace
        self.latest_version = workspace.latest_version
        self._last_job_number = workspace.last_job_number

    def take_version(self) -> int:
        self.latest_version += 1
        return self.latest_version

    def take_job_number(self) -> int:
        self._last_job_number += 1
        return self._last_job_number

    def mark_changed(self, row: SyncedRow) -> None:
        """Add a new or edited ORM row to the session, with the next version."""
        row.version = self.take_version()
        row.updated_at = datetime.now(UTC)
        self.session.add(row)

    def commit(self) -> None:
        """Save the counters, wake the workspace's streams and release the lock."""
        if self.latest_version != self.workspace.latest_version:
            self.session.execute(
                _SAVE_COUNTERS,
                {
                    "id": self.workspace.id,
                    "latest_version": self.latest_version,
                    "last_job_number": self._last_job_number,
                },
            )
        self.session.commit()


def lock_workspace(session: Session, workspace_id: UUID) -> WorkspaceLock:
    """Lock the workspace row until the transaction ends. Take one lock per transaction."""
    workspace = session.scalar(_LOCK_WORKSPACE, {"workspace_id": workspace_id})
    if workspace is None:
        raise ApiError(ErrorCode.MEMBERSHIP_ENDED, f"workspace {workspace_id} does not exist")
    return WorkspaceLock(session, workspace)
