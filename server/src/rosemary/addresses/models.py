from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import User
from rosemary.addresses.countries import get_country_name
from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey


class Address(Base):
    __tablename__ = "addresses"
    __table_args__ = (
        Index("uq_addresses_default", "user_id", unique=True, postgresql_where=text("is_default")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    line1: Mapped[str]
    line2: Mapped[str]
    city: Mapped[str]
    region: Mapped[str]
    postcode: Mapped[str]
    country: Mapped[str]
    is_default: Mapped[bool]
    created_at: Mapped[CreatedAt]

    @property
    def country_name(self) -> str:
        return get_country_name(self.country)
