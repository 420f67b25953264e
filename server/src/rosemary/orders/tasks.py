from datetime import timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import and_, or_, select

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import JobDefinition, enqueue_job, register_job, register_periodic_job
from rosemary.core.transactions import open_transaction
from rosemary.orders.models import Order, OrderStatus, PaymentFailureReason
from rosemary.orders.settlement import synchronize_payment
from rosemary.payments.interface import RefundStatus

RECONCILIATION_INTERVAL = timedelta(minutes=2)
PAYMENT_LIFETIME = timedelta(hours=1)


class ReconciliationPayload(BaseModel):
    order_id: UUID


async def reconcile_order(context: AppContext, payload: ReconciliationPayload) -> None:
    async with context.session_factory() as session:
        order = await session.get_one(Order, payload.order_id)
    should_cancel = (
        order.created_at + PAYMENT_LIFETIME <= get_current_time()
        or order.payment_failure_reason is PaymentFailureReason.MEMORIAL_UNAVAILABLE
    )
    await synchronize_payment(context, order, cancel_if_payable=should_cancel)


# `reconcile_stale_orders` enqueues the order again, so a failed job needs no retry.
RECONCILE_ORDER_JOB = register_job(
    JobDefinition("reconcile_order", ReconciliationPayload, reconcile_order, max_attempts=1)
)


@register_periodic_job(RECONCILIATION_INTERVAL)
async def reconcile_stale_orders(context: AppContext) -> None:
    """Check the unpaid orders and pending refunds whose webhook may have been lost."""
    has_stale_payment = and_(
        Order.status == OrderStatus.PENDING_PAYMENT,
        Order.created_at <= get_current_time() - RECONCILIATION_INTERVAL,
    )
    has_pending_refund = and_(
        Order.refund_status == RefundStatus.PENDING, Order.refund_id.is_not(None)
    )
    query = select(Order.id).where(or_(has_stale_payment, has_pending_refund))
    async with open_transaction(context) as session:
        for order_id in await session.scalars(query):
            enqueue_job(session, RECONCILE_ORDER_JOB, ReconciliationPayload(order_id=order_id))
