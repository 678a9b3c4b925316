from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from jobslip.billing.plans import set_operator_plan
from jobslip.billing.reconciliation import reconcile_plans
from jobslip.enums import Plan
from jobslip.models import Purchase, Workspace
from tests.billing.actions import fetch_plan, pull_plan, restore_purchases, submit_purchase


@pytest.fixture
def run_reconciliation(session_factory, app):
    def run_task():
        with session_factory() as session:
            reconcile_plans(session, app.state.billing)

    return run_task


def advance_time(session, **duration):
    """Move every stored billing instant into the past."""
    offset = timedelta(**duration)
    session.execute(update(Workspace).values(plan_expires_at=Workspace.plan_expires_at - offset))
    session.execute(
        update(Purchase).values(
            expires_at=Purchase.expires_at - offset, checked_at=Purchase.checked_at - offset
        )
    )
    session.commit()


def test_expiry_ends_pro_before_any_task_runs(session, free_owner, purchase_token):
    advance_time(session, days=31)

    assert fetch_plan(free_owner).json()["plan"] == "free"


def test_phone_pulls_expiry_without_a_notification(
    session, google_play, free_owner, purchase_token, run_reconciliation
):
    cursor = free_owner.send_pull().json()["cursor"]
    google_play.set_state(purchase_token, "EXPIRED")
    advance_time(session, days=31)

    run_reconciliation()

    [workspace] = free_owner.send_pull(since=cursor).json()["changes"]["workspace"]
    assert (workspace["plan"], workspace["seatLimit"]) == ("free", 1)


def test_expiry_is_stored_while_the_store_is_unavailable(
    session, google_play, free_owner, purchase_token, run_reconciliation
):
    google_play.failure = (503, {}, "")
    advance_time(session, days=31)

    run_reconciliation()

    session.expire_all()
    assert session.get(Workspace, free_owner.workspace_id).plan == Plan.FREE


def test_renewal_keeps_pro_without_a_notification(
    session, free_owner, purchase_token, run_reconciliation
):
    advance_time(session, days=31)

    run_reconciliation()

    assert fetch_plan(free_owner).json()["plan"] == "pro"


def test_refund_ends_pro_without_a_notification(
    session, google_play, free_owner, purchase_token, run_reconciliation
):
    google_play.set_state(purchase_token, "EXPIRED")
    advance_time(session, hours=7)

    run_reconciliation()

    assert pull_plan(free_owner) == ("free", 1)


def test_recovered_payment_restores_pro(
    session, google_play, free_owner, purchase_token, run_reconciliation
):
    google_play.set_state(purchase_token, "ON_HOLD")
    restore_purchases(free_owner)
    google_play.set_state(purchase_token, "ACTIVE")
    advance_time(session, days=10)

    run_reconciliation()

    assert pull_plan(free_owner) == ("pro", 25)


@pytest.mark.parametrize("elapsed", [{"hours": 1}, {"days": 91}], ids=["recent", "long expired"])
def test_purchase_that_is_not_due_is_not_fetched(
    session, purchase_token, run_reconciliation, requests_mock, elapsed
):
    advance_time(session, **elapsed)
    requests_mock.calls.reset()

    run_reconciliation()

    assert len(requests_mock.calls) == 0


def test_older_response_does_not_replace_newer_state(
    session, google_play, free_owner, purchase_token
):
    session.execute(update(Purchase).values(checked_at=datetime.now(UTC) + timedelta(minutes=1)))
    session.commit()
    google_play.set_state(purchase_token, "EXPIRED")

    assert restore_purchases(free_owner).json()["plan"] == "pro"


def test_second_purchase_keeps_pro_when_the_first_ends(google_play, free_owner, purchase_token):
    submit_purchase(
        free_owner, "googlePlay", google_play.sell_subscription(free_owner.workspace_id)
    )
    google_play.set_state(purchase_token, "EXPIRED")

    assert restore_purchases(free_owner).json()["plan"] == "pro"


@pytest.mark.parametrize(
    ("plan", "seat_limit", "expected"), [("pro", None, ("pro", 25)), ("custom", 60, ("custom", 60))]
)
@pytest.mark.parametrize("state", ["ACTIVE", "EXPIRED"])
def test_store_purchase_never_changes_operator_plan(
    session, google_play, free_owner, purchase_token, plan, seat_limit, expected, state
):
    set_operator_plan(
        session, workspace_id=free_owner.workspace_id, plan=Plan(plan), seat_limit=seat_limit
    )
    google_play.set_state(purchase_token, state)

    assert restore_purchases(free_owner).json()["expiresAt"] is None
    assert pull_plan(free_owner) == expected


def test_ending_operator_plan_leaves_paid_subscription(session, free_owner, purchase_token):
    workspace_id = free_owner.workspace_id
    set_operator_plan(session, workspace_id=workspace_id, plan=Plan.CUSTOM, seat_limit=60)

    set_operator_plan(session, workspace_id=workspace_id, plan=Plan.FREE)

    assert pull_plan(free_owner) == ("pro", 25)
