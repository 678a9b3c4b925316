from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, StringConstraints

from jobslip.auth.provider import Provider
from jobslip.enums import Role
from jobslip.field_types import Name
from jobslip.schemas import ApiModel

# Printable ASCII: every token, code and nonce is base64url text or a JWT.
Credential = Annotated[str, StringConstraints(max_length=8192, pattern=r"^[!-~]+$")]
# RFC 7636: an S256 challenge has 43 characters, and a verifier 43 to 128.
CodeChallenge = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
CodeVerifier = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9._~-]{43,128}$")]


class GoogleSignInRequest(ApiModel):
    id_token: Credential


class AppleSignInRequest(ApiModel):
    id_token: Credential
    name: Name | None = None
    authorization_code: Credential | None = None


class AppleNonceResponse(ApiModel):
    nonce: str


class AppleAuthorizationRequest(ApiModel):
    code_challenge: CodeChallenge


class AppleAuthorizationResponse(ApiModel):
    authorization_url: str
    return_url: str


class AppleCallbackForm(BaseModel):
    """The form that Apple posts at the end of the web flow."""

    state: Credential | None = None
    id_token: Credential | None = None
    code: Credential | None = None
    user: str | None = None
    error: str | None = None


class AppleUserName(ApiModel):
    first_name: str = ""
    last_name: str = ""


class AppleUser(ApiModel):
    name: AppleUserName


class AppleCodeRequest(ApiModel):
    code: Credential
    code_verifier: CodeVerifier


class RefreshTokenRequest(ApiModel):
    refresh_token: Credential


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class AccountUser(ApiModel):
    id: UUID
    name: str
    email: str | None
    provider: Provider


class AccountMembership(ApiModel):
    workspace_id: UUID
    workspace_name: str
    member_id: UUID
    role: Role


class PendingInvite(ApiModel):
    id: UUID
    workspace_name: str
    owner_name: str


class Account(ApiModel):
    user: AccountUser
    membership: AccountMembership | None
    pending_invites: list[PendingInvite]
