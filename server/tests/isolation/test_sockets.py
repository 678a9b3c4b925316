from uuid import uuid4

from jobslip.sync import hub
from tests.factories import build_change
from tests.support.sockets import open_stream, receive_close_code, receive_frame_with_changes


def test_invalid_token_closes_the_socket(owner):
    with open_stream(owner, accessToken="not-a-token") as socket:
        assert socket.receive()["code"] == 4401


def test_subscription_to_another_workspace_gets_no_frame(owner, other_owner):
    with (
        open_stream(owner),
        open_stream(other_owner, workspaceId=str(owner.workspace_id)) as socket,
    ):
        assert socket.receive()["code"] == 4403


def test_subscription_to_an_unknown_workspace_gets_no_frame(owner):
    with open_stream(owner, workspaceId=str(uuid4())) as socket:
        assert socket.receive()["code"] == 4403


def test_socket_receives_no_rows_of_another_workspace(owner, other_owner):
    with open_stream(owner), open_stream(other_owner) as socket:
        socket.receive_json()
        owner.save_record("customer", {"name": "Foreign"})
        other_owner.save_record("customer", {"name": "Own"})

        customers = receive_frame_with_changes(socket)["changes"]["customer"]

    assert [customer["name"] for customer in customers] == ["Own"]


def test_removal_closes_the_socket_before_any_later_row(owner, member):
    with open_stream(member) as socket:
        socket.receive_json()

        owner.push_changes(
            build_change("member", {"active": False}, id=member.member_id),
            build_change("customer", {"name": "Written after the removal"}),
        )

        assert receive_close_code(socket) == 4403


def test_deleting_the_workspace_closes_its_sockets(client, owner, member, monkeypatch):
    monkeypatch.setattr(hub, "HEARTBEAT_SECONDS", 1)
    with open_stream(member) as socket:
        socket.receive_json()

        client.delete("/me", headers=owner.headers)

        assert receive_close_code(socket) == 4403
