"""Expiring links that download an export without a bearer token."""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.core.errors import NotFoundError
from rosemary.core.mail import Mail, MailLink
from rosemary.core.settings import Settings
from rosemary.exports.archive import Archive
from rosemary.exports.models import ExportLink
from rosemary.exports.schemas import DownloadLinkResponse
from rosemary.memorials.models import Memorial

LINK_LIFETIME = timedelta(days=7)
TOKEN_BYTE_COUNT = 24


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def create_link(
    session: AsyncSession, memorial: Memorial, archive: Archive
) -> DownloadLinkResponse:
    token = secrets.token_hex(TOKEN_BYTE_COUNT)
    link = ExportLink(
        token_hash=hash_token(token),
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
    link = await session.get(ExportLink, hash_token(token))
    if link is None or link.expires_at <= get_current_time():
        raise NotFoundError("The export link is unknown or expired.")
    return link


def format_size(byte_count: int) -> str:
    megabytes = max(1, round(byte_count / 1_000_000))
    return f"{megabytes} MB" if megabytes < 1000 else f"{megabytes / 1000:.1f} GB"


def build_link_mail(
    settings: Settings, memorial: Memorial, owner: User, link: DownloadLinkResponse, byte_count: int
) -> Mail:
    return Mail(
        recipient=owner.email,
        subject=f"Your copy of the memorial for {memorial.full_name}",
        heading="Your copy is ready",
        paragraphs=[
            f"It holds the story, photos, videos, recordings and tributes of {memorial.full_name}, "
            "and opens without Rosemary or the internet.",
            f"The download is about {format_size(byte_count)}. It is easiest on a computer.",
        ],
        link=MailLink(label="Download the memorial", url=settings.app_origin + link.url),
        footnote=f"The link works for {LINK_LIFETIME.days} days, for anyone who has it.",
    )
