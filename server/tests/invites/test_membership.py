import asyncio

import pytest

from rosemary.core.events import build_user_topic


@pytest.fixture
async def invite(private_memorial, user, create_accepted_invite):
    return await create_accepted_invite(private_memorial, user)


@pytest.fixture
def memorial_url(private_memorial):
    return f"/memorials/{private_memorial.id}"


async def test_revoking_ends_access(client, memorial_url, owner, user, invite):
    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    assert (await client.get(memorial_url, headers=user.headers)).status_code == 403


async def test_revoking_ends_media_urls(
    client, private_memorial, memorial_url, owner, user, invite, create_media_item
):
    await create_media_item(private_memorial)
    [item] = (await client.get(memorial_url, headers=user.headers)).json()["gallery"]["items"]
    response_before = await client.get(item["url"])

    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    assert (response_before.status_code, (await client.get(item["url"])).status_code) == (200, 403)


async def test_revoking_refreshes_memorial_and_home(
    client, owner, user, invite, record_published_events
):
    async with record_published_events() as events:
        await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    assert events[build_user_topic(user.id)] >= {"memorial", "memorials"}


async def test_revoking_during_acceptance_leaves_no_access(
    client, private_memorial, memorial_url, owner, user, send_invite
):
    invite = await send_invite(private_memorial, user.email)

    await asyncio.gather(
        client.post("/invites/accept", json={"token": invite["token"]}, headers=user.headers),
        client.delete(f"/invites/{invite['id']}", headers=owner.headers),
    )

    assert (await client.get(memorial_url, headers=user.headers)).status_code == 403


async def test_new_invite_replaces_revoked_one(
    client, private_memorial, memorial_url, owner, user, invite, create_accepted_invite
):
    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    await create_accepted_invite(private_memorial, user)

    response = await client.get(f"{memorial_url}/invites", headers=owner.headers)
    assert [item["status"] for item in response.json()["items"]] == ["accepted"]


@pytest.mark.parametrize(
    ("initial_role", "new_role", "expected_status"),
    [("viewer", "editor", 200), ("editor", "viewer", 403)],
)
async def test_role_change_applies_at_once(
    client,
    private_memorial,
    memorial_url,
    owner,
    user,
    create_accepted_invite,
    initial_role,
    new_role,
    expected_status,
):
    invite = await create_accepted_invite(private_memorial, user, role=initial_role)

    await client.patch(f"/invites/{invite['id']}", json={"role": new_role}, headers=owner.headers)

    response = await client.patch(memorial_url, json={"bio": "A teacher."}, headers=user.headers)
    assert response.status_code == expected_status


async def test_member_leaves(client, memorial_url, user, invite):
    await client.post(f"{memorial_url}/leave", headers=user.headers)

    assert (await client.get(memorial_url, headers=user.headers)).status_code == 403


async def test_owner_cannot_leave(client, memorial_url, owner):
    response = await client.post(f"{memorial_url}/leave", headers=owner.headers)

    assert response.json()["code"] == "owner_cannot_leave"
