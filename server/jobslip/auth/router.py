from fastapi import APIRouter

from jobslip.auth.schemas import *

router = APIRouter(tags=["auth"])


@router.post("/auth/google")
def sign_in_with_google(body: GoogleSignInRequest) -> TokenPair:
    raise NotImplementedError


@router.post("/auth/apple/nonces")
def create_apple_nonce() -> AppleNonceResponse:
    raise NotImplementedError


@router.post("/auth/apple")
def sign_in_with_apple(body: AppleSignInRequest) -> TokenPair:
    raise NotImplementedError


@router.post("/auth/apple/authorizations")
def start_apple_authorization(body: AppleAuthorizationRequest) -> AppleAuthorizationResponse:
    raise NotImplementedError


@router.post("/auth/apple/exchange")
def exchange_apple_code(body: AppleCodeRequest) -> TokenPair:
    raise NotImplementedError


@router.post("/auth/refresh")
def refresh_tokens(body: RefreshTokenRequest) -> TokenPair:
    raise NotImplementedError


@router.post("/auth/sign-out", status_code=204)
def sign_out(body: RefreshTokenRequest) -> None:
    raise NotImplementedError


@router.get("/me")
def get_account() -> Account:
    raise NotImplementedError


@router.delete("/me", status_code=204)
def delete_account() -> None:
    raise NotImplementedError
