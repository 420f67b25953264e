import asyncio
import contextlib
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from pydantic import BaseModel
from sqlalchemy import update

from rosemary.core.database import get_current_time
from rosemary.core.job_runner import claim_job
from rosemary.core.jobs import JobDefinition, enqueue_job, job_definitions
from rosemary.core.models import Job
from rosemary.core.tasks import redispatch_due_jobs
from rosemary.core.transactions import open_transaction


class EmptyPayload(BaseModel):
    pass


@pytest.fixture
def definition(monkeypatch):
    definition = JobDefinition("test_job", EmptyPayload, AsyncMock(), max_attempts=2)
    monkeypatch.setitem(job_definitions, definition.name, definition)
    return definition


async def commit_job(context, definition, run_at=None):
    async with open_transaction(context) as session:
        enqueue_job(session, definition, EmptyPayload(), run_at)


async def test_job_runs_once_with_concurrent_workers(context, definition, run_due_jobs):
    await commit_job(context, definition)

    await asyncio.gather(run_due_jobs(), run_due_jobs(), run_due_jobs())

    assert definition.handler.await_count == 1


async def test_job_of_rolled_back_transaction_does_not_run(context, definition, run_due_jobs):
    with contextlib.suppress(RuntimeError):
        async with open_transaction(context) as session:
            enqueue_job(session, definition, EmptyPayload())
            raise RuntimeError

    await run_due_jobs()

    assert definition.handler.await_count == 0


async def test_scheduled_job_does_not_run_early(context, definition, run_due_jobs):
    await commit_job(context, definition, get_current_time() + timedelta(hours=1))

    await run_due_jobs()

    assert definition.handler.await_count == 0


async def test_job_ends_after_max_attempts(context, definition, run_due_jobs, time_machine):
    definition.handler.side_effect = RuntimeError
    await commit_job(context, definition)

    for _ in range(5):
        await run_due_jobs()
        time_machine.move_to(get_current_time() + timedelta(hours=1))

    assert definition.handler.await_count == 2


async def test_job_that_keeps_killing_its_worker_backs_off(context, definition, execute_statement):
    await commit_job(context, definition)
    result = await execute_statement(update(Job).values(attempt_count=50).returning(Job.id))
    earliest_retry_time = get_current_time() + definition.max_retry_delay

    job = await claim_job(context, result.scalar_one())

    assert job.run_at >= earliest_retry_time


async def test_job_is_queued_again_after_broker_loses_it(context, definition):
    queue_key = f"{context.settings.redis_key_prefix}default"
    await commit_job(context, definition)
    await context.redis.delete(queue_key)

    await redispatch_due_jobs(context)

    assert await context.redis.llen(queue_key) == 1


async def test_queue_does_not_grow_while_its_job_waits(context, definition):
    await commit_job(context, definition)

    for _ in range(3):
        await redispatch_due_jobs(context)

    assert await context.redis.llen(f"{context.settings.redis_key_prefix}default") == 1
