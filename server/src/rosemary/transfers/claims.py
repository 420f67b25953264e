"""A successor's claim, which completes unless the owner declines it in the waiting period."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.core.rate_limits import count_attempt
from rosemary.core.settings import Settings
from rosemary.core.signing import create_signature
from rosemary.core.tasks import enqueue_mail
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.models import Memorial
from rosemary.memorials.succession import CLAIM_WAITING_PERIOD, MEMORIAL_IS_TRANSFERABLE, Succession
from rosemary.transfers import mail
from rosemary.transfers.errors import NotSuccessorError
from rosemary.transfers.ownership import (
    TRANSFER_REQUESTS_PER_MEMBER,
    change_owner,
    notify_transfer_change,
)

REMINDER_DELAYS = (timedelta(days=7), timedelta(days=21), timedelta(days=28))
DECLINE_SIGNATURE_PURPOSE = "decline_claim"


@dataclass(frozen=True)
class LockedSuccession:
    succession: Succession
    memorial: Memorial
    owner: User
    successor: User
    is_claimable: bool


async def lock_succession(session: AsyncSession, memorial_id: UUID) -> LockedSuccession | None:
    """Lock the memorial's row, even if it is offline, and return its succession, if any."""
    result = await session.execute(
        select(Memorial, MEMORIAL_IS_TRANSFERABLE)
        .where(Memorial.id == memorial_id)
        .with_for_update(key_share=True)
    )
    succession = await session.get(Succession, memorial_id)
    if succession is None:
        return None
    memorial, is_claimable = result.one()
    owner = await session.get_one(User, memorial.owner_id)
    successor = await session.get_one(User, succession.successor_id)
    return LockedSuccession(succession, memorial, owner, successor, is_claimable)


async def require_successor(
    session: AsyncSession, memorial_id: UUID, user_id: UUID
) -> LockedSuccession:
    locked = await lock_succession(session, memorial_id)
    if locked and locked.is_claimable and locked.successor.id == user_id:
        return locked
    await require_permission(session, memorial_id, user_id, Permission.VIEW)
    raise NotSuccessorError(f"User {user_id} is not the successor of memorial {memorial_id}.")


def get_signed_values(succession: Succession) -> tuple[object, ...]:
    """Return what a decline link signs, so that the link is valid for one claim only."""
    return succession.memorial_id, succession.successor_id, succession.claimed_at


def enqueue_claim_mail(session: AsyncSession, settings: Settings, locked: LockedSuccession) -> None:
    signed_values = get_signed_values(locked.succession)
    signature = create_signature(settings, DECLINE_SIGNATURE_PURPOSE, *signed_values)
    decline_url = f"{settings.app_origin}/claims/{locked.memorial.id}/{signature}"
    claim_mail = mail.build_claim_mail(
        locked.memorial, locked.owner, locked.successor, locked.succession, decline_url
    )
    enqueue_mail(session, claim_mail)


async def start_claim(session: AsyncSession, settings: Settings, locked: LockedSuccession) -> None:
    if locked.succession.claimed_at is not None:
        return
    memorial, successor = locked.memorial, locked.successor
    await count_attempt(session, TRANSFER_REQUESTS_PER_MEMBER, (memorial.id, successor.id))
    locked.succession.claimed_at = get_current_time()
    enqueue_claim_mail(session, settings, locked)
    notify_transfer_change(session, memorial, successor.id)


def cancel_claim(session: AsyncSession, locked: LockedSuccession) -> None:
    """End the pending claim. The nomination stays."""
    locked.succession.claimed_at = None
    locked.succession.reminder_count = 0
    notify_transfer_change(session, locked.memorial, locked.successor.id)


async def decline_claim(session: AsyncSession, memorial: Memorial) -> None:
    locked = await lock_succession(session, memorial.id)
    if locked and locked.succession.claimed_at:
        cancel_claim(session, locked)
        enqueue_mail(
            session, mail.build_claim_declined_mail(memorial, locked.owner, locked.successor)
        )


async def advance_claim(session: AsyncSession, settings: Settings, memorial_id: UUID) -> None:
    """Cancel the pending claim, complete it or remind the owner, whichever is due."""
    locked = await lock_succession(session, memorial_id)
    if locked is None or locked.succession.claimed_at is None:
        return
    elapsed_time = get_current_time() - locked.succession.claimed_at
    due_reminder_count = sum(delay <= elapsed_time for delay in REMINDER_DELAYS)

    if locked.successor.deleted_at is not None:
        cancel_claim(session, locked)
    elif not locked.is_claimable:
        cancel_claim(session, locked)
        enqueue_mail(session, mail.build_claim_cancelled_mail(locked.memorial, locked.successor))
    elif elapsed_time >= CLAIM_WAITING_PERIOD:
        await change_owner(session, locked.memorial, locked.successor.id)
    elif due_reminder_count > locked.succession.reminder_count:
        locked.succession.reminder_count = due_reminder_count
        enqueue_claim_mail(session, settings, locked)
