"""The record of applied change ids, which makes a replay harmless."""

from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from jobslip.models import AppliedChange

RETENTION_PERIOD = timedelta(days=60)

INSERT_CHANGE_IDS_SQL = """
    INSERT INTO applied_changes (workspace_id, change_id)
    SELECT :workspace_id, json_array_elements_text(CAST(:change_ids AS json))::uuid
"""


def prune_applied_changes(session: Session) -> None:
    """Delete the ids that are older than `RETENTION_PERIOD`, and commit."""
    cutoff = func.now() - RETENTION_PERIOD
    session.execute(delete(AppliedChange).where(AppliedChange.applied_at < cutoff))
    session.commit()
