"""Checks for a process supervisor, a load balancer and a monitor."""

import asyncio
import os
from datetime import timedelta

from fastapi import APIRouter
from redis.exceptions import RedisError
from sqlalchemy import exists, or_, select

from rosemary.core.context import AppContext, Context
from rosemary.core.database import get_current_time
from rosemary.core.errors import ServiceUnavailableError
from rosemary.core.models import Job
from rosemary.core.transactions import open_autocommit_session
from rosemary.operations.schema import is_schema_current

router = APIRouter(include_in_schema=False)

MAX_JOB_DELAY = timedelta(hours=1)
MAX_JOB_ATTEMPT_COUNT = 5


async def is_redis_reachable(context: AppContext) -> bool:
    try:
        return bool(await context.redis.ping())
    except RedisError:
        return False


async def has_delayed_jobs(context: AppContext) -> bool:
    is_delayed = or_(
        Job.run_at < get_current_time() - MAX_JOB_DELAY, Job.attempt_count > MAX_JOB_ATTEMPT_COUNT
    )
    async with open_autocommit_session(context) as session:
        return bool(await session.scalar(select(exists().where(is_delayed))))


@router.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def get_readiness(context: Context) -> dict[str, str]:
    """Fail only if requests would fail. They succeed without Redis or workers."""
    if not await asyncio.to_thread(os.access, context.settings.media_directory, os.W_OK):
        raise ServiceUnavailableError("MEDIA_DIRECTORY is missing or not writable.")
    if not await is_schema_current(context):
        raise ServiceUnavailableError(
            "The database revision is not that of this release; run `rosemary migrate`."
        )
    return {
        "status": "ok",
        "jobs": "delayed" if await has_delayed_jobs(context) else "ok",
        "redis": "ok" if await is_redis_reachable(context) else "unreachable",
    }
