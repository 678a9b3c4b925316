"""Invites, their unsent mail and their rate counters."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from jobslip.models.base import Base, build_foreign_key


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        build_foreign_key("member_id", "members"),
        UniqueConstraint("workspace_id", "member_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id", ondelete="CASCADE"))
    member_id: Mapped[UUID]
    # In lowercase.
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes] = mapped_column(unique=True)
    # True if the invite put its member on the team, so that revoking it frees the seat.
    holds_seat: Mapped[bool]
    expires_at: Mapped[datetime]


class OutboxMail(Base):
    """Mail that no server has accepted yet. Its body holds the only copy of the invite code."""

    __tablename__ = "outbox_mails"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    invite_id: Mapped[UUID] = mapped_column(
        ForeignKey("invites.id", ondelete="CASCADE"), unique=True
    )
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    has_failed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    expires_at: Mapped[datetime]


class RateCounter(Base):
    __tablename__ = "rate_counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    # The id of the user or workspace whose events are counted.
    subject_id: Mapped[UUID] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]
