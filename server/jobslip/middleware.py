"""ASGI middleware: request body limits and the access log."""

import time

import structlog
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from jobslip.error_handlers import build_error_response
from jobslip.errors import ApiError, ErrorCode

DEFAULT_MAX_BODY_BYTES = 256 * 1024

logger = structlog.get_logger()


class BodyLimitMiddleware:
    """Refuses a body over its path's limit before FastAPI buffers it."""

    def __init__(self, app: ASGIApp, max_bytes_by_path: dict[str, int]) -> None:
        self.app = app
        self.max_bytes_by_path = max_bytes_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        path = scope["path"].removeprefix(scope.get("root_path", ""))
        max_bytes = self.max_bytes_by_path.get(path, DEFAULT_MAX_BODY_BYTES)
        content_length = Headers(scope=scope).get("content-length", "")
        if content_length.isdecimal() and int(content_length) > max_bytes:
            message = f"Content-Length {content_length} exceeds the limit of {max_bytes} bytes"
            response = build_error_response(ApiError(ErrorCode.REQUEST_TOO_LARGE, message))
            return await response(scope, receive, send)
        # A chunked body declares no length, so its bytes are counted as they arrive.
        return await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)


class AccessLogMiddleware:
    """Logs each request by operation name, never by URL, and answers unhandled errors."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            return await self.app(scope, receive, send_and_record_status)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("unhandled_error")
            response = build_error_response(ApiError(ErrorCode.INTERNAL_ERROR, "internal error"))
            return await response(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                operation=getattr(scope.get("route"), "name", None),
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
