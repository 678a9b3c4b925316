"""Applies a batch of changes in one transaction, with a result for each."""

from collections import defaultdict
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.orm import Session

from jobslip.auth.dependencies import Membership
from jobslip.clock import get_unix_ms
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Job, Member
from jobslip.sync.applied_changes import delete_change_ids, record_change_ids
from jobslip.sync.merge import apply_change
from jobslip.sync.parsing import ParsedChange, parse_change
from jobslip.sync.row_store import Model, RowStore
from jobslip.sync.schemas import ChangeResult, PushRequest, PushResponse
from jobslip.workspaces.lock import lock_workspace

logger = structlog.get_logger()

# Changes by their index in the request.
Batch = dict[int, ParsedChange]


@dataclass
class _Outcome:
    version: int = 0
    errors: dict[int, ApiError] = field(default_factory=dict)
    job_numbers: dict[str, int] = field(default_factory=dict)


def apply_changes(session: Session, *, caller: Membership, request: PushRequest) -> PushResponse:
    server_time = get_unix_ms()
    batch: Batch = {}
    errors: dict[int, ApiError] = {}
    for index, change in enumerate(request.changes):
        try:
            batch[index] = parse_change(change, caller=caller, server_time=server_time)
        except ApiError as error:
            errors[index] = error

    outcome = _commit_or_split_batch(session, caller, batch, request.restore_generation)
    errors |= outcome.errors
    return PushResponse(
        results=[
            _build_result(change.change_id, errors.get(index))
            for index, change in enumerate(request.changes)
        ],
        job_numbers=outcome.job_numbers,
        version=outcome.version,
        server_time=get_unix_ms(),
    )


def _commit_or_split_batch(
    session: Session, caller: Membership, batch: Batch, restore_generation: int | None
) -> _Outcome:
    """Commit `batch`. If the database refuses it, commit each change alone."""
    try:
        return _commit_batch(session, caller, batch, restore_generation)
    except (DataError, IntegrityError):
        session.rollback()
        logger.exception("push_refused_by_database", change_count=len(batch))

    if len(batch) == 1:
        outcome = _commit_batch(session, caller, {}, restore_generation)
        error = ApiError(ErrorCode.VALIDATION_FAILED, "fields violate a constraint", "fields")
        outcome.errors = dict.fromkeys(batch, error)
        return outcome

    outcome = _Outcome()
    for index, change in batch.items():
        part = _commit_or_split_batch(session, caller, {index: change}, restore_generation)
        outcome.version = part.version
        outcome.errors |= part.errors
        outcome.job_numbers |= part.job_numbers
    return outcome


def _commit_batch(
    session: Session, caller: Membership, batch: Batch, restore_generation: int | None
) -> _Outcome:
    lock = lock_workspace(session, caller.workspace_id)
    current_generation = lock.workspace.restore_generation
    if restore_generation not in (None, current_generation):
        message = f"restoreGeneration is {current_generation}, not {restore_generation}"
        raise ApiError(ErrorCode.RESTORE_GENERATION_CHANGED, message, "restoreGeneration")

    store = RowStore(lock)
    _load_rows(store, batch, caller)
    # The caller may have been removed while this request waited for the lock.
    member = store.get_row(Member, caller.member_id)
    if not member["active"] or member["user_id"] != caller.user_id:
        raise ApiError(ErrorCode.MEMBERSHIP_ENDED, f"member {caller.member_id} was removed")

    change_ids = [change.change_id for change in batch.values()]
    unapplied_ids = record_change_ids(session, caller.workspace_id, change_ids)
    outcome = _Outcome()
    for index, change in batch.items():
        if change.change_id in unapplied_ids:
            try:
                apply_change(store, change, caller)
            except ApiError as error:
                outcome.errors[index] = error
                continue
            unapplied_ids.remove(change.change_id)
        if change.entity.model is Job and (job := store.find_row(Job, change.id)):
            outcome.job_numbers[str(change.id)] = job["number"]

    store.flush()
    delete_change_ids(session, caller.workspace_id, unapplied_ids)
    lock.commit()
    outcome.version = lock.latest_version
    return outcome


def _load_rows(store: RowStore, batch: Batch, caller: Membership) -> None:
    """Load every row that `batch` changes or references, with one query per table."""
    ids_by_model: defaultdict[Model, set[UUID]] = defaultdict(set, {Member: {caller.member_id}})
    for change in batch.values():
        ids_by_model[change.entity.model].add(change.id)
        for column, id in change.referenced_ids.items():
            ids_by_model[change.entity.references[column]].add(id)
    for model, ids in ids_by_model.items():
        store.load_rows(model, ids)


def _build_result(change_id: UUID, error: ApiError | None) -> ChangeResult:
    if error is None:
        return ChangeResult(change_id=change_id, status_code=200)
    return ChangeResult(
        change_id=change_id,
        status_code=error.code.status_code,
        error_code=error.code,
        message=error.message,
        field=error.field,
    )
