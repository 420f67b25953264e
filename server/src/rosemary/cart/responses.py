"""Converts cart lines to their API representations."""

from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.addresses.service import find_delivery_address
from rosemary.cart.lines import CartLine, load_cart_lines
from rosemary.cart.schemas import CartItemFields, CartItemProblem, CartItemResponse, CartResponse
from rosemary.core.context import AppContext
from rosemary.core.errors import ApiError
from rosemary.core.settings import Settings
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.responses import build_memorial_summary
from rosemary.payments.interface import Payments
from rosemary.plaques.artwork import get_artwork_name
from rosemary.plaques.engraving import engrave_plaque
from rosemary.plaques.schemas import ProductSummary
from rosemary.plaques.shipping import find_shipping_cents
from rosemary.plaques.text import find_notices


async def render_line_proof(
    session: AsyncSession, settings: Settings, line: CartLine
) -> tuple[str, None] | tuple[None, CartItemProblem]:
    """Return either the proof SVG of `line` or the problem that prevents ordering it."""
    try:
        await require_permission(session, line.memorial.id, line.item.user_id, Permission.VIEW)
    except ApiError:
        return None, CartItemProblem.MEMORIAL_UNAVAILABLE
    if not line.product.active:
        return None, CartItemProblem.PRODUCT_UNAVAILABLE
    try:
        engraving = await run_in_threadpool(engrave_plaque, line.build_design(settings))
    except ApiError:
        return None, CartItemProblem.DESIGN_INVALID
    return engraving.proof_svg, None


async def build_cart_item_response(
    session: AsyncSession, settings: Settings, line: CartLine
) -> CartItemResponse:
    item = line.item
    proof_svg, problem = await render_line_proof(session, settings, line)
    memorial = None
    if problem is not CartItemProblem.MEMORIAL_UNAVAILABLE:
        memorial = build_memorial_summary(settings, line.memorial, item.user_id)
    return CartItemResponse(
        **dict(CartItemFields.model_validate(item)),
        product=ProductSummary.model_validate(line.product),
        memorial=memorial,
        font_name=item.font.display_name,
        artwork_name=get_artwork_name(item.artwork_id),
        notices=find_notices(item.engraving_text),
        total_cents=line.total_cents,
        problem=problem,
        proof_svg=proof_svg,
        preview_url=f"/cart/items/{item.id}/proof.svg",
    )


async def build_cart_response(
    session: AsyncSession, context: AppContext, user_id: UUID, address_id: UUID | None
) -> CartResponse:
    address = await find_delivery_address(session, user_id, address_id)
    lines = await load_cart_lines(session, user_id)
    subtotal_cents = sum(line.total_cents for line in lines)
    shipping_cents: int | None = 0
    if lines:
        shipping_cents = await find_shipping_cents(session, address.country) if address else None
    return CartResponse(
        items=[await build_cart_item_response(session, context.settings, line) for line in lines],
        item_count=sum(line.item.quantity for line in lines),
        subtotal_cents=subtotal_cents,
        address_id=address.id if address else None,
        shipping_cents=shipping_cents,
        total_cents=subtotal_cents + (shipping_cents or 0),
        currency=lines[0].product.currency if lines else None,
        ordering_available=context.services.find_implementation(Payments) is not None,
    )
