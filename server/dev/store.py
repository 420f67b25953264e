"""A stand-in for the App Store, and the routes through which the app's `FakeBilling` drives it.

Each purchase is one JSON file, so the API and the worker see the same state.
"""

import secrets
from datetime import datetime, timedelta
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query

from rosemary.accounts.models import PlusStatus
from rosemary.core.context import Context
from rosemary.core.database import get_current_time
from rosemary.core.errors import NotFoundError
from rosemary.core.schemas import ApiModel
from rosemary.core.settings import Settings
from rosemary.subscriptions.verifier import PurchaseVerifier, Store, VerifiedPurchase

router = APIRouter(prefix="/dev/store", include_in_schema=False)

BILLING_PERIOD = timedelta(days=30)
PurchaseState = Literal["active", "canceling", "expired"]


class FakePurchaseCreate(ApiModel):
    account_token: UUID


class FakePurchaseUpdate(ApiModel):
    state: PurchaseState


class FakePurchase(ApiModel):
    transaction_id: str
    account_token: UUID
    state: PurchaseState
    period_end: datetime

    def apply_elapsed_time(self) -> None:
        """Renew an active purchase, or expire a cancelled one, whose period has ended."""
        while self.state == "active" and self.period_end <= get_current_time():
            self.period_end += BILLING_PERIOD
        if self.period_end <= get_current_time():
            self.state = "expired"


class FakeStore(PurchaseVerifier):
    store = Store.APP_STORE

    def __init__(self, settings: Settings) -> None:
        self.directory = settings.media_directory.parent / "store"

    def list_purchases(self) -> list[FakePurchase]:
        """Return every purchase, latest period end first."""
        paths = self.directory.glob("*.json")
        purchases = [FakePurchase.model_validate_json(path.read_bytes()) for path in paths]
        for purchase in purchases:
            purchase.apply_elapsed_time()
        return sorted(purchases, key=lambda purchase: purchase.period_end, reverse=True)

    def find_purchase(self, transaction_id: str) -> FakePurchase | None:
        purchases = self.list_purchases()
        return next((item for item in purchases if item.transaction_id == transaction_id), None)

    def save_purchase(self, purchase: FakePurchase) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        temporary_path = self.directory / f"{secrets.token_hex()}.tmp"
        temporary_path.write_text(purchase.model_dump_json())
        temporary_path.replace(self.directory / f"{purchase.transaction_id}.json")

    async def fetch_purchase(self, transaction_id: str) -> VerifiedPurchase | None:
        purchase = self.find_purchase(transaction_id)
        if purchase is None:
            return None
        return VerifiedPurchase(
            transaction_id, purchase.account_token, PlusStatus(purchase.state), purchase.period_end
        )


@router.post("/purchases", status_code=201)
def create_fake_purchase(body: FakePurchaseCreate, context: Context) -> FakePurchase:
    purchase = FakePurchase(
        transaction_id=str(secrets.randbits(60)),
        account_token=body.account_token,
        state="active",
        period_end=get_current_time() + BILLING_PERIOD,
    )
    FakeStore(context.settings).save_purchase(purchase)
    return purchase


@router.get("/purchases")
def list_fake_purchases(
    account_token: Annotated[UUID, Query(alias="accountToken")], context: Context
) -> list[FakePurchase]:
    purchases = FakeStore(context.settings).list_purchases()
    return [purchase for purchase in purchases if purchase.account_token == account_token]


@router.patch("/purchases/{transaction_id}")
def update_fake_purchase(
    transaction_id: str, body: FakePurchaseUpdate, context: Context
) -> FakePurchase:
    store = FakeStore(context.settings)
    purchase = store.find_purchase(transaction_id)
    if purchase is None:
        raise NotFoundError(f"Purchase {transaction_id!r} does not exist.")
    if body.state == "expired":
        purchase.period_end = min(purchase.period_end, get_current_time())
    elif purchase.state == "expired":
        purchase.period_end = get_current_time() + BILLING_PERIOD
    purchase.state = body.state
    store.save_purchase(purchase)
    return purchase
