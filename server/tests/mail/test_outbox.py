"""Each invite here is created while the broker is down, so its mail waits in the outbox."""

from functools import partial

import pytest
from sqlalchemy import func, select, update

from jobslip.mail.outbox import deliver_mail, list_due_mail_ids
from jobslip.mail.smtp import send_by_smtp
from jobslip.models import OutboxMail
from tests.invites.requests import INVITEE_EMAIL, list_invites, send_invite, send_revocation


@pytest.fixture
def deliver_due_mail(session_factory, smtp_settings):
    def deliver_all():
        with session_factory() as session:
            for mail_id in list_due_mail_ids(session):
                deliver_mail(session, mail_id, partial(send_by_smtp, settings=smtp_settings))

    return deliver_all


def make_all_mail_due(session):
    session.execute(update(OutboxMail).values(next_attempt_at=func.now()))
    session.commit()


def get_mail_state(owner):
    [invite] = list_invites(owner)
    return invite["mailState"]


def test_broker_outage_only_delays_the_mail(owner, mailbox, deliver_due_mail):
    assert send_invite(owner).json()["mailState"] == "queued"

    deliver_due_mail()

    assert mailbox.messages.get_nowait()["To"] == INVITEE_EMAIL
    assert get_mail_state(owner) == "sent"


def test_temporary_refusal_is_retried_later(owner, mailbox, deliver_due_mail, session):
    send_invite(owner)
    mailbox.recipient_reply = "451 Try again later"
    deliver_due_mail()
    mailbox.recipient_reply = "250 OK"

    deliver_due_mail()
    assert mailbox.messages.qsize() == 0

    make_all_mail_due(session)
    deliver_due_mail()
    assert mailbox.messages.qsize() == 1


def test_permanent_refusal_is_reported_to_the_owner(owner, mailbox, deliver_due_mail, session):
    send_invite(owner)
    mailbox.recipient_reply = "550 No such user"

    deliver_due_mail()

    make_all_mail_due(session)
    assert get_mail_state(owner) == "failed"
    assert list_due_mail_ids(session) == []


def test_server_without_tls_gets_nothing_by_default(
    owner, mailbox, smtp_settings, deliver_due_mail
):
    smtp_settings.smtp_security = type(smtp_settings).model_fields["smtp_security"].default
    send_invite(owner)

    deliver_due_mail()

    assert mailbox.messages.empty()
    assert get_mail_state(owner) == "queued"


def test_duplicate_task_during_an_attempt_sends_nothing(owner, session, session_factory):
    send_invite(owner)
    mail_id = session.scalar(select(OutboxMail.id))
    duplicate_mails = []

    def run_duplicate_task(mail):
        with session_factory() as other_session:
            deliver_mail(other_session, mail_id, duplicate_mails.append)

    deliver_mail(session, mail_id, run_duplicate_task)

    assert duplicate_mails == []
    assert get_mail_state(owner) == "sent"


def test_mail_of_a_revoked_invite_is_not_sent(owner, mailbox, deliver_due_mail):
    send_revocation(owner, send_invite(owner).json()["memberId"])

    deliver_due_mail()

    assert mailbox.messages.empty()


@pytest.mark.parametrize("fields", [{"active": False}, {"email": "right@northside.example"}])
def test_mail_of_an_invite_closed_through_sync_is_not_sent(
    owner, mailbox, deliver_due_mail, fields
):
    owner.save_record("member", fields, id=send_invite(owner).json()["memberId"])

    deliver_due_mail()

    assert mailbox.messages.empty()


def test_user_text_stays_in_the_plain_text_body(owner, mailbox, deliver_due_mail):
    send_invite(owner, name="Zoë {code}\r\nBcc: other@northside.example")

    deliver_due_mail()

    message = mailbox.messages.get_nowait()
    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert "Hello Zoë {code}" in message.get_content()
