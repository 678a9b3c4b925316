"""One declaration per synced entity. Push and pull are driven by these."""

from collections.abc import Callable
from dataclasses import dataclass, field
from uuid import UUID

from jobslip import models
from jobslip.enums import EntityName
from jobslip.sync import fields, permissions, records, rules
from jobslip.sync.row_queries import Model
from jobslip.sync.row_store import Row, RowStore


@dataclass(frozen=True, eq=False)
class Entity:
    model: Model
    record_schema: type[records.EntityRecord]
    fields_schema: type[fields.EntityFields]
    is_owner_only: bool = False
    is_creatable: bool = True
    # The column that receives the id of the member who creates the row.
    author_column: str | None = None
    # The table in which each writable reference must exist.
    references: dict[str, Model] = field(default_factory=dict)
    # Columns that must agree, and therefore share one timestamp.
    column_groups: tuple[tuple[str, ...], ...] = ()
    authorize_edit: Callable[[UUID, Row, Row], None] | None = None
    apply_rules: Callable[[RowStore, Row | None, Row], None] | None = None


ENTITIES = {
    EntityName.WORKSPACE: Entity(
        models.Workspace,
        records.WorkspaceRecord,
        fields.WorkspaceFields,
        is_owner_only=True,
        is_creatable=False,
        references={"logo_url": models.MediaFile},
    ),
    EntityName.MEMBER: Entity(
        models.Member,
        records.MemberRecord,
        fields.MemberFields,
        is_owner_only=True,
        apply_rules=rules.apply_member_rules,
    ),
    EntityName.LABEL: Entity(
        models.Label,
        records.LabelRecord,
        fields.LabelFields,
        is_owner_only=True,
        is_creatable=False,
    ),
    EntityName.STATUS: Entity(
        models.Status,
        records.StatusRecord,
        fields.StatusFields,
        is_owner_only=True,
        apply_rules=rules.apply_status_rules,
    ),
    EntityName.CUSTOMER: Entity(
        models.Customer,
        records.CustomerRecord,
        fields.CustomerFields,
        apply_rules=rules.apply_customer_rules,
    ),
    EntityName.JOB: Entity(
        models.Job,
        records.JobRecord,
        fields.JobFields,
        author_column="created_by",
        references={
            "customer_id": models.Customer,
            "status_id": models.Status,
            "assignee_id": models.Member,
            "signature_url": models.MediaFile,
        },
        column_groups=(("signature_url", "signed_at"),),
        authorize_edit=permissions.authorize_job_edit,
        apply_rules=rules.apply_job_rules,
    ),
    EntityName.TASK: Entity(
        models.Task,
        records.TaskRecord,
        fields.TaskFields,
        references={"job_id": models.Job},
    ),
    EntityName.MATERIAL_LINE: Entity(
        models.MaterialLine,
        records.MaterialLineRecord,
        fields.MaterialLineFields,
        author_column="added_by",
        references={"job_id": models.Job},
    ),
    EntityName.TIME_ENTRY: Entity(
        models.TimeEntry,
        records.TimeEntryRecord,
        fields.TimeEntryFields,
        author_column="created_by",
        references={"job_id": models.Job, "member_id": models.Member},
        column_groups=(("start", "end", "date"),),
        authorize_edit=permissions.authorize_entry_edit,
        apply_rules=rules.apply_time_entry_rules,
    ),
    EntityName.VEHICLE: Entity(
        models.Vehicle,
        records.VehicleRecord,
        fields.VehicleFields,
        is_owner_only=True,
    ),
    EntityName.TRIP: Entity(
        models.Trip,
        records.TripRecord,
        fields.TripFields,
        author_column="created_by",
        references={"job_id": models.Job, "vehicle_id": models.Vehicle, "member_id": models.Member},
        column_groups=(("start_odometer", "end_odometer", "unit"), ("start_at", "end_at")),
        authorize_edit=permissions.authorize_entry_edit,
        apply_rules=rules.apply_trip_rules,
    ),
    EntityName.PHOTO: Entity(
        models.Photo,
        records.PhotoRecord,
        fields.PhotoFields,
        author_column="taken_by",
        references={"job_id": models.Job, "remote_url": models.MediaFile},
    ),
    EntityName.NOTE: Entity(
        models.Note,
        records.NoteRecord,
        fields.NoteFields,
        author_column="created_by",
        references={"job_id": models.Job},
        authorize_edit=permissions.authorize_note_edit,
    ),
}
