from typing import Literal

from pydantic import PositiveInt, SecretStr

from jobslip.settings import EnvironmentSettings


class BrokerSettings(EnvironmentSettings):
    """Read by the API and by the worker."""

    redis_url: SecretStr


class SmtpSettings(EnvironmentSettings):
    """Read by the worker only."""

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str
    mail_scan_interval_seconds: PositiveInt = 30
