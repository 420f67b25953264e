"""Validates designs and writes cart items."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from rosemary.cart.errors import CartFullError
from rosemary.cart.lines import load_cart_line, lock_cart, notify_cart_changed
from rosemary.cart.models import CartItem
from rosemary.cart.schemas import CartItemCreate, CartItemUpdate, PlaqueLayoutRequest
from rosemary.core.settings import Settings
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.slugs import build_memorial_link
from rosemary.plaques.layout import PlaqueDesign, compute_layout
from rosemary.plaques.products import build_sample_design, get_active_product
from rosemary.plaques.qr_codes import preload_qr_code
from rosemary.plaques.schemas import PlaqueLayout

MAX_LINE_COUNT = 20


async def compute_requested_layout(
    session: AsyncSession | AsyncConnection,
    settings: Settings,
    user_id: UUID | None,
    request: PlaqueLayoutRequest | CartItemCreate,
) -> PlaqueLayout:
    """Return the layout; raise if `request` is invalid or `user_id` cannot view the memorial."""
    product = await get_active_product(session, request.product_id)
    options = (product, request.font, request.artwork_id, request.engraving_text)
    if request.memorial_id is None:
        design = build_sample_design(settings, *options)
    else:
        access = await require_permission(session, request.memorial_id, user_id, Permission.VIEW)
        link = build_memorial_link(settings, access.qr_slug)
        design = PlaqueDesign(*options, link, access.qr_slug)
    # Apart from encoding the QR code, a layout takes no longer than a switch to a thread.
    await preload_qr_code(design.link, design.material.is_dark)
    return compute_layout(design)


async def add_cart_item(
    session: AsyncSession, settings: Settings, item_id: UUID, user_id: UUID, request: CartItemCreate
) -> None:
    await lock_cart(session, user_id)
    line_count = await session.execute(select(func.count()).where(CartItem.user_id == user_id))
    if line_count.scalar_one() >= MAX_LINE_COUNT:
        raise CartFullError(
            f"The cart already has {MAX_LINE_COUNT} lines.", details={"maxLines": MAX_LINE_COUNT}
        )
    await compute_requested_layout(session, settings, user_id, request)
    session.add(CartItem(id=item_id, user_id=user_id, **dict(request)))
    await session.flush()
    notify_cart_changed(session, user_id)


async def update_cart_item(
    session: AsyncSession, settings: Settings, item_id: UUID, user_id: UUID, request: CartItemUpdate
) -> None:
    await lock_cart(session, user_id)
    item = (await load_cart_line(session, user_id, item_id)).item
    changes = {name: value for name, value in request if value is not None}
    if "artwork_id" in request.model_fields_set:
        changes["artwork_id"] = request.artwork_id
    updated_item = CartItemCreate.model_validate(item).model_copy(update=changes)
    await compute_requested_layout(session, settings, user_id, updated_item)
    for name, value in changes.items():
        setattr(item, name, value)
    await session.flush()
    notify_cart_changed(session, user_id)


async def delete_cart_item(session: AsyncSession, item_id: UUID, user_id: UUID) -> None:
    await lock_cart(session, user_id)
    await session.delete((await load_cart_line(session, user_id, item_id)).item)
    await session.flush()
    notify_cart_changed(session, user_id)
