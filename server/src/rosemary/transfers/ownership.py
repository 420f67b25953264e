"""Changes a memorial's owner, for offers and claims. Callers hold the memorial's row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.events import LiveEvent, build_user_topic, enqueue_event
from rosemary.core.rate_limits import RateLimit
from rosemary.core.tasks import enqueue_mail
from rosemary.invites.events import notify_membership_change
from rosemary.invites.membership import replace_owner_invite
from rosemary.memorials.members import list_member_ids
from rosemary.memorials.models import MemberRole, Memorial, MemorialMember
from rosemary.memorials.succession import Succession, TransferOffer
from rosemary.memorials.versions import increment_content_version
from rosemary.transfers import mail
from rosemary.transfers.errors import RecipientNotMemberError

# Each offer, nomination and claim sends a mail.
TRANSFER_REQUESTS_PER_MEMBER = RateLimit("transfer_requests", 10, timedelta(days=1))


def notify_transfer_change(session: AsyncSession, memorial: Memorial, recipient_id: UUID) -> None:
    for user_id in (memorial.owner_id, recipient_id):
        topic = build_user_topic(user_id)
        enqueue_event(session, topic, LiveEvent(resource="transfers"))
        enqueue_event(session, topic, LiveEvent(resource="memorial", id=memorial.id))


async def load_invited_member(session: AsyncSession, memorial: Memorial, user_id: UUID) -> User:
    """Return the user. Their account stays open, because a closure also locks `memorial`."""
    user = await session.scalar(
        select(User)
        .join(MemorialMember)
        .where(
            MemorialMember.memorial_id == memorial.id,
            MemorialMember.role != MemberRole.OWNER,
            User.id == user_id,
            User.deleted_at.is_(None),
        )
    )
    if user is None:
        raise RecipientNotMemberError(
            f"User {user_id} is not an invited member of memorial {memorial.id}.", field="userId"
        )
    return user


async def change_owner(session: AsyncSession, memorial: Memorial, new_owner_id: UUID) -> None:
    """Make `new_owner_id` the owner and the former owner an editor."""
    new_owner = await load_invited_member(session, memorial, new_owner_id)
    former_owner = await session.get_one(User, memorial.owner_id)

    await session.execute(delete(TransferOffer).filter_by(memorial_id=memorial.id))
    await session.execute(delete(Succession).filter_by(memorial_id=memorial.id))
    # The rows are replaced, not updated, so that the former owner's export links cascade.
    for user, role in ((former_owner, MemberRole.EDITOR), (new_owner, MemberRole.OWNER)):
        await session.execute(
            delete(MemorialMember).filter_by(memorial_id=memorial.id, user_id=user.id)
        )
        session.add(MemorialMember(memorial_id=memorial.id, user_id=user.id, role=role))
    memorial.owner_id = new_owner.id
    # The memorial is offline if the former owner closed their account.
    memorial.clear_deletion()
    await replace_owner_invite(session, memorial.id, former_owner, new_owner)
    await increment_content_version(session, memorial.id)

    notify_membership_change(session, memorial.id, *await list_member_ids(session, memorial.id))
    enqueue_mail(session, mail.build_former_owner_mail(memorial, former_owner, new_owner))
    enqueue_mail(session, mail.build_new_owner_mail(memorial, new_owner))
