"""Runs the production entry in its own process on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path

import httpx2

from jobslip.auth.settings import AuthSettings

LOOPBACK = "127.0.0.1"
TIMEOUT_SECONDS = 60
SERVER_DIRECTORY = Path(__file__).parents[1]
COMMAND = [sys.executable, "-m", "jobslip.main"]


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as server:
        return int(server.getsockname()[1])


def build_environment(
    *, database_url: str, media_directory: Path, auth_settings: AuthSettings
) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": str(media_directory),
        "TOKEN_SECRET": auth_settings.token_secret.get_secret_value(),
        "GOOGLE_CLIENT_IDS": "test-client",
        "APPLE_BUNDLE_ID": auth_settings.apple_bundle_id,
        "APPLE_TEAM_ID": auth_settings.apple_team_id,
        "APPLE_KEY_ID": auth_settings.apple_key_id,
        "APPLE_PRIVATE_KEY": auth_settings.apple_private_key.get_secret_value(),
        # Never connected to, as long as no mail is sent.
        "REDIS_URL": f"redis+socket://{media_directory}/redis.sock",
    }


class ProductionServer:
    def __init__(self, environment: dict[str, str], *, log_path: Path, worker_count: int) -> None:
        self.port = find_free_port()
        self.log_path = log_path
        serving = {"HOST": LOOPBACK, "PORT": str(self.port), "WEB_CONCURRENCY": str(worker_count)}
        with log_path.open("wb") as log_file:
            self.process = subprocess.Popen(
                COMMAND,
                cwd=SERVER_DIRECTORY,
                env=os.environ | environment | serving,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_until_ready(self) -> None:
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while self.process.poll() is None and time.monotonic() < deadline:
            with suppress(httpx2.TransportError), create_http_client(self.port) as client:
                if client.get("/health").is_success:
                    return
            time.sleep(0.05)
        raise RuntimeError(f"the server did not become ready:\n{self.log_path.read_text()}")

    def stop(self) -> None:
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)


def create_http_client(port: int) -> httpx2.Client:
    """Create a client that opens a connection per request, so that a proxy spreads them."""
    return httpx2.Client(
        base_url=f"http://{LOOPBACK}:{port}",
        headers={"Connection": "close"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )
