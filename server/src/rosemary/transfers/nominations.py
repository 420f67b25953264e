"""The owner names the one member who may later claim the memorial."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.rate_limits import count_attempt
from rosemary.core.tasks import enqueue_mail
from rosemary.memorials.models import Memorial
from rosemary.memorials.succession import Succession
from rosemary.transfers import mail
from rosemary.transfers.claims import decline_claim
from rosemary.transfers.ownership import (
    TRANSFER_REQUESTS_PER_MEMBER,
    load_invited_member,
    notify_transfer_change,
)


async def nominate_successor(
    session: AsyncSession, memorial: Memorial, owner: User, successor_id: UUID
) -> None:
    """Name `successor_id`, replacing the nomination and claim of anyone else."""
    successor = await load_invited_member(session, memorial, successor_id)
    succession = await session.get(Succession, memorial.id)
    if succession and succession.successor_id == successor_id:
        return
    await count_attempt(session, TRANSFER_REQUESTS_PER_MEMBER, (memorial.id, owner.id))
    await remove_successor(session, memorial)
    session.add(Succession(memorial_id=memorial.id, successor_id=successor_id))
    enqueue_mail(session, mail.build_nomination_mail(memorial, owner, successor))
    notify_transfer_change(session, memorial, successor_id)


async def remove_successor(session: AsyncSession, memorial: Memorial) -> None:
    if succession := await session.get(Succession, memorial.id):
        await decline_claim(session, memorial)
        await session.delete(succession)
        await session.flush()
        notify_transfer_change(session, memorial, succession.successor_id)
