"""The page on which an owner declines a claim without signing in. Only its POST declines."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import Context
from rosemary.core.pages import create_page_environment, render_message_page, render_page
from rosemary.core.settings import Settings
from rosemary.core.signing import verify_signature
from rosemary.core.transactions import DatabaseSession
from rosemary.transfers import claims

router = APIRouter(prefix="/claims/{memorial_id}/{signature}", include_in_schema=False)

CLAIM_TEMPLATE = create_page_environment("rosemary.transfers").get_template("claim.html")


async def lock_signed_claim(
    session: AsyncSession, settings: Settings, memorial_id: UUID, signature: str
) -> claims.LockedSuccession | None:
    locked = await claims.lock_succession(session, memorial_id)
    if locked is None:
        return None
    values = claims.get_signed_values(locked.succession)
    is_valid = verify_signature(settings, signature, claims.DECLINE_SIGNATURE_PURPOSE, *values)
    return locked if is_valid else None


def render_closed_claim_page(settings: Settings) -> HTMLResponse:
    return render_message_page(
        settings,
        "This request is no longer open",
        "It has been declined, withdrawn or completed. Open the memorial in Rosemary to see who "
        "looks after it.",
        status_code=404,
    )


@router.get("")
async def render_claim_page(
    memorial_id: UUID, signature: str, session: DatabaseSession, context: Context
) -> HTMLResponse:
    locked = await lock_signed_claim(session, context.settings, memorial_id, signature)
    if locked is None:
        return render_closed_claim_page(context.settings)
    return render_page(CLAIM_TEMPLATE, context.settings, claim=locked)


@router.post("")
async def decline_claim_by_link(
    memorial_id: UUID, signature: str, session: DatabaseSession, context: Context
) -> HTMLResponse:
    locked = await lock_signed_claim(session, context.settings, memorial_id, signature)
    if locked is None:
        return render_closed_claim_page(context.settings)
    await claims.decline_claim(session, locked.memorial)
    return render_message_page(
        context.settings,
        "You have declined the request",
        f"We will let {locked.successor.display_name} know. There is nothing more to do.",
    )
