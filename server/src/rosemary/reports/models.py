from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import User
from rosemary.comments.models import Comment
from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey
from rosemary.memorials.models import Memorial

MAX_NOTE_LENGTH = 1000


class ReportReason(StrEnum):
    ABUSIVE = "abusive"
    SPAM = "spam"
    PRIVACY = "privacy"
    FALSE_INFORMATION = "false_information"
    COPYRIGHT = "copyright"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


OPEN_REPORT_INDEX = Index(
    "uq_reports_open",
    "memorial_id",
    "comment_id",
    "reporter_id",
    unique=True,
    postgresql_nulls_not_distinct=True,
    postgresql_where=text("status = 'open'"),
)


class Report(Base):
    """A user's report of a comment or, with `comment_id` null, of a memorial."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint(f"length(note) <= {MAX_NOTE_LENGTH}", "note_length"),
        OPEN_REPORT_INDEX,
    )

    id: Mapped[UuidPrimaryKey]
    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), index=True
    )
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Comment.id, ondelete="CASCADE"), index=True
    )
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(default="")
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[CreatedAt]
