"""Invites between the test logins."""

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.invites.membership import grant_membership
from rosemary.invites.models import Invite
from rosemary.memorials.models import MemberRole, Memorial


async def seed_invites(
    session: AsyncSession, users: dict[str, User], memorials: dict[str, Memorial]
) -> None:
    recipient = users["margaret"]
    for memorial_key in ("ines", "tobias"):
        invite = Invite(
            memorial_id=memorials[memorial_key].id,
            email=recipient.email,
            role=MemberRole.VIEWER,
            last_sent_at=get_current_time(),
        )
        session.add(invite)
        await grant_membership(session, invite, recipient.id)
