"""Access tokens, and the random secrets that are stored only as hashes."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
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
    try:
        claims = jwt.decode(
            token,
            settings.token_secret.get_secret_value(),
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
