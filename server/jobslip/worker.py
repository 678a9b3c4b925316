"""Entry point of `celery --app jobslip.worker worker`, and of its scheduler, `beat`."""

import logging
from functools import partial
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from celery.signals import setup_logging

from jobslip.billing.reconciliation import RECONCILE_INTERVAL_SECONDS, reconcile_plans
from jobslip.billing.settings import BillingSettings
from jobslip.billing.verifiers import create_billing_services
from jobslip.database import create_session_factory
from jobslip.logs import configure_logging
from jobslip.mail.broker import SEND_MAIL_TASK_NAME
from jobslip.mail.outbox import deliver_mail, list_due_mail_ids
from jobslip.mail.settings import BrokerSettings, SmtpSettings
from jobslip.mail.smtp import send_by_smtp
from jobslip.pruning import prune_tables
from jobslip.settings import DatabaseSettings

smtp_settings = SmtpSettings()
billing = create_billing_services(BillingSettings())
# The engine connects lazily, so each forked worker process opens its own connections.
session_factory = create_session_factory(DatabaseSettings().database_url)

app = Celery("jobslip", broker=BrokerSettings().redis_url.get_secret_value())
app.conf.update(
    task_acks_late=True,
    task_reject_on_worker_lost=True,
    task_ignore_result=True,
    worker_prefetch_multiplier=1,
    broker_connection_max_retries=None,
)


def _remove_error_message(record: logging.LogRecord) -> bool:
    """Celery's log line of a failed task has the exception's message, which may quote user data."""
    record.msg = str(record.msg).replace(": %(exc)s", "")
    return True


logging.getLogger("celery.app.trace").addFilter(_remove_error_message)


@setup_logging.connect
def replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging()


@app.task(name=SEND_MAIL_TASK_NAME)
def send_mail(mail_id: str) -> None:
    with session_factory() as session:
        deliver_mail(session, UUID(mail_id), partial(send_by_smtp, settings=smtp_settings))


@app.task
def publish_due_mail() -> None:
    """Publish the mail whose first publication or last attempt failed."""
    with session_factory() as session:
        mail_ids = list_due_mail_ids(session)
    for mail_id in mail_ids:
        send_mail.delay(str(mail_id))


@app.task
def prune_expired_rows() -> None:
    with session_factory() as session:
        prune_tables(session)


@app.task
def reconcile_workspace_plans() -> None:
    with session_factory() as session:
        reconcile_plans(session, billing)


app.add_periodic_task(
    RECONCILE_INTERVAL_SECONDS, reconcile_workspace_plans.s(), expires=RECONCILE_INTERVAL_SECONDS
)
app.add_periodic_task(smtp_settings.mail_scan_interval_seconds, publish_due_mail.s())
app.add_periodic_task(crontab(minute=0), prune_expired_rows.s())
