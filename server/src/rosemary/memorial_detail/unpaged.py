"""Loads a memorial without paging, for a page that is opened from disk."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.models import Comment, CommentStatus
from rosemary.comments.queries import build_status_filter
from rosemary.comments.schemas import CommentResponse
from rosemary.core.pagination import Page
from rosemary.core.settings import Settings
from rosemary.media.listing import build_media_response, load_media_items
from rosemary.media.models import MEDIA_IS_LISTED, MediaKind
from rosemary.media.schemas import MediaItemResponse
from rosemary.memorial_detail.schemas import MediaCounts, MemorialDetail
from rosemary.memorials.media_urls import MediaUrlBuilder
from rosemary.memorials.models import Memorial
from rosemary.memorials.responses import build_memorial_response
from rosemary.timeline.service import list_events


async def load_whole_memorial(
    session: AsyncSession, settings: Settings, memorial: Memorial, urls: MediaUrlBuilder
) -> MemorialDetail:
    """Load every listed media item and approved comment. All media URLs come from `urls`."""
    response = await build_memorial_response(session, settings, memorial, viewer_id=None)
    if memorial.photo_media_id is not None:
        response.photo = urls.build_image(memorial.photo_media_id, memorial.photo_placeholder)
    media_rows = await load_media_items(session, memorial.id, MEDIA_IS_LISTED)
    items = [build_media_response(row, urls) for row in media_rows]
    comment_rows = await session.scalars(
        select(Comment)
        .where(build_status_filter(memorial.id, CommentStatus.APPROVED))
        .order_by(Comment.created_at.desc(), Comment.id.desc())
    )
    comments = [CommentResponse.model_validate(row) for row in comment_rows]
    return MemorialDetail(
        **dict(response),
        role=None,
        timeline_events=await list_events(session, memorial.id),
        recordings=[item for item in items if item.kind is MediaKind.AUDIO],
        gallery=Page[MediaItemResponse](
            items=[item for item in items if item.kind is not MediaKind.AUDIO], next_cursor=None
        ),
        media_counts=MediaCounts(
            **{kind.value: sum(item.kind is kind for item in items) for kind in MediaKind}
        ),
        comments=Page[CommentResponse](items=comments, next_cursor=None),
        comment_count=len(comments),
    )
