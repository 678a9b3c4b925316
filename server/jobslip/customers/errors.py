"""Import failures. The app shows their messages as they are, so they are worded for the user."""

from jobslip.errors import ApiError, ErrorCode

MAX_QUOTED_LENGTH = 40


class InvalidFileError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_IMPORT_FILE, message, "file")


class FileTooLargeError(ApiError):
    def __init__(self, excess: str) -> None:
        message = f"The file {excess}. Split it into smaller files and import them one by one."
        super().__init__(ErrorCode.IMPORT_TOO_LARGE, message, "file")


class InvalidRowError(Exception):
    """Skips one row. The message is the reason."""


def shorten_text(text: str) -> str:
    words = " ".join(text[: MAX_QUOTED_LENGTH + 1].split())
    return words if len(text) <= MAX_QUOTED_LENGTH else f"{words[:MAX_QUOTED_LENGTH]}…"


def quote_text(text: str) -> str:
    return f"“{shorten_text(text)}”"
