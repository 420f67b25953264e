"""The recovery period of a closed account, and the lock that excludes a closure."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.errors import UnauthenticatedError
from rosemary.accounts.locking import lock_user
from rosemary.accounts.models import User

# The time from the deletion of an account or a memorial to its purge.
RECOVERY_PERIOD = timedelta(days=30)


async def lock_open_account(session: AsyncSession, user: User) -> None:
    """Lock and reload `user`; raise if a closure has committed since the authentication."""
    if not await lock_user(session, User.id == user.id, User.deleted_at.is_(None)):
        raise UnauthenticatedError("The account was closed during the request.")
