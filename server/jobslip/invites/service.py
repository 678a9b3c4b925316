"""The owner's side: creating, resending, listing and revoking invites."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from jobslip.auth.dependencies import Membership
from jobslip.clock import get_unix_ms
from jobslip.enums import InviteState, Plan, Role
from jobslip.errors import ApiError, ErrorCode
from jobslip.invites.codes import generate_invite_code, hash_invite_code
from jobslip.invites.mail import BODY_TEMPLATE, SUBJECT
from jobslip.invites.queries import select_open_invites
from jobslip.invites.rate_limits import INVITES_PER_WORKSPACE, increment_rate_counter
from jobslip.invites.schemas import CreateInviteRequest, InviteSummary, MailState
from jobslip.mail.mailer import Mailer
from jobslip.models import Invite, Member, OutboxMail, Workspace
from jobslip.workspaces.limits import get_effective_plan, require_free_seat
from jobslip.workspaces.lock import lock_workspace

INVITE_LIFETIME = timedelta(days=14)


def require_team_plan(workspace: Workspace) -> None:
    if get_effective_plan(workspace) == Plan.FREE:
        raise ApiError(ErrorCode.PRO_REQUIRED, "plan is free; invites require pro or custom")


def issue_invite(
    session: Session, request: CreateInviteRequest, *, owner: Membership, mailer: Mailer
) -> InviteSummary:
    """Invite a new or existing employee. Any earlier invite of that employee is replaced."""
    lock = lock_workspace(session, owner.workspace_id)
    require_team_plan(lock.workspace)
    member = _find_invitee(session, request, workspace_id=owner.workspace_id)
    takes_seat = member is None or not member.active
    if takes_seat:
        require_free_seat(session, lock.workspace)
    increment_rate_counter(session, INVITES_PER_WORKSPACE, owner.workspace_id)

    member = member or Member(
        id=uuid4(), workspace_id=owner.workspace_id, role=Role.MEMBER, field_timestamps={}
    )
    took_seat_earlier = _delete_invite(session, member)
    _edit_member(member, name=request.name, email=request.email, active=True)
    if request.hourly_rate is not None:
        _edit_member(member, hourly_rate=Decimal(request.hourly_rate))
    member.user_id = None
    member.invite_state = InviteState.PENDING
    lock.mark_changed(member)
    session.flush()

    code = generate_invite_code()
    invite = Invite(
        workspace_id=owner.workspace_id,
        member_id=member.id,
        email=request.email,
        code_hash=hash_invite_code(code),
        holds_seat=takes_seat or took_seat_earlier,
        expires_at=datetime.now(UTC) + INVITE_LIFETIME,
    )
    session.add(invite)
    session.flush()
    body = BODY_TEMPLATE.format(
        invitee_name=request.name,
        owner_name=session.get_one(Member, (owner.workspace_id, owner.member_id)).name,
        workspace_name=lock.workspace.name,
        code=code,
        lifetime_days=INVITE_LIFETIME.days,
    )
    mail = OutboxMail(
        invite_id=invite.id,
        recipient=invite.email,
        subject=SUBJECT,
        body=body,
        expires_at=invite.expires_at,
    )
    session.add(mail)
    lock.commit()

    summary = _summarize_invite(invite, mail)
    mailer.dispatch_mail(session, mail.id)
    return summary


def cancel_invite(session: Session, *, workspace_id: UUID, member_id: UUID) -> None:
    """Revoke the invite. An employee who was on the team before the invite stays on it."""
    lock = lock_workspace(session, workspace_id)
    member = session.get(Member, (workspace_id, member_id))
    if member is None or member.invite_state != InviteState.PENDING:
        raise ApiError(
            ErrorCode.INVALID_INVITE, f"member {member_id} has no pending invite", field="memberId"
        )
    if _delete_invite(session, member):
        _edit_member(member, active=False)
    member.invite_state = InviteState.REVOKED
    lock.mark_changed(member)
    lock.commit()


def list_open_invites(session: Session, workspace_id: UUID) -> list[InviteSummary]:
    rows = session.execute(
        select_open_invites()
        .add_columns(OutboxMail)
        .outerjoin(OutboxMail, OutboxMail.invite_id == Invite.id)
        .where(Invite.workspace_id == workspace_id)
        .order_by(Invite.expires_at)
    )
    return [_summarize_invite(invite, mail) for invite, mail in rows]


def _find_invitee(
    session: Session, request: CreateInviteRequest, *, workspace_id: UUID
) -> Member | None:
    """Find the employee named by memberId or, failing that, the one who has the address."""
    members_with_address = session.scalars(
        select(Member)
        .where(Member.workspace_id == workspace_id, func.lower(Member.email) == request.email)
        .order_by(Member.active.desc(), Member.id)
    ).all()
    for other in members_with_address:
        is_invited = other.user_id is not None or other.invite_state == InviteState.PENDING
        if other.id != request.member_id and other.active and is_invited:
            raise ApiError(
                ErrorCode.ALREADY_INVITED, f"member {other.id} has this address", field="email"
            )
    if request.member_id is None:
        return next(iter(members_with_address), None)

    member = session.get(Member, (workspace_id, request.member_id))
    if member is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"member {request.member_id} not found", "memberId")
    if member.active and member.user_id is not None:
        raise ApiError(ErrorCode.ALREADY_INVITED, f"member {member.id} has a login", "memberId")
    return member


def _edit_member(member: Member, **values: object) -> None:
    """Set columns that sync also writes, with timestamps so that an older offline edit loses."""
    for column, value in values.items():
        setattr(member, column, value)
    member.field_timestamps = member.field_timestamps | dict.fromkeys(values, get_unix_ms())


def _delete_invite(session: Session, member: Member) -> bool:
    """Delete the member's invite with its unsent mail, and return whether it held the seat."""
    holds_seat = session.scalar(
        delete(Invite)
        .where(Invite.workspace_id == member.workspace_id, Invite.member_id == member.id)
        .returning(Invite.holds_seat)
    )
    return bool(holds_seat) and member.invite_state == InviteState.PENDING


def _summarize_invite(invite: Invite, mail: OutboxMail | None) -> InviteSummary:
    mail_state: MailState = "sent" if mail is None else "failed" if mail.has_failed else "queued"
    return InviteSummary(
        id=invite.id,
        member_id=invite.member_id,
        email=invite.email,
        expires_at=invite.expires_at,
        mail_state=mail_state,
    )
