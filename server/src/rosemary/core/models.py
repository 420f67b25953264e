from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey


class Job(Base):
    """Pending background work. The row is deleted when the job ends."""

    __tablename__ = "jobs"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The earliest time of the next attempt. While the job runs, the end of its lease.
    run_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]


class AttemptCounter(Base):
    __tablename__ = "attempt_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
