import asyncio

import pytest
from sqlalchemy import select

from rosemary.comments.models import CommentStatus
from rosemary.reports.models import Report
from rosemary.reports.service import REPORTS_PER_USER

BODY = {"reason": "spam"}


@pytest.fixture
def list_reports(execute_statement):
    async def list_reports():
        return (
            await execute_statement(select(Report.comment_id, Report.reason, Report.note))
        ).all()

    return list_reports


async def test_unverified_user_reports_memorial(
    client, public_memorial, unverified_user, list_reports
):
    url = f"/memorials/{public_memorial.id}/reports"

    await client.post(url, json=BODY | {"note": "An advert."}, headers=unverified_user.headers)

    assert await list_reports() == [(None, "spam", "An advert.")]


async def test_user_reports_published_comment(
    client, public_memorial, user, create_comment, list_reports
):
    comment = await create_comment(public_memorial)

    await client.post(f"/comments/{comment.id}/reports", json=BODY, headers=user.headers)

    assert await list_reports() == [(comment.id, "spam", "")]


async def test_concurrent_repeats_store_one_report(client, public_memorial, user, list_reports):
    url = f"/memorials/{public_memorial.id}/reports"

    await asyncio.gather(*(client.post(url, json=BODY, headers=user.headers) for _ in range(3)))

    assert len(await list_reports()) == 1


async def test_repeat_without_note_keeps_the_note(client, public_memorial, user, list_reports):
    url = f"/memorials/{public_memorial.id}/reports"
    await client.post(url, json=BODY | {"note": "An advert."}, headers=user.headers)

    await client.post(url, json={"reason": "other", "note": ""}, headers=user.headers)

    assert await list_reports() == [(None, "other", "An advert.")]


@pytest.mark.parametrize("path", ["/memorials/{0.memorial_id}/reports", "/comments/{0.id}/reports"])
async def test_non_member_cannot_report_private_content(
    client, private_memorial, user, create_comment, path
):
    url = path.format(await create_comment(private_memorial))

    response = await client.post(url, json=BODY, headers=user.headers)

    assert response.json()["code"] == "memorial_private"


async def test_only_moderator_reports_pending_comment(
    client, public_memorial, owner, user, create_comment
):
    comment = await create_comment(public_memorial, status=CommentStatus.PENDING)
    url = f"/comments/{comment.id}/reports"

    assert (await client.post(url, json=BODY, headers=user.headers)).status_code == 403
    assert (await client.post(url, json=BODY, headers=owner.headers)).status_code == 204


async def test_reports_are_rate_limited(client, public_memorial, user):
    url = f"/memorials/{public_memorial.id}/reports"
    for _ in range(REPORTS_PER_USER.max_count):
        await client.post(url, json=BODY, headers=user.headers)

    assert (await client.post(url, json=BODY, headers=user.headers)).status_code == 429
