"""The order queues of fulfilment staff, and the changes that staff make to an order."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.errors import ValidationFailedError
from rosemary.core.schemas import SingleLineText
from rosemary.core.settings import Settings
from rosemary.orders.cancellation import can_buyer_view_memorials, cancel_and_refund_order
from rosemary.orders.errors import OrderStatusConflictError
from rosemary.orders.mail import enqueue_shipping_mail, enqueue_tracking_correction_mail
from rosemary.orders.models import CancellationReason, Order, OrderStatus
from rosemary.orders.queries import ORDER_QUERY, lock_order
from rosemary.orders.refunds import enqueue_refund
from rosemary.orders.status import change_status, notify_order_changed
from rosemary.payments.interface import RefundStatus

MAX_TRACKING_NUMBER_LENGTH = 60
TRACKING_NUMBER_TYPE: TypeAdapter[str] = TypeAdapter(
    Annotated[SingleLineText, Field(min_length=1, max_length=MAX_TRACKING_NUMBER_LENGTH)]
)
NEXT_STATUSES = {
    OrderStatus.PAID: (OrderStatus.IN_PRODUCTION, OrderStatus.CANCELLED),
    OrderStatus.IN_PRODUCTION: (OrderStatus.SHIPPED, OrderStatus.CANCELLED),
    OrderStatus.SHIPPED: (OrderStatus.DELIVERED,),
}


async def count_orders_by_status(session: AsyncSession) -> dict[OrderStatus, int]:
    rows = await session.execute(select(Order.status, func.count()).group_by(Order.status))
    return dict.fromkeys(OrderStatus, 0) | dict(rows.all())


async def list_orders_by_status(
    session: AsyncSession, status: OrderStatus, offset: int, limit: int
) -> list[Order]:
    """List orders that await staff oldest first, and all others newest first."""
    sort_key = Order.number.asc() if status in NEXT_STATUSES else Order.number.desc()
    query = ORDER_QUERY.where(Order.status == status).order_by(sort_key)
    return list(await session.scalars(query.offset(offset).limit(limit)))


async def list_orders_with_failed_refund(session: AsyncSession) -> list[Order]:
    query = ORDER_QUERY.where(Order.refund_status == RefundStatus.FAILED).order_by(Order.number)
    return list(await session.scalars(query))


def get_next_statuses(order: Order) -> tuple[OrderStatus, ...]:
    return NEXT_STATUSES.get(order.status, ())


def parse_tracking_number(text: str | None) -> str:
    try:
        return TRACKING_NUMBER_TYPE.validate_python(text)
    except ValidationError as error:
        raise ValidationFailedError(
            f"Status shipped requires a trackingNumber of 1 to {MAX_TRACKING_NUMBER_LENGTH} "
            "characters.",
            {"trackingNumber": "invalid_value"},
        ) from error


async def transition_order(
    session: AsyncSession,
    settings: Settings,
    order_id: UUID,
    status: OrderStatus,
    tracking_number: str | None = None,
) -> Order:
    """Move the order to `status` and return it.

    Instead of entering production, it is cancelled if the buyer can no longer view a memorial.
    """
    order = await lock_order(session, order_id)
    if status not in get_next_statuses(order):
        raise OrderStatusConflictError(
            f"Order {order_id} cannot change from status {order.status} to {status}."
        )
    if status is OrderStatus.CANCELLED:
        await cancel_and_refund_order(session, settings, order, CancellationReason.STAFF)
    elif status is OrderStatus.IN_PRODUCTION and not await can_buyer_view_memorials(session, order):
        await cancel_and_refund_order(
            session, settings, order, CancellationReason.MEMORIAL_UNAVAILABLE
        )
    elif status is OrderStatus.SHIPPED:
        order.tracking_number = parse_tracking_number(tracking_number)
        change_status(session, order, status)
        await enqueue_shipping_mail(session, settings, order)
    else:
        change_status(session, order, status)
    await session.flush()
    return order


async def correct_tracking_number(
    session: AsyncSession, settings: Settings, order: Order, text: str
) -> bool:
    """Replace the tracking number of the locked `order`, and return whether it changed."""
    if order.status is not OrderStatus.SHIPPED:
        raise OrderStatusConflictError(f"Order {order.id} has status {order.status}, not shipped.")
    tracking_number = parse_tracking_number(text)
    if tracking_number == order.tracking_number:
        return False
    order.tracking_number = tracking_number
    notify_order_changed(session, order)
    await enqueue_tracking_correction_mail(session, settings, order)
    return True


async def retry_refund(session: AsyncSession, order_id: UUID) -> Order:
    order = await lock_order(session, order_id)
    if order.refund_status is not RefundStatus.FAILED:
        raise OrderStatusConflictError(f"Order {order_id} has no failed refund.")
    enqueue_refund(session, order)
    return order
