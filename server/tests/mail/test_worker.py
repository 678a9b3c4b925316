"""The real worker process, with a Redis of its own and a local SMTP server."""

import json
import os
import subprocess
import sys
from contextlib import contextmanager

from redis import Redis

from jobslip.mail.broker import SEND_MAIL_TASK_NAME
from tests.invites.requests import send_invite

DELIVERY_TIMEOUT_SECONDS = 90
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "jobslip.worker"]
# On macOS, Celery spawns its pool's processes instead of forking them, and their tasks then fail.
WORKER_POOL = "solo" if sys.platform == "darwin" else "prefork"


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen(arguments, **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_redis(socket_path):
    arguments = ["redis-server", "--port", "0", "--unixsocket", socket_path, "--save", ""]
    with run_process(arguments, stdout=subprocess.PIPE, text=True) as process:
        next(line for line in process.stdout if "ready to accept connections" in line.lower())
        yield


def test_worker_sends_mail_from_during_and_after_a_broker_outage(
    owner, mailbox, smtp_settings, broker_socket_path, redis_url, database_url, tmp_path
):
    smtp_values = smtp_settings.model_dump(exclude_none=True)
    environment = os.environ | {name.upper(): str(value) for name, value in smtp_values.items()}
    environment |= {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "MAIL_SCAN_INTERVAL_SECONDS": "1",
    }
    worker_arguments = [*CELERY_COMMAND, "worker", "--pool", WORKER_POOL, "--concurrency", "2"]
    beat_arguments = [*CELERY_COMMAND, "beat", "--schedule", tmp_path / "schedule"]

    send_invite(owner, email="during@northside.example").raise_for_status()
    with (
        run_redis(broker_socket_path),
        run_process(worker_arguments, env=environment),
        run_process(beat_arguments, env=environment),
    ):
        send_invite(owner, email="after@northside.example").raise_for_status()
        messages = [mailbox.messages.get(timeout=DELIVERY_TIMEOUT_SECONDS) for _ in range(2)]

    recipients = sorted(message["To"] for message in messages)
    assert recipients == ["after@northside.example", "during@northside.example"]
    assert mailbox.messages.empty()


def test_invite_is_published_without_waiting_for_the_scan(owner, broker_socket_path):
    with run_redis(broker_socket_path), Redis(unix_socket_path=str(broker_socket_path)) as redis:
        send_invite(owner).raise_for_status()
        [message] = redis.lrange("celery", 0, -1)

    assert json.loads(message)["headers"]["task"] == SEND_MAIL_TASK_NAME
