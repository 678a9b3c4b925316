from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from jobslip.auth.identity import Identity
from jobslip.field_types import MAX_NAME_LENGTH
from jobslip.models import User

FALLBACK_NAME = "New user"


def upsert_user(session: Session, identity: Identity) -> UUID:
    """Create or update the user of identity's provider and subject. E-mail never links users."""
    # Apple sends the name only once and can omit the email claim: an absent value is kept.
    values: dict[str, object] = {"provider": identity.provider, "subject": identity.subject}
    if name := (identity.name or "").replace("\x00", "").strip():
        values["name"] = name[:MAX_NAME_LENGTH]
    if identity.email:
        values["email"] = identity.email
        values["is_email_authoritative"] = identity.is_email_authoritative
    return session.scalars(
        insert(User)
        .values({"id": uuid4(), "name": _derive_name(identity)} | values)
        .on_conflict_do_update(index_elements=[User.provider, User.subject], set_=values)
        .returning(User.id)
    ).one()


def _derive_name(identity: Identity) -> str:
    if identity.email and identity.is_email_authoritative:
        return identity.email.partition("@")[0]
    return FALLBACK_NAME
