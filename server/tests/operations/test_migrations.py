from alembic import command
from sqlalchemy import NullPool, create_engine, text

from jobslip.migrations import create_alembic_config, migrate_database
from jobslip.models import Base

SCHEMA_QUERY = text("""
    SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT concat_ws(' ', conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
""")


def describe_schema(database_url):
    """Describe the columns, constraints and indexes. Alembic's own check misses some of them."""
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        return {line for line in connection.scalars(SCHEMA_QUERY) if "alembic_version" not in line}


def test_migrations_produce_the_schema_of_the_models(database_url, empty_database_url):
    Base.metadata.create_all(create_engine(empty_database_url, poolclass=NullPool))

    assert describe_schema(database_url) == describe_schema(empty_database_url)


def test_downgrade_removes_everything_that_the_upgrade_created(empty_database_url):
    migrate_database(empty_database_url)

    command.downgrade(create_alembic_config(empty_database_url), "base")

    assert describe_schema(empty_database_url) == set()
