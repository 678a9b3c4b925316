"""The record of applied change ids, which makes a replay harmless."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import delete, func, text
from sqlalchemy.orm import Session

from jobslip.models import AppliedChange

RETENTION_PERIOD = timedelta(days=60)

# `ON CONFLICT` always uses the primary key. A lookup that was planned while the table was small
# would scan the whole table for each id.
_INSERT_IDS = text("""
    INSERT INTO applied_changes (workspace_id, change_id)
    SELECT :workspace_id, json_array_elements_text(CAST(:ids AS json))::uuid
    ON CONFLICT DO NOTHING
    RETURNING change_id
""")


def record_change_ids(session: Session, workspace_id: UUID, change_ids: list[UUID]) -> set[UUID]:
    """Record `change_ids`, and return those that were not recorded before."""
    parameters = {"workspace_id": workspace_id, "ids": to_json(change_ids).decode()}
    return set(session.scalars(_INSERT_IDS, parameters).all())


def delete_change_ids(session: Session, workspace_id: UUID, change_ids: Collection[UUID]) -> None:
    """Delete the ids of rejected changes, so that a retry of them is applied."""
    if change_ids:
        session.execute(
            delete(AppliedChange).where(
                AppliedChange.workspace_id == workspace_id, AppliedChange.change_id.in_(change_ids)
            )
        )


def prune_applied_changes(session: Session) -> None:
    """Delete the ids that are older than `RETENTION_PERIOD`, and commit."""
    cutoff = func.now() - RETENTION_PERIOD
    session.execute(delete(AppliedChange).where(AppliedChange.applied_at < cutoff))
    session.commit()
