"""The SQL of a pull. PostgreSQL builds the JSON, several times faster than Python."""

from typing import Any

from sqlalchemy import Boolean, Column, Date, DateTime, Integer, String, literal_column, text

from jobslip.models import Workspace
from jobslip.models.base import VERSION_INDEX_PREDICATE
from jobslip.sync.entities import ENTITIES, Entity
from jobslip.sync.row_queries import get_table, get_workspace_column

_INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def _build_value_sql(column: Column[Any]) -> tuple[str, str]:
    """Return the SQL of the column's JSON value, and the quote that must still surround it."""
    name = f'"{column.name}"'
    if isinstance(column.type, String | Date):
        value, quote = f"to_json({name})", ""
    elif isinstance(column.type, Boolean | Integer):
        value, quote = f"{name}::text", ""
    elif isinstance(column.type, DateTime):
        value, quote = f"to_char({name} AT TIME ZONE INTERVAL '0', '{_INSTANT_FORMAT}')", '"'
    else:  # A UUID or a decimal, neither of which needs escaping.
        value, quote = name, '"'
    if column.nullable:
        quoted_value = f"'{quote}' || {value}::text || '{quote}'" if quote else f"{value}::text"
        return f"coalesce({quoted_value}, 'null')", ""
    return value, quote


def _build_row_sql(entity: Entity) -> str:
    """Build a row's JSON text: one `concat` of values, with a single literal between each two.

    `json_agg` and `format` are slower, because they look up each value's type for every row.
    """
    columns = get_table(entity.model).columns
    members = []
    for column, field in entity.record_schema.model_fields.items():
        value, quote = _build_value_sql(columns[column])
        members.append(f""""{field.alias}":{quote}', {value}, '{quote}""")
    return f"concat('{{{','.join(members)}}}')"


def _build_source_sql(entity: Entity) -> str:
    workspace_column = get_workspace_column(entity.model).name
    table_name = entity.model.__tablename__
    return f"""
        FROM {table_name}
        WHERE {workspace_column} = bounds.workspace_id AND version > bounds.since
            AND {VERSION_INDEX_PREDICATE}
    """


def _build_changes_sql(entity: Entity) -> str:
    """Build the subquery that gives the changed rows with commas between them, or NULL."""
    return f"""(
        SELECT string_agg({_build_row_sql(entity)}, ',')
        {_build_source_sql(entity)} AND version <= bounds.last_version
    )"""


_CHANGES_SQL = ", ".join(
    f'{_build_changes_sql(entity)} AS "{name}"' for name, entity in ENTITIES.items()
)
_BYTE_COUNT_SQL = " + ".join(f'coalesce(octet_length("{name}"), 0)' for name in ENTITIES)
_PAGE_COLUMN_NAMES = ("latest_version", "restore_generation", "user_ids", "byte_count", *ENTITIES)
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
SELECT_PAGE_END = text(f"""
    SELECT version
    FROM (SELECT :workspace_id AS workspace_id, :since AS since) AS bounds,
        LATERAL ({_VERSIONS_SQL} ORDER BY version OFFSET :row_count - 1 LIMIT 1) AS page_end
""")
# One statement, so that the rows, `latest_version` and the members come from one snapshot.
# After `user_ids` come `byte_count` and one column per entity, all NULL above `max_bytes`.
# `bounds` names each parameter once, because psycopg parses a long statement on every call.
# Declaring the columns lets SQLAlchemy cache their description.
# `OFFSET 0` keeps the planner from building an entity's column once for each reference to it.
SELECT_PAGE = text(f"""
    SELECT latest_version, restore_generation,
        ARRAY(
            SELECT user_id FROM members WHERE workspace_id = bounds.workspace_id AND active
        ) AS user_ids,
        page.*
    FROM (
        SELECT :workspace_id AS workspace_id, :since AS since, :last_version AS last_version
    ) AS bounds
    JOIN workspaces ON workspaces.id = bounds.workspace_id
    LEFT JOIN LATERAL (
        SELECT {_BYTE_COUNT_SQL} AS byte_count, * FROM (SELECT {_CHANGES_SQL} OFFSET 0) AS changes
    ) AS page ON byte_count <= :max_bytes
""").columns(*map(literal_column, _PAGE_COLUMN_NAMES))
