from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.expiry import delete_expired_rows
from rosemary.core.job_runner import send_to_celery
from rosemary.core.jobs import (
    JobDefinition,
    JobQueue,
    enqueue_job,
    job_definitions,
    register_job,
    register_periodic_job,
)
from rosemary.core.mail import Mail, send_mail
from rosemary.core.models import AttemptCounter, Job

REDISPATCH_BATCH_SIZE = 2000

# With the runner's backoff, 200 attempts cover an SMTP outage of almost three days.
SEND_MAIL_JOB = register_job(
    JobDefinition("send_mail", Mail, send_mail, is_short=True, max_attempts=200)
)


def enqueue_mail(session: AsyncSession, mail: Mail) -> None:
    enqueue_job(session, SEND_MAIL_JOB, mail)


async def list_due_jobs(context: AppContext, queue: JobQueue) -> list[Job]:
    names = [name for name, definition in job_definitions.items() if definition.queue is queue]
    query = select(Job).where(Job.run_at <= get_current_time(), Job.name.in_(names))
    async with context.session_factory() as session:
        return list(await session.scalars(query.order_by(Job.run_at).limit(REDISPATCH_BATCH_SIZE)))


@register_periodic_job(timedelta(seconds=20))
async def redispatch_due_jobs(context: AppContext) -> None:
    """Queue retries, scheduled jobs, and jobs whose message or worker was lost."""
    for queue in JobQueue:
        jobs = await list_due_jobs(context, queue)
        # Without this check, a queue whose worker is busy or stopped would grow on every run.
        if len(jobs) > await context.redis.llen(context.settings.redis_key_prefix + queue):
            await send_to_celery(context, jobs)


@register_periodic_job(timedelta(hours=1))
async def delete_expired_attempt_counters(context: AppContext) -> None:
    await delete_expired_rows(context, AttemptCounter)
