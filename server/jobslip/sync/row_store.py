"""The rows that one push reads and writes, in as few round trips as possible."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Connection, text

from jobslip.models import AppliedChange, Base, Workspace
from jobslip.sync.applied_changes import INSERT_CHANGE_IDS_SQL
from jobslip.sync.row_queries import (
    Model,
    build_id_select,
    build_insert_sql,
    build_row_select,
    get_table,
)
from jobslip.workspaces.lock import ConnectionLock

# Column values by column name. Dictionaries are several times faster than ORM objects here.
Row = dict[str, Any]


class RowStore:
    """Caches rows of the locked workspace, and holds changed rows until `flush`."""

    def __init__(self, lock: ConnectionLock) -> None:
        self.lock = lock
        # The ids that `look_up_ids` found, and those saved since.
        self._existing_ids: defaultdict[Model, set[UUID]] = defaultdict(set)
        self._rows: defaultdict[Model, dict[UUID, Row]] = defaultdict(dict)
        self._changed_rows: defaultdict[Model, dict[UUID, Row]] = defaultdict(dict)
        self._edited_models: set[Model] = set()
        self._unsaved_change_ids: list[UUID] = []

    def look_up_ids(self, ids_by_model: Mapping[Model, Collection[UUID]]) -> None:
        """Find out which of the ids exist, with one statement and without reading their rows."""
        models = {model.__tablename__: model for model in ids_by_model}
        parameters = {name: _encode_json(ids_by_model[model]) for name, model in models.items()}
        result = self.lock.connection.execute(
            build_id_select(frozenset(ids_by_model)),
            {"workspace_id": self.lock.workspace.id, **parameters},
        )
        for table_name, id in result.all():
            self._existing_ids[models[table_name]].add(id)

    def has_row(self, model: Model, id: UUID) -> bool:
        """`id` must have been passed to `look_up_ids`."""
        return id in self._existing_ids[model]

    def get_row(self, model: Model, id: UUID) -> Row:
        """Return a row whose existence a foreign key or an earlier check guarantees."""
        rows = self._rows[model]
        if id not in rows:
            # The table's other rows that were looked up are likely to be needed next.
            ids = (self._existing_ids[model] | {id}) - rows.keys()
            result = self.lock.connection.execute(
                build_row_select(model),
                {"workspace_id": self.lock.workspace.id, model.__tablename__: _encode_json(ids)},
            )
            rows.update((row.id, row._asdict()) for row in result.all())
        return rows[id]

    def save_row(self, model: Model, row: Row) -> None:
        """Save a new row, or an edited copy of one from `get_row`."""
        id = row["id"]
        if id in self._rows[model]:
            self._edited_models.add(model)
        self._existing_ids[model].add(id)
        self._rows[model][id] = self._changed_rows[model][id] = row

    def save_change_id(self, change_id: UUID) -> None:
        self._existing_ids[AppliedChange].add(change_id)
        self._unsaved_change_ids.append(change_id)

    def flush(self) -> Connection:
        """Write what was saved, with parents' versions first, and return the connection."""
        statements: list[str] = []
        parameters: dict[str, str] = {}
        updated_at = datetime.now(UTC).isoformat()
        for model in sorted(self._changed_rows, key=_get_dependency_index):
            rows = list(self._changed_rows[model].values())
            insert = build_insert_sql(model, replaces_rows=model in self._edited_models)
            for row in rows:
                row["version"] = self.lock.take_version()
                row["updated_at"] = updated_at
            if model is Workspace:  # One statement cannot write both this row and its counters.
                self.lock.connection.execute(
                    text(insert), {model.__tablename__: _encode_json(rows)}
                )
            else:
                statements.append(insert)
                parameters[model.__tablename__] = _encode_json(rows)
        if self._unsaved_change_ids:
            statements.append(INSERT_CHANGE_IDS_SQL)
            parameters["change_ids"] = _encode_json(self._unsaved_change_ids)
        if self._changed_rows or self._unsaved_change_ids:
            self.lock.save_counters(statements, **parameters)
        self._changed_rows.clear()
        self._unsaved_change_ids.clear()
        return self.lock.connection


def _encode_json(values: Collection[UUID] | Collection[Row]) -> str:
    return to_json(values).decode()


@cache
def _get_dependency_index(model: Model) -> int:
    return Base.metadata.sorted_tables.index(get_table(model))
