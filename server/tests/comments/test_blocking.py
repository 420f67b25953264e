import pytest

from rosemary.comments.models import CommentStatus
from rosemary.memorials.models import MemberRole, Visibility


@pytest.fixture
async def blocked_comment(client, public_memorial, owner, user, create_comment):
    """The approved comment through which `user`, who also has a pending one, was blocked."""
    comment = await create_comment(public_memorial, author_id=user.id)
    await create_comment(public_memorial, author_id=user.id, status=CommentStatus.PENDING)
    response = await client.post(f"/comments/{comment.id}/block-author", headers=owner.headers)
    response.raise_for_status()
    return comment


pytestmark = pytest.mark.usefixtures("blocked_comment")


async def test_blocking_removes_pending_comments(public_memorial, owner, list_comment_ids):
    assert await list_comment_ids(public_memorial, "moderation-queue", owner) == []


async def test_blocking_keeps_approved_comments(public_memorial, blocked_comment, list_comment_ids):
    assert await list_comment_ids(public_memorial) == [str(blocked_comment.id)]


async def test_blocking_keeps_pending_comments_of_other_authors(
    client, public_memorial, owner, blocked_comment, create_comment, list_comment_ids
):
    comment = await create_comment(public_memorial, status=CommentStatus.PENDING)

    await client.post(f"/comments/{blocked_comment.id}/block-author", headers=owner.headers)

    assert await list_comment_ids(public_memorial, "moderation-queue", owner) == [str(comment.id)]


async def test_blocked_author_can_comment_after_becoming_an_editor(
    public_memorial, user, create_accepted_invite, post_comment
):
    await create_accepted_invite(public_memorial, user, role="editor")

    assert (await post_comment(public_memorial, user)).status_code == 201


async def test_blocked_author_cannot_comment(public_memorial, user, post_comment):
    assert (await post_comment(public_memorial, user)).json()["code"] == "author_blocked"


async def test_block_applies_to_one_memorial(create_memorial, user, post_comment):
    other_memorial = await create_memorial(visibility=Visibility.PUBLIC)

    assert (await post_comment(other_memorial, user)).status_code == 201


async def test_author_blocked_twice_is_listed_once(client, public_memorial, owner, blocked_comment):
    repeat = await client.post(
        f"/comments/{blocked_comment.id}/block-author", headers=owner.headers
    )

    url = f"/memorials/{public_memorial.id}/blocked-authors"
    assert (await client.get(url, headers=owner.headers)).json()["items"] == [repeat.json()]


async def test_unblocked_author_can_comment(client, public_memorial, owner, user, post_comment):
    url = f"/memorials/{public_memorial.id}/blocked-authors/{user.id}"

    await client.delete(url, headers=owner.headers)

    assert (await post_comment(public_memorial, user)).status_code == 201


async def test_blocked_author_cannot_unblock(client, public_memorial, user):
    url = f"/memorials/{public_memorial.id}/blocked-authors/{user.id}"

    assert (await client.delete(url, headers=user.headers)).status_code == 403


async def test_owner_cannot_be_blocked(
    client, public_memorial, owner, create_member, create_comment
):
    editor = await create_member(public_memorial, MemberRole.EDITOR)
    comment = await create_comment(public_memorial, author_id=owner.id)

    response = await client.post(f"/comments/{comment.id}/block-author", headers=editor.headers)

    assert response.json()["code"] == "author_is_moderator"
