"""Rotating refresh tokens.

The tokens of one sign-in form a family. A token stays valid until a successor is used, so a
device that lost a response can repeat its request.
"""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from jobslip.auth.schemas import TokenPair
from jobslip.auth.settings import AuthSettings
from jobslip.auth.tokens import create_access_token, generate_secret, hash_secret
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import RefreshToken, User

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def start_token_family(session: Session, *, user_id: UUID, settings: AuthSettings) -> TokenPair:
    return _issue_tokens(
        session, user_id=user_id, family_id=uuid4(), parent_id=None, settings=settings
    )


def rotate_refresh_token(
    session: Session, *, refresh_token: str, settings: AuthSettings
) -> TokenPair:
    token = _lock_refresh_token(session, refresh_token)
    if token is None:
        raise ApiError(
            ErrorCode.INVALID_TOKEN, "refreshToken is unknown or expired", field="refreshToken"
        )
    session.execute(
        delete(RefreshToken).where(
            RefreshToken.family_id == token.family_id,
            RefreshToken.id != token.id,
            RefreshToken.parent_id.is_distinct_from(token.id),
        )
    )
    return _issue_tokens(
        session,
        user_id=token.user_id,
        family_id=token.family_id,
        parent_id=token.id,
        settings=settings,
    )


def revoke_token_family(session: Session, *, refresh_token: str) -> None:
    token = _lock_refresh_token(session, refresh_token)
    if token is not None:
        session.execute(delete(RefreshToken).where(RefreshToken.family_id == token.family_id))
        session.commit()


def _lock_refresh_token(session: Session, refresh_token: str) -> RefreshToken | None:
    """Read the token after locking its user's row, which serializes changes to its family."""
    conditions = (
        RefreshToken.token_hash == hash_secret(refresh_token),
        RefreshToken.expires_at > func.now(),
    )
    user_id = select(RefreshToken.user_id).where(*conditions).scalar_subquery()
    session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    return session.scalar(select(RefreshToken).where(*conditions))


def _issue_tokens(
    session: Session,
    *,
    user_id: UUID,
    family_id: UUID,
    parent_id: UUID | None,
    settings: AuthSettings,
) -> TokenPair:
    refresh_token = generate_secret()
    session.add(
        RefreshToken(
            user_id=user_id,
            family_id=family_id,
            parent_id=parent_id,
            token_hash=hash_secret(refresh_token),
            expires_at=func.now() + REFRESH_TOKEN_LIFETIME,
        )
    )
    session.commit()
    return TokenPair(
        access_token=create_access_token(user_id, settings), refresh_token=refresh_token
    )
