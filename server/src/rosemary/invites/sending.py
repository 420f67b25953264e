"""The owner's operations on invites."""

from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.settings import Settings
from rosemary.invites.errors import (
    AlreadyInvitedError,
    AlreadyMemberError,
    InviteLimitReachedError,
    InviteNotPendingError,
    InviteRevokedError,
)
from rosemary.invites.events import notify_invite_change
from rosemary.invites.mail import send_invite_mail
from rosemary.invites.membership import grant_membership
from rosemary.invites.models import Invite, InviteStatus
from rosemary.invites.queries import lock_invite
from rosemary.invites.schemas import InviteCreate
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.memorials.models import MemberRole, MemorialMember

# The owner's list of invites is one page.
MAX_INVITE_COUNT = 1000


async def require_invite_capacity(session: AsyncSession, memorial_id: UUID) -> None:
    query = select(func.count()).where(
        Invite.memorial_id == memorial_id, Invite.status != InviteStatus.REVOKED
    )
    if (await session.execute(query)).scalar_one() >= MAX_INVITE_COUNT:
        raise InviteLimitReachedError(f"Memorial {memorial_id} has {MAX_INVITE_COUNT} invites.")


async def reject_duplicate_invite(session: AsyncSession, memorial_id: UUID, email: str) -> None:
    member_query = (
        select(MemorialMember.user_id)
        .join(User)
        .where(MemorialMember.memorial_id == memorial_id, User.email == email)
    )
    if await session.scalar(member_query):
        raise AlreadyMemberError("email belongs to a member of the memorial.", field="email")
    pending_query = select(Invite.id).filter_by(
        memorial_id=memorial_id, email=email, status=InviteStatus.PENDING
    )
    if await session.scalar(pending_query):
        raise AlreadyInvitedError("email has a pending invite to the memorial.", field="email")


async def create_invite(
    session: AsyncSession,
    settings: Settings,
    invite_id: UUID,
    memorial_id: UUID,
    owner: User,
    request: InviteCreate,
) -> Invite:
    """Store and mail an invite, or return the one that an earlier request stored as `invite_id`."""
    await lock_memorial(session, memorial_id, owner.id, Permission.MANAGE)
    if invite := await session.get(Invite, invite_id):
        return invite
    await reject_duplicate_invite(session, memorial_id, request.email)
    await require_invite_capacity(session, memorial_id)
    await session.execute(
        delete(Invite).filter_by(
            memorial_id=memorial_id, email=request.email, status=InviteStatus.REVOKED
        )
    )
    invite = Invite(id=invite_id, memorial_id=memorial_id, **dict(request))
    session.add(invite)
    await session.flush()
    await send_invite_mail(session, settings, invite, owner)
    await notify_invite_change(session, invite)
    return invite


async def lock_sent_invite(session: AsyncSession, invite_id: UUID, owner_id: UUID) -> Invite:
    invite = await lock_invite(session, Invite.id == invite_id)
    await require_permission(session, invite.memorial_id, owner_id, Permission.MANAGE)
    return invite


async def resend_invite(
    session: AsyncSession, settings: Settings, invite: Invite, owner: User
) -> None:
    if invite.status is not InviteStatus.PENDING:
        raise InviteNotPendingError(f"Invite {invite.id} is {invite.status}.")
    await send_invite_mail(session, settings, invite, owner)


async def change_invite_role(session: AsyncSession, invite: Invite, role: MemberRole) -> None:
    if invite.status is InviteStatus.REVOKED:
        raise InviteRevokedError(f"Invite {invite.id} is revoked.")
    invite.role = role
    if invite.user_id is not None:
        await grant_membership(session, invite, invite.user_id)
    await notify_invite_change(session, invite)
