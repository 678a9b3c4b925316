"""The rows that a pull returns. The pull query selects exactly the fields declared here."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import WithJsonSchema

from jobslip.enums import InviteState, LabelKey, Plan, Role
from jobslip.field_types import DistanceUnit
from jobslip.schemas import ApiModel

DecimalString = Annotated[Decimal, WithJsonSchema({"type": "string"})]


class EntityRecord(ApiModel):
    id: UUID
    version: int
    updated_at: datetime
    deleted_at: datetime | None


class WorkspaceRecord(EntityRecord):
    name: str
    logo_url: str | None
    phone: str | None
    email: str | None
    address: str | None
    currency: str
    plan: Plan
    seat_limit: int
    tracking_enabled: bool
    signature_enabled: bool
    created_at: datetime


class MemberRecord(EntityRecord):
    workspace_id: UUID
    user_id: UUID | None
    name: str
    email: str | None
    role: Role
    hourly_rate: DecimalString | None
    active: bool
    invite_state: InviteState | None


class LabelRecord(EntityRecord):
    workspace_id: UUID
    key: LabelKey
    text: str
    plural_text: str


class StatusRecord(EntityRecord):
    workspace_id: UUID
    name: str
    order: int
    is_closed: bool


class CustomerRecord(EntityRecord):
    workspace_id: UUID
    name: str
    phone: str | None
    email: str | None
    address: str | None
    notes: str | None


class JobRecord(EntityRecord):
    workspace_id: UUID
    number: int
    customer_id: UUID
    status_id: UUID
    assignee_id: UUID | None
    address: str | None
    item_details: str | None
    issue: str | None
    deadline: date | None
    tracking_number: str | None
    notes: str | None
    signature_url: str | None
    signed_at: datetime | None
    created_by: UUID
    created_at: datetime


class TaskRecord(EntityRecord):
    job_id: UUID
    title: str
    done: bool
    order: int


class MaterialLineRecord(EntityRecord):
    job_id: UUID
    name: str
    quantity: DecimalString
    unit: str
    unit_price: DecimalString
    added_by: UUID
    created_at: datetime


class TimeEntryRecord(EntityRecord):
    job_id: UUID
    member_id: UUID
    date: date
    start: datetime
    end: datetime | None
    note: str | None
    created_by: UUID
    created_at: datetime


class VehicleRecord(EntityRecord):
    workspace_id: UUID
    name: str
    plate: str | None
    odometer_unit: DistanceUnit
    archived: bool


class TripRecord(EntityRecord):
    job_id: UUID
    vehicle_id: UUID
    member_id: UUID
    start_odometer: DecimalString
    end_odometer: DecimalString | None
    unit: DistanceUnit
    start_at: datetime
    end_at: datetime | None
    created_by: UUID


class PhotoRecord(EntityRecord):
    job_id: UUID
    remote_url: str
    taken_by: UUID
    created_at: datetime


class NoteRecord(EntityRecord):
    job_id: UUID
    text: str
    created_by: UUID
    created_at: datetime
