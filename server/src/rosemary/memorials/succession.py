"""The successor of a memorial. `transfers` writes the row, and `deletion` reads it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, CreatedAt
from rosemary.memorials.models import MemorialMember

CLAIM_WAITING_PERIOD = timedelta(days=30)


class Succession(Base):
    """The member whom the owner nominated. With `claimed_at` set, their claim is pending."""

    __tablename__ = "successions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["memorial_id", "successor_id"],
            [MemorialMember.memorial_id, MemorialMember.user_id],
            ondelete="CASCADE",
        ),
    )

    memorial_id: Mapped[UUID] = mapped_column(primary_key=True)
    successor_id: Mapped[UUID] = mapped_column(index=True)
    claimed_at: Mapped[datetime | None] = mapped_column(index=True)
    # The number of reminders of the pending claim that the owner was mailed.
    reminder_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]

    @property
    def claim_completes_at(self) -> datetime | None:
        return self.claimed_at + CLAIM_WAITING_PERIOD if self.claimed_at else None
