"""The fields that billing reads from Google Play's responses and notifications."""

from pydantic import AwareDatetime

from jobslip.schemas import ApiModel


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class OutOfAppPurchaseContext(ApiModel):
    expired_external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    expired_purchase_token: str | None = None


class LineItem(ApiModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str | None = None
    acknowledgement_state: str | None = None
    line_items: tuple[LineItem, ...] = ()
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    out_of_app_purchase_context: OutOfAppPurchaseContext = OutOfAppPurchaseContext()
    # An empty object marks a licence tester's purchase.
    test_purchase: dict[str, object] | None = None


class PurchaseEvent(ApiModel):
    purchase_token: str


class DeveloperNotification(ApiModel):
    package_name: str
    subscription_notification: PurchaseEvent | None = None
    voided_purchase_notification: PurchaseEvent | None = None
