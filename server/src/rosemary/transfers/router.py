from uuid import UUID

from fastapi import APIRouter

from rosemary.accounts.dependencies import CurrentUser, VerifiedUser
from rosemary.core.context import Context
from rosemary.core.pagination import Page
from rosemary.core.transactions import DatabaseSession
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.transfers import claim_page, claims, nominations, offers, queries
from rosemary.transfers.schemas import OwnershipResponse, RecipientRequest, TransferListItem

router = APIRouter(tags=["transfers"])
router.include_router(claim_page.router)


@router.get("/transfers")
async def list_transfers(
    user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[TransferListItem]:
    """List the claims, offers and nominations that the caller made or received."""
    items = await queries.list_transfers(session, context.settings, user.id)
    return Page(items=items, next_cursor=None)


@router.get("/memorials/{memorial_id}/ownership")
async def get_ownership(
    memorial_id: UUID, user: CurrentUser, session: DatabaseSession
) -> OwnershipResponse:
    access = await require_permission(session, memorial_id, user.id, Permission.VIEW)
    return await queries.load_ownership(session, access)


@router.put("/memorials/{memorial_id}/transfer-offer", status_code=204)
async def create_transfer_offer(
    memorial_id: UUID, body: RecipientRequest, user: VerifiedUser, session: DatabaseSession
) -> None:
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.MANAGE)
    await offers.create_offer(session, memorial, user, body.user_id)


@router.delete("/memorials/{memorial_id}/transfer-offer", status_code=204)
async def cancel_transfer_offer(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> None:
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.MANAGE)
    await offers.cancel_offer(session, memorial)


@router.post("/memorials/{memorial_id}/transfer-offer/accept", status_code=204)
async def accept_transfer_offer(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> None:
    await offers.accept_offer(session, memorial_id, user)


@router.post("/memorials/{memorial_id}/transfer-offer/decline", status_code=204)
async def decline_transfer_offer(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession
) -> None:
    await offers.decline_offer(session, memorial_id, user)


@router.put("/memorials/{memorial_id}/successor", status_code=204)
async def nominate_successor(
    memorial_id: UUID, body: RecipientRequest, user: VerifiedUser, session: DatabaseSession
) -> None:
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.MANAGE)
    await nominations.nominate_successor(session, memorial, user, body.user_id)


@router.delete("/memorials/{memorial_id}/successor", status_code=204)
async def remove_successor(memorial_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.MANAGE)
    await nominations.remove_successor(session, memorial)


@router.post("/memorials/{memorial_id}/claim", status_code=204)
async def claim_memorial(
    memorial_id: UUID, user: VerifiedUser, session: DatabaseSession, context: Context
) -> None:
    locked = await claims.require_successor(session, memorial_id, user.id)
    await claims.start_claim(session, context.settings, locked)


@router.delete("/memorials/{memorial_id}/claim", status_code=204)
async def withdraw_claim(memorial_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    claims.cancel_claim(session, await claims.require_successor(session, memorial_id, user.id))


@router.post("/memorials/{memorial_id}/claim/decline", status_code=204)
async def decline_claim(memorial_id: UUID, user: VerifiedUser, session: DatabaseSession) -> None:
    memorial = await lock_memorial(session, memorial_id, user.id, Permission.MANAGE)
    await claims.decline_claim(session, memorial)
