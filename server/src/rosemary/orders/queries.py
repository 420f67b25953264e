"""Loads orders together with their items and status history."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from rosemary.orders.errors import OrderNotFoundError
from rosemary.orders.models import Order, OrderItem

MAX_ORDER_NUMBER = 2**31 - 1
ORDER_QUERY = select(Order).options(selectinload(Order.items), selectinload(Order.status_history))
SUMMARY_QUERY = select(Order).options(
    selectinload(Order.items).defer(OrderItem.proof_svg, raiseload=True)
)


async def find_order(session: AsyncSession, *conditions: ColumnElement[bool]) -> Order | None:
    return (await session.scalars(ORDER_QUERY.where(*conditions))).one_or_none()


async def get_order(
    session: AsyncSession, order_id: UUID, *conditions: ColumnElement[bool]
) -> Order:
    order = await find_order(session, Order.id == order_id, *conditions)
    if order is None:
        raise OrderNotFoundError(f"Order {order_id} does not exist.")
    return order


async def lock_orders(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Order]:
    """Lock the matching orders. A transaction that also needs the cart lock takes that first."""
    query = ORDER_QUERY.where(*conditions).order_by(Order.number).with_for_update(key_share=True)
    return list(await session.scalars(query.execution_options(populate_existing=True)))


async def lock_order(
    session: AsyncSession, order_id: UUID, *conditions: ColumnElement[bool]
) -> Order:
    orders = await lock_orders(session, Order.id == order_id, *conditions)
    if not orders:
        raise OrderNotFoundError(f"Order {order_id} does not exist.")
    return orders[0]
