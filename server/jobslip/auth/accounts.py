"""Reading and deleting the caller's account."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from jobslip.auth.apple_api import AppleApi
from jobslip.auth.schemas import Account, AccountMembership, AccountUser
from jobslip.enums import Role
from jobslip.invites.acceptance import list_pending_invites
from jobslip.media.storage import MediaStorage
from jobslip.models import Member, User, Workspace
from jobslip.workspaces.lock import lock_workspace


def read_account(session: Session, user: User) -> Account:
    row = session.execute(
        select(
            Member.workspace_id,
            Workspace.name.label("workspace_name"),
            Member.id.label("member_id"),
            Member.role,
        )
        .join(Workspace, Workspace.id == Member.workspace_id)
        .where(Member.user_id == user.id, Member.active)
    ).one_or_none()
    return Account(
        user=AccountUser.model_validate(user),
        membership=AccountMembership.model_validate(row) if row else None,
        pending_invites=list_pending_invites(session, user),
    )


def erase_account(
    session: Session, user: User, *, apple_api: AppleApi, media_storage: MediaStorage
) -> None:
    """Delete the user's login. An owner's workspace goes with it; a member's work stays.

    The user row is deleted last, so a request that fails midway can be repeated.
    """
    if user.apple_refresh_token and user.apple_client_id:
        apple_api.revoke_refresh_token(
            refresh_token=user.apple_refresh_token, client_id=user.apple_client_id
        )
    memberships = session.execute(
        select(Member.workspace_id, Member.role).where(Member.user_id == user.id)
    ).all()
    for workspace_id, role in memberships:
        if role == Role.OWNER:
            session.execute(delete(Workspace).where(Workspace.id == workspace_id))
            # Before the commit: afterwards, a repeated request would not find the workspace.
            media_storage.delete_workspace_files(workspace_id)
            session.commit()
        else:
            _detach_user(session, user_id=user.id, workspace_id=workspace_id)
    session.execute(delete(User).where(User.id == user.id))
    session.commit()


def _detach_user(session: Session, *, user_id: UUID, workspace_id: UUID) -> None:
    lock = lock_workspace(session, workspace_id)
    members = session.scalars(
        select(Member).where(Member.workspace_id == workspace_id, Member.user_id == user_id)
    ).all()
    for member in members:
        member.user_id = None
        member.email = None
        member.invite_state = None
        member.active = False
        lock.mark_changed(member)
    lock.commit()
