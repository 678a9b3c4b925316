"""Applies a batch of changes in one transaction, with a result for each."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

import structlog
from sqlalchemy import Connection
from sqlalchemy.exc import DataError, IntegrityError

from jobslip.clock import get_unix_ms
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import AppliedChange, Job
from jobslip.sync.merge import apply_change
from jobslip.sync.parsing import ParsedChange, parse_change
from jobslip.sync.row_queries import Model
from jobslip.sync.row_store import RowStore
from jobslip.sync.schemas import ChangeResult, PushRequest, PushResponse
from jobslip.workspaces.lock import lock_member_workspace

logger = structlog.get_logger()


def apply_changes(connection: Connection, *, user_id: UUID, request: PushRequest) -> PushResponse:
    return _commit_or_split_batch(connection, user_id, request, arrival_time=get_unix_ms())


def _commit_or_split_batch(
    connection: Connection, user_id: UUID, request: PushRequest, *, arrival_time: int
) -> PushResponse:
    """Commit the changes together. If the database refuses them, commit each change alone."""
    try:
        with connection.begin():
            return apply_batch(connection, user_id, request, arrival_time=arrival_time)
    except (DataError, IntegrityError):
        logger.exception("push_refused_by_database", change_count=len(request.changes))

    empty_request = request.model_copy(update={"changes": []})
    with connection.begin():
        response = apply_batch(connection, user_id, empty_request, arrival_time=arrival_time)
    if len(request.changes) == 1:
        error = ApiError(ErrorCode.VALIDATION_FAILED, "fields violate a constraint", "fields")
        response.results = [_build_result(request.changes[0].change_id, error)]
        return response

    for change in request.changes:
        single_request = request.model_copy(update={"changes": [change]})
        part = _commit_or_split_batch(
            connection, user_id, single_request, arrival_time=arrival_time
        )
        response.results += part.results
        response.job_numbers |= part.job_numbers
        response.version, response.server_time = part.version, part.server_time
    return response


def apply_batch(
    connection: Connection, user_id: UUID, request: PushRequest, *, arrival_time: int
) -> PushResponse:
    """Lock the workspace and write the valid changes. The caller commits."""
    lock, caller = lock_member_workspace(
        connection, workspace_id=request.workspace_id, user_id=user_id
    )
    current_generation = lock.workspace.restore_generation
    if request.restore_generation not in (None, current_generation):
        message = f"restoreGeneration is {current_generation}, not {request.restore_generation}"
        raise ApiError(ErrorCode.RESTORE_GENERATION_CHANGED, message, "restoreGeneration")

    # Both are keyed by the change's index in the request.
    batch: dict[int, ParsedChange] = {}
    errors: dict[int, ApiError] = {}
    for index, pushed_change in enumerate(request.changes):
        try:
            batch[index] = parse_change(pushed_change, caller=caller, server_time=arrival_time)
        except ApiError as error:
            errors[index] = error

    store = RowStore(lock)
    store.look_up_ids(_group_ids_by_model(batch.values()))
    job_numbers: dict[str, int] = {}
    for index, change in batch.items():
        if not store.has_row(AppliedChange, change.change_id):
            try:
                apply_change(store, change, caller)
            except ApiError as error:
                errors[index] = error
                continue
            store.save_change_id(change.change_id)
        if change.entity.model is Job and store.has_row(Job, change.id):
            job_numbers[str(change.id)] = store.get_row(Job, change.id)["number"]
    store.flush()

    return PushResponse(
        results=[
            _build_result(change.change_id, errors.get(index))
            for index, change in enumerate(request.changes)
        ],
        job_numbers=job_numbers,
        version=lock.latest_version,
        server_time=get_unix_ms(),
    )


def _group_ids_by_model(changes: Collection[ParsedChange]) -> dict[Model, set[UUID]]:
    """Collect the change ids, and the id of every row that `changes` write or reference."""
    ids_by_model: defaultdict[Model, set[UUID]] = defaultdict(set)
    ids_by_model[AppliedChange] = {change.change_id for change in changes}
    for change in changes:
        ids_by_model[change.entity.model].add(change.id)
        for column, id in change.referenced_ids.items():
            ids_by_model[change.entity.references[column]].add(id)
    return ids_by_model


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
