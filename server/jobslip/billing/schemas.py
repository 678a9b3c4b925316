from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, StringConstraints

from jobslip.billing.store import Store
from jobslip.enums import Plan
from jobslip.schemas import ApiModel

SignedData = Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=100_000)]


class PlanDetails(ApiModel):
    plan: Plan
    seat_limit: int
    # The end of the period paid through a store. Null on the free plan and after `set-plan`.
    expires_at: datetime | None
    checkout_url: str | None
    contact_email: str | None
    pro_price: str | None


class PurchaseRequest(ApiModel):
    """`receipt` is Apple's signed transaction or Google's purchase token."""

    model_config = ConfigDict(extra="forbid")

    store: Store
    receipt: SignedData


class AppStoreNotification(ApiModel):
    signed_payload: SignedData


class PubSubMessage(ApiModel):
    data: SignedData


class GooglePlayNotification(ApiModel):
    message: PubSubMessage
