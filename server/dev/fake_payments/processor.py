"""A card processor that moves no money."""

import hashlib
import hmac
import json
import time
from collections.abc import Callable, Mapping
from dataclasses import replace
from typing import TypeVar

from dev.fake_payments.store import PaymentRecord, RefundRecord, Store, Switches, Transaction
from rosemary.core.settings import Settings
from rosemary.payments.interface import (
    PAYABLE_STATUSES,
    Payment,
    PaymentRequest,
    Payments,
    PaymentStatus,
    ProcessorError,
    Refund,
    RefundStatus,
    WebhookSignatureError,
)

ResultT = TypeVar("ResultT")

APPROVED_CARD = "4242424242424242"
DECLINED_CARD = "4000000000000002"
SLOW_CARD = "4000000000000077"
WRONG_AMOUNT_CARD = "4000000000000101"
UNREFUNDABLE_CARD = "4000000000005126"
SLOW_CARD_DELAY_SECONDS = 15
REFUND_DELAY_SECONDS = 3
SIGNATURE_HEADER = "fake-payments-signature"
WEBHOOK_SECRET = b"insecure-webhook-secret-for-development-only"


def sign_webhook(body: bytes) -> str:
    return hmac.new(WEBHOOK_SECRET, body, "sha256").hexdigest()


def derive_id(prefix: str, idempotency_key: str) -> str:
    return f"{prefix}_{hashlib.sha256(idempotency_key.encode()).hexdigest()[:24]}"


def record_event(
    transaction: Transaction, record: PaymentRecord, event_type: str, delay_seconds: float = 0
) -> None:
    """Save `record` and queue the webhook of an event that occurs in `delay_seconds`."""
    transaction.update_payment(record)
    switches = transaction.get_switches()
    body = json.dumps({"type": event_type, "paymentId": record.id}).encode()
    for _ in range(switches.webhook_copy_count):
        transaction.add_webhook(body, time.time() + delay_seconds + switches.webhook_delay_seconds)


class FakePayments(Payments):
    def __init__(self, settings: Settings) -> None:
        self.store = Store(settings.media_directory.parent / "fake_payments.sqlite3")
        self._origin = settings.app_origin

    async def create_payment(self, request: PaymentRequest, idempotency_key: str) -> Payment:
        def create_record(transaction: Transaction) -> PaymentRecord:
            payment_id = derive_id("pay", idempotency_key)
            transaction.add_payment(PaymentRecord(id=payment_id, request=request))
            return transaction.get_payment(payment_id)

        return self._build_payment(await self._handle_call(create_record))

    async def get_payment(self, payment_id: str) -> Payment:
        record = await self._handle_call(lambda transaction: transaction.get_payment(payment_id))
        return self._build_payment(record)

    async def cancel_payment(self, payment_id: str, idempotency_key: str) -> Payment:
        def cancel_record(transaction: Transaction) -> PaymentRecord:
            record = transaction.get_payment(payment_id)
            if record.get_status() in PAYABLE_STATUSES:
                record.outcome = PaymentStatus.CANCELLED
                record_event(transaction, record, "payment.cancelled")
            return record

        return self._build_payment(await self._handle_call(cancel_record))

    async def refund_payment(self, payment_id: str, idempotency_key: str) -> Refund:
        def create_refund(transaction: Transaction) -> Refund:
            record = transaction.get_payment(payment_id)
            refund_id = derive_id("ref", idempotency_key)
            if refund_id not in record.refunds:
                will_succeed = (
                    record.get_status() is PaymentStatus.SUCCEEDED
                    and all(item.outcome is RefundStatus.FAILED for item in record.refunds.values())
                    and record.card_last_digits != UNREFUNDABLE_CARD[-4:]
                    and not transaction.get_switches().refunds_fail
                )
                outcome = RefundStatus.SUCCEEDED if will_succeed else RefundStatus.FAILED
                record.refunds[refund_id] = RefundRecord(
                    outcome=outcome, settles_at=time.time() + REFUND_DELAY_SECONDS
                )
                record_event(transaction, record, f"refund.{outcome}", REFUND_DELAY_SECONDS)
            return Refund(refund_id, record.refunds[refund_id].get_status())

        return await self._handle_call(create_refund)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str:
        signature = headers.get(SIGNATURE_HEADER, "")
        if not hmac.compare_digest(signature.encode(), sign_webhook(body).encode()):
            raise WebhookSignatureError(f"Header {SIGNATURE_HEADER} does not match the body.")
        return str(json.loads(body)["paymentId"])

    async def submit_card(self, payment_id: str, card_number: str) -> PaymentRecord:
        """Charge `card_number` if the payment is payable, as the hosted page's form does."""

        def charge_card(transaction: Transaction) -> PaymentRecord:
            record = transaction.get_payment(payment_id)
            if record.get_status() in PAYABLE_STATUSES:
                is_approved = card_number != DECLINED_CARD
                delay_seconds = SLOW_CARD_DELAY_SECONDS if card_number == SLOW_CARD else 0
                record.outcome = PaymentStatus.SUCCEEDED if is_approved else PaymentStatus.DECLINED
                record.settles_at = time.time() + delay_seconds if delay_seconds else 0
                record.card_last_digits = card_number[-4:]
                if card_number == WRONG_AMOUNT_CARD:
                    amount_cents = record.request.amount_cents - 1
                    record.request = replace(record.request, amount_cents=amount_cents)
                record_event(transaction, record, f"payment.{record.outcome}", delay_seconds)
            return record

        return await self.store.run_transaction(charge_card)

    async def set_switches(self, switches: Switches) -> None:
        await self.store.run_transaction(lambda transaction: transaction.save_switches(switches))

    async def _handle_call(self, operation: Callable[[Transaction], ResultT]) -> ResultT:
        switches = await self.store.run_transaction(Transaction.get_switches)
        if switches.timeout == "request":
            raise ProcessorError("The request timed out before it took effect.")
        result = await self.store.run_transaction(operation)
        if switches.timeout == "response":
            raise ProcessorError("The response timed out after the request took effect.")
        return result

    def _build_payment(self, record: PaymentRecord) -> Payment:
        status = record.get_status()
        is_final = status in (PaymentStatus.SUCCEEDED, PaymentStatus.CANCELLED)
        return Payment(
            id=record.id,
            status=status,
            amount_cents=record.request.amount_cents,
            currency=record.request.currency,
            url=None if is_final else f"{self._origin}/dev/payments/{record.id}",
            card_last_digits=record.card_last_digits,
            refunds=tuple(Refund(key, item.get_status()) for key, item in record.refunds.items()),
        )
