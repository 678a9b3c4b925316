"""Runs migrations on the URL that `jobslip.migrations` passes, or else on `DATABASE_URL`."""

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from jobslip.models import Base
from jobslip.settings import DatabaseSettings

MIGRATION_LOCK_KEY = 1

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).begin() as connection:
    # Serializes hosts that migrate at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
