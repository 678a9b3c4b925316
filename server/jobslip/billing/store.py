"""What billing needs from an app store."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from jobslip.errors import ApiError, ErrorCode


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


@dataclass(frozen=True)
class Subscription:
    """The state of a Pro subscription, as its store reports it now."""

    purchase_id: str
    # The account token that the app gave the store at checkout.
    workspace_id: UUID | None
    # The end of the paid or grace period. None if the subscription grants nothing.
    expires_at: datetime | None
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False

    @property
    def is_active(self) -> bool:
        return self.expires_at is not None and self.expires_at > datetime.now(UTC)


class PurchaseVerifier(Protocol):
    """Each method raises `invalid_purchase`, or `service_unavailable` if a retry can succeed."""

    def read_receipt(self, receipt: str) -> str:
        """Return the purchase id of `receipt`. A receipt alone proves no entitlement."""
        ...

    def read_notification(self, payload: str) -> str | None:
        """Return the purchase id that a store notification is about, if it has one."""
        ...

    def fetch_subscription(self, purchase_id: str) -> Subscription: ...

    def acknowledge_purchase(self, purchase_id: str) -> None: ...


def parse_account_token(account_token: str | None) -> UUID | None:
    try:
        return UUID(account_token or "")
    except ValueError:
        return None


def build_purchase_error(message: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_PURCHASE, message)


def build_outage_error(store: Store, cause: str) -> ApiError:
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"store {store} is unavailable: {cause}")
