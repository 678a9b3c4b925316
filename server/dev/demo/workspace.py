"""Builds a demo workspace through the services that the API uses."""

from dataclasses import asdict, dataclass
from datetime import UTC, date, datetime, time, timedelta
from io import BytesIO
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.identity_provider import derive_subject
from jobslip.auth.dependencies import Membership, get_current_member
from jobslip.auth.provider import Provider
from jobslip.billing.plans import set_operator_plan
from jobslip.clock import get_unix_ms
from jobslip.enums import EntityName, InviteState, Plan
from jobslip.media.service import store_upload
from jobslip.media.storage import MediaStorage
from jobslip.models import Member, Status, User
from jobslip.sync.push import apply_batch
from jobslip.sync.schemas import Change, PushRequest
from jobslip.workspaces.lock import lock_workspace
from jobslip.workspaces.schemas import CreateWorkspaceRequest
from jobslip.workspaces.service import create_workspace


@dataclass(frozen=True)
class DemoJob:
    customer_name: str
    status_name: str
    item: str
    issue: str
    age_days: int
    # Days from today; negative when the deadline has passed.
    deadline_days: int | None = None


@dataclass(frozen=True)
class DemoCustomer:
    phone: str
    address: str | None = None
    email: str | None = None
    notes: str | None = None


def get_local_instant(days_ago: int, hour: float) -> datetime:
    midnight = datetime.combine(get_local_date(-days_ago), time()).astimezone()
    return midnight + timedelta(hours=hour)


def get_local_date(days_from_today: int) -> date:
    return datetime.now().astimezone().date() + timedelta(days=days_from_today)


def create_demo_user(session: Session, name: str, email: str) -> User:
    subject = derive_subject(Provider.GOOGLE, email)
    user = User(
        provider="google", subject=subject, name=name, email=email, is_email_authoritative=True
    )
    session.add(user)
    session.commit()
    return user


class DemoWorkspace:
    def __init__(
        self, session: Session, storage: MediaStorage, owner: User, profile: CreateWorkspaceRequest
    ) -> None:
        self._session = session
        self._storage = storage
        self.id = create_workspace(session, user=owner, request=profile).id
        self.owner = get_current_member(owner.id, session)
        statuses = session.scalars(select(Status).filter_by(workspace_id=self.id))
        self._status_ids = {status.name: str(status.id) for status in statuses}
        self._customer_ids: dict[str, str] = {}

    def upgrade_to_pro(self) -> None:
        set_operator_plan(self._session, workspace_id=self.id, plan=Plan.PRO)

    def add_member(self, name: str, email: str) -> Membership:
        user = create_demo_user(self._session, name, email)
        lock = lock_workspace(self._session, self.id)
        lock.mark_changed(
            Member(
                workspace_id=self.id,
                user_id=user.id,
                name=name,
                email=email,
                invite_state=InviteState.ACCEPTED,
            )
        )
        lock.commit()
        return get_current_member(user.id, self._session)

    def upload_image(self, content: bytes) -> str:
        return store_upload(
            self._session,
            self._storage,
            workspace_id=self.id,
            media_id=uuid4(),
            file=BytesIO(content),
        )

    def save_record(
        self,
        entity: str,
        fields: dict[str, Any],
        *,
        id: UUID | str | None = None,
        author: Membership | None = None,
        saved_at: datetime | None = None,
    ) -> str:
        change = Change(
            change_id=uuid4(),
            entity=EntityName(entity),
            id=UUID(str(id or uuid4())),
            fields=fields,
            updated_at=int((saved_at or datetime.now(UTC)).timestamp() * 1000),
        )
        request = PushRequest(workspace_id=self.id, changes=[change])
        user_id = (author or self.owner).user_id
        connection = self._session.connection()
        response = apply_batch(connection, user_id, request, arrival_time=get_unix_ms())
        self._session.commit()
        if response.results[0].error_code:
            raise ValueError(f"demo {entity} was rejected: {response.results[0].message}")
        return str(change.id)

    def add_job(self, job: DemoJob, customer: DemoCustomer, **extra_fields: Any) -> str:
        """Add `job`, and its customer on first use."""
        created_at = get_local_instant(job.age_days, 7.5)
        name = job.customer_name
        if name not in self._customer_ids:
            customer_fields = {"name": name, **asdict(customer)}
            self._customer_ids[name] = self.save_record("customer", customer_fields)
        deadline = None if job.deadline_days is None else str(get_local_date(job.deadline_days))
        fields = {
            "customerId": self._customer_ids[name],
            "statusId": self._status_ids[job.status_name],
            "address": customer.address,
            "itemDetails": job.item,
            "issue": job.issue,
            "deadline": deadline,
        }
        return self.save_record("job", fields | extra_fields, saved_at=created_at)
