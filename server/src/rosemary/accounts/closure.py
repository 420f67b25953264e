"""What other packages need to know about closed accounts. `deletion` closes them."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.errors import UnauthenticatedError
from rosemary.accounts.models import User

# The time from the deletion of an account or a memorial to its purge.
RECOVERY_PERIOD = timedelta(days=30)


async def lock_open_account(session: AsyncSession, user: User) -> None:
    """Block a closure of `user` until the transaction ends; raise if one has committed."""
    await session.refresh(user, with_for_update={"key_share": True})
    if user.deleted_at is not None:
        raise UnauthenticatedError("The account was closed during the request.")
