from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base
from rosemary.memorials.models import MemorialMember


class ExportLink(Base):
    """A download link. It ends with the membership row, which a change of owner replaces."""

    __tablename__ = "export_links"
    __table_args__ = (
        ForeignKeyConstraint(
            ["memorial_id", "owner_id"],
            [MemorialMember.memorial_id, MemorialMember.user_id],
            ondelete="CASCADE",
        ),
    )

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    memorial_id: Mapped[UUID] = mapped_column(index=True)
    owner_id: Mapped[UUID]
    expires_at: Mapped[datetime]
