"""Clients connect to one API process, and writes go through another. Both use a private Redis."""

import asyncio
import json
import time
from contextlib import AsyncExitStack, suppress
from unittest.mock import ANY
from uuid import uuid4

import httpx
import pytest
import redis
from pydantic import SecretStr
from sqlalchemy import delete, update
from websockets.asyncio.client import connect

from dev.processes import start_api
from rosemary.core.database import get_current_time
from rosemary.core.events import build_channel_name, build_memorial_topic, build_user_topic
from rosemary.memorials.models import Memorial, MemorialMember
from rosemary.realtime.connection import ACCESS_CHECKS_PER_IP
from rosemary.realtime.protocol import MAX_MEMORIAL_COUNT, MAX_MESSAGE_BYTES
from tests.servers import RedisServer

TIMEOUT_SECONDS = 30
SUBSCRIBED_EVENT = {"resource": "subscribed", "contentVersions": ANY}
CART_EVENT = {"resource": "cart"}


class EventRedisServer(RedisServer):
    def count_subscribers(self):
        return len(self.client.client_list("pubsub"))

    def wait_for_subscribers(self, expected_count):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            with suppress(redis.ConnectionError):
                if self.count_subscribers() == expected_count:
                    return
            time.sleep(0.05)
        raise TimeoutError(f"Redis did not reach {expected_count} subscribers")


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    server = EventRedisServer(tmp_path_factory.mktemp("redis"))
    server.start_process()
    yield server
    server.kill_process()


@pytest.fixture(scope="module")
def api_processes(settings, redis_server):
    api_settings = settings.model_copy(update={"redis_url": SecretStr(redis_server.url)})
    with start_api(api_settings) as first_api, start_api(api_settings) as second_api:
        yield first_api, second_api


@pytest.fixture
async def open_socket(app, api_processes, redis_server):
    redis_server.wait_for_subscribers(len(api_processes))
    redis_server.client.flushall()
    url = api_processes[0].origin.replace("http", "ws") + "/live"
    async with AsyncExitStack() as stack:
        yield lambda: stack.enter_async_context(connect(url, proxy=None))


@pytest.fixture
def open_subscription(open_socket):
    async def open_subscription(token, *memorials):
        socket = await open_socket()
        await send_request(socket, token, *memorials)
        assert await receive_event(socket) == SUBSCRIBED_EVENT
        return socket

    return open_subscription


@pytest.fixture
async def second_api_client(api_processes):
    async with httpx.AsyncClient(
        base_url=api_processes[1].origin, timeout=TIMEOUT_SECONDS
    ) as client:
        yield client


@pytest.fixture
def edit_memorial(second_api_client, owner):
    async def edit_memorial(memorial):
        response = await second_api_client.patch(
            f"/memorials/{memorial.id}", json={"bio": str(uuid4())}, headers=owner.headers
        )
        response.raise_for_status()

    return edit_memorial


@pytest.fixture
def publish_event(redis_server, settings):
    def publish_event(topic, event):
        message = json.dumps([(topic, json.dumps(event))])
        redis_server.client.publish(build_channel_name(settings), message)

    return publish_event


def build_memorial_event(memorial):
    return {"resource": "memorial", "id": str(memorial.id)}


async def send_request(socket, token, *memorials):
    memorial_ids = [str(memorial.id) for memorial in memorials]
    await socket.send(json.dumps({"token": token, "memorialIds": memorial_ids}))


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def test_edit_in_one_process_reaches_viewer_in_another(
    open_subscription, edit_memorial, public_memorial
):
    socket = await open_subscription(None, public_memorial)

    await edit_memorial(public_memorial)

    assert await receive_event(socket) == build_memorial_event(public_memorial)


async def test_user_receives_only_own_topic(open_subscription, publish_event, user, owner):
    socket = await open_subscription(user.token)

    publish_event(build_user_topic(owner.id), {"resource": "orders"})
    publish_event(build_user_topic(user.id), CART_EVENT)

    assert await receive_event(socket) == CART_EVENT


async def test_request_replaces_subscription(
    open_subscription, publish_event, public_memorial, private_memorial, owner
):
    socket = await open_subscription(None, public_memorial)
    await send_request(socket, owner.token, private_memorial)
    assert await receive_event(socket) == SUBSCRIBED_EVENT

    for memorial in (public_memorial, private_memorial):
        publish_event(build_memorial_topic(memorial.id), build_memorial_event(memorial))

    assert await receive_event(socket) == build_memorial_event(private_memorial)


async def test_confirmation_has_content_versions_of_viewable_memorials(
    open_socket, public_memorial, private_memorial
):
    socket = await open_socket()
    await send_request(socket, None, public_memorial, private_memorial)

    _refusal, confirmation = await receive_event(socket), await receive_event(socket)

    assert confirmation["contentVersions"] == {
        str(public_memorial.id): public_memorial.content_version
    }


async def test_refused_memorial_sends_no_events(open_socket, publish_event, private_memorial, user):
    socket = await open_socket()
    await send_request(socket, user.token, private_memorial)
    assert await receive_event(socket) == {"resource": "refused", "id": str(private_memorial.id)}
    assert await receive_event(socket) == SUBSCRIBED_EVENT

    publish_event(build_memorial_topic(private_memorial.id), build_memorial_event(private_memorial))
    publish_event(build_user_topic(user.id), CART_EVENT)

    assert await receive_event(socket) == CART_EVENT


@pytest.mark.parametrize(
    ("visibility", "statement"),
    [
        pytest.param("private", delete(MemorialMember).filter_by(role="viewer"), id="revoked"),
        pytest.param("public", update(Memorial).values(visibility="private"), id="made_private"),
        pytest.param(
            "public", update(Memorial).values(deleted_at=get_current_time()), id="deleted"
        ),
    ],
)
async def test_viewer_who_loses_access_gets_one_last_event(
    open_subscription,
    publish_event,
    create_memorial,
    create_member,
    execute_statement,
    user,
    visibility,
    statement,
):
    memorial = await create_memorial(visibility=visibility)
    viewer = await create_member(memorial) if visibility == "private" else user
    socket = await open_subscription(viewer.token, memorial)
    await execute_statement(statement)
    publish_event(build_memorial_topic(memorial.id), build_memorial_event(memorial))
    assert await receive_event(socket) == build_memorial_event(memorial)

    publish_event(build_memorial_topic(memorial.id), build_memorial_event(memorial))
    publish_event(build_user_topic(viewer.id), CART_EVENT)

    assert await receive_event(socket) == CART_EVENT


async def test_logout_closes_socket(open_subscription, second_api_client, user):
    socket = await open_subscription(user.token)

    await second_api_client.post("/auth/logout", headers=user.headers)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [
        pytest.param('{"token": "forged", "memorialIds": []}', 4401, id="invalid_token"),
        pytest.param("hello", 1008, id="not_json"),
        pytest.param(b"\xff", 1008, id="binary"),
        pytest.param(
            json.dumps({"memorialIds": [str(uuid4())] * (MAX_MEMORIAL_COUNT + 1)}),
            1008,
            id="too_many_memorials",
        ),
        pytest.param(" " * (MAX_MESSAGE_BYTES + 1), 1009, id="too_large"),
    ],
)
async def test_invalid_request_closes_socket(open_subscription, message, expected_code):
    socket = await open_subscription(None)

    await socket.send(message)

    assert await receive_close_code(socket) == expected_code


async def test_request_beyond_the_rate_limit_closes_socket(
    open_subscription, redis_server, build_ip_counter_key, public_memorial
):
    key = build_ip_counter_key(ACCESS_CHECKS_PER_IP)
    redis_server.client.set(key, ACCESS_CHECKS_PER_IP.max_count - 2)
    socket = await open_subscription(None, public_memorial)

    await send_request(socket, None)

    assert await receive_close_code(socket) == 4429


async def test_sockets_share_database_and_redis_connections(
    open_subscription, edit_memorial, public_memorial, settings, redis_server, api_processes
):
    socket_count = settings.database_pool_size * 3
    sockets = [await open_subscription(None, public_memorial) for _ in range(socket_count)]

    await edit_memorial(public_memorial)

    events = [await receive_event(socket) for socket in sockets]
    assert events == [build_memorial_event(public_memorial)] * socket_count
    assert redis_server.count_subscribers() == len(api_processes)


async def test_redis_restart_makes_clients_reconnect(
    open_subscription, edit_memorial, public_memorial, redis_server
):
    socket = await open_subscription(None, public_memorial)

    redis_server.kill_process()
    redis_server.start_process()

    assert await receive_close_code(socket) == 1012
    new_socket = await open_subscription(None, public_memorial)
    await edit_memorial(public_memorial)
    assert await receive_event(new_socket) == build_memorial_event(public_memorial)
