import secrets
from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import User
from rosemary.core.database import Base
from rosemary.memorials.models import Memorial

TOKEN_BYTE_COUNT = 16


class Reminder(Base):
    """The days of one memorial for which one user has enabled reminder mail."""

    __tablename__ = "reminders"

    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    birthday: Mapped[bool]
    anniversary: Mapped[bool]
    time_zone: Mapped[str]
    # A date in `time_zone`.
    last_processed_on: Mapped[date | None]
    unsubscribe_token: Mapped[str] = mapped_column(
        unique=True, default=lambda: secrets.token_hex(TOKEN_BYTE_COUNT)
    )
