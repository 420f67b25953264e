import pytest

from dev.query_log import record_queries
from rosemary.comments.models import CommentStatus
from rosemary.core.database import get_current_time
from rosemary.memorials.models import MemberRole


async def test_list_omits_memorials_of_other_users(client, public_memorial, user):
    response = await client.get("/memorials", headers=user.headers)

    assert response.json()["items"] == []


async def test_list_omits_deleted_memorials(client, create_memorial, owner):
    await create_memorial(deleted_at=get_current_time())

    response = await client.get("/memorials", headers=owner.headers)

    assert response.json()["items"] == []


async def test_list_gives_role_of_member(client, private_memorial, create_member):
    member = await create_member(private_memorial)

    response = await client.get("/memorials", headers=member.headers)

    assert [item["role"] for item in response.json()["items"]] == ["viewer"]


async def test_list_counts_gallery_photos(client, public_memorial, owner, create_media_item):
    await create_media_item(public_memorial)
    await create_media_item(public_memorial, "video")

    response = await client.get("/memorials", headers=owner.headers)

    assert response.json()["items"][0]["photoCount"] == 1


@pytest.mark.parametrize(
    ("role", "expected_count"), [(MemberRole.EDITOR, 1), (MemberRole.VIEWER, None)]
)
async def test_pending_count_is_for_moderators(
    client, public_memorial, create_member, create_comment, role, expected_count
):
    member = await create_member(public_memorial, role)
    await create_comment(public_memorial, status=CommentStatus.PENDING)

    response = await client.get("/memorials", headers=member.headers)

    assert response.json()["items"][0]["pendingCommentCount"] == expected_count


async def test_query_count_does_not_grow_with_memorials(client, context, create_memorial, owner):
    query_counts = []
    for _ in range(2):
        await create_memorial()
        with record_queries(context.engine) as queries:
            await client.get("/memorials", headers=owner.headers)
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]
