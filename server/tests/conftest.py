"""Fixtures on a migrated database that each test run creates and drops."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import pytest
import structlog
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.app import DevSettings, create_dev_app
from dev.databases import create_database, drop_database, replace_database_name
from jobslip.database import close_connections, create_session_factory
from jobslip.enums import Plan
from jobslip.migrations import migrate_database
from jobslip.models import Base
from jobslip.settings import Settings
from tests.factories import Factory

# The default renderer takes seconds to format each logged exception.
structlog.configure(
    processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
)


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server that `DATABASE_URL` names."""
    url = replace_database_name(DevSettings().database_url, f"jobslip_test_{uuid4().hex}")
    create_database(url)
    try:
        yield url
    finally:
        drop_database(url)


@pytest.fixture(scope="session")
def database_url():
    with open_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def empty_database_url():
    """A second database, without tables."""
    with open_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def session_factory(database_url):
    factory = create_session_factory(database_url)
    yield factory
    close_connections(factory)


@pytest.fixture
def session(session_factory):
    """A session on empty tables. Call `session.expire_all()` to see a request's writes."""
    with session_factory() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(text(f"DELETE FROM {table.name}"))
        session.commit()
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(database_url=database_url, media_directory=tmp_path / "media")


@pytest.fixture
def app(settings):
    return create_dev_app(settings)


@pytest.fixture
def client(app, session):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def factory(client, session):
    return Factory(client, session)


@pytest.fixture
def owner(factory):
    """The owner of a Pro workspace."""
    return factory.create_owner()


@pytest.fixture
def member(factory, owner):
    """A member of `owner`'s workspace."""
    return factory.create_member(owner)


@pytest.fixture
def free_owner(factory):
    return factory.create_owner(plan=Plan.FREE)


@pytest.fixture
def other_owner(factory):
    """The owner of a second Pro workspace."""
    return factory.create_owner()


@pytest.fixture
def refusing_constraint(session):
    """A constraint unknown to the server, which refuses a job whose issue is "refused"."""
    session.execute(text("ALTER TABLE jobs ADD CONSTRAINT unforeseen CHECK (issue <> 'refused')"))
    session.commit()
    yield
    session.execute(text("ALTER TABLE jobs DROP CONSTRAINT unforeseen"))
    session.commit()
