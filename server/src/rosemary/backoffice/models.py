from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey


class StaffAction(StrEnum):
    CREATE_ACCOUNT = "create_account"
    RESET_ACCOUNT = "reset_account"
    DISABLE_ACCOUNT = "disable_account"
    SIGN_IN = "sign_in"
    SIGN_OUT = "sign_out"
    VIEW = "view"
    START_PRODUCTION = "start_production"
    MARK_SHIPPED = "mark_shipped"
    CORRECT_TRACKING_NUMBER = "correct_tracking_number"
    MARK_DELIVERED = "mark_delivered"
    CANCEL_ORDER = "cancel_order"
    RETRY_REFUND = "retry_refund"
    DOWNLOAD_PRODUCTION_FILE = "download_production_file"
    TAKE_DOWN = "take_down"
    REINSTATE = "reinstate"
    DISMISS_REPORTS = "dismiss_reports"


class StaffAccount(Base):
    """Disabled instead of deleted, because log entries refer to it."""

    __tablename__ = "staff_accounts"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    created_at: Mapped[CreatedAt]
    disabled_at: Mapped[datetime | None]


class StaffToken(Base):
    """The server-side state of one session cookie."""

    __tablename__ = "staff_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey(StaffAccount.id), index=True)
    expires_at: Mapped[datetime]


class StaffLogEntry(Base):
    """Holds ids only, so that it can outlive the purge of its target."""

    __tablename__ = "staff_log_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey(StaffAccount.id), index=True)
    action: Mapped[StaffAction]
    # "orders", "memorials" or "comments"; None for an action on the staff account itself.
    target_table: Mapped[str | None]
    target_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
