"""An in-process fake of the App Store Server API."""

import json
import re
from uuid import uuid4

import jwt
from cryptography.hazmat.primitives.asymmetric import ec

from jobslip.clock import get_unix_ms
from tests.billing.certificates import CertificateChain, encode_private_key

BUNDLE_ID = "example.jobslip.app"
APP_ID = 1234
PRODUCT_ID = "pro.monthly"
ISSUER_ID = "fake-issuer"
DAY_MS = 86_400_000
STATUS_URL = re.compile(
    r"https://api\.storekit(-sandbox)?\.apple\.com/inApps/v1/subscriptions/(\d+)"
)


class FakeAppStore:
    """Holds one subscription. Tests edit `transaction`, `renewal` and `status`."""

    def __init__(self, requests_mock):
        self.chain = CertificateChain()
        self.status = 1
        self.failure = None
        self.renewal = {}
        self.transaction = {
            "originalTransactionId": "1000",
            "transactionId": "1001",
            "bundleId": BUNDLE_ID,
            "productId": PRODUCT_ID,
            "environment": "Production",
            "signedDate": get_unix_ms(),
            "expiresDate": get_unix_ms() + 30 * DAY_MS,
        }
        self._api_key = ec.generate_private_key(ec.SECP256R1())
        self.settings = {
            "app_store_bundle_id": BUNDLE_ID,
            "app_store_app_id": APP_ID,
            "app_store_product_id": PRODUCT_ID,
            "app_store_issuer_id": ISSUER_ID,
            "app_store_key_id": "FAKEKEYID",
            "app_store_private_key": encode_private_key(self._api_key),
        }
        requests_mock.add_callback(
            "GET", STATUS_URL, self._handle_request, content_type="application/json"
        )

    def sell_subscription(self, workspace_id, **claims):
        """Return the signed transaction that StoreKit would give the app."""
        self.transaction |= {"appAccountToken": str(workspace_id), **claims}
        return self.chain.sign_payload(self.transaction)

    def build_notification(self, notification_type, **data_overrides):
        data = {
            "bundleId": BUNDLE_ID,
            "appAppleId": APP_ID,
            "environment": self.transaction["environment"],
            "signedTransactionInfo": self.chain.sign_payload(self.transaction),
        }
        payload = {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "signedDate": get_unix_ms(),
            "data": data | data_overrides,
        }
        return {"signedPayload": self.chain.sign_payload(payload)}

    def _handle_request(self, request):
        if self.failure is not None:
            return self.failure
        claims = jwt.decode(
            request.headers["Authorization"].removeprefix("Bearer "),
            self._api_key.public_key(),
            algorithms=["ES256"],
            audience="appstoreconnect-v1",
            issuer=ISSUER_ID,
        )
        assert claims["bid"] == BUNDLE_ID

        sandbox_suffix, transaction_id = STATUS_URL.match(request.url).groups()
        environment = "Sandbox" if sandbox_suffix else "Production"
        expected_key = (self.transaction["environment"], self.transaction["originalTransactionId"])
        if (environment, transaction_id) != expected_key:
            return 404, {}, json.dumps({"errorCode": 4040010, "errorMessage": "Not found."})
        item = {
            "status": self.status,
            "originalTransactionId": transaction_id,
            "signedTransactionInfo": self.chain.sign_payload(self.transaction),
            "signedRenewalInfo": self.chain.sign_payload(
                {"environment": environment, **self.renewal}
            ),
        }
        return 200, {}, json.dumps({"data": [{"lastTransactions": [item]}]})
