from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from jobslip.models.base import Base, build_choice_check


class MediaFile(Base):
    """An uploaded photo, logo or signature. Its bytes are under `MEDIA_DIRECTORY`."""

    __tablename__ = "media_files"
    __table_args__ = (build_choice_check("content_type", "image/jpeg", "image/png"),)

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    content_type: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
