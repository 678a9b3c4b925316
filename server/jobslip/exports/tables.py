"""The columns of each CSV file. Only what is listed here leaves the server."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import SQLColumnExpression, func, literal

from jobslip.models import (
    Customer,
    Job,
    Label,
    MaterialLine,
    Member,
    Note,
    Photo,
    Status,
    Task,
    TimeEntry,
    Trip,
    Vehicle,
    Workspace,
)
from jobslip.models.base import SyncedRow

Expression = SQLColumnExpression[Any]


@dataclass(frozen=True)
class Reference:
    """Becomes two columns: the name of a row of `model`, and its id."""

    model: type[Customer | Status | Member | Vehicle]
    id_column: Expression


@dataclass(frozen=True)
class Image:
    """Becomes the image's path in the archive: `path_stem` and the extension of its format."""

    url_column: Expression
    path_stem: Expression


@dataclass(frozen=True)
class ExportTable:
    file_name: str
    model: type[SyncedRow]
    order_column: Expression
    columns: dict[str, Expression | Reference | Image]
    is_deletable: bool = True


TABLES = (
    ExportTable(
        "company.csv",
        Workspace,
        Workspace.name,
        {
            "Name": Workspace.name,
            "Phone": Workspace.phone,
            "E-mail": Workspace.email,
            "Address": Workspace.address,
            "Currency": Workspace.currency,
            "Plan": Workspace.plan,
            "Seats": Workspace.seat_limit,
            "Tracking numbers on": Workspace.tracking_enabled,
            "Signatures on": Workspace.signature_enabled,
            "Logo file": Image(Workspace.logo_url, literal("logo")),
            "Created": Workspace.created_at,
        },
        is_deletable=False,
    ),
    ExportTable(
        "employees.csv",
        Member,
        Member.name,
        {
            "Name": Member.name,
            "E-mail": Member.email,
            "Role": Member.role,
            "Hourly rate": Member.hourly_rate,
            "Active": Member.active,
            "Invite": Member.invite_state,
        },
        is_deletable=False,
    ),
    ExportTable(
        "vehicles.csv",
        Vehicle,
        Vehicle.name,
        {
            "Name": Vehicle.name,
            "Plate": Vehicle.plate,
            "Odometer unit": Vehicle.odometer_unit,
            "Archived": Vehicle.archived,
        },
        is_deletable=False,
    ),
    ExportTable(
        "labels.csv",
        Label,
        Label.key,
        {"Label": Label.key, "Singular": Label.text, "Plural": Label.plural_text},
        is_deletable=False,
    ),
    ExportTable(
        "statuses.csv", Status, Status.order, {"Name": Status.name, "Closed": Status.is_closed}
    ),
    ExportTable(
        "customers.csv",
        Customer,
        Customer.name,
        {
            "Name": Customer.name,
            "Phone": Customer.phone,
            "E-mail": Customer.email,
            "Address": Customer.address,
            "Notes": Customer.notes,
        },
    ),
    ExportTable(
        "jobs.csv",
        Job,
        Job.number,
        {
            "Job number": Job.number,
            "Customer": Reference(Customer, Job.customer_id),
            "Status": Reference(Status, Job.status_id),
            "Assignee": Reference(Member, Job.assignee_id),
            "Address": Job.address,
            "Item": Job.item_details,
            "Issue": Job.issue,
            "Deadline": Job.deadline,
            "Tracking number": Job.tracking_number,
            "Notes": Job.notes,
            "Signature file": Image(Job.signature_url, func.concat("signatures/job-", Job.number)),
            "Signed": Job.signed_at,
            "Created by": Reference(Member, Job.created_by),
            "Created": Job.created_at,
        },
    ),
    ExportTable("tasks.csv", Task, Task.order, {"Task": Task.title, "Done": Task.done}),
    ExportTable(
        "materials.csv",
        MaterialLine,
        MaterialLine.created_at,
        {
            "Material": MaterialLine.name,
            "Quantity": MaterialLine.quantity,
            "Unit": MaterialLine.unit,
            "Unit price": MaterialLine.unit_price,
            "Added by": Reference(Member, MaterialLine.added_by),
            "Created": MaterialLine.created_at,
        },
    ),
    ExportTable(
        "time-entries.csv",
        TimeEntry,
        TimeEntry.start,
        {
            "Employee": Reference(Member, TimeEntry.member_id),
            "Date": TimeEntry.date,
            "Start": TimeEntry.start,
            "End": TimeEntry.end,
            "Note": TimeEntry.note,
            "Created by": Reference(Member, TimeEntry.created_by),
            "Created": TimeEntry.created_at,
        },
    ),
    ExportTable(
        "trips.csv",
        Trip,
        Trip.start_at,
        {
            "Vehicle": Reference(Vehicle, Trip.vehicle_id),
            "Employee": Reference(Member, Trip.member_id),
            "Start odometer": Trip.start_odometer,
            "End odometer": Trip.end_odometer,
            "Unit": Trip.unit,
            "Start": Trip.start_at,
            "End": Trip.end_at,
            "Created by": Reference(Member, Trip.created_by),
        },
    ),
    ExportTable(
        "photos.csv",
        Photo,
        Photo.created_at,
        {
            "File": Image(Photo.remote_url, func.concat("photos/job-", Job.number, "/", Photo.id)),
            "Taken by": Reference(Member, Photo.taken_by),
            "Created": Photo.created_at,
        },
    ),
    ExportTable(
        "notes.csv",
        Note,
        Note.created_at,
        {
            "Note": Note.text,
            "Created by": Reference(Member, Note.created_by),
            "Created": Note.created_at,
        },
    ),
)
