"""Records what the stores report and derives each user's plan from it."""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.locking import lock_users
from rosemary.accounts.models import PlusStatus, User
from rosemary.core.context import AppContext
from rosemary.core.database import acquire_advisory_lock, get_current_time
from rosemary.core.errors import ApiError
from rosemary.core.events import LiveEvent, build_user_topic, enqueue_event
from rosemary.core.settings import Settings
from rosemary.core.transactions import open_transaction
from rosemary.subscriptions.errors import (
    PurchaseInvalidError,
    SandboxPurchaseRefusedError,
    StoreNotSupportedError,
)
from rosemary.subscriptions.models import Purchase
from rosemary.subscriptions.schedule import calculate_next_refresh
from rosemary.subscriptions.schemas import PurchaseReference
from rosemary.subscriptions.verifier import PurchaseVerifier, Store, VerifiedPurchase

logger = logging.getLogger(__name__)


def build_purchase_reference(purchase: Purchase) -> PurchaseReference:
    return PurchaseReference(store=purchase.store, transaction_id=purchase.original_transaction_id)


def get_verifier(context: AppContext, store: Store) -> PurchaseVerifier:
    for verifier in context.services.list_implementations(PurchaseVerifier):
        if verifier.store is store:
            return verifier
    raise StoreNotSupportedError(f"No verifier is configured for store {store}.", field="store")


async def verify_purchase(
    context: AppContext, reference: PurchaseReference, caller_id: UUID | None
) -> UUID | None:
    """Ask the store about `reference`, record the answer, and return the owning user's id.

    The caller must hold no database connection, because the store can be slow.
    """
    verifier = get_verifier(context, reference.store)
    verified_at = get_current_time()
    verified = await verifier.fetch_purchase(reference.transaction_id)
    if verified is None:
        raise PurchaseInvalidError(
            f"Store {reference.store} has no Plus subscription for transactionId.",
            field="transactionId",
        )
    async with open_transaction(context) as session:
        owner_id = await record_purchase(session, reference.store, verified, verified_at, caller_id)
        if owner_id and verified.is_sandbox:
            # A refusal rolls the transaction back.
            require_sandbox_tester(context.settings, await session.get_one(User, owner_id))
        return owner_id


def require_sandbox_tester(settings: Settings, user: User) -> None:
    if not (user.email_verified and user.email in settings.sandbox_tester_emails):
        raise SandboxPurchaseRefusedError(f"User {user.id} is not in SANDBOX_TESTER_EMAILS.")


async def refresh_purchase(context: AppContext, reference: PurchaseReference) -> None:
    """Update a known purchase. Without an answer from the store, its stored state stands."""
    try:
        await verify_purchase(context, reference, caller_id=None)
    except ApiError as error:
        logger.warning("A purchase was not refreshed: %s", error)


async def record_purchase(
    session: AsyncSession,
    store: Store,
    verified: VerifiedPurchase,
    verified_at: datetime,
    caller_id: UUID | None,
) -> UUID | None:
    transaction_id = verified.original_transaction_id
    await acquire_advisory_lock(session, f"purchase:{store}:{transaction_id}")
    purchase = await session.get(Purchase, (store, transaction_id))
    previous_owner_id = purchase.user_id if purchase else None
    is_stale = purchase is not None and purchase.verified_at > verified_at

    # In order of precedence. The caller takes over only from a deleted account: a purchase that
    # never named an account could otherwise be claimed by guessing its transaction id.
    candidate_ids = [verified.account_token, previous_owner_id]
    if any(candidate_ids):
        candidate_ids.append(caller_id)
    owner_id = await find_first_open_account(session, candidate_ids) or previous_owner_id
    if owner_id is None:
        return None

    users = await lock_users(session, User.id.in_([previous_owner_id, owner_id]))
    purchase = purchase or Purchase(store=store, original_transaction_id=transaction_id)
    purchase.user_id = owner_id
    if not is_stale:
        purchase.status = verified.status
        purchase.period_end = verified.period_end
        purchase.verified_at = verified_at
        purchase.next_refresh_at = calculate_next_refresh(verified.status, verified.period_end)
    session.add(purchase)
    # `billing_customer_id` is unique, so the previous owner must release it first.
    for user in sorted(users, key=lambda user: user.id == owner_id):
        await recalculate_plan(session, user)
    return owner_id


async def find_first_open_account(
    session: AsyncSession, user_ids: list[UUID | None]
) -> UUID | None:
    open_ids = set(
        await session.scalars(
            select(User.id).where(User.id.in_(user_ids), User.deleted_at.is_(None))
        )
    )
    return next((user_id for user_id in user_ids if user_id in open_ids), None)


async def recalculate_plan(session: AsyncSession, user: User) -> None:
    """Copy the purchase that lasts longest to the locked `user`."""
    purchase = await session.scalar(
        select(Purchase)
        .where(Purchase.user_id == user.id)
        .order_by(Purchase.status == PlusStatus.EXPIRED, Purchase.period_end.desc())
        .limit(1)
    )
    user.plus_status = purchase.status if purchase else PlusStatus.NONE
    user.plus_period_end = purchase.period_end if purchase else None
    user.billing_customer_id = (
        f"{purchase.store}:{purchase.original_transaction_id}" if purchase else None
    )
    if session.is_modified(user):
        notify_plan_change(session, user.id)
    await session.flush()


def notify_plan_change(session: AsyncSession, user_id: UUID) -> None:
    for resource in ("plan", "me"):
        enqueue_event(session, build_user_topic(user_id), LiveEvent(resource=resource))
