from dataclasses import replace

import pytest
from bs4 import BeautifulSoup
from sqlalchemy import update

from dev.fake_payments.processor import APPROVED_CARD, DECLINED_CARD, SLOW_CARD
from dev.fake_payments.store import Switches
from rosemary.core.database import get_current_time
from rosemary.core.events import build_user_topic
from rosemary.memorials.models import Memorial


@pytest.fixture
def pay_and_confirm(buyer, payments, unpaid_order):
    async def pay_and_confirm(card_number=APPROVED_CARD):
        await payments.submit_card(unpaid_order["paymentId"], card_number)
        return await buyer.confirm_payment(unpaid_order)

    return pay_and_confirm


async def alter_payment(payments, order, **changes):
    def update_record(transaction):
        record = transaction.get_payment(order["paymentId"])
        record.request = replace(record.request, **changes)
        transaction.update_payment(record)

    await payments.store.run_transaction(update_record)


async def test_approved_card_pays_order_and_empties_cart(buyer, pay_and_confirm):
    order = await pay_and_confirm()

    assert (order["status"], order["cardLastDigits"], order["canCancel"]) == ("paid", "4242", True)
    assert await buyer.list_cart_quantities() == []


async def test_declined_card_fails_order_and_keeps_cart(
    buyer, payments, public_memorial, create_cart_item
):
    await create_cart_item(buyer, public_memorial)
    await create_cart_item(buyer, public_memorial, engraving_text="Ada")
    order = await buyer.place_order()
    await payments.submit_card(order["paymentId"], DECLINED_CARD)

    order = await buyer.confirm_payment(order)

    assert (order["status"], order["paymentFailureReason"]) == ("payment_failed", "declined")
    assert await buyer.list_cart_quantities() == [1, 1]


async def test_abandoned_payment_is_cancelled(buyer, unpaid_order, list_payment_statuses):
    order = await buyer.confirm_payment(unpaid_order)

    assert (order["status"], order["paymentFailureReason"]) == ("payment_failed", "abandoned")
    assert await list_payment_statuses() == ["cancelled"]


async def test_processing_payment_stays_pending(pay_and_confirm):
    assert (await pay_and_confirm(SLOW_CARD))["status"] == "pending_payment"


async def test_processor_timeout_leaves_order_pending(payments, pay_and_confirm):
    await payments.set_switches(Switches(timeout="response"))

    assert (await pay_and_confirm())["status"] == "pending_payment"


async def test_payment_that_succeeds_during_cancellation_pays_order(
    buyer, payments, unpaid_order, monkeypatch
):
    cancel_payment = payments.cancel_payment

    async def pay_then_cancel(payment_id, idempotency_key):
        await payments.submit_card(payment_id, APPROVED_CARD)
        return await cancel_payment(payment_id, idempotency_key)

    monkeypatch.setattr(payments, "cancel_payment", pay_then_cancel)

    assert (await buyer.confirm_payment(unpaid_order))["status"] == "paid"


@pytest.mark.parametrize("changes", [{"amount_cents": 1}, {"currency": "JPY"}])
async def test_wrong_amount_is_refunded_and_keeps_cart(
    buyer, payments, unpaid_order, pay_and_confirm, changes
):
    await alter_payment(payments, unpaid_order, **changes)

    order = await pay_and_confirm()

    assert (order["status"], order["refundStatus"]) == ("payment_failed", "pending")
    assert await buyer.list_cart_quantities() == [1]


@pytest.mark.usefixtures("buyer_cart_item")
async def test_payment_page_with_wrong_amount_is_not_offered(buyer, payments):
    await alter_payment(payments, await buyer.place_order("key"), amount_cents=1)

    order = await buyer.place_order("key")

    assert (order["paymentFailureReason"], order["paymentUrl"]) == ("amount_mismatch", None)


async def test_payment_for_deleted_memorial_is_refunded(pay_and_confirm, execute_statement):
    await execute_statement(update(Memorial).values(deleted_at=get_current_time()))

    order = await pay_and_confirm()

    assert (order["status"], order["refundStatus"]) == ("cancelled", "pending")


async def test_item_added_after_checkout_stays_in_cart(
    buyer, pay_and_confirm, public_memorial, create_cart_item
):
    await create_cart_item(buyer, public_memorial, quantity=4)

    await pay_and_confirm()

    assert await buyer.list_cart_quantities() == [4]


@pytest.mark.parametrize(
    ("changes", "expected_quantities"), [({"engravingText": "Ada"}, [1]), ({"quantity": 3}, [2])]
)
async def test_edit_after_checkout_stays_in_cart(
    client, buyer, buyer_cart_item, pay_and_confirm, changes, expected_quantities
):
    await client.patch(f"/cart/items/{buyer_cart_item.id}", json=changes, headers=buyer.headers)

    await pay_and_confirm()

    assert await buyer.list_cart_quantities() == expected_quantities


async def test_payment_publishes_live_events(buyer, pay_and_confirm, record_published_events):
    async with record_published_events() as resources_by_topic:
        await pay_and_confirm()

    assert resources_by_topic == {build_user_topic(buyer.id): {"orders", "cart"}}


async def test_confirmation_mail_describes_order(buyer, paid_order, inbox):
    [mail] = inbox.list_mail(buyer.email)

    assert mail.subject == f"Your order {paid_order['number']} is confirmed"
    assert "Ada Quill\n1938 – 2024" in mail.text
    assert "$138.00" in mail.text
    assert "12 Orchard Lane" in mail.text


async def test_return_page_links_to_app(client, unpaid_order):
    response = await client.get(f"/orders/{unpaid_order['id']}/return")

    link = BeautifulSoup(response.text, "html.parser").find("a", string="Open Rosemary")
    assert link["href"] == f"rosemary://orders/{unpaid_order['id']}"


async def test_return_page_does_not_change_order(client, buyer, unpaid_order):
    await client.get(f"/orders/{unpaid_order['id']}/return?status=paid")

    assert await buyer.get_order(unpaid_order) == unpaid_order
