"""Assembles the API from its routers and from the services that an entry point passes in."""

from asyncio import Semaphore
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from jobslip import health
from jobslip.auth import router as auth_routes
from jobslip.auth.context import AuthServices
from jobslip.billing import router as billing_routes
from jobslip.billing.context import BillingServices
from jobslip.compression import CompressionMiddleware
from jobslip.customers import router as customers
from jobslip.customers.schemas import MAX_IMPORT_REQUEST_BYTES
from jobslip.database import close_connections, create_session_factory
from jobslip.error_handlers import add_error_handlers
from jobslip.errors import ErrorResponse
from jobslip.exports import router as exports
from jobslip.invites import router as invites
from jobslip.mail.mailer import Mailer
from jobslip.media import router as media
from jobslip.media.schemas import MAX_UPLOAD_REQUEST_BYTES
from jobslip.middleware import AccessLogMiddleware, BodyLimitMiddleware
from jobslip.settings import Settings
from jobslip.sync import router as sync
from jobslip.sync.hub import StreamHub
from jobslip.sync.pools import create_push_pool, create_read_pool
from jobslip.sync.schemas import MAX_PUSH_BYTES
from jobslip.workspaces import router as workspaces

ROUTERS = (
    sync.router,  # First, because routes are matched in order and these are the most frequent.
    health.router,
    auth_routes.router,
    invites.router,
    workspaces.router,
    media.router,
    billing_routes.router,
    customers.router,
    exports.router,
)

# Any other path has `DEFAULT_MAX_BODY_BYTES`.
MAX_BODY_BYTES_BY_PATH = {
    "/sync/push": MAX_PUSH_BYTES,
    "/photos": MAX_UPLOAD_REQUEST_BYTES,
    "/customers/import": MAX_IMPORT_REQUEST_BYTES,
}


@asynccontextmanager
async def _run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    app.state.session_semaphore = Semaphore(settings.database_pool_size)
    app.state.push_pool = create_push_pool(settings.database_url)
    app.state.read_pool = create_read_pool(settings.database_url)
    app.state.stream_hub = StreamHub(settings.database_url, app.state.read_pool)
    async with app.state.stream_hub.run():
        yield
    app.state.push_pool.close()
    app.state.read_pool.close()
    close_connections(app.state.session_factory)


def create_app(
    *, settings: Settings, auth: AuthServices, mailer: Mailer, billing: BillingServices
) -> FastAPI:
    app = FastAPI(
        title="Jobslip",
        version="1.0.0",
        lifespan=_run_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        openapi_url=None,
        telemetry={"auto_configure": False, "tracing": False, "metrics": False, "logs": False},
    )
    app.state.settings = settings
    app.state.auth = auth
    app.state.mailer = mailer
    app.state.billing = billing
    app.state.session_factory = create_session_factory(
        settings.database_url, pool_size=settings.database_pool_size
    )

    add_error_handlers(app)
    app.add_middleware(CompressionMiddleware)
    app.add_middleware(BodyLimitMiddleware, max_bytes_by_path=MAX_BODY_BYTES_BY_PATH)
    app.add_middleware(AccessLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app
