import pytest

from tests.billing.actions import (
    fetch_plan,
    pull_plan,
    restore_purchases,
    submit_purchase,
)
from tests.support.responses import get_response_error


def submit_fake_purchase(actor, workspace_id=None):
    return submit_purchase(actor, "appStore", f"fake-receipt:{workspace_id or actor.workspace_id}")


def test_plan_without_settings_has_no_price_or_address(free_owner, configure_billing):
    configure_billing()

    assert fetch_plan(free_owner).json() == {
        "plan": "free",
        "seatLimit": 1,
        "expiresAt": None,
        "checkoutUrl": None,
        "contactEmail": None,
        "proPrice": None,
    }


def test_checkout_url_names_the_workspace(free_owner, configure_billing):
    configure_billing(billing_checkout_url="https://pay.jobslip.example/?ref={workspaceId}")

    checkout_url = fetch_plan(free_owner).json()["checkoutUrl"]

    assert checkout_url == f"https://pay.jobslip.example/?ref={free_owner.workspace_id}"


def test_purchase_lifts_the_job_limit(free_owner):
    job_fields = free_owner.build_job_fields()
    for _ in range(10):
        free_owner.save_record("job", job_fields)

    submit_fake_purchase(free_owner)

    assert free_owner.push_change("job", job_fields)["statusCode"] == 200


def test_repeated_purchase_is_accepted(free_owner):
    submit_fake_purchase(free_owner)

    assert submit_fake_purchase(free_owner).json()["plan"] == "pro"


def test_purchase_of_another_workspace_is_refused(free_owner, other_owner):
    response = submit_fake_purchase(free_owner, other_owner.workspace_id)

    assert get_response_error(response) == (409, "purchase_already_used")
    assert pull_plan(free_owner) == ("free", 1)


def test_recorded_purchase_stays_with_its_workspace(google_play, free_owner, other_owner):
    token = google_play.sell_subscription(other_owner.workspace_id)
    submit_purchase(other_owner, "googlePlay", token)
    identifiers = google_play.purchases[token]["externalAccountIdentifiers"]
    identifiers["obfuscatedExternalAccountId"] = str(free_owner.workspace_id)

    response = submit_purchase(free_owner, "googlePlay", token)

    assert get_response_error(response) == (409, "purchase_already_used")


def test_plan_name_from_a_client_is_refused(free_owner):
    body = {"store": "appStore", "receipt": "receipt", "plan": "pro"}

    response = free_owner.client.post("/billing/purchases", json=body, headers=free_owner.headers)

    assert (response.status_code, response.json()["field"]) == (422, "plan")


def test_purchase_in_unconfigured_store_is_unavailable(free_owner, configure_billing):
    configure_billing()

    assert get_response_error(submit_fake_purchase(free_owner)) == (503, "service_unavailable")


def test_production_verifier_refuses_fake_receipt(app_store, free_owner):
    assert get_response_error(submit_fake_purchase(free_owner)) == (422, "invalid_purchase")


def test_restore_without_purchase_leaves_free_plan(free_owner):
    assert restore_purchases(free_owner).json()["plan"] == "free"


@pytest.mark.parametrize("send_request", [fetch_plan, submit_fake_purchase, restore_purchases])
def test_member_is_refused(member, send_request):
    assert get_response_error(send_request(member)) == (403, "owner_required")
