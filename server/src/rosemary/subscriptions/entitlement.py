"""Decides whether a user has the Plus quota."""

from rosemary.accounts.models import PlusStatus, User
from rosemary.core.database import get_current_time


def has_plus(user: User) -> bool:
    return (
        user.plus_status in (PlusStatus.ACTIVE, PlusStatus.CANCELING)
        and user.plus_period_end is not None
        and get_current_time() < user.plus_period_end
    )
