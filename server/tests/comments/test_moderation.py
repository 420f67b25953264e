from uuid import uuid4

import pytest

from rosemary.comments.models import CommentStatus
from rosemary.core.events import build_memorial_topic
from rosemary.memorials.models import MemberRole


@pytest.fixture
async def pending_comment(public_memorial, user, create_comment):
    return await create_comment(public_memorial, author_id=user.id, status=CommentStatus.PENDING)


async def test_editor_approves_comment(
    client, public_memorial, pending_comment, create_member, list_comment_ids
):
    editor = await create_member(public_memorial, MemberRole.EDITOR)

    await client.post(f"/comments/{pending_comment.id}/approve", headers=editor.headers)

    assert await list_comment_ids(public_memorial) == [str(pending_comment.id)]


@pytest.mark.parametrize("action", ["approve", "reject", "undo", "block-author"])
async def test_author_cannot_moderate(client, user, pending_comment, action):
    response = await client.post(f"/comments/{pending_comment.id}/{action}", headers=user.headers)

    assert response.json()["code"] == "forbidden"


async def test_unknown_comment_is_not_found(client, owner):
    response = await client.post(f"/comments/{uuid4()}/approve", headers=owner.headers)

    assert response.json()["code"] == "comment_not_found"


async def test_rejecting_removes_published_comment(
    client, public_memorial, owner, create_comment, list_comment_ids
):
    comment = await create_comment(public_memorial)

    await client.post(f"/comments/{comment.id}/reject", headers=owner.headers)

    assert await list_comment_ids(public_memorial) == []


@pytest.mark.parametrize("status", [CommentStatus.APPROVED, CommentStatus.REJECTED])
async def test_undo_returns_comment_to_queue(
    client, public_memorial, owner, create_comment, list_comment_ids, status
):
    comment = await create_comment(public_memorial, status=status)

    await client.post(f"/comments/{comment.id}/undo", headers=owner.headers)

    assert await list_comment_ids(public_memorial, "moderation-queue", owner) == [str(comment.id)]


@pytest.mark.parametrize(("action", "is_public_event"), [("approve", True), ("reject", False)])
async def test_only_visible_change_notifies_visitors(
    client, owner, pending_comment, record_published_events, action, is_public_event
):
    async with record_published_events() as events:
        await client.post(f"/comments/{pending_comment.id}/{action}", headers=owner.headers)

    assert (build_memorial_topic(pending_comment.memorial_id) in events) is is_public_event


async def test_author_deletes_pending_comment(
    client, public_memorial, owner, user, pending_comment, list_comment_ids
):
    await client.delete(f"/comments/{pending_comment.id}", headers=user.headers)

    assert await list_comment_ids(public_memorial, "moderation-queue", owner) == []


async def test_author_deletes_comment_after_losing_access(
    client, private_memorial, owner, user, create_comment, list_comment_ids
):
    comment = await create_comment(private_memorial, author_id=user.id)

    await client.delete(f"/comments/{comment.id}", headers=user.headers)

    assert await list_comment_ids(private_memorial, viewer=owner) == []


async def test_viewer_cannot_delete_comment_of_another_user(
    client, public_memorial, pending_comment, create_member
):
    viewer = await create_member(public_memorial)

    response = await client.delete(f"/comments/{pending_comment.id}", headers=viewer.headers)

    assert response.json()["code"] == "forbidden"
