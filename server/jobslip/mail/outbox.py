"""Delivery of outbox rows. A row is deleted only after the mail server has accepted it."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from jobslip.invites.queries import select_open_invites
from jobslip.models import Invite, OutboxMail

# Longer than an SMTP exchange can take, so a second worker never repeats an attempt in progress.
FIRST_RETRY_DELAY = timedelta(minutes=1)
MAX_RETRY_DELAY = timedelta(minutes=10)

logger = structlog.get_logger()


class TemporaryMailError(Exception):
    """The mail server is unreachable or misconfigured, or asked for a later attempt."""


class PermanentMailError(Exception):
    """The mail server refused the recipient."""


def deliver_mail(session: Session, mail_id: UUID, send_mail: Callable[[OutboxMail], None]) -> None:
    """Make one attempt if the mail is due. Duplicate calls for mail_id send it once."""
    mail = _claim_mail(session, mail_id)
    if mail is None:
        return
    try:
        send_mail(mail)
    except TemporaryMailError as error:
        logger.warning("mail_deferred", mail_id=str(mail_id), reason=str(error))
        return
    except PermanentMailError as error:
        logger.warning("mail_refused", mail_id=str(mail_id), reason=str(error))
        session.execute(
            update(OutboxMail).where(OutboxMail.id == mail_id).values(has_failed=True, body="")
        )
    else:
        session.execute(delete(OutboxMail).where(OutboxMail.id == mail_id))
    session.commit()


def list_due_mail_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(select(OutboxMail.id).where(*_build_due_conditions())).all()


def _claim_mail(session: Session, mail_id: UUID) -> OutboxMail | None:
    """Schedule the next attempt before making this one, so a killed worker loses nothing."""
    mail = session.scalar(
        select(OutboxMail)
        .where(OutboxMail.id == mail_id, *_build_due_conditions())
        .with_for_update()
    )
    if mail is not None:
        retry_delay = min(FIRST_RETRY_DELAY * (mail.attempt_count + 1), MAX_RETRY_DELAY)
        mail.attempt_count += 1
        mail.next_attempt_at = func.now() + retry_delay
    session.commit()
    return mail


def _build_due_conditions() -> list[ColumnElement[bool]]:
    return [
        ~OutboxMail.has_failed,
        OutboxMail.next_attempt_at <= func.now(),
        OutboxMail.expires_at > func.now(),
        select_open_invites().where(Invite.id == OutboxMail.invite_id).exists(),
    ]
