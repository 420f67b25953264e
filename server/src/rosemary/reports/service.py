from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.models import CommentStatus
from rosemary.comments.service import lock_comment
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.memorials.access import Permission, lock_memorial, require_permission
from rosemary.reports.models import OPEN_REPORT_INDEX, Report
from rosemary.reports.schemas import ReportCreate

REPORTS_PER_USER = RateLimit("reports", 30, timedelta(days=1))


async def store_report(
    session: AsyncSession,
    memorial_id: UUID,
    comment_id: UUID | None,
    reporter_id: UUID,
    request: ReportCreate,
) -> None:
    """Open a report, or update the one that `reporter_id` has open for the same content."""
    await count_attempt(session, REPORTS_PER_USER, reporter_id)
    # A repeat without a note keeps the earlier note.
    values = request.model_dump(exclude_defaults=True)
    await session.execute(
        insert(Report)
        .values(memorial_id=memorial_id, comment_id=comment_id, reporter_id=reporter_id, **values)
        .on_conflict_do_update(constraint=OPEN_REPORT_INDEX, set_=values)
    )


async def report_memorial(
    session: AsyncSession, memorial_id: UUID, reporter_id: UUID, request: ReportCreate
) -> None:
    await lock_memorial(session, memorial_id, reporter_id, Permission.VIEW)
    await store_report(session, memorial_id, None, reporter_id, request)


async def report_comment(
    session: AsyncSession, comment_id: UUID, reporter_id: UUID, request: ReportCreate
) -> None:
    comment = await lock_comment(session, comment_id)
    permission = Permission.VIEW if comment.status is CommentStatus.APPROVED else Permission.EDIT
    await require_permission(session, comment.memorial_id, reporter_id, permission)
    if not comment.is_taken_down:
        await store_report(session, comment.memorial_id, comment_id, reporter_id, request)
