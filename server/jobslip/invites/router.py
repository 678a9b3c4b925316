from fastapi import APIRouter

from jobslip.auth.accounts import read_account
from jobslip.auth.dependencies import CurrentOwner, CurrentUser
from jobslip.auth.schemas import Account
from jobslip.database import DatabaseSession
from jobslip.invites.acceptance import accept_invite_by_code, accept_invite_by_id
from jobslip.invites.schemas import (
    AcceptInviteRequest,
    CreateInviteRequest,
    InviteSummary,
    RevokeInviteRequest,
)
from jobslip.invites.service import cancel_invite, issue_invite, list_open_invites
from jobslip.mail.mailer import MailerDependency

router = APIRouter(tags=["invites"])


@router.get("/invites")
def list_invites(owner: CurrentOwner, session: DatabaseSession) -> list[InviteSummary]:
    return list_open_invites(session, owner.workspace_id)


@router.post("/invites")
def create_invite(
    body: CreateInviteRequest,
    owner: CurrentOwner,
    session: DatabaseSession,
    mailer: MailerDependency,
) -> InviteSummary:
    """Mail an invite. `memberId` invites an existing employee, or resends with a new code."""
    return issue_invite(session, body, owner=owner, mailer=mailer)


@router.post("/invites/revoke", status_code=204)
def revoke_invite(body: RevokeInviteRequest, owner: CurrentOwner, session: DatabaseSession) -> None:
    cancel_invite(session, workspace_id=owner.workspace_id, member_id=body.member_id)


@router.post("/invites/accept")
def accept_invite(
    body: AcceptInviteRequest, user: CurrentUser, session: DatabaseSession
) -> Account:
    """Accept by `inviteCode`, or by the `inviteId` of an invite that `GET /me` lists."""
    if body.invite_id is not None:
        accept_invite_by_id(session, user, body.invite_id)
    else:
        accept_invite_by_code(session, user, body.invite_code or "")
    return read_account(session, user)
