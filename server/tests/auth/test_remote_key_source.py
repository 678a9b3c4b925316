"""The production key source, against a key server on loopback."""

import json
from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import pytest

from jobslip.auth.identity import RemoteKeySource
from jobslip.auth.provider import Provider


class KeySetHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.body or json.dumps({"keys": self.server.keys}).encode())


@pytest.fixture
def key_server(app, identity_provider):
    with HTTPServer(("127.0.0.1", 0), KeySetHandler) as server:
        server.request_count, server.status_code = 0, 200
        server.body = None
        server.keys = [identity_provider.public_jwk]
        key_source = RemoteKeySource({Provider.GOOGLE: f"http://127.0.0.1:{server.server_port}"})
        app.state.auth = replace(app.state.auth, key_source=key_source)
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def test_published_keys_are_fetched_once(key_server, build_claims, sign_in):
    responses = [sign_in("google", build_claims("google")) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 200]
    assert key_server.request_count == 1


def test_unpublished_key_is_refused(key_server, build_claims, sign_in):
    key_server.keys = [key_server.keys[0] | {"kid": "another-key"}]

    assert sign_in("google", build_claims("google")).status_code == 401


@pytest.mark.parametrize(
    ("status_code", "body"), [(500, None), (200, b"<h1>Maintenance</h1>"), (200, b'{"keys": []}')]
)
def test_key_server_outage_gives_503(key_server, build_claims, sign_in, status_code, body):
    key_server.status_code, key_server.body = status_code, body

    response = sign_in("google", build_claims("google"))

    assert response.json()["errorCode"] == "identity_provider_unavailable"
