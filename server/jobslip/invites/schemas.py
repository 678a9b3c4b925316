from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, StringConstraints, model_validator

from jobslip.field_types import EmailAddress, Name, Price
from jobslip.schemas import ApiModel

MailState = Literal["queued", "sent", "failed"]


def _normalize_recipient(address: str) -> str:
    """Require an address that any SMTP server accepts, and return its lowercase ASCII form."""
    if "=?" in address:
        raise ValueError("address contains an RFC 2047 encoded word")
    # test_environment skips the DNS lookup and admits .test domains. A bad domain bounces later.
    validated = validate_email(address, test_environment=True, allow_smtputf8=False)
    return str(validated.ascii_email).lower()


class CreateInviteRequest(ApiModel):
    name: Name
    email: Annotated[EmailAddress, AfterValidator(_normalize_recipient)]
    member_id: UUID | None = None
    hourly_rate: Price | None = None


class RevokeInviteRequest(ApiModel):
    member_id: UUID


class AcceptInviteRequest(ApiModel):
    invite_code: Annotated[str, StringConstraints(max_length=64)] | None = None
    invite_id: UUID | None = None

    @model_validator(mode="after")
    def require_one_field(self) -> Self:
        if (self.invite_code is None) == (self.invite_id is None):
            raise ValueError("exactly one of inviteCode and inviteId is required")
        return self


class InviteSummary(ApiModel):
    id: UUID
    member_id: UUID
    email: str
    expires_at: datetime
    mail_state: MailState
