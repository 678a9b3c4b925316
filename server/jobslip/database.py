"""The engine, and the session of one request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, Any

import psycopg
from anyio import CancelScope
from fastapi import Depends
from sqlalchemy import Engine, create_engine, event
from sqlalchemy.orm import Session, sessionmaker
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import State
from starlette.requests import HTTPConnection

CONNECT_TIMEOUT_SECONDS = 5

_COMMON_SETTINGS = {
    # Releases the workspace lock of a host that died in the middle of a transaction.
    "idle_in_transaction_session_timeout": "2min",
    # Python compares datetimes of one zone by local time, which repeats when daylight saving ends.
    "TimeZone": "UTC",
    # psycopg parses timestamps in no other style.
    "DateStyle": "ISO",
}


def create_database_engine(
    database_url: str, *, settings: dict[str, str], prepare_threshold: int = 5, **options: Any
) -> Engine:
    """Create an engine that applies PostgreSQL's `settings` to each new connection.

    psycopg prepares a statement after `prepare_threshold` executions.
    """
    engine = create_engine(
        database_url,
        # The connection that was used last has its statements prepared and its caches filled.
        pool_use_lifo=True,
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "prepare_threshold": prepare_threshold,
        },
        **options,
    )

    @event.listens_for(engine, "connect")
    def set_up_connection(connection: psycopg.Connection, _: object) -> None:
        for name, value in (_COMMON_SETTINGS | settings).items():
            connection.execute("SELECT set_config(%s, %s, false)", (name, value))
        connection.commit()

    return engine


def create_session_factory(database_url: str, *, pool_size: int = 5) -> sessionmaker[Session]:
    engine = create_database_engine(
        database_url, settings={}, pool_size=pool_size, max_overflow=5, pool_pre_ping=True
    )
    return sessionmaker(engine, expire_on_commit=False)


def close_connections(session_factory: sessionmaker[Session]) -> None:
    session_factory.kw["bind"].dispose()


@asynccontextmanager
async def open_session(state: State) -> AsyncIterator[Session]:
    """Open a session once a pooled connection is free.

    Waiting here, not inside the pool, keeps threads free for the requests that already hold a
    connection. Otherwise a burst larger than the thread pool would deadlock.
    """
    async with state.session_semaphore:
        session: Session = state.session_factory()
        try:
            yield session
        finally:
            if session.in_transaction():
                with CancelScope(shield=True):
                    await run_in_threadpool(session.close)


async def get_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    async with open_session(connection.app.state) as session:
        yield session


# Closed before the response is sent. Work that the handler did not commit is rolled back.
DatabaseSession = Annotated[Session, Depends(get_session, scope="function")]
