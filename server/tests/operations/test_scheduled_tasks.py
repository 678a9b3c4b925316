"""Runs every task of the worker's schedule once, in this process."""

from datetime import timedelta
from importlib import import_module
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from jobslip.auth.refresh_tokens import start_token_family
from jobslip.models import (
    AppleNonce,
    AppliedChange,
    Invite,
    RateCounter,
    RefreshToken,
    SignInCode,
)
from tests.billing.actions import pull_plan
from tests.invites.requests import list_invites, send_invite

EXPIRING_MODELS = [AppleNonce, SignInCode, RefreshToken, RateCounter]


@pytest.fixture
def worker(monkeypatch, database_url, session_factory):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("REDIS_URL", "memory://")
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("MAIL_SENDER", "invites@jobslip.example")
    worker = import_module("jobslip.worker")  # The module reads its settings on import.
    monkeypatch.setattr(worker, "session_factory", session_factory)
    return worker


@pytest.fixture
def run_scheduled_tasks(worker):
    def run_tasks():
        for entry in worker.app.conf.beat_schedule.values():
            worker.app.tasks[entry["task"]].apply(throw=True)

    return run_tasks


@pytest.fixture
def expiring_rows(app, client, owner, session):
    """One row in each table of `EXPIRING_MODELS`."""
    client.post("/auth/apple/nonces")
    send_invite(owner)
    expires_at = func.now() + timedelta(hours=1)
    session.add(
        SignInCode(code_hash=b"", user_id=owner.user.id, code_challenge="", expires_at=expires_at)
    )
    start_token_family(session, user_id=owner.user.id, settings=app.state.auth.settings)


def count_rows(session, *models):
    return [session.scalar(select(func.count()).select_from(model)) for model in models]


def expire_rows(session, *models):
    for model in models:
        session.execute(update(model).values(expires_at=func.now()))
    session.commit()


def test_lapsed_plan_is_stored_for_phones_to_pull(factory, owner, run_scheduled_tasks):
    factory.update_workspace(owner, plan_expires_at=func.now() - timedelta(minutes=1))

    run_scheduled_tasks()

    assert pull_plan(owner) == ("free", 1)


@pytest.mark.usefixtures("expiring_rows")
def test_expired_rows_are_deleted(session, run_scheduled_tasks):
    expire_rows(session, *EXPIRING_MODELS)

    run_scheduled_tasks()

    assert count_rows(session, *EXPIRING_MODELS) == [0, 0, 0, 0]


@pytest.mark.usefixtures("expiring_rows")
def test_unexpired_rows_stay(session, run_scheduled_tasks):
    run_scheduled_tasks()

    assert count_rows(session, *EXPIRING_MODELS) == [1, 1, 1, 1]


def test_old_change_id_is_deleted(session, run_scheduled_tasks):
    applied_at = func.now() - timedelta(days=61)
    session.add(AppliedChange(workspace_id=uuid4(), change_id=uuid4(), applied_at=applied_at))
    session.commit()

    run_scheduled_tasks()

    assert count_rows(session, AppliedChange) == [0]


def test_invite_of_a_removed_member_is_deleted(owner, session, run_scheduled_tasks):
    owner.save_record("member", {"active": False}, id=send_invite(owner).json()["memberId"])

    run_scheduled_tasks()

    assert count_rows(session, Invite) == [0]


def test_expired_invite_stays_for_resending(owner, session, run_scheduled_tasks):
    invite_id = send_invite(owner).json()["id"]
    expire_rows(session, Invite)

    run_scheduled_tasks()

    assert [invite["id"] for invite in list_invites(owner)] == [invite_id]


def test_failed_task_is_logged_without_the_error_message(worker, monkeypatch, caplog):
    monkeypatch.setattr(worker, "prune_tables", Mock(side_effect=ValueError("Private Name")))

    worker.prune_expired_rows.apply()

    [message] = caplog.messages
    assert "Private" not in message
