from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from rosemary.comments.aggregates import MODERATOR_ROLES
from rosemary.comments.models import CommentCounter
from rosemary.comments.queries import count_pending_comments, list_approved_comments
from rosemary.comments.schemas import CommentResponse
from rosemary.core.pagination import Page
from rosemary.core.settings import Settings
from rosemary.media.listing import count_items_by_kind, list_gallery_items, list_recordings
from rosemary.media.models import MEDIA_IS_LISTED, MediaItem, MediaKind
from rosemary.media.schemas import MediaItemResponse
from rosemary.memorial_detail.schemas import MediaCounts, MemorialDetail, MemorialListItem
from rosemary.memorials.access import MemorialAccess
from rosemary.memorials.media_urls import create_media_url_builder
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial, MemorialMember
from rosemary.memorials.responses import build_memorial_summary, convert_memorial
from rosemary.timeline.models import TimelineEvent
from rosemary.timeline.service import list_events

MEDIA_COUNTS = (
    select(*(func.count().filter(MediaItem.kind == kind).label(kind.value) for kind in MediaKind))
    .where(MediaItem.memorial_id == bindparam("memorial_id"), MEDIA_IS_LISTED)
    .subquery()
)
# It tells which collections are empty, so that they cost no query.
MEMORIAL_QUERY = (
    select(
        Memorial,
        CommentCounter.approved_count,
        exists().where(TimelineEvent.memorial_id == Memorial.id).label("has_events"),
        MEDIA_COUNTS,
    )
    .outerjoin_from(Memorial, CommentCounter)
    .join_from(Memorial, MEDIA_COUNTS, true())
    .where(Memorial.id == bindparam("memorial_id"))
)


async def load_memorial_detail(
    session: AsyncSession,
    settings: Settings,
    access: MemorialAccess,
    *,
    gallery_cursor: str | None = None,
    comment_cursor: str | None = None,
) -> MemorialDetail:
    """Load the memorial with one page each of its gallery and comments, by default the first."""
    result = await session.execute(MEMORIAL_QUERY, {"memorial_id": access.memorial_id})
    row = result.one()
    memorial = row.Memorial
    urls = create_media_url_builder(settings, memorial.id, memorial.visibility, access.user_id)
    detail = MemorialDetail(
        **dict(convert_memorial(settings, memorial, access.user_id, access.plus_enabled)),
        role=access.role,
        timeline_events=[],
        recordings=[],
        gallery=Page[MediaItemResponse](items=[], next_cursor=None),
        media_counts=MediaCounts.model_validate(row),
        comments=Page[CommentResponse](items=[], next_cursor=None),
        comment_count=row.approved_count or 0,
    )
    if row.has_events:
        detail.timeline_events = await list_events(session, memorial.id)
    if detail.media_counts.audio:
        detail.recordings = await list_recordings(session, memorial.id, urls)
    if detail.media_counts.photo or detail.media_counts.video:
        detail.gallery = await list_gallery_items(session, memorial.id, urls, gallery_cursor)
    if detail.comment_count:
        detail.comments = await list_approved_comments(session, memorial.id, comment_cursor)
    return detail


async def list_member_memorials(
    session: AsyncSession, settings: Settings, user_id: UUID
) -> list[MemorialListItem]:
    result = await session.execute(
        select(Memorial, MemorialMember.role)
        .join(MemorialMember)
        .where(MemorialMember.user_id == user_id, MEMORIAL_IS_AVAILABLE)
        .order_by(Memorial.created_at.desc())
        .options(defer(Memorial.obituary, raiseload=True))
    )
    rows = result.all()
    media_counts = await count_items_by_kind(session, [memorial.id for memorial, _ in rows])
    pending_counts = await count_pending_comments(
        session, [memorial.id for memorial, role in rows if role in MODERATOR_ROLES]
    )
    return [
        MemorialListItem(
            **dict(build_memorial_summary(settings, memorial, user_id)),
            role=role,
            photo_count=media_counts[memorial.id][MediaKind.PHOTO],
            pending_comment_count=pending_counts.get(memorial.id),
        )
        for memorial, role in rows
    ]
