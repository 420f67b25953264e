"""Applies staff decisions. The result is False when a decision had nothing to change."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.comments.models import Comment, CommentStatus
from rosemary.comments.service import lock_comment, set_comment_status
from rosemary.core.database import get_current_time
from rosemary.core.events import LiveEvent, enqueue_user_events
from rosemary.core.settings import Settings
from rosemary.memorials.locking import lock_memorial_row
from rosemary.memorials.members import list_member_ids
from rosemary.memorials.versions import increment_content_version
from rosemary.reports import mail
from rosemary.reports.models import Report, ReportStatus
from rosemary.reports.queries import build_open_report_filter


class Decision(StrEnum):
    TAKE_DOWN = "take_down"
    REINSTATE = "reinstate"
    DISMISS_REPORTS = "dismiss_reports"


async def close_reports(
    session: AsyncSession, memorial_id: UUID, comment_id: UUID | None, status: ReportStatus
) -> bool:
    report_ids = await session.scalars(
        update(Report)
        .where(build_open_report_filter(memorial_id, comment_id))
        .values(status=status)
        .returning(Report.id)
    )
    return bool(report_ids.all())


async def apply_memorial_decision(
    session: AsyncSession, settings: Settings, memorial_id: UUID, decision: Decision
) -> bool:
    memorial = await lock_memorial_row(session, memorial_id)
    if decision is Decision.DISMISS_REPORTS:
        return await close_reports(session, memorial_id, None, ReportStatus.DISMISSED)
    if decision is Decision.TAKE_DOWN and memorial.taken_down_at is None:
        memorial.taken_down_at = get_current_time()
        await close_reports(session, memorial_id, None, ReportStatus.UPHELD)
        notice = mail.MEMORIAL_TAKEN_DOWN
    elif decision is Decision.REINSTATE and memorial.taken_down_at is not None:
        memorial.taken_down_at = None
        notice = mail.MEMORIAL_REINSTATED
    else:
        return False
    await increment_content_version(session, memorial_id)
    member_ids = await list_member_ids(session, memorial_id)
    enqueue_user_events(session, member_ids, LiveEvent(resource="memorials"))
    await mail.enqueue_owner_notice(session, settings, memorial_id, notice)
    return True


async def take_down_comment(session: AsyncSession, comment: Comment) -> None:
    previous_status = comment.status
    await set_comment_status(session, comment, CommentStatus.REJECTED)
    comment.status_before_takedown = previous_status
    comment.moderated_at = get_current_time()
    await close_reports(session, comment.memorial_id, comment.id, ReportStatus.UPHELD)


async def apply_comment_decision(
    session: AsyncSession, settings: Settings, comment_id: UUID, decision: Decision
) -> bool:
    comment = await lock_comment(session, comment_id)
    if decision is Decision.DISMISS_REPORTS:
        return await close_reports(session, comment.memorial_id, comment_id, ReportStatus.DISMISSED)
    if decision is Decision.TAKE_DOWN and not comment.is_taken_down:
        await take_down_comment(session, comment)
        notice = mail.COMMENT_TAKEN_DOWN
    elif decision is Decision.REINSTATE and (previous_status := comment.status_before_takedown):
        comment.status_before_takedown = None
        await set_comment_status(session, comment, previous_status)
        notice = mail.COMMENT_REINSTATED
    else:
        return False
    await mail.enqueue_owner_notice(session, settings, comment.memorial_id, notice)
    return True
