"""The rows that one push reads and writes, with one statement per table for each."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Column, Table, TextClause, TextualSelect, text
from sqlalchemy.orm import Session

from jobslip.models import Base
from jobslip.workspaces.lock import WorkspaceLock

# Column values by column name. Dictionaries are several times faster than ORM objects here.
Row = dict[str, Any]
Model = type[Base]


def get_table(model: Model) -> Table:
    return Base.metadata.tables[model.__tablename__]


def get_workspace_column(model: Model) -> Column[Any]:
    """Return the column that holds the workspace id, which is `id` in `workspaces`."""
    columns = get_table(model).columns
    return columns.get("workspace_id", columns.id)


class RowStore:
    """Caches rows of the locked workspace, and holds changed rows until `flush`."""

    def __init__(self, lock: WorkspaceLock) -> None:
        self.lock = lock
        self._rows: defaultdict[Model, dict[UUID, Row | None]] = defaultdict(dict)
        self._changed_rows: defaultdict[Model, dict[UUID, Row]] = defaultdict(dict)

    def load_rows(self, model: Model, ids: Iterable[UUID]) -> None:
        rows = self._rows[model]
        missing_ids = [id for id in ids if id not in rows]
        if not missing_ids:
            return
        parameters = {"workspace_id": self.lock.workspace.id, "ids": to_json(missing_ids).decode()}
        result = self.lock.session.execute(_build_select(model), parameters)
        rows.update(dict.fromkeys(missing_ids))
        rows.update((row.id, row._asdict()) for row in result.all())

    def find_row(self, model: Model, id: UUID) -> Row | None:
        if id not in self._rows[model]:
            self.load_rows(model, [id])
        return self._rows[model][id]

    def get_row(self, model: Model, id: UUID) -> Row:
        """Return a row whose existence a foreign key or an earlier check guarantees."""
        row = self.find_row(model, id)
        if row is None:
            raise LookupError(f"{model.__tablename__} has no row with id {id}")
        return row

    def save_row(self, model: Model, row: Row) -> None:
        self._rows[model][row["id"]] = row
        self._changed_rows[model][row["id"]] = row

    def flush(self) -> Session:
        """Write the changed rows, parents first, and return a session that sees them."""
        if self._changed_rows:
            updated_at = datetime.now(UTC)
            for model in sorted(self._changed_rows, key=_get_dependency_index):
                rows = [
                    row | {"version": self.lock.take_version(), "updated_at": updated_at}
                    for row in self._changed_rows[model].values()
                ]
                self.lock.session.execute(_build_upsert(model), {"rows": to_json(rows).decode()})
            self._changed_rows.clear()
        return self.lock.session


@cache
def _get_dependency_index(model: Model) -> int:
    return Base.metadata.sorted_tables.index(get_table(model))


@cache
def _build_select(model: Model) -> TextualSelect:
    """Look up each id alone. With `id = ANY(...)`, the planner may scan the whole workspace."""
    columns = get_table(model).columns
    column_names = ", ".join(f'"{column.name}"' for column in columns)
    return text(f"""
        SELECT stored.* FROM json_array_elements_text(CAST(:ids AS json)) AS ids, LATERAL (
            SELECT {column_names} FROM {model.__tablename__}
            WHERE {get_workspace_column(model).name} = :workspace_id AND id = ids.value::uuid
            LIMIT 1
        ) AS stored
    """).columns(*columns)


@cache
def _build_upsert(model: Model) -> TextClause:
    table = get_table(model)
    key_columns = ", ".join(column.name for column in table.primary_key)
    assignments = ", ".join(
        f'"{column.name}" = excluded."{column.name}"'
        for column in table.columns
        if not column.primary_key
    )
    return text(f"""
        INSERT INTO {table.name}
        SELECT * FROM json_populate_recordset(NULL::{table.name}, CAST(:rows AS json))
        ON CONFLICT ({key_columns}) DO UPDATE SET {assignments}
    """)
