"""Runs an application factory under uvicorn."""

import uvicorn
from pydantic import Field, PositiveInt

from jobslip.settings import EnvironmentSettings

MAX_SOCKET_MESSAGE_BYTES = 16 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than a proxy's usual idle timeout of 60 s, so that the proxy closes first.
KEEP_ALIVE_SECONDS = 75


class ServingSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    web_concurrency: PositiveInt = 1


def serve_app(factory_path: str, settings: ServingSettings) -> None:
    """Serve until SIGINT or SIGTERM. `factory_path` has the form `module:function`."""
    uvicorn.run(
        factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.web_concurrency,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression would run once per socket for a frame that is otherwise shared.
        ws_per_message_deflate=False,
    )
