"""Mails the members who can still prevent the purge of a closed account's memorial."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.tasks import enqueue_mail
from rosemary.deletion.mail import build_offer_recipient_notice, build_successor_notice
from rosemary.deletion.memorials import find_offer_recipient, find_successor
from rosemary.memorials.models import Memorial
from rosemary.memorials.succession import Succession


async def enqueue_transfer_notices(
    session: AsyncSession, memorial: Memorial, purge_at: datetime
) -> None:
    """Mail the recipient of an open offer, and a successor who has not yet claimed."""
    if memorial.taken_down_at is not None:
        return
    recipient = await find_offer_recipient(session, memorial.id)
    if recipient:
        enqueue_mail(session, build_offer_recipient_notice(recipient, memorial, purge_at))
    successor = await find_successor(session, memorial.id)
    if successor and successor is not recipient:
        succession = await session.get_one(Succession, memorial.id)
        if succession.claimed_at is None:
            enqueue_mail(session, build_successor_notice(successor, memorial, purge_at))
