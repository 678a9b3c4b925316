"""Entry point of the mail worker: `celery --app jobslip.worker worker --beat`."""

from functools import partial
from uuid import UUID

from celery import Celery

from jobslip.database import create_session_factory
from jobslip.mail.broker import SEND_MAIL_TASK_NAME
from jobslip.mail.outbox import deliver_mail, list_due_mail_ids
from jobslip.mail.settings import BrokerSettings, SmtpSettings
from jobslip.mail.smtp import send_by_smtp
from jobslip.settings import DatabaseSettings

SCAN_TASK_NAME = "jobslip.publish_due_mail"

smtp_settings = SmtpSettings()
# The engine connects lazily, so each forked worker process opens its own connections.
session_factory = create_session_factory(DatabaseSettings().database_url)

app = Celery("jobslip", broker=BrokerSettings().redis_url.get_secret_value())
app.conf.update(
    task_acks_late=True,
    task_reject_on_worker_lost=True,
    task_ignore_result=True,
    worker_prefetch_multiplier=1,
    broker_connection_max_retries=None,
    beat_schedule={
        SCAN_TASK_NAME: {
            "task": SCAN_TASK_NAME,
            "schedule": smtp_settings.mail_scan_interval_seconds,
        }
    },
)


@app.task(name=SEND_MAIL_TASK_NAME)
def send_mail(mail_id: str) -> None:
    with session_factory() as session:
        deliver_mail(session, UUID(mail_id), partial(send_by_smtp, settings=smtp_settings))


@app.task(name=SCAN_TASK_NAME)
def publish_due_mail() -> None:
    """Publish the mail whose first publication or last attempt failed."""
    with session_factory() as session:
        mail_ids = list_due_mail_ids(session)
    for mail_id in mail_ids:
        send_mail.delay(str(mail_id))
