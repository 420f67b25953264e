import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, UuidPrimaryKey
from rosemary.memorials.dates import DatePrecision, PartialDate
from rosemary.memorials.models import Memorial

MAX_TITLE_LENGTH = 120
MAX_DESCRIPTION_LENGTH = 2000


class TimelineEvent(Base):
    __tablename__ = "timeline_events"
    __table_args__ = (
        # Deferred, because a reorder passes through duplicate values.
        UniqueConstraint("memorial_id", "sort_order", deferrable=True, initially="DEFERRED"),
        CheckConstraint(f"length(title) BETWEEN 1 AND {MAX_TITLE_LENGTH}", "title_length"),
        CheckConstraint(f"length(description) <= {MAX_DESCRIPTION_LENGTH}", "description_length"),
    )

    id: Mapped[UuidPrimaryKey]
    memorial_id: Mapped[UUID] = mapped_column(ForeignKey(Memorial.id, ondelete="CASCADE"))
    date: Mapped[datetime.date]
    date_precision: Mapped[DatePrecision] = mapped_column(default=DatePrecision.DAY)
    approximate: Mapped[bool] = mapped_column(default=False)
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    sort_order: Mapped[int]

    @property
    def partial_date(self) -> PartialDate:
        return PartialDate(self.date, self.date_precision, self.approximate)
