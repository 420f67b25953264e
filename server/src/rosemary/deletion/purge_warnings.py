"""Mails one warning for each deletion, a week before its purge."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import TypeVar

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import RECOVERY_PERIOD
from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.core.tasks import enqueue_mail
from rosemary.deletion.mail import build_account_purge_warning, build_memorial_purge_warning
from rosemary.deletion.transfer_notices import enqueue_transfer_notices
from rosemary.memorials.models import Memorial

WARNING_PERIOD = timedelta(days=7)

DeletableT = TypeVar("DeletableT", Memorial, User)


async def claim_due_warnings(
    session: AsyncSession, model: type[DeletableT]
) -> Sequence[tuple[DeletableT, datetime]]:
    """Mark the rows of `model` whose warning is due, and return each with its purge time."""
    now = get_current_time()
    expired_before = now - RECOVERY_PERIOD
    due_ids = (
        select(model.id)
        .where(
            model.deleted_at.between(expired_before, expired_before + WARNING_PERIOD),
            model.purge_warning_sent_at.is_(None),
        )
        .with_for_update(key_share=True, skip_locked=True)
    )
    rows = await session.scalars(
        update(model)
        .where(model.id.in_(due_ids))
        .values(purge_warning_sent_at=now)
        .returning(model)
    )
    return [(row, row.deleted_at + RECOVERY_PERIOD) for row in rows if row.deleted_at]


async def enqueue_memorial_warnings(session: AsyncSession) -> None:
    for memorial, purge_at in await claim_due_warnings(session, Memorial):
        if memorial.deleted_with_account:
            await enqueue_transfer_notices(session, memorial, purge_at)
        elif memorial.taken_down_at is None:
            owner = await session.get_one(User, memorial.owner_id)
            enqueue_mail(session, build_memorial_purge_warning(owner, memorial, purge_at))


async def enqueue_account_warnings(session: AsyncSession) -> None:
    for user, purge_at in await claim_due_warnings(session, User):
        if user.email_verified:
            enqueue_mail(session, build_account_purge_warning(user, purge_at))
