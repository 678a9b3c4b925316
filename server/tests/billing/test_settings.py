import pytest
from pydantic import ValidationError

from jobslip.billing.settings import BillingSettings


@pytest.mark.parametrize(
    ("name", "missing_name"),
    [
        ("APP_STORE_BUNDLE_ID", "APP_STORE_PRIVATE_KEY"),
        ("GOOGLE_PLAY_PACKAGE_NAME", "GOOGLE_PLAY_SERVICE_ACCOUNT_JSON"),
    ],
)
def test_incomplete_store_settings_name_the_missing_variable(monkeypatch, name, missing_name):
    monkeypatch.setenv(name, "example.jobslip.app")

    with pytest.raises(ValidationError, match=missing_name):
        BillingSettings()


def test_checkout_url_must_be_https():
    with pytest.raises(ValidationError, match="billing_checkout_url"):
        BillingSettings(billing_checkout_url="http://pay.jobslip.example")
