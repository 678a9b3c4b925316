"""Reads a page of changed rows, for a pull or for a frame."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Connection

from jobslip.clock import get_unix_ms
from jobslip.sync.page_queries import SELECT_PAGE, SELECT_PAGE_END, SELECT_STATE

PAGE_ROW_COUNT = 5000
MAX_PAGE_BYTES = 4 * 1024 * 1024


@dataclass(frozen=True)
class Page:
    """The rows with `since < version <= cursor`."""

    since: int
    cursor: int
    latest_version: int
    restore_generation: int
    # The members of the `changes` object, without its braces.
    changes_json: str = ""
    # The users who may receive the rows: the active members in the same snapshot.
    user_ids: Collection[UUID | None] = ()

    @property
    def has_more(self) -> bool:
        return self.cursor < self.latest_version

    def serialize_response(self) -> str:
        """Serialize as a `PullResponse`."""
        return f"{{{self._serialize_members()}}}"

    def serialize_frame(self) -> str:
        """Serialize as a `StreamFrame`."""
        return f'{{"since":{self.since},{self._serialize_members()}}}'

    def _serialize_members(self) -> str:
        return (
            f'"cursor":{self.cursor},"latestVersion":{self.latest_version},'
            f'"hasMore":{"true" if self.has_more else "false"},'
            f'"restoreGeneration":{self.restore_generation},"serverTime":{get_unix_ms()},'
            f'"changes":{{{self.changes_json}}}'
        )


def read_member_page(
    connection: Connection, *, workspace_id: UUID, user_id: UUID, since: int
) -> Page | None:
    """Read a full page, or return None unless the user is an active member."""
    parameters = {"workspace_id": workspace_id, "user_id": user_id, "since": since}
    state = connection.execute(SELECT_STATE, parameters).one_or_none()
    if state is None:
        return None
    latest_version, restore_generation = state
    if since >= latest_version:
        return Page(latest_version, latest_version, latest_version, restore_generation)

    version_count = PAGE_ROW_COUNT
    if since + version_count < latest_version:
        # Edits leave gaps between versions, so a full page can end much later.
        page_end = connection.scalar(SELECT_PAGE_END, parameters | {"row_count": PAGE_ROW_COUNT})
        version_count = (page_end or latest_version) - since
    page = read_page(
        connection, workspace_id=workspace_id, since=since, version_count=version_count
    )
    return page if page and user_id in page.user_ids else None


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
        cursor = min(last_version, row.latest_version)
        if row.changes_json is not None:
            return Page(since=min(since, cursor), cursor=cursor, **row._asdict())
        # The text limits keep a single row far below `MAX_PAGE_BYTES`, so halving ends.
        last_version = (since + cursor + 1) // 2
