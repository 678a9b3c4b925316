"""Merges one change into its row: the last writer wins, per field."""

from functools import cache

from pydantic.alias_generators import to_camel

from jobslip.auth.dependencies import Membership
from jobslip.clock import convert_to_datetime
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import MediaFile
from jobslip.sync.entities import Entity
from jobslip.sync.parsing import ParsedChange
from jobslip.sync.row_store import Row, RowStore


def apply_change(store: RowStore, change: ParsedChange, caller: Membership) -> None:
    """Save the merged row in `store`, or raise `ApiError` and change nothing."""
    entity = change.entity
    stored: Row | None
    if store.has_row(entity.model, change.id):
        row = stored = store.get_row(entity.model, change.id)
        _authorize_edit(change, stored, caller)
        winning_values = _select_winning_values(change, stored["field_timestamps"])
    else:
        row, stored = _build_new_row(change, caller), None
        winning_values = change.values
    if not winning_values:
        return
    _require_references(store, change, winning_values)

    timestamp_keys = _get_timestamp_keys(entity)
    timestamps = {timestamp_keys[column]: change.timestamp for column in winning_values}
    row = row | winning_values | {"field_timestamps": row["field_timestamps"] | timestamps}
    if entity.apply_rules:
        entity.apply_rules(store, stored, row)
    store.save_row(entity.model, row)


def _build_new_row(change: ParsedChange, caller: Membership) -> Row:
    """Build the row that a creation is merged into. Defaults have no timestamp."""
    entity = change.entity
    if not entity.is_creatable:
        raise ApiError(ErrorCode.RECORD_NOT_FOUND, _describe_missing_row(change), "id")
    required_columns, defaults = _split_columns(entity)
    for column in required_columns:
        if column not in change.values:
            field = to_camel(column)
            message = f"{_describe_missing_row(change)}, and a creation requires {field}"
            raise ApiError(ErrorCode.RECORD_NOT_FOUND, message, field)

    row: Row = {
        "workspace_id": caller.workspace_id,
        "id": change.id,
        "deleted_at": None,
        "field_timestamps": {},
        **defaults,
    }
    if entity.author_column:
        row[entity.author_column] = caller.member_id
    if _has_creation_time(entity):
        row["created_at"] = convert_to_datetime(change.timestamp)
    return row


def _describe_missing_row(change: ParsedChange) -> str:
    return f"{change.entity.model.__tablename__} has no row with id {change.id}"


def _authorize_edit(change: ParsedChange, stored: Row, caller: Membership) -> None:
    if change.entity.authorize_edit and not caller.is_owner:
        change.entity.authorize_edit(caller.member_id, stored, change.values)
    if "job_id" in change.values and change.values["job_id"] != stored["job_id"]:
        raise ApiError(ErrorCode.FIELD_NOT_WRITABLE, "jobId is writable only at creation", "jobId")


def _select_winning_values(change: ParsedChange, field_timestamps: dict[str, int]) -> Row:
    """Select the values that are not older than the stored ones: the later arrival wins a tie."""
    timestamp_keys = _get_timestamp_keys(change.entity)
    return {
        column: value
        for column, value in change.values.items()
        if change.timestamp >= field_timestamps.get(timestamp_keys[column], 0)
    }


def _require_references(store: RowStore, change: ParsedChange, values: Row) -> None:
    for column, id in change.referenced_ids.items():
        model = change.entity.references[column]
        if column in values and not store.has_row(model, id):
            code = (
                ErrorCode.MEDIA_NOT_FOUND if model is MediaFile else ErrorCode.REFERENCE_NOT_FOUND
            )
            field = to_camel(column)
            raise ApiError(code, f"{field} {values[column]} is not in this workspace", field)


@cache
def _get_timestamp_keys(entity: Entity) -> dict[str, str]:
    """Map each writable column to its key in `field_timestamps`: its group's first column."""
    own_keys = {column: column for column in entity.fields_schema.model_fields}
    return own_keys | {column: group[0] for group in entity.column_groups for column in group}


@cache
def _has_creation_time(entity: Entity) -> bool:
    return hasattr(entity.model, "created_at")


@cache
def _split_columns(entity: Entity) -> tuple[list[str], Row]:
    """Return the columns that a creation requires, and the defaults of the others."""
    fields = entity.fields_schema.model_fields.items()
    return (
        [column for column, field in fields if field.is_required()],
        {column: field.default for column, field in fields if not field.is_required()},
    )
