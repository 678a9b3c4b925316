"""Turns every expected failure into an `ErrorResponse`."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from jobslip.errors import ApiError, ErrorCode, ErrorResponse, convert_validation_error

logger = structlog.get_logger()

_FRAMEWORK_ERROR_CODES = {
    401: ErrorCode.INVALID_TOKEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(error_code=error.code, message=error.message, field=error.field)
    status_code = error.code.status_code
    return JSONResponse(
        body.model_dump(by_alias=True, exclude_none=True),
        status_code,
        headers={"WWW-Authenticate": "Bearer"} if status_code == 401 else None,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(convert_validation_error(error.errors()[0]))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = _FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.BAD_REQUEST)
        return build_error_response(ApiError(code, error.detail))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")
        )
