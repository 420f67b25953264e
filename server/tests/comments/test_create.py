import asyncio

import pytest

from rosemary.comments.service import NEW_COMMENTS_PER_USER
from rosemary.core.events import build_user_topic
from rosemary.memorials.models import MemberRole


async def test_visitor_comment_is_pending_and_not_listed(
    public_memorial, user, post_comment, list_comment_ids
):
    response = await post_comment(public_memorial, user, rating=4)

    assert (response.status_code, response.json()["status"]) == (201, "pending")
    assert await list_comment_ids(public_memorial) == []


async def test_owner_comment_is_listed_at_once(
    public_memorial, owner, post_comment, list_comment_ids
):
    response = await post_comment(public_memorial, owner)

    assert await list_comment_ids(public_memorial) == [response.json()["id"]]


@pytest.mark.parametrize(
    ("role", "expected_status"), [(MemberRole.EDITOR, "approved"), (MemberRole.VIEWER, "pending")]
)
async def test_member_comment_status_follows_role(
    private_memorial, create_member, post_comment, role, expected_status
):
    response = await post_comment(private_memorial, await create_member(private_memorial, role))

    assert response.json()["status"] == expected_status


async def test_unverified_user_is_refused(public_memorial, unverified_user, post_comment):
    response = await post_comment(public_memorial, unverified_user)

    assert response.json()["code"] == "email_not_verified"


async def test_non_member_is_refused_on_private_memorial(private_memorial, user, post_comment):
    assert (await post_comment(private_memorial, user)).json()["code"] == "memorial_private"


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("text", " \n ", "too_short"),
        pytest.param("text", "a" * 2001, "too_long", id="text-too_long"),
        ("text", "a\x00b", "invalid_characters"),
        ("rating", 0, "invalid_value"),
        ("rating", 6, "invalid_value"),
        ("rating", 4.5, "invalid_value"),
        ("rating", True, "invalid_value"),
    ],
)
async def test_invalid_field_is_named(
    public_memorial, user, post_comment, field, value, expected_code
):
    response = await post_comment(public_memorial, user, **{field: value})

    assert response.json()["fieldErrors"] == {field: expected_code}


async def test_length_limit_counts_code_points(public_memorial, user, post_comment):
    text = "\N{HERB}" * 2000

    assert (await post_comment(public_memorial, user, text=text)).json()["text"] == text


async def test_repeated_idempotency_key_creates_one_comment(
    client, public_memorial, user, list_comment_ids
):
    url = f"/memorials/{public_memorial.id}/comments"
    headers = user.headers | {"Idempotency-Key": "first"}

    responses = await asyncio.gather(
        *(client.post(url, json={"text": "Thank you."}, headers=headers) for _ in range(3))
    )

    [comment_id] = await list_comment_ids(public_memorial, "comments/mine", user)
    assert {response.json()["id"] for response in responses} == {comment_id}


async def test_comments_are_rate_limited(public_memorial, user, post_comment):
    for _ in range(NEW_COMMENTS_PER_USER.max_count):
        await post_comment(public_memorial, user)

    assert (await post_comment(public_memorial, user)).status_code == 429


async def test_pending_comment_notifies_only_moderators_and_author(
    public_memorial, owner, user, create_member, post_comment, record_published_events
):
    editor = await create_member(public_memorial, MemberRole.EDITOR)
    await create_member(public_memorial, MemberRole.VIEWER)

    async with record_published_events() as events:
        await post_comment(public_memorial, user)

    assert events == {
        build_user_topic(owner.id): {"memorial", "memorials"},
        build_user_topic(editor.id): {"memorial", "memorials"},
        build_user_topic(user.id): {"memorial"},
    }
