"""Bodies of the push and pull routes, and the messages of the stream."""

from typing import Annotated, Any
from uuid import UUID

from pydantic import ConfigDict, Field
from pydantic.json_schema import SkipJsonSchema

from jobslip.enums import EntityName
from jobslip.errors import ErrorCode
from jobslip.field_types import MAX_SAFE_INTEGER
from jobslip.schemas import ApiModel
from jobslip.sync import records

MAX_PUSH_CHANGE_COUNT = 500
MAX_PUSH_BYTES = 2 * 1024 * 1024


class Change(ApiModel):
    change_id: UUID
    entity: EntityName
    id: UUID
    fields: dict[str, Any] = Field(description="A subset of the entity's `<Entity>Fields` schema.")
    updated_at: int = Field(ge=0, le=MAX_SAFE_INTEGER, description="Unix milliseconds.")


class MalformedChange(ApiModel):
    """A change that fails validation. Its `changeId` is enough to reject it alone."""

    model_config = ConfigDict(extra="allow")

    change_id: UUID


PushedChange = Annotated[
    Change | SkipJsonSchema[MalformedChange], Field(union_mode="left_to_right")
]


class PushRequest(ApiModel):
    workspace_id: UUID
    restore_generation: int | None = None
    changes: Annotated[list[PushedChange], Field(max_length=MAX_PUSH_CHANGE_COUNT)]


class ChangeResult(ApiModel):
    change_id: UUID
    status_code: int = Field(json_schema_extra={"enum": [200, 403, 404, 409, 422]})
    error_code: ErrorCode | None = None
    message: str | None = None
    field: str | None = None


class PushResponse(ApiModel):
    results: list[ChangeResult]
    job_numbers: dict[str, int]
    version: int = Field(description="The workspace's latest version after this push.")
    server_time: int = Field(description="Unix milliseconds.")


class PulledChanges(ApiModel):
    """Changed rows by entity. An entity without changed rows is omitted."""

    workspace: list[records.WorkspaceRecord] = Field(default_factory=list)
    member: list[records.MemberRecord] = Field(default_factory=list)
    label: list[records.LabelRecord] = Field(default_factory=list)
    status: list[records.StatusRecord] = Field(default_factory=list)
    customer: list[records.CustomerRecord] = Field(default_factory=list)
    job: list[records.JobRecord] = Field(default_factory=list)
    task: list[records.TaskRecord] = Field(default_factory=list)
    material_line: list[records.MaterialLineRecord] = Field(default_factory=list)
    time_entry: list[records.TimeEntryRecord] = Field(default_factory=list)
    vehicle: list[records.VehicleRecord] = Field(default_factory=list)
    trip: list[records.TripRecord] = Field(default_factory=list)
    photo: list[records.PhotoRecord] = Field(default_factory=list)
    note: list[records.NoteRecord] = Field(default_factory=list)


class PullResponse(ApiModel):
    changes: PulledChanges
    cursor: int
    latest_version: int
    has_more: bool
    restore_generation: int
    server_time: int = Field(description="Unix milliseconds.")


class StreamSubscription(ApiModel):
    """The first and only message that a client sends on `/sync/stream`."""

    access_token: str
    workspace_id: UUID


class StreamFrame(PullResponse):
    """Every server message on `/sync/stream`: the rows with `since < version <= cursor`."""

    since: int
