"""The SQL of a push. Ids and rows are passed as JSON, in a parameter named after their table."""

from functools import cache, lru_cache
from typing import Any

from sqlalchemy import Column, Table, Text, TextualSelect, Uuid, text

from jobslip.models import Base

Model = type[Base]


def get_table(model: Model) -> Table:
    return Base.metadata.tables[model.__tablename__]


def get_workspace_column(model: Model) -> Column[Any]:
    """Return the column that holds the workspace id, which is `id` in `workspaces`."""
    return get_table(model).primary_key.columns.values()[0]


@lru_cache(maxsize=256)
def build_id_select(models: frozenset[Model]) -> TextualSelect:
    """Select the table name and the id of each row that exists."""
    selects = sorted(
        _build_lookup_sql(model, f"'{model.__tablename__}', {_get_id_column(model).name}")
        for model in models
    )
    return text(" UNION ALL ".join(selects)).columns(table_name=Text, id=Uuid)


@cache
def build_row_select(model: Model) -> TextualSelect:
    columns = get_table(model).columns
    column_names = ", ".join(f'"{column.name}"' for column in columns)
    return text(_build_lookup_sql(model, column_names)).columns(*columns)


@cache
def build_insert_sql(model: Model, *, replaces_rows: bool) -> str:
    """Insert whole rows. An upsert is slower, so it is used only if `replaces_rows`."""
    table = get_table(model)
    insert = f"""
        INSERT INTO {table.name}
        SELECT * FROM json_populate_recordset(NULL::{table.name}, CAST(:{table.name} AS json))
    """
    if not replaces_rows:
        return insert
    key_columns = ", ".join(column.name for column in table.primary_key)
    assignments = ", ".join(
        f'"{column.name}" = excluded."{column.name}"'
        for column in table.columns
        if not column.primary_key
    )
    return f"{insert} ON CONFLICT ({key_columns}) DO UPDATE SET {assignments}"


def _get_id_column(model: Model) -> Column[Any]:
    """Return the column that identifies a row within its workspace."""
    return get_table(model).primary_key.columns.values()[-1]


def _build_lookup_sql(model: Model, columns_sql: str) -> str:
    """Look up each id alone. With `id = ANY(...)`, the planner may scan the whole workspace."""
    table_name = model.__tablename__
    return f"""
        SELECT stored.* FROM json_array_elements_text(CAST(:{table_name} AS json)) AS ids, LATERAL (
            SELECT {columns_sql} FROM {table_name}
            WHERE {get_workspace_column(model).name} = :workspace_id
                AND {_get_id_column(model).name} = ids.value::uuid
            LIMIT 1
        ) AS stored
    """
