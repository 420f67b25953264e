"""Records status changes. The caller holds the order's row lock."""

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.database import get_current_time
from rosemary.core.events import LiveEvent, build_user_topic, enqueue_event
from rosemary.orders.anonymization import anonymize_order_if_due
from rosemary.orders.models import Order, OrderStatus, OrderStatusChange


def notify_order_changed(session: AsyncSession, order: Order) -> None:
    if order.user_id is not None:
        enqueue_event(session, build_user_topic(order.user_id), LiveEvent(resource="orders"))


def change_status(session: AsyncSession, order: Order, status: OrderStatus) -> None:
    order.status = status
    order.status_history.append(OrderStatusChange(status=status, at=get_current_time()))
    order.payment_url = None
    anonymize_order_if_due(order)
    notify_order_changed(session, order)
