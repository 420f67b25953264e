"""The live events that follow a change to an invite or a membership."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.events import LiveEvent, build_user_topic, enqueue_event, enqueue_user_events
from rosemary.invites.models import Invite
from rosemary.memorials.models import Memorial


async def notify_invite_change(session: AsyncSession, invite: Invite) -> None:
    """Refresh the owner's invites and transfers, and the recipient's pending invites."""
    memorial = await session.get_one(Memorial, invite.memorial_id)
    owner_topic = build_user_topic(memorial.owner_id)
    enqueue_event(session, owner_topic, LiveEvent(resource="memorial", id=memorial.id))
    enqueue_event(session, owner_topic, LiveEvent(resource="transfers"))
    recipient_query = select(User.id).where(User.email == invite.email, User.email_verified)
    if recipient_id := await session.scalar(recipient_query):
        enqueue_event(session, build_user_topic(recipient_id), LiveEvent(resource="invites"))


def notify_membership_change(session: AsyncSession, memorial_id: UUID, *user_ids: UUID) -> None:
    """Refresh everything of `user_ids` that depends on their role in the memorial."""
    enqueue_user_events(
        session,
        user_ids,
        LiveEvent(resource="memorial", id=memorial_id),
        LiveEvent(resource="memorials"),
        LiveEvent(resource="transfers"),
    )
