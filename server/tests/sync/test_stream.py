from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from jobslip.auth.tokens import create_access_token
from jobslip.sync import hub, pull, stream
from jobslip.sync.hub import CloseCode, Subscriber
from jobslip.sync.schemas import StreamFrame
from tests.factories import build_change
from tests.support.sockets import open_stream, receive_close_code, receive_frame_with_changes


@pytest.fixture
def _short_heartbeat(monkeypatch):
    monkeypatch.setattr(hub, "HEARTBEAT_SECONDS", 0.05)


def test_first_frame_is_empty_and_carries_the_latest_version(owner):
    latest_version = owner.send_pull().json()["latestVersion"]

    with open_stream(owner) as socket:
        frame = StreamFrame.model_validate_json(socket.receive_text())

    assert frame.since == frame.cursor == frame.latest_version == latest_version
    assert frame.changes.model_fields_set == set()


def test_notification_delivers_the_rows_that_a_pull_returns(owner, member, monkeypatch):
    monkeypatch.setattr(hub, "HEARTBEAT_SECONDS", 30)
    with open_stream(member) as socket:
        cursor = socket.receive_json()["cursor"]
        written_at = owner.send_push(build_change("customer", {"name": "A"})).json()["serverTime"]

        frame = receive_frame_with_changes(socket)

    assert (frame["since"], frame["changes"]) == (cursor, owner.send_pull(cursor).json()["changes"])
    assert frame["serverTime"] - written_at < 15_000, "the frame came from a heartbeat"


def test_large_write_arrives_as_consecutive_frames(owner, monkeypatch):
    monkeypatch.setattr(pull, "PAGE_ROW_COUNT", 2)
    with open_stream(owner) as socket:
        cursor = socket.receive_json()["cursor"]
        owner.push_changes(*(build_change("customer", {"name": "A"}) for _ in range(3)))

        frames = [receive_frame_with_changes(socket) for _ in range(2)]

    assert [(frame["since"], frame["cursor"], frame["hasMore"]) for frame in frames] == [
        (cursor, cursor + 2, True),
        (cursor + 2, cursor + 3, False),
    ]


@pytest.mark.usefixtures("_short_heartbeat")
def test_heartbeat_exposes_a_write_whose_notification_was_missed(owner, session):
    with open_stream(owner) as socket:
        socket.receive_json()
        session.execute(text("UPDATE workspaces SET latest_version = 99"))
        session.commit()

        assert any(socket.receive_json()["latestVersion"] == 99 for _ in range(200))


def test_socket_closes_when_its_token_expires(app, owner):
    lifetime = timedelta(seconds=3)
    token = create_access_token(owner.user.id, app.state.auth.settings, lifetime=lifetime)

    with open_stream(owner, accessToken=token) as socket:
        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["", "{}", "[1]", '{"accessToken": "x", "workspaceId": 1}'])
def test_malformed_subscription_closes_the_socket(client, message):
    with client.websocket_connect("/sync/stream") as socket:
        socket.send_text(message)
        assert receive_close_code(socket) == 4400


def test_socket_without_a_subscription_times_out(client, monkeypatch):
    monkeypatch.setattr(stream, "SUBSCRIPTION_TIMEOUT_SECONDS", 0.05)

    with client.websocket_connect("/sync/stream") as socket:
        assert receive_close_code(socket) == 4400


def test_queue_of_a_slow_reader_is_bounded_and_ends_with_a_close_code():
    subscriber = Subscriber(uuid4())

    for _ in range(hub.MAX_QUEUED_FRAME_COUNT * 2):
        subscriber.enqueue_frame("frame")

    messages = [subscriber.messages.get_nowait() for _ in range(subscriber.messages.qsize())]
    assert messages == ["frame"] * hub.MAX_QUEUED_FRAME_COUNT + [CloseCode.SLOW_READER]
