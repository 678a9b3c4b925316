"""FastAPI dependencies that authenticate the caller and check membership on every request."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from jobslip.auth.context import AuthServices
from jobslip.auth.tokens import decode_access_token
from jobslip.database import DatabaseSession
from jobslip.enums import Role
from jobslip.errors import ApiError, ErrorCode
from jobslip.models import Member, User

# Built once, because building a statement takes longer than running this one.
_SELECT_MEMBERSHIP = select(Member.workspace_id, Member.id, Member.role).where(
    Member.user_id == bindparam("user_id"), Member.active
)


@dataclass(frozen=True)
class Membership:
    user_id: UUID
    workspace_id: UUID
    member_id: UUID
    role: Role

    @property
    def is_owner(self) -> bool:
        return self.role is Role.OWNER


def find_membership(session: Session, user_id: UUID) -> Membership | None:
    row = session.execute(_SELECT_MEMBERSHIP, {"user_id": user_id}).one_or_none()
    return Membership(user_id, row.workspace_id, row.id, row.role) if row else None


def build_membership_error(workspace_id: UUID) -> ApiError:
    message = f"the caller is not a member of workspace {workspace_id}"
    return ApiError(ErrorCode.MEMBERSHIP_ENDED, message, "workspaceId")


# The dependencies without I/O are coroutines, which saves each a trip to the thread pool.
async def get_auth_services(connection: HTTPConnection) -> AuthServices:
    auth: AuthServices = connection.app.state.auth
    return auth


AuthServicesDependency = Annotated[AuthServices, Depends(get_auth_services)]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user_id(credentials: BearerCredentials, auth: AuthServicesDependency) -> UUID:
    if credentials is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
    return decode_access_token(credentials.credentials, auth.settings).user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


def get_current_user(user_id: CurrentUserId, session: DatabaseSession) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise ApiError(ErrorCode.INVALID_TOKEN, f"user {user_id} has been deleted")
    return user


def get_current_member(user_id: CurrentUserId, session: DatabaseSession) -> Membership:
    membership = find_membership(session, user_id)
    if membership is None:
        raise ApiError(ErrorCode.MEMBERSHIP_ENDED, f"user {user_id} has no active membership")
    return membership


CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentMember = Annotated[Membership, Depends(get_current_member)]


async def get_current_owner(membership: CurrentMember) -> Membership:
    if not membership.is_owner:
        raise ApiError(ErrorCode.OWNER_REQUIRED, f"role is {membership.role}, expected owner")
    return membership


CurrentOwner = Annotated[Membership, Depends(get_current_owner)]
