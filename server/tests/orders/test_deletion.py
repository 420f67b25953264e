import pytest
from sqlalchemy import delete, select

from dev.fake_payments.processor import APPROVED_CARD
from rosemary.accounts.models import User
from rosemary.core.transactions import open_transaction
from rosemary.memorials.models import Memorial
from rosemary.orders import memorial_orders
from rosemary.orders.anonymization import anonymize_user_orders
from rosemary.orders.models import Order, OrderItem

PERSONAL_VALUES = ["Quill", "Orchard", "LE14", "<svg", "'4242'", "RM 4820"]


@pytest.fixture
def cancel_memorial_orders(context, public_memorial, run_due_jobs):
    async def cancel_memorial_orders():
        async with open_transaction(context) as session:
            await memorial_orders.cancel_memorial_orders(
                session, context.settings, public_memorial.id
            )
        await run_due_jobs()

    return cancel_memorial_orders


@pytest.fixture
def purge_buyer(context, buyer):
    async def purge_buyer():
        async with open_transaction(context) as session:
            await anonymize_user_orders(session, buyer.id)
            await session.execute(delete(User).where(User.id == buyer.id))

    return purge_buyer


@pytest.fixture
def list_stored_personal_values(execute_statement):
    async def list_stored_personal_values():
        row = (await execute_statement(select(Order.__table__.join(OrderItem.__table__)))).one()
        return [value for value in PERSONAL_VALUES if value in repr(tuple(row))]

    return list_stored_personal_values


async def test_plaque_count_and_buyers_exclude_cancelled_orders(
    context, buyer, paid_order, owner, create_buyer, public_memorial, create_cart_item, buy_cart
):
    await buyer.post_cancellation(paid_order)
    await create_cart_item(owner, public_memorial, quantity=2)
    await create_cart_item(owner, public_memorial)
    await buy_cart(await create_buyer(owner))

    async with context.session_factory() as session:
        plaque_count = await memorial_orders.count_memorial_plaques(session, public_memorial.id)
        buyers = await memorial_orders.list_memorial_buyers(session, public_memorial.id)

    assert (plaque_count, [user.id for user in buyers]) == (3, [owner.id])


async def test_memorial_deletion_refunds_paid_order(
    buyer, paid_order, cancel_memorial_orders, inbox
):
    await cancel_memorial_orders()

    assert (await buyer.get_order(paid_order))["refundStatus"] == "pending"
    assert "has been removed" in inbox.list_mail(buyer.email)[-1].text


@pytest.mark.usefixtures("unpaid_order")
async def test_memorial_deletion_cancels_open_payment(
    cancel_memorial_orders, list_payment_statuses
):
    await cancel_memorial_orders()

    assert await list_payment_statuses() == ["cancelled"]


async def test_memorial_deletion_keeps_order_in_production(
    buyer, paid_order, transition_order, cancel_memorial_orders
):
    await transition_order(paid_order, "in_production")

    await cancel_memorial_orders()

    assert await buyer.list_order_statuses() == ["in_production"]


async def test_order_outlives_its_memorial(buyer, paid_order, execute_statement):
    await execute_statement(delete(Memorial))

    [item] = (await buyer.get_order(paid_order))["items"]

    assert item == paid_order["items"][0] | {"memorialId": None}


async def test_purge_anonymizes_delivered_order(
    paid_order, transition_order, purge_buyer, list_stored_personal_values
):
    await transition_order(paid_order, "in_production", "shipped", "delivered")

    await purge_buyer()

    assert await list_stored_personal_values() == []


async def test_purge_keeps_data_of_open_order(
    paid_order, transition_order, purge_buyer, list_stored_personal_values
):
    await purge_buyer()

    await transition_order(paid_order, "in_production", "shipped")

    assert await list_stored_personal_values() == PERSONAL_VALUES


@pytest.mark.parametrize("statuses", [["cancelled"], ["in_production", "shipped", "delivered"]])
async def test_open_order_of_purged_buyer_is_anonymized_when_final(
    paid_order, transition_order, purge_buyer, list_stored_personal_values, statuses
):
    await purge_buyer()

    await transition_order(paid_order, *statuses)

    assert await list_stored_personal_values() == []


async def test_payment_of_purged_buyer_is_recorded(
    payments, unpaid_order, purge_buyer, deliver_webhooks, execute_statement
):
    await purge_buyer()
    await payments.submit_card(unpaid_order["paymentId"], APPROVED_CARD)

    await deliver_webhooks()

    assert (await execute_statement(select(Order.status))).scalar_one() == "paid"
