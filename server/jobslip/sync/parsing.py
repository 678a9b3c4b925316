"""The checks of one change that need no database."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from pydantic import TypeAdapter, ValidationError, with_config
from typing_extensions import TypedDict  # Pydantic requires this one before Python 3.12.

from jobslip.auth.dependencies import Membership
from jobslip.errors import ApiError, ErrorCode, convert_validation_error
from jobslip.field_types import MEDIA_URL_PREFIX
from jobslip.models import MediaFile
from jobslip.sync.entities import ENTITIES, Entity
from jobslip.sync.row_store import Row
from jobslip.sync.schemas import Change, MalformedChange


@dataclass(slots=True)
class ParsedChange:
    change_id: UUID
    entity: Entity
    id: UUID
    values: Row
    # Unix milliseconds, never later than the server's time.
    timestamp: int
    # The id of the row that each non-null reference in `values` names, by column.
    referenced_ids: dict[str, UUID]


def parse_change(
    change: Change | MalformedChange, *, caller: Membership, server_time: int
) -> ParsedChange:
    try:
        if isinstance(change, MalformedChange):
            change = Change.model_validate(change.model_dump(by_alias=True))
        entity = ENTITIES[change.entity]
        if entity.is_owner_only and not caller.is_owner:
            raise ApiError(ErrorCode.OWNER_REQUIRED, f"only the owner may change a {change.entity}")
        values = _build_partial_validator(entity).validate_python(change.fields)
    except ValidationError as error:
        raise convert_validation_error(error.errors()[0]) from error

    referenced_ids = {
        column: UUID(value.removeprefix(MEDIA_URL_PREFIX)) if model is MediaFile else value
        for column, model in entity.references.items()
        if (value := values.get(column))
    }
    timestamp = min(change.updated_at, server_time)
    return ParsedChange(change.change_id, entity, change.id, values, timestamp, referenced_ids)


@cache
def _build_partial_validator(entity: Entity) -> TypeAdapter[Row]:
    """Derive the validator in which every field keeps its limits but may be omitted."""
    annotations = {
        column: field.rebuild_annotation()
        for column, field in entity.fields_schema.model_fields.items()
    }
    # A `TypedDict` validates straight into a dictionary of the fields that were sent.
    partial_fields = TypedDict("PartialFields", annotations, total=False)  # type: ignore[misc]
    return TypeAdapter(with_config(entity.fields_schema.model_config)(partial_fields))
