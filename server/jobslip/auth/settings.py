from typing import Annotated, Self

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import NoDecode

from jobslip.settings import EnvironmentSettings

MIN_TOKEN_SECRET_LENGTH = 32


class AuthSettings(EnvironmentSettings):
    token_secret: SecretStr = Field(min_length=MIN_TOKEN_SECRET_LENGTH)
    google_client_ids: Annotated[list[str], NoDecode] = Field(min_length=1)
    apple_bundle_id: str
    apple_team_id: str
    apple_key_id: str
    apple_private_key: SecretStr
    # Sign in with Apple on Android is available when both of these are set.
    apple_services_id: str | None = None
    apple_redirect_uri: str | None = None

    @field_validator("google_client_ids", mode="before")
    @classmethod
    def split_client_ids(cls, value: object) -> object:
        if isinstance(value, str):
            return [client_id.strip() for client_id in value.split(",") if client_id.strip()]
        return value

    @field_validator("apple_private_key")
    @classmethod
    def check_private_key(cls, value: SecretStr) -> SecretStr:
        try:
            load_pem_private_key(value.get_secret_value().encode(), password=None)
        except ValueError as error:
            raise ValueError("APPLE_PRIVATE_KEY is not the PEM text of a .p8 key") from error
        return value

    @model_validator(mode="after")
    def check_web_flow_settings(self) -> Self:
        if (self.apple_services_id is None) != (self.apple_redirect_uri is None):
            raise ValueError("APPLE_SERVICES_ID and APPLE_REDIRECT_URI must be set together")
        return self
