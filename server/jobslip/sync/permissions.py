"""Who may edit a stored row. The owner may edit every row, so these run for members only."""

from uuid import UUID

from jobslip.errors import ApiError, ErrorCode
from jobslip.sync.row_store import Row


def authorize_job_edit(member_id: UUID, stored: Row, values: Row) -> None:
    if "deleted_at" in values and member_id != stored["created_by"]:
        raise ApiError(
            ErrorCode.PERMISSION_DENIED,
            "only the owner or the job's creator may set deletedAt",
            "deletedAt",
        )


def authorize_entry_edit(member_id: UUID, stored: Row, _: Row) -> None:
    if member_id not in (stored["created_by"], stored["member_id"]):
        raise ApiError(
            ErrorCode.PERMISSION_DENIED,
            "only the owner, the entry's author or its employee may change it",
        )


def authorize_note_edit(member_id: UUID, stored: Row, _: Row) -> None:
    if member_id != stored["created_by"]:
        raise ApiError(
            ErrorCode.PERMISSION_DENIED, "only the owner or the note's author may change it"
        )
