"""Converts a memorial row to its API representations."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import AnyRow
from rosemary.core.settings import Settings
from rosemary.memorials.media_urls import create_media_url_builder
from rosemary.memorials.models import Memorial
from rosemary.memorials.schemas import MemorialIdentity, MemorialResponse, MemorialSummary
from rosemary.subscriptions.entitlement import has_plus


def build_memorial_summary(
    settings: Settings, memorial: Memorial | AnyRow, viewer_id: UUID | None
) -> MemorialSummary:
    photo = None
    if memorial.photo_media_id is not None:
        urls = create_media_url_builder(settings, memorial.id, memorial.visibility, viewer_id)
        photo = urls.build_image(memorial.photo_media_id, memorial.photo_placeholder)
    return MemorialSummary(**dict(MemorialIdentity.model_validate(memorial)), photo=photo)


async def build_memorial_response(
    session: AsyncSession, settings: Settings, memorial: Memorial, viewer_id: UUID | None
) -> MemorialResponse:
    owner = await session.get_one(User, memorial.owner_id)
    return convert_memorial(settings, memorial, viewer_id, has_plus(owner))


def convert_memorial(
    settings: Settings, memorial: Memorial, viewer_id: UUID | None, plus_enabled: bool
) -> MemorialResponse:
    return MemorialResponse(
        **dict(build_memorial_summary(settings, memorial, viewer_id)),
        owner_id=memorial.owner_id,
        bio=memorial.bio,
        obituary=memorial.obituary,
        plus_enabled=plus_enabled,
        rating_avg=memorial.rating_avg,
        rating_count=memorial.rating_count,
        content_version=memorial.content_version,
        created_at=memorial.created_at,
        updated_at=memorial.updated_at,
        deleted_at=memorial.deleted_at,
    )
