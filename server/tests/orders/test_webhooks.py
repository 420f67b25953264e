import asyncio
import json
from dataclasses import replace
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from dev.fake_payments.processor import APPROVED_CARD, DECLINED_CARD, SIGNATURE_HEADER, sign_webhook
from dev.fake_payments.store import Switches
from rosemary.core.database import get_current_time
from rosemary.payments.interface import WEBHOOK_PATH, PaymentStatus, RefundStatus


@pytest.fixture
def post_webhook(client):
    async def post_webhook(payment_id, event_type="payment.succeeded", signature=None):
        body = json.dumps({"type": event_type, "paymentId": payment_id}).encode()
        headers = {SIGNATURE_HEADER: signature or sign_webhook(body)}
        return await client.post(WEBHOOK_PATH, content=body, headers=headers)

    return post_webhook


async def test_webhook_pays_order_without_app(buyer, payments, unpaid_order, deliver_webhooks):
    await payments.submit_card(unpaid_order["paymentId"], APPROVED_CARD)

    await deliver_webhooks()

    assert await buyer.list_order_statuses() == ["paid"]


async def test_duplicate_webhooks_send_one_mail(
    buyer, payments, unpaid_order, deliver_webhooks, inbox
):
    await payments.set_switches(Switches(webhook_copy_count=3))
    await payments.submit_card(unpaid_order["paymentId"], APPROVED_CARD)

    await deliver_webhooks()

    assert len(inbox.list_mail(buyer.email)) == 1


async def test_webhooks_racing_confirmation_pay_order_once(
    buyer, payments, unpaid_order, post_webhook
):
    await payments.submit_card(unpaid_order["paymentId"], APPROVED_CARD)

    await asyncio.gather(
        buyer.confirm_payment(unpaid_order),
        *(post_webhook(unpaid_order["paymentId"]) for _ in range(4)),
    )

    history = (await buyer.get_order(unpaid_order))["statusHistory"]
    assert [change["status"] for change in history] == ["pending_payment", "paid"]


async def test_decline_webhook_after_success_changes_nothing(buyer, paid_order, post_webhook):
    await post_webhook(paid_order["paymentId"], "payment.declined")

    assert await buyer.get_order(paid_order) == paid_order


async def test_decline_webhook_lets_buyer_try_another_card(
    buyer, payments, unpaid_order, deliver_webhooks
):
    for card_number in (DECLINED_CARD, APPROVED_CARD):
        await payments.submit_card(unpaid_order["paymentId"], card_number)
        await deliver_webhooks()

    order = await buyer.get_order(unpaid_order)
    assert (order["status"], order["paymentFailureReason"]) == ("paid", None)


async def test_success_webhook_after_cancellation_changes_nothing(buyer, paid_order, post_webhook):
    cancelled_order = (await buyer.post_cancellation(paid_order)).json()

    await post_webhook(paid_order["paymentId"])

    assert await buyer.get_order(paid_order) == cancelled_order


async def test_delayed_webhook_arrives_after_delay(
    buyer, payments, unpaid_order, deliver_webhooks, time_machine
):
    await payments.set_switches(Switches(webhook_delay_seconds=600))
    await payments.submit_card(unpaid_order["paymentId"], APPROVED_CARD)
    statuses = []

    for _ in range(2):
        await deliver_webhooks()
        statuses += await buyer.list_order_statuses()
        time_machine.move_to(get_current_time() + timedelta(seconds=600))

    assert statuses == ["pending_payment", "paid"]


@pytest.mark.parametrize("signature", ["0" * 64, b"\xff"])
async def test_forged_webhook_is_refused(unpaid_order, post_webhook, signature):
    response = await post_webhook(unpaid_order["paymentId"], signature=signature)

    assert response.status_code == 400


async def test_signed_success_event_does_not_pay_open_payment(buyer, unpaid_order, post_webhook):
    await post_webhook(unpaid_order["paymentId"])

    assert await buyer.list_order_statuses() == ["pending_payment"]


async def test_webhook_of_unknown_payment_is_acknowledged(post_webhook):
    assert (await post_webhook("pay_unknown")).status_code == 204


async def test_webhook_is_not_acknowledged_when_retrieval_times_out(
    payments, unpaid_order, post_webhook
):
    await payments.set_switches(Switches(timeout="request"))

    assert (await post_webhook(unpaid_order["paymentId"])).status_code == 503


async def test_charge_on_failed_order_is_refunded(
    buyer, payments, unpaid_order, post_webhook, monkeypatch
):
    await buyer.confirm_payment(unpaid_order)
    payment = await payments.get_payment(unpaid_order["paymentId"])
    charged_payment = replace(payment, status=PaymentStatus.SUCCEEDED)
    monkeypatch.setattr(payments, "get_payment", AsyncMock(return_value=charged_payment))

    await post_webhook(payment.id)

    order = await buyer.get_order(unpaid_order)
    assert (order["status"], order["refundStatus"]) == ("payment_failed", "pending")


async def test_refund_that_the_bank_returns_becomes_failed(
    buyer, payments, paid_order, settle_refunds, post_webhook, monkeypatch
):
    await buyer.post_cancellation(paid_order)
    await settle_refunds()
    payment = await payments.get_payment(paid_order["paymentId"])
    returned_refund = replace(payment.refunds[0], status=RefundStatus.FAILED)
    payment = replace(payment, refunds=(returned_refund,))
    monkeypatch.setattr(payments, "get_payment", AsyncMock(return_value=payment))

    await post_webhook(payment.id)

    assert (await buyer.get_order(paid_order))["refundStatus"] == "failed"
