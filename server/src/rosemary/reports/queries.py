"""Reads reports and the content that staff may review."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, null, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.models import Comment, CommentStatus
from rosemary.core.errors import NotFoundError
from rosemary.memorials.models import Memorial, Visibility
from rosemary.reports.models import Report, ReportReason, ReportStatus

REPORT_IS_OPEN = Report.status == ReportStatus.OPEN
COMMENT_IS_TAKEN_DOWN = Comment.status_before_takedown.is_not(None)
# Staff read private content only while it has an open report or is taken down.
MEMORIAL_IS_REVIEWABLE = or_(
    and_(Memorial.visibility == Visibility.PUBLIC, Memorial.deleted_at.is_(None)),
    Memorial.taken_down_at.is_not(None),
    exists().where(REPORT_IS_OPEN, Report.memorial_id == Memorial.id, Report.comment_id.is_(None)),
)
COMMENT_IS_REVIEWABLE = or_(
    and_(Comment.status == CommentStatus.APPROVED, MEMORIAL_IS_REVIEWABLE),
    COMMENT_IS_TAKEN_DOWN,
    exists().where(REPORT_IS_OPEN, Report.comment_id == Comment.id),
)


@dataclass(frozen=True)
class ContentSummary:
    """A comment or, with `comment_id` None, a memorial."""

    memorial_id: UUID
    memorial_name: str
    comment_id: UUID | None
    comment_text: str | None


@dataclass(frozen=True)
class ReportedContent(ContentSummary):
    reasons: list[ReportReason]
    first_reported_at: datetime


@dataclass(frozen=True)
class TakenDownContent(ContentSummary):
    taken_down_at: datetime | None


def build_open_report_filter(memorial_id: UUID, comment_id: UUID | None) -> ColumnElement[bool]:
    return and_(REPORT_IS_OPEN, Report.memorial_id == memorial_id, Report.comment_id == comment_id)


async def list_open_reports(
    session: AsyncSession, memorial_id: UUID, comment_id: UUID | None
) -> Sequence[Report]:
    query = select(Report).where(build_open_report_filter(memorial_id, comment_id))
    return (await session.scalars(query.order_by(Report.created_at))).all()


async def count_reported_content(session: AsyncSession) -> int:
    targets = select(Report.memorial_id, Report.comment_id).where(REPORT_IS_OPEN).distinct()
    result = await session.execute(select(func.count()).select_from(targets.subquery()))
    return result.scalar_one()


async def list_reported_content(
    session: AsyncSession, offset: int, limit: int
) -> list[ReportedContent]:
    """List each memorial or comment with open reports once, oldest report first."""
    first_reported_at = func.min(Report.created_at)
    rows = await session.execute(
        select(Memorial.id, Memorial.full_name, Comment.id, Comment.text)
        .add_columns(func.array_agg(Report.reason), first_reported_at)
        .join_from(Report, Memorial, Memorial.id == Report.memorial_id)
        .outerjoin(Comment, Comment.id == Report.comment_id)
        .where(REPORT_IS_OPEN)
        .group_by(Memorial.id, Comment.id)
        .order_by(first_reported_at)
        .offset(offset)
        .limit(limit)
    )
    return [ReportedContent(*row) for row in rows]


async def list_taken_down_content(
    session: AsyncSession, offset: int, limit: int
) -> list[TakenDownContent]:
    comments = (
        select(Memorial.id, Memorial.full_name, Comment.id, Comment.text, Comment.moderated_at)
        .join(Comment)
        .where(COMMENT_IS_TAKEN_DOWN)
    )
    memorials = select(Memorial.id, Memorial.full_name, null(), null(), Memorial.taken_down_at)
    query = comments.union_all(memorials.where(Memorial.taken_down_at.is_not(None)))
    rows = await session.execute(
        query.order_by(query.selected_columns.moderated_at.desc()).offset(offset).limit(limit)
    )
    return [TakenDownContent(*row) for row in rows]


async def get_reviewable_memorial(
    session: AsyncSession, condition: ColumnElement[bool]
) -> Memorial:
    memorial = await session.scalar(select(Memorial).where(condition, MEMORIAL_IS_REVIEWABLE))
    if memorial is None:
        raise NotFoundError("The memorial does not exist, or staff may not review it.")
    return memorial


async def get_reviewable_comment(session: AsyncSession, comment_id: UUID) -> Comment:
    comment = await session.scalar(
        select(Comment).join(Memorial).where(Comment.id == comment_id, COMMENT_IS_REVIEWABLE)
    )
    if comment is None:
        raise NotFoundError(f"Comment {comment_id} does not exist, or staff may not review it.")
    return comment
