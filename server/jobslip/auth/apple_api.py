"""Client of Apple's token endpoints, which account deletion needs for revocation."""

from datetime import UTC, datetime, timedelta

import httpx2
import jwt
import structlog

from jobslip.auth.identity import APPLE_URL
from jobslip.auth.settings import AuthSettings
from jobslip.errors import ApiError, ErrorCode

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
REQUEST_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


class AppleApi:
    def __init__(
        self, settings: AuthSettings, transport: httpx2.BaseTransport | None = None
    ) -> None:
        self._settings = settings
        self._client = httpx2.Client(
            base_url=APPLE_URL, timeout=REQUEST_TIMEOUT_SECONDS, transport=transport
        )

    def fetch_refresh_token(
        self, *, authorization_code: str, client_id: str, redirect_uri: str | None = None
    ) -> str | None:
        """Redeem authorization_code. A failure returns None, so it never blocks a sign-in."""
        form = {"grant_type": "authorization_code", "code": authorization_code}
        if redirect_uri is not None:
            form["redirect_uri"] = redirect_uri
        try:
            response = self._post_form("/auth/token", client_id, form).raise_for_status()
            return str(response.json()["refresh_token"])
        except (httpx2.HTTPError, ValueError, KeyError) as error:
            logger.warning("apple_code_exchange_failed", error_type=type(error).__name__)
            return None

    def revoke_refresh_token(self, *, refresh_token: str, client_id: str) -> None:
        """Revoke refresh_token. Only a failure that a retry can fix raises."""
        form = {"token": refresh_token, "token_type_hint": "refresh_token"}
        try:
            response = self._post_form("/auth/revoke", client_id, form)
            if response.is_server_error:
                response.raise_for_status()
        except httpx2.HTTPError as error:
            raise ApiError(
                ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE,
                "Apple's revocation endpoint is unavailable",
            ) from error
        if not response.is_success:
            logger.error("apple_revocation_refused", status_code=response.status_code)

    def _post_form(self, path: str, client_id: str, form: dict[str, str]) -> httpx2.Response:
        credentials = {"client_id": client_id, "client_secret": self._sign_secret(client_id)}
        return self._client.post(path, data=credentials | form)

    def _sign_secret(self, client_id: str) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": client_id,
            "aud": APPLE_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(
            claims,
            self._settings.apple_private_key.get_secret_value(),
            algorithm="ES256",
            headers={"kid": self._settings.apple_key_id},
        )
