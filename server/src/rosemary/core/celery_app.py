"""The Celery application: a client for the API, and the worker with its schedule."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

from celery import Celery

from rosemary.core.context import REDIS_TIMEOUT_SECONDS, AppContext, open_context
from rosemary.core.discovery import import_feature_modules
from rosemary.core.engine import create_database_engine
from rosemary.core.job_runner import RUN_JOB_TASK_NAME, run_job
from rosemary.core.jobs import JobQueue, periodic_jobs
from rosemary.core.services import Services
from rosemary.core.settings import Settings

ResultT = TypeVar("ResultT")

TASK_TIME_LIMIT_SECONDS = 3600


def create_celery(settings: Settings) -> Celery:
    celery = Celery("rosemary", broker=settings.redis_url.get_secret_value())
    celery.conf.update(
        task_default_queue=JobQueue.DEFAULT.value,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        task_ignore_result=True,
        task_publish_retry=False,
        task_time_limit=TASK_TIME_LIMIT_SECONDS,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "visibility_timeout": 2 * TASK_TIME_LIMIT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
    )
    return celery


def run_async_task(
    settings: Settings,
    services: Services,
    task: Callable[[AppContext], Awaitable[ResultT]],
    celery: Celery | None = None,
) -> ResultT:
    """Run `task` from synchronous code: a Celery task, which passes `celery`, or a command."""

    async def run_in_context() -> ResultT:
        # Each call has its own event loop, and a connection pool cannot cross event loops.
        engine = create_database_engine(settings, is_pooled=False)
        client = celery or create_celery(settings)
        async with open_context(settings, services, engine, client) as context:
            return await task(context)

    return asyncio.run(run_in_context())


def create_worker(settings: Settings, services: Services) -> Celery:
    import_feature_modules("models")
    import_feature_modules("tasks")
    celery = create_celery(settings)

    @celery.task(name=RUN_JOB_TASK_NAME, shared=False)
    def run_stored_job(job_id: str) -> None:
        run_async_task(settings, services, lambda context: run_job(context, UUID(job_id)), celery)

    @celery.task(name="run_periodic_job", shared=False)
    def run_periodic_job(name: str) -> None:
        handler, _interval = periodic_jobs[name]
        run_async_task(settings, services, handler, celery)

    celery.conf.beat_schedule = {
        name: {
            "task": "run_periodic_job",
            "args": [name],
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for name, (_handler, interval) in periodic_jobs.items()
    }
    return celery
