import asyncio
import errno
import hashlib
from unittest.mock import Mock

import pytest
from sqlalchemy import select
from starlette.requests import ClientDisconnect

from rosemary.core.rate_limits import count_attempt
from rosemary.media.limits import MEGABYTE
from rosemary.media.models import MediaItem
from rosemary.media.uploads import UPLOADED_MEGABYTES_PER_USER
from rosemary.memorials.models import MemberRole
from tests.media.samples import CORRUPT_PHOTO, PHOTO

PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
CLOSING_BOUNDARY = b"\r\n--boundary--\r\n"


class UnreadableBody:
    def __aiter__(self):
        return self

    async def __anext__(self):
        pytest.fail("The server read the request body.")


@pytest.fixture
def post_body(client, owner, public_memorial):
    async def post_body(body, *, user=owner, content_length=None, **params):
        headers = user.headers | {"Content-Type": "multipart/form-data; boundary=boundary"}
        if content_length:
            headers["Content-Length"] = str(content_length)
        url = f"/memorials/{public_memorial.id}/media"
        return await client.post(url, content=body, headers=headers, params=params)

    return post_body


async def test_item_is_uploading_until_it_is_processed(public_memorial, upload_file):
    item = (await upload_file(public_memorial, PHOTO)).json()

    assert (item["status"], item["image"], item["bytes"]) == ("uploading", None, len(PHOTO))


async def test_kind_follows_the_content(public_memorial, upload_file):
    response = await upload_file(public_memorial, PHOTO, name="clip.mp4", kind="video")

    assert response.json()["kind"] == "photo"


async def test_original_is_stored_with_its_checksum(
    post_body, execute_statement, list_stored_files
):
    async def stream_single_bytes():
        for byte in PART_HEADER + PHOTO + CLOSING_BOUNDARY:
            yield bytes([byte])

    await post_body(stream_single_bytes())

    checksum = (await execute_statement(select(MediaItem.checksum))).scalar_one()
    assert [path.read_bytes() for path in list_stored_files()] == [PHOTO]
    assert checksum == hashlib.sha256(PHOTO).hexdigest()


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Inés 1980.JPG", "Inés 1980.JPG"),
        ("../scans/a%00b.jpg", "ab.jpg"),
        ("a%20b.jpg", "a b.jpg"),
    ],
)
async def test_file_name_is_sanitized(
    public_memorial, upload_file, execute_statement, name, expected_name
):
    await upload_file(public_memorial, PHOTO, name=name)

    assert (await execute_statement(select(MediaItem.original_name))).scalar_one() == expected_name


async def test_header_replaces_the_file_name(client, owner, public_memorial, execute_statement):
    await client.post(
        f"/memorials/{public_memorial.id}/media",
        files={"file": ("local-copy", PHOTO)},
        headers=owner.headers | {"File-Name": "Zo%C3%AB%201.jpg"},
    )

    assert (await execute_statement(select(MediaItem.original_name))).scalar_one() == "Zoë 1.jpg"


async def test_editor_can_upload(public_memorial, create_member, upload_file):
    editor = await create_member(public_memorial, MemberRole.EDITOR)

    assert (await upload_file(public_memorial, PHOTO, user=editor)).status_code == 201


async def test_access_is_checked_before_the_body_is_read(post_body, public_memorial, create_member):
    response = await post_body(UnreadableBody(), user=await create_member(public_memorial))

    assert response.status_code == 403


async def test_quota_is_checked_before_the_body_is_read(
    post_body, public_memorial, create_media_items
):
    await create_media_items(public_memorial, 3, kind="video")

    assert (await post_body(UnreadableBody(), kind="video")).status_code == 409


@pytest.mark.parametrize(("params", "megabytes"), [({"kind": "photo"}, 26), ({}, 501)])
async def test_size_is_checked_before_the_body_is_read(post_body, params, megabytes):
    response = await post_body(UnreadableBody(), content_length=megabytes * MEGABYTE, **params)

    assert (response.status_code, response.json()["code"]) == (413, "media_too_large")


async def test_endless_body_is_refused_at_the_limit(post_body, list_stored_files):
    async def stream_endlessly():
        yield PART_HEADER
        while True:
            yield bytes(MEGABYTE)

    assert (await post_body(stream_endlessly(), kind="photo")).status_code == 413
    assert list_stored_files() == []


async def test_no_connection_is_held_while_the_body_streams(context, post_body):
    connection_counts = []

    async def stream_photo():
        yield PART_HEADER
        connection_counts.append(context.engine.pool.checkedout())
        yield PHOTO + CLOSING_BOUNDARY

    await post_body(stream_photo())

    assert connection_counts == [0]


async def test_disconnect_leaves_no_file(post_body, list_stored_files):
    async def stream_until_disconnect():
        yield PART_HEADER + PHOTO
        raise ClientDisconnect

    assert (await post_body(stream_until_disconnect())).json()["code"] == "upload_interrupted"
    assert list_stored_files() == []


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        (PART_HEADER + PHOTO, "upload_interrupted"),
        (PART_HEADER.replace(b'"file"', b'"photo"') + CLOSING_BOUNDARY, "validation_failed"),
        (PART_HEADER + b"\r\n" + PART_HEADER + CLOSING_BOUNDARY, "bad_request"),
        (b"--boundary\r\n\x00", "bad_request"),
    ],
    ids=["no closing boundary", "no file field", "two file fields", "malformed header"],
)
async def test_invalid_multipart_body_is_refused(post_body, list_stored_files, body, expected_code):
    assert (await post_body(body)).json()["code"] == expected_code
    assert list_stored_files() == []


async def test_json_body_is_refused(client, owner, public_memorial):
    url = f"/memorials/{public_memorial.id}/media"

    assert (await client.post(url, json={}, headers=owner.headers)).status_code == 400


async def test_full_disk_is_reported(public_memorial, upload_file, list_stored_files, monkeypatch):
    monkeypatch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space")))

    response = await upload_file(public_memorial, PHOTO)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert list_stored_files() == []


async def test_concurrent_retries_create_one_item(public_memorial, upload_file, list_stored_files):
    responses = await asyncio.gather(
        *(upload_file(public_memorial, PHOTO, key="a") for _ in range(4))
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(list_stored_files()) == 1


async def test_retry_replaces_a_failed_item(process_file):
    failed_item = await process_file(CORRUPT_PHOTO, key="a")

    item = await process_file(PHOTO, key="a")

    assert (failed_item["status"], item["status"]) == ("failed", "ready")
    assert item["id"] == failed_item["id"]


@pytest.fixture
async def one_megabyte_remaining(context, owner):
    limit = UPLOADED_MEGABYTES_PER_USER
    async with context.session_factory.begin() as session:
        await count_attempt(session, limit, owner.id, limit.max_count - 1)


@pytest.mark.parametrize("content_length", [2 * MEGABYTE, None])
async def test_daily_volume_is_checked_before_the_body_is_read(
    one_megabyte_remaining, post_body, content_length
):
    response = await post_body(UnreadableBody(), content_length=content_length)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_upload_counts_toward_the_daily_volume(
    one_megabyte_remaining, public_memorial, upload_file
):
    statuses = [(await upload_file(public_memorial, PHOTO)).status_code for _ in range(2)]

    assert statuses == [201, 429]


async def test_retry_returns_its_item_beyond_the_daily_volume(
    one_megabyte_remaining, public_memorial, upload_file
):
    item = (await upload_file(public_memorial, PHOTO, key="a")).json()

    assert (await upload_file(public_memorial, PHOTO, key="a")).json() == item
