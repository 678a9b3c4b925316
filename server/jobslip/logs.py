"""JSON logs on standard output, without tokens or personal data."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def _format_exception(exc_info: ExcInfo) -> str:
    """Format the type and the stack. The message is left out: it may quote a user's data."""
    exception_type, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), exception_type.__qualname__])


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    # Below WARNING, libraries log client addresses and URLs that hold purchase tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
