from uuid import UUID

from sqlalchemy.orm import Session

from jobslip.auth.identity import IdentityKeySource, verify_id_token
from jobslip.auth.provider import Provider
from jobslip.billing.context import BillingServices
from jobslip.billing.purchases import refresh_purchase
from jobslip.billing.schemas import PlanDetails
from jobslip.billing.settings import WORKSPACE_ID_PLACEHOLDER, BillingSettings
from jobslip.billing.store import Store, build_outage_error
from jobslip.enums import Plan
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Workspace
from jobslip.workspaces.limits import get_effective_plan, get_effective_seat_limit


def read_plan(session: Session, settings: BillingSettings, workspace_id: UUID) -> PlanDetails:
    workspace = session.get_one(Workspace, workspace_id)
    plan = get_effective_plan(workspace)
    url = settings.billing_checkout_url
    return PlanDetails(
        plan=plan,
        seat_limit=get_effective_seat_limit(workspace),
        expires_at=None if plan == Plan.FREE else workspace.plan_expires_at,
        checkout_url=url and url.replace(WORKSPACE_ID_PLACEHOLDER, str(workspace_id)),
        contact_email=settings.billing_contact_email,
        pro_price=settings.billing_pro_price,
    )


def handle_notification(
    session: Session, billing: BillingServices, *, store: Store, payload: str
) -> None:
    """A notification only triggers a fetch, so a repeated or late one changes nothing."""
    purchase_id = billing.get_verifier(store).read_notification(payload)
    if purchase_id is not None:
        refresh_purchase(session, billing, store=store, purchase_id=purchase_id)


def require_pubsub_token(
    id_token: str | None, settings: BillingSettings, key_source: IdentityKeySource
) -> None:
    """Check that a push comes from the configured Pub/Sub subscription."""
    audience = settings.google_play_push_audience
    if id_token is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
    if not audience:
        raise build_outage_error(Store.GOOGLE_PLAY, "its settings are not set")
    identity = verify_id_token(
        id_token, provider=Provider.GOOGLE, audiences=[audience], key_source=key_source
    )
    if not identity.is_email_verified:
        raise ApiError(ErrorCode.INVALID_TOKEN, "email_verified claim is not true")
    if identity.email != settings.google_play_push_email:
        raise ApiError(ErrorCode.INVALID_TOKEN, "email claim is not GOOGLE_PLAY_PUSH_EMAIL")
