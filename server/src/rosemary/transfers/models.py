from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, CreatedAt
from rosemary.memorials.models import MemorialMember
from rosemary.memorials.succession import Succession

__all__ = ["Succession", "TransferOffer"]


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
