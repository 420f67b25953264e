"""Who may become a memorial's owner. `transfers` writes the rows, and `deletion` reads them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, and_, or_
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, CreatedAt
from rosemary.memorials.models import Memorial, MemorialMember

CLAIM_WAITING_PERIOD = timedelta(days=30)
# Unlike a deliberate deletion, closing the owner's account leaves offers and successions valid.
MEMORIAL_IS_TRANSFERABLE = and_(
    Memorial.taken_down_at.is_(None),
    or_(Memorial.deleted_at.is_(None), Memorial.deleted_with_account),
)


class TransferOffer(Base):
    """The owner's open offer of a memorial to one of its members."""

    __tablename__ = "transfer_offers"
    __table_args__ = (
        ForeignKeyConstraint(
            ["memorial_id", "recipient_id"],
            [MemorialMember.memorial_id, MemorialMember.user_id],
            ondelete="CASCADE",
        ),
    )

    memorial_id: Mapped[UUID] = mapped_column(primary_key=True)
    recipient_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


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
