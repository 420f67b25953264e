"""Deletes memorials recoverably, and restores them."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import RECOVERY_PERIOD, lock_open_account
from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.core.events import LiveEvent, enqueue_user_events
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail
from rosemary.deletion.mail import build_buyer_notice
from rosemary.deletion.schemas import DeletedMemorial, MemorialDeletionPreview
from rosemary.invites.events import notify_membership_change
from rosemary.memorials.access import Permission, lock_memorial
from rosemary.memorials.members import list_member_ids
from rosemary.memorials.models import Memorial
from rosemary.memorials.responses import build_memorial_summary
from rosemary.memorials.schemas import MemorialIdentity
from rosemary.memorials.succession import Succession, TransferOffer
from rosemary.memorials.versions import increment_content_version
from rosemary.orders.memorial_orders import (
    cancel_memorial_orders,
    count_memorial_plaques,
    list_memorial_buyers,
)

# Each deletion mails other people, so deleting and restoring cannot be repeated without limit.
DELETIONS_PER_RESOURCE = RateLimit("deletions", 10, timedelta(days=1))


async def find_successor(session: AsyncSession, memorial_id: UUID) -> User | None:
    successors = await session.scalars(
        select(User)
        .join(Succession, Succession.successor_id == User.id)
        .where(Succession.memorial_id == memorial_id, User.deleted_at.is_(None))
    )
    return successors.one_or_none()


async def find_offer_recipient(session: AsyncSession, memorial_id: UUID) -> User | None:
    recipients = await session.scalars(
        select(User)
        .join(TransferOffer, TransferOffer.recipient_id == User.id)
        .where(TransferOffer.memorial_id == memorial_id, User.deleted_at.is_(None))
    )
    return recipients.one_or_none()


async def build_memorial_preview(
    session: AsyncSession, settings: Settings, memorial: Memorial
) -> MemorialDeletionPreview:
    successor = await find_successor(session, memorial.id)
    recipient = await find_offer_recipient(session, memorial.id)
    return MemorialDeletionPreview(
        **dict(build_memorial_summary(settings, memorial, memorial.owner_id)),
        plaque_count=await count_memorial_plaques(session, memorial.id),
        successor_name=successor.display_name if successor else None,
        offer_recipient_name=recipient.display_name if recipient else None,
    )


async def notify_availability_change(session: AsyncSession, memorial_id: UUID) -> None:
    await increment_content_version(session, memorial_id)
    member_ids = await list_member_ids(session, memorial_id)
    notify_membership_change(session, memorial_id, *member_ids)
    enqueue_user_events(session, member_ids, LiveEvent(resource="cart"))


async def mark_memorial_deleted(
    session: AsyncSession, settings: Settings, memorial: Memorial, deleted_at: datetime
) -> None:
    """Make `memorial` unavailable, and notify its plaques' buyers. The caller holds its lock."""
    memorial.deleted_at = deleted_at
    await notify_availability_change(session, memorial.id)
    # A cancellation sends its own mail and removes its buyer from the list below.
    await cancel_memorial_orders(session, settings, memorial.id)
    for buyer in await list_memorial_buyers(session, memorial.id):
        if buyer.id != memorial.owner_id and buyer.deleted_at is None:
            enqueue_mail(session, build_buyer_notice(buyer, memorial, deleted_at + RECOVERY_PERIOD))


async def mark_memorial_restored(session: AsyncSession, memorial: Memorial) -> None:
    memorial.clear_deletion()
    await notify_availability_change(session, memorial.id)


async def delete_memorial(
    session: AsyncSession, settings: Settings, memorial_id: UUID, user_id: UUID
) -> None:
    memorial = await lock_memorial(session, memorial_id, user_id, Permission.MANAGE)
    await count_attempt(session, DELETIONS_PER_RESOURCE, memorial_id)
    await mark_memorial_deleted(session, settings, memorial, get_current_time())


async def restore_memorial(session: AsyncSession, memorial_id: UUID, user: User) -> Memorial:
    await lock_open_account(session, user)
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.RESTORE)
    if memorial.deleted_at is not None:
        await mark_memorial_restored(session, memorial)
    return memorial


async def list_deleted_memorials(session: AsyncSession, owner_id: UUID) -> list[DeletedMemorial]:
    rows = await session.execute(
        select(Memorial, Memorial.deleted_at + RECOVERY_PERIOD)
        .where(
            Memorial.owner_id == owner_id,
            Memorial.deleted_at.is_not(None),
            Memorial.taken_down_at.is_(None),
        )
        .order_by(Memorial.deleted_at.desc())
    )
    return [
        DeletedMemorial(
            **dict(MemorialIdentity.model_validate(memorial)),
            photo=None,
            deleted_at=memorial.deleted_at,
            purge_at=purge_at,
        )
        for memorial, purge_at in rows
    ]
