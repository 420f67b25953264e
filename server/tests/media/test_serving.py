import asyncio

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete, update

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.media import rendition_routes
from rosemary.memorials.models import Memorial, MemorialMember, Visibility


@pytest.fixture(params=[rendition_routes.MAX_BUFFERED_FILE_BYTES, 0], ids=["buffered", "streamed"])
async def public_url(request, monkeypatch, public_memorial, create_media_item):
    monkeypatch.setattr(rendition_routes, "MAX_BUFFERED_FILE_BYTES", request.param)
    return f"/media/{(await create_media_item(public_memorial, 'video')).id}/video.mp4"


@pytest.fixture
async def viewer(private_memorial, create_member):
    return await create_member(private_memorial)


@pytest.fixture
async def signed_url(client, viewer, private_memorial, create_media_item):
    item = await create_media_item(private_memorial)
    return (await client.get(f"/media/{item.id}", headers=viewer.headers)).json()["url"]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_rendition_must_be_revalidated(client, public_url, method):
    headers = (await client.request(method, public_url)).headers

    assert headers["Content-Type"] == "video/mp4"
    assert headers["Cache-Control"] == "private, no-cache"
    assert headers["X-Content-Type-Options"] == "nosniff"


async def test_head_states_the_length_of_the_body(client, public_url):
    content = (await client.get(public_url)).content

    assert (await client.head(public_url)).headers["Content-Length"] == str(len(content))


async def test_range_is_supported(client, public_url):
    response = await client.get(public_url, headers={"Range": "bytes=6-8"})

    assert (response.status_code, response.content) == (206, b"mp4")


async def test_matching_etag_gets_304(client, public_url):
    headers = {"If-None-Match": (await client.get(public_url)).headers["ETag"]}

    assert (await client.get(public_url, headers=headers)).status_code == 304


@pytest.mark.parametrize(
    ("columns", "expected_status"),
    [({"visibility": Visibility.PRIVATE}, 403), ({"deleted_at": get_current_time()}, 404)],
)
async def test_access_is_checked_before_304(
    client, public_url, execute_statement, columns, expected_status
):
    headers = {"If-None-Match": (await client.get(public_url)).headers["ETag"]}

    await execute_statement(update(Memorial).values(columns))

    assert (await client.get(public_url, headers=headers)).status_code == expected_status


@pytest.mark.parametrize("name", ["original.mov", "audio.m4a", "%00"])
async def test_only_existing_renditions_are_served(client, owner, public_url, name):
    response = await client.get(public_url.replace("video.mp4", name), headers=owner.headers)

    assert response.is_client_error


async def test_signed_url_needs_no_token(client, signed_url):
    assert (await client.get(signed_url)).status_code == 200


async def test_signature_is_bound_to_its_viewer(client, owner, viewer, signed_url):
    response = await client.get(signed_url.replace(str(viewer.id), str(owner.id)))

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("method", "headers"), [("GET", {}), ("HEAD", {}), ("GET", {"Range": "bytes=0-1"})]
)
async def test_revocation_invalidates_a_signed_url(
    client, viewer, signed_url, execute_statement, method, headers
):
    await execute_statement(delete(MemorialMember).where(MemorialMember.user_id == viewer.id))

    assert (await client.request(method, signed_url, headers=headers)).status_code == 403


async def test_signature_does_not_admit_a_simultaneous_request(client, signed_url):
    unsigned_url = signed_url.partition("?")[0]

    responses = await asyncio.gather(client.get(signed_url), client.get(unsigned_url))

    assert [response.status_code for response in responses] == [200, 403]


async def test_account_closure_invalidates_a_signed_url(
    client, viewer, signed_url, execute_statement
):
    await execute_statement(
        update(User).where(User.id == viewer.id).values(deleted_at=get_current_time())
    )

    assert (await client.get(signed_url)).status_code == 403


async def test_no_connection_is_held_while_the_file_streams(app, context, public_url):
    connection_counts = set()

    async def record_connection_counts(scope, receive, send):
        async def send_message(message):
            connection_counts.add(context.engine.pool.checkedout())
            await send(message)

        await app(scope, receive, send_message)

    async with AsyncClient(transport=ASGITransport(record_connection_counts)) as client:
        await client.get(context.settings.app_origin + public_url)

    assert connection_counts == {0}
