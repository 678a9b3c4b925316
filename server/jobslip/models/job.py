"""Customers, jobs, and the records that are logged on a job."""

import datetime as dt
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.schema import SchemaItem

from jobslip.models.base import (
    WorkspaceRow,
    build_choice_check,
    build_foreign_key,
    build_version_index,
)


class Customer(WorkspaceRow):
    __tablename__ = "customers"
    __table_args__ = (build_version_index(),)

    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[str | None]
    notes: Mapped[str | None]


class Job(WorkspaceRow):
    __tablename__ = "jobs"
    __table_args__ = (
        build_version_index(),
        UniqueConstraint("number", "workspace_id"),
        Index(None, "customer_id", "workspace_id"),
        build_foreign_key("customer_id", "customers"),
        build_foreign_key("status_id", "statuses"),
        build_foreign_key("assignee_id", "members"),
        build_foreign_key("created_by", "members"),
        CheckConstraint("number >= 1", name="number"),
        CheckConstraint("(signature_url IS NULL) = (signed_at IS NULL)", name="signature"),
    )

    number: Mapped[int]
    customer_id: Mapped[UUID]
    status_id: Mapped[UUID]
    assignee_id: Mapped[UUID | None]
    address: Mapped[str | None]
    item_details: Mapped[str | None]
    issue: Mapped[str | None]
    deadline: Mapped[dt.date | None]
    tracking_number: Mapped[str | None]
    notes: Mapped[str | None]
    signature_url: Mapped[str | None]
    signed_at: Mapped[dt.datetime | None]
    created_by: Mapped[UUID]
    created_at: Mapped[dt.datetime]


class JobChild(WorkspaceRow):
    __abstract__ = True

    job_id: Mapped[UUID]


def _build_child_arguments(*schema_items: SchemaItem) -> tuple[SchemaItem, ...]:
    return (
        build_version_index(),
        build_foreign_key("job_id", "jobs"),
        Index(None, "job_id", "workspace_id"),
        *schema_items,
    )


class Task(JobChild):
    __tablename__ = "tasks"
    __table_args__ = _build_child_arguments()

    title: Mapped[str]
    done: Mapped[bool] = mapped_column(default=False)
    order: Mapped[int]


class MaterialLine(JobChild):
    __tablename__ = "material_lines"
    __table_args__ = _build_child_arguments(
        build_foreign_key("added_by", "members"),
        CheckConstraint("quantity > 0", name="quantity"),
        CheckConstraint("unit_price >= 0", name="unit_price"),
    )

    name: Mapped[str]
    quantity: Mapped[Decimal]
    unit: Mapped[str]
    unit_price: Mapped[Decimal]
    added_by: Mapped[UUID]
    created_at: Mapped[dt.datetime]


class TimeEntry(JobChild):
    __tablename__ = "time_entries"
    __table_args__ = _build_child_arguments(
        build_foreign_key("member_id", "members"),
        build_foreign_key("created_by", "members"),
        CheckConstraint('"end" > start', name="duration"),
        Index(
            "ix_time_entries_running",
            "member_id",
            postgresql_where=text('"end" IS NULL AND deleted_at IS NULL'),
        ),
    )

    member_id: Mapped[UUID]
    date: Mapped[dt.date]
    start: Mapped[dt.datetime]
    end: Mapped[dt.datetime | None]
    note: Mapped[str | None]
    created_by: Mapped[UUID]
    created_at: Mapped[dt.datetime]


class Trip(JobChild):
    __tablename__ = "trips"
    __table_args__ = _build_child_arguments(
        build_foreign_key("vehicle_id", "vehicles"),
        build_foreign_key("member_id", "members"),
        build_foreign_key("created_by", "members"),
        build_choice_check("unit", "km", "mi"),
        CheckConstraint("start_odometer >= 0 AND end_odometer >= start_odometer", name="distance"),
        CheckConstraint("end_at > start_at", name="duration"),
    )

    vehicle_id: Mapped[UUID]
    member_id: Mapped[UUID]
    start_odometer: Mapped[Decimal]
    end_odometer: Mapped[Decimal | None]
    unit: Mapped[str]
    start_at: Mapped[dt.datetime]
    end_at: Mapped[dt.datetime | None]
    created_by: Mapped[UUID]


class Photo(JobChild):
    __tablename__ = "photos"
    __table_args__ = _build_child_arguments(build_foreign_key("taken_by", "members"))

    remote_url: Mapped[str]
    taken_by: Mapped[UUID]
    created_at: Mapped[dt.datetime]


class Note(JobChild):
    __tablename__ = "notes"
    __table_args__ = _build_child_arguments(build_foreign_key("created_by", "members"))

    text: Mapped[str]
    created_by: Mapped[UUID]
    created_at: Mapped[dt.datetime]
