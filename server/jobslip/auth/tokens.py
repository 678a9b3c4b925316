"""Access tokens, and the random secrets that are stored only as hashes."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from jobslip.auth.settings import AuthSettings
from jobslip.errors import ApiError, ErrorCode

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ACCESS_TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessToken:
    user_id: UUID
    expires_at: datetime


def create_access_token(
    user_id: UUID, settings: AuthSettings, *, lifetime: timedelta = ACCESS_TOKEN_LIFETIME
) -> str:
    claims = {"sub": str(user_id), "exp": datetime.now(UTC) + lifetime}
    return jwt.encode(claims, settings.token_secret.get_secret_value(), ACCESS_TOKEN_ALGORITHM)


def decode_access_token(token: str, settings: AuthSettings) -> AccessToken:
    access_token = _verify_signature(token, settings.token_secret.get_secret_value())
    if access_token.expires_at <= datetime.now(UTC):
        raise ApiError(ErrorCode.INVALID_TOKEN, "access token is expired")
    return access_token


# A device sends one token with many requests. A failure raises, so it is never cached.
@lru_cache(maxsize=4096)
def _verify_signature(token: str, secret: str) -> AccessToken:
    try:
        claims = jwt.decode(
            token,
            secret,
            algorithms=[ACCESS_TOKEN_ALGORITHM],
            options={"require": ["exp", "sub"]},
        )
        return AccessToken(UUID(claims["sub"]), datetime.fromtimestamp(claims["exp"], UTC))
    except (jwt.PyJWTError, ValueError) as error:
        raise ApiError(ErrorCode.INVALID_TOKEN, "access token is invalid or expired") from error


def generate_secret() -> str:
    return secrets.token_urlsafe(32)


def hash_secret(secret: str) -> bytes:
    """Hash a random secret. Its entropy makes a salt and key stretching unnecessary."""
    return hashlib.sha256(secret.encode()).digest()
