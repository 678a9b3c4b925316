import pytest
from responses import RequestsMock

from jobslip.billing.settings import BillingSettings
from jobslip.billing.verifiers import create_billing_services
from tests.billing.actions import submit_purchase
from tests.billing.fake_app_store import FakeAppStore
from tests.billing.fake_google_play import FakeGooglePlay


@pytest.fixture(autouse=True)
def requests_mock():
    """Answers every request of the stores' libraries in process, so none reaches the network."""
    with RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


@pytest.fixture
def configure_billing(app):
    """Returns a function that gives the app the production verifiers for its settings."""

    def apply_settings(*, root_certificate=b"", **settings):
        app.state.billing = create_billing_services(
            BillingSettings(**settings), apple_root_certificate=root_certificate
        )

    return apply_settings


@pytest.fixture
def app_store(requests_mock, configure_billing):
    store = FakeAppStore(requests_mock)
    configure_billing(root_certificate=store.chain.root, **store.settings)
    return store


@pytest.fixture
def google_play(requests_mock, configure_billing):
    store = FakeGooglePlay(requests_mock)
    configure_billing(**store.settings)
    return store


@pytest.fixture
def purchase_token(google_play, free_owner):
    """The token of a purchase that has made `free_owner`'s workspace Pro for 30 days."""
    token = google_play.sell_subscription(free_owner.workspace_id)
    assert submit_purchase(free_owner, "googlePlay", token).status_code == 200
    return token
