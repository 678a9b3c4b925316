import pytest
from pydantic import ValidationError

from jobslip.auth.settings import AuthSettings


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, identity_provider):
    environment = {
        "TOKEN_SECRET": "s" * 32,
        "GOOGLE_CLIENT_IDS": "web-client, ios-client",
        "APPLE_BUNDLE_ID": "example.jobslip.app",
        "APPLE_TEAM_ID": "TEAM",
        "APPLE_KEY_ID": "KEY",
        "APPLE_PRIVATE_KEY": identity_provider.settings.apple_private_key.get_secret_value(),
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


def test_google_client_ids_are_comma_separated():
    assert AuthSettings().google_client_ids == ["web-client", "ios-client"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("TOKEN_SECRET", ""),
        ("TOKEN_SECRET", "change-me"),
        ("APPLE_PRIVATE_KEY", "/keys/AuthKey.p8"),
        ("APPLE_SERVICES_ID", "set.without.redirect.uri"),
    ],
)
def test_unusable_setting_is_named(name, value, monkeypatch):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=f"(?i){name}"):
        AuthSettings()
