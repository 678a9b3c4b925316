"""The writable fields of each entity.

A creation carries at least the required fields. An update carries any subset.
"""

from uuid import UUID

from pydantic import ConfigDict, StrictBool

from jobslip.field_types import (
    CalendarDate,
    CurrencyCode,
    DistanceUnit,
    EmailAddress,
    Instant,
    LabelText,
    LongText,
    MediaUrl,
    Name,
    NoteText,
    Odometer,
    Price,
    Quantity,
    ShortText,
    SortOrder,
    UnitText,
)
from jobslip.schemas import ApiModel


class EntityFields(ApiModel):
    model_config = ConfigDict(extra="forbid", validate_by_name=False)


class DeletableFields(EntityFields):
    deleted_at: Instant | None = None


class WorkspaceFields(EntityFields):
    name: Name
    currency: CurrencyCode
    logo_url: MediaUrl | None = None
    phone: ShortText | None = None
    email: EmailAddress | None = None
    address: LongText | None = None
    tracking_enabled: StrictBool = False
    signature_enabled: StrictBool = False


class MemberFields(EntityFields):
    name: Name
    email: EmailAddress | None = None
    hourly_rate: Price | None = None
    active: StrictBool = True


class LabelFields(EntityFields):
    text: LabelText
    plural_text: LabelText


class StatusFields(DeletableFields):
    name: LabelText
    order: SortOrder
    is_closed: StrictBool = False


class CustomerFields(DeletableFields):
    name: Name
    phone: ShortText | None = None
    email: EmailAddress | None = None
    address: LongText | None = None
    notes: LongText | None = None


class JobFields(DeletableFields):
    customer_id: UUID
    status_id: UUID
    assignee_id: UUID | None = None
    address: LongText | None = None
    item_details: LongText | None = None
    issue: LongText | None = None
    deadline: CalendarDate | None = None
    tracking_number: ShortText | None = None
    notes: LongText | None = None
    signature_url: MediaUrl | None = None
    signed_at: Instant | None = None


class TaskFields(DeletableFields):
    job_id: UUID
    title: Name
    order: SortOrder
    done: StrictBool = False


class MaterialLineFields(DeletableFields):
    job_id: UUID
    name: Name
    quantity: Quantity
    unit_price: Price
    unit: UnitText = ""


class TimeEntryFields(DeletableFields):
    job_id: UUID
    member_id: UUID
    date: CalendarDate
    start: Instant
    end: Instant | None = None
    note: LongText | None = None


class VehicleFields(EntityFields):
    name: Name
    odometer_unit: DistanceUnit
    plate: ShortText | None = None
    archived: StrictBool = False


class TripFields(DeletableFields):
    job_id: UUID
    vehicle_id: UUID
    member_id: UUID
    start_odometer: Odometer
    unit: DistanceUnit
    start_at: Instant
    end_odometer: Odometer | None = None
    end_at: Instant | None = None


class PhotoFields(DeletableFields):
    job_id: UUID
    remote_url: MediaUrl


class NoteFields(DeletableFields):
    job_id: UUID
    text: NoteText
