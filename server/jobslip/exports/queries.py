"""Builds the queries behind the files of the archive."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Boolean,
    ColumnElement,
    DateTime,
    Label,
    Select,
    String,
    Text,
    Uuid,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.orm import aliased

from jobslip.exports.tables import ExportTable, Expression, Image, Reference
from jobslip.field_types import MEDIA_URL_PREFIX
from jobslip.models import Job, MediaFile
from jobslip.models.job import JobChild
from jobslip.sync.row_queries import get_workspace_column


@dataclass(frozen=True)
class CsvQuery:
    headings: list[str]
    # The columns that hold users' text, which needs escaping.
    text_indexes: list[int]
    statement: Select[Any]


def build_csv_query(table: ExportTable, workspace_id: UUID, *, is_deleted: bool) -> CsvQuery:
    """Select the live rows, or those that are deleted or belong to a deleted job."""
    model = table.model
    statement = _select_rows(table, workspace_id)
    values: dict[str, Expression] = {}
    ids: dict[str, Expression] = {"ID": model.id}
    deleted_at: Expression = model.deleted_at
    if issubclass(model, JobChild):
        values["Job number"], ids["Job ID"] = Job.number, model.job_id
        deleted_at = func.coalesce(model.deleted_at, Job.deleted_at)
        statement = statement.order_by(Job.number)

    for heading, source in table.columns.items():
        if isinstance(source, Reference):
            parent = aliased(source.model)
            is_parent = (parent.workspace_id == workspace_id) & (parent.id == source.id_column)
            statement = statement.outerjoin(parent, is_parent)
            values[heading], ids[f"{heading} ID"] = parent.name, source.id_column
        elif isinstance(source, Image):
            statement = statement.outerjoin(MediaFile, _match_media_file(source, workspace_id))
            values[heading] = _build_image_path(source)
        else:
            values[heading] = source
    if is_deleted:
        values["Deleted"] = deleted_at

    columns: list[Label[Any]] = [value.label(heading) for heading, value in (values | ids).items()]
    return CsvQuery(
        headings=[
            f"{column.name} (UTC)" if isinstance(column.type, DateTime) else column.name
            for column in columns
        ],
        text_indexes=[i for i, column in enumerate(columns) if isinstance(column.type, String)],
        statement=statement.add_columns(*map(_format_column, columns))
        .where(deleted_at.is_not(None) if is_deleted else deleted_at.is_(None))
        .order_by(table.order_column, model.id),
    )


def build_image_query(table: ExportTable, image: Image, workspace_id: UUID) -> Select[Any]:
    """Select the media id and the archive path of each image, deleted rows included."""
    return (
        _select_rows(table, workspace_id)
        .join(MediaFile, _match_media_file(image, workspace_id))
        .add_columns(MediaFile.id, _build_image_path(image))
    )


def _select_rows(table: ExportTable, workspace_id: UUID) -> Select[Any]:
    model = table.model
    statement = select().select_from(model).where(get_workspace_column(model) == workspace_id)
    if issubclass(model, JobChild):
        return statement.join(Job, (Job.workspace_id == workspace_id) & (Job.id == model.job_id))
    return statement


def _match_media_file(image: Image, workspace_id: UUID) -> ColumnElement[bool]:
    media_id = cast(func.substr(image.url_column, len(MEDIA_URL_PREFIX) + 1), Uuid)
    return (MediaFile.workspace_id == workspace_id) & (MediaFile.id == media_id)


def _build_image_path(image: Image) -> ColumnElement[str]:
    extension = case({"image/jpeg": ".jpg", "image/png": ".png"}, value=MediaFile.content_type)
    # The path is null without an image, since the extension is.
    return cast(image.path_stem, Text) + extension


def _format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """PostgreSQL formats values several times faster than the driver converts them."""
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), "YYYY-MM-DD HH24:MI:SS").label(None)
    if isinstance(column.type, Boolean):
        return case((column, "yes"), else_="no").label(None)
    return cast(column, Text).label(None)
