"""Creates and drops development and test databases."""

from contextlib import suppress

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost/jobslip_dev"


def replace_database_name(database_url: str, database_name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def _get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    template = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
    with suppress(psycopg.errors.DuplicateDatabase), _connect_to_server(database_url) as connection:
        connection.execute(template.format(sql.Identifier(_get_database_name(database_url))))


def drop_database(database_url: str) -> None:
    """End this role's connections to the database, and drop it.

    `WITH (FORCE)` fails for an unprivileged role while autovacuum is working in the database.
    """
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND usename = current_user",
            [name],
        )
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))
