from typing import Annotated, Protocol
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy.orm import Session


class Mailer(Protocol):
    def dispatch_mail(self, session: Session, mail_id: UUID) -> None:
        """Start the delivery of a committed outbox row. An outage must not raise."""


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


MailerDependency = Annotated[Mailer, Depends(get_mailer)]
