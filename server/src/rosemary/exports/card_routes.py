"""The printable card. Its URL is signed, so that a browser or a print dialog can open it."""

import asyncio
from datetime import timedelta
from typing import Annotated
from urllib.parse import urlencode
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from rosemary.accounts.dependencies import OptionalUser
from rosemary.core.context import Context
from rosemary.core.database import get_current_time
from rosemary.core.errors import ApiError, NotFoundError
from rosemary.core.pages import render_message_page
from rosemary.core.rate_limits import RateLimit, limit_requests_per_ip
from rosemary.core.schemas import ApiModel
from rosemary.core.settings import Settings
from rosemary.core.signing import create_signature, verify_signature
from rosemary.core.transactions import DatabaseSession
from rosemary.exports.card import render_card
from rosemary.exports.file_names import build_file_name
from rosemary.exports.schemas import CardLinkCreate, DownloadLinkResponse, PaperSize
from rosemary.media.models import MediaItem
from rosemary.media.paths import Rendition, get_rendition_path
from rosemary.memorials.access import Permission, require_permission
from rosemary.memorials.models import Memorial

router = APIRouter()

LINK_LIFETIME = timedelta(minutes=15)
SIGNATURE_PURPOSE = "card_viewer"
CARDS_PER_IP = RateLimit("cards", 600, timedelta(minutes=10))


class CardQuery(ApiModel):
    paper_size: PaperSize
    viewer: UUID | None = None
    # A Unix timestamp.
    expires: int
    signature: str


def build_card_file_name(memorial: Memorial) -> str:
    return build_file_name("Card", memorial.full_name, "pdf")


def require_valid_query(settings: Settings, memorial_id: UUID, query: CardQuery) -> None:
    is_signed = verify_signature(
        settings, query.signature, SIGNATURE_PURPOSE, memorial_id, query.viewer, query.expires
    )
    if not is_signed or query.expires <= get_current_time().timestamp():
        raise NotFoundError("The card link is invalid or expired.")


@router.post("/memorials/{memorial_id}/card-links", status_code=201)
async def create_card_link(
    memorial_id: UUID,
    body: CardLinkCreate,
    user: OptionalUser,
    session: DatabaseSession,
    context: Context,
) -> DownloadLinkResponse:
    viewer_id = user.id if user else None
    await require_permission(session, memorial_id, viewer_id, Permission.VIEW)
    expires_at = get_current_time().replace(microsecond=0) + LINK_LIFETIME
    expires = int(expires_at.timestamp())
    signature = create_signature(
        context.settings, SIGNATURE_PURPOSE, memorial_id, viewer_id, expires
    )
    query = CardQuery(
        paper_size=body.paper_size, viewer=viewer_id, expires=expires, signature=signature
    )
    return DownloadLinkResponse(
        url=f"/memorials/{memorial_id}/card.pdf?{urlencode(query.model_dump(exclude_none=True))}",
        file_name=build_card_file_name(await session.get_one(Memorial, memorial_id)),
        expires_at=expires_at,
    )


@router.get(
    "/memorials/{memorial_id}/card.pdf",
    include_in_schema=False,
    dependencies=[Depends(limit_requests_per_ip(CARDS_PER_IP))],
)
async def download_card(
    memorial_id: UUID, query: Annotated[CardQuery, Query()], context: Context
) -> Response:
    settings = context.settings
    async with context.session_factory() as session:
        try:
            require_valid_query(settings, memorial_id, query)
            await require_permission(session, memorial_id, query.viewer, Permission.VIEW)
        except ApiError:
            return render_message_page(
                settings,
                "This link has expired",
                "To print the card, open the memorial in the Rosemary app and choose Share QR.",
                status_code=404,
            )
        memorial = await session.get_one(Memorial, memorial_id)
        photo_id = memorial.photo_media_id
        photo = await session.get(MediaItem, photo_id) if photo_id else None
    photo_path = get_rendition_path(settings, photo, Rendition.LARGE) if photo else None
    pdf = await asyncio.to_thread(render_card, settings, memorial, photo_path, query.paper_size)
    headers = {
        "Content-Disposition": f'inline; filename="{build_card_file_name(memorial)}"',
        "Cache-Control": "private, no-cache",
    }
    return Response(pdf, headers=headers, media_type="application/pdf")
