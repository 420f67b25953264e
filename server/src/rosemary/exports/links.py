"""Expiring links that download an export without a bearer token."""

import secrets
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.database import get_current_time
from rosemary.core.errors import NotFoundError
from rosemary.core.signing import hash_text
from rosemary.exports.archive import Archive
from rosemary.exports.models import ExportLink
from rosemary.exports.schemas import DownloadLinkResponse
from rosemary.memorials.models import Memorial

LINK_LIFETIME = timedelta(days=7)
TOKEN_BYTE_COUNT = 24


def create_link(
    session: AsyncSession, memorial: Memorial, archive: Archive
) -> DownloadLinkResponse:
    token = secrets.token_hex(TOKEN_BYTE_COUNT)
    link = ExportLink(
        token_hash=hash_text(token),
        memorial_id=memorial.id,
        owner_id=memorial.owner_id,
        expires_at=get_current_time() + LINK_LIFETIME,
    )
    session.add(link)
    return DownloadLinkResponse(
        url=f"/exports/{token}",
        file_name=archive.file_name,
        expires_at=link.expires_at,
    )


async def load_valid_link(session: AsyncSession, token: str) -> ExportLink:
    link = await session.get(ExportLink, hash_text(token))
    if link is None or link.expires_at <= get_current_time():
        raise NotFoundError("The export link is unknown or expired.")
    return link
