"""The SQL of a pull. PostgreSQL builds the JSON, several times faster than Python."""

from typing import Any

from sqlalchemy import Boolean, Column, Date, DateTime, Integer, String, text

from jobslip.models import Workspace
from jobslip.models.base import VERSION_INDEX_PREDICATE
from jobslip.sync.entities import ENTITIES, Entity
from jobslip.sync.row_store import get_table, get_workspace_column


def _build_value_sql(column: Column[Any]) -> str:
    """Build the JSON text of the column's value."""
    name = f'"{column.name}"'
    if isinstance(column.type, String | Date):
        value = f"to_json({name})::text"
    elif isinstance(column.type, Boolean | Integer):
        value = f"{name}::text"
    elif isinstance(column.type, DateTime):
        value = f"""to_char({name} AT TIME ZONE 'UTC', '\\"YYYY-MM-DD"T"HH24:MI:SS.MS"Z"\\"')"""
    else:  # A UUID or a decimal, neither of which needs escaping.
        value = f"""'"' || {name}::text || '"'"""
    return f"coalesce({value}, 'null')"


def _build_source_sql(entity: Entity) -> str:
    workspace_column = get_workspace_column(entity.model).name
    table_name = entity.model.__tablename__
    return f"""
        FROM {table_name}
        WHERE {workspace_column} = :workspace_id AND version > :since AND {VERSION_INDEX_PREDICATE}
    """


def _build_changes_sql(name: str, entity: Entity) -> str:
    """Build the subquery that gives `"name":[rows]`, or NULL without changed rows.

    `json_agg` is slower, because it looks up each column's type again for every row.
    """
    columns = get_table(entity.model).columns
    members = ", ',', ".join(
        f"""'"{field.alias}":', {_build_value_sql(columns[column])}"""
        for column, field in entity.record_schema.model_fields.items()
    )
    return f"""(
        SELECT '"{name}":[' || string_agg(concat('{{', {members}, '}}'), ',') || ']'
        {_build_source_sql(entity)} AND version <= :last_version
    )"""


_CHANGES_SQL = ", ".join(_build_changes_sql(name, entity) for name, entity in ENTITIES.items())
_VERSIONS_SQL = " UNION ALL ".join(
    f"(SELECT version {_build_source_sql(entity)} ORDER BY version LIMIT :row_count)"
    for entity in ENTITIES.values()
)

# Gives no row unless the user is an active member.
SELECT_STATE = text("""
    SELECT latest_version, restore_generation
    FROM workspaces JOIN members ON members.workspace_id = workspaces.id
    WHERE workspaces.id = :workspace_id AND user_id = :user_id AND active
""").columns(Workspace.latest_version, Workspace.restore_generation)
SELECT_PAGE_END = text(f"{_VERSIONS_SQL} ORDER BY version OFFSET :row_count - 1 LIMIT 1")
# One statement, so that the rows, `latest_version` and the members come from one snapshot.
# `OFFSET 0` keeps the planner from building `changes_json` once for each reference to it.
SELECT_PAGE = text(f"""
    SELECT latest_version, restore_generation,
        ARRAY(
            SELECT user_id FROM members WHERE workspace_id = :workspace_id AND active
        ) AS user_ids,
        CASE WHEN octet_length(changes_json) <= :max_bytes THEN changes_json END AS changes_json
    FROM workspaces, (SELECT concat_ws(',', {_CHANGES_SQL}) AS changes_json OFFSET 0) AS page
    WHERE id = :workspace_id
""")
