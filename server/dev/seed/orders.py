"""A default address and one shipped order."""

from datetime import timedelta
from uuid import uuid4

from fastapi import BackgroundTasks

from dev.fake_payments.processor import APPROVED_CARD, FakePayments
from rosemary.accounts.models import User
from rosemary.addresses.schemas import AddressCreate
from rosemary.addresses.service import create_address
from rosemary.cart.models import CartItem
from rosemary.core.context import AppContext
from rosemary.core.transactions import open_transaction
from rosemary.memorials.models import Memorial
from rosemary.orders.checkout import start_checkout
from rosemary.orders.fulfilment import transition_order
from rosemary.orders.models import OrderStatus
from rosemary.orders.schemas import OrderCreate
from rosemary.orders.settlement import retrieve_payment, synchronize_payment
from rosemary.plaques.catalogue import read_catalogue
from rosemary.plaques.shaping import PlaqueFont

ADDRESS = AddressCreate(
    name="Margaret Quill", line1="12 Orchard Lane", city="Saltby", postcode="LE14 4QN", country="GB"
)
AGE_BY_STATUS = {
    OrderStatus.PENDING_PAYMENT: timedelta(days=7),
    OrderStatus.PAID: timedelta(days=7),
    OrderStatus.IN_PRODUCTION: timedelta(days=5),
    OrderStatus.SHIPPED: timedelta(days=1),
}


async def seed_orders(context: AppContext, buyer: User, memorial: Memorial) -> None:
    """Take an order through checkout and fulfilment. The catalogue must be committed."""
    async with open_transaction(context) as session:
        address = await create_address(session, uuid4(), buyer.id, ADDRESS)
        session.add(
            CartItem(
                user_id=buyer.id,
                memorial_id=memorial.id,
                product_id=read_catalogue().products[0].id,
                font=PlaqueFont.ROMAN,
                artwork_id="sprig",
                engraving_text="Ada Quill\n1938 – 2024\nForever loved",
                quantity=1,
            )
        )
    request = OrderCreate(address_id=address.id, engraving_confirmed=True)
    order = await start_checkout(context, buyer.id, request, idempotency_key=None)
    payment = await retrieve_payment(context, order)
    await FakePayments(context.settings).submit_card(payment.id, APPROVED_CARD)
    # The SMTP server is not running yet, so the mail jobs are left to the worker.
    skipped_tasks = BackgroundTasks()
    await synchronize_payment(context, order, skipped_tasks, cancel_if_payable=False)
    async with open_transaction(context, skipped_tasks) as session:
        await transition_order(session, context.settings, order.id, OrderStatus.IN_PRODUCTION)
        order = await transition_order(
            session, context.settings, order.id, OrderStatus.SHIPPED, "RM 4820 1937 5GB"
        )
        order.created_at -= AGE_BY_STATUS[OrderStatus.PENDING_PAYMENT]
        for change in order.status_history:
            change.at -= AGE_BY_STATUS[change.status]
