"""The periodic task that keeps plans right when a store's notification never arrives."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from jobslip.billing.context import BillingServices
from jobslip.billing.plans import update_store_plan
from jobslip.billing.purchases import refresh_purchase
from jobslip.billing.store import Store
from jobslip.errors import ApiError
from jobslip.models import Purchase, Workspace
from jobslip.workspaces.lock import lock_workspace

RECONCILE_INTERVAL_SECONDS = 60
CHECK_INTERVAL = timedelta(hours=6)
# Both stores retry a failed renewal payment for up to 60 days.
RECOVERY_PERIOD = timedelta(days=60)
MAX_CHECKS_PER_STORE = 50

logger = structlog.get_logger()


def reconcile_plans(session: Session, billing: BillingServices) -> None:
    """Find renewals and refunds, then store each expiry so that phones pull it."""
    for store in billing.verifiers:
        try:
            for purchase_id in _list_due_purchase_ids(session, store):
                refresh_purchase(session, billing, store=store, purchase_id=purchase_id)
        except ApiError as error:
            logger.warning("purchase_check_failed", store=store, reason=error.message)

    expired_ids = select(Workspace.id).where(Workspace.plan_expires_at <= datetime.now(UTC))
    for workspace_id in session.scalars(expired_ids).all():
        lock = lock_workspace(session, workspace_id)
        update_store_plan(lock)
        lock.commit()


def _list_due_purchase_ids(session: Session, store: Store) -> list[str]:
    now = datetime.now(UTC)
    has_expired_since_check = (Purchase.checked_at < Purchase.expires_at) & (
        Purchase.expires_at <= now
    )
    query = (
        select(Purchase.id)
        .where(
            Purchase.store == store,
            ~Purchase.is_replaced,
            Purchase.expires_at > now - RECOVERY_PERIOD,
            has_expired_since_check | (Purchase.checked_at <= now - CHECK_INTERVAL),
        )
        # A failure ends a store's run, so a purchase that always fails must not always be first.
        .order_by(func.random())
        .limit(MAX_CHECKS_PER_STORE)
    )
    return list(session.scalars(query))
