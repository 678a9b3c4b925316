"""A store that sells Pro for nothing. The app's fake billing posts its receipts."""

from datetime import UTC, datetime, timedelta

from jobslip.billing.context import BillingServices
from jobslip.billing.settings import BillingSettings
from jobslip.billing.store import Store, Subscription, build_purchase_error, parse_account_token

RECEIPT_PREFIX = "fake-receipt:"
SUBSCRIPTION_PERIOD = timedelta(days=365)


class FakePurchaseVerifier:
    """Accepts `fake-receipt:<workspace id>`, and always reports it as just renewed."""

    def read_receipt(self, receipt: str) -> str:
        if not receipt.startswith(RECEIPT_PREFIX):
            raise build_purchase_error(f"receipt does not start with {RECEIPT_PREFIX}")
        return receipt

    def read_notification(self, payload: str) -> str | None:
        raise build_purchase_error("the fake store sends no notifications")

    def fetch_subscription(self, purchase_id: str) -> Subscription:
        workspace_id = parse_account_token(purchase_id.removeprefix(RECEIPT_PREFIX))
        return Subscription(purchase_id, workspace_id, datetime.now(UTC) + SUBSCRIPTION_PERIOD)

    def acknowledge_purchase(self, purchase_id: str) -> None:
        """The fake store never asks for an acknowledgement."""


def create_fake_billing_services() -> BillingServices:
    return BillingServices(
        BillingSettings(
            billing_checkout_url="https://jobslip.example/checkout?workspace={workspaceId}",
            billing_contact_email="sales@jobslip.example",
        ),
        dict.fromkeys(Store, FakePurchaseVerifier()),
    )
