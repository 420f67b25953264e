from uuid import UUID

import pytest
from sqlalchemy import delete, update

from dev.fake_payments.store import Switches
from rosemary.core.database import get_current_time
from rosemary.core.errors import ValidationFailedError
from rosemary.core.transactions import open_transaction
from rosemary.memorials.models import Memorial, Visibility
from rosemary.orders import fulfilment, production_files
from rosemary.orders.errors import OrderStatusConflictError
from rosemary.orders.models import OrderItem, OrderStatus


async def get_production_file(context, order):
    async with context.session_factory() as session:
        return await production_files.get_production_file(
            session, UUID(order["id"]), UUID(order["items"][0]["id"])
        )


async def retry_refund(context, order):
    async with open_transaction(context) as session:
        await fulfilment.retry_refund(session, UUID(order["id"]))


async def test_history_records_each_status(buyer, paid_order, transition_order):
    await transition_order(paid_order, "in_production", "shipped", "delivered")

    history = (await buyer.get_order(paid_order))["statusHistory"]

    assert [change["status"] for change in history] == [
        "pending_payment",
        "paid",
        "in_production",
        "shipped",
        "delivered",
    ]


async def test_buyer_receives_tracking_number(buyer, paid_order, transition_order, inbox):
    await transition_order(paid_order, "in_production", "shipped", tracking_number=" RM 123 GB\n")

    assert (await buyer.get_order(paid_order))["trackingNumber"] == "RM 123 GB"
    assert "Tracking number\nRM 123 GB" in inbox.list_mail(buyer.email)[-1].text


@pytest.mark.parametrize("tracking_number", [None, "  ", "x" * 61, "RM\x00"])
async def test_shipping_requires_tracking_number(paid_order, transition_order, tracking_number):
    await transition_order(paid_order, "in_production")

    with pytest.raises(ValidationFailedError):
        await transition_order(paid_order, "shipped", tracking_number=tracking_number)


@pytest.mark.parametrize("status", ["paid", "in_production", "cancelled"])
async def test_staff_cannot_move_unpaid_order(unpaid_order, transition_order, status):
    with pytest.raises(OrderStatusConflictError):
        await transition_order(unpaid_order, status)


async def test_staff_cannot_cancel_shipped_order(paid_order, transition_order):
    await transition_order(paid_order, "in_production", "shipped")

    with pytest.raises(OrderStatusConflictError):
        await transition_order(paid_order, "cancelled")


async def test_staff_cannot_skip_production(paid_order, transition_order):
    with pytest.raises(OrderStatusConflictError):
        await transition_order(paid_order, "shipped")


@pytest.mark.parametrize(
    "statement",
    [
        update(Memorial).values(deleted_at=get_current_time()),
        update(Memorial).values(taken_down_at=get_current_time()),
        update(Memorial).values(visibility=Visibility.PRIVATE),
        delete(Memorial),
    ],
    ids=["deleted", "taken_down", "private", "purged"],
)
async def test_order_without_memorial_access_is_refunded_instead_of_produced(
    buyer, paid_order, transition_order, execute_statement, statement
):
    await execute_statement(statement)

    await transition_order(paid_order, "in_production")

    order = await buyer.get_order(paid_order)
    assert (order["status"], order["refundStatus"]) == ("cancelled", "pending")
    assert order["cancellationReason"] == "memorial_unavailable"


async def test_queue_lists_paid_orders_oldest_first(
    context, buyer, paid_order, public_memorial, create_cart_item, buy_cart
):
    await create_cart_item(buyer, public_memorial)
    later_order = await buy_cart(buyer)

    async with context.session_factory() as session:
        orders = await fulfilment.list_orders_by_status(session, OrderStatus.PAID, 0, 10)

    assert [order.number for order in orders] == [paid_order["number"], later_order["number"]]


@pytest.mark.usefixtures("paid_order")
async def test_orders_are_counted_by_status(context):
    async with context.session_factory() as session:
        counts = await fulfilment.count_orders_by_status(session)

    assert (counts[OrderStatus.PAID], counts[OrderStatus.SHIPPED]) == (1, 0)


async def test_production_file_has_the_width_of_the_plaque(context, paid_order, transition_order):
    await transition_order(paid_order, "in_production")

    file = await get_production_file(context, paid_order)

    assert f'width="{paid_order["items"][0]["widthMm"]}mm"' in file.svg


async def test_production_file_is_refused_while_buyer_can_cancel(context, paid_order):
    with pytest.raises(OrderStatusConflictError):
        await get_production_file(context, paid_order)


async def test_altered_production_file_is_refused(
    context, paid_order, transition_order, execute_statement
):
    await transition_order(paid_order, "in_production")
    await execute_statement(update(OrderItem).values(production_svg="<svg/>"))

    with pytest.raises(OrderStatusConflictError, match="SHA-256"):
        await get_production_file(context, paid_order)


async def test_failed_refund_succeeds_on_retry(
    context, buyer, paid_order, payments, settle_refunds
):
    await payments.set_switches(Switches(refunds_fail=True))
    await buyer.post_cancellation(paid_order)
    await settle_refunds()
    await payments.set_switches(Switches())

    await retry_refund(context, paid_order)
    await settle_refunds()

    assert (await buyer.get_order(paid_order))["refundStatus"] == "succeeded"


async def test_pending_refund_cannot_be_retried(context, buyer, paid_order):
    await buyer.post_cancellation(paid_order)

    with pytest.raises(OrderStatusConflictError):
        await retry_refund(context, paid_order)
