"""The rules that a merged row must satisfy, and the corrections that resolve conflicts.

Each function receives the stored row (None for a creation) and the merged row. It raises before
it changes any other row. A correction leaves `field_timestamps` alone, so that a real edit that
arrives later still wins.
"""

from datetime import UTC, datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, exists, select

from jobslip.enums import InviteState, Plan, Role
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Customer, Job, Member, Status, TimeEntry
from jobslip.sync.row_store import Row, RowStore
from jobslip.workspaces.limits import get_effective_plan, require_free_job_slot, require_free_seat


def apply_member_rules(store: RowStore, stored: Row | None, row: Row) -> None:
    if stored is None:
        row.update(role=Role.MEMBER, user_id=None, invite_state=None)
    elif stored["user_id"] and row["email"] != stored["email"]:
        raise ApiError(ErrorCode.FIELD_NOT_WRITABLE, "email belongs to the member's login", "email")

    if not row["active"]:
        if row["role"] == Role.OWNER:
            raise ApiError(ErrorCode.PERMISSION_DENIED, "the owner must stay active", "active")
        if row["invite_state"] == InviteState.PENDING:
            row["invite_state"] = InviteState.REVOKED
    elif stored is None or not stored["active"]:
        connection = store.flush()
        require_free_seat(connection, store.lock.workspace)
        has_joined_elsewhere = exists().where(Member.user_id == row["user_id"], Member.active)
        if row["user_id"] and connection.scalar(select(has_joined_elsewhere)):
            row.update(user_id=None, invite_state=None)


def apply_status_rules(store: RowStore, stored: Row | None, row: Row) -> None:
    if not _is_being_deleted(stored, row):
        return
    if _has_jobs(store, Job.status_id == row["id"]):
        raise ApiError(ErrorCode.STATUS_IN_USE, f"status {row['id']} has jobs")
    if len(_list_status_ids(store)) == 1:
        raise ApiError(ErrorCode.LAST_STATUS, f"status {row['id']} is the last status")


def apply_customer_rules(store: RowStore, stored: Row | None, row: Row) -> None:
    if _is_being_deleted(stored, row) and _has_jobs(store, Job.customer_id == row["id"]):
        raise ApiError(ErrorCode.CUSTOMER_IN_USE, f"customer {row['id']} has jobs")


def apply_job_rules(store: RowStore, stored: Row | None, row: Row) -> None:
    if (row["signature_url"] is None) != (row["signed_at"] is None):
        message = "signatureUrl and signedAt must both be set or both be null"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, "signedAt")

    if row["deleted_at"] is None:
        takes_slot = stored is None or stored["deleted_at"] is not None
        # The plan is tested first so that a paid workspace's batch is not flushed per job.
        if takes_slot and get_effective_plan(store.lock.workspace) == Plan.FREE:
            require_free_job_slot(store.flush(), store.lock.workspace)
        if store.get_row(Status, row["status_id"])["deleted_at"]:
            row["status_id"] = _list_status_ids(store)[0]
        customer = store.get_row(Customer, row["customer_id"])
        if customer["deleted_at"]:
            store.save_row(Customer, customer | {"deleted_at": None})

    if stored is None:
        row["number"] = store.lock.take_job_number()


def apply_time_entry_rules(store: RowStore, _: Row | None, row: Row) -> None:
    _require_later_instant(row, "start", "end")
    if row["end"] is None and row["deleted_at"] is None:
        _resolve_concurrent_timers(store, row)


def apply_trip_rules(_store: RowStore, _stored: Row | None, row: Row) -> None:
    start_odometer, end_odometer = row["start_odometer"], row["end_odometer"]
    if end_odometer is not None and end_odometer < start_odometer:
        message = f"endOdometer {end_odometer} is less than startOdometer {start_odometer}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, "endOdometer")
    _require_later_instant(row, "start_at", "end_at")


def _resolve_concurrent_timers(store: RowStore, row: Row) -> None:
    """Leave the member one running timer: the earlier one ends where the later one starts."""
    other_timer_id = store.flush().scalar(
        select(TimeEntry.id).where(
            TimeEntry.workspace_id == row["workspace_id"],
            TimeEntry.member_id == row["member_id"],
            TimeEntry.id != row["id"],
            TimeEntry.end.is_(None),
            TimeEntry.deleted_at.is_(None),
        )
    )
    if other_timer_id is None:
        return
    other_timer = store.get_row(TimeEntry, other_timer_id)
    if other_timer["start"] < row["start"]:
        store.save_row(TimeEntry, other_timer | {"end": row["start"]})
    elif other_timer["start"] > row["start"]:
        row["end"] = other_timer["start"]
    else:
        row["deleted_at"] = datetime.now(UTC)


def _require_later_instant(row: Row, start_column: str, end_column: str) -> None:
    start, end = row[start_column], row[end_column]
    if end is not None and end <= start:
        start_field, end_field = to_camel(start_column), to_camel(end_column)
        message = f"{end_field} {end} is not later than {start_field} {start}"
        raise ApiError(ErrorCode.VALIDATION_FAILED, message, end_field)


def _is_being_deleted(stored: Row | None, row: Row) -> bool:
    return stored is not None and stored["deleted_at"] is None and row["deleted_at"] is not None


def _has_jobs(store: RowStore, condition: ColumnElement[bool]) -> bool:
    matching_job = exists().where(
        Job.workspace_id == store.lock.workspace.id, Job.deleted_at.is_(None), condition
    )
    return store.flush().scalars(select(matching_job)).one()


def _list_status_ids(store: RowStore) -> list[UUID]:
    """List the statuses that are not deleted, in board order."""
    query = (
        select(Status.id)
        .where(Status.workspace_id == store.lock.workspace.id, Status.deleted_at.is_(None))
        .order_by(Status.order, Status.id)
    )
    return list(store.flush().scalars(query))
