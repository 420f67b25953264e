from unittest.mock import Mock

import pytest
from httpx import ASGITransport, AsyncClient
from redis.exceptions import ConnectionError as RedisConnectionError

from rosemary.accounts.limits import AUTH_REQUESTS_PER_IP

LIMITED_ADDRESS = "127.0.0.7"
OTHER_ADDRESS = "127.0.0.8"


@pytest.fixture(autouse=True)
async def exhaust_ip_limit(context, build_ip_counter_key):
    key = build_ip_counter_key(AUTH_REQUESTS_PER_IP, LIMITED_ADDRESS)
    await context.redis.set(key, AUTH_REQUESTS_PER_IP.max_count)


async def request_reset(client, forwarded_for):
    return await client.post(
        "/auth/password-reset",
        json={"email": "ruth@example.com"},
        headers={"X-Forwarded-For": forwarded_for},
    )


async def test_address_over_limit_is_refused(client):
    assert (await request_reset(client, LIMITED_ADDRESS)).status_code == 429


async def test_other_address_behind_same_proxy_is_allowed(client):
    assert (await request_reset(client, OTHER_ADDRESS)).status_code == 204


async def test_forwarded_address_from_untrusted_peer_is_ignored(app, settings):
    transport = ASGITransport(app, client=(LIMITED_ADDRESS, 1234))
    async with AsyncClient(transport=transport, base_url=settings.app_origin) as client:
        assert (await request_reset(client, OTHER_ADDRESS)).status_code == 429


async def test_limit_fails_open_without_redis(client, context, monkeypatch):
    monkeypatch.setattr(context.redis, "pipeline", Mock(side_effect=RedisConnectionError))

    assert (await request_reset(client, LIMITED_ADDRESS)).status_code == 204
