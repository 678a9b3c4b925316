"""Subscribes to a server that runs in its own process."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

from dev.production_server import LOOPBACK, TIMEOUT_SECONDS
from tests.support.network import wait_until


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
