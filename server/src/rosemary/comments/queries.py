"""Reads comments and their counts. Callers check the viewer's permission."""

from collections.abc import Collection
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.comments.models import Comment, CommentStatus
from rosemary.comments.schemas import CommentResponse
from rosemary.core.pagination import Page, decode_cursor, encode_cursor

PAGE_SIZE = 20
# Converting a time near year 1 or 9999 to UTC overflows in the database driver.
CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(2, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
SORT_KEY_TYPE = TypeAdapter(tuple[CursorTime, UUID])
AUTHOR_IS_OPEN = Comment.author_id.not_in(select(User.id).where(User.deleted_at.is_not(None)))


def build_status_filter(memorial_id: UUID, status: CommentStatus) -> ColumnElement[bool]:
    """Match the memorial's comments in `status`, except taken-down ones and closed accounts'."""
    condition = and_(Comment.memorial_id == memorial_id, Comment.status == status, AUTHOR_IS_OPEN)
    if status is CommentStatus.REJECTED:
        return and_(condition, Comment.status_before_takedown.is_(None))
    return condition


async def list_comments(
    session: AsyncSession, condition: ColumnElement[bool], cursor: str | None
) -> Page[CommentResponse]:
    """Return the page after `cursor` of the comments that match `condition`, newest first."""
    query = select(Comment).where(condition).order_by(Comment.created_at.desc(), Comment.id.desc())
    if cursor:
        query = query.where(
            tuple_(Comment.created_at, Comment.id) < decode_cursor(cursor, SORT_KEY_TYPE)
        )
    comments = (await session.scalars(query.limit(PAGE_SIZE + 1))).all()
    items = [CommentResponse.model_validate(comment) for comment in comments[:PAGE_SIZE]]
    has_next_page = len(comments) > PAGE_SIZE
    next_cursor = encode_cursor((items[-1].created_at, items[-1].id)) if has_next_page else None
    return Page[CommentResponse](items=items, next_cursor=next_cursor)


async def list_approved_comments(
    session: AsyncSession, memorial_id: UUID, cursor: str | None = None
) -> Page[CommentResponse]:
    condition = build_status_filter(memorial_id, CommentStatus.APPROVED)
    return await list_comments(session, condition, cursor)


async def count_comments(session: AsyncSession, memorial_id: UUID, status: CommentStatus) -> int:
    query = select(func.count()).where(build_status_filter(memorial_id, status))
    return (await session.execute(query)).scalar_one()


async def count_pending_comments(
    session: AsyncSession, memorial_ids: Collection[UUID]
) -> dict[UUID, int]:
    """Return the number of pending comments of each of `memorial_ids`, including zeros."""
    rows = await session.execute(
        select(Comment.memorial_id, func.count())
        .where(Comment.memorial_id.in_(memorial_ids), Comment.status == CommentStatus.PENDING)
        .where(AUTHOR_IS_OPEN)
        .group_by(Comment.memorial_id)
    )
    return dict.fromkeys(memorial_ids, 0) | dict(rows.all())
