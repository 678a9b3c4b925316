from email import message_from_bytes, policy
from queue import Queue

import pytest
from aiosmtpd.controller import Controller

from dev.production_server import find_free_port
from jobslip.mail.broker import CeleryMailer
from jobslip.mail.settings import BrokerSettings, SmtpSettings


class FakeMailbox:
    """An aiosmtpd handler that answers RCPT TO with `recipient_reply`."""

    def __init__(self):
        self.port = find_free_port()
        self.recipient_reply = "250 OK"
        self.messages = Queue()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@pytest.fixture
def mailbox():
    mailbox = FakeMailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=30)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture
def smtp_settings(mailbox):
    return SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=mailbox.port,
        smtp_security="none",
        mail_sender="Jobslip <invites@jobslip.example>",
    )


@pytest.fixture
def broker_socket_path(tmp_path_factory):
    """The socket of this test's Redis. Nothing listens on it until the test starts Redis."""
    return tmp_path_factory.mktemp("r") / "s"


@pytest.fixture
def redis_url(broker_socket_path):
    return f"redis+socket://{broker_socket_path}"


@pytest.fixture(autouse=True)
def use_celery_mailer(app, redis_url):
    app.state.mailer = CeleryMailer(BrokerSettings(redis_url=redis_url))
