import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from dev.fake_payments.store import Switches
from rosemary.core.database import get_current_time
from rosemary.core.transactions import open_transaction
from rosemary.orders import fulfilment
from rosemary.orders.cancellation import cancel_order_as_buyer
from rosemary.orders.errors import OrderStatusConflictError
from rosemary.orders.models import OrderStatus
from tests.synchronization import BLOCKED_BACKEND_QUERY


async def wait_until_blocked(session, task):
    """Return when `task` waits for a lock that `session` holds."""
    while not await session.scalar(BLOCKED_BACKEND_QUERY):
        assert not task.done()


async def count_refunds(payments, order):
    return len((await payments.get_payment(order["paymentId"])).refunds)


async def test_cancellation_starts_refund(buyer, paid_order):
    order = (await buyer.post_cancellation(paid_order)).json()

    assert (order["status"], order["refundStatus"]) == ("cancelled", "pending")


@pytest.mark.parametrize(
    ("refunds_fail", "expected_status"), [(False, "succeeded"), (True, "failed")]
)
async def test_order_shows_refund_result(
    buyer, payments, paid_order, settle_refunds, refunds_fail, expected_status
):
    await payments.set_switches(Switches(refunds_fail=refunds_fail))
    await buyer.post_cancellation(paid_order)

    await settle_refunds()

    assert (await buyer.get_order(paid_order))["refundStatus"] == expected_status


async def test_cancellation_mail_states_refund(buyer, paid_order, inbox):
    await buyer.post_cancellation(paid_order)

    assert "refunding the full $138.00" in inbox.list_mail(buyer.email)[-1].text


async def test_repeated_cancellation_refunds_once(buyer, payments, paid_order):
    responses = await asyncio.gather(*(buyer.post_cancellation(paid_order) for _ in range(3)))

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert await count_refunds(payments, paid_order) == 1


@pytest.mark.parametrize("timeout_phase", ["request", "response"])
async def test_refund_is_created_once_after_processor_timeout(
    buyer, payments, paid_order, run_due_jobs, settle_refunds, time_machine, timeout_phase
):
    await payments.set_switches(Switches(timeout=timeout_phase))
    await buyer.post_cancellation(paid_order)
    await payments.set_switches(Switches())

    time_machine.move_to(get_current_time() + timedelta(minutes=1))
    await run_due_jobs()
    await settle_refunds()

    assert await count_refunds(payments, paid_order) == 1
    assert (await buyer.get_order(paid_order))["refundStatus"] == "succeeded"


async def test_unpaid_order_is_not_cancellable(buyer, unpaid_order):
    assert (await buyer.post_cancellation(unpaid_order)).json()["code"] == "order_not_cancellable"


async def test_order_in_production_is_not_cancellable(buyer, paid_order, transition_order):
    await transition_order(paid_order, "in_production")

    assert (await buyer.get_order(paid_order))["canCancel"] is False
    assert (await buyer.post_cancellation(paid_order)).status_code == 409


async def test_cancellation_is_refused_when_production_commits_first(
    context, buyer, payments, paid_order
):
    async with open_transaction(context) as session:
        await fulfilment.transition_order(
            session, context.settings, UUID(paid_order["id"]), OrderStatus.IN_PRODUCTION
        )
        cancellation = asyncio.create_task(buyer.post_cancellation(paid_order))
        await wait_until_blocked(session, cancellation)

    assert (await cancellation).json()["code"] == "order_not_cancellable"
    assert await count_refunds(payments, paid_order) == 0


async def test_production_is_refused_when_cancellation_commits_first(
    context, buyer, paid_order, transition_order
):
    async with open_transaction(context) as session:
        await cancel_order_as_buyer(session, context.settings, UUID(paid_order["id"]), buyer.id)
        production = asyncio.create_task(transition_order(paid_order, "in_production"))
        await wait_until_blocked(session, production)

    with pytest.raises(OrderStatusConflictError):
        await production
    assert await buyer.list_order_statuses() == ["cancelled"]
