"""The error codes of the API and the exception that carries them."""

from enum import StrEnum
from typing import Self

from pydantic_core import ErrorDetails

from jobslip.schemas import ApiModel


class ErrorCode(StrEnum):
    """Machine-readable reason of a failure. Each code has one HTTP status."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    BAD_REQUEST = "bad_request", 400

    INVALID_TOKEN = "invalid_token", 401
    INVALID_IDENTITY_TOKEN = "invalid_identity_token", 401

    MEMBERSHIP_ENDED = "membership_ended", 403
    OWNER_REQUIRED = "owner_required", 403
    PERMISSION_DENIED = "permission_denied", 403
    JOB_LIMIT_REACHED = "job_limit_reached", 403
    SEAT_LIMIT_REACHED = "seat_limit_reached", 403
    PRO_REQUIRED = "pro_required", 403

    NOT_FOUND = "not_found", 404
    RECORD_NOT_FOUND = "record_not_found", 404
    REFERENCE_NOT_FOUND = "reference_not_found", 404
    MEDIA_NOT_FOUND = "media_not_found", 404
    INVALID_INVITE = "invalid_invite", 404

    METHOD_NOT_ALLOWED = "method_not_allowed", 405

    ALREADY_MEMBER = "already_member", 409
    ALREADY_INVITED = "already_invited", 409
    STATUS_IN_USE = "status_in_use", 409
    LAST_STATUS = "last_status", 409
    CUSTOMER_IN_USE = "customer_in_use", 409
    RESTORE_GENERATION_CHANGED = "restore_generation_changed", 409
    PURCHASE_ALREADY_USED = "purchase_already_used", 409

    REQUEST_TOO_LARGE = "request_too_large", 413
    IMAGE_TOO_LARGE = "image_too_large", 413
    IMPORT_TOO_LARGE = "import_too_large", 413

    VALIDATION_FAILED = "validation_failed", 422
    FIELD_NOT_WRITABLE = "field_not_writable", 422
    INVALID_IMAGE = "invalid_image", 422
    INVALID_PURCHASE = "invalid_purchase", 422
    INVALID_IMPORT_FILE = "invalid_import_file", 422

    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503
    IDENTITY_PROVIDER_UNAVAILABLE = "identity_provider_unavailable", 503


class ErrorResponse(ApiModel):
    error_code: ErrorCode
    message: str
    field: str | None = None


class ApiError(Exception):
    """A refusal that reaches the client as an `ErrorResponse` or as one change's result."""

    def __init__(self, code: ErrorCode, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


def convert_validation_error(error: ErrorDetails) -> ApiError:
    """Convert one Pydantic error to an `ApiError` that names the innermost field."""
    field = next((part for part in reversed(error["loc"]) if isinstance(part, str)), None)
    is_unknown_field = error["type"] == "extra_forbidden"
    code = ErrorCode.FIELD_NOT_WRITABLE if is_unknown_field else ErrorCode.VALIDATION_FAILED
    return ApiError(code, f"{field or 'input'}: {error['msg']}", field)
