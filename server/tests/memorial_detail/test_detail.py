from datetime import UTC, datetime

import pytest
from sqlalchemy import text

from dev.query_log import record_queries
from rosemary.comments.models import CommentStatus
from rosemary.comments.queries import PAGE_SIZE
from rosemary.media.listing import GALLERY_PAGE_SIZE


async def test_detail_holds_every_section(
    client, public_memorial, create_timeline_event, create_media_item, create_comment
):
    event = await create_timeline_event(public_memorial)
    photo = await create_media_item(public_memorial)
    recording = await create_media_item(public_memorial, "audio")
    comment = await create_comment(public_memorial)

    detail = (await client.get(f"/memorials/by-slug/{public_memorial.qr_slug}")).json()

    assert [item["id"] for item in detail["timelineEvents"]] == [str(event.id)]
    assert [item["id"] for item in detail["gallery"]["items"]] == [str(photo.id)]
    assert [item["id"] for item in detail["recordings"]] == [str(recording.id)]
    assert [item["id"] for item in detail["comments"]["items"]] == [str(comment.id)]


async def test_counts_omit_unpublished_content(
    client, public_memorial, owner, create_media_item, create_comment
):
    for status in ("ready", "uploading", "failed"):
        await create_media_item(public_memorial, status=status)
    await create_media_item(public_memorial, is_profile_photo=True)
    for status in CommentStatus:
        await create_comment(public_memorial, status=status)

    detail = (await client.get(f"/memorials/{public_memorial.id}", headers=owner.headers)).json()

    assert detail["mediaCounts"] == {"photo": 1, "video": 0, "audio": 0}
    assert detail["commentCount"] == 1


async def test_query_count_does_not_grow_with_content(
    client, context, public_memorial, create_media_item, create_comment
):
    async def add_content_and_count_queries(photo_count, comment_count):
        for _ in range(photo_count):
            await create_media_item(public_memorial)
        for _ in range(comment_count):
            await create_comment(public_memorial)
        with record_queries(context.engine) as queries:
            (await client.get(f"/memorials/{public_memorial.id}")).raise_for_status()
        return len(queries)

    expected_count = await add_content_and_count_queries(1, 1)

    assert await add_content_and_count_queries(GALLERY_PAGE_SIZE, PAGE_SIZE) == expected_count


async def test_timestamps_ignore_the_time_zone_of_the_database(
    client, context, public_memorial, create_comment, execute_statement
):
    await create_comment(public_memorial, created_at=datetime(2025, 3, 1, 23, 30, tzinfo=UTC))
    alter_database = f'ALTER DATABASE "{context.engine.url.database}"'
    await execute_statement(text(f"{alter_database} SET TimeZone = 'Asia/Tokyo'"))
    await context.engine.dispose()

    detail = (await client.get(f"/memorials/{public_memorial.id}")).json()

    await execute_statement(text(f"{alter_database} RESET TimeZone"))
    assert detail["comments"]["items"][0]["createdAt"] == "2025-03-01T23:30:00Z"


@pytest.mark.parametrize("date", ["0001-01-01", "0950-06-09", "9999-12-31"])
async def test_event_keeps_a_date_at_the_limits_of_the_calendar(
    client, public_memorial, create_timeline_event, date
):
    await create_timeline_event(public_memorial, date=date)

    detail = (await client.get(f"/memorials/{public_memorial.id}")).json()

    assert detail["timelineEvents"][0]["date"] == date
