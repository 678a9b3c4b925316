from sqlalchemy import Select, and_, func, select

from jobslip.enums import InviteState
from jobslip.models import Invite, Member


def select_open_invites() -> Select[Invite]:
    """Select the invites, expired ones included, whose member still awaits them.

    Removing the member or changing the member's address through sync closes an invite.
    """
    return (
        select(Invite)
        .join(
            Member, and_(Member.workspace_id == Invite.workspace_id, Member.id == Invite.member_id)
        )
        .where(
            Member.active,
            Member.invite_state == InviteState.PENDING,
            func.lower(Member.email) == Invite.email,
        )
    )


def select_acceptable_invites() -> Select[Invite]:
    return select_open_invites().where(Invite.expires_at > func.now())
