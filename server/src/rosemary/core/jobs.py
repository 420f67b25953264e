"""Declares and enqueues background jobs. `job_runner` executes them."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any, Generic, TypeVar
from uuid import uuid4

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.models import Job

PayloadT = TypeVar("PayloadT", bound=BaseModel)
JobHandler = Callable[[AppContext, PayloadT], Awaitable[None]]
PeriodicJobHandler = Callable[[AppContext], Awaitable[None]]


class JobQueue(StrEnum):
    DEFAULT = "default"
    TRANSCODE = "transcode"


@dataclass(frozen=True)
class JobDefinition(Generic[PayloadT]):
    """A kind of job. `name` and the payload are stored, so later releases must still read them.

    `handler` must be idempotent and must not block the event loop. With `is_short`, the first
    attempt runs in the enqueuing process instead of on `queue`. After `max_attempts` failures
    (None retries forever) the job is deleted.
    """

    name: str
    payload_type: type[PayloadT]
    handler: JobHandler[PayloadT]
    queue: JobQueue = JobQueue.DEFAULT
    is_short: bool = False
    timeout: timedelta = timedelta(minutes=5)
    max_attempts: int | None = None
    max_retry_delay: timedelta = timedelta(minutes=20)


job_definitions: dict[str, JobDefinition[Any]] = {}
periodic_jobs: dict[str, tuple[PeriodicJobHandler, timedelta]] = {}


def register_job(definition: JobDefinition[PayloadT]) -> JobDefinition[PayloadT]:
    job_definitions[definition.name] = definition
    return definition


def register_periodic_job(
    interval: timedelta,
) -> Callable[[PeriodicJobHandler], PeriodicJobHandler]:
    """Decorate a function in a `tasks` module so that Celery beat runs it every `interval`."""

    def register_handler(handler: PeriodicJobHandler) -> PeriodicJobHandler:
        periodic_jobs[handler.__name__] = (handler, interval)
        return handler

    return register_handler


def get_pending_jobs(session: AsyncSession) -> list[Job]:
    """Return the jobs to dispatch when `session` commits."""
    jobs: list[Job] = session.info.setdefault("pending_jobs", [])
    return jobs


def enqueue_job(
    session: AsyncSession,
    definition: JobDefinition[PayloadT],
    payload: PayloadT,
    run_at: datetime | None = None,
) -> None:
    """Store a job in the transaction of `session`. It runs after the commit, or at `run_at`."""
    job = Job(
        id=uuid4(),
        name=definition.name,
        payload=payload.model_dump(mode="json"),
        run_at=run_at or get_current_time(),
    )
    session.add(job)
    if run_at is None:
        get_pending_jobs(session).append(job)
