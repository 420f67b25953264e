"""The interface between the server and a store's billing."""

from abc import ABC, abstractmethod
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from rosemary.accounts.models import PlusStatus


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


@dataclass(frozen=True)
class VerifiedPurchase:
    """The current state of a Plus subscription, as its store reports it."""

    # Stays the same across renewals.
    original_transaction_id: str
    # The user id that the app passed to the store at the latest purchase.
    account_token: UUID | None
    status: PlusStatus
    period_end: datetime
    # A test purchase, for which nobody paid.
    is_sandbox: bool = False


class PurchaseVerifier(ABC):
    store: ClassVar[Store]

    @abstractmethod
    async def fetch_purchase(self, transaction_id: str) -> VerifiedPurchase | None:
        """Return the Plus subscription of `transaction_id`, or None if the store knows none.

        `transaction_id` is untrusted input. Raise `StoreUnavailableError` whenever the store
        gives no definite answer.
        """
