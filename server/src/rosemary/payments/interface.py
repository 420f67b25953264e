"""The interface to a card processor that hosts its own payment page."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

WEBHOOK_PATH = "/webhooks/payments"


class PaymentStatus(StrEnum):
    OPEN = "open"  # Payable; no card was tried.
    DECLINED = "declined"  # Payable; the last card was declined.
    PROCESSING = "processing"  # A card was submitted and the result is not known yet.
    SUCCEEDED = "succeeded"  # Final, also after a refund.
    CANCELLED = "cancelled"  # Final: cancelled or expired, and no longer payable.


PAYABLE_STATUSES = (PaymentStatus.OPEN, PaymentStatus.DECLINED)


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


@dataclass(frozen=True)
class PaymentRequest:
    """`amount_cents` is in the minor unit of `currency`, an upper-case ISO 4217 code.

    The payment page redirects to `return_url` when the buyer has paid or left.
    """

    amount_cents: int
    currency: str
    description: str
    return_url: str


@dataclass(frozen=True)
class Refund:
    id: str
    status: RefundStatus


@dataclass(frozen=True)
class Payment:
    """The processor's record of a payment. `url` is its hosted page, None once it is final."""

    id: str
    status: PaymentStatus
    amount_cents: int
    currency: str
    url: str | None
    card_last_digits: str | None = None
    refunds: tuple[Refund, ...] = ()


class ProcessorError(Exception):
    """A call ended in a timeout, a connection error or a 5xx, so its outcome is unknown."""


class WebhookSignatureError(Exception):
    """The signature of a webhook is missing or does not match its body."""


class Payments(ABC):
    """A card processor. Each asynchronous method may raise `ProcessorError`.

    One instance serves several event loops, so it must not keep a client that is bound to one.
    """

    @abstractmethod
    async def create_payment(self, request: PaymentRequest, idempotency_key: str) -> Payment:
        """Create an open payment, or return the one that was created with `idempotency_key`.

        A permanent refusal is returned as a cancelled payment with a unique id, not raised.
        """

    @abstractmethod
    async def get_payment(self, payment_id: str) -> Payment:
        """Retrieve the current state of the payment and of all its refunds."""

    @abstractmethod
    async def cancel_payment(self, payment_id: str, idempotency_key: str) -> Payment:
        """Cancel the payment if it is payable, and return its current state in every case."""

    @abstractmethod
    async def refund_payment(self, payment_id: str, idempotency_key: str) -> Refund:
        """Refund the full amount, or return the refund that was created with `idempotency_key`.

        A refusal by the processor is returned as a failed refund, not raised.
        """

    @abstractmethod
    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> str | None:
        """Return the id of the payment that the event concerns, or None for any other event.

        `body` is the raw request body, and the names in `headers` are lower case. Raises
        `WebhookSignatureError` unless the processor signed `body`.
        """
