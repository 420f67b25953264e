"""What the deletion of a memorial needs to know and do about its plaques."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.jobs import enqueue_job
from rosemary.core.settings import Settings
from rosemary.orders.cancellation import cancel_and_refund_order
from rosemary.orders.models import (
    PURCHASED_STATUSES,
    CancellationReason,
    Order,
    OrderItem,
    OrderStatus,
    PaymentFailureReason,
)
from rosemary.orders.queries import lock_orders
from rosemary.orders.tasks import RECONCILE_ORDER_JOB, ReconciliationPayload


async def count_memorial_plaques(session: AsyncSession, memorial_id: UUID) -> int:
    """Count the plaques of the memorial's orders that were paid and not cancelled."""
    plaque_count = await session.scalar(
        select(func.sum(OrderItem.quantity))
        .join(Order)
        .where(OrderItem.memorial_id == memorial_id, Order.status.in_(PURCHASED_STATUSES))
    )
    return plaque_count or 0


async def list_memorial_buyers(session: AsyncSession, memorial_id: UUID) -> list[User]:
    buyer_ids = (
        select(Order.user_id)
        .join(OrderItem)
        .where(OrderItem.memorial_id == memorial_id, Order.status.in_(PURCHASED_STATUSES))
    )
    return list(await session.scalars(select(User).where(User.id.in_(buyer_ids))))


async def cancel_memorial_orders(
    session: AsyncSession, settings: Settings, memorial_id: UUID
) -> None:
    """Refund the memorial's orders that await production, and cancel its open payments."""
    orders = await lock_orders(
        session,
        Order.items.any(OrderItem.memorial_id == memorial_id),
        Order.status.in_([OrderStatus.PENDING_PAYMENT, OrderStatus.PAID]),
    )
    for order in orders:
        if order.status is OrderStatus.PAID:
            await cancel_and_refund_order(
                session, settings, order, CancellationReason.MEMORIAL_UNAVAILABLE
            )
        else:
            order.payment_failure_reason = PaymentFailureReason.MEMORIAL_UNAVAILABLE
            enqueue_job(session, RECONCILE_ORDER_JOB, ReconciliationPayload(order_id=order.id))
