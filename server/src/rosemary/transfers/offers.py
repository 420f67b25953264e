"""The owner offers a memorial to a member, who accepts or declines."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.rate_limits import count_attempt
from rosemary.core.tasks import enqueue_mail
from rosemary.memorials.models import Memorial
from rosemary.transfers import mail
from rosemary.transfers.errors import TransferOfferNotFoundError
from rosemary.transfers.models import TransferOffer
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


async def require_offer(session: AsyncSession, memorial: Memorial, recipient: User) -> None:
    offer = await session.get(TransferOffer, memorial.id)
    if offer is None or offer.recipient_id != recipient.id:
        raise TransferOfferNotFoundError(
            f"Memorial {memorial.id} is not offered to user {recipient.id}."
        )


async def accept_offer(session: AsyncSession, memorial: Memorial, recipient: User) -> None:
    # A repeated request finds that the recipient is already the owner.
    if memorial.owner_id != recipient.id:
        await require_offer(session, memorial, recipient)
        await change_owner(session, memorial, recipient.id)


async def decline_offer(session: AsyncSession, memorial: Memorial, recipient: User) -> None:
    await require_offer(session, memorial, recipient)
    await cancel_offer(session, memorial)
    owner = await session.get_one(User, memorial.owner_id)
    enqueue_mail(session, mail.build_offer_declined_mail(memorial, owner, recipient))
