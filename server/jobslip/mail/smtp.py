import asyncio
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr

import aiosmtplib

from jobslip.mail.outbox import PermanentMailError, TemporaryMailError
from jobslip.mail.settings import SmtpSettings
from jobslip.models import OutboxMail

SEND_TIMEOUT_SECONDS = 45


def send_by_smtp(mail: OutboxMail, settings: SmtpSettings) -> None:
    """Raise errors that name only types and reply codes: SMTP replies quote the address."""
    password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
    exchange = aiosmtplib.send(
        _build_message(mail, settings.mail_sender),
        recipients=[mail.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=password,
        # An explicit start_tls disables the library's fallback to plaintext.
        start_tls=settings.smtp_security == "starttls",
        use_tls=settings.smtp_security == "tls",
    )
    try:
        asyncio.run(asyncio.wait_for(exchange, SEND_TIMEOUT_SECONDS))
    except aiosmtplib.SMTPRecipientsRefused as error:
        reply_code = error.recipients[0].code
        error_type = PermanentMailError if reply_code >= 500 else TemporaryMailError
        raise error_type(f"RCPT TO was answered with {reply_code}") from None
    except (aiosmtplib.SMTPException, OSError) as error:
        raise TemporaryMailError(type(error).__name__) from None


def _build_message(mail: OutboxMail, sender: str) -> EmailMessage:
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(mail.created_at)
    # Stable across attempts, so that a mailbox can drop a duplicate.
    message["Message-ID"] = f"<{mail.id}@{sender_domain}>"
    message.set_content(mail.body)
    return message
