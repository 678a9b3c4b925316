"""Limits on the requests that hold a database session during slow work.

Together they stay below the default `DATABASE_POOL_SIZE`, so that neither a burst of uploads nor a
vendor's outage takes every session from the other routes.
"""

from collections.abc import AsyncIterator

from anyio import Semaphore, fail_after
from fastapi import params

from jobslip.errors import ApiError, ErrorCode

QUEUE_TIMEOUT_SECONDS = 30


def _build_concurrency_limit(name: str, max_count: int) -> params.Depends:
    """Build an entry for a route's `dependencies`, which run before its session is opened."""
    semaphore = Semaphore(max_count)

    async def hold_semaphore() -> AsyncIterator[None]:
        try:
            with fail_after(QUEUE_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError as error:
            message = f"the limit of {max_count} concurrent {name} is reached"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
        try:
            yield
        finally:
            semaphore.release()

    return params.Depends(hold_semaphore, scope="function")


# These two also bound the memory of a process: a decoded image takes up to 200 MB.
UPLOAD_CONCURRENCY_LIMIT = _build_concurrency_limit("uploads", 2)
IMPORT_CONCURRENCY_LIMIT = _build_concurrency_limit("imports", 1)

APPLE_CONCURRENCY_LIMIT = _build_concurrency_limit("calls to Apple's sign-in service", 2)
GOOGLE_CONCURRENCY_LIMIT = _build_concurrency_limit("calls to Google's sign-in service", 1)
STORE_CONCURRENCY_LIMIT = _build_concurrency_limit("calls to the stores", 2)
