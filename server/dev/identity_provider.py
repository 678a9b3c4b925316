"""A fake of Apple and Google. It signs real ID tokens, so the production verifier runs."""

import time
from functools import cache
from typing import Any, Literal
from uuid import NAMESPACE_URL, uuid5

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from dev.apple_server import FakeAppleServer
from jobslip.auth.apple_api import AppleApi
from jobslip.auth.context import AuthServices
from jobslip.auth.identity import ISSUERS
from jobslip.auth.provider import Provider
from jobslip.auth.settings import AuthSettings
from jobslip.field_types import EmailAddress, Name
from jobslip.schemas import ApiModel

# Fixed, so that devices stay signed in when the dev server restarts.
TOKEN_SECRET = "development-only-token-secret-of-jobslip"
KEY_ID = "fake-identity-key"
ID_TOKEN_LIFETIME_SECONDS = 600


class IdentityTokenRequest(ApiModel):
    provider: Provider
    email: EmailAddress
    name: Name | None = None
    nonce: str | None = None
    # "unverified" is a Google account on another company's address; "relay" is Hide My Email.
    email_kind: Literal["authoritative", "unverified", "relay"] = "authoritative"


class IdentityTokenResponse(ApiModel):
    id_token: str


def derive_subject(provider: Provider, email: str) -> str:
    return uuid5(NAMESPACE_URL, f"{provider}:{email.lower()}").hex


@cache
def _generate_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


class FakeIdentityProvider:
    """Its `auth` attribute is what create_app takes."""

    def __init__(self) -> None:
        self.private_key = _generate_signing_key()
        self.public_jwk = RSAAlgorithm.to_jwk(self.private_key.public_key(), as_dict=True) | {
            "kid": KEY_ID,
            "alg": "RS256",
        }
        apple_key = ec.generate_private_key(ec.SECP256R1())
        self.settings = _create_settings(apple_key)
        self.apple_server = FakeAppleServer(self.settings, apple_key.public_key())
        apple_api = AppleApi(self.settings, self.apple_server.transport)
        self.auth = AuthServices(self.settings, self, apple_api)

    def get_signing_key(self, provider: Provider, id_token: str) -> jwt.PyJWK:
        return jwt.PyJWK(self.public_jwk)

    def build_claims(self, request: IdentityTokenRequest) -> dict[str, Any]:
        subject = derive_subject(request.provider, request.email)
        now = int(time.time())
        claims: dict[str, Any] = {
            "iss": ISSUERS[request.provider][0],
            "sub": subject,
            "iat": now,
            "exp": now + ID_TOKEN_LIFETIME_SECONDS,
            "email": request.email,
        }
        is_verified = request.email_kind != "unverified"
        if request.provider is Provider.GOOGLE:
            claims |= {
                "aud": self.settings.google_client_ids[0],
                "azp": "fake-android-client",
                "name": request.name,
                "email_verified": is_verified,
                "hd": request.email.rpartition("@")[2] if is_verified else None,
            }
        else:
            claims |= {
                "aud": self.settings.apple_bundle_id,
                "nonce": request.nonce,
                "email_verified": "true" if is_verified else "false",
            }
            if request.email_kind == "relay":
                relay_address = f"{subject[:10]}@privaterelay.appleid.example"
                claims |= {"email": relay_address, "is_private_email": "true"}
        return {name: value for name, value in claims.items() if value is not None}

    def sign_claims(self, claims: dict[str, Any]) -> str:
        return jwt.encode(claims, self.private_key, algorithm="RS256", headers={"kid": KEY_ID})


def create_identity_router(provider: FakeIdentityProvider) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.post("/dev/identity-tokens")
    def create_identity_token(body: IdentityTokenRequest) -> IdentityTokenResponse:
        return IdentityTokenResponse(id_token=provider.sign_claims(provider.build_claims(body)))

    return router


def _create_settings(apple_key: ec.EllipticCurvePrivateKey) -> AuthSettings:
    apple_key_pem = apple_key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return AuthSettings(
        token_secret=SecretStr(TOKEN_SECRET),
        google_client_ids=["fake-web-client"],
        apple_bundle_id="example.jobslip.app",
        apple_team_id="FAKETEAMID",
        apple_key_id="FAKEKEYID",
        apple_private_key=SecretStr(apple_key_pem.decode()),
        apple_services_id="example.jobslip.web",
        apple_redirect_uri="https://api.jobslip.example/auth/apple/callback",
    )
