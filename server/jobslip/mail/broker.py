"""The API's side of the Celery queue."""

from uuid import UUID

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from sqlalchemy.orm import Session

from jobslip.mail.settings import BrokerSettings

SEND_MAIL_TASK_NAME = "jobslip.send_mail"

logger = structlog.get_logger()


class CeleryMailer:
    """Publishes a mail's id. If the broker is down, the worker's periodic scan finds the row."""

    def __init__(self, settings: BrokerSettings) -> None:
        self._celery = Celery(broker=settings.redis_url.get_secret_value(), set_as_current=False)
        # Without these limits, an unresponsive broker blocks the request indefinitely.
        self._celery.conf.broker_transport_options = {
            "max_retries": 0,
            "socket_timeout": 1,
            "socket_connect_timeout": 1,
        }

    def dispatch_mail(self, session: Session, mail_id: UUID) -> None:
        try:
            self._celery.send_task(SEND_MAIL_TASK_NAME, args=[str(mail_id)], retry=False)
        except OperationalError:
            logger.warning("mail_publish_failed", mail_id=str(mail_id))
