from sqlalchemy import CheckConstraint, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from rosemary.core.database import Base
from rosemary.plaques.materials import PlaqueMaterial


class PlaqueProduct(Base):
    __tablename__ = "plaque_products"
    __table_args__ = (CheckConstraint("price_cents > 0", "positive_price"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    description: Mapped[str]
    mounting: Mapped[str]
    delivery_estimate: Mapped[str]
    material: Mapped[PlaqueMaterial]
    width_mm: Mapped[int]
    height_mm: Mapped[int]
    has_holes: Mapped[bool]
    price_cents: Mapped[int]
    currency: Mapped[str]
    fonts: Mapped[list[str]] = mapped_column(ARRAY(Text))
    artwork_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))
    max_engraving_chars: Mapped[int]
    sort_order: Mapped[int]
    active: Mapped[bool]


class ShippingZone(Base):
    __tablename__ = "shipping_zones"
    __table_args__ = (CheckConstraint("shipping_cents >= 0", "non_negative_rate"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    # ISO 3166-1 alpha-2 codes. An empty list matches every country that no other zone lists.
    countries: Mapped[list[str]] = mapped_column(ARRAY(Text))
    shipping_cents: Mapped[int]
