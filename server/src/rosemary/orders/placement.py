"""Creates an unpaid order from a cart. The caller holds the cart lock."""

import asyncio
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.addresses.schemas import PostalAddress
from rosemary.addresses.service import get_address
from rosemary.cart.lines import CartLine, load_cart_lines
from rosemary.cart.models import CartItem
from rosemary.core.errors import ApiError
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.core.settings import Settings
from rosemary.core.signing import hash_text
from rosemary.memorials.access import Permission, require_permission
from rosemary.orders.cancellation import can_buyer_view_memorials
from rosemary.orders.errors import CartChangedError, CartEmptyError
from rosemary.orders.models import Order, OrderItem, OrderStatus
from rosemary.orders.schemas import CheckoutItem, OrderCreate
from rosemary.orders.status import change_status
from rosemary.plaques.artwork import get_artwork_name
from rosemary.plaques.engraving import Engraving, engrave_plaque
from rosemary.plaques.errors import ProductUnavailableError
from rosemary.plaques.shipping import get_shipping_cents

NEW_ORDERS_PER_USER = RateLimit("new_orders", 30, timedelta(hours=1))


def build_checkout_items(items: Iterable[CartItem | OrderItem]) -> list[CheckoutItem]:
    return [CheckoutItem.model_validate(item) for item in items]


async def load_address_snapshot(
    session: AsyncSession, user_id: UUID, address_id: UUID
) -> dict[str, str]:
    return dict(PostalAddress.model_validate(await get_address(session, user_id, address_id)))


def has_expected_content(order: Order, request: OrderCreate) -> bool:
    has_expected_items = request.expected_items in (None, build_checkout_items(order.items))
    return has_expected_items and request.expected_total_cents in (None, order.total_cents)


async def is_order_current(
    session: AsyncSession, order: Order, user_id: UUID, request: OrderCreate
) -> bool:
    """Whether `request` would be accepted, with the same cart items and address as `order`."""
    lines = await load_cart_lines(session, user_id)
    address_snapshot = await load_address_snapshot(session, user_id, request.address_id)
    return (
        has_expected_content(order, request)
        and address_snapshot == order.address_snapshot
        # Payment removes cart items by id, so an identical item with another id would stay.
        and [line.item.id for line in lines] == [item.cart_item_id for item in order.items]
        and build_checkout_items(line.item for line in lines) == build_checkout_items(order.items)
        and all(line.product.active for line in lines)
        and await can_buyer_view_memorials(session, order)
    )


async def engrave_cart_line(session: AsyncSession, settings: Settings, line: CartLine) -> Engraving:
    """Check that `line` can still be ordered and render it. A refusal names its cart item."""
    try:
        await require_permission(session, line.memorial.id, line.item.user_id, Permission.VIEW)
        if not line.product.active:
            raise ProductUnavailableError(f"Product {line.product.id} is not active.")
        return await asyncio.to_thread(engrave_plaque, line.build_design(settings))
    except ApiError as error:
        error.details = {**(error.details or {}), "cartItemId": str(line.item.id)}
        raise


def build_order_item(line: CartLine, engraving: Engraving, sort_order: int) -> OrderItem:
    return OrderItem(
        **dict(CheckoutItem.model_validate(line.item)),
        sort_order=sort_order,
        cart_item_id=line.item.id,
        memorial_name=line.memorial.full_name,
        product_name=line.product.name,
        material=line.product.material,
        width_mm=line.product.width_mm,
        height_mm=line.product.height_mm,
        font_name=line.item.font.display_name,
        artwork_name=get_artwork_name(line.item.artwork_id),
        unit_price_cents=line.product.price_cents,
        proof_svg=engraving.proof_svg,
        production_svg=engraving.production_svg,
        production_sha256=hash_text(engraving.production_svg),
    )


async def place_order(
    session: AsyncSession, settings: Settings, order_id: UUID, user_id: UUID, request: OrderCreate
) -> Order:
    address_snapshot = await load_address_snapshot(session, user_id, request.address_id)
    lines = await load_cart_lines(session, user_id)
    if not lines:
        raise CartEmptyError("The cart has no items.")
    await count_attempt(session, NEW_ORDERS_PER_USER, user_id)
    subtotal_cents = sum(line.total_cents for line in lines)
    shipping_cents = await get_shipping_cents(session, address_snapshot["country"])
    order = Order(
        id=order_id,
        user_id=user_id,
        items=[
            build_order_item(line, await engrave_cart_line(session, settings, line), index)
            for index, line in enumerate(lines)
        ],
        address_snapshot=address_snapshot,
        subtotal_cents=subtotal_cents,
        shipping_cents=shipping_cents,
        total_cents=subtotal_cents + shipping_cents,
        currency=lines[0].product.currency,
    )
    if not has_expected_content(order, request):
        raise CartChangedError(
            "The cart differs from expectedItems or expectedTotalCents.",
            details={"totalCents": order.total_cents},
        )
    change_status(session, order, OrderStatus.PENDING_PAYMENT)
    session.add(order)
    await session.flush()
    return order
