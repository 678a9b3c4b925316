"""The read-only transaction from which one export reads every table."""

from collections.abc import Iterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from jobslip.auth.dependencies import CurrentOwner
from jobslip.database import close_connections, create_session_factory
from jobslip.errors import ApiError, ErrorCode

STALLED_DOWNLOAD_TIMEOUT_SECONDS = 120


def begin_snapshot(session: Session, workspace_id: UUID) -> None:
    """Start the transaction, or refuse if the workspace already has one."""
    session.execute(text("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY"))
    timeout = f"{STALLED_DOWNLOAD_TIMEOUT_SECONDS}s"
    session.execute(text(f"SET LOCAL idle_in_transaction_session_timeout = '{timeout}'"))
    # Each cursor is read to its end, so plan for all rows and not for the first ones.
    session.execute(text("SET LOCAL cursor_tuple_fraction = 1"))
    lock_key = func.hashtextextended(f"export {workspace_id}", 0)
    if not session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        message = f"workspace {workspace_id} already has a running export"
        raise ApiError(ErrorCode.RATE_LIMITED, message)


def open_snapshot(request: Request, caller: CurrentOwner) -> Iterator[Session]:
    """Use a connection outside the request pool, so that a slow download cannot block sync."""
    session_factory = create_session_factory(request.app.state.settings.database_url, pool_size=1)
    session = session_factory()
    try:
        begin_snapshot(session, caller.workspace_id)
        yield session
    finally:
        # Unlike `close`, this sends no rollback, which would fail after the timeout.
        session.invalidate()
        close_connections(session_factory)


# Stays open until the response has been sent or the client has disconnected.
Snapshot = Annotated[Session, Depends(open_snapshot)]
