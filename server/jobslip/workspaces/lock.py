"""The workspace lock, which every write to a synced row holds.

It assigns versions in commit order, so a pull cursor never skips a row, and it makes job
numbers, the job limit and the seat limit free of races.
"""

from collections.abc import Sequence
from datetime import UTC, datetime
from functools import lru_cache
from uuid import UUID

from sqlalchemy import Connection, Text, TextualSelect, bindparam, select, text
from sqlalchemy.orm import Session

from jobslip.auth.dependencies import Membership, build_membership_error
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Member, Workspace
from jobslip.models.base import SyncedRow
from jobslip.workspaces.state import WorkspaceState

NOTIFICATION_CHANNEL = "workspace_changed"

_LOCK_WORKSPACE = (
    select(Workspace)
    .where(Workspace.id == bindparam("workspace_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
# This locks the member's row too, so PostgreSQL checks the condition again after a wait for the
# workspace's row, during which the member may have been removed.
_LOCK_MEMBER_WORKSPACE = (
    select(Member.id, Member.role, *(getattr(Workspace, name) for name in WorkspaceState._fields))
    .join_from(Workspace, Member, Member.workspace_id == Workspace.id)
    .where(Workspace.id == bindparam("workspace_id"))
    .where(Member.user_id == bindparam("user_id"), Member.active)
    .with_for_update(key_share=True)
)


@lru_cache(maxsize=256)
def _build_counters_update(statements: tuple[str, ...]) -> TextualSelect:
    queries = ", ".join(f"write_{index} AS ({sql})" for index, sql in enumerate(statements))
    return text(f"""
        {f"WITH {queries}" if queries else ""}
        UPDATE workspaces SET latest_version = :latest_version, last_job_number = :last_job_number
        WHERE id = :workspace_id
        RETURNING pg_notify('{NOTIFICATION_CHANNEL}', id::text)
    """).columns(notification=Text)


class ConnectionLock:
    """The lock of a transaction that writes with SQL, and calls `save_counters` itself."""

    def __init__(self, connection: Connection, workspace: Workspace | WorkspaceState) -> None:
        self.connection = connection
        self.workspace = workspace
        self.latest_version = workspace.latest_version
        self._saved_version = workspace.latest_version
        self._last_job_number = workspace.last_job_number

    def take_version(self) -> int:
        self.latest_version += 1
        return self.latest_version

    def take_job_number(self) -> int:
        self._last_job_number += 1
        return self._last_job_number

    def save_counters(self, statements: Sequence[str] = (), **parameters: str) -> None:
        """Save the counters, and wake the workspace's streams at the commit.

        `statements` run in the same round trip, in any order, and must not write `workspaces`.
        They take `parameters` and `:workspace_id`.
        """
        counters = {
            "workspace_id": self.workspace.id,
            "latest_version": self.latest_version,
            "last_job_number": self._last_job_number,
        }
        update = _build_counters_update(tuple(statements))
        self.connection.execute(update, counters | parameters)
        self._saved_version = self.latest_version


class WorkspaceLock(ConnectionLock):
    """The lock of a transaction that writes through an ORM session."""

    workspace: Workspace

    def __init__(self, session: Session, workspace: Workspace) -> None:
        super().__init__(session.connection(), workspace)
        self.session = session

    def mark_changed(self, row: SyncedRow) -> None:
        """Add a new or edited ORM row to the session, with the next version."""
        row.version = self.take_version()
        row.updated_at = datetime.now(UTC)
        self.session.add(row)

    def commit(self) -> None:
        """Save the counters if they changed, and release the lock."""
        if self.latest_version != self._saved_version:
            self.save_counters()
        self.session.commit()


def lock_workspace(session: Session, workspace_id: UUID) -> WorkspaceLock:
    """Lock the workspace row until the transaction ends. Take one lock per transaction."""
    workspace = session.scalar(_LOCK_WORKSPACE, {"workspace_id": workspace_id})
    if workspace is None:
        raise ApiError(ErrorCode.MEMBERSHIP_ENDED, f"workspace {workspace_id} does not exist")
    return WorkspaceLock(session, workspace)


def lock_member_workspace(
    connection: Connection, *, workspace_id: UUID, user_id: UUID
) -> tuple[ConnectionLock, Membership]:
    """Like `lock_workspace`, but raise unless the user is an active member under the lock."""
    parameters = {"workspace_id": workspace_id, "user_id": user_id}
    row = connection.execute(_LOCK_MEMBER_WORKSPACE, parameters).one_or_none()
    if row is None:
        raise build_membership_error(workspace_id)
    member_id, role, *state_values = row
    lock = ConnectionLock(connection, WorkspaceState._make(state_values))
    return lock, Membership(user_id, workspace_id, member_id, role)
