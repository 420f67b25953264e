"""Locks email addresses and users. docs/architecture.md defines the order of all locks."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import acquire_advisory_lock


async def lock_email(session: AsyncSession, email: str) -> None:
    """Keep other transactions from assigning `email` to a user."""
    await acquire_advisory_lock(session, f"email:{email}")


async def lock_users(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[User]:
    """Lock the users that meet `conditions`, in id order, and return their current state."""
    query = select(User).where(*conditions).order_by(User.id).with_for_update(key_share=True)
    return (await session.scalars(query.execution_options(populate_existing=True))).all()


async def lock_user(session: AsyncSession, *conditions: ColumnElement[bool]) -> User | None:
    return next(iter(await lock_users(session, *conditions)), None)


async def lock_user_by_email(session: AsyncSession, email: str) -> User | None:
    """Lock `email`, even if no user has it, and then its user."""
    await lock_email(session, email)
    return await lock_user(session, User.email == email)
