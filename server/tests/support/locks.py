from sqlalchemy import text

from tests.support.network import wait_until

_COUNT_BLOCKED_CONNECTIONS = text("""
    SELECT count(*) FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
""")


def wait_until_lock_is_awaited(session):
    """Wait until another connection is blocked by a lock that `session` holds."""
    wait_until(lambda: session.scalar(_COUNT_BLOCKED_CONNECTIONS) == 1)
