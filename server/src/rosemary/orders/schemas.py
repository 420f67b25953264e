from datetime import datetime
from uuid import UUID

from pydantic import Field, computed_field

from rosemary.addresses.countries import get_country_name
from rosemary.addresses.schemas import PostalAddress
from rosemary.cart.service import MAX_LINE_COUNT
from rosemary.core.schemas import ApiModel, VerbatimText
from rosemary.orders.models import CancellationReason, OrderStatus, PaymentFailureReason
from rosemary.payments.interface import RefundStatus
from rosemary.plaques.materials import PlaqueMaterial
from rosemary.plaques.shaping import PlaqueFont


class PlaqueSelection(ApiModel):
    """The fields of a cart item or an order item that determine what is engraved."""

    memorial_id: UUID | None
    product_id: VerbatimText
    font: PlaqueFont
    artwork_id: VerbatimText | None
    engraving_text: VerbatimText


class CheckoutItem(PlaqueSelection):
    quantity: int


class OrderCreate(ApiModel):
    """If the cart differs from `expectedItems` or `expectedTotalCents`: 409 `cart_changed`."""

    address_id: UUID
    engraving_confirmed: bool
    expected_items: list[CheckoutItem] | None = Field(
        default=None,
        max_length=MAX_LINE_COUNT,
        description="The cart items that the buyer confirmed, in cart order.",
    )
    expected_total_cents: int | None = None


class AddressSnapshot(PostalAddress):
    @computed_field
    def country_name(self) -> str:
        return get_country_name(self.country)


class OrderItemResponse(CheckoutItem):
    id: UUID
    memorial_name: str
    product_name: str
    material: PlaqueMaterial
    width_mm: int
    height_mm: int
    font_name: str
    artwork_name: str | None
    unit_price_cents: int
    total_cents: int
    proof_svg: str


class OrderStatusChangeResponse(ApiModel):
    status: OrderStatus
    at: datetime


class OrderResponse(ApiModel):
    id: UUID
    number: int
    user_id: UUID
    status: OrderStatus
    status_history: list[OrderStatusChangeResponse]
    items: list[OrderItemResponse]
    address_snapshot: AddressSnapshot
    subtotal_cents: int
    shipping_cents: int
    total_cents: int
    currency: str
    payment_id: str | None
    payment_url: str | None = Field(description="The hosted page, while the order is unpaid.")
    card_last_digits: str | None
    payment_failure_reason: PaymentFailureReason | None
    cancellation_reason: CancellationReason | None
    refund_status: RefundStatus | None
    tracking_number: str | None
    can_cancel: bool
    created_at: datetime


class OrderItemSummary(ApiModel):
    product_name: str
    memorial_name: str
    quantity: int


class OrderSummary(ApiModel):
    """A row of the order list. It omits the proofs, which are tens of kilobytes each."""

    id: UUID
    number: int
    status: OrderStatus
    items: list[OrderItemSummary]
    total_cents: int
    currency: str
    created_at: datetime
