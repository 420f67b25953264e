"""Releases the SVG files from which plaques are engraved."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from rosemary.core.errors import NotFoundError
from rosemary.core.signing import hash_text
from rosemary.orders.cancellation import can_buyer_view_memorials
from rosemary.orders.errors import OrderStatusConflictError
from rosemary.orders.models import Order, OrderItem, OrderStatus
from rosemary.orders.queries import get_order

# Before `in_production` the buyer can still cancel and the memorial has not been rechecked.
PRODUCTION_FILE_STATUSES = (OrderStatus.IN_PRODUCTION, OrderStatus.SHIPPED, OrderStatus.DELIVERED)


@dataclass(frozen=True)
class ProductionFile:
    file_name: str
    svg: str


async def is_production_blocked(session: AsyncSession, order: Order) -> bool:
    """Whether the buyer lost access to a memorial of `order` after production started."""
    is_in_production = order.status is OrderStatus.IN_PRODUCTION
    return is_in_production and not await can_buyer_view_memorials(session, order)


async def has_production_files(session: AsyncSession, order: Order) -> bool:
    return (
        order.status in PRODUCTION_FILE_STATUSES
        and order.address_snapshot is not None
        and await can_buyer_view_memorials(session, order)
    )


async def get_production_file(
    session: AsyncSession, order_id: UUID, item_id: UUID
) -> ProductionFile:
    order = await get_order(session, order_id)
    if not await has_production_files(session, order):
        raise OrderStatusConflictError(
            f"Order {order_id} is anonymized, has an unavailable memorial, or its status "
            f"{order.status} releases no file."
        )
    item = await session.scalar(
        select(OrderItem)
        .where(OrderItem.id == item_id, OrderItem.order_id == order_id)
        .options(undefer(OrderItem.production_svg))
    )
    if item is None:
        raise NotFoundError(f"Order {order_id} has no item {item_id}.")
    if hash_text(item.production_svg) != item.production_sha256:
        raise OrderStatusConflictError(f"The file of order item {item_id} fails its SHA-256 check.")
    file_name = f"{order.number}-{item.sort_order + 1}-{item.product_id}-x{item.quantity}.svg"
    return ProductionFile(file_name, item.production_svg)
