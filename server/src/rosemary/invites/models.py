import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import User
from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey
from rosemary.memorials.models import MemberRole, Memorial

TOKEN_BYTE_COUNT = 16


class InviteStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    REVOKED = "revoked"


def generate_token() -> str:
    """Return hexadecimal digits, because mail clients drop a link's trailing punctuation."""
    return secrets.token_hex(TOKEN_BYTE_COUNT)


class Invite(Base):
    """An invite from the memorial's current owner. An accepted one has a `MemorialMember`."""

    __tablename__ = "invites"
    __table_args__ = (
        Index(
            "uq_invites_pending",
            "memorial_id",
            "email",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        UniqueConstraint("user_id", "memorial_id"),
        CheckConstraint("role <> 'owner'", "role"),
        CheckConstraint("(status = 'accepted') = (user_id IS NOT NULL)", "accepted_user"),
    )

    id: Mapped[UuidPrimaryKey]
    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), index=True
    )
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.VIEWER)
    status: Mapped[InviteStatus] = mapped_column(default=InviteStatus.PENDING)
    token: Mapped[str] = mapped_column(unique=True, default=generate_token)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"))
    created_at: Mapped[CreatedAt]
    last_sent_at: Mapped[datetime | None]

    @property
    def masked_email(self) -> str:
        """The address as shown to whoever holds the link, as in "r•••@example.com"."""
        return f"{self.email[0]}•••@{self.email.rpartition('@')[2]}"
