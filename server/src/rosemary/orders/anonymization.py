"""Removes personal data from the orders of a purged account."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.cart.lines import lock_cart
from rosemary.orders.models import FINAL_STATUSES, Order
from rosemary.orders.queries import lock_orders


def anonymize_order_if_due(order: Order) -> None:
    """Keep only the accounting data of `order` if it has no buyer and a final status."""
    if order.user_id is not None or order.status not in FINAL_STATUSES:
        return
    order.address_snapshot = None
    order.card_last_digits = None
    order.tracking_number = None
    for item in order.items:
        item.memorial_id = None
        item.memorial_name = item.engraving_text = ""
        item.proof_svg = item.production_svg = item.production_sha256 = ""
        # An artwork can reveal a religion.
        item.artwork_id = item.artwork_name = None


async def anonymize_user_orders(session: AsyncSession, user_id: UUID) -> None:
    """Detach the orders from `user_id`. An open one is anonymized when its status becomes final."""
    await lock_cart(session, user_id)
    for order in await lock_orders(session, Order.user_id == user_id):
        order.user_id = None
        anonymize_order_if_due(order)
    await session.flush()
