"""Closes accounts recoverably, and restores them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import RECOVERY_PERIOD
from rosemary.accounts.models import User
from rosemary.accounts.tokens import revoke_all_tokens
from rosemary.comments.closure import recalculate_commented_memorials
from rosemary.core.database import get_current_time
from rosemary.core.rate_limits import count_attempt
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail
from rosemary.deletion.locking import lock_open_orders, lock_related_memorials
from rosemary.deletion.mail import build_closure_confirmation
from rosemary.deletion.memorials import (
    DELETIONS_PER_RESOURCE,
    build_memorial_preview,
    mark_memorial_deleted,
    mark_memorial_restored,
)
from rosemary.deletion.schemas import AccountDeletionPreview
from rosemary.deletion.transfer_notices import enqueue_transfer_notices
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial
from rosemary.subscriptions.entitlement import get_effective_status


async def list_owned_memorials(
    session: AsyncSession, owner_id: UUID, condition: ColumnElement[bool]
) -> Sequence[Memorial]:
    query = select(Memorial).where(Memorial.owner_id == owner_id, condition)
    return (await session.scalars(query.order_by(Memorial.created_at.desc()))).all()


async def build_account_preview(
    session: AsyncSession, settings: Settings, user: User
) -> AccountDeletionPreview:
    memorials = await list_owned_memorials(session, user.id, MEMORIAL_IS_AVAILABLE)
    return AccountDeletionPreview(
        memorials=[
            await build_memorial_preview(session, settings, memorial) for memorial in memorials
        ],
        plus_status=get_effective_status(user),
    )


async def delete_owned_memorials(
    session: AsyncSession, settings: Settings, owner_id: UUID, deleted_at: datetime
) -> None:
    """Start the recovery period of each locked memorial of `owner_id` that is not yet deleted."""
    purge_at = deleted_at + RECOVERY_PERIOD
    memorials = await list_owned_memorials(session, owner_id, Memorial.deleted_at.is_(None))
    await lock_open_orders(session, memorials)
    for memorial in memorials:
        memorial.deleted_with_account = True
        await mark_memorial_deleted(session, settings, memorial, deleted_at)
        await enqueue_transfer_notices(session, memorial, purge_at)


async def close_account(session: AsyncSession, settings: Settings, user: User) -> datetime:
    """Close the account of the locked `user` and return the time of its purge."""
    await lock_related_memorials(session, user.id)
    await count_attempt(session, DELETIONS_PER_RESOURCE, user.id)
    user.deleted_at = get_current_time()
    user.pending_email = None
    purge_at = user.deleted_at + RECOVERY_PERIOD
    await revoke_all_tokens(session, user)
    await recalculate_commented_memorials(session, user.id)
    await delete_owned_memorials(session, settings, user.id, user.deleted_at)
    if user.email_verified:
        enqueue_mail(session, build_closure_confirmation(user, purge_at))
    return purge_at


async def restore_account(session: AsyncSession, user: User) -> None:
    """Reopen the account of the locked `user`, if it is closed."""
    if user.deleted_at is None:
        return
    await lock_related_memorials(session, user.id)
    user.clear_deletion()
    await revoke_all_tokens(session, user)
    await recalculate_commented_memorials(session, user.id)
    is_restorable = Memorial.deleted_with_account.is_(True)
    for memorial in await list_owned_memorials(session, user.id, is_restorable):
        await mark_memorial_restored(session, memorial)
