"""Decides whether a user has the Plus quota, from the user's row and the clock alone."""

from datetime import timedelta

from rosemary.accounts.models import PlusStatus, User
from rosemary.core.database import get_current_time

# The store's answer after the period end either extends or expires a plan. A plan that is still
# `active` past its period end is therefore one for which the store has not been reached.
STORE_OUTAGE_GRACE_PERIOD = timedelta(days=3)


def get_effective_status(user: User) -> PlusStatus:
    """Return `user.plus_status`, or `EXPIRED` if its period has ended since it was stored."""
    if user.plus_status not in (PlusStatus.ACTIVE, PlusStatus.CANCELING):
        return user.plus_status
    is_active = user.plus_status is PlusStatus.ACTIVE
    grace_period = STORE_OUTAGE_GRACE_PERIOD if is_active else timedelta()
    if user.plus_period_end is None or get_current_time() >= user.plus_period_end + grace_period:
        return PlusStatus.EXPIRED
    return user.plus_status


def has_plus(user: User) -> bool:
    return get_effective_status(user) in (PlusStatus.ACTIVE, PlusStatus.CANCELING)
