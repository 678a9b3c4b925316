from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from jobslip.auth.router import router as auth_router
from jobslip.errors import ErrorResponse
from jobslip.invites.router import router as invites_router
from jobslip.media.router import router as media_router
from jobslip.sync.router import router as sync_router
from jobslip.workspaces.router import router as workspaces_router


def create_app() -> FastAPI:
    app = FastAPI(
        title="Jobslip",
        version="1.0.0",
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in (auth_router, invites_router, workspaces_router, sync_router, media_router):
        app.include_router(router)
    return app
