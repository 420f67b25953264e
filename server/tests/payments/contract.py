"""The tests that every `Payments` implementation must pass. See docs/payments.md."""

import asyncio
from abc import ABC, abstractmethod
from uuid import uuid4

import pytest

from rosemary.payments.interface import (
    PaymentRequest,
    PaymentStatus,
    ProcessorError,
    Refund,
    RefundStatus,
    WebhookSignatureError,
)

PAYMENT_REQUEST = PaymentRequest(
    amount_cents=13_800,
    currency="USD",
    description="Rosemary order 10001",
    return_url="https://rosemary.example/orders/return",
)


class ProcessorDriver(ABC):
    """Does in the processor's test mode what a buyer, a bank or the network does in production."""

    @abstractmethod
    async def submit_approved_card(self, payment):
        """Submit a card that is approved. Do not raise if `payment` is not payable."""

    @abstractmethod
    async def submit_declined_card(self, payment):
        """Submit a card that is declined."""

    @abstractmethod
    async def settle_refunds(self, payment):
        """Return when no refund of `payment` is pending."""

    @abstractmethod
    async def receive_webhook(self, payment):
        """Return the raw body and the lower-case headers of a webhook about `payment`."""

    @abstractmethod
    async def disconnect_processor(self):
        """Make each later call of this test time out or fail to connect."""


def create_idempotency_key():
    return str(uuid4())


class PaymentsContract:
    """A subclass named `Test...` supplies the fixtures `payments` and `driver`."""

    @pytest.fixture
    async def open_payment(self, payments):
        return await payments.create_payment(PAYMENT_REQUEST, create_idempotency_key())

    @pytest.fixture
    async def succeeded_payment(self, open_payment, driver):
        await driver.submit_approved_card(open_payment)
        return open_payment

    async def test_new_payment_is_open_with_hosted_page(self, open_payment):
        assert open_payment.status is PaymentStatus.OPEN
        assert open_payment.url.startswith("https://")

    async def test_payment_has_requested_amount_and_currency(self, open_payment):
        assert (open_payment.amount_cents, open_payment.currency.upper()) == (13_800, "USD")

    async def test_retrieved_payment_equals_created_payment(self, payments, open_payment):
        assert await payments.get_payment(open_payment.id) == open_payment

    async def test_same_idempotency_key_returns_same_payment(self, payments):
        idempotency_key = create_idempotency_key()

        first = await payments.create_payment(PAYMENT_REQUEST, idempotency_key)
        second = await payments.create_payment(PAYMENT_REQUEST, idempotency_key)

        assert second.id == first.id

    async def test_new_idempotency_key_creates_new_payment(self, payments, open_payment):
        payment = await payments.create_payment(PAYMENT_REQUEST, create_idempotency_key())

        assert payment.id != open_payment.id

    async def test_instance_works_in_another_event_loop(self, payments, open_payment):
        payment = await asyncio.to_thread(asyncio.run, payments.get_payment(open_payment.id))

        assert payment.id == open_payment.id

    async def test_approved_card_succeeds(self, payments, succeeded_payment):
        assert (await payments.get_payment(succeeded_payment.id)).status is PaymentStatus.SUCCEEDED

    async def test_declined_card_is_reported(self, payments, driver, open_payment):
        await driver.submit_declined_card(open_payment)

        assert (await payments.get_payment(open_payment.id)).status is PaymentStatus.DECLINED

    async def test_declined_payment_can_be_cancelled(self, payments, driver, open_payment):
        await driver.submit_declined_card(open_payment)

        payment = await payments.cancel_payment(open_payment.id, create_idempotency_key())

        assert payment.status is PaymentStatus.CANCELLED

    async def test_cancelled_payment_cannot_be_paid(self, payments, driver, open_payment):
        await payments.cancel_payment(open_payment.id, create_idempotency_key())

        await driver.submit_approved_card(open_payment)

        assert (await payments.get_payment(open_payment.id)).status is PaymentStatus.CANCELLED

    async def test_cancellation_can_be_repeated(self, payments, open_payment):
        await payments.cancel_payment(open_payment.id, create_idempotency_key())

        payment = await payments.cancel_payment(open_payment.id, create_idempotency_key())

        assert payment.status is PaymentStatus.CANCELLED

    async def test_cancelling_succeeded_payment_reports_success(self, payments, succeeded_payment):
        payment = await payments.cancel_payment(succeeded_payment.id, create_idempotency_key())

        assert payment.status is PaymentStatus.SUCCEEDED

    async def test_payment_lists_settled_refund(self, payments, driver, succeeded_payment):
        refund = await payments.refund_payment(succeeded_payment.id, create_idempotency_key())
        await driver.settle_refunds(succeeded_payment)

        payment = await payments.get_payment(succeeded_payment.id)

        assert payment.status is PaymentStatus.SUCCEEDED
        assert payment.refunds == (Refund(refund.id, RefundStatus.SUCCEEDED),)

    async def test_same_idempotency_key_returns_same_refund(self, payments, succeeded_payment):
        idempotency_key = create_idempotency_key()

        first = await payments.refund_payment(succeeded_payment.id, idempotency_key)
        second = await payments.refund_payment(succeeded_payment.id, idempotency_key)

        assert second.id == first.id

    async def test_payment_is_refunded_at_most_once(self, payments, driver, succeeded_payment):
        for _ in range(2):
            await payments.refund_payment(succeeded_payment.id, create_idempotency_key())
        await driver.settle_refunds(succeeded_payment)

        refunds = (await payments.get_payment(succeeded_payment.id)).refunds

        assert [refund.status for refund in refunds].count(RefundStatus.SUCCEEDED) == 1

    async def test_webhook_names_its_payment(self, payments, driver, succeeded_payment):
        body, headers = await driver.receive_webhook(succeeded_payment)

        assert payments.parse_webhook(body, headers) == succeeded_payment.id

    async def test_altered_webhook_is_rejected(self, payments, driver, succeeded_payment):
        body, headers = await driver.receive_webhook(succeeded_payment)

        with pytest.raises(WebhookSignatureError):
            payments.parse_webhook(body + b" ", headers)

    @pytest.mark.parametrize("body", [b"", b"{}", b"\xff"])
    async def test_unsigned_webhook_is_rejected(self, payments, body):
        with pytest.raises(WebhookSignatureError):
            payments.parse_webhook(body, {})

    async def test_unreachable_processor_raises(self, payments, driver, open_payment):
        await driver.disconnect_processor()

        with pytest.raises(ProcessorError):
            await payments.cancel_payment(open_payment.id, create_idempotency_key())
