"""Dispatches job rows and runs them under a lease, with retries."""

import asyncio
import contextlib
import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError
from structlog.contextvars import bound_contextvars

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.engine import DatabaseConnectionError
from rosemary.core.jobs import job_definitions
from rosemary.core.models import Job

logger = logging.getLogger(__name__)

RUN_JOB_TASK_NAME = "run_job"
MIN_LEASE_DURATION = timedelta(seconds=60)
FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DOUBLINGS = 16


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


def calculate_retry_delay(job: Job) -> timedelta:
    delay = FIRST_RETRY_DELAY * (1 << min(job.attempt_count - 1, MAX_RETRY_DOUBLINGS))
    return min(delay, job_definitions[job.name].max_retry_delay)


def calculate_lease_duration(job: Job) -> timedelta:
    """Cover the retry delay, so that a job that kills its worker also backs off."""
    return max(MIN_LEASE_DURATION, calculate_retry_delay(job))


async def run_job(context: AppContext, job_id: UUID) -> None:
    """Run one attempt of the job, unless it is finished, running or not yet due."""
    job = await claim_job(context, job_id)
    if job is None:
        return
    with bound_contextvars(job_id=str(job.id), job_name=job.name):
        try:
            await call_handler(context, job)
        except Exception:
            logger.exception("Attempt %d of the job failed", job.attempt_count)
            await postpone_job(context, job_id, calculate_retry_delay(job))
        else:
            async with context.session_factory.begin() as session:
                await session.execute(delete(Job).where(Job.id == job_id))


async def claim_job(context: AppContext, job_id: UUID) -> Job | None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        job = await session.scalar(
            update(Job)
            .where(Job.id == job_id, Job.run_at <= now)
            .values(attempt_count=Job.attempt_count + 1)
            .returning(Job)
        )
        if job is not None:
            job.run_at = now + calculate_lease_duration(job)
        return job


async def call_handler(context: AppContext, job: Job) -> None:
    definition = job_definitions[job.name]
    # Attempts are counted when claimed, so a job that kills its worker also exhausts them.
    if definition.max_attempts is not None and job.attempt_count > definition.max_attempts:
        logger.error("The job exhausted its %d attempts", definition.max_attempts)
        return
    lease_renewal = asyncio.create_task(renew_lease(context, job))
    try:
        async with asyncio.timeout(definition.timeout.total_seconds()):
            await definition.handler(context, definition.payload_type.model_validate(job.payload))
    finally:
        lease_renewal.cancel()


async def renew_lease(context: AppContext, job: Job) -> None:
    while True:
        await asyncio.sleep(MIN_LEASE_DURATION.total_seconds() / 3)
        # A transcode can outlast a database restart, and then needs the next renewal.
        with contextlib.suppress(DatabaseConnectionError, DBAPIError):
            await postpone_job(context, job.id, calculate_lease_duration(job))


async def postpone_job(context: AppContext, job_id: UUID, delay: timedelta) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Job).where(Job.id == job_id).values(run_at=get_current_time() + delay)
        )
