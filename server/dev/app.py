"""The API with fakes in place of its outside services. The dev entry and the tests run it."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import DEFAULT_DATABASE_URL
from dev.identity_provider import FakeIdentityProvider, create_identity_router
from dev.mailer import FakeMailer, create_mail_router
from dev.purchase_verifier import create_fake_billing_services
from jobslip.app import create_app
from jobslip.settings import Settings


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    media_directory: Path = Path(__file__).parent.parent / ".media"


def create_app_with_fakes(settings: Settings) -> FastAPI:
    """Create the API with the production routes only."""
    return create_app(
        settings=settings,
        auth=FakeIdentityProvider().auth,
        mailer=FakeMailer(),
        billing=create_fake_billing_services(),
    )


def create_dev_app(settings: Settings) -> FastAPI:
    """Add the `/dev` routes, and CORS for the browser preview."""
    app = create_app_with_fakes(settings)
    app.include_router(create_identity_router(app.state.auth.key_source))
    app.include_router(create_mail_router(app.state.mailer))
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )
    return app
