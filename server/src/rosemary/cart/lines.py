"""A user's cart at current prices, as the cart routes and checkout read it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.cart.errors import CartItemNotFoundError
from rosemary.cart.models import CartItem
from rosemary.core.database import acquire_advisory_lock
from rosemary.core.events import LiveEvent, build_user_topic, enqueue_event
from rosemary.core.settings import Settings
from rosemary.memorials.models import Memorial
from rosemary.memorials.slugs import build_memorial_link
from rosemary.plaques.layout import PlaqueDesign
from rosemary.plaques.models import PlaqueProduct

CART_LINES_QUERY = (
    select(CartItem, PlaqueProduct, Memorial)
    .join(PlaqueProduct, PlaqueProduct.id == CartItem.product_id)
    .join(Memorial, Memorial.id == CartItem.memorial_id)
    .order_by(CartItem.created_at, CartItem.id)
)


@dataclass(frozen=True)
class CartLine:
    item: CartItem
    product: PlaqueProduct
    memorial: Memorial

    @property
    def total_cents(self) -> int:
        return self.product.price_cents * self.item.quantity

    def build_design(self, settings: Settings) -> PlaqueDesign:
        item, slug = self.item, self.memorial.qr_slug
        link = build_memorial_link(settings, slug)
        return PlaqueDesign(
            self.product, item.font, item.artwork_id, item.engraving_text, link, slug
        )


async def load_cart_lines(session: AsyncSession, user_id: UUID) -> list[CartLine]:
    """Return all lines, oldest first, without checking memorial access or `product.active`."""
    rows = await session.execute(CART_LINES_QUERY.where(CartItem.user_id == user_id))
    return [CartLine(*row) for row in rows]


async def load_cart_line(session: AsyncSession, user_id: UUID, item_id: UUID) -> CartLine:
    query = CART_LINES_QUERY.where(CartItem.user_id == user_id, CartItem.id == item_id)
    row = (await session.execute(query)).one_or_none()
    if row is None:
        raise CartItemNotFoundError(f"Cart item {item_id} does not exist.")
    return CartLine(*row)


async def lock_cart(session: AsyncSession, user_id: UUID) -> None:
    """Serialize the cart writes and checkouts of `user_id` until the transaction ends."""
    await acquire_advisory_lock(session, f"cart:{user_id}")


def notify_cart_changed(session: AsyncSession, user_id: UUID) -> None:
    enqueue_event(session, build_user_topic(user_id), LiveEvent(resource="cart"))
