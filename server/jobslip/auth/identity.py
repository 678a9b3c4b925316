"""Verification of Apple and Google ID tokens."""

from collections.abc import Mapping
from dataclasses import dataclass
from json import JSONDecodeError
from typing import Any, Protocol

import jwt
from authlib.oidc.core import CodeIDToken  # type: ignore[import-untyped]
from joserfc.errors import JoseError

from jobslip.auth.provider import Provider
from jobslip.errors import ApiError, ErrorCode

APPLE_URL = "https://appleid.apple.com"
CLOCK_LEEWAY_SECONDS = 60
ISSUERS = {
    Provider.APPLE: [APPLE_URL],
    Provider.GOOGLE: ["https://accounts.google.com", "accounts.google.com"],
}
KEY_SET_URLS = {
    Provider.APPLE: f"{APPLE_URL}/auth/keys",
    Provider.GOOGLE: "https://www.googleapis.com/oauth2/v3/certs",
}


class IdentityKeySource(Protocol):
    def get_signing_key(self, provider: Provider, id_token: str) -> jwt.PyJWK: ...


class RemoteKeySource:
    """Fetches and caches each provider's published signing keys."""

    def __init__(self, key_set_urls: Mapping[Provider, str] = KEY_SET_URLS) -> None:
        self._clients = {
            provider: jwt.PyJWKClient(url, lifespan=3600, timeout=5)
            for provider, url in key_set_urls.items()
        }

    def get_signing_key(self, provider: Provider, id_token: str) -> jwt.PyJWK:
        return self._clients[provider].get_signing_key_from_jwt(id_token)


@dataclass(frozen=True)
class Identity:
    provider: Provider
    subject: str
    name: str | None
    email: str | None
    is_email_verified: bool
    is_email_authoritative: bool
    nonce: str | None


def verify_id_token(
    id_token: str, *, provider: Provider, audiences: list[str], key_source: IdentityKeySource
) -> Identity:
    try:
        token = jwt.decode_complete(
            id_token,
            key_source.get_signing_key(provider, id_token),
            algorithms=["RS256"],
            audience=audiences,
            issuer=ISSUERS[provider],
            leeway=CLOCK_LEEWAY_SECONDS,
        )
        options = {
            "iss": {"essential": True, "values": ISSUERS[provider]},
            "aud": {"essential": True, "values": audiences},
        }
        # No client_id parameter: it would refuse Google's mobile tokens, whose azp is not aud.
        claims = CodeIDToken(token["payload"], token["header"], options)
        claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, JSONDecodeError, OSError) as error:
        raise ApiError(
            ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE, f"signing keys of {provider} are unavailable"
        ) from error
    except (jwt.PyJWTError, JoseError) as error:
        raise ApiError(
            ErrorCode.INVALID_IDENTITY_TOKEN,
            f"idToken is not a valid {provider} ID token ({type(error).__name__})",
            field="idToken",
        ) from error
    return Identity(
        provider=provider,
        subject=claims["sub"],
        name=claims.get("name"),
        email=claims.get("email"),
        is_email_verified=_is_true(claims.get("email_verified")),
        is_email_authoritative=_is_email_authoritative(provider, claims),
        nonce=claims.get("nonce"),
    )


def _is_email_authoritative(provider: Provider, claims: Mapping[str, Any]) -> bool:
    """Whether the provider vouches that the user controls the email claim's mailbox."""
    if not claims.get("email") or not _is_true(claims.get("email_verified")):
        return False
    if provider is Provider.APPLE:
        return not _is_true(claims.get("is_private_email"))
    return claims["email"].lower().endswith("@gmail.com") or bool(claims.get("hd"))


def _is_true(claim: object) -> bool:
    """Providers send boolean claims as JSON booleans or as the strings "true" and "false"."""
    return claim is True or claim == "true"
