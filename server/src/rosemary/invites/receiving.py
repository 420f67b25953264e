"""The recipient's operations on invites."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.invites.errors import (
    AlreadyMemberError,
    InviteEmailMismatchError,
    InviteRevokedError,
    OwnerCannotLeaveError,
)
from rosemary.invites.events import notify_invite_change
from rosemary.invites.membership import grant_membership, revoke_invite
from rosemary.invites.models import Invite, InviteStatus
from rosemary.invites.queries import build_token_filter, lock_invite
from rosemary.invites.successor_loss import enqueue_successor_loss_mail
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.memorials.models import Memorial
from rosemary.memorials.succession import Succession


async def lock_received_invite(session: AsyncSession, token: str, user: User) -> Invite:
    """Return the invite of `token` if its recipient is `user`, whose address must be verified."""
    invite = await lock_invite(session, build_token_filter(token))
    if invite.status is InviteStatus.REVOKED:
        raise InviteRevokedError(f"Invite {invite.id} is revoked.")
    is_recipient = invite.user_id == user.id if invite.user_id else invite.email == user.email
    if not is_recipient:
        raise InviteEmailMismatchError(
            f"Invite {invite.id} is not addressed to user {user.id}.",
            details={"maskedEmail": invite.masked_email},
        )
    return invite


async def accept_invite(session: AsyncSession, token: str, user: User) -> Invite:
    invite = await lock_received_invite(session, token, user)
    if invite.status is InviteStatus.PENDING:
        # A member who changed their email address can hold a second invite.
        memorial = await session.get_one(Memorial, invite.memorial_id)
        if memorial.owner_id == user.id:
            raise AlreadyMemberError(f"User {user.id} owns memorial {memorial.id}.")
        await session.execute(delete(Invite).filter_by(memorial_id=memorial.id, user_id=user.id))
        await grant_membership(session, invite, user.id)
        await notify_invite_change(session, invite)
    # Raises for a removed memorial, which rolls the acceptance back.
    await require_permission(session, invite.memorial_id, user.id, Permission.VIEW)
    return invite


async def revoke_own_invite(session: AsyncSession, invite: Invite) -> None:
    await enqueue_successor_loss_mail(
        session,
        Succession.memorial_id == invite.memorial_id,
        Succession.successor_id == invite.user_id,
    )
    await revoke_invite(session, invite)


async def decline_invite(session: AsyncSession, token: str, user: User) -> None:
    await revoke_own_invite(session, await lock_received_invite(session, token, user))


async def leave_memorial(session: AsyncSession, memorial_id: UUID, user_id: UUID) -> None:
    memorial = await lock_memorial(session, memorial_id, user_id, Permission.VIEW)
    if memorial.owner_id == user_id:
        raise OwnerCannotLeaveError(f"User {user_id} owns memorial {memorial_id}.")
    query = select(Invite).filter_by(memorial_id=memorial_id, user_id=user_id)
    if invite := await session.scalar(query):
        await revoke_own_invite(session, invite)
