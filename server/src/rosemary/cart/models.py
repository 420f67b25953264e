from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.accounts.models import User
from rosemary.core.database import Base, CreatedAt, UuidPrimaryKey
from rosemary.memorials.models import Memorial
from rosemary.plaques.models import PlaqueProduct
from rosemary.plaques.shaping import PlaqueFont

MAX_QUANTITY = 10


class CartItem(Base):
    __tablename__ = "cart_items"
    __table_args__ = (CheckConstraint(f"quantity BETWEEN 1 AND {MAX_QUANTITY}", "quantity_range"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    memorial_id: Mapped[UUID] = mapped_column(
        ForeignKey(Memorial.id, ondelete="CASCADE"), index=True
    )
    product_id: Mapped[str] = mapped_column(ForeignKey(PlaqueProduct.id))
    font: Mapped[PlaqueFont]
    artwork_id: Mapped[str | None]
    engraving_text: Mapped[str]
    quantity: Mapped[int]
    created_at: Mapped[CreatedAt]
