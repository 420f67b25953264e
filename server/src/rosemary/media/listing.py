"""Reads media items. The caller has checked access to the memorial."""

from collections import Counter
from collections.abc import Collection
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, func, not_, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from rosemary.core.database import AnySelect
from rosemary.core.json_rows import JsonRow, list_response_columns, load_json_rows
from rosemary.core.pagination import Page, decode_cursor, encode_cursor
from rosemary.media.models import MEDIA_IS_LISTED, MediaItem, MediaKind, MediaStatus
from rosemary.media.ordering import MAX_SORT_ORDER
from rosemary.media.paths import MAIN_RENDITION_BY_KIND
from rosemary.media.schemas import MediaItemResponse
from rosemary.memorials.media_urls import MediaUrlBuilder
from rosemary.memorials.models import MemorialIdParameter

GALLERY_PAGE_SIZE = 60
SORT_ORDER_TYPE: TypeAdapter[int] = TypeAdapter(
    Annotated[int, Field(ge=-MAX_SORT_ORDER, le=MAX_SORT_ORDER)]
)
ROW_COLUMNS = [
    *list_response_columns(MediaItem, MediaItemResponse),
    *MediaItem.__table__.columns["byte_count", "placeholder", "sort_order"],
]
GalleryPage = Page[MediaItemResponse]


def convert_media_row(row: JsonRow, urls: MediaUrlBuilder) -> MediaItemResponse:
    has_image = row["status"] == MediaStatus.READY and row["kind"] != MediaKind.AUDIO
    derived_fields = {
        "url": urls.build_url(row["id"], MAIN_RENDITION_BY_KIND[row["kind"]]),
        "image": urls.build_image(row["id"], row["placeholder"]) if has_image else None,
        "bytes": row["byte_count"],
    }
    return MediaItemResponse.model_validate(row | derived_fields)


def build_media_response(item: MediaItem, urls: MediaUrlBuilder) -> MediaItemResponse:
    return convert_media_row(
        {column.key: getattr(item, column.key) for column in ROW_COLUMNS}, urls
    )


def build_item_query(
    memorial_id: MemorialIdParameter, *conditions: ColumnElement[bool]
) -> Select[MediaItem]:
    """Select the memorial's items that meet `conditions`, in manual order."""
    query = select(MediaItem).where(MediaItem.memorial_id == memorial_id, *conditions)
    return query.order_by(MediaItem.sort_order)


def build_row_query(
    memorial_id: MemorialIdParameter, *conditions: ColumnElement[bool]
) -> AnySelect:
    return build_item_query(memorial_id, *conditions).with_only_columns(*ROW_COLUMNS)


async def load_media_items(
    session: AsyncSession, memorial_id: UUID, *conditions: ColumnElement[bool]
) -> list[MediaItem]:
    return list(await session.scalars(build_item_query(memorial_id, *conditions)))


def build_recording_query(memorial_id: MemorialIdParameter) -> AnySelect:
    return build_row_query(memorial_id, MEDIA_IS_LISTED, MediaItem.kind == MediaKind.AUDIO)


def build_gallery_query(memorial_id: MemorialIdParameter, cursor: str | None = None) -> AnySelect:
    """Select one page of ready photos and videos, and the first item of the next page."""
    query = build_row_query(memorial_id, MEDIA_IS_LISTED, MediaItem.kind != MediaKind.AUDIO)
    if cursor:
        query = query.where(MediaItem.sort_order > decode_cursor(cursor, SORT_ORDER_TYPE))
    return query.limit(GALLERY_PAGE_SIZE + 1)


def build_gallery_page(rows: list[JsonRow], urls: MediaUrlBuilder) -> GalleryPage:
    page_rows = rows[:GALLERY_PAGE_SIZE]
    has_next_page = len(rows) > len(page_rows)
    return GalleryPage(
        items=[convert_media_row(row, urls) for row in page_rows],
        next_cursor=encode_cursor(page_rows[-1]["sort_order"]) if has_next_page else None,
    )


async def list_gallery_items(
    session: AsyncSession | AsyncConnection,
    memorial_id: UUID,
    urls: MediaUrlBuilder,
    cursor: str | None,
) -> GalleryPage:
    rows = await load_json_rows(session, build_gallery_query(memorial_id, cursor))
    return build_gallery_page(rows, urls)


async def list_editable_items(
    session: AsyncSession, memorial_id: UUID, urls: MediaUrlBuilder
) -> list[MediaItemResponse]:
    """Return the items of every kind and status, except profile photos."""
    query = build_row_query(memorial_id, not_(MediaItem.is_profile_photo))
    return [convert_media_row(row, urls) for row in await load_json_rows(session, query)]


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
