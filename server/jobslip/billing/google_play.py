"""Google Play purchases, verified with the Google Play Developer API."""

import json
import re
from base64 import b64decode
from http import HTTPStatus

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from requests import RequestException, Response

from jobslip.billing.google_play_schemas import DeveloperNotification, SubscriptionPurchase
from jobslip.billing.settings import BillingSettings
from jobslip.billing.store import (
    Store,
    Subscription,
    build_outage_error,
    build_purchase_error,
    parse_account_token,
)

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 5
# A cancelled subscription stays in force until the end of the paid period.
GRANTING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}

# A token becomes one segment of a URL path.
_PURCHASE_TOKEN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)


class GooglePlayVerifier:
    """A purchase id is the purchase token."""

    def __init__(self, settings: BillingSettings) -> None:
        self._package_name = settings.google_play_package_name
        self._product_id = settings.google_play_product_id
        self._accepts_test_purchases = settings.billing_accept_test_purchases
        service_account = json.loads(settings.google_play_service_account_json.get_secret_value())
        self._credentials = Credentials.from_service_account_info(  # type: ignore[no-untyped-call]
            service_account, scopes=[API_SCOPE]
        )

    def read_receipt(self, receipt: str) -> str:
        if not _PURCHASE_TOKEN.fullmatch(receipt):
            raise build_purchase_error("receipt is not a purchase token")
        return receipt

    def read_notification(self, payload: str) -> str | None:
        try:
            notification = DeveloperNotification.model_validate_json(b64decode(payload))
        except ValueError as error:
            raise build_purchase_error("message.data is not a developer notification") from error
        event = notification.subscription_notification or notification.voided_purchase_notification
        if event is None or notification.package_name != self._package_name:
            return None
        return self.read_receipt(event.purchase_token)

    def fetch_subscription(self, purchase_id: str) -> Subscription:
        response = self._send_request("GET", f"subscriptionsv2/tokens/{purchase_id}")
        try:
            purchase = SubscriptionPurchase.model_validate_json(response.content)
        except ValueError as error:
            raise build_outage_error(Store.GOOGLE_PLAY, "its response is malformed") from error
        if purchase.test_purchase is not None and not self._accepts_test_purchases:
            raise build_purchase_error("test purchases are not accepted")
        items = [item for item in purchase.line_items if item.product_id == self._product_id]
        if not items:
            raise build_purchase_error(f"no line item has productId {self._product_id}")

        expires_at = max((item.expiry_time for item in items if item.expiry_time), default=None)
        # A subscription bought again in the Play Store names its account through the expired one.
        context = purchase.out_of_app_purchase_context
        account_token = (
            purchase.external_account_identifiers.obfuscated_external_account_id
            or context.expired_external_account_identifiers.obfuscated_external_account_id
        )
        return Subscription(
            purchase_id,
            workspace_id=parse_account_token(account_token),
            expires_at=expires_at if purchase.subscription_state in GRANTING_STATES else None,
            replaced_purchase_id=purchase.linked_purchase_token or context.expired_purchase_token,
            needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    def acknowledge_purchase(self, purchase_id: str) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{self._product_id}/tokens/{purchase_id}:acknowledge"
        self._send_request("POST", path, body={})

    def _send_request(self, method: str, path: str, body: object = None) -> Response:
        url = f"{API_URL}/applications/{self._package_name}/purchases/{path}"
        try:
            with AuthorizedSession(self._credentials) as session:  # type: ignore[no-untyped-call]
                response: Response = session.request(  # type: ignore[no-untyped-call]
                    method, url, json=body, timeout=REQUEST_TIMEOUT_SECONDS
                )
        except (GoogleAuthError, RequestException) as error:
            raise build_outage_error(Store.GOOGLE_PLAY, type(error).__name__) from error
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise build_purchase_error(f"Google Play answered status {response.status_code}")
        if not response.ok:
            raise build_outage_error(Store.GOOGLE_PLAY, f"status {response.status_code}")
        return response
