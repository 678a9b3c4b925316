"""Reads a page of changed rows, for a pull or for a frame."""

import asyncio
from functools import partial
from itertools import pairwise
from math import ceil
from uuid import UUID

from sqlalchemy import Connection

from jobslip.sync.entities import ENTITIES
from jobslip.sync.page import MAX_PAGE_BYTES, Page, join_pages
from jobslip.sync.page_queries import SELECT_PAGE, SELECT_PAGE_END, SELECT_STATE
from jobslip.sync.pools import READ_POOL_SIZE, SyncPool

PAGE_ROW_COUNT = 5000
# PostgreSQL builds the JSON of a statement on one core, so a large page is read as concurrent
# ranges of versions. One connection stays free for frames.
MAX_RANGE_COUNT = READ_POOL_SIZE - 1
MIN_RANGE_LENGTH = 500


async def read_member_page(
    read_pool: SyncPool, *, workspace_id: UUID, user_id: UUID, since: int
) -> Page | None:
    """Read a full page, or return None unless the user is an active member."""
    bounds = await read_pool.run_operation(
        partial(_read_page_bounds, workspace_id=workspace_id, user_id=user_id, since=since)
    )
    if bounds is None or bounds.since == bounds.cursor:
        return bounds

    range_length = max(ceil((bounds.cursor - since) / MAX_RANGE_COUNT), MIN_RANGE_LENGTH)
    # A short page also takes the rows that were committed since `bounds` was read.
    last_version = max(bounds.cursor, since + PAGE_ROW_COUNT)
    reads = [
        partial(read_page, workspace_id=workspace_id, since=start, version_count=end - start)
        for start, end in pairwise([*range(since, bounds.cursor, range_length), last_version])
    ]
    first_page, *later_pages = await asyncio.gather(*map(read_pool.run_operation, reads))
    if first_page is None or user_id not in first_page.user_ids:
        return None
    return join_pages(first_page, later_pages)


def read_page(
    connection: Connection, *, workspace_id: UUID, since: int, version_count: int | None = None
) -> Page | None:
    """Read up to `version_count` versions, or return None if the workspace does not exist.

    A `since` beyond the latest version gives an empty page at the end.
    """
    parameters = {"workspace_id": workspace_id, "since": since, "max_bytes": MAX_PAGE_BYTES}
    last_version = since + (version_count or PAGE_ROW_COUNT)
    while True:
        result = connection.execute(SELECT_PAGE, parameters | {"last_version": last_version})
        row = result.one_or_none()
        if row is None:
            return None
        latest_version, restore_generation, user_ids, byte_count, *fragments = row
        cursor = min(last_version, latest_version)
        if byte_count is not None:
            return Page(
                since=min(since, cursor),
                cursor=cursor,
                latest_version=latest_version,
                restore_generation=restore_generation,
                user_ids=set(user_ids),
                fragments_by_entity={
                    entity: [fragment.encode()]
                    for entity, fragment in zip(ENTITIES, fragments, strict=True)
                    if fragment
                },
                byte_count=byte_count,
            )
        # The text limits keep a single row far below `MAX_PAGE_BYTES`, so halving ends.
        last_version = (since + cursor + 1) // 2


def _read_page_bounds(
    connection: Connection, *, workspace_id: UUID, user_id: UUID, since: int
) -> Page | None:
    """Return the next page without its rows, or None unless the user is an active member."""
    parameters = {"workspace_id": workspace_id, "user_id": user_id, "since": since}
    state = connection.execute(SELECT_STATE, parameters).one_or_none()
    if state is None:
        return None
    latest_version, restore_generation = state
    cursor = latest_version
    if since + PAGE_ROW_COUNT < latest_version:
        # Edits leave gaps between versions, so a full page can end much later.
        page_end = connection.scalar(SELECT_PAGE_END, parameters | {"row_count": PAGE_ROW_COUNT})
        cursor = page_end or latest_version
    return Page(min(since, cursor), cursor, latest_version, restore_generation)
