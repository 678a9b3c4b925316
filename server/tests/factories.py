"""Creates users, workspaces and members, and acts as them through the API."""

import time
from dataclasses import dataclass
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlalchemy import select
from sqlalchemy.orm import Session

from jobslip.auth.tokens import create_access_token
from jobslip.enums import InviteState, Plan
from jobslip.models import Member, User
from jobslip.workspaces.limits import FREE_SEAT_LIMIT, PRO_SEAT_LIMIT
from jobslip.workspaces.lock import lock_workspace
from jobslip.workspaces.schemas import CreateWorkspaceRequest
from jobslip.workspaces.service import create_workspace


def build_change(entity, fields, *, id=None, updated_at=None):
    return {
        "changeId": str(uuid4()),
        "entity": entity,
        "id": str(id or uuid4()),
        "fields": fields,
        "updatedAt": int(time.time() * 1000) if updated_at is None else updated_at,
    }


@dataclass
class Actor:
    """A signed-in user. `workspace_id` and `member_id` are None without a membership."""

    client: TestClient
    user: User
    access_token: str
    workspace_id: UUID | None = None
    member_id: UUID | None = None

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def send_push(self, *changes, **overrides):
        body = {"workspaceId": str(self.workspace_id), "changes": changes, **overrides}
        return self.client.post("/sync/push", json=body, headers=self.headers)

    def push_changes(self, *changes):
        """Push `changes` and return their results."""
        response = self.send_push(*changes)
        assert response.status_code == 200, response.text
        return response.json()["results"]

    def push_change(self, entity, fields, **options):
        """Push one change and return its result."""
        return self.push_changes(build_change(entity, fields, **options))[0]

    def save_record(self, entity, fields, **options):
        """Push one change that must be accepted, and return the record's id."""
        change = build_change(entity, fields, **options)
        [result] = self.push_changes(change)
        assert result["statusCode"] == 200, result
        return change["id"]

    def send_pull(self, since=0):
        params = {"workspaceId": str(self.workspace_id), "since": since}
        return self.client.get("/sync/pull", params=params, headers=self.headers)

    def pull_records(self, entity):
        return self.send_pull().json()["changes"].get(entity, [])

    def pull_record(self, entity, id):
        return next(record for record in self.pull_records(entity) if record["id"] == str(id))

    def get_status_ids(self):
        statuses = sorted(self.pull_records("status"), key=lambda status: status["order"])
        return [status["id"] for status in statuses]

    def build_job_fields(self):
        customer_id = self.save_record("customer", {"name": "Ada Customer"})
        return {"customerId": customer_id, "statusId": self.get_status_ids()[0]}

    def create_job(self, **fields):
        return self.save_record("job", self.build_job_fields() | fields)


@dataclass
class Factory:
    client: TestClient
    session: Session

    def create_user(self, **columns):
        """Create a user without a workspace."""
        subject = uuid4().hex
        defaults = {
            "provider": "google",
            "subject": subject,
            "name": "Test User",
            "email": f"{subject}@example.com",
            "is_email_authoritative": True,
        }
        user = User(**defaults | columns)
        self.session.add(user)
        self.session.commit()
        access_token = create_access_token(user.id, self.client.app.state.auth.settings)
        return Actor(self.client, user, access_token)

    def create_owner(self, *, plan=Plan.PRO, **user_columns):
        owner = self.create_user(**user_columns)
        request = CreateWorkspaceRequest(name="Test Plumbing", currency="USD")
        owner.workspace_id = create_workspace(self.session, user=owner.user, request=request).id
        owner.member_id = self.session.scalar(select(Member.id).filter_by(user_id=owner.user.id))
        seat_limit = FREE_SEAT_LIMIT if plan == Plan.FREE else PRO_SEAT_LIMIT
        self.update_workspace(owner, plan=plan, seat_limit=seat_limit)
        return owner

    def create_member(self, owner, **user_columns):
        """Create a member who has accepted an invite to `owner`'s workspace."""
        actor = self.create_user(**user_columns)
        actor.workspace_id, actor.member_id = owner.workspace_id, uuid4()
        lock = lock_workspace(self.session, owner.workspace_id)
        lock.mark_changed(
            Member(
                workspace_id=actor.workspace_id,
                id=actor.member_id,
                user_id=actor.user.id,
                name=actor.user.name,
                email=actor.user.email,
                invite_state=InviteState.ACCEPTED,
            )
        )
        lock.commit()
        return actor

    def update_workspace(self, owner, **columns):
        lock = lock_workspace(self.session, owner.workspace_id)
        for name, value in columns.items():
            setattr(lock.workspace, name, value)
        lock.mark_changed(lock.workspace)
        lock.commit()
