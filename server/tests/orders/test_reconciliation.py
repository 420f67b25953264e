from datetime import timedelta

import pytest

from dev.fake_payments.processor import APPROVED_CARD
from dev.fake_payments.store import Switches
from rosemary.core.database import get_current_time
from rosemary.orders.tasks import reconcile_stale_orders


@pytest.fixture
def reconcile_after(context, run_due_jobs, time_machine):
    async def reconcile_after(minutes):
        time_machine.move_to(get_current_time() + timedelta(minutes=minutes))
        await reconcile_stale_orders(context)
        await run_due_jobs()

    return reconcile_after


async def test_payment_without_webhook_is_recorded(buyer, payments, unpaid_order, reconcile_after):
    await payments.submit_card(unpaid_order["paymentId"], APPROVED_CARD)

    await reconcile_after(minutes=3)

    assert await buyer.list_order_statuses() == ["paid"]


@pytest.mark.usefixtures("unpaid_order")
async def test_payment_stays_open_within_its_lifetime(list_payment_statuses, reconcile_after):
    await reconcile_after(minutes=55)

    assert await list_payment_statuses() == ["open"]


@pytest.mark.usefixtures("unpaid_order")
async def test_expired_payment_is_cancelled(buyer, list_payment_statuses, reconcile_after):
    await reconcile_after(minutes=61)

    assert await list_payment_statuses() == ["cancelled"]
    assert await buyer.list_order_statuses() == ["payment_failed"]


@pytest.mark.usefixtures("buyer_cart_item")
async def test_payment_whose_creation_timed_out_is_cancelled(
    buyer, payments, list_payment_statuses, reconcile_after
):
    await payments.set_switches(Switches(timeout="response"))
    await buyer.post_order()
    await payments.set_switches(Switches())

    await reconcile_after(minutes=61)

    assert await list_payment_statuses() == ["cancelled"]


@pytest.mark.usefixtures("unpaid_order")
async def test_expired_order_stays_pending_while_processor_is_unreachable(
    buyer, payments, reconcile_after
):
    await payments.set_switches(Switches(timeout="request"))

    await reconcile_after(minutes=61)

    assert await buyer.list_order_statuses() == ["pending_payment"]


async def test_refund_without_webhook_is_recorded(buyer, paid_order, reconcile_after):
    await buyer.post_cancellation(paid_order)

    await reconcile_after(minutes=3)

    assert (await buyer.get_order(paid_order))["refundStatus"] == "succeeded"
