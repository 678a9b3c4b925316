"""Store purchases that the server has verified."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jobslip.billing.store import Store
from jobslip.models.base import Base, build_choice_check


class Purchase(Base):
    __tablename__ = "purchases"
    __table_args__ = (build_choice_check("store", *Store),)

    store: Mapped[Store] = mapped_column(primary_key=True)
    # Apple's environment and originalTransactionId, or Google's purchaseToken.
    id: Mapped[str] = mapped_column(primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), index=True
    )
    # When the purchase stops, or stopped, granting Pro.
    expires_at: Mapped[datetime]
    # True once a later purchase has taken this one's place. It then never grants Pro again.
    is_replaced: Mapped[bool] = mapped_column(default=False)
    # When the request for the stored state started.
    checked_at: Mapped[datetime]
