"""Sign-in secrets. Each is stored only as a SHA-256 hash."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from jobslip.models.base import Base


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    family_id: Mapped[UUID] = mapped_column(index=True)
    # The token that was exchanged for this one.
    parent_id: Mapped[UUID | None]
    token_hash: Mapped[bytes] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class AppleNonce(Base):
    __tablename__ = "apple_nonces"

    nonce_hash: Mapped[bytes] = mapped_column(primary_key=True)
    # The PKCE challenge of a web flow, or null for a native sign-in.
    code_challenge: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """The result of Apple's web flow, which the app exchanges for tokens."""

    __tablename__ = "sign_in_codes"

    code_hash: Mapped[bytes] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]
