"""The record of applied change ids, which makes a replay harmless."""

from datetime import timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, func, text
from sqlalchemy.orm import Session

from jobslip.models import AppliedChange

RETENTION_PERIOD = timedelta(days=60)

# The lateral join forces one primary key lookup per id, whatever the table's statistics say.
_SELECT_IDS = text("""
    SELECT change_id FROM json_array_elements_text(CAST(:ids AS json)) AS ids, LATERAL (
        SELECT change_id FROM applied_changes
        WHERE workspace_id = :workspace_id AND change_id = ids.value::uuid
        LIMIT 1
    ) AS applied
""")
_INSERT_IDS = text("""
    INSERT INTO applied_changes (workspace_id, change_id)
    SELECT :workspace_id, json_array_elements_text(CAST(:ids AS json))::uuid
""")


def find_applied_change_ids(
    session: Session, workspace_id: UUID, change_ids: list[UUID]
) -> set[UUID]:
    parameters = {"workspace_id": workspace_id, "ids": to_json(change_ids).decode()}
    return set(session.scalars(_SELECT_IDS, parameters))


def record_applied_change_ids(session: Session, workspace_id: UUID, change_ids: list[UUID]) -> None:
    if change_ids:
        parameters = {"workspace_id": workspace_id, "ids": to_json(change_ids).decode()}
        session.execute(_INSERT_IDS, parameters)


def prune_applied_changes(session: Session) -> None:
    """Delete the ids that are older than `RETENTION_PERIOD`, and commit."""
    cutoff = func.now() - RETENTION_PERIOD
    session.execute(delete(AppliedChange).where(AppliedChange.applied_at < cutoff))
    session.commit()
