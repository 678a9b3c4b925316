import asyncio
from uuid import uuid4

import pytest

from jobslip.app import MAX_BODY_BYTES_BY_PATH
from jobslip.middleware import DEFAULT_MAX_BODY_BYTES
from tests.factories import build_change
from tests.support.records import get_error

CHUNK = b"x" * 65_536
LIMITS = [*MAX_BODY_BYTES_BY_PATH.items(), ("/auth/google", DEFAULT_MAX_BODY_BYTES)]
MULTIPART_HEAD = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'


def send_endless_body(app, path, headers):
    """Call the ASGI app directly, and return the status and the bytes that it read."""
    read_byte_count = 0
    messages = []

    async def receive():
        nonlocal read_byte_count
        body = CHUNK if read_byte_count else MULTIPART_HEAD
        read_byte_count += len(body)
        return {"type": "http.request", "body": body, "more_body": True}

    async def send(message):
        messages.append(message)

    headers = [(b"content-type", b"multipart/form-data; boundary=b"), *headers]
    scope = {"type": "http", "method": "POST", "path": path, "query_string": b""}
    asyncio.run(app(scope | {"headers": headers}, receive, send))
    return messages[0]["status"], read_byte_count


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
def test_declared_length_over_the_limit_is_refused_unread(app, path, max_bytes):
    headers = [(b"content-length", str(max_bytes + 1).encode())]

    assert send_endless_body(app, path, headers) == (413, 0)


@pytest.mark.parametrize(("path", "max_bytes"), LIMITS)
def test_chunked_body_is_read_only_up_to_the_limit(app, path, max_bytes):
    status_code, read_byte_count = send_endless_body(app, path, [])

    assert status_code == 413
    assert read_byte_count <= max_bytes + len(CHUNK)


def test_refusal_names_the_limit(client):
    body = client.post("/sync/push", content=b" " * (2 * 1024 * 1024 + 1)).json()

    assert body["errorCode"] == "request_too_large"
    assert "2097152" in body["message"]


@pytest.mark.parametrize(("change_count", "expected_count"), [(500, 500), (501, 0)])
def test_push_holds_at_most_500_changes(owner, change_count, expected_count):
    owner.send_push(*(build_change("customer", {"name": "Ada"}) for _ in range(change_count)))

    assert len(owner.pull_records("customer")) == expected_count


@pytest.mark.parametrize("content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000])
def test_body_that_is_not_json_is_a_client_error(client, owner, content):
    headers = owner.headers | {"Content-Type": "application/json"}

    response = client.post("/sync/push", content=content, headers=headers)

    assert response.json()["errorCode"] in ("bad_request", "validation_failed")


@pytest.mark.parametrize("since", ["-1", "x", str(2**63)])
def test_invalid_since_is_refused_with_its_name(client, owner, since):
    params = {"workspaceId": str(uuid4()), "since": since}

    response = client.get("/sync/pull", params=params, headers=owner.headers)

    assert get_error(response.json()) == ("validation_failed", "since")
