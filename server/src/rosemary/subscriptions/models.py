from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import PlusStatus, User
from rosemary.core.database import Base
from rosemary.subscriptions.verifier import Store


class Purchase(Base):
    """A store subscription, its last known state and the one account that it belongs to."""

    __tablename__ = "purchases"

    store: Mapped[Store] = mapped_column(primary_key=True)
    original_transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    status: Mapped[PlusStatus]
    period_end: Mapped[datetime]
    # When the request that returned this state was sent.
    verified_at: Mapped[datetime]
    next_refresh_at: Mapped[datetime | None] = mapped_column(index=True)
