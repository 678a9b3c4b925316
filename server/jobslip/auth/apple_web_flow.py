"""Sign in with Apple through the browser, for Android.

Apple posts its result to the server, which redirects to the app with a single-use code. Any
app can claim RETURN_URL, so the code is redeemed only with the PKCE verifier.
"""

import hmac
from datetime import timedelta
from urllib.parse import quote, urlencode
from uuid import UUID

from authlib.oauth2.rfc7636 import create_s256_code_challenge  # type: ignore[import-untyped]
from pydantic import ValidationError
from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from jobslip.auth.apple import authenticate_apple_user, issue_nonce
from jobslip.auth.context import AuthServices
from jobslip.auth.identity import APPLE_URL
from jobslip.auth.schemas import (
    AppleAuthorizationResponse,
    AppleCallbackForm,
    AppleSignInRequest,
    AppleUser,
)
from jobslip.auth.settings import AuthSettings
from jobslip.auth.tokens import generate_secret, hash_secret
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import SignInCode

RETURN_URL = "jobslip://auth/apple"
SIGN_IN_CODE_LIFETIME = timedelta(minutes=5)


def start_authorization(
    session: Session, *, code_challenge: str, settings: AuthSettings
) -> AppleAuthorizationResponse:
    query = {
        "client_id": _get_services_id(settings),
        "redirect_uri": settings.apple_redirect_uri,
        "response_type": "code id_token",
        "response_mode": "form_post",
        "scope": "name email",
        "state": code_challenge,
        "nonce": issue_nonce(session, code_challenge=code_challenge),
    }
    return AppleAuthorizationResponse(
        authorization_url=f"{APPLE_URL}/auth/authorize?{urlencode(query, quote_via=quote)}",
        return_url=RETURN_URL,
    )


def complete_authorization(session: Session, form: AppleCallbackForm, *, auth: AuthServices) -> str:
    """Return the app's address with either a code or an error parameter."""
    if form.id_token is None:
        is_cancelled = form.error == "user_cancelled_authorize"
        query = {"error": "cancelled" if is_cancelled else ErrorCode.INVALID_IDENTITY_TOKEN.value}
    else:
        request = AppleSignInRequest.model_construct(
            id_token=form.id_token, authorization_code=form.code, name=_parse_name(form.user)
        )
        try:
            query = {"code": _issue_sign_in_code(session, request, state=form.state, auth=auth)}
        except ApiError as error:
            query = {"error": error.code.value}
    return f"{RETURN_URL}?{urlencode(query)}"


def redeem_sign_in_code(session: Session, *, code: str, code_verifier: str) -> UUID:
    row = session.execute(
        delete(SignInCode)
        .where(SignInCode.code_hash == hash_secret(code), SignInCode.expires_at > func.now())
        .returning(SignInCode.user_id, SignInCode.code_challenge)
    ).one_or_none()
    if row is None or not hmac.compare_digest(
        row.code_challenge, create_s256_code_challenge(code_verifier)
    ):
        raise ApiError(
            ErrorCode.INVALID_IDENTITY_TOKEN,
            "code is unknown, used or expired, or codeVerifier does not match it",
            field="code",
        )
    user_id: UUID = row.user_id
    return user_id


def _issue_sign_in_code(
    session: Session, request: AppleSignInRequest, *, state: str | None, auth: AuthServices
) -> str:
    user_id, code_challenge = authenticate_apple_user(
        session,
        request,
        auth=auth,
        client_id=_get_services_id(auth.settings),
        redirect_uri=auth.settings.apple_redirect_uri,
    )
    if code_challenge is None or code_challenge != state:
        raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "state does not belong to the nonce claim")
    code = generate_secret()
    session.add(
        SignInCode(
            code_hash=hash_secret(code),
            user_id=user_id,
            code_challenge=code_challenge,
            expires_at=func.now() + SIGN_IN_CODE_LIFETIME,
        )
    )
    session.commit()
    return code


def _parse_name(user_json: str | None) -> str | None:
    """Read the name from the user parameter, which only the first authorization has."""
    try:
        name = AppleUser.model_validate_json(user_json or "").name
    except ValidationError:
        return None
    return f"{name.first_name} {name.last_name}"


def _get_services_id(settings: AuthSettings) -> str:
    if settings.apple_services_id is None:
        raise ApiError(ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE, "APPLE_SERVICES_ID is not set")
    return settings.apple_services_id
