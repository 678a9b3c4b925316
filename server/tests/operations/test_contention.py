"""Slow work and abandoned locks must not stop the pushes of other requests."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import text

from jobslip.auth.dependencies import find_membership
from jobslip.errors import ApiError, ErrorCode
from jobslip.sync.push import apply_changes
from jobslip.sync.schemas import PushRequest
from tests.invites.requests import send_invite
from tests.support.network import TIMEOUT_SECONDS, wait_until

FILE = {"file": ("file", b"content")}
ID_TOKEN = {"json": {"idToken": "token"}}
PURCHASE = {"json": {"store": "appStore", "receipt": "receipt"}}

# The path and options of a request, and the function in which it can take long.
SLOW_REQUESTS = [
    ("/photos", {"files": FILE, "data": {"id": "0" * 32}}, "media.router.store_upload"),
    ("/customers/import", {"files": FILE}, "customers.router.run_import"),
    ("/auth/google", ID_TOKEN, "auth.router.verify_id_token"),
    ("/auth/apple", ID_TOKEN, "auth.router.authenticate_apple_user"),
    ("/billing/purchases", PURCHASE, "billing.router.redeem_receipt"),
    (
        "/billing/notifications/app-store",
        {"json": {"signedPayload": "payload"}},
        "billing.router.handle_notification",
    ),
]


@pytest.mark.parametrize(("path", "options", "function_path"), SLOW_REQUESTS)
def test_push_completes_during_a_burst_of_slow_requests(
    client, settings, owner, monkeypatch, path, options, function_path
):
    has_started, may_finish = Event(), Event()

    def block_request(*_, **__):
        has_started.set()
        may_finish.wait()
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the test has ended")

    monkeypatch.setattr(f"jobslip.{function_path}", block_request)
    request_count = settings.database_pool_size * 2
    with ThreadPoolExecutor(request_count + 1) as executor:
        try:
            for _ in range(request_count):
                executor.submit(client.post, path, headers=owner.headers, **options)
            wait_until(has_started.is_set)
            # Several in a row, so that the last ones follow the whole burst.
            pushes = executor.submit(lambda: {owner.send_push().status_code for _ in range(10)})

            assert pushes.result(TIMEOUT_SECONDS) == {200}
        finally:
            may_finish.set()


def test_request_that_waits_too_long_for_its_limit_gets_503(client, owner, monkeypatch):
    nested_responses = []

    def send_import():
        return client.post("/customers/import", files=FILE, headers=owner.headers)

    def send_nested_import(*_, **__):
        monkeypatch.setattr("jobslip.concurrency.QUEUE_TIMEOUT_SECONDS", 0.05)
        nested_responses.append(send_import())
        raise ApiError(ErrorCode.INVALID_IMPORT_FILE, "the test has ended")

    monkeypatch.setattr("jobslip.customers.router.run_import", send_nested_import)

    send_import()

    assert [response.status_code for response in nested_responses] == [503]


def test_database_ends_the_transaction_of_a_lost_host(app, client):
    with app.state.session_factory() as session:
        assert session.scalar(text("SHOW idle_in_transaction_session_timeout")) != "0"


def test_waiting_push_is_refused_after_its_member_was_given_to_an_invitee(owner, member, session):
    caller = find_membership(session, member.user.id)
    owner.save_record("member", {"active": False}, id=member.member_id)
    send_invite(owner, memberId=str(member.member_id))
    request = PushRequest(workspace_id=member.workspace_id, changes=[])

    with pytest.raises(ApiError) as error:
        apply_changes(session, caller=caller, request=request)

    assert error.value.code == ErrorCode.MEMBERSHIP_ENDED
