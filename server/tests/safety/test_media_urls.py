"""Requests every media URL that an actor received, without a token, after access has changed."""

import re

import pytest

from rosemary.media.paths import Rendition

MEDIA_URL = re.compile(r'"(/media/[^"]+)"')


@pytest.fixture
async def urls_by_actor(
    client, memorial, owner, create_user, create_accepted_invite, create_media_item
):
    await create_media_item(memorial, is_profile_photo=True)
    for kind in ("audio", "video", "photo"):
        await create_media_item(memorial, kind)
    users = {"owner": owner, "invited": await create_user(), "revoked": await create_user()}
    await create_accepted_invite(memorial, users["invited"])
    invite = await create_accepted_invite(memorial, users["revoked"])
    urls_by_actor = {}
    for actor, user in users.items():
        response = await client.get(f"/memorials/{memorial.id}", headers=user.headers)
        assert all(rendition in response.text for rendition in Rendition)
        urls_by_actor[actor] = set(MEDIA_URL.findall(response.text))
    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)
    return urls_by_actor


@pytest.mark.parametrize(
    ("memorial_state", "new_state", "expected_statuses"),
    [
        ("public", "public", {"owner": {200}, "invited": {200}, "revoked": {200}}),
        ("public", "private", {"owner": {403}, "invited": {403}, "revoked": {403}}),
        ("public", "deleted", {"owner": {404}, "invited": {404}, "revoked": {404}}),
        ("private", "private", {"owner": {200}, "invited": {200}, "revoked": {403}}),
        ("private", "deleted", {"owner": {404}, "invited": {404}, "revoked": {404}}),
    ],
)
async def test_issued_media_urls_follow_current_access(
    client, memorial, owner, urls_by_actor, delete_memorial, new_state, expected_statuses
):
    if new_state == "deleted":
        await delete_memorial(memorial)
    else:
        body = {"visibility": new_state}
        await client.patch(f"/memorials/{memorial.id}", json=body, headers=owner.headers)

    statuses = {
        actor: {(await client.get(url)).status_code for url in urls}
        for actor, urls in urls_by_actor.items()
    }

    assert statuses == expected_statuses
