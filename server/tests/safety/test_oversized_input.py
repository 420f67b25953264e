"""The API runs in its own process, with less spare memory than the bodies that it receives."""

import sys

import httpx
import psutil
import pytest

from dev.processes import start_api
from rosemary.media.limits import MAX_FILE_BYTES, MEGABYTE
from tests.synchronization import TIMEOUT_SECONDS

SPARE_MEMORY_BYTES = 200 * MEGABYTE
BODY_MEGABYTE_COUNT = MAX_FILE_BYTES // MEGABYTE + 1
MULTIPART_TYPE = "multipart/form-data; boundary=b"
MULTIPART_PREFIX = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit needs Linux.")


@pytest.fixture(scope="module")
def capped_api(settings):
    with start_api(settings) as api:
        process = psutil.Process(api.process.pid)
        limit = process.memory_info().data + SPARE_MEMORY_BYTES
        process.rlimit(psutil.RLIMIT_DATA, (limit, limit))
        yield api


@pytest.fixture
async def client(capped_api, owner):
    options = {"headers": owner.headers, "timeout": TIMEOUT_SECONDS}
    async with httpx.AsyncClient(base_url=capped_api.origin, **options) as client:
        yield client


async def stream_body():
    yield MULTIPART_PREFIX.ljust(MEGABYTE)
    for _ in range(BODY_MEGABYTE_COUNT - 1):
        yield bytes(MEGABYTE)


@pytest.mark.parametrize("has_content_length", [True, False])
@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("/memorials", "application/json"),
        ("/webhooks/payments", "application/json"),
        ("/delete-account", MULTIPART_TYPE),
        ("/staff/login", MULTIPART_TYPE),
        ("/memorials/{}/profile-photo", MULTIPART_TYPE),
        ("/memorials/{}/media", MULTIPART_TYPE),
    ],
)
async def test_oversized_body_is_refused(
    client, public_memorial, path, content_type, has_content_length
):
    headers = {"Content-Type": content_type}
    if has_content_length:
        headers["Content-Length"] = str(BODY_MEGABYTE_COUNT * MEGABYTE)

    response = await client.post(
        path.format(public_memorial.id), content=stream_body(), headers=headers
    )

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("path", "content"),
    [
        pytest.param("/memorials", "[" * 500_000, id="deep nesting"),
        pytest.param("/memorials", '{"bio":' + "9" * 500_000 + "}", id="long number"),
        pytest.param("/orders", '{"expectedItems":[' + "{}," * 300_000 + "{}]}", id="long list"),
    ],
)
async def test_costly_json_within_the_body_limit_is_refused(client, path, content):
    response = await client.post(
        path, content=content, headers={"Content-Type": "application/json"}
    )

    assert response.status_code in (400, 422)
