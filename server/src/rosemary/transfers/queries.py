"""Reads offers, nominations and claims for the app."""

from uuid import UUID

from sqlalchemy import null, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.closure import RECOVERY_PERIOD
from rosemary.accounts.models import User
from rosemary.core.errors import ForbiddenError
from rosemary.core.settings import Settings
from rosemary.memorials.access import MemorialAccess
from rosemary.memorials.models import Memorial, MemorialMember
from rosemary.memorials.responses import build_memorial_summary
from rosemary.memorials.succession import (
    CLAIM_WAITING_PERIOD,
    MEMORIAL_IS_TRANSFERABLE,
    Succession,
    TransferOffer,
)
from rosemary.transfers.schemas import (
    MemberResponse,
    OwnershipResponse,
    SuccessionResponse,
    TransferKind,
    TransferListItem,
    TransferOfferResponse,
)


async def load_member(session: AsyncSession, user_id: UUID) -> MemberResponse:
    return MemberResponse.model_validate(await session.get_one(User, user_id))


async def load_ownership(session: AsyncSession, access: MemorialAccess) -> OwnershipResponse:
    if access.role is None:
        raise ForbiddenError(f"Membership of memorial {access.memorial_id} is required.")
    response = OwnershipResponse(
        owner=await load_member(session, access.owner_id), offer=None, succession=None
    )
    offer = await session.get(TransferOffer, access.memorial_id)
    if offer and access.user_id in (access.owner_id, offer.recipient_id):
        response.offer = TransferOfferResponse(
            recipient=await load_member(session, offer.recipient_id), created_at=offer.created_at
        )
    succession = await session.get(Succession, access.memorial_id)
    if succession and access.user_id in (access.owner_id, succession.successor_id):
        response.succession = SuccessionResponse(
            successor=await load_member(session, succession.successor_id),
            created_at=succession.created_at,
            claimed_at=succession.claimed_at,
            claim_completes_at=succession.claim_completes_at,
        )
    return response


async def list_transfers(
    session: AsyncSession, settings: Settings, user_id: UUID
) -> list[TransferListItem]:
    """List the claims, then offers, then nominations of which `user_id` is either party."""
    memorials = (
        select(Memorial)
        .join_from(Memorial, MemorialMember)
        .where(MemorialMember.user_id == user_id, MEMORIAL_IS_TRANSFERABLE)
        .order_by(Memorial.created_at.desc())
    )
    offers = (
        memorials.add_columns(TransferOffer.recipient_id, null())
        .join(TransferOffer, TransferOffer.memorial_id == Memorial.id)
        .where(or_(Memorial.owner_id == user_id, TransferOffer.recipient_id == user_id))
    )
    successions = (
        memorials.add_columns(Succession.successor_id, Succession.claimed_at)
        .join(Succession, Succession.memorial_id == Memorial.id)
        .where(or_(Memorial.owner_id == user_id, Succession.successor_id == user_id))
    )
    items = []
    for kind, query in (
        (TransferKind.CLAIM, successions.where(Succession.claimed_at.is_not(None))),
        (TransferKind.OFFER, offers),
        (TransferKind.NOMINATION, successions.where(Succession.claimed_at.is_(None))),
    ):
        for memorial, recipient_id, claimed_at in await session.execute(query):
            summary = build_memorial_summary(settings, memorial, user_id)
            if memorial.deleted_with_account:
                # The media of an offline memorial is not served.
                summary.photo = None
            items.append(
                TransferListItem(
                    kind=kind,
                    memorial=summary,
                    owner=await load_member(session, memorial.owner_id),
                    recipient=await load_member(session, recipient_id),
                    is_incoming=recipient_id == user_id,
                    purge_at=memorial.deleted_at + RECOVERY_PERIOD if memorial.deleted_at else None,
                    claim_completes_at=claimed_at + CLAIM_WAITING_PERIOD if claimed_at else None,
                )
            )
    return items
