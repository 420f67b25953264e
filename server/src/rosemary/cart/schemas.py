from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from rosemary.cart.models import MAX_QUANTITY
from rosemary.core.schemas import ApiModel, VerbatimText
from rosemary.memorials.schemas import MemorialSummary
from rosemary.plaques.schemas import CatalogueId, EngravingNotice, ProductSummary
from rosemary.plaques.shaping import PlaqueFont

Quantity = Annotated[int, Field(ge=1, le=MAX_QUANTITY, strict=True)]


class PlaqueOptions(ApiModel):
    product_id: CatalogueId
    font: PlaqueFont
    artwork_id: CatalogueId | None = None
    engraving_text: VerbatimText


class PlaqueLayoutRequest(PlaqueOptions):
    memorial_id: UUID | None = Field(default=None, description="Null gives a sample QR code.")


class CartItemCreate(PlaqueOptions):
    memorial_id: UUID
    quantity: Quantity = 1


class CartItemUpdate(ApiModel):
    """An omitted or null field is unchanged, except that a null `artworkId` removes the artwork."""

    product_id: CatalogueId | None = None
    memorial_id: UUID | None = None
    font: PlaqueFont | None = None
    artwork_id: CatalogueId | None = None
    engraving_text: VerbatimText | None = None
    quantity: Quantity | None = None


class CartItemProblem(StrEnum):
    """Why checkout would refuse an item that was valid when it was added."""

    MEMORIAL_UNAVAILABLE = "memorial_unavailable"
    PRODUCT_UNAVAILABLE = "product_unavailable"
    DESIGN_INVALID = "design_invalid"


class CartItemFields(ApiModel):
    id: UUID
    user_id: UUID
    product_id: str
    memorial_id: UUID
    font: PlaqueFont
    artwork_id: str | None
    engraving_text: str
    quantity: int


class CartItemResponse(CartItemFields):
    product: ProductSummary
    memorial: MemorialSummary | None = Field(description="Null if the buyer cannot view it.")
    font_name: str
    artwork_name: str | None
    notices: list[EngravingNotice]
    total_cents: int
    problem: CartItemProblem | None
    proof_svg: str | None = Field(description="Null if `problem` is set.")
    preview_url: str = Field(description="Serves `proofSvg` as a file; needs the bearer token.")


class CartResponse(ApiModel):
    items: list[CartItemResponse]
    item_count: int = Field(description="The sum of the quantities.")
    subtotal_cents: int
    address_id: UUID | None = Field(description="The address that `shippingCents` applies to.")
    shipping_cents: int | None = Field(description="Null without an address that a zone covers.")
    total_cents: int
    currency: str | None = Field(description="Null if the cart is empty.")
    ordering_available: bool
