import re
from uuid import UUID

from sqlalchemy import ColumnElement, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.invites.errors import InviteNotFoundError
from rosemary.invites.models import Invite, InviteStatus
from rosemary.invites.schemas import InviteResponse, ReceivedInviteResponse, SentInviteResponse
from rosemary.memorials.locking import lock_memorial_row
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial

TOKEN_PATTERN = re.compile(r"\W*([0-9a-f]+)\W*")


def build_token_filter(token: str) -> ColumnElement[bool]:
    """Match `token`, ignoring case and the spaces or punctuation that were copied with it."""
    match = TOKEN_PATTERN.fullmatch(token.lower())
    return Invite.token == match[1] if match else false()


async def lock_invite(session: AsyncSession, condition: ColumnElement[bool]) -> Invite:
    """Lock the memorial of the invite that matches `condition`, and return the invite."""
    invite = None
    if memorial_id := await session.scalar(select(Invite.memorial_id).where(condition)):
        await lock_memorial_row(session, memorial_id)
        invite = await session.scalar(select(Invite).where(condition))
    if invite is None:
        raise InviteNotFoundError("No invite has this id or token.")
    return invite


async def list_sent_invites(session: AsyncSession, memorial_id: UUID) -> list[SentInviteResponse]:
    rows = await session.execute(
        select(Invite, User.display_name)
        .outerjoin(User)
        .where(Invite.memorial_id == memorial_id)
        .order_by(Invite.created_at.desc())
    )
    return [
        SentInviteResponse(**dict(InviteResponse.model_validate(invite)), display_name=display_name)
        for invite, display_name in rows
    ]


async def list_received_invites(session: AsyncSession, user: User) -> list[ReceivedInviteResponse]:
    """Return the pending invites to the address of `user`, which must be verified."""
    rows = await session.execute(
        select(Invite, Memorial.full_name, User.display_name)
        .join(Memorial, Memorial.id == Invite.memorial_id)
        .join(User, User.id == Memorial.owner_id)
        .where(
            Invite.email == user.email,
            Invite.status == InviteStatus.PENDING,
            Memorial.owner_id != user.id,
            MEMORIAL_IS_AVAILABLE,
        )
        .order_by(Invite.created_at.desc())
    )
    return [
        ReceivedInviteResponse(
            **dict(InviteResponse.model_validate(invite)),
            memorial_name=memorial_name,
            inviter_name=inviter_name,
        )
        for invite, memorial_name, inviter_name in rows
    ]
