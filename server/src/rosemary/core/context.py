"""The connections and settings that request handlers and jobs share."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Annotated

from celery import Celery
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from rosemary.core.services import Services
from rosemary.core.settings import Settings

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    services: Services
    engine: AsyncEngine
    session_factory: async_sessionmaker[AsyncSession]
    redis: Redis
    celery: Celery


@asynccontextmanager
async def open_context(
    settings: Settings, services: Services, engine: AsyncEngine, celery: Celery
) -> AsyncIterator[AppContext]:
    """Yield a context for the running event loop; close Redis and `engine` on exit."""
    redis = Redis.from_url(
        settings.redis_url.get_secret_value(),
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=1),
    )
    session_factory = async_sessionmaker(engine, expire_on_commit=False)
    try:
        yield AppContext(settings, services, engine, session_factory, redis, celery)
    finally:
        await redis.aclose()
        await engine.dispose()


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
