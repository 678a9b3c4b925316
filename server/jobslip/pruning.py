"""Deletes the rows that no request can use any more."""

from sqlalchemy import delete, exists, func
from sqlalchemy.orm import Session

from jobslip.enums import InviteState
from jobslip.models import AppleNonce, Invite, Member, RateCounter, RefreshToken, SignInCode
from jobslip.sync.applied_changes import prune_applied_changes


def prune_tables(session: Session) -> None:
    """Commit after each table, so that no lock is held while another is awaited."""
    for model in (AppleNonce, SignInCode, RefreshToken, RateCounter):
        session.execute(delete(model).where(model.expires_at <= func.now()))
        session.commit()

    # An expired invite stays while its member is pending: the owner can still resend or revoke it.
    is_pending = exists().where(
        Member.workspace_id == Invite.workspace_id,
        Member.id == Invite.member_id,
        Member.invite_state == InviteState.PENDING,
    )
    session.execute(delete(Invite).where(~is_pending))
    session.commit()

    prune_applied_changes(session)
