"""A workspace and the lists that its owner manages."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from jobslip.enums import InviteState, LabelKey, Plan, Role
from jobslip.models.base import SyncedRow, WorkspaceRow, build_choice_check, build_version_index


class Workspace(SyncedRow):
    __tablename__ = "workspaces"
    __table_args__ = (
        build_choice_check("plan", *Plan),
        CheckConstraint("seat_limit >= 1", name="seat_limit"),
        CheckConstraint("currency ~ '^[A-Z]{3}$'", name="currency"),
    )

    name: Mapped[str]
    logo_url: Mapped[str | None]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    address: Mapped[str | None]
    currency: Mapped[str]
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    seat_limit: Mapped[int] = mapped_column(default=1)
    plan_expires_at: Mapped[datetime | None]
    tracking_enabled: Mapped[bool] = mapped_column(default=False)
    signature_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    # The highest `version` of any row of the workspace. `version` is that of this row.
    latest_version: Mapped[int] = mapped_column(server_default="0")
    last_job_number: Mapped[int] = mapped_column(server_default="0")
    restore_generation: Mapped[int] = mapped_column(server_default="0")


class Member(WorkspaceRow):
    __tablename__ = "members"
    __table_args__ = (
        build_version_index(),
        Index("uq_members_active_user_id", "user_id", unique=True, postgresql_where=text("active")),
        Index(None, "user_id"),
        build_choice_check("role", *Role),
        build_choice_check("invite_state", *InviteState),
        CheckConstraint("hourly_rate >= 0", name="hourly_rate"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    name: Mapped[str]
    email: Mapped[str | None]
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    hourly_rate: Mapped[Decimal | None]
    active: Mapped[bool] = mapped_column(default=True)
    invite_state: Mapped[InviteState | None]


class Label(WorkspaceRow):
    __tablename__ = "labels"
    __table_args__ = (build_version_index(), UniqueConstraint("workspace_id", "key"))

    key: Mapped[LabelKey]
    text: Mapped[str]
    plural_text: Mapped[str]


class Status(WorkspaceRow):
    __tablename__ = "statuses"
    __table_args__ = (build_version_index(),)

    name: Mapped[str]
    order: Mapped[int]
    is_closed: Mapped[bool] = mapped_column(default=False)


class Vehicle(WorkspaceRow):
    __tablename__ = "vehicles"
    __table_args__ = (build_version_index(), build_choice_check("odometer_unit", "km", "mi"))

    name: Mapped[str]
    plate: Mapped[str | None]
    odometer_unit: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)
