"""Delivers a workspace's changed rows to the sockets of one worker process.

PostgreSQL's NOTIFY wakes the workspace's channel, which reads the rows once for all its sockets.
"""

import asyncio
from collections.abc import AsyncIterator, Coroutine, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from enum import IntEnum
from functools import partial
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import make_url

from jobslip.database import CONNECT_TIMEOUT_SECONDS
from jobslip.field_types import MAX_SAFE_INTEGER
from jobslip.sync.pools import SyncPool
from jobslip.sync.pull import read_page
from jobslip.workspaces.lock import NOTIFICATION_CHANNEL

HEARTBEAT_SECONDS = 5.0
RETRY_DELAY_SECONDS = 1.0
MAX_QUEUED_FRAME_COUNT = 100

logger = structlog.get_logger()


class CloseCode(IntEnum):
    NORMAL = 1000
    SLOW_READER = 1013
    INVALID_SUBSCRIPTION = 4400
    INVALID_TOKEN = 4401
    MEMBERSHIP_ENDED = 4403


@dataclass(eq=False)
class Subscriber:
    user_id: UUID
    messages: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)

    def enqueue_frame(self, frame: str) -> None:
        queued_count = self.messages.qsize()
        if queued_count < MAX_QUEUED_FRAME_COUNT:
            self.messages.put_nowait(frame)
        elif queued_count == MAX_QUEUED_FRAME_COUNT:
            self.messages.put_nowait(CloseCode.SLOW_READER)


class _Channel:
    """The subscribers of one workspace, and the task that reads frames for them."""

    def __init__(self, read_pool: SyncPool, workspace_id: UUID) -> None:
        self.subscribers: set[Subscriber] = set()
        self.wakeup = asyncio.Event()
        self._read_pool = read_pool
        self._workspace_id = workspace_id
        self._cursor = MAX_SAFE_INTEGER  # The first read is empty and finds the latest version.

    async def send_frames(self) -> None:
        """Send a frame on each wakeup, and at least every `HEARTBEAT_SECONDS`."""
        while self.subscribers:
            self.wakeup.clear()
            try:
                await self._send_frame()
            except Exception:
                logger.exception("stream_read_failed")
                await asyncio.sleep(RETRY_DELAY_SECONDS)
                continue
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_SECONDS):
                    await self.wakeup.wait()

    async def _send_frame(self) -> None:
        # Copied first: whoever subscribes during the read may have joined after its snapshot.
        subscribers = list(self.subscribers)
        page = await self._read_pool.run_operation(
            partial(read_page, workspace_id=self._workspace_id, since=self._cursor)
        )
        user_ids = page.user_ids if page else ()
        frame = page.serialize_frame() if page else None
        for subscriber in subscribers:
            if frame and subscriber.user_id in user_ids:
                subscriber.enqueue_frame(frame)
            else:
                subscriber.messages.put_nowait(CloseCode.MEMBERSHIP_ENDED)
        if page:
            self._cursor = page.cursor
            if page.has_more:
                self.wakeup.set()


class StreamHub:
    def __init__(self, database_url: str, read_pool: SyncPool) -> None:
        self._database_url = database_url
        self._read_pool = read_pool
        self._channels: dict[str, _Channel] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        self._start_task(self._listen_for_notifications())
        yield
        for task in self._tasks:
            task.cancel()
        await asyncio.gather(*self._tasks, return_exceptions=True)

    @contextmanager
    def subscribe(self, workspace_id: UUID, user_id: UUID) -> Iterator[Subscriber]:
        """Register a subscriber. The channel checks its membership before every frame."""
        key = str(workspace_id)
        if key not in self._channels:
            self._channels[key] = _Channel(self._read_pool, workspace_id)
            self._start_task(self._channels[key].send_frames())
        channel = self._channels[key]
        subscriber = Subscriber(user_id)
        channel.subscribers.add(subscriber)
        channel.wakeup.set()
        try:
            yield subscriber
        finally:
            channel.subscribers.remove(subscriber)
            if not channel.subscribers:
                del self._channels[key]
                channel.wakeup.set()  # Ends the channel's task.

    def _start_task(self, coroutine: Coroutine[None, None, None]) -> None:
        task = asyncio.create_task(coroutine)
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def _listen_for_notifications(self) -> None:
        url = make_url(self._database_url).set(drivername="postgresql")
        while True:
            try:
                async with await psycopg.AsyncConnection.connect(
                    url.render_as_string(hide_password=False),
                    autocommit=True,
                    connect_timeout=CONNECT_TIMEOUT_SECONDS,
                    keepalives_idle=30,
                ) as connection:
                    await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
                    # Notifications sent while there was no connection are lost.
                    for channel in self._channels.values():
                        channel.wakeup.set()
                    async for notification in connection.notifies():
                        if notification.payload in self._channels:
                            self._channels[notification.payload].wakeup.set()
            except psycopg.Error:
                logger.warning("stream_listener_disconnected")
                await asyncio.sleep(RETRY_DELAY_SECONDS)
