import asyncio
import json
import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from dev.query_log import record_queries
from rosemary.accounts.models import PlusStatus, User
from rosemary.core.database import get_current_time
from rosemary.memorial_detail import cache
from rosemary.memorial_detail.cache import body_cache, load_body
from rosemary.memorial_detail.schemas import MemorialDetail
from rosemary.memorials.batched_access import require_view_permission
from rosemary.memorials.locking import lock_memorial_row
from rosemary.transfers.ownership import change_owner


@pytest.fixture(params=["/memorials/by-slug/", "/m/"])
def cached_url(request, public_memorial):
    return request.param + public_memorial.qr_slug


@pytest.fixture
def patch_memorial(client, public_memorial, owner):
    async def patch_memorial(**fields):
        url = f"/memorials/{public_memorial.id}"
        (await client.patch(url, json=fields, headers=owner.headers)).raise_for_status()

    return patch_memorial


@pytest.fixture
def patch_during_load(monkeypatch, patch_memorial):
    """Return a function that makes an edit commit after the access check of the next load."""
    render_body = cache.render_body

    def patch_during_load(**fields):
        async def patch_and_render_body(*arguments):
            await patch_memorial(**fields)
            return await render_body(*arguments)

        monkeypatch.setattr(cache, "render_body", patch_and_render_body)

    return patch_during_load


@pytest.fixture
def grant_plus(execute_statement):
    async def grant_plus():
        period_end = get_current_time() + timedelta(days=1)
        await execute_statement(
            update(User).values(plus_status=PlusStatus.CANCELING, plus_period_end=period_end)
        )
        return period_end

    return grant_plus


async def test_cached_response_takes_one_query(client, context, cached_url):
    await client.get(cached_url)

    with record_queries(context.engine) as queries:
        await client.get(cached_url)

    assert len(queries) == 1


async def test_simultaneous_misses_share_one_load(client, context, cached_url):
    with record_queries(context.engine) as queries:
        responses = await asyncio.gather(*(client.get(cached_url) for _ in range(5)))

    assert {response.status_code for response in responses} == {200}
    assert sum("memorials.obituary" in query for query in queries) == 1


async def test_matching_etag_gets_304(client, cached_url):
    etag = (await client.get(cached_url)).headers["ETag"]

    response = await client.get(cached_url, headers={"If-None-Match": etag})

    assert (response.status_code, response.headers["Cache-Control"]) == (304, "private, no-cache")


async def test_edit_replaces_cached_response(client, cached_url, patch_memorial):
    etag = (await client.get(cached_url)).headers["ETag"]
    await patch_memorial(bio="A gardener.")

    response = await client.get(cached_url, headers={"If-None-Match": etag})

    assert "A gardener." in response.text


async def test_access_is_checked_before_cache_and_etag(client, cached_url, patch_memorial):
    etag = (await client.get(cached_url)).headers["ETag"]
    await patch_memorial(visibility="private")

    response = await client.get(cached_url, headers={"If-None-Match": etag})

    assert response.status_code == 403


async def test_memorial_made_private_during_load_is_refused(client, cached_url, patch_during_load):
    patch_during_load(visibility="private")

    response = await client.get(cached_url)

    assert response.status_code == 403


async def test_members_get_their_own_signed_urls_if_made_private_during_load(
    context, public_memorial, create_member, create_media_item, patch_during_load
):
    await create_media_item(public_memorial)
    members = [await create_member(public_memorial) for _ in range(2)]
    accesses = [
        await require_view_permission(context, public_memorial.id, member.id) for member in members
    ]
    patch_during_load(visibility="private")

    bodies = await asyncio.gather(
        *(load_body(context, access, "json", MemorialDetail.model_dump_json) for access in accesses)
    )

    viewer_ids = [set(re.findall(r"viewer=([\w-]+)", body.content.decode())) for body in bodies]
    assert viewer_ids == [{str(member.id)} for member in members]


async def test_text_that_existed_only_while_private_is_not_served(
    client, cached_url, patch_memorial, monkeypatch
):
    render_body = cache.render_body

    async def render_body_while_private(*arguments):
        monkeypatch.setattr(cache, "render_body", render_body)
        await patch_memorial(visibility="private", bio="For the family.")
        rendering = await render_body(*arguments)
        await patch_memorial(visibility="public", bio="For everyone.")
        return rendering

    monkeypatch.setattr(cache, "render_body", render_body_while_private)

    assert "For everyone." in (await client.get(cached_url)).text


async def test_role_follows_a_transfer_during_load(context, public_memorial, owner, create_member):
    new_owner = await create_member(public_memorial)
    access = await require_view_permission(context, public_memorial.id, owner.id)
    async with context.session_factory.begin() as session:
        memorial = await lock_memorial_row(session, public_memorial.id)
        await change_owner(session, memorial, new_owner.id)

    body = await load_body(context, access, "json", MemorialDetail.model_dump_json)

    assert json.loads(body.content)["role"] == "editor"


async def test_body_loaded_during_edit_is_not_cached(client, cached_url, patch_during_load):
    body_cache.clear()
    patch_during_load(bio="A gardener.")

    response = await client.get(cached_url)

    assert (response.status_code, len(body_cache)) == (200, 0)


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("gzip;q=0, br", None), ("identity", None)],
)
async def test_encoding_follows_request(client, cached_url, accept_encoding, expected_encoding):
    response = await client.get(cached_url, headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert "Ada Quill" in response.text


async def test_role_is_not_shared_between_viewers(client, public_memorial, owner):
    await client.get(f"/memorials/{public_memorial.id}", headers=owner.headers)

    response = await client.get(f"/memorials/{public_memorial.id}")

    assert response.json()["role"] is None


async def test_signed_urls_are_not_shared_between_members(
    client, private_memorial, create_member, create_media_item
):
    await create_media_item(private_memorial)
    first_member, second_member = [await create_member(private_memorial) for _ in range(2)]
    await client.get(f"/memorials/{private_memorial.id}", headers=first_member.headers)

    response = await client.get(f"/memorials/{private_memorial.id}", headers=second_member.headers)

    assert f"viewer={second_member.id}" in response.json()["gallery"]["items"][0]["url"]


async def test_plus_enabled_follows_purchase(client, public_memorial, grant_plus):
    await client.get(f"/memorials/{public_memorial.id}")
    await grant_plus()

    response = await client.get(f"/memorials/{public_memorial.id}")

    assert response.json()["plusEnabled"] is True


async def test_plus_enabled_follows_clock(client, public_memorial, grant_plus):
    period_end = await grant_plus()
    await client.get(f"/memorials/{public_memorial.id}")

    with time_machine.travel(period_end + timedelta(seconds=1)):
        response = await client.get(f"/memorials/{public_memorial.id}")

    assert response.json()["plusEnabled"] is False
