import json
from hashlib import sha256

import pytest
from requests import ConnectTimeout

from jobslip.billing.verifiers import APPLE_ROOT_CERTIFICATE
from jobslip.clock import convert_to_datetime, get_unix_ms
from tests.billing.actions import pull_plan, restore_purchases, submit_purchase
from tests.billing.certificates import CertificateChain
from tests.billing.fake_app_store import DAY_MS
from tests.support.responses import get_response_error

NOTIFICATION_PATH = "/billing/notifications/app-store"


@pytest.fixture
def receipt(app_store, free_owner):
    return app_store.sell_subscription(free_owner.workspace_id)


@pytest.fixture
def subscriber(free_owner, receipt):
    assert submit_purchase(free_owner, "appStore", receipt).status_code == 200
    return free_owner


def test_bundled_root_is_apple_root_ca_g3():
    assert sha256(APPLE_ROOT_CERTIFICATE).hexdigest() == (
        "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
    )


def test_active_subscription_grants_pro(subscriber):
    assert pull_plan(subscriber) == ("pro", 25)


def test_receipt_from_another_root_is_refused(app_store, free_owner, receipt):
    other_receipt = CertificateChain().sign_payload(app_store.transaction)

    response = submit_purchase(free_owner, "appStore", other_receipt)

    assert get_response_error(response) == (422, "invalid_purchase")


@pytest.mark.parametrize(
    "options", [{"leaf_oid": None}, {"intermediate_oid": None}, {"leaf_valid_days": -1}]
)
def test_receipt_with_invalid_certificate_is_refused(app_store, free_owner, receipt, options):
    invalid_receipt = app_store.chain.sign_payload(app_store.transaction, **options)

    response = submit_purchase(free_owner, "appStore", invalid_receipt)

    assert get_response_error(response) == (422, "invalid_purchase")


@pytest.mark.parametrize(
    "claims",
    [
        {"bundleId": "example.other.app"},
        {"productId": "other.product"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"appAccountToken": None},
        {"expiresDate": 1_000},
        {"revocationDate": 1_000},
    ],
    ids=str,
)
def test_transaction_with_unexpected_claim_is_refused(app_store, free_owner, claims):
    receipt = app_store.sell_subscription(free_owner.workspace_id, **claims)

    response = submit_purchase(free_owner, "appStore", receipt)

    assert get_response_error(response) == (422, "invalid_purchase")
    assert pull_plan(free_owner) == ("free", 1)


def test_malformed_receipt_is_refused(app_store, free_owner):
    assert get_response_error(submit_purchase(free_owner, "appStore", "a.b.c")) == (
        422,
        "invalid_purchase",
    )


def test_transaction_unknown_to_the_store_is_refused(app_store, free_owner, receipt):
    app_store.transaction["originalTransactionId"] = "2000"

    assert get_response_error(submit_purchase(free_owner, "appStore", receipt)) == (
        422,
        "invalid_purchase",
    )


@pytest.mark.parametrize("status", [2, 3, 5, 99])
def test_valid_receipt_of_inactive_subscription_is_refused(app_store, free_owner, receipt, status):
    app_store.status = status

    assert get_response_error(submit_purchase(free_owner, "appStore", receipt)) == (
        422,
        "invalid_purchase",
    )


def test_sandbox_purchase_grants_pro_when_enabled(app_store, configure_billing, free_owner):
    configure_billing(
        root_certificate=app_store.chain.root,
        billing_accept_test_purchases=True,
        **app_store.settings,
    )
    receipt = app_store.sell_subscription(free_owner.workspace_id, environment="Sandbox")

    assert submit_purchase(free_owner, "appStore", receipt).json()["plan"] == "pro"


def test_grace_period_extends_pro(app_store, subscriber):
    grace_end_ms = get_unix_ms() + 6 * DAY_MS
    app_store.status = 4
    app_store.transaction["expiresDate"] = get_unix_ms() - DAY_MS
    app_store.renewal["gracePeriodExpiresDate"] = grace_end_ms

    expires_at = restore_purchases(subscriber).json()["expiresAt"]

    assert expires_at.startswith(f"{convert_to_datetime(grace_end_ms):%Y-%m-%dT%H:%M:%S}")


@pytest.mark.parametrize(
    "failure",
    [
        (500, {}, ""),
        (401, {}, ""),
        (404, {}, json.dumps({"errorCode": 4040006, "errorMessage": "Try again."})),
        ConnectTimeout(),
    ],
    ids=["server error", "refused key", "retryable 404", "timeout"],
)
def test_store_outage_keeps_pro(app_store, subscriber, failure):
    app_store.failure = failure

    assert get_response_error(restore_purchases(subscriber)) == (503, "service_unavailable")
    assert pull_plan(subscriber) == ("pro", 25)


def test_refund_notification_ends_pro(app_store, subscriber, client):
    app_store.status = 5

    response = client.post(NOTIFICATION_PATH, json=app_store.build_notification("REFUND"))

    assert response.status_code == 204
    assert pull_plan(subscriber) == ("free", 1)


def test_late_expiry_notification_keeps_renewed_subscription(app_store, subscriber, client):
    client.post(NOTIFICATION_PATH, json=app_store.build_notification("EXPIRED"))

    assert pull_plan(subscriber) == ("pro", 25)


def test_repeated_notification_writes_no_version(app_store, subscriber, client):
    version = subscriber.send_pull().json()["latestVersion"]

    client.post(NOTIFICATION_PATH, json=app_store.build_notification("DID_RENEW"))

    assert subscriber.send_pull().json()["latestVersion"] == version


def test_notification_grants_pro_without_a_submitted_receipt(app_store, free_owner, receipt):
    free_owner.client.post(NOTIFICATION_PATH, json=app_store.build_notification("SUBSCRIBED"))

    assert pull_plan(free_owner) == ("pro", 25)


def test_notification_for_deleted_workspace_is_accepted(app_store, client):
    app_store.sell_subscription("00000000-0000-4000-8000-000000000000")

    response = client.post(NOTIFICATION_PATH, json=app_store.build_notification("DID_RENEW"))

    assert response.status_code == 204


def test_notification_without_transaction_is_accepted(app_store, client):
    notification = app_store.build_notification("TEST", signedTransactionInfo=None)

    assert client.post(NOTIFICATION_PATH, json=notification).status_code == 204


@pytest.mark.parametrize("data", [{"bundleId": "example.other.app"}, {"appAppleId": 1}], ids=str)
def test_notification_of_another_app_is_refused(app_store, client, data):
    response = client.post(NOTIFICATION_PATH, json=app_store.build_notification("REFUND", **data))

    assert get_response_error(response) == (422, "invalid_purchase")
