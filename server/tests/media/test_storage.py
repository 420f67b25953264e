import errno
from datetime import timedelta
from unittest.mock import Mock

import pytest
import pyvips
from sqlalchemy import update

from rosemary.core.database import get_current_time
from rosemary.core.file_deletion import enqueue_file_deletion
from rosemary.core.models import Job
from rosemary.core.storage import get_staging_root, store_files
from rosemary.media import images, processing, uploads
from rosemary.media.tasks import delete_abandoned_uploads
from tests.media.samples import PHOTO


async def test_deleting_an_item_deletes_only_its_files(
    client, owner, public_memorial, create_media_items, run_due_jobs, list_stored_files
):
    deleted_item, kept_item = await create_media_items(public_memorial, 2)

    await client.delete(f"/media/{deleted_item.id}", headers=owner.headers)
    await run_due_jobs()

    assert {path.parent.name for path in list_stored_files()} == {str(kept_item.storage_id)}


async def test_deleting_the_files_of_a_memorial_keeps_the_others(
    context, public_memorial, private_memorial, create_media_item, run_due_jobs, list_stored_files
):
    await create_media_item(public_memorial)
    kept_item = await create_media_item(private_memorial)

    async with context.session_factory.begin() as session:
        enqueue_file_deletion(session, public_memorial.id)
    await run_due_jobs()

    assert {path.parent.name for path in list_stored_files()} == {str(kept_item.storage_id)}


async def test_item_deleted_during_processing_leaves_no_file(
    client, owner, public_memorial, upload_file, run_due_jobs, list_stored_files, monkeypatch
):
    write_renditions = processing.write_renditions

    async def write_renditions_and_delete_item(settings, item, output_directory):
        image = await write_renditions(settings, item, output_directory)
        await client.delete(f"/media/{item.id}", headers=owner.headers)
        await run_due_jobs()
        return image

    monkeypatch.setattr(processing, "write_renditions", write_renditions_and_delete_item)
    await upload_file(public_memorial, PHOTO)

    await run_due_jobs()

    assert list_stored_files() == []


@pytest.mark.parametrize(("age_hours", "is_kept"), [(1, True), (4, False)])
async def test_only_stale_staging_files_are_deleted(context, time_machine, age_hours, is_kept):
    path = get_staging_root(context.settings) / "upload-1" / "upload"
    path.parent.mkdir(parents=True)
    path.write_bytes(PHOTO)
    time_machine.move_to(get_current_time() + timedelta(hours=age_hours))

    await delete_abandoned_uploads(context)

    assert path.exists() is is_kept


async def test_original_without_a_committed_row_is_deleted(
    public_memorial, upload_file, run_due_jobs, list_stored_files, monkeypatch, time_machine
):
    def store_files_and_fail(paths, storage_directory):
        store_files(paths, storage_directory)
        raise RuntimeError("Simulated crash before the commit")

    monkeypatch.setattr(uploads, "store_files", store_files_and_fail)
    with pytest.raises(RuntimeError):
        await upload_file(public_memorial, PHOTO)
    time_machine.move_to(get_current_time() + timedelta(days=1))

    await run_due_jobs()

    assert list_stored_files() == []


async def test_committed_original_is_kept(
    process_file, run_due_jobs, list_stored_files, time_machine
):
    await process_file(PHOTO)
    time_machine.move_to(get_current_time() + timedelta(days=1))

    await run_due_jobs()

    assert PHOTO in [path.read_bytes() for path in list_stored_files()]


async def test_processing_is_retried_after_a_full_disk(
    client, public_memorial, upload_file, run_due_jobs, monkeypatch, time_machine
):
    item = (await upload_file(public_memorial, PHOTO)).json()
    with monkeypatch.context() as patch:
        patch.setattr("os.fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space")))
        await run_due_jobs()
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    await run_due_jobs()

    assert (await client.get(f"/media/{item['id']}")).json()["status"] == "ready"


async def test_item_becomes_ready_after_any_number_of_failed_attempts(
    client, owner, public_memorial, upload_file, run_due_jobs, execute_statement
):
    item = (await upload_file(public_memorial, PHOTO)).json()
    await execute_statement(update(Job).values(attempt_count=10_000))

    await run_due_jobs()

    response = await client.get(f"/media/{item['id']}", headers=owner.headers)
    assert response.json()["status"] == "ready"


async def test_original_is_kept_when_the_decoder_fails(
    process_file, list_stored_files, monkeypatch
):
    monkeypatch.setattr(images, "decode_large_image", Mock(side_effect=pyvips.Error("no memory")))

    item = await process_file(PHOTO)

    assert item["status"] == "failed"
    assert [path.read_bytes() for path in list_stored_files()] == [PHOTO]
