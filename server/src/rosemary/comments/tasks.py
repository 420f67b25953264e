"""Mails an owner about pending comments, at most once per `MAIL_INTERVAL`."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.comments.mail import build_moderation_mail
from rosemary.comments.models import Comment, CommentStatus, ModerationMailSchedule
from rosemary.comments.queries import AUTHOR_IS_OPEN
from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import JobDefinition, enqueue_job, register_job
from rosemary.core.tasks import enqueue_mail
from rosemary.core.transactions import open_transaction
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial

MAIL_INTERVAL = timedelta(hours=1)


class ModerationMailPayload(BaseModel):
    owner_id: UUID


def get_throttle_end(last_sent_at: datetime | None) -> datetime | None:
    """Return when the next mail may be sent, or None if it may be sent now."""
    if last_sent_at is None or last_sent_at + MAIL_INTERVAL <= get_current_time():
        return None
    return last_sent_at + MAIL_INTERVAL


async def send_moderation_mail(context: AppContext, payload: ModerationMailPayload) -> None:
    async with open_transaction(context) as session:
        schedule = await session.get(ModerationMailSchedule, payload.owner_id, with_for_update=True)
        if not schedule or not schedule.is_scheduled or get_throttle_end(schedule.last_sent_at):
            return
        schedule.is_scheduled = False
        result = await session.execute(
            select(Memorial, func.count())
            .join(Comment)
            .where(
                Memorial.owner_id == payload.owner_id,
                MEMORIAL_IS_AVAILABLE,
                Comment.status == CommentStatus.PENDING,
                AUTHOR_IS_OPEN,
            )
            .group_by(Memorial.id)
            .order_by(func.max(Comment.created_at).desc())
        )
        if pending_counts := result.all():
            owner = await session.get_one(User, payload.owner_id)
            mail = build_moderation_mail(context.settings, owner.email, pending_counts)
            enqueue_mail(session, mail)
            schedule.last_sent_at = get_current_time()


MODERATION_MAIL_JOB = register_job(
    JobDefinition(
        "send_moderation_mail", ModerationMailPayload, send_moderation_mail, is_short=True
    )
)


async def schedule_moderation_mail(session: AsyncSession, owner_id: UUID) -> None:
    """Schedule the mail for the earliest permitted time, unless one is already scheduled.

    The upsert locks the row in both cases, so a running job waits and counts the new comment.
    """
    result = await session.execute(
        insert(ModerationMailSchedule)
        .values(owner_id=owner_id, is_scheduled=True)
        .on_conflict_do_update(
            index_elements=[ModerationMailSchedule.owner_id],
            set_={"is_scheduled": True},
            where=~ModerationMailSchedule.is_scheduled,
        )
        .returning(ModerationMailSchedule.last_sent_at)
    )
    if row := result.one_or_none():
        payload = ModerationMailPayload(owner_id=owner_id)
        enqueue_job(session, MODERATION_MAIL_JOB, payload, get_throttle_end(row.last_sent_at))
