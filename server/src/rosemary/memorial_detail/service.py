"""Loads everything that a memorial shows when it opens."""

from typing import NamedTuple

from sqlalchemy import bindparam, func, select, true

from rosemary.comments.models import CommentCounter, CommentStatus
from rosemary.comments.queries import (
    build_comment_page,
    build_comment_page_query,
    build_status_filter,
    list_approved_comments,
)
from rosemary.core.connections import open_autocommit_connection
from rosemary.core.context import AppContext
from rosemary.core.database import AnyRow
from rosemary.core.json_rows import aggregate_json_rows
from rosemary.core.settings import Settings
from rosemary.media.listing import (
    build_gallery_page,
    build_gallery_query,
    build_recording_query,
    convert_media_row,
    list_gallery_items,
)
from rosemary.media.models import MEDIA_IS_LISTED, MediaItem, MediaKind
from rosemary.memorial_detail.schemas import MemorialDetail
from rosemary.memorials.access import MemorialAccess
from rosemary.memorials.media_urls import MediaUrlBuilder, create_media_url_builder
from rosemary.memorials.models import Memorial, MemorialIdParameter
from rosemary.memorials.responses import MEMORIAL_RESPONSE_COLUMNS, build_profile_photo
from rosemary.timeline.service import build_timeline_query

MEMORIAL_ID: MemorialIdParameter = bindparam("memorial_id")
MEDIA_COUNTS = (
    select(*(func.count().filter(MediaItem.kind == kind).label(kind.value) for kind in MediaKind))
    .where(MediaItem.memorial_id == MEMORIAL_ID, MEDIA_IS_LISTED)
    .subquery()
)
COMMENT_IS_APPROVED = build_status_filter(MEMORIAL_ID, CommentStatus.APPROVED)
# One statement takes one round trip, and sees one version of the memorial.
DETAIL_QUERY = (
    select(
        *MEMORIAL_RESPONSE_COLUMNS,
        Memorial.photo_placeholder,
        MEDIA_COUNTS,
        func.coalesce(CommentCounter.approved_count, 0).label("comment_count"),
        aggregate_json_rows(build_timeline_query(MEMORIAL_ID)).label("timeline_events"),
        aggregate_json_rows(build_recording_query(MEMORIAL_ID)).label("recording_rows"),
        aggregate_json_rows(build_gallery_query(MEMORIAL_ID)).label("gallery_rows"),
        aggregate_json_rows(build_comment_page_query(COMMENT_IS_APPROVED)).label("comment_rows"),
    )
    .outerjoin_from(Memorial, CommentCounter)
    .join_from(Memorial, MEDIA_COUNTS, true())
    .where(Memorial.id == MEMORIAL_ID)
)


class PageCursors(NamedTuple):
    gallery: str | None
    comments: str | None


FIRST_PAGES = PageCursors(None, None)


def convert_detail_row(
    settings: Settings, row: AnyRow, access: MemorialAccess, urls: MediaUrlBuilder
) -> MemorialDetail:
    derived_fields = {
        "photo": build_profile_photo(settings, row, access.user_id),
        "plus_enabled": access.plus_enabled,
        "role": access.role,
        "media_counts": row,
        "recordings": [convert_media_row(item, urls) for item in row.recording_rows],
        "gallery": build_gallery_page(row.gallery_rows, urls),
        "comments": build_comment_page(row.comment_rows),
    }
    return MemorialDetail.model_validate(row._asdict() | derived_fields)


async def load_memorial_detail(
    context: AppContext, access: MemorialAccess, cursors: PageCursors
) -> MemorialDetail:
    """Load the memorial with one page each of its gallery and comments."""
    async with open_autocommit_connection(context) as connection:
        row = (await connection.execute(DETAIL_QUERY, {"memorial_id": access.memorial_id})).one()
        urls = create_media_url_builder(context.settings, row.id, row.visibility, access.user_id)
        detail = convert_detail_row(context.settings, row, access, urls)
        if cursors.gallery:
            detail.gallery = await list_gallery_items(connection, row.id, urls, cursors.gallery)
        if cursors.comments:
            detail.comments = await list_approved_comments(connection, row.id, cursors.comments)
    return detail
