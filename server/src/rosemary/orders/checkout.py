"""Starts and confirms a payment. No transaction stays open during a processor call."""

from uuid import UUID, uuid4, uuid5

from fastapi import BackgroundTasks

from rosemary.cart.lines import lock_cart
from rosemary.core.context import AppContext
from rosemary.core.transactions import open_transaction
from rosemary.orders.errors import EngravingNotConfirmedError
from rosemary.orders.models import Order, OrderStatus
from rosemary.orders.placement import is_order_current, place_order
from rosemary.orders.queries import find_order, get_order
from rosemary.orders.schemas import OrderCreate
from rosemary.orders.settlement import synchronize_payment
from rosemary.payments.errors import PaymentStatusUnknownError
from rosemary.payments.service import get_payments

# Replacing an unpaid order takes two iterations, and each concurrent checkout adds one.
MAX_CHECKOUT_ITERATIONS = 4


def derive_order_id(user_id: UUID, request: OrderCreate, idempotency_key: str | None) -> UUID:
    """Include `request`, so that a key reused with another address starts a new checkout."""
    if not idempotency_key:
        return uuid4()
    return uuid5(user_id, f"order:{idempotency_key}:{request.model_dump_json()}")


async def start_checkout(
    context: AppContext,
    user_id: UUID,
    request: OrderCreate,
    idempotency_key: str | None,
    background_tasks: BackgroundTasks | None = None,
) -> Order:
    """Return the order of `request`, or the user's earlier unpaid order if that has been paid."""
    # Without a processor, refuse before an order is stored.
    get_payments(context)
    if not request.engraving_confirmed:
        raise EngravingNotConfirmedError(
            "engravingConfirmed must be true.", field="engravingConfirmed"
        )
    order_id = derive_order_id(user_id, request, idempotency_key)
    is_unpaid = Order.status == OrderStatus.PENDING_PAYMENT

    for _ in range(MAX_CHECKOUT_ITERATIONS):
        async with open_transaction(context) as session:
            await lock_cart(session, user_id)
            order = (
                await find_order(session, Order.id == order_id)
                or await find_order(session, Order.user_id == user_id, is_unpaid)
                or await place_order(session, context.settings, order_id, user_id, request)
            )
            if order.status is not OrderStatus.PENDING_PAYMENT:
                return order
            # A new key replaces the earlier order, unless that one never got a payment page.
            may_resume = order.id == order_id or not idempotency_key or order.payment_id is None
            is_current = may_resume and await is_order_current(session, order, user_id, request)
        order = await synchronize_payment(
            context, order, background_tasks, cancel_if_payable=not is_current
        )
        if order.status is OrderStatus.PENDING_PAYMENT and not is_current:
            break
        if order.id == order_id or order.status is not OrderStatus.PAYMENT_FAILED:
            return order
    raise PaymentStatusUnknownError(
        f"The payment of the earlier order {order.id} is neither cancelled nor complete.",
        details={"orderId": str(order.id)},
    )


async def confirm_payment(
    context: AppContext, order_id: UUID, user_id: UUID, background_tasks: BackgroundTasks
) -> Order:
    """Settle the order after its payment page closed. With an unknown result it stays unpaid."""
    async with context.session_factory() as session:
        order = await get_order(session, order_id, Order.user_id == user_id)
    if order.status is not OrderStatus.PENDING_PAYMENT:
        return order
    try:
        return await synchronize_payment(context, order, background_tasks, cancel_if_payable=True)
    except PaymentStatusUnknownError:
        return order
