"""`MEDIA_DIRECTORY` is a small tmpfs in a private mount namespace, which the tests fill."""

import contextlib
import subprocess
import sys
from pathlib import Path

import pytest
from sqlalchemy import update

from rosemary.core.database import get_current_time
from rosemary.core.models import Job
from tests.media.samples import PHOTO, encode_video

DISK_BYTES = 4 * 1024 * 1024

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Mount namespaces need Linux.")


@pytest.fixture
def fill_disk(app, settings, tmp_path, monkeypatch):
    """Yield a context manager during which the disk has no free space."""

    @contextlib.contextmanager
    def fill_disk():
        filler_path = settings.media_directory.with_name("filler")
        with pytest.raises(OSError, match="No space left"):
            filler_path.write_bytes(bytes(2 * DISK_BYTES))
        yield
        filler_path.unlink()

    # The mount exists until `cat` reaches the end of its input.
    script = f'mount -t tmpfs -o size={DISK_BYTES} tmpfs "$0" && echo mounted && exec cat'
    command = ["unshare", "--map-root-user", "--mount", "sh", "-c", script, tmp_path]
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as process:
        if not process.stdout.readline():
            pytest.skip("This host does not allow user namespaces.")
        media_directory = Path(f"/proc/{process.pid}/root{tmp_path}/media")
        monkeypatch.setattr(settings, "media_directory", media_directory)
        yield fill_disk


async def test_upload_to_a_full_disk_is_refused_and_leaves_no_file(
    fill_disk, public_memorial, upload_file, list_stored_files
):
    with fill_disk():
        response = await upload_file(public_memorial, PHOTO)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert list_stored_files() == []


async def test_retries_after_a_full_disk_create_one_item(
    fill_disk, client, owner, public_memorial, upload_file, run_due_jobs, list_stored_files
):
    with fill_disk():
        await upload_file(public_memorial, PHOTO, key="a")

    for _ in range(2):
        await upload_file(public_memorial, PHOTO, key="a")
    await run_due_jobs()

    response = await client.get(f"/memorials/{public_memorial.id}/media/all", headers=owner.headers)
    [item] = response.json()["items"]
    assert item["status"] == "ready"
    assert {path.parent.name for path in list_stored_files()} == {item["storageId"]}


async def test_memorial_stays_readable_on_a_full_disk(
    fill_disk, client, public_memorial, process_file
):
    item = await process_file(PHOTO)

    with fill_disk():
        page = await client.get(f"/m/{public_memorial.qr_slug}")
        photo = await client.get(f"/media/{item['id']}/large.webp")

    assert (page.status_code, photo.status_code) == (200, 200)


@pytest.mark.parametrize("kind", ["photo", "video"])
async def test_accepted_upload_becomes_ready_once_space_is_freed(
    fill_disk,
    client,
    public_memorial,
    upload_file,
    run_due_jobs,
    execute_statement,
    list_stored_files,
    kind,
):
    content = PHOTO if kind == "photo" else encode_video()
    item = (await upload_file(public_memorial, content)).json()
    with fill_disk():
        await run_due_jobs()

    retry = update(Job).values(run_at=get_current_time(), attempt_count=10_000)
    retried_job_count = (await execute_statement(retry)).rowcount
    await run_due_jobs()

    assert retried_job_count == 1
    assert (await client.get(f"/media/{item['id']}")).json()["status"] == "ready"
    assert content in [path.read_bytes() for path in list_stored_files()]
    assert {path.parent.name for path in list_stored_files()} == {item["storageId"]}
