from fastapi import APIRouter

from jobslip.auth.schemas import Account
from jobslip.invites.schemas import *

router = APIRouter(tags=["invites"])


@router.get("/invites")
def list_invites() -> list[InviteSummary]:
    raise NotImplementedError


@router.post("/invites")
def create_invite(body: CreateInviteRequest) -> InviteSummary:
    raise NotImplementedError


@router.post("/invites/revoke", status_code=204)
def revoke_invite(body: RevokeInviteRequest) -> None:
    raise NotImplementedError


@router.post("/invites/accept")
def accept_invite(body: AcceptInviteRequest) -> Account:
    raise NotImplementedError
