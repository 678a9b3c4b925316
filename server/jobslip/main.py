"""The production entry: `python -m jobslip.main`."""

import gc
import os
import sys

import structlog
from fastapi import FastAPI
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from jobslip.app import create_app
from jobslip.auth.context import create_auth_services
from jobslip.auth.settings import AuthSettings
from jobslip.billing.settings import BillingSettings
from jobslip.billing.verifiers import create_billing_services
from jobslip.logs import configure_logging
from jobslip.mail.broker import CeleryMailer
from jobslip.mail.settings import BrokerSettings
from jobslip.serving import ServingSettings, serve_app
from jobslip.settings import Settings

SETTINGS_CLASSES: tuple[type[BaseSettings], ...] = (
    ServingSettings,
    Settings,
    AuthSettings,
    BrokerSettings,
    BillingSettings,
)
# Allocations between collections. At Python's default, a full push is interrupted dozens of times
# to walk objects that reference counting frees when the request ends.
GC_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(
        settings=Settings(),
        auth=create_auth_services(AuthSettings()),
        mailer=CeleryMailer(BrokerSettings()),
        billing=create_billing_services(BillingSettings()),
    )
    # Without this, every full collection walks all imported modules and stalls a request.
    gc.freeze()
    gc.set_threshold(GC_THRESHOLD)
    return app


def list_settings_errors() -> list[str]:
    """Describe every missing or invalid environment variable, without its value."""
    messages: list[str] = []
    for settings_class in SETTINGS_CLASSES:
        try:
            settings_class()
        except ValidationError as error:
            for details in error.errors():
                variable = "_".join(str(part) for part in details["loc"]).upper()
                messages.append(f"{variable or settings_class.__name__}: {details['msg']}")
    return messages


def run_server() -> None:
    if errors := list_settings_errors():
        sys.exit("\n".join(["Cannot start with these settings:", *errors]))
    media_directory = Settings().media_directory
    if not (media_directory.is_dir() and os.access(media_directory, os.W_OK)):
        sys.exit(f"MEDIA_DIRECTORY: {media_directory} is not a writable directory")

    configure_logging()
    settings = ServingSettings()
    structlog.get_logger().info("starting", **settings.model_dump())
    serve_app("jobslip.main:create_production_app", settings)


if __name__ == "__main__":
    run_server()
