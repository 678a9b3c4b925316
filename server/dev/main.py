"""The development entry: `python -m dev.main [--no-demo-data]`."""

import logging
import sys

import psycopg
import structlog
import typer
from fastapi import FastAPI
from sqlalchemy import make_url

from dev.app import DevSettings, create_dev_app
from dev.databases import create_database
from dev.demo.seed import seed_demo_data
from jobslip.migrations import migrate_database
from jobslip.serving import ServingSettings, serve_app


def create_app_from_environment() -> FastAPI:
    structlog.configure(
        processors=[
            structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
    )
    return create_dev_app(DevSettings())


def run_server(demo_data: bool = True) -> None:
    """Create and migrate the database, add the demo data once, and serve the API."""
    settings = DevSettings()
    try:
        create_database(settings.database_url)
    except psycopg.Error as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)}. "
            f"Start it or set DATABASE_URL ({str(error).splitlines()[0]})."
        )
    migrate_database(settings.database_url)
    if demo_data:
        seed_demo_data(settings)
    serving = ServingSettings()
    print(f"Starting the API at http://{serving.host}:{serving.port}", flush=True)
    serve_app("dev.main:create_app_from_environment", serving)


if __name__ == "__main__":
    typer.run(run_server)
