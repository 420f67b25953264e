import asyncio

import pytest
from sqlalchemy import update

from dev.fake_payments.processor import APPROVED_CARD, SLOW_CARD
from dev.fake_payments.store import Switches
from rosemary.memorials.models import Memorial
from rosemary.payments import service
from rosemary.payments.interface import Payment, PaymentStatus
from rosemary.plaques.models import PlaqueProduct

pytestmark = pytest.mark.usefixtures("buyer_cart_item")


@pytest.mark.parametrize("idempotency_key", ["key", None])
async def test_double_tap_creates_one_order_and_one_payment(
    buyer, list_payment_statuses, idempotency_key
):
    orders = await asyncio.gather(*(buyer.place_order(idempotency_key) for _ in range(4)))

    assert len({(order["id"], order["paymentUrl"]) for order in orders}) == 1
    assert await list_payment_statuses() == ["open"]


async def test_concurrent_checkouts_with_different_keys_allow_one_charge(
    buyer, payments, deliver_webhooks, list_payment_statuses
):
    orders = await asyncio.gather(*(buyer.place_order(key) for key in "abc"))

    for order in orders:
        await payments.submit_card(order["paymentId"], APPROVED_CARD)
    await deliver_webhooks()

    assert (await list_payment_statuses()).count("succeeded") == 1
    assert (await buyer.list_order_statuses()).count("paid") == 1


async def test_retry_after_payment_returns_paid_order(buyer, payments):
    order = await buyer.place_order("key")
    await payments.submit_card(order["paymentId"], APPROVED_CARD)
    paid_order = await buyer.confirm_payment(order)

    assert await buyer.place_order("key") == paid_order


async def test_key_reused_with_another_address_orders_to_that_address(buyer, post_address):
    await buyer.place_order("key")
    address = (await post_address(buyer, line1="3 Chapel Street")).json()

    order = await buyer.place_order("key", addressId=address["id"])

    assert order["addressSnapshot"]["line1"] == "3 Chapel Street"


async def test_retry_after_address_edit_does_not_offer_outdated_order(client, buyer):
    await buyer.place_order("key")
    changes = {"line1": "3 Chapel Street"}
    await client.patch(f"/addresses/{buyer.address_id}", json=changes, headers=buyer.headers)

    order = await buyer.place_order("key")

    assert (order["status"], order["paymentUrl"]) == ("payment_failed", None)


@pytest.mark.parametrize("retry_key", ["key", "new-key", None])
@pytest.mark.parametrize("timeout_phase", ["request", "response"])
async def test_retry_after_processor_timeout_resumes_order(
    buyer, payments, list_payment_statuses, timeout_phase, retry_key
):
    await payments.set_switches(Switches(timeout=timeout_phase))
    await buyer.post_order("key")
    await payments.set_switches(Switches())

    order = await buyer.place_order(retry_key)

    assert order["paymentUrl"] is not None
    assert await buyer.list_order_statuses() == ["pending_payment"]
    assert await list_payment_statuses() == ["open"]


async def test_unresponsive_processor_times_out(buyer, payments, monkeypatch):
    monkeypatch.setattr(service, "PROCESSOR_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(payments, "create_payment", lambda *_arguments: asyncio.Event().wait())

    response = await buyer.post_order()

    assert (response.status_code, response.json()["code"]) == (503, "payment_status_unknown")


@pytest.mark.usefixtures("unpaid_order")
async def test_new_checkout_cancels_earlier_payment(buyer, list_payment_statuses):
    await buyer.place_order("second-checkout")

    assert await list_payment_statuses() == ["cancelled", "open"]
    assert await buyer.list_order_statuses() == ["pending_payment", "payment_failed"]


@pytest.mark.usefixtures("unpaid_order")
async def test_checkout_without_key_includes_new_cart_item(
    buyer, public_memorial, create_cart_item
):
    await create_cart_item(buyer, public_memorial)

    assert len((await buyer.place_order())["items"]) == 2


@pytest.mark.usefixtures("unpaid_order")
async def test_identical_item_added_again_leaves_the_cart_when_paid(
    client, buyer, buyer_cart_item, public_memorial, create_cart_item, buy_cart
):
    await client.delete(f"/cart/items/{buyer_cart_item.id}", headers=buyer.headers)
    await create_cart_item(buyer, public_memorial)

    await buy_cart(buyer)

    assert await buyer.list_cart_quantities() == []


@pytest.mark.parametrize("retry_key", ["key", None])
@pytest.mark.parametrize(
    "statement",
    [update(Memorial).values(visibility="private"), update(PlaqueProduct).values(active=False)],
    ids=["memorial_private", "product_unavailable"],
)
async def test_order_with_an_unavailable_item_is_not_resumed(
    buyer, execute_statement, list_payment_statuses, statement, retry_key
):
    await buyer.place_order("key")
    await execute_statement(statement)

    await buyer.post_order(retry_key)

    assert await list_payment_statuses() == ["cancelled"]


async def test_refused_payment_creation_does_not_block_the_next_checkout(
    buyer, payments, monkeypatch
):
    async def refuse_payment(request, idempotency_key):
        amount = (request.amount_cents, request.currency)
        return Payment(idempotency_key, PaymentStatus.CANCELLED, *amount, url=None)

    with monkeypatch.context() as patch:
        patch.setattr(payments, "create_payment", refuse_payment)
        await buyer.place_order("first")

    await buyer.place_order("second")

    assert await buyer.list_order_statuses() == ["pending_payment", "payment_failed"]


async def test_unpaid_order_is_not_resumed_at_an_unexpected_total(buyer, unpaid_order):
    response = await buyer.post_order(expectedTotalCents=unpaid_order["totalCents"] - 1)

    assert response.json().get("code") == "cart_changed"


async def test_new_checkout_returns_earlier_order_that_was_paid(buyer, payments, unpaid_order):
    await payments.submit_card(unpaid_order["paymentId"], APPROVED_CARD)

    order = await buyer.place_order("second-checkout")

    assert (order["id"], order["status"], order["paymentUrl"]) == (unpaid_order["id"], "paid", None)


async def test_new_checkout_is_refused_while_earlier_payment_is_processing(
    buyer, payments, unpaid_order, list_payment_statuses
):
    await payments.submit_card(unpaid_order["paymentId"], SLOW_CARD)

    response = await buyer.post_order("second-checkout")

    assert response.json()["code"] == "payment_status_unknown"
    assert await list_payment_statuses() == ["processing"]


@pytest.mark.usefixtures("unpaid_order")
async def test_new_checkout_is_refused_while_earlier_payment_is_unknown(buyer, payments):
    await payments.set_switches(Switches(timeout="request"))

    response = await buyer.post_order("second-checkout")

    assert response.json()["code"] == "payment_status_unknown"
    assert await buyer.list_order_statuses() == ["pending_payment"]


@pytest.mark.parametrize(
    "method_name", ["create_payment", "get_payment", "cancel_payment", "refund_payment"]
)
async def test_processor_call_holds_no_database_connection(
    context, buyer, payments, buy_cart, deliver_webhooks, monkeypatch, method_name
):
    original_method = getattr(payments, method_name)
    connection_counts = set()

    async def record_connection_count(*arguments):
        connection_counts.add(context.engine.pool.checkedout())
        return await original_method(*arguments)

    monkeypatch.setattr(payments, method_name, record_connection_count)

    await buyer.confirm_payment(await buyer.place_order())
    await buyer.post_cancellation(await buy_cart(buyer))
    await deliver_webhooks()

    assert connection_counts == {0}
