from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import User
from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey
from rosemary.memorials.models import Memorial

MAX_COMMENT_LENGTH = 2000
MIN_RATING = 1
MAX_RATING = 5


class CommentStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        CheckConstraint(f"length(text) BETWEEN 1 AND {MAX_COMMENT_LENGTH}", "text_length"),
        CheckConstraint(f"rating BETWEEN {MIN_RATING} AND {MAX_RATING}", "rating_range"),
        CheckConstraint("status_before_takedown IS NULL OR status = 'rejected'", "takedown"),
        Index(None, "memorial_id", "status", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    memorial_id: Mapped[UUID] = mapped_column(ForeignKey(Memorial.id, ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # A copy, so that renaming an account cannot publish text that no moderator has seen.
    author_name: Mapped[str]
    text: Mapped[str]
    rating: Mapped[int | None]
    status: Mapped[CommentStatus] = mapped_column(default=CommentStatus.PENDING)
    # Not null while staff have taken the comment down.
    status_before_takedown: Mapped[CommentStatus | None]
    created_at: Mapped[CreatedAt]
    moderated_at: Mapped[datetime | None]

    @property
    def is_taken_down(self) -> bool:
        return self.status_before_takedown is not None


class CommentCounter(Base):
    """The number of approved comments of a memorial. No row means zero."""

    __tablename__ = "comment_counters"

    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), primary_key=True
    )
    approved_count: Mapped[int]


class BlockedAuthor(Base):
    __tablename__ = "blocked_authors"

    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), primary_key=True
    )
    author_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    author_name: Mapped[str]
    created_at: Mapped[CreatedAt]


class ModerationMailSchedule(Base):
    """Throttles the mail that tells one owner about pending comments."""

    __tablename__ = "moderation_mail_schedules"

    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True
    )
    is_scheduled: Mapped[bool]
    last_sent_at: Mapped[datetime | None]
