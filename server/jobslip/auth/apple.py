"""Sign in with Apple: the nonce and user handling that the native and web flows share."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.orm import Session

from jobslip.auth.context import AuthServices
from jobslip.auth.identity import verify_id_token
from jobslip.auth.provider import Provider
from jobslip.auth.schemas import AppleSignInRequest
from jobslip.auth.tokens import generate_secret, hash_secret
from jobslip.auth.users import upsert_user
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import AppleNonce, User

NONCE_LIFETIME = timedelta(minutes=15)


def issue_nonce(session: Session, *, code_challenge: str | None = None) -> str:
    nonce = generate_secret()
    session.add(
        AppleNonce(
            nonce_hash=hash_secret(nonce),
            code_challenge=code_challenge,
            expires_at=func.now() + NONCE_LIFETIME,
        )
    )
    session.commit()
    return nonce


def authenticate_apple_user(
    session: Session,
    request: AppleSignInRequest,
    *,
    auth: AuthServices,
    client_id: str,
    redirect_uri: str | None = None,
) -> tuple[UUID, str | None]:
    """Verify the ID token, consume its nonce and store the user. The caller commits.

    Returns the user's id and the PKCE challenge that the nonce was issued with.
    """
    identity = verify_id_token(
        request.id_token, provider=Provider.APPLE, audiences=[client_id], key_source=auth.key_source
    )
    # Apple is called before the first statement, so no transaction waits for the network.
    refresh_token = request.authorization_code and auth.apple_api.fetch_refresh_token(
        authorization_code=request.authorization_code,
        client_id=client_id,
        redirect_uri=redirect_uri,
    )
    code_challenge = _consume_nonce(session, identity.nonce)
    user_id = upsert_user(session, replace(identity, name=request.name))
    if refresh_token:
        session.execute(
            update(User)
            .where(User.id == user_id)
            .values(apple_refresh_token=refresh_token, apple_client_id=client_id)
        )
    return user_id, code_challenge


def _consume_nonce(session: Session, nonce: str | None) -> str | None:
    row = session.execute(
        delete(AppleNonce)
        .where(
            AppleNonce.nonce_hash == hash_secret(nonce or ""), AppleNonce.expires_at > func.now()
        )
        .returning(AppleNonce.code_challenge)
    ).one_or_none()
    if row is None:
        raise ApiError(
            ErrorCode.INVALID_IDENTITY_TOKEN,
            "nonce claim of idToken is missing, unknown, used or expired",
            field="idToken",
        )
    code_challenge: str | None = row.code_challenge
    return code_challenge
