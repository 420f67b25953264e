"""Decides when the server next asks the store about a purchase."""

from datetime import datetime, timedelta

from rosemary.accounts.models import PlusStatus
from rosemary.core.database import get_current_time
from rosemary.subscriptions.entitlement import STORE_OUTAGE_GRACE_PERIOD

DAILY_INTERVAL = timedelta(days=1)
PERIOD_END_INTERVAL = timedelta(minutes=15)
PERIOD_END_LEAD_TIME = timedelta(hours=1)
# A store keeps retrying a failed renewal, so an expired purchase can become active again.
BILLING_RETRY_PERIOD = timedelta(days=60)


def calculate_next_refresh(status: PlusStatus, period_end: datetime) -> datetime | None:
    now = get_current_time()
    if now > period_end + BILLING_RETRY_PERIOD:
        return None
    if status is PlusStatus.EXPIRED or now > period_end + STORE_OUTAGE_GRACE_PERIOD:
        return now + DAILY_INTERVAL
    refresh_near_period_end = max(period_end - PERIOD_END_LEAD_TIME, now + PERIOD_END_INTERVAL)
    return min(now + DAILY_INTERVAL, refresh_near_period_end)
