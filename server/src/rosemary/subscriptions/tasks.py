from datetime import timedelta

from sqlalchemy import select

from rosemary.accounts.models import PlusStatus, User
from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import JobDefinition, enqueue_job, register_job, register_periodic_job
from rosemary.core.transactions import open_transaction
from rosemary.subscriptions.entitlement import has_plus
from rosemary.subscriptions.models import Purchase
from rosemary.subscriptions.schedule import calculate_next_refresh
from rosemary.subscriptions.schemas import PurchaseReference
from rosemary.subscriptions.service import (
    build_purchase_reference,
    notify_plan_change,
    refresh_purchase,
)

REFRESH_BATCH_SIZE = 2000

REFRESH_PURCHASE_JOB = register_job(
    JobDefinition("refresh_purchase", PurchaseReference, refresh_purchase, max_attempts=3)
)


@register_periodic_job(timedelta(minutes=5))
async def refresh_due_purchases(context: AppContext) -> None:
    async with open_transaction(context) as session:
        purchases = await session.scalars(
            select(Purchase)
            .where(Purchase.next_refresh_at <= get_current_time())
            .order_by(Purchase.next_refresh_at)
            .limit(REFRESH_BATCH_SIZE)
            .with_for_update(of=Purchase, skip_locked=True)
        )
        for purchase in purchases:
            purchase.next_refresh_at = calculate_next_refresh(purchase.status, purchase.period_end)
            enqueue_job(session, REFRESH_PURCHASE_JOB, build_purchase_reference(purchase))


@register_periodic_job(timedelta(minutes=5))
async def expire_lapsed_plans(context: AppContext) -> None:
    """Store `expired` for plans that the clock has ended, and tell their connected apps."""
    async with open_transaction(context) as session:
        users = await session.scalars(
            select(User)
            .where(
                User.plus_status.in_([PlusStatus.ACTIVE, PlusStatus.CANCELING]),
                User.plus_period_end <= get_current_time(),
            )
            .with_for_update(key_share=True, skip_locked=True)
        )
        for user in users:
            if not has_plus(user):
                user.plus_status = PlusStatus.EXPIRED
                notify_plan_change(session, user.id)
