import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from rosemary.accounts.models import PlusStatus, User
from rosemary.core.database import get_current_time
from rosemary.media.limits import MEGABYTE
from rosemary.memorials.models import MemberRole
from tests.media.samples import PHOTO, encode_amr, encode_video


@pytest.fixture
def set_plus_period(owner, execute_statement):
    """Return a function that gives the owner a cancelled plan with `remaining_days`."""

    async def set_plus_period(remaining_days):
        period_end = get_current_time() + timedelta(days=remaining_days)
        await execute_statement(
            update(User)
            .where(User.id == owner.id)
            .values(plus_status=PlusStatus.CANCELING, plus_period_end=period_end)
        )

    return set_plus_period


async def test_31st_photo_is_refused(public_memorial, create_media_items, upload_file):
    await create_media_items(public_memorial, 30)

    response = await upload_file(public_memorial, PHOTO)

    assert (response.status_code, response.json()["code"]) == (409, "quota_exceeded")
    assert response.json()["details"] == {"kind": "photo", "used": 30, "limit": 30, "canUpgrade": 1}


async def test_quota_follows_the_content(public_memorial, create_media_items, upload_file):
    await create_media_items(public_memorial, 5, kind="audio")

    assert (await upload_file(public_memorial, encode_amr(1), kind="photo")).status_code == 409


async def test_full_kind_does_not_block_another(public_memorial, create_media_items, upload_file):
    await create_media_items(public_memorial, 3, kind="video")

    assert (await upload_file(public_memorial, PHOTO)).status_code == 201


async def test_failed_items_use_no_quota(public_memorial, create_media_items, upload_file):
    await create_media_items(public_memorial, 5, kind="audio", status="failed")

    assert (await upload_file(public_memorial, encode_amr(1))).status_code == 201


async def test_quota_holds_under_concurrent_uploads(
    public_memorial, create_media_items, upload_file, list_stored_files
):
    await create_media_items(public_memorial, 27)
    initial_file_count = len(list_stored_files())

    responses = await asyncio.gather(*(upload_file(public_memorial, PHOTO) for _ in range(15)))

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 12
    assert len(list_stored_files()) == initial_file_count + 3


async def test_retry_at_the_limit_returns_the_item(
    public_memorial, create_media_items, upload_file
):
    await create_media_items(public_memorial, 4, kind="audio")
    response = await upload_file(public_memorial, encode_amr(1), key="a", kind="audio")

    retry_response = await upload_file(public_memorial, encode_amr(1), key="a", kind="audio")

    assert (retry_response.status_code, retry_response.json()) == (201, response.json())


async def test_editor_uploads_under_the_cancelled_plan_of_the_owner(
    public_memorial, create_media_items, create_member, upload_file, set_plus_period
):
    editor = await create_member(public_memorial, MemberRole.EDITOR)
    await create_media_items(public_memorial, 5, kind="audio")
    await set_plus_period(remaining_days=1)

    assert (await upload_file(public_memorial, encode_amr(1), user=editor)).status_code == 201


async def test_no_upgrade_is_offered_at_the_plus_limit(
    public_memorial, create_media_items, upload_file, set_plus_period
):
    await create_media_items(public_memorial, 50, kind="video")
    await set_plus_period(remaining_days=1)

    response = await upload_file(public_memorial, encode_video())

    assert response.json()["details"] == {"kind": "video", "used": 50, "limit": 50, "canUpgrade": 0}


async def test_lapse_blocks_every_kind_while_one_is_over_its_limit(
    public_memorial, create_media_items, upload_file, set_plus_period
):
    await create_media_items(public_memorial, 4, kind="video")
    await set_plus_period(remaining_days=-1)

    response = await upload_file(public_memorial, PHOTO, kind="photo")

    assert response.json()["details"] == {"kind": "video", "used": 4, "limit": 3, "canUpgrade": 1}


async def test_quota_states_usage_and_limits(client, owner, public_memorial, create_media_item):
    await create_media_item(public_memorial, kind="video", status="uploading")

    response = await client.get(f"/memorials/{public_memorial.id}/quota", headers=owner.headers)

    assert response.json()["video"] == {
        "used": 1,
        "limit": 3,
        "remaining": 2,
        "plusLimit": 50,
        "maxBytes": 500 * MEGABYTE,
        "maxDurationSec": 300,
    }


async def test_usage_lists_only_owned_available_memorials(
    client, owner, user, public_memorial, create_memorial, create_media_items
):
    await create_memorial(owner_id=user.id)
    await create_memorial(deleted_at=get_current_time())
    await create_media_items(public_memorial, 2)

    [usage] = (await client.get("/me/usage", headers=owner.headers)).json()["items"]

    assert usage["memorial"]["id"] == str(public_memorial.id)
    assert usage["quota"]["photo"]["used"] == 2


async def test_plan_limits_list_both_plans(client):
    response = await client.get("/plan/limits")

    assert response.json() == {
        "free": {"photo": 30, "video": 3, "audio": 5},
        "plus": {"photo": 500, "video": 50, "audio": 100},
    }
