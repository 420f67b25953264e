from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey


class PlusStatus(StrEnum):
    NONE = "none"
    ACTIVE = "active"
    CANCELING = "canceling"
    EXPIRED = "expired"


class CodePurpose(StrEnum):
    VERIFY_EMAIL = "verify_email"
    RESET_PASSWORD = "reset_password"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    pending_email: Mapped[str | None]
    display_name: Mapped[str]
    password_hash: Mapped[str]
    plus_status: Mapped[PlusStatus] = mapped_column(default=PlusStatus.NONE)
    plus_period_end: Mapped[datetime | None]
    billing_customer_id: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[CreatedAt]
    # Set while the account is closed and can still be restored.
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)
    purge_warning_sent_at: Mapped[datetime | None]

    def clear_deletion(self) -> None:
        self.deleted_at = None
        self.purge_warning_sent_at = None


class FormerEmail(Base):
    """An address that the user verified and then replaced. The purge deletes what refers to it."""

    __tablename__ = "former_emails"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    email: Mapped[str] = mapped_column(primary_key=True)


class AuthToken(Base):
    """The server-side state of one bearer token. Deleting the row revokes the token."""

    __tablename__ = "auth_tokens"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class EmailCode(Base):
    """The latest 6-digit code mailed to a user for one purpose."""

    __tablename__ = "email_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    # Covers the code and the address that received it.
    signature: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
