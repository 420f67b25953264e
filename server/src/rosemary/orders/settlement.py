"""Updates an order from the processor's record of its payment. Nothing else marks one paid."""

import logging
from uuid import uuid4

from fastapi import BackgroundTasks
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.cart.lines import lock_cart, notify_cart_changed
from rosemary.cart.models import CartItem
from rosemary.core.context import AppContext
from rosemary.core.settings import Settings
from rosemary.core.transactions import open_transaction
from rosemary.orders.cancellation import can_buyer_view_memorials, cancel_and_refund_order
from rosemary.orders.formatting import build_order_link
from rosemary.orders.mail import enqueue_confirmation_mail, enqueue_rejected_charge_mail
from rosemary.orders.models import CancellationReason, Order, OrderStatus, PaymentFailureReason
from rosemary.orders.queries import lock_order
from rosemary.orders.refunds import apply_refund, enqueue_refund
from rosemary.orders.schemas import PlaqueSelection
from rosemary.orders.status import change_status
from rosemary.payments.interface import PAYABLE_STATUSES, Payment, PaymentRequest, PaymentStatus
from rosemary.payments.service import call_processor, get_payments

logger = logging.getLogger(__name__)

FAILURE_REASON_BY_STATUS = {
    PaymentStatus.DECLINED: PaymentFailureReason.DECLINED,
    PaymentStatus.CANCELLED: PaymentFailureReason.ABANDONED,
}


def has_expected_amount(order: Order, payment: Payment) -> bool:
    return (payment.amount_cents, payment.currency.upper()) == (order.total_cents, order.currency)


async def remove_ordered_cart_items(session: AsyncSession, order: Order) -> None:
    """Subtract the ordered quantities. A cart item whose design changed since checkout stays."""
    for item in order.items:
        cart_item = await session.get(CartItem, item.cart_item_id)
        ordered_selection = PlaqueSelection.model_validate(item)
        if cart_item is None or PlaqueSelection.model_validate(cart_item) != ordered_selection:
            continue
        if cart_item.quantity > item.quantity:
            cart_item.quantity -= item.quantity
        else:
            await session.delete(cart_item)
        notify_cart_changed(session, cart_item.user_id)


async def accept_payment(session: AsyncSession, settings: Settings, order: Order) -> None:
    order.payment_failure_reason = None
    change_status(session, order, OrderStatus.PAID)
    if await can_buyer_view_memorials(session, order):
        await remove_ordered_cart_items(session, order)
        await enqueue_confirmation_mail(session, settings, order)
    else:
        await cancel_and_refund_order(
            session, settings, order, CancellationReason.MEMORIAL_UNAVAILABLE
        )


def get_failure_reason(order: Order, payment: Payment) -> PaymentFailureReason | None:
    if not has_expected_amount(order, payment):
        return PaymentFailureReason.AMOUNT_MISMATCH
    # A cancelled payment no longer shows that it was declined, so the first reason is kept.
    return order.payment_failure_reason or FAILURE_REASON_BY_STATUS.get(payment.status)


async def update_unpaid_order(
    session: AsyncSession, settings: Settings, order: Order, payment: Payment
) -> None:
    order.payment_id = payment.id
    order.payment_url = payment.url
    order.card_last_digits = payment.card_last_digits
    order.payment_failure_reason = get_failure_reason(order, payment)
    if payment.status is PaymentStatus.SUCCEEDED and has_expected_amount(order, payment):
        await accept_payment(session, settings, order)
    elif payment.status in (PaymentStatus.SUCCEEDED, PaymentStatus.CANCELLED):
        change_status(session, order, OrderStatus.PAYMENT_FAILED)


async def apply_payment(
    context: AppContext, order: Order, payment: Payment, background_tasks: BackgroundTasks | None
) -> Order:
    """Record `payment` and return the reloaded `order`. Repeated or outdated input is harmless."""
    async with open_transaction(context, background_tasks) as session:
        if order.user_id is not None:
            await lock_cart(session, order.user_id)
        order = await lock_order(session, order.id)
        if order.status is OrderStatus.PENDING_PAYMENT:
            await update_unpaid_order(session, context.settings, order, payment)
        is_charged = payment.status is PaymentStatus.SUCCEEDED and order.refund_status is None
        if is_charged and order.status is OrderStatus.PAYMENT_FAILED:
            logger.error("Refunding payment %s, charged for failed order %s", payment.id, order.id)
            enqueue_refund(session, order)
            await enqueue_rejected_charge_mail(session, context.settings, order)
        for refund in payment.refunds:
            apply_refund(session, order, refund)
    return order


async def retrieve_payment(context: AppContext, order: Order) -> Payment:
    payments = get_payments(context)
    if order.payment_id is not None:
        return await call_processor(payments.get_payment(order.payment_id))
    # After a timeout, the same idempotency key returns the payment if it was created.
    request = PaymentRequest(
        amount_cents=order.total_cents,
        currency=order.currency,
        description=f"Rosemary order {order.number}",
        return_url=build_order_link(context.settings, order),
    )
    return await call_processor(payments.create_payment(request, f"payment:{order.id}"))


async def synchronize_payment(
    context: AppContext,
    order: Order,
    background_tasks: BackgroundTasks | None = None,
    *,
    cancel_if_payable: bool,
) -> Order:
    """Return `order` updated from the processor. The caller must hold no database connection.

    Raises `PaymentStatusUnknownError` if the processor does not answer.
    """
    payment = await retrieve_payment(context, order)
    order = await apply_payment(context, order, payment, background_tasks)
    should_cancel = cancel_if_payable or not has_expected_amount(order, payment)
    if should_cancel and payment.status in PAYABLE_STATUSES:
        # With a constant key, the processor would replay an earlier refusal to cancel.
        cancellation = get_payments(context).cancel_payment(payment.id, f"cancel:{uuid4()}")
        payment = await call_processor(cancellation)
        order = await apply_payment(context, order, payment, background_tasks)
    return order
