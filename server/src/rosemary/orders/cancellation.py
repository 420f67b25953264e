"""Cancels paid orders. Every cancellation refunds in full and mails the buyer."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.errors import ApiError
from rosemary.core.settings import Settings
from rosemary.memorials.access import Permission, require_permission
from rosemary.orders.errors import OrderNotCancellableError
from rosemary.orders.mail import enqueue_cancellation_mail
from rosemary.orders.models import CancellationReason, Order, OrderStatus
from rosemary.orders.queries import lock_order
from rosemary.orders.refunds import enqueue_refund
from rosemary.orders.status import change_status


async def can_buyer_view_memorials(session: AsyncSession, order: Order) -> bool:
    for memorial_id in {item.memorial_id for item in order.items}:
        if memorial_id is None:
            return False
        try:
            await require_permission(session, memorial_id, order.user_id, Permission.VIEW)
        except ApiError:
            return False
    return True


async def cancel_and_refund_order(
    session: AsyncSession, settings: Settings, order: Order, reason: CancellationReason
) -> None:
    """Cancel the paid `order`, whose row lock the caller holds."""
    order.cancellation_reason = reason
    change_status(session, order, OrderStatus.CANCELLED)
    enqueue_refund(session, order)
    await enqueue_cancellation_mail(session, settings, order, reason)


async def cancel_order_as_buyer(
    session: AsyncSession, settings: Settings, order_id: UUID, user_id: UUID
) -> Order:
    order = await lock_order(session, order_id, Order.user_id == user_id)
    if order.can_cancel:
        await cancel_and_refund_order(session, settings, order, CancellationReason.BUYER)
    elif order.status is not OrderStatus.CANCELLED:
        raise OrderNotCancellableError(
            f"Order {order_id} has status {order.status}; only status paid is cancellable.",
            details={"status": order.status},
        )
    return order
