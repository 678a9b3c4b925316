"""The production entry on two hosts with three workers in total, behind a proxy."""

import json
import subprocess
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace
from types import SimpleNamespace

import pytest
from sqlalchemy import make_url, text
from websockets.exceptions import ConnectionClosed

from dev.identity_provider import FakeIdentityProvider
from dev.production_server import (
    COMMAND,
    LOOPBACK,
    SERVER_DIRECTORY,
    TIMEOUT_SECONDS,
    ProductionServer,
    build_environment,
    create_http_client,
)
from jobslip.workspaces.lock import lock_workspace
from tests.factories import Actor, build_change
from tests.operations.deployment import open_socket, receive_customer_ids
from tests.support.locks import wait_until_lock_is_awaited
from tests.support.network import TcpProxy, wait_until


@pytest.fixture(scope="module")
def deployment(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("production")
    url = make_url(database_url)
    with ExitStack() as stack:
        database_proxy = TcpProxy((url.host or LOOPBACK, url.port or 5432))
        stack.callback(database_proxy.close)
        proxied_url = url.set(host=LOOPBACK, port=database_proxy.port)
        environment = build_environment(
            database_url=proxied_url.render_as_string(hide_password=False),
            media_directory=directory,
            auth_settings=FakeIdentityProvider().auth.settings,
        )
        servers = []
        for count in (2, 1):
            log_path = directory / f"{count}.log"
            servers.append(ProductionServer(environment, log_path=log_path, worker_count=count))
            stack.callback(servers[-1].stop)
        for server in servers:
            server.wait_until_ready()
        proxy = TcpProxy(*((LOOPBACK, server.port) for server in servers))
        stack.callback(proxy.close)
        yield SimpleNamespace(
            environment=environment,
            servers=servers,
            database_proxy=database_proxy,
            port=proxy.port,
            client=stack.enter_context(create_http_client(proxy.port)),
        )


@pytest.fixture
def remote_owner(owner, deployment):
    return replace(owner, client=deployment.client)


@pytest.fixture
def sockets(owner, deployment):
    with ExitStack() as stack:
        yield [stack.enter_context(open_socket(deployment.port, owner)) for _ in range(6)]


def test_entry_names_every_missing_secret_and_exits():
    result = subprocess.run(COMMAND, cwd=SERVER_DIRECTORY, env={}, capture_output=True, text=True)

    assert result.returncode == 1
    for variable in ("DATABASE_URL", "TOKEN_SECRET", "GOOGLE_CLIENT_IDS", "APPLE_PRIVATE_KEY"):
        assert variable in result.stderr


def test_entry_has_no_development_routes(deployment):
    assert deployment.client.post("/dev/identity-tokens", json={}).status_code == 404


def test_writes_through_any_worker_reach_the_sockets_of_all(remote_owner, sockets):
    ids = sorted(remote_owner.save_record("customer", {"name": "Ada"}) for _ in range(4))

    assert [receive_customer_ids(socket, 4) for socket in sockets] == [ids] * len(sockets)


def test_requests_get_503_during_a_database_outage(deployment, remote_owner):
    deployment.database_proxy.begin_outage()
    responses = [
        deployment.client.get("/health"),
        remote_owner.send_pull(),
        remote_owner.send_push(),
    ]
    deployment.database_proxy.end_outage()

    assert [response.json()["errorCode"] for response in responses] == ["service_unavailable"] * 3


@pytest.mark.parametrize("send_request", [Actor.send_pull, Actor.send_push])
def test_first_sync_after_a_database_outage_succeeds(deployment, owner, send_request):
    with create_http_client(deployment.servers[-1].port) as client:
        single_worker_owner = replace(owner, client=client)
        send_request(single_worker_owner)
        deployment.database_proxy.begin_outage()
        deployment.database_proxy.end_outage()

        assert send_request(single_worker_owner).status_code == 200


def test_live_updates_resume_after_a_database_outage(deployment, owner, remote_owner, sockets):
    deployment.database_proxy.begin_outage()
    ids = [owner.save_record("customer", {"name": "Written during the outage"})]
    deployment.database_proxy.end_outage()

    ids.append(remote_owner.save_record("customer", {"name": "Written afterwards"}))

    assert [receive_customer_ids(socket, 2) for socket in sockets] == [sorted(ids)] * len(sockets)


def test_every_worker_listens_again_after_a_database_outage(deployment, session):
    def list_listener_ids():
        query = """
            SELECT pid FROM pg_stat_activity
            WHERE datname = current_database() AND query LIKE 'LISTEN %'
        """
        session.rollback()  # The view is constant within a transaction.
        return set(session.scalars(text(query)))

    wait_until(lambda: len(list_listener_ids()) == 3)
    old_ids = list_listener_ids()

    deployment.database_proxy.begin_outage()
    deployment.database_proxy.end_outage()

    wait_until(lambda: len(list_listener_ids() - old_ids) == 3)
    assert list_listener_ids().isdisjoint(old_ids)


@pytest.mark.usefixtures("sockets", "refusing_constraint")
def test_logs_are_json_without_tokens_or_personal_data(deployment, remote_owner):
    remote_owner.save_record("customer", {"name": "Private Name"})
    remote_owner.send_pull()
    # PostgreSQL's error message quotes the refused row.
    fields = remote_owner.build_job_fields() | {"issue": "refused", "address": "Private Street"}
    remote_owner.send_push(build_change("job", fields))

    log = "".join(server.log_path.read_text() for server in deployment.servers)

    events = {json.loads(line)["event"] for line in log.splitlines()}
    assert events >= {"request", "push_refused_by_database"}
    for private_text in ("Private", remote_owner.access_token, remote_owner.user.email):
        assert private_text not in log


def test_shutdown_closes_sockets_and_completes_a_running_push(deployment, owner, session, tmp_path):
    server = ProductionServer(deployment.environment, log_path=tmp_path / "log", worker_count=2)
    with ExitStack() as stack:
        stack.callback(server.stop)
        server.wait_until_ready()
        socket = stack.enter_context(open_socket(server.port, owner))
        remote_owner = replace(owner, client=stack.enter_context(create_http_client(server.port)))
        lock = lock_workspace(session, owner.workspace_id)
        executor = stack.enter_context(ThreadPoolExecutor())
        push = executor.submit(remote_owner.push_change, "customer", {"name": "Ada"})
        wait_until_lock_is_awaited(session)

        server.process.terminate()
        with pytest.raises(ConnectionClosed) as closure:
            receive_customer_ids(socket, 1)
        lock.commit()

        assert closure.value.rcvd.code == 1012
        assert push.result()["statusCode"] == 200
        assert server.process.wait(TIMEOUT_SECONDS) == 0
