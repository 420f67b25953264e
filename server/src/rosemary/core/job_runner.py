"""Dispatches job rows and runs them under a lease, with retries."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlalchemy import delete, update

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import job_definitions
from rosemary.core.models import Job

logger = logging.getLogger(__name__)

RUN_JOB_TASK_NAME = "run_job"
LEASE_DURATION = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DOUBLINGS = 7


async def dispatch_jobs(context: AppContext, jobs: Sequence[Job]) -> None:
    """Pass the long `jobs` to Celery and run the short ones."""
    await send_to_celery(context, [job for job in jobs if not job_definitions[job.name].is_short])
    for job in jobs:
        if job_definitions[job.name].is_short:
            await run_job(context, job.id)


async def send_to_celery(context: AppContext, jobs: Sequence[Job]) -> None:
    try:
        for job in jobs:
            await asyncio.to_thread(
                context.celery.send_task,
                RUN_JOB_TASK_NAME,
                args=[str(job.id)],
                queue=job_definitions[job.name].queue.value,
            )
    except OperationalError:
        logger.warning("The broker is unreachable; %d jobs await redispatch", len(jobs))


async def run_job(context: AppContext, job_id: UUID) -> None:
    """Run one attempt of the job, unless it is finished, running or not yet due."""
    job = await claim_job(context, job_id)
    if job is None:
        return
    try:
        await call_handler(context, job)
    except Exception:
        logger.exception("Attempt %d of job %s (%s) failed", job.attempt_count, job.id, job.name)
        doubling_count = min(job.attempt_count - 1, MAX_RETRY_DOUBLINGS)
        await postpone_job(context, job_id, FIRST_RETRY_DELAY * 2**doubling_count)
    else:
        async with context.session_factory.begin() as session:
            await session.execute(delete(Job).where(Job.id == job_id))


async def claim_job(context: AppContext, job_id: UUID) -> Job | None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        jobs = await session.scalars(
            update(Job)
            .where(Job.id == job_id, Job.run_at <= now)
            .values(run_at=now + LEASE_DURATION, attempt_count=Job.attempt_count + 1)
            .returning(Job)
        )
        return jobs.one_or_none()


async def call_handler(context: AppContext, job: Job) -> None:
    definition = job_definitions[job.name]
    # Attempts are counted when claimed, so a job that kills its worker also exhausts them.
    is_exhausted = (
        definition.max_attempts is not None and job.attempt_count > definition.max_attempts
    )
    if is_exhausted:
        logger.error("Job %s (%s) exhausted its attempts", job.id, job.name)
    handler = definition.failure_handler if is_exhausted else definition.handler
    if handler is None:
        return
    lease_renewal = asyncio.create_task(renew_lease(context, job.id))
    try:
        async with asyncio.timeout(definition.timeout.total_seconds()):
            await handler(context, definition.payload_type.model_validate(job.payload))
    finally:
        lease_renewal.cancel()


async def renew_lease(context: AppContext, job_id: UUID) -> None:
    while True:
        await asyncio.sleep(LEASE_DURATION.total_seconds() / 3)
        await postpone_job(context, job_id, LEASE_DURATION)


async def postpone_job(context: AppContext, job_id: UUID, delay: timedelta) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Job).where(Job.id == job_id).values(run_at=get_current_time() + delay)
        )
