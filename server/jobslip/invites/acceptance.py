"""The invitee's side: finding and accepting invites."""

from uuid import UUID

from sqlalchemy import ColumnElement, false
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session, aliased

from jobslip.auth.dependencies import find_membership
from jobslip.auth.schemas import PendingInvite
from jobslip.enums import InviteState, Role
from jobslip.errors import ApiError, ErrorCode
from jobslip.invites.codes import hash_invite_code
from jobslip.invites.queries import select_acceptable_invites
from jobslip.invites.rate_limits import WRONG_CODES_PER_USER, increment_rate_counter
from jobslip.invites.service import require_team_plan
from jobslip.models import Invite, Member, User, Workspace
from jobslip.workspaces.lock import lock_workspace


def list_pending_invites(session: Session, user: User) -> list[PendingInvite]:
    owner = aliased(Member)
    rows = session.execute(
        select_acceptable_invites()
        .join(Workspace, Workspace.id == Invite.workspace_id)
        .join(owner, owner.workspace_id == Invite.workspace_id)
        .with_only_columns(
            Invite.id, Workspace.name.label("workspace_name"), owner.name.label("owner_name")
        )
        .where(_match_email(user), owner.role == Role.OWNER)
        .order_by(Invite.expires_at.desc())
    )
    return [PendingInvite.model_validate(row) for row in rows]


def accept_invite_by_id(session: Session, user: User, invite_id: UUID) -> None:
    _require_no_membership(session, user.id)
    invite = session.scalar(
        select_acceptable_invites().where(Invite.id == invite_id, _match_email(user))
    )
    if invite is None:
        raise _create_invalid_invite_error("inviteId")
    _join_workspace(session, user_id=user.id, invite=invite)


def accept_invite_by_code(session: Session, user: User, invite_code: str) -> None:
    _require_no_membership(session, user.id)
    attempt = session.begin_nested()
    increment_rate_counter(session, WRONG_CODES_PER_USER, user.id)
    invite = session.scalar(
        select_acceptable_invites().where(Invite.code_hash == hash_invite_code(invite_code))
    )
    if invite is None:
        session.commit()
        raise _create_invalid_invite_error("inviteCode")
    attempt.rollback()  # Only wrong codes count.
    _join_workspace(session, user_id=user.id, invite=invite)


def _join_workspace(session: Session, *, user_id: UUID, invite: Invite) -> None:
    invite_id = invite.id
    lock = lock_workspace(session, invite.workspace_id)
    # The invite may have been used, replaced or revoked while this request waited for the lock.
    member = session.scalar(
        select_acceptable_invites().with_only_columns(Member).where(Invite.id == invite_id)
    )
    if member is None:
        raise _create_invalid_invite_error(None)
    require_team_plan(lock.workspace)
    try:
        session.delete(invite)
        member.user_id = user_id
        member.invite_state = InviteState.ACCEPTED
        lock.mark_changed(member)
        lock.commit()
    except IntegrityError:
        # A concurrent request gave the user a membership in another workspace.
        session.rollback()
        _require_no_membership(session, user_id)
        raise


def _match_email(user: User) -> ColumnElement[bool]:
    if user.email is None or not user.is_email_authoritative or not user.email.isascii():
        return false()
    return Invite.email == user.email.lower()


def _require_no_membership(session: Session, user_id: UUID) -> None:
    if find_membership(session, user_id) is not None:
        raise ApiError(ErrorCode.ALREADY_MEMBER, f"user {user_id} has an active membership")


def _create_invalid_invite_error(field: str | None) -> ApiError:
    return ApiError(
        ErrorCode.INVALID_INVITE, "invite is unknown, used, revoked or expired", field=field
    )
