"""Conversions for the Unix milliseconds that the sync protocol uses."""

import time
from datetime import UTC, datetime, timedelta

_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_unix_ms() -> int:
    return time.time_ns() // 1_000_000


def convert_to_datetime(unix_ms: int) -> datetime:
    return _EPOCH + timedelta(milliseconds=unix_ms)
