"""The engine, and the session of one request."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import CancelScope
from fastapi import Depends
from sqlalchemy import create_engine
from sqlalchemy.orm import Session, sessionmaker
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import State
from starlette.requests import HTTPConnection

CONNECT_TIMEOUT_SECONDS = 5


def create_session_factory(database_url: str, *, pool_size: int = 5) -> sessionmaker[Session]:
    engine = create_engine(
        database_url,
        pool_size=pool_size,
        max_overflow=5,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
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
