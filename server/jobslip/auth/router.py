from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import RedirectResponse

from jobslip.auth.accounts import erase_account, read_account
from jobslip.auth.apple import authenticate_apple_user, issue_nonce
from jobslip.auth.apple_web_flow import (
    complete_authorization,
    redeem_sign_in_code,
    start_authorization,
)
from jobslip.auth.dependencies import AuthServicesDependency, CurrentUser
from jobslip.auth.identity import verify_id_token
from jobslip.auth.provider import Provider
from jobslip.auth.refresh_tokens import (
    revoke_token_family,
    rotate_refresh_token,
    start_token_family,
)
from jobslip.auth.schemas import (
    Account,
    AppleAuthorizationRequest,
    AppleAuthorizationResponse,
    AppleCallbackForm,
    AppleCodeRequest,
    AppleNonceResponse,
    AppleSignInRequest,
    GoogleSignInRequest,
    RefreshTokenRequest,
    TokenPair,
)
from jobslip.auth.users import upsert_user
from jobslip.concurrency import APPLE_CONCURRENCY_LIMIT, GOOGLE_CONCURRENCY_LIMIT
from jobslip.database import DatabaseSession
from jobslip.media.storage import MediaStorageDependency

router = APIRouter(tags=["auth"])


@router.post("/auth/google", dependencies=[GOOGLE_CONCURRENCY_LIMIT])
def sign_in_with_google(
    body: GoogleSignInRequest, session: DatabaseSession, auth: AuthServicesDependency
) -> TokenPair:
    identity = verify_id_token(
        body.id_token,
        provider=Provider.GOOGLE,
        audiences=auth.settings.google_client_ids,
        key_source=auth.key_source,
    )
    user_id = upsert_user(session, identity)
    return start_token_family(session, user_id=user_id, settings=auth.settings)


@router.post("/auth/apple/nonces")
def create_apple_nonce(session: DatabaseSession) -> AppleNonceResponse:
    """Issue the single-use nonce that the ID token of `POST /auth/apple` must carry."""
    return AppleNonceResponse(nonce=issue_nonce(session))


@router.post("/auth/apple", dependencies=[APPLE_CONCURRENCY_LIMIT])
def sign_in_with_apple(
    body: AppleSignInRequest, session: DatabaseSession, auth: AuthServicesDependency
) -> TokenPair:
    user_id, _ = authenticate_apple_user(
        session, body, auth=auth, client_id=auth.settings.apple_bundle_id
    )
    return start_token_family(session, user_id=user_id, settings=auth.settings)


@router.post("/auth/apple/authorizations")
def start_apple_authorization(
    body: AppleAuthorizationRequest, session: DatabaseSession, auth: AuthServicesDependency
) -> AppleAuthorizationResponse:
    """Start Apple's web flow. The browser comes back to `returnUrl` with `code` or `error`."""
    return start_authorization(session, code_challenge=body.code_challenge, settings=auth.settings)


@router.post(
    "/auth/apple/callback",
    status_code=303,
    response_class=RedirectResponse,
    dependencies=[APPLE_CONCURRENCY_LIMIT],
)
def complete_apple_authorization(
    form: Annotated[AppleCallbackForm, Form()],
    session: DatabaseSession,
    auth: AuthServicesDependency,
) -> str:
    """The redirect URI that is registered with Apple."""
    return complete_authorization(session, form, auth=auth)


@router.post("/auth/apple/exchange")
def exchange_apple_code(
    body: AppleCodeRequest, session: DatabaseSession, auth: AuthServicesDependency
) -> TokenPair:
    user_id = redeem_sign_in_code(session, code=body.code, code_verifier=body.code_verifier)
    return start_token_family(session, user_id=user_id, settings=auth.settings)


@router.post("/auth/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, auth: AuthServicesDependency
) -> TokenPair:
    return rotate_refresh_token(session, refresh_token=body.refresh_token, settings=auth.settings)


@router.post("/auth/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    revoke_token_family(session, refresh_token=body.refresh_token)


@router.get("/me")
def get_account(user: CurrentUser, session: DatabaseSession) -> Account:
    return read_account(session, user)


@router.delete("/me", status_code=204, dependencies=[APPLE_CONCURRENCY_LIMIT])
def delete_account(
    user: CurrentUser,
    session: DatabaseSession,
    auth: AuthServicesDependency,
    media_storage: MediaStorageDependency,
) -> None:
    """Delete the caller's login and, for an owner, the workspace with its files."""
    erase_account(session, user, apple_api=auth.apple_api, media_storage=media_storage)
