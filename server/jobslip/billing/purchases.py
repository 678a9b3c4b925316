"""Records what a store reports about a purchase.

Each commit without a write ends a read, so that no store is called inside a transaction.
"""

from datetime import UTC, datetime
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from jobslip.billing.context import BillingServices
from jobslip.billing.plans import update_store_plan
from jobslip.billing.store import Store, Subscription, build_purchase_error
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Purchase, Workspace
from jobslip.workspaces.lock import lock_workspace

logger = structlog.get_logger()


def redeem_receipt(
    session: Session, billing: BillingServices, *, workspace_id: UUID, store: Store, receipt: str
) -> None:
    """Record the purchase behind `receipt`, which must be active and made for `workspace_id`."""
    session.commit()
    verifier = billing.get_verifier(store)
    checked_at = datetime.now(UTC)
    subscription = verifier.fetch_subscription(verifier.read_receipt(receipt))

    buyer_id = _find_buyer_id(session, store, subscription)
    if buyer_id is None:
        raise build_purchase_error("the purchase has no workspace id as its account token")
    if buyer_id != workspace_id:
        raise ApiError(ErrorCode.PURCHASE_ALREADY_USED, "the purchase is for another workspace")
    if not _save_subscription(session, billing, workspace_id, store, subscription, checked_at):
        raise build_purchase_error("the subscription is not active")


def refresh_purchase(
    session: Session, billing: BillingServices, *, store: Store, purchase_id: str
) -> None:
    """Fetch a purchase's state and record it. Repeating this, in any order, is harmless."""
    session.commit()
    checked_at = datetime.now(UTC)
    try:
        subscription = billing.get_verifier(store).fetch_subscription(purchase_id)
    except ApiError as error:
        if error.code != ErrorCode.INVALID_PURCHASE:
            raise
        logger.info("purchase_invalid", store=store, reason=error.message)
        subscription = Subscription(purchase_id, workspace_id=None, expires_at=None)

    buyer_id = _find_buyer_id(session, store, subscription)
    if buyer_id is not None and session.get(Workspace, buyer_id) is not None:
        _save_subscription(session, billing, buyer_id, store, subscription, checked_at)


def refresh_workspace_purchases(
    session: Session, billing: BillingServices, workspace_id: UUID
) -> None:
    purchase_keys = session.execute(
        select(Purchase.store, Purchase.id).where(
            Purchase.workspace_id == workspace_id, ~Purchase.is_replaced
        )
    ).all()
    for store, purchase_id in purchase_keys:
        refresh_purchase(session, billing, store=store, purchase_id=purchase_id)


def _find_buyer_id(session: Session, store: Store, subscription: Subscription) -> UUID | None:
    """Return the id of the workspace that a purchase belongs to. Once recorded, it never moves."""
    purchase = session.get(Purchase, (store, subscription.purchase_id))
    if purchase is not None:
        return purchase.workspace_id
    if subscription.workspace_id is None and subscription.replaced_purchase_id is not None:
        replaced_purchase = session.get(Purchase, (store, subscription.replaced_purchase_id))
        return replaced_purchase.workspace_id if replaced_purchase else None
    return subscription.workspace_id


def _save_subscription(
    session: Session,
    billing: BillingServices,
    workspace_id: UUID,
    store: Store,
    subscription: Subscription,
    checked_at: datetime,
) -> bool:
    """Store `subscription`, update the plan, and return whether the purchase grants Pro."""
    lock = lock_workspace(session, workspace_id)
    purchase = session.get(Purchase, (store, subscription.purchase_id), populate_existing=True)
    if purchase is None:
        purchase = Purchase(
            store=store,
            id=subscription.purchase_id,
            workspace_id=workspace_id,
            expires_at=checked_at,
            checked_at=checked_at,
        )
        session.add(purchase)
    # A slow response must not overwrite the response to a later request.
    if purchase.checked_at <= checked_at:
        purchase.checked_at = checked_at
        purchase.expires_at = subscription.expires_at or min(purchase.expires_at, checked_at)
    update_store_plan(lock)
    lock.commit()

    if subscription.is_active and subscription.replaced_purchase_id is not None:
        _retire_purchase(session, store, subscription.replaced_purchase_id)
    if subscription.is_active and subscription.needs_acknowledgement:
        _acknowledge_purchase(billing, store, subscription.purchase_id)
    return subscription.is_active and not purchase.is_replaced


def _retire_purchase(session: Session, store: Store, purchase_id: str) -> None:
    """End a replaced purchase, which can belong to another workspace than its replacement."""
    purchase = session.get(Purchase, (store, purchase_id))
    if purchase is None:
        session.commit()
        return
    lock = lock_workspace(session, purchase.workspace_id)
    purchase.is_replaced = True
    update_store_plan(lock)
    lock.commit()


def _acknowledge_purchase(billing: BillingServices, store: Store, purchase_id: str) -> None:
    """The plan is already granted, so a failure is left to the next periodic check."""
    try:
        billing.get_verifier(store).acknowledge_purchase(purchase_id)
    except ApiError as error:
        logger.warning("purchase_acknowledgement_failed", store=store, reason=error.message)
