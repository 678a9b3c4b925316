"""Runs the production entry in its own processes."""

import json
import os
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx2
from websockets.sync.client import connect

from tests.support.network import LOOPBACK, TIMEOUT_SECONDS, find_free_port, wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
COMMAND = [sys.executable, "-m", "jobslip.main"]


def build_environment(*, database_url, media_directory, auth_settings):
    return {
        "DATABASE_URL": database_url,
        "MEDIA_DIRECTORY": str(media_directory),
        "TOKEN_SECRET": auth_settings.token_secret.get_secret_value(),
        "GOOGLE_CLIENT_IDS": "test-client",
        "APPLE_BUNDLE_ID": auth_settings.apple_bundle_id,
        "APPLE_TEAM_ID": auth_settings.apple_team_id,
        "APPLE_KEY_ID": auth_settings.apple_key_id,
        "APPLE_PRIVATE_KEY": auth_settings.apple_private_key.get_secret_value(),
        # Never connected to: these tests send no mail.
        "REDIS_URL": f"redis+socket://{media_directory}/redis.sock",
    }


class ProductionServer:
    def __init__(self, environment, *, log_path, worker_count):
        self.port = find_free_port()
        self.log_path = log_path
        serving = {"PORT": str(self.port), "WEB_CONCURRENCY": str(worker_count)}
        with log_path.open("wb") as log_file:
            self.process = subprocess.Popen(
                COMMAND,
                cwd=SERVER_DIRECTORY,
                env=os.environ | environment | serving,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def wait_until_ready(self):
        def is_healthy():
            assert self.process.poll() is None, self.log_path.read_text()
            with suppress(httpx2.TransportError), create_http_client(self.port) as client:
                return client.get("/health").is_success

        wait_until(is_healthy)

    def stop(self):
        self.process.terminate()
        self.process.wait(TIMEOUT_SECONDS)


def create_http_client(port):
    """Create a client that opens a connection per request, so that a proxy spreads them."""
    return httpx2.Client(
        base_url=f"http://{LOOPBACK}:{port}",
        headers={"Connection": "close"},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )


@contextmanager
def open_socket(port, actor):
    """Subscribe as `actor`, and wait for the acknowledgement."""
    subscription = {"accessToken": actor.access_token, "workspaceId": str(actor.workspace_id)}
    with connect(f"ws://{LOOPBACK}:{port}/sync/stream", proxy=None) as socket:
        socket.send(json.dumps(subscription))
        socket.recv(TIMEOUT_SECONDS)
        yield socket


def receive_customer_ids(socket, expected_count):
    ids = []

    def has_received_all():
        changes = json.loads(socket.recv(TIMEOUT_SECONDS))["changes"]
        ids.extend(customer["id"] for customer in changes.get("customer", []))
        return len(ids) >= expected_count

    wait_until(has_received_all)
    return sorted(ids)
