"""An in-process fake of Apple's /auth/token and /auth/revoke endpoints."""

from urllib.parse import parse_qsl

import httpx2
import jwt
from cryptography.hazmat.primitives.asymmetric import ec

from jobslip.auth.identity import APPLE_URL
from jobslip.auth.settings import AuthSettings


class FakeAppleServer:
    """Checks the client secret, and records the forms that it accepted by path."""

    def __init__(self, settings: AuthSettings, public_key: ec.EllipticCurvePublicKey) -> None:
        self._settings = settings
        self._public_key = public_key
        self.transport = httpx2.MockTransport(self._handle_request)
        self.accepted_forms: dict[str, list[dict[str, str]]] = {}
        self.failure_status_code: int | None = None

    def _handle_request(self, request: httpx2.Request) -> httpx2.Response:
        if self.failure_status_code is not None:
            return httpx2.Response(self.failure_status_code)
        form = dict(parse_qsl(request.content.decode()))
        if not self._is_client_secret_valid(form):
            return httpx2.Response(400, json={"error": "invalid_client"})
        self.accepted_forms.setdefault(request.url.path, []).append(form)
        if request.url.path == "/auth/token":
            return httpx2.Response(200, json={"refresh_token": f"refresh-{form['code']}"})
        return httpx2.Response(200 if request.url.path == "/auth/revoke" else 404)

    def _is_client_secret_valid(self, form: dict[str, str]) -> bool:
        try:
            secret = jwt.decode_complete(
                form["client_secret"],
                self._public_key,
                algorithms=["ES256"],
                audience=APPLE_URL,
                issuer=self._settings.apple_team_id,
                subject=form["client_id"],
                options={"require": ["iat", "exp", "sub"]},
            )
        except jwt.PyJWTError:
            return False
        return bool(secret["header"].get("kid") == self._settings.apple_key_id)
