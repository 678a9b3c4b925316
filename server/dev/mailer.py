"""A mailer that prints to the console and needs neither Redis nor an SMTP server."""

from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from jobslip.errors import ApiError, ErrorCode
from jobslip.mail.outbox import deliver_mail
from jobslip.models import OutboxMail
from jobslip.schemas import ApiModel


class SentMail(ApiModel):
    recipient: str
    subject: str
    body: str


class FakeMailer:
    def __init__(self) -> None:
        self.sent_mails: list[SentMail] = []

    def dispatch_mail(self, session: Session, mail_id: UUID) -> None:
        deliver_mail(session, mail_id, self._print_mail)

    def _print_mail(self, mail: OutboxMail) -> None:
        self.sent_mails.append(SentMail.model_validate(mail))
        print(f"\nTo: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.body}", flush=True)


def create_mail_router(mailer: FakeMailer) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/mails/latest")
    def get_latest_mail(recipient: str) -> SentMail:
        for mail in reversed(mailer.sent_mails):
            if mail.recipient == recipient.lower():
                return mail
        raise ApiError(ErrorCode.NOT_FOUND, f"no mail was sent to {recipient}")

    return router
