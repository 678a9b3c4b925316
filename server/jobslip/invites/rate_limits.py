"""Fixed-window rate limits, counted in PostgreSQL so that all workers share them."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from jobslip.errors import ApiError, ErrorCode
from jobslip.models import RateCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


WRONG_CODES_PER_USER = RateLimit("wrong_invite_codes", 10, timedelta(hours=1))
INVITES_PER_WORKSPACE = RateLimit("invites", 100, timedelta(days=1))


def increment_rate_counter(session: Session, limit: RateLimit, subject_id: UUID) -> None:
    """Count one event, or raise past the limit. A rollback takes the event back.

    The counter's row stays locked until the transaction ends, so concurrent requests queue.
    """
    window_end = func.now() + limit.window
    is_expired = RateCounter.expires_at <= func.now()
    event_count = session.scalars(
        insert(RateCounter)
        .values(name=limit.name, subject_id=subject_id, event_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateCounter.name, RateCounter.subject_id],
            set_={
                "event_count": case((is_expired, 1), else_=RateCounter.event_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateCounter.expires_at),
            },
        )
        .returning(RateCounter.event_count)
    ).one()
    if event_count > limit.max_count:
        window_hours = limit.window // timedelta(hours=1)
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{limit.name} exceeds the limit of {limit.max_count} per {window_hours} h",
        )
