"""The development entry: `python -m dev.main [--no-demo-data]`."""

import sys

import psycopg
import typer
import uvicorn
from sqlalchemy import make_url

from dev.app import DevSettings, create_dev_app
from dev.databases import create_database
from dev.demo.seed import seed_demo_data
from jobslip.migrations import migrate_database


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
    app = create_dev_app(settings)
    uvicorn.run(app, host=settings.host, port=settings.port, access_log=False)


if __name__ == "__main__":
    typer.run(run_server)
