from typing import Annotated

from fastapi import APIRouter, Depends, Request

from jobslip.auth.dependencies import AuthServicesDependency, BearerCredentials, CurrentOwner
from jobslip.billing.context import BillingServices
from jobslip.billing.purchases import redeem_receipt, refresh_workspace_purchases
from jobslip.billing.schemas import (
    AppStoreNotification,
    GooglePlayNotification,
    PlanDetails,
    PurchaseRequest,
)
from jobslip.billing.service import handle_notification, read_plan, require_pubsub_token
from jobslip.billing.store import Store
from jobslip.concurrency import STORE_CONCURRENCY_LIMIT
from jobslip.database import DatabaseSession

router = APIRouter(prefix="/billing", tags=["billing"])


async def get_billing_services(request: Request) -> BillingServices:
    billing: BillingServices = request.app.state.billing
    return billing


Billing = Annotated[BillingServices, Depends(get_billing_services)]


@router.get("/plan")
def get_plan(owner: CurrentOwner, session: DatabaseSession, billing: Billing) -> PlanDetails:
    return read_plan(session, billing.settings, owner.workspace_id)


@router.post("/purchases", dependencies=[STORE_CONCURRENCY_LIMIT])
def submit_purchase(
    body: PurchaseRequest, owner: CurrentOwner, session: DatabaseSession, billing: Billing
) -> PlanDetails:
    """Verify a purchase with its store. Its account token must be the workspace's id."""
    redeem_receipt(
        session, billing, workspace_id=owner.workspace_id, store=body.store, receipt=body.receipt
    )
    return read_plan(session, billing.settings, owner.workspace_id)


@router.post("/restore", dependencies=[STORE_CONCURRENCY_LIMIT])
def restore_purchases(
    owner: CurrentOwner, session: DatabaseSession, billing: Billing
) -> PlanDetails:
    """Verify the workspace's recorded purchases again."""
    refresh_workspace_purchases(session, billing, owner.workspace_id)
    return read_plan(session, billing.settings, owner.workspace_id)


@router.post("/notifications/app-store", status_code=204, dependencies=[STORE_CONCURRENCY_LIMIT])
def receive_app_store_notification(
    body: AppStoreNotification, session: DatabaseSession, billing: Billing
) -> None:
    """App Store Server Notifications V2."""
    handle_notification(session, billing, store=Store.APP_STORE, payload=body.signed_payload)


@router.post("/notifications/google-play", status_code=204, dependencies=[STORE_CONCURRENCY_LIMIT])
def receive_google_play_notification(
    body: GooglePlayNotification,
    credentials: BearerCredentials,
    session: DatabaseSession,
    auth: AuthServicesDependency,
    billing: Billing,
) -> None:
    """Real-time developer notifications, from an authenticated Pub/Sub push subscription."""
    id_token = credentials.credentials if credentials else None
    require_pubsub_token(id_token, billing.settings, auth.key_source)
    handle_notification(session, billing, store=Store.GOOGLE_PLAY, payload=body.message.data)
