"""Reads comments and their counts. Callers check the viewer's permission."""

from collections.abc import Collection
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import ColumnElement, and_, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from rosemary.accounts.models import User
from rosemary.comments.models import Comment, CommentStatus
from rosemary.comments.schemas import CommentResponse
from rosemary.core.database import AnySelect
from rosemary.core.json_rows import JsonRow, list_response_columns, load_json_rows
from rosemary.core.pagination import Page, decode_cursor, encode_cursor
from rosemary.memorials.models import MemorialIdParameter

PAGE_SIZE = 20
# Converting a time near year 1 or 9999 to UTC overflows in the database driver.
CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(2, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
SORT_KEY_TYPE = TypeAdapter(tuple[CursorTime, UUID])
CommentPage = Page[CommentResponse]
RESPONSE_COLUMNS = list_response_columns(Comment, CommentResponse)
AUTHOR_IS_OPEN = Comment.author_id.not_in(select(User.id).where(User.deleted_at.is_not(None)))


def build_status_filter(
    memorial_id: MemorialIdParameter, status: CommentStatus
) -> ColumnElement[bool]:
    """Match the memorial's comments in `status`, except taken-down ones and closed accounts'."""
    condition = and_(Comment.memorial_id == memorial_id, Comment.status == status, AUTHOR_IS_OPEN)
    if status is CommentStatus.REJECTED:
        return and_(condition, Comment.status_before_takedown.is_(None))
    return condition


def build_comment_page_query(
    condition: ColumnElement[bool], cursor: str | None = None
) -> AnySelect:
    """Select the page after `cursor`, newest first, and the first comment of the next page."""
    query = select(*RESPONSE_COLUMNS).where(condition)
    if cursor:
        query = query.where(
            tuple_(Comment.created_at, Comment.id) < decode_cursor(cursor, SORT_KEY_TYPE)
        )
    return query.order_by(Comment.created_at.desc(), Comment.id.desc()).limit(PAGE_SIZE + 1)


def build_comment_page(rows: list[JsonRow]) -> CommentPage:
    page = CommentPage.model_validate({"items": rows[:PAGE_SIZE], "next_cursor": None})
    if len(rows) > PAGE_SIZE:
        page.next_cursor = encode_cursor((page.items[-1].created_at, page.items[-1].id))
    return page


async def list_comments(
    session: AsyncSession | AsyncConnection, condition: ColumnElement[bool], cursor: str | None
) -> CommentPage:
    return build_comment_page(
        await load_json_rows(session, build_comment_page_query(condition, cursor))
    )


async def list_approved_comments(
    session: AsyncSession | AsyncConnection, memorial_id: UUID, cursor: str | None = None
) -> CommentPage:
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
