"""The declarative base, and the columns that every synced table has."""

from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    DateTime,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    Text,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

VERSION_INDEX_PREDICATE = "version > 0"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=30,
            values_callable=lambda enum_class: [member.value for member in enum_class],
        ),
    }


class SyncedRow(Base):
    """A row that devices pull. Only the holder of the workspace lock writes one."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    version: Mapped[int]
    updated_at: Mapped[datetime] = mapped_column(server_default=func.now())
    deleted_at: Mapped[datetime | None]
    # Unix milliseconds of the last accepted edit, by column name.
    field_timestamps: Mapped[dict[str, int]] = mapped_column(JSONB, server_default="{}")


class WorkspaceRow(SyncedRow):
    """A synced row keyed by `(workspace_id, id)`: an id has no meaning outside its workspace."""

    __abstract__ = True

    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )


def build_version_index() -> Index:
    """Index the rows for pulls, which must include `VERSION_INDEX_PREDICATE` to use it.

    The predicate is true of every row. It hides the index from lookups by id, foreign key checks
    included, which would scan the whole workspace through it while statistics are out of date.
    """
    return Index(None, "workspace_id", "version", postgresql_where=text(VERSION_INDEX_PREDICATE))


def build_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Reference a row of `table_name` in the same workspace."""
    return ForeignKeyConstraint(
        ["workspace_id", column_name], [f"{table_name}.workspace_id", f"{table_name}.id"]
    )


def build_choice_check(column_name: str, *choices: str) -> CheckConstraint:
    quoted_choices = ", ".join(f"'{choice}'" for choice in choices)
    return CheckConstraint(f"{column_name} IN ({quoted_choices})", name=column_name)
