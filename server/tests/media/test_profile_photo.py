import pytest
from sqlalchemy import select

from rosemary.core.job_runner import run_job
from rosemary.core.models import Job
from tests.media.samples import CORRUPT_PHOTO, PHOTO, encode_amr

ROUTE = "profile-photo"


@pytest.fixture
def get_memorial(client, public_memorial):
    async def get_memorial():
        return (await client.get(f"/memorials/{public_memorial.id}")).json()

    return get_memorial


async def test_ready_photo_becomes_the_profile_photo(process_file, get_memorial):
    item = await process_file(PHOTO, route=ROUTE)

    assert (await get_memorial())["photo"] == item["image"]


async def test_profile_photo_is_not_in_the_gallery(client, public_memorial, process_file):
    await process_file(PHOTO, route=ROUTE)

    assert (await client.get(f"/memorials/{public_memorial.id}/media")).json()["items"] == []


async def test_profile_photo_ignores_the_quota(public_memorial, create_media_items, upload_file):
    await create_media_items(public_memorial, 4, kind="video")

    assert (await upload_file(public_memorial, PHOTO, route=ROUTE)).status_code == 201


async def test_replacement_deletes_the_earlier_files(process_file, list_stored_files):
    await process_file(PHOTO, route=ROUTE)

    item = await process_file(PHOTO, route=ROUTE)

    assert {path.parent.name for path in list_stored_files()} == {item["storageId"]}


async def test_failed_replacement_keeps_the_earlier_photo(process_file, get_memorial):
    item = await process_file(PHOTO, route=ROUTE)

    await process_file(CORRUPT_PHOTO, route=ROUTE)

    assert (await get_memorial())["photoMediaId"] == item["id"]


@pytest.mark.parametrize("job_order", [Job.created_at.asc(), Job.created_at.desc()])
async def test_later_upload_wins_in_any_processing_order(
    context, public_memorial, upload_file, execute_statement, get_memorial, job_order
):
    await upload_file(public_memorial, PHOTO, route=ROUTE)
    later_item = (await upload_file(public_memorial, PHOTO, route=ROUTE)).json()

    for job_id in (await execute_statement(select(Job.id).order_by(job_order))).scalars():
        await run_job(context, job_id)

    assert (await get_memorial())["photoMediaId"] == later_item["id"]


async def test_recording_is_refused(public_memorial, upload_file):
    response = await upload_file(public_memorial, encode_amr(1), route=ROUTE)

    assert response.json()["code"] == "media_unsupported"


async def test_removal_also_deletes_a_pending_photo(
    client,
    owner,
    public_memorial,
    process_file,
    upload_file,
    run_due_jobs,
    get_memorial,
    list_stored_files,
):
    await process_file(PHOTO, route=ROUTE)
    await upload_file(public_memorial, PHOTO, route=ROUTE)

    await client.delete(f"/memorials/{public_memorial.id}/{ROUTE}", headers=owner.headers)
    await run_due_jobs()

    assert (await get_memorial())["photo"] is None
    assert list_stored_files() == []
