"""Fixed-window rate limits: exact ones in PostgreSQL, per-IP ones in Redis."""

import hashlib
import ipaddress
import logging
import math
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from fastapi.requests import HTTPConnection
from redis.exceptions import RedisError
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext, Context
from rosemary.core.database import get_current_time
from rosemary.core.errors import RateLimitedError
from rosemary.core.models import AttemptCounter

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def hash_key(self, subject: object) -> str:
        """Return the counter key of `subject`, hashed so that it holds no address."""
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()

    def check_count(self, count: int, window_end: datetime) -> None:
        if count > self.max_count:
            remaining_seconds = math.ceil((window_end - get_current_time()).total_seconds())
            raise RateLimitedError(self.name, max(remaining_seconds, 1))


async def count_attempt(
    session: AsyncSession, limit: RateLimit, subject: object, weight: int = 1
) -> None:
    """Add `weight` to the counter of `subject` in the current transaction; raise above `limit`."""
    now = get_current_time()
    is_expired = AttemptCounter.expires_at <= now
    result = await session.execute(
        insert(AttemptCounter)
        .values(
            key_hash=limit.hash_key(subject), attempt_count=weight, expires_at=now + limit.window
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case(
                    (is_expired, weight), else_=AttemptCounter.attempt_count + weight
                ),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=AttemptCounter.expires_at
                ),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    limit.check_count(*result.one())


async def require_remaining_attempts(
    session: AsyncSession, limit: RateLimit, subject: object, weight: int
) -> None:
    """Raise if `count_attempt` would raise for `weight`. The counter does not change."""
    counter = await session.get(AttemptCounter, limit.hash_key(subject))
    if counter and counter.expires_at > get_current_time():
        limit.check_count(counter.attempt_count + weight, counter.expires_at)


async def reset_attempts(session: AsyncSession, limit: RateLimit, subject: object) -> None:
    await session.execute(
        delete(AttemptCounter).where(AttemptCounter.key_hash == limit.hash_key(subject))
    )


def get_client_network(connection: HTTPConnection) -> str:
    """Return the client's IPv4 address, or its /64 network, which one IPv6 subscriber owns."""
    host = connection.client.host if connection.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, 64), strict=False))


async def count_ip_request(
    context: AppContext, limit: RateLimit, connection: HTTPConnection, weight: int = 1
) -> None:
    """Add `weight` to the client's counter; raise above `limit`. Without Redis, do nothing."""
    key_hash = limit.hash_key(get_client_network(connection))
    key = f"{context.settings.redis_key_prefix}rate:{key_hash}"
    try:
        async with context.redis.pipeline(transaction=False) as pipeline:
            pipeline.incrby(key, weight)
            pipeline.expire(key, limit.window, nx=True)
            pipeline.ttl(key)
            count, _, remaining_seconds = await pipeline.execute()
    except RedisError as error:
        logger.warning("Skipped rate limit %r: %s", limit.name, type(error).__name__)
        return
    limit.check_count(count, get_current_time() + timedelta(seconds=remaining_seconds))


def limit_requests_per_ip(limit: RateLimit) -> Callable[..., Awaitable[None]]:
    """Return a route dependency that enforces `limit`."""

    async def count_request(connection: HTTPConnection, context: Context) -> None:
        await count_ip_request(context, limit, connection)

    return count_request
