"""Loopback helpers for tests that run real processes."""

import itertools
import socket
import threading
import time
from contextlib import suppress

import pytest

from dev.production_server import LOOPBACK, TIMEOUT_SECONDS


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            pytest.fail(f"{predicate.__name__} was still false after {TIMEOUT_SECONDS} s")
        time.sleep(0.05)


class TcpProxy:
    """Forwards each connection to the next of `addresses`, and can simulate an outage."""

    def __init__(self, *addresses):
        self._addresses = itertools.cycle(addresses)
        self._listener = socket.create_server((LOOPBACK, 0))
        self._sockets = []
        self._is_available = True
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def begin_outage(self):
        """Drop every connection and refuse new ones, as a stopped server does."""
        self._is_available = False
        while self._sockets:
            _close_socket(self._sockets.pop())

    def end_outage(self):
        self._is_available = True

    def close(self):
        self.begin_outage()
        _close_socket(self._listener)

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                if not self._is_available:
                    client.close()
                    continue
                upstream = socket.create_connection(next(self._addresses))
                self._sockets += [client, upstream]
                for pair in ((client, upstream), (upstream, client)):
                    threading.Thread(target=_forward_bytes, args=pair, daemon=True).start()


def _forward_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65_536):
            destination.sendall(data)
    _close_socket(destination)


def _close_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()
