"""Full refunds. A job makes the processor call, after the commit that requested it."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.jobs import JobDefinition, enqueue_job, register_job
from rosemary.core.transactions import open_transaction
from rosemary.orders.models import Order
from rosemary.orders.queries import lock_order
from rosemary.orders.status import notify_order_changed
from rosemary.payments.interface import Refund, RefundStatus
from rosemary.payments.service import call_processor, get_payments

# A bank can return a refund that had succeeded. Any other change comes from an outdated read.
REFUND_TRANSITIONS = {
    (RefundStatus.PENDING, RefundStatus.SUCCEEDED),
    (RefundStatus.PENDING, RefundStatus.FAILED),
    (RefundStatus.SUCCEEDED, RefundStatus.FAILED),
}


class RefundPayload(BaseModel):
    order_id: UUID
    payment_id: str
    attempt_number: int


def apply_refund(session: AsyncSession, order: Order, refund: Refund) -> None:
    if refund.id == order.refund_id and (order.refund_status, refund.status) in REFUND_TRANSITIONS:
        order.refund_status = refund.status
        notify_order_changed(session, order)


async def create_refund(context: AppContext, payload: RefundPayload) -> None:
    idempotency_key = f"refund:{payload.order_id}:{payload.attempt_number}"
    payments = get_payments(context)
    refund = await call_processor(payments.refund_payment(payload.payment_id, idempotency_key))
    async with open_transaction(context) as session:
        order = await lock_order(session, payload.order_id)
        if order.refund_attempt_count == payload.attempt_number:
            order.refund_id = refund.id
            apply_refund(session, order, refund)


CREATE_REFUND_JOB = register_job(
    JobDefinition("create_refund", RefundPayload, create_refund, is_short=True)
)


def enqueue_refund(session: AsyncSession, order: Order) -> None:
    order.refund_status = RefundStatus.PENDING
    order.refund_id = None
    order.refund_attempt_count += 1
    payload = RefundPayload(
        order_id=order.id, payment_id=order.payment_id, attempt_number=order.refund_attempt_count
    )
    enqueue_job(session, CREATE_REFUND_JOB, payload)
    notify_order_changed(session, order)
