"""The checks of one change that need no database."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from pydantic import BaseModel, ValidationError, create_model

from jobslip.auth.dependencies import Membership
from jobslip.errors import ApiError, ErrorCode, convert_validation_error
from jobslip.field_types import MEDIA_URL_PREFIX
from jobslip.models import MediaFile
from jobslip.sync.entities import ENTITIES, Entity
from jobslip.sync.fields import EntityFields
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
        fields = _build_partial_schema(entity).model_validate(change.fields)
    except ValidationError as error:
        raise convert_validation_error(error.errors()[0]) from error

    values = {column: getattr(fields, column) for column in fields.model_fields_set}
    referenced_ids = {
        column: UUID(value.removeprefix(MEDIA_URL_PREFIX)) if model is MediaFile else value
        for column, model in entity.references.items()
        if (value := values.get(column))
    }
    timestamp = min(change.updated_at, server_time)
    return ParsedChange(change.change_id, entity, change.id, values, timestamp, referenced_ids)


@cache
def _build_partial_schema(entity: Entity) -> type[BaseModel]:
    """Derive the schema in which every field keeps its limits but may be omitted."""
    optional_fields: dict[str, Any] = {
        column: (field.rebuild_annotation(), None)
        for column, field in entity.fields_schema.model_fields.items()
    }
    return create_model("PartialFields", __base__=EntityFields, **optional_fields)
