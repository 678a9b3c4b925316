"""Slow work and abandoned locks must not stop other requests."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Event

import pytest
from sqlalchemy import text, update

from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Member
from jobslip.sync.pools import PUSH_POOL_SIZE
from jobslip.workspaces.lock import lock_workspace
from tests.factories import build_change
from tests.support.locks import wait_until_lock_is_awaited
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
def test_other_requests_complete_during_a_burst_of_slow_requests(
    client, settings, owner, monkeypatch, path, options, function_path
):
    has_started, may_finish = Event(), Event()

    def block_request(*_, **__):
        has_started.set()
        may_finish.wait()
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the test has ended")

    def send_requests():
        return owner.send_push().status_code, client.get("/me", headers=owner.headers).status_code

    monkeypatch.setattr(f"jobslip.{function_path}", block_request)
    request_count = settings.database_pool_size * 2
    with ThreadPoolExecutor(request_count + 1) as executor:
        try:
            for _ in range(request_count):
                executor.submit(client.post, path, headers=owner.headers, **options)
            wait_until(has_started.is_set)
            # Several in a row, so that the last ones follow the whole burst.
            status_codes = executor.submit(lambda: {send_requests() for _ in range(10)})

            assert status_codes.result(TIMEOUT_SECONDS) == {(200, 200)}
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


def test_database_ends_the_push_of_a_lost_host(app, client):
    def read_timeout(connection):
        return connection.scalar(text("SHOW idle_in_transaction_session_timeout"))

    assert client.portal.call(app.state.push_pool.run_operation, read_timeout) != "0"


def test_database_ends_the_transaction_of_a_lost_host(app, client):
    with app.state.session_factory() as session:
        assert session.scalar(text("SHOW idle_in_transaction_session_timeout")) != "0"


@pytest.mark.parametrize("values", [{"active": False}, {"user_id": None}])
def test_push_is_refused_if_its_member_is_removed_while_it_waits(member, session, values):
    lock = lock_workspace(session, member.workspace_id)
    with ThreadPoolExecutor() as executor:
        push = executor.submit(member.send_push, build_change("customer", {"name": "Ada"}))
        wait_until_lock_is_awaited(session)
        session.execute(update(Member).filter_by(id=member.member_id).values(values))
        lock.commit()

        assert push.result(TIMEOUT_SECONDS).json()["errorCode"] == "membership_ended"


def test_push_of_a_non_member_does_not_wait_for_the_lock(owner, other_owner, session):
    lock_workspace(session, owner.workspace_id)

    response = replace(other_owner, workspace_id=owner.workspace_id).send_push()

    assert response.json()["errorCode"] == "membership_ended"


def test_pushes_that_wait_for_one_workspace_do_not_block_another(owner, other_owner, session):
    lock = lock_workspace(session, owner.workspace_id)
    request_count = PUSH_POOL_SIZE * 2
    with ThreadPoolExecutor(request_count + 1) as executor:
        try:
            for _ in range(request_count):
                executor.submit(owner.send_push)
            wait_until_lock_is_awaited(session)
            # Several in a row, so that the last ones follow the whole burst.
            status_codes = executor.submit(
                lambda: {other_owner.send_push().status_code for _ in range(10)}
            )

            assert status_codes.result(TIMEOUT_SECONDS) == {200}
        finally:
            lock.commit()
