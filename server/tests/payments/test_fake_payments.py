from datetime import timedelta

import pytest

from dev.fake_payments.processor import (
    APPROVED_CARD,
    DECLINED_CARD,
    REFUND_DELAY_SECONDS,
    SIGNATURE_HEADER,
    FakePayments,
    sign_webhook,
)
from dev.fake_payments.store import Switches, Transaction
from rosemary.core.database import get_current_time
from tests.payments.contract import PAYMENT_REQUEST, PaymentsContract, ProcessorDriver


class FakeDriver(ProcessorDriver):
    def __init__(self, payments, time_machine):
        self.payments = payments
        self.time_machine = time_machine

    async def submit_approved_card(self, payment):
        await self.payments.submit_card(payment.id, APPROVED_CARD)

    async def submit_declined_card(self, payment):
        await self.payments.submit_card(payment.id, DECLINED_CARD)

    async def settle_refunds(self, payment):
        self.time_machine.move_to(get_current_time() + timedelta(seconds=REFUND_DELAY_SECONDS))

    async def receive_webhook(self, payment):
        [(_, body)] = await self.payments.store.run_transaction(Transaction.claim_due_webhooks)
        return body, {SIGNATURE_HEADER: sign_webhook(body)}

    async def disconnect_processor(self):
        await self.payments.set_switches(Switches(timeout="request"))


class TestFakePayments(PaymentsContract):
    @pytest.fixture
    def driver(self, payments, time_machine):
        return FakeDriver(payments, time_machine)


async def test_instances_share_state(payments, settings):
    payment = await payments.create_payment(PAYMENT_REQUEST, "key")

    assert await FakePayments(settings).get_payment(payment.id) == payment
