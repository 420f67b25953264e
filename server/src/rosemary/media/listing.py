"""Reads media items. The caller has checked access to the memorial."""

from collections import Counter
from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, func, not_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.pagination import Page, decode_cursor, encode_cursor
from rosemary.media.models import MEDIA_IS_LISTED, MediaItem, MediaKind, MediaStatus
from rosemary.media.paths import MAIN_RENDITION_BY_KIND
from rosemary.media.schemas import MediaItemResponse
from rosemary.memorials.media_urls import MediaUrlBuilder

GALLERY_PAGE_SIZE = 60
SORT_ORDER_TYPE: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**31)])


def build_media_response(item: MediaItem, urls: MediaUrlBuilder) -> MediaItemResponse:
    has_image = item.status is MediaStatus.READY and item.kind is not MediaKind.AUDIO
    return MediaItemResponse(
        id=item.id,
        memorial_id=item.memorial_id,
        kind=item.kind,
        status=item.status,
        storage_id=item.storage_id,
        url=urls.build_url(item.id, MAIN_RENDITION_BY_KIND[item.kind]),
        image=urls.build_image(item.id, item.placeholder) if has_image else None,
        bytes=item.byte_count,
        width=item.width,
        height=item.height,
        duration_sec=item.duration_sec,
        caption=item.caption,
        failure_code=item.failure_code,
        failure_details=item.failure_details,
        created_at=item.created_at,
    )


async def load_media_items(
    session: AsyncSession,
    memorial_id: UUID,
    *conditions: ColumnElement[bool],
    limit: int | None = None,
) -> list[MediaItem]:
    """Return the memorial's items that meet `conditions`, in manual order."""
    query = select(MediaItem).where(MediaItem.memorial_id == memorial_id, *conditions)
    return list(await session.scalars(query.order_by(MediaItem.sort_order).limit(limit)))


async def list_gallery_items(
    session: AsyncSession, memorial_id: UUID, urls: MediaUrlBuilder, cursor: str | None = None
) -> Page[MediaItemResponse]:
    """Return one page of ready photos and videos."""
    conditions = [MEDIA_IS_LISTED, MediaItem.kind != MediaKind.AUDIO]
    if cursor:
        conditions.append(MediaItem.sort_order > decode_cursor(cursor, SORT_ORDER_TYPE))
    rows = await load_media_items(session, memorial_id, *conditions, limit=GALLERY_PAGE_SIZE + 1)
    items = rows[:GALLERY_PAGE_SIZE]
    return Page[MediaItemResponse](
        items=[build_media_response(item, urls) for item in items],
        next_cursor=encode_cursor(items[-1].sort_order) if len(rows) > len(items) else None,
    )


async def list_recordings(
    session: AsyncSession, memorial_id: UUID, urls: MediaUrlBuilder
) -> list[MediaItemResponse]:
    """Return all ready audio items."""
    items = await load_media_items(
        session, memorial_id, MEDIA_IS_LISTED, MediaItem.kind == MediaKind.AUDIO
    )
    return [build_media_response(item, urls) for item in items]


async def list_editable_items(
    session: AsyncSession, memorial_id: UUID, urls: MediaUrlBuilder
) -> list[MediaItemResponse]:
    """Return the items of every kind and status, except profile photos."""
    items = await load_media_items(session, memorial_id, not_(MediaItem.is_profile_photo))
    return [build_media_response(item, urls) for item in items]


async def count_items_by_kind(
    session: AsyncSession,
    memorial_ids: Collection[UUID],
    condition: ColumnElement[bool] = MEDIA_IS_LISTED,
) -> dict[UUID, Counter[MediaKind]]:
    """Count each memorial's items that meet `condition`: by default, those that visitors see."""
    counts: dict[UUID, Counter[MediaKind]] = {key: Counter() for key in memorial_ids}
    rows = await session.execute(
        select(MediaItem.memorial_id, MediaItem.kind, func.count())
        .where(MediaItem.memorial_id.in_(memorial_ids), condition)
        .group_by(MediaItem.memorial_id, MediaItem.kind)
    )
    for memorial_id, kind, item_count in rows:
        counts[memorial_id][kind] = item_count
    return counts
