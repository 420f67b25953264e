"""The permanent code in a memorial's link."""

import re
import secrets
import unicodedata

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.settings import Settings
from rosemary.memorials.errors import MemorialNotFoundError
from rosemary.memorials.models import IssuedSlug

CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
SLUG_LENGTH = 10
SLUG_PATTERN = re.compile(f"[{CROCKFORD_ALPHABET}]{{{SLUG_LENGTH}}}")
SEPARATOR = re.compile(r"[\s\-\u2010-\u2015]")
CONFUSABLE_LETTERS = str.maketrans("OIL", "011")


def normalize_slug(text: str) -> str:
    """Return the slug in `text`, ignoring case, spaces, hyphens and confusable letters."""
    slug = SEPARATOR.sub("", unicodedata.normalize("NFKC", text)).upper()
    slug = slug.translate(CONFUSABLE_LETTERS)
    if not SLUG_PATTERN.fullmatch(slug):
        raise MemorialNotFoundError(f"qrSlug must be {SLUG_LENGTH} Crockford Base32 characters.")
    return slug


def generate_slug() -> str:
    return "".join(secrets.choice(CROCKFORD_ALPHABET) for _ in range(SLUG_LENGTH))


async def issue_slug(session: AsyncSession) -> str:
    """Reserve and return a slug that was never issued before."""
    while True:
        slug = await session.scalar(
            insert(IssuedSlug)
            .values(slug=generate_slug())
            .on_conflict_do_nothing()
            .returning(IssuedSlug.slug)
        )
        if slug is not None:
            return slug


def build_memorial_link(settings: Settings, qr_slug: str) -> str:
    return f"{settings.app_origin}/m/{qr_slug}"
