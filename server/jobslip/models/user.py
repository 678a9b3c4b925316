from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint, false, func
from sqlalchemy.orm import Mapped, mapped_column

from jobslip.models.base import Base, build_choice_check


class User(Base):
    """A login, identified by provider and subject and never by e-mail address."""

    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("provider", "subject"),
        build_choice_check("provider", "apple", "google"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider: Mapped[str]
    subject: Mapped[str]
    name: Mapped[str]
    email: Mapped[str | None]
    is_email_authoritative: Mapped[bool] = mapped_column(default=False, server_default=false())
    apple_refresh_token: Mapped[str | None]
    apple_client_id: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
