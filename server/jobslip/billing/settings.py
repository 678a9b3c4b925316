from typing import Self

from pydantic import Field, SecretStr, model_validator

from jobslip.field_types import EmailAddress
from jobslip.settings import EnvironmentSettings

WORKSPACE_ID_PLACEHOLDER = "{workspaceId}"

STORE_SETTING_PREFIXES = ("app_store_", "google_play_")


class BillingSettings(EnvironmentSettings):
    """Every setting is optional. A store is enabled by setting all that have its prefix."""

    # `{workspaceId}` in it is replaced, so that the operator knows which workspace has paid.
    billing_checkout_url: str | None = Field(default=None, pattern=r"^https://\S+$")
    billing_contact_email: EmailAddress | None = None
    # Shown as it is on the Pro card, for example "$29 a month".
    billing_pro_price: str | None = Field(default=None, max_length=40)
    # Sandbox and licence-tester purchases cost nothing. App Review makes them.
    billing_accept_test_purchases: bool = False

    app_store_bundle_id: str = ""
    app_store_app_id: int = 0
    app_store_product_id: str = ""
    app_store_issuer_id: str = ""
    app_store_key_id: str = ""
    app_store_private_key: SecretStr = SecretStr("")

    google_play_package_name: str = ""
    google_play_product_id: str = ""
    google_play_service_account_json: SecretStr = SecretStr("")
    # The audience and the service account of the Pub/Sub push subscription's OIDC token.
    google_play_push_audience: str = ""
    google_play_push_email: str = ""

    @model_validator(mode="after")
    def check_store_settings(self) -> Self:
        for prefix in STORE_SETTING_PREFIXES:
            values = {name: value for name, value in self if name.startswith(prefix)}
            missing_names = [name.upper() for name, value in values.items() if not value]
            if 0 < len(missing_names) < len(values):
                raise ValueError(
                    f"{', '.join(missing_names)} must be set with the other {prefix.upper()}*"
                )
        return self
