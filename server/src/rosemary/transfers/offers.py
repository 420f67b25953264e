"""The owner offers a memorial to a member, who accepts or declines."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.rate_limits import count_attempt
from rosemary.core.tasks import enqueue_mail
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.locking import lock_memorial_row
from rosemary.memorials.models import Memorial
from rosemary.memorials.succession import MEMORIAL_IS_TRANSFERABLE, TransferOffer
from rosemary.transfers import mail
from rosemary.transfers.errors import TransferOfferNotFoundError
from rosemary.transfers.ownership import (
    TRANSFER_REQUESTS_PER_MEMBER,
    change_owner,
    load_invited_member,
    notify_transfer_change,
)


async def create_offer(
    session: AsyncSession, memorial: Memorial, owner: User, recipient_id: UUID
) -> None:
    """Offer `memorial` to `recipient_id`, replacing an offer to anyone else."""
    recipient = await load_invited_member(session, memorial, recipient_id)
    offer = await session.get(TransferOffer, memorial.id)
    if offer and offer.recipient_id == recipient_id:
        return
    await count_attempt(session, TRANSFER_REQUESTS_PER_MEMBER, (memorial.id, owner.id))
    await cancel_offer(session, memorial)
    session.add(TransferOffer(memorial_id=memorial.id, recipient_id=recipient_id))
    enqueue_mail(session, mail.build_offer_mail(memorial, owner, recipient))
    notify_transfer_change(session, memorial, recipient_id)


async def cancel_offer(session: AsyncSession, memorial: Memorial) -> None:
    if offer := await session.get(TransferOffer, memorial.id):
        await session.delete(offer)
        await session.flush()
        notify_transfer_change(session, memorial, offer.recipient_id)


async def require_offer(session: AsyncSession, memorial_id: UUID, recipient_id: UUID) -> None:
    is_offered = exists().where(
        TransferOffer.memorial_id == Memorial.id,
        TransferOffer.recipient_id == recipient_id,
        Memorial.id == memorial_id,
        MEMORIAL_IS_TRANSFERABLE,
    )
    if not await session.scalar(select(is_offered)):
        await require_permission(session, memorial_id, recipient_id, Permission.VIEW)
        raise TransferOfferNotFoundError(
            f"Memorial {memorial_id} is not offered to user {recipient_id}."
        )


async def accept_offer(session: AsyncSession, memorial_id: UUID, recipient: User) -> None:
    memorial = await lock_memorial_row(session, memorial_id)
    if memorial.owner_id == recipient.id:
        # A repeated request finds that the recipient is already the owner.
        await require_permission(session, memorial_id, recipient.id, Permission.VIEW)
        return
    await require_offer(session, memorial_id, recipient.id)
    await change_owner(session, memorial, recipient.id)


async def decline_offer(session: AsyncSession, memorial_id: UUID, recipient: User) -> None:
    memorial = await lock_memorial_row(session, memorial_id)
    await require_offer(session, memorial_id, recipient.id)
    await cancel_offer(session, memorial)
    owner = await session.get_one(User, memorial.owner_id)
    enqueue_mail(session, mail.build_offer_declined_mail(memorial, owner, recipient))
