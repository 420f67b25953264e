"""Converts a memorial row to its API representations."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import AnyRow
from rosemary.core.json_rows import list_response_columns
from rosemary.core.settings import Settings
from rosemary.memorials.media_urls import ImageResponse, create_media_url_builder
from rosemary.memorials.models import Memorial
from rosemary.memorials.schemas import MemorialIdentity, MemorialResponse, MemorialSummary
from rosemary.subscriptions.entitlement import has_plus

MEMORIAL_RESPONSE_COLUMNS = list_response_columns(Memorial, MemorialResponse)


def build_profile_photo(
    settings: Settings, memorial: Memorial | AnyRow, viewer_id: UUID | None
) -> ImageResponse | None:
    if memorial.photo_media_id is None:
        return None
    urls = create_media_url_builder(settings, memorial.id, memorial.visibility, viewer_id)
    return urls.build_image(memorial.photo_media_id, memorial.photo_placeholder)


def build_memorial_summary(
    settings: Settings, memorial: Memorial | AnyRow, viewer_id: UUID | None
) -> MemorialSummary:
    photo = build_profile_photo(settings, memorial, viewer_id)
    return MemorialSummary(**dict(MemorialIdentity.model_validate(memorial)), photo=photo)


async def build_memorial_response(
    session: AsyncSession, settings: Settings, memorial: Memorial, viewer_id: UUID | None
) -> MemorialResponse:
    return MemorialResponse(
        **{column.key: getattr(memorial, column.key) for column in MEMORIAL_RESPONSE_COLUMNS},
        photo=build_profile_photo(settings, memorial, viewer_id),
        plus_enabled=has_plus(await session.get_one(User, memorial.owner_id)),
    )
