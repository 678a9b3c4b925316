"""Reads a page of changed rows. PostgreSQL builds the JSON, several times faster than Python."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Column, DateTime, Numeric, Row, TextClause, text
from sqlalchemy.orm import Session

from jobslip.clock import get_unix_ms
from jobslip.errors import ApiError, ErrorCode
from jobslip.models.base import VERSION_INDEX_PREDICATE
from jobslip.sync.entities import ENTITIES, Entity
from jobslip.sync.row_store import get_table, get_workspace_column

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


def read_page(session: Session, *, workspace_id: UUID, since: int) -> Page:
    """Read the next page. A `since` beyond the latest version gives an empty page at the end."""
    parameters = {"workspace_id": workspace_id, "since": since}
    state = _fetch_workspace_row(session, _SELECT_STATE, parameters)
    if since >= state.latest_version:
        latest_version = state.latest_version
        return Page(latest_version, latest_version, latest_version, state.restore_generation)

    last_version = since + PAGE_ROW_COUNT
    if last_version < state.latest_version:
        # Edits leave gaps between versions, so a full page can end much later.
        page_end = session.scalar(_SELECT_PAGE_END, parameters | {"row_count": PAGE_ROW_COUNT})
        last_version = page_end or state.latest_version

    while True:
        # One statement reads the rows and `latest_version`, so both come from one snapshot.
        limits = {"last_version": last_version, "max_bytes": MAX_PAGE_BYTES}
        page = _fetch_workspace_row(session, _SELECT_PAGE, parameters | limits)
        cursor = min(last_version, page.latest_version)
        if page.changes_json is not None:
            return Page(
                since, cursor, page.latest_version, page.restore_generation, page.changes_json
            )
        # The text limits keep a single row far below `MAX_PAGE_BYTES`, so halving ends.
        last_version = (since + cursor + 1) // 2


def _fetch_workspace_row(
    session: Session, statement: TextClause, parameters: Mapping[str, Any]
) -> Row[Any]:
    row = session.execute(statement, parameters).one_or_none()
    if row is None:
        message = f"workspace {parameters['workspace_id']} does not exist"
        raise ApiError(ErrorCode.MEMBERSHIP_ENDED, message)
    return row


def _build_column_sql(column: Column[Any]) -> str:
    name = f'"{column.name}"'
    if isinstance(column.type, DateTime):
        return f"""to_char({name} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')"""
    return f"{name}::text" if isinstance(column.type, Numeric) else name


def _build_source_sql(entity: Entity) -> str:
    workspace_column = get_workspace_column(entity.model).name
    table_name = entity.model.__tablename__
    return f"""
        FROM {table_name}
        WHERE {workspace_column} = :workspace_id AND version > :since AND {VERSION_INDEX_PREDICATE}
    """


def _build_changes_sql(name: str, entity: Entity) -> str:
    """Build the subquery that gives `"name":[rows]`, or NULL without changed rows."""
    table = get_table(entity.model)
    columns = ", ".join(
        f'{_build_column_sql(table.columns[column])} AS "{field.alias}"'
        for column, field in entity.record_schema.model_fields.items()
    )
    return f"""(
        SELECT '"{name}":' || json_agg(record)
        FROM (SELECT {columns} {_build_source_sql(entity)} AND version <= :last_version) AS record
    )"""


_CHANGES_SQL = ", ".join(_build_changes_sql(name, entity) for name, entity in ENTITIES.items())
_VERSIONS_SQL = " UNION ALL ".join(
    f"(SELECT version {_build_source_sql(entity)} ORDER BY version LIMIT :row_count)"
    for entity in ENTITIES.values()
)

_SELECT_STATE = text(
    "SELECT latest_version, restore_generation FROM workspaces WHERE id = :workspace_id"
)
_SELECT_PAGE_END = text(f"{_VERSIONS_SQL} ORDER BY version OFFSET :row_count - 1 LIMIT 1")
_SELECT_PAGE = text(f"""
    WITH page AS MATERIALIZED (SELECT concat_ws(',', {_CHANGES_SQL}) AS changes_json)
    SELECT latest_version, restore_generation,
        CASE WHEN octet_length(changes_json) <= :max_bytes THEN changes_json END AS changes_json
    FROM workspaces, page WHERE id = :workspace_id
""")
