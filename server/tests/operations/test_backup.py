"""Runs the two scripts of docs/backup.md as they are written there."""

import asyncio
import re
from datetime import timedelta

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import select, update

from dev.settings import SERVER_DIRECTORY
from rosemary.app import create_app
from rosemary.core.database import get_current_time
from rosemary.core.file_deletion import SUSPENDED_DELETION_DELAY, suspend_file_deletion
from rosemary.core.job_runner import run_job
from rosemary.core.models import Job
from rosemary.core.services import Services
from rosemary.deletion.tasks import purge_expired_deletions
from rosemary.memorials.models import Memorial
from tests.media.samples import PHOTO
from tests.synchronization import ProgramWrapper

MANUAL = (SERVER_DIRECTORY.parent / "docs" / "backup.md").read_text()
BACKUP_SCRIPT, RESTORE_SCRIPT = re.findall(r"```sh\n(.*?)```", MANUAL, re.DOTALL)


@pytest.fixture
def run_script(production_environment, tmp_path):
    async def run_script(script, **variables):
        environment = production_environment | {
            "BACKUP_DIRECTORY": tmp_path / "backup",
            **variables,
        }
        process = await asyncio.create_subprocess_exec("sh", "-ec", script, env=environment)
        return await process.wait()

    return run_script


async def list_photo_statuses(settings, media_ids):
    """Start a server, run its pending photo jobs, and request the rendition of each item."""
    app = create_app(settings, Services())
    async with (
        app.router.lifespan_context(app),
        app.state.context.session_factory() as session,
        AsyncClient(transport=ASGITransport(app), base_url=settings.app_origin) as client,
    ):
        for job_id in await session.scalars(select(Job.id).filter_by(name="render_photo")):
            await run_job(app.state.context, job_id)
        responses = [await client.get(f"/media/{media_id}/large.webp") for media_id in media_ids]
    return [response.status_code for response in responses]


async def test_backup_during_uploads_and_purges_restores_every_item_of_the_dump(
    client,
    context,
    owner,
    public_memorial,
    private_memorial,
    create_media_item,
    upload_file,
    execute_statement,
    run_due_jobs,
    run_script,
    empty_settings,
    tmp_path,
):
    deleted_item = await create_media_item(public_memorial)
    purged_item = await create_media_item(private_memorial)
    pending_item = (await upload_file(public_memorial, PHOTO)).json()
    deleted_at = get_current_time() - timedelta(days=31)
    await execute_statement(
        update(Memorial).filter_by(id=private_memorial.id).values(deleted_at=deleted_at)
    )
    pg_dump = ProgramWrapper(tmp_path, "pg_dump")

    with pg_dump.block_exit():
        backup = asyncio.create_task(run_script(BACKUP_SCRIPT, PATH=pg_dump.search_path))
        await pg_dump.wait_for_output()
        (await upload_file(public_memorial, PHOTO)).raise_for_status()
        (await client.delete(f"/media/{deleted_item.id}", headers=owner.headers)).raise_for_status()
        await purge_expired_deletions(context)
        await run_due_jobs()
    backup_status = await backup
    restore_status = await run_script(
        RESTORE_SCRIPT,
        DATABASE_URL=empty_settings.database_url.get_secret_value(),
        MEDIA_DIRECTORY=empty_settings.media_directory,
    )

    assert (backup_status, restore_status) == (0, 0)
    restored_names = {path.name for path in empty_settings.media_directory.glob("memorials/*/*")}
    storage_ids = (deleted_item.storage_id, purged_item.storage_id, pending_item["storageId"])
    assert restored_names == set(map(str, storage_ids))
    media_ids = (deleted_item.id, pending_item["id"])
    assert await list_photo_statuses(empty_settings, media_ids) == [200, 200]


async def test_backup_of_an_unmounted_media_directory_fails_and_keeps_the_earlier_copy(
    public_memorial, create_media_item, run_script, tmp_path
):
    await create_media_item(public_memorial)
    await run_script(BACKUP_SCRIPT)

    exit_status = await run_script(BACKUP_SCRIPT, MEDIA_DIRECTORY=tmp_path / "unmounted")

    assert exit_status != 0
    assert len(list(tmp_path.glob("backup/memorials/*/*/original.jpg"))) == 1


async def test_suspended_deletion_runs_after_the_backup(
    client,
    context,
    owner,
    public_memorial,
    create_media_item,
    run_due_jobs,
    list_stored_files,
    time_machine,
):
    item = await create_media_item(public_memorial)
    async with suspend_file_deletion(context):
        await client.delete(f"/media/{item.id}", headers=owner.headers)
        await run_due_jobs()
    time_machine.move_to(get_current_time() + SUSPENDED_DELETION_DELAY)

    await run_due_jobs()

    assert list_stored_files() == []
