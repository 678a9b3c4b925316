"""The record of applied change ids, which makes a replay harmless."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, text
from sqlalchemy.orm import Session

from jobslip.models import AppliedChange

RETENTION_PERIOD = timedelta(days=60)

_SELECT_IDS = text("""
    SELECT change_id FROM applied_changes
    WHERE workspace_id = :workspace_id AND change_id = ANY(:change_ids)
""")
_INSERT_IDS = text("""
    INSERT INTO applied_changes (workspace_id, change_id)
    SELECT :workspace_id, unnest(CAST(:change_ids AS uuid[]))
""")


def find_applied_change_ids(
    session: Session, workspace_id: UUID, change_ids: list[UUID]
) -> set[UUID]:
    parameters = {"workspace_id": workspace_id, "change_ids": change_ids}
    return set(session.scalars(_SELECT_IDS, parameters))


def record_applied_change_ids(session: Session, workspace_id: UUID, change_ids: list[UUID]) -> None:
    if change_ids:
        session.execute(_INSERT_IDS, {"workspace_id": workspace_id, "change_ids": change_ids})


def prune_applied_changes(session: Session) -> None:
    """Delete the ids that are older than `RETENTION_PERIOD`, and commit."""
    cutoff = func.now() - RETENTION_PERIOD
    session.execute(delete(AppliedChange).where(AppliedChange.applied_at < cutoff))
    session.commit()
