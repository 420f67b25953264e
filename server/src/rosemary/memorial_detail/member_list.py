"""Lists the memorials that a user owns or was invited to."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from rosemary.comments.aggregates import MODERATOR_ROLES
from rosemary.comments.queries import count_pending_comments
from rosemary.core.settings import Settings
from rosemary.media.listing import count_items_by_kind
from rosemary.media.models import MediaKind
from rosemary.memorial_detail.schemas import MemorialListItem
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial, MemorialMember
from rosemary.memorials.responses import build_memorial_summary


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
