from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, func
from sqlalchemy.orm import Mapped, mapped_column

from jobslip.models.base import Base


class AppliedChange(Base):
    """The id of a change that was applied, which makes its replay a no-op.

    `workspace_id` has no foreign key: the rows hold no user data and are pruned by age.
    """

    __tablename__ = "applied_changes"
    __table_args__ = (Index(None, "applied_at", postgresql_using="brin"),)

    workspace_id: Mapped[UUID] = mapped_column(primary_key=True)
    change_id: Mapped[UUID] = mapped_column(primary_key=True)
    applied_at: Mapped[datetime] = mapped_column(server_default=func.now())
