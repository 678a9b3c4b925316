"""An in-process fake of Google's token endpoint and of the Google Play Developer API."""

import json
import re
from base64 import b64encode
from datetime import UTC, datetime, timedelta
from functools import cache
from urllib.parse import parse_qs

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.billing.certificates import encode_private_key

PACKAGE_NAME = "example.jobslip.app"
PRODUCT_ID = "pro"
PUSH_AUDIENCE = "https://api.jobslip.example/billing/notifications/google-play"
PUSH_EMAIL = "push@jobslip.example"
TOKEN_URL = "https://oauth2.jobslip.example/token"
ACCESS_TOKEN = "fake-access-token"
PURCHASES_URL = (
    f"https://androidpublisher.googleapis.com/androidpublisher/v3/applications/{PACKAGE_NAME}"
    "/purchases"
)
STATE_URL = re.compile(rf"{PURCHASES_URL}/subscriptionsv2/tokens/(.+)")
ACKNOWLEDGE_URL = re.compile(rf"{PURCHASES_URL}/subscriptions/{PRODUCT_ID}/tokens/(.+):acknowledge")


@cache
def _generate_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_line_items(*, remaining_days, product_id=PRODUCT_ID):
    expiry_time = datetime.now(UTC) + timedelta(days=remaining_days)
    return [{"productId": product_id, "expiryTime": f"{expiry_time:%Y-%m-%dT%H:%M:%S.%f}123Z"}]


def build_notification(purchase_token, *, kind="subscriptionNotification", package=PACKAGE_NAME):
    notification = {"packageName": package, kind: {"purchaseToken": purchase_token}}
    return {"message": {"data": b64encode(json.dumps(notification).encode()).decode()}}


class FakeGooglePlay:
    """Tests edit `purchases`, which holds each subscription by its purchase token."""

    def __init__(self, requests_mock):
        self.purchases = {}
        self.failure = None
        self.acknowledgement_failure = None
        service_account = {
            "client_email": "billing@jobslip.example",
            "private_key": encode_private_key(_generate_account_key()),
            "token_uri": TOKEN_URL,
        }
        self.settings = {
            "google_play_package_name": PACKAGE_NAME,
            "google_play_product_id": PRODUCT_ID,
            "google_play_service_account_json": json.dumps(service_account),
            "google_play_push_audience": PUSH_AUDIENCE,
            "google_play_push_email": PUSH_EMAIL,
        }
        requests_mock.add_callback("POST", TOKEN_URL, self._issue_access_token)
        requests_mock.add_callback("GET", STATE_URL, self._read_purchase)
        requests_mock.add_callback("POST", ACKNOWLEDGE_URL, self._acknowledge_purchase)

    def sell_subscription(self, workspace_id, **fields):
        """Return the purchase token that the Play Billing Library would give the app."""
        purchase_token = f"token.AO-J1_{len(self.purchases)}"
        self.purchases[purchase_token] = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "lineItems": build_line_items(remaining_days=30),
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(workspace_id)},
            **fields,
        }
        return purchase_token

    def set_state(self, purchase_token, state):
        self.purchases[purchase_token]["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    def _issue_access_token(self, request):
        claims = jwt.decode(
            parse_qs(request.body.decode())["assertion"][0],
            _generate_account_key().public_key(),
            algorithms=["RS256"],
            audience="https://oauth2.googleapis.com/token",
        )
        assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
        return 200, {}, json.dumps({"access_token": ACCESS_TOKEN, "expires_in": 3600})

    def _read_purchase(self, request):
        assert request.headers["Authorization"] == f"Bearer {ACCESS_TOKEN}"
        if self.failure is not None:
            return self.failure
        purchase = self.purchases.get(STATE_URL.match(request.url)[1])
        return (200, {}, json.dumps(purchase)) if purchase else (400, {}, "{}")

    def _acknowledge_purchase(self, request):
        if self.acknowledgement_failure is not None:
            return self.acknowledgement_failure
        purchase = self.purchases[ACKNOWLEDGE_URL.match(request.url)[1]]
        purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return 204, {}, ""
