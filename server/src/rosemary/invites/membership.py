"""Keeps invites and `memorial_members` consistent. Callers hold the memorial's row lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, or_
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.invites.events import notify_invite_change, notify_membership_change
from rosemary.invites.models import Invite, InviteStatus
from rosemary.memorials.models import MemberRole, MemorialMember


async def grant_membership(session: AsyncSession, invite: Invite, user_id: UUID) -> None:
    """Bind `invite` to `user_id` and give that user its role."""
    invite.status = InviteStatus.ACCEPTED
    invite.user_id = user_id
    await session.merge(
        MemorialMember(memorial_id=invite.memorial_id, user_id=user_id, role=invite.role)
    )
    notify_membership_change(session, invite.memorial_id, user_id)


async def revoke_invite(session: AsyncSession, invite: Invite) -> None:
    """End the access that `invite` gave. A nomination or transfer offer cascades from it."""
    if invite.user_id is not None:
        await session.execute(
            delete(MemorialMember).filter_by(memorial_id=invite.memorial_id, user_id=invite.user_id)
        )
        notify_membership_change(session, invite.memorial_id, invite.user_id)
    invite.status = InviteStatus.REVOKED
    invite.user_id = None
    await notify_invite_change(session, invite)


def build_recipient_filter(user: User) -> ColumnElement[bool]:
    """Match the invites that the verified `user` accepted, and the unbound ones to them."""
    return or_(
        Invite.user_id == user.id, and_(Invite.user_id.is_(None), Invite.email == user.email)
    )


async def replace_owner_invite(
    session: AsyncSession, memorial_id: UUID, former_owner: User, new_owner: User
) -> None:
    """Replace the invite of `new_owner` with an accepted editor invite for `former_owner`.

    The caller changes `Memorial.owner_id` and the roles in `memorial_members`.
    """
    await session.execute(
        delete(Invite).where(
            Invite.memorial_id == memorial_id,
            or_(build_recipient_filter(former_owner), build_recipient_filter(new_owner)),
        )
    )
    session.add(
        Invite(
            memorial_id=memorial_id,
            email=former_owner.email,
            role=MemberRole.EDITOR,
            status=InviteStatus.ACCEPTED,
            user_id=former_owner.id,
        )
    )
    await session.flush()
