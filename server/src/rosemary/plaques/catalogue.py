"""Reads a catalogue file and stores its products and shipping zones."""

import tomllib
from collections import Counter
from collections.abc import Iterable
from pathlib import Path
from typing import Annotated, Self

from babel import Locale
from babel.numbers import is_currency
from pydantic import BaseModel, Field, model_validator
from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.database import acquire_advisory_lock
from rosemary.plaques.artwork import ARTWORKS
from rosemary.plaques.materials import PlaqueMaterial
from rosemary.plaques.models import PlaqueProduct, ShippingZone
from rosemary.plaques.schemas import CatalogueId
from rosemary.plaques.shaping import PlaqueFont

BUNDLED_CATALOGUE_PATH = Path(__file__).parent / "catalogue.toml"
# Keeps the total of a full cart within a 32-bit column.
MAX_PRICE_CENTS = 10_000_000


class ProductEntry(BaseModel, extra="forbid"):
    id: CatalogueId
    name: Annotated[str, Field(min_length=1)]
    description: str
    mounting: str
    delivery_estimate: str
    material: PlaqueMaterial
    width_mm: Annotated[int, Field(ge=50, lt=1000)]
    height_mm: Annotated[int, Field(ge=50, lt=1000)]
    has_holes: bool
    price_cents: Annotated[int, Field(gt=0, le=MAX_PRICE_CENTS)]
    fonts: Annotated[list[PlaqueFont], Field(min_length=1)]
    max_engraving_chars: Annotated[int, Field(gt=0, le=1000)]


class ShippingZoneEntry(BaseModel, extra="forbid"):
    id: CatalogueId
    countries: list[Annotated[str, Field(pattern="^[A-Z]{2}$")]]
    shipping_cents: Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS)]


def reject_duplicates(label: str, values: Iterable[str]) -> None:
    if duplicates := [value for value, count in Counter(values).items() if count > 1]:
        raise ValueError(f"Duplicate {label}: {', '.join(duplicates)}")


def reject_unknown_values(label: str, values: Iterable[str], known_values: Iterable[str]) -> None:
    if unknown_values := set(values).difference(known_values):
        raise ValueError(f"Unknown {label}: {', '.join(sorted(unknown_values))}")


class Catalogue(BaseModel, extra="forbid"):
    currency: str
    artwork_ids: list[str]
    products: Annotated[list[ProductEntry], Field(min_length=1)]
    shipping_zones: Annotated[list[ShippingZoneEntry], Field(min_length=1)]

    @model_validator(mode="after")
    def validate_references(self) -> Self:
        if not is_currency(self.currency):
            raise ValueError(f"Unknown currency: {self.currency}")
        if sum(not zone.countries for zone in self.shipping_zones) > 1:
            raise ValueError("More than one shipping zone has an empty list of countries")
        countries = [country for zone in self.shipping_zones for country in zone.countries]
        reject_unknown_values("artwork", self.artwork_ids, ARTWORKS)
        reject_unknown_values("country", countries, Locale("en").territories)
        reject_duplicates("country", countries)
        reject_duplicates("product id", (product.id for product in self.products))
        reject_duplicates("shipping zone id", (zone.id for zone in self.shipping_zones))
        return self

    def build_products(self) -> list[PlaqueProduct]:
        return [
            PlaqueProduct(
                **dict(entry),
                currency=self.currency,
                artwork_ids=self.artwork_ids,
                sort_order=index,
                active=True,
            )
            for index, entry in enumerate(self.products)
        ]


def read_catalogue(path: Path = BUNDLED_CATALOGUE_PATH) -> Catalogue:
    return Catalogue.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))


async def store_catalogue(session: AsyncSession, catalogue: Catalogue) -> list[PlaqueProduct]:
    """Make the database match `catalogue`. Products that it omits become inactive."""
    await acquire_advisory_lock(session, "catalogue")
    await session.execute(update(PlaqueProduct).values(active=False))
    products = [await session.merge(product) for product in catalogue.build_products()]
    await session.execute(delete(ShippingZone))
    session.add_all(ShippingZone(**dict(zone)) for zone in catalogue.shipping_zones)
    await session.flush()
    return products
