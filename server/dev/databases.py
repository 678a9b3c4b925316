"""Creates and drops development and test databases."""

from contextlib import suppress

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/jobslip_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def _execute_on_server(database_url: str, template: sql.SQL) -> None:
    statement = template.format(sql.Identifier(make_url(database_url).database or ""))
    maintenance_url = replace_database_name(database_url, "postgres")
    with psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5) as connection:
        connection.execute(statement)


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    template = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_on_server(database_url, template)


def drop_database(database_url: str) -> None:
    _execute_on_server(database_url, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
