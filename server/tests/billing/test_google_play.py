import pytest
from requests import ConnectTimeout

from dev.identity_provider import IdentityTokenRequest
from jobslip.enums import Plan
from tests.billing.actions import pull_plan, restore_purchases, submit_purchase
from tests.billing.fake_google_play import (
    PUSH_AUDIENCE,
    PUSH_EMAIL,
    build_line_items,
    build_notification,
)
from tests.support.responses import get_response_error

NOTIFICATION_PATH = "/billing/notifications/google-play"


@pytest.fixture
def push_notification(client, app):
    def send_push(notification, **claim_overrides):
        provider = app.state.auth.key_source
        claims = provider.build_claims(IdentityTokenRequest(provider="google", email=PUSH_EMAIL))
        id_token = provider.sign_claims(claims | {"aud": PUSH_AUDIENCE} | claim_overrides)
        headers = {"Authorization": f"Bearer {id_token}"}
        return client.post(NOTIFICATION_PATH, json=notification, headers=headers)

    return send_push


@pytest.mark.parametrize("state", ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"])
def test_paid_subscription_grants_pro(google_play, free_owner, state):
    token = google_play.sell_subscription(free_owner.workspace_id)
    google_play.set_state(token, state)

    submit_purchase(free_owner, "googlePlay", token)

    assert pull_plan(free_owner) == ("pro", 25)


@pytest.mark.parametrize(
    "fields",
    [
        *(
            {"subscriptionState": f"SUBSCRIPTION_STATE_{state}"}
            for state in ("PENDING", "PAUSED", "ON_HOLD", "EXPIRED", "NEW_VALUE")
        ),
        {"lineItems": build_line_items(remaining_days=-1)},
        {"lineItems": build_line_items(remaining_days=30, product_id="other")},
        {"externalAccountIdentifiers": {}},
        {"testPurchase": {}},
    ],
)
def test_subscription_without_entitlement_is_refused(google_play, free_owner, fields):
    token = google_play.sell_subscription(free_owner.workspace_id, **fields)

    assert get_response_error(submit_purchase(free_owner, "googlePlay", token)) == (
        422,
        "invalid_purchase",
    )
    assert pull_plan(free_owner) == ("free", 1)


def test_unknown_token_is_refused(google_play, free_owner):
    response = submit_purchase(free_owner, "googlePlay", "unknown")

    assert get_response_error(response) == (422, "invalid_purchase")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a" * 2001], ids=lambda token: token[:5])
def test_malformed_token_is_not_sent_to_the_store(google_play, free_owner, requests_mock, token):
    assert get_response_error(submit_purchase(free_owner, "googlePlay", token)) == (
        422,
        "invalid_purchase",
    )
    assert len(requests_mock.calls) == 0


def test_granted_purchase_is_acknowledged(google_play, purchase_token):
    state = google_play.purchases[purchase_token]["acknowledgementState"]

    assert state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


def test_failed_acknowledgement_is_repeated_by_the_next_check(google_play, free_owner):
    token = google_play.sell_subscription(free_owner.workspace_id)
    google_play.acknowledgement_failure = (503, {}, "")
    assert submit_purchase(free_owner, "googlePlay", token).json()["plan"] == "pro"
    google_play.acknowledgement_failure = None

    restore_purchases(free_owner)

    assert google_play.purchases[token]["acknowledgementState"].endswith("_ACKNOWLEDGED")


def test_replaced_purchase_stops_granting_pro(google_play, free_owner, purchase_token):
    new_token = google_play.sell_subscription(
        free_owner.workspace_id, linkedPurchaseToken=purchase_token
    )
    submit_purchase(free_owner, "googlePlay", new_token)
    google_play.set_state(new_token, "EXPIRED")
    restore_purchases(free_owner)

    response = submit_purchase(free_owner, "googlePlay", purchase_token)

    assert get_response_error(response) == (422, "invalid_purchase")
    assert pull_plan(free_owner) == ("free", 1)


def test_purchase_replaced_for_another_workspace_stops_granting_pro(
    google_play, factory, free_owner, purchase_token
):
    buyer = factory.create_owner(plan=Plan.FREE)
    token = google_play.sell_subscription(buyer.workspace_id, linkedPurchaseToken=purchase_token)

    submit_purchase(buyer, "googlePlay", token)

    assert (pull_plan(free_owner), pull_plan(buyer)) == (("free", 1), ("pro", 25))


@pytest.mark.parametrize(
    "link_field", ["expiredExternalAccountIdentifiers", "expiredPurchaseToken"]
)
def test_resubscription_in_the_play_store_grants_pro(
    google_play, free_owner, purchase_token, push_notification, link_field
):
    google_play.set_state(purchase_token, "EXPIRED")
    restore_purchases(free_owner)
    links = {
        "expiredExternalAccountIdentifiers": {
            "obfuscatedExternalAccountId": str(free_owner.workspace_id)
        },
        "expiredPurchaseToken": purchase_token,
    }
    new_token = google_play.sell_subscription(
        None, externalAccountIdentifiers={}, outOfAppPurchaseContext={link_field: links[link_field]}
    )

    push_notification(build_notification(new_token))

    assert pull_plan(free_owner) == ("pro", 25)


@pytest.mark.parametrize(
    "failure", [(503, {}, ""), (403, {}, ""), (200, {}, "<html>"), ConnectTimeout()], ids=repr
)
def test_store_outage_keeps_pro(google_play, free_owner, purchase_token, failure):
    google_play.failure = failure

    assert get_response_error(restore_purchases(free_owner)) == (503, "service_unavailable")
    assert pull_plan(free_owner) == ("pro", 25)


@pytest.mark.parametrize("kind", ["subscriptionNotification", "voidedPurchaseNotification"])
def test_revocation_notification_ends_pro(
    google_play, free_owner, purchase_token, push_notification, kind
):
    google_play.set_state(purchase_token, "EXPIRED")

    response = push_notification(build_notification(purchase_token, kind=kind))

    assert response.status_code == 204
    assert pull_plan(free_owner) == ("free", 1)


@pytest.mark.parametrize("options", [{"kind": "testNotification"}, {"package": "example.other"}])
def test_unrelated_notification_is_ignored(google_play, push_notification, requests_mock, options):
    assert push_notification(build_notification("token", **options)).status_code == 204
    assert len(requests_mock.calls) == 0


def test_malformed_notification_is_refused(google_play, push_notification):
    assert get_response_error(push_notification({"message": {"data": "abc"}})) == (
        422,
        "invalid_purchase",
    )


@pytest.mark.parametrize(
    "claims",
    [{"aud": "other"}, {"email": "other@jobslip.example"}, {"email_verified": False}],
    ids=str,
)
def test_notification_of_another_sender_is_refused(google_play, push_notification, claims):
    assert push_notification(build_notification("token"), **claims).status_code == 401


def test_notification_without_token_is_refused(google_play, client):
    assert client.post(NOTIFICATION_PATH, json=build_notification("token")).status_code == 401
