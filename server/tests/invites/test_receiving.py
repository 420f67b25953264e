import asyncio

import pytest
from sqlalchemy import select, update

from rosemary.core.database import get_current_time
from rosemary.invites.models import Invite
from rosemary.memorials.models import Memorial


@pytest.fixture
async def invite(private_memorial, user, send_invite):
    return await send_invite(private_memorial, user.email)


async def accept_invite(client, token, user):
    return await client.post("/invites/accept", json={"token": token}, headers=user.headers)


async def get_role(client, memorial, user):
    return (await client.get(f"/memorials/{memorial.id}", headers=user.headers)).json().get("role")


async def test_pending_invite_grants_no_access(client, private_memorial, user, invite):
    response = await client.get(f"/memorials/{private_memorial.id}", headers=user.headers)

    assert response.json()["code"] == "memorial_private"


async def test_accepting_grants_access(client, private_memorial, user, invite):
    await accept_invite(client, invite["token"], user)

    assert await get_role(client, private_memorial, user) == "viewer"


async def test_token_copied_with_punctuation_is_accepted(client, user, invite):
    response = await accept_invite(client, f" {invite['token'].upper()}.\n", user)

    assert response.json()["status"] == "accepted"


async def test_accepting_twice_succeeds(client, user, invite):
    requests = [accept_invite(client, invite["token"], user) for _ in range(2)]

    assert [response.status_code for response in await asyncio.gather(*requests)] == [200, 200]


async def test_another_address_gets_masked_address(client, create_user, invite):
    error = (await accept_invite(client, invite["token"], await create_user())).json()

    assert error["code"] == "invite_email_mismatch"
    assert error["details"] == {"maskedEmail": "u•••@example.com"}


async def test_unverified_recipient_cannot_accept(
    client, private_memorial, unverified_user, send_invite
):
    invite = await send_invite(private_memorial, unverified_user.email)

    response = await accept_invite(client, invite["token"], unverified_user)

    assert response.json()["code"] == "email_not_verified"


async def test_revoked_invite_cannot_be_accepted(client, owner, user, invite):
    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    assert (await accept_invite(client, invite["token"], user)).json()["code"] == "invite_revoked"


@pytest.mark.parametrize("token", ["", "0" * 32, "a\x00b"])
async def test_unknown_token_is_not_found(client, user, token):
    assert (await accept_invite(client, token, user)).json()["code"] == "invite_not_found"


async def test_invite_to_deleted_memorial_stays_pending(client, user, invite, execute_statement):
    await execute_statement(update(Memorial).values(deleted_at=get_current_time()))

    response = await accept_invite(client, invite["token"], user)

    assert response.json()["code"] == "memorial_removed"
    assert (await execute_statement(select(Invite.status))).scalar_one() == "pending"


async def test_accepted_invite_is_bound_to_user_id(
    client, private_memorial, user, create_user, invite, change_email
):
    await accept_invite(client, invite["token"], user)
    await change_email(user, "new@example.com")
    new_address_holder = await create_user(email=user.email)

    response = await accept_invite(client, invite["token"], new_address_holder)

    assert response.status_code == 403
    assert await get_role(client, private_memorial, user) == "viewer"


async def test_new_holder_of_the_address_cannot_decline_an_accepted_invite(
    client, private_memorial, user, create_user, invite, change_email
):
    await accept_invite(client, invite["token"], user)
    await change_email(user, "new@example.com")
    headers = (await create_user(email=user.email)).headers

    await client.post("/invites/decline", json={"token": invite["token"]}, headers=headers)

    assert await get_role(client, private_memorial, user) == "viewer"


async def test_second_invite_of_member_replaces_the_first(
    client, private_memorial, user, invite, send_invite, change_email, execute_statement
):
    await accept_invite(client, invite["token"], user)
    second_invite = await send_invite(private_memorial, "new@example.com", role="editor")
    await change_email(user, "new@example.com")

    await accept_invite(client, second_invite["token"], user)

    assert await get_role(client, private_memorial, user) == "editor"
    assert (await execute_statement(select(Invite.email))).scalar_one() == "new@example.com"


async def test_invite_cannot_demote_the_owner(
    client, private_memorial, owner, send_invite, change_email
):
    invite = await send_invite(private_memorial, "new@example.com")
    await change_email(owner, "new@example.com")

    await accept_invite(client, invite["token"], owner)

    assert await get_role(client, private_memorial, owner) == "owner"


async def test_recipient_lists_only_own_pending_invites(
    client, private_memorial, user, invite, send_invite, create_memorial, create_accepted_invite
):
    await send_invite(private_memorial, "ruth@example.com")
    await create_accepted_invite(await create_memorial(), user)

    response = await client.get("/me/invites", headers=user.headers)

    names = {"memorialName": "Ada Quill", "inviterName": "Margaret Quill"}
    assert response.json()["items"] == [invite | names]


async def test_unverified_user_cannot_list_invites(client, unverified_user):
    response = await client.get("/me/invites", headers=unverified_user.headers)

    assert response.json()["code"] == "email_not_verified"


async def test_declined_invite_is_not_listed(client, user, invite):
    await client.post("/invites/decline", json={"token": invite["token"]}, headers=user.headers)

    assert (await client.get("/me/invites", headers=user.headers)).json()["items"] == []


async def test_landing_page_links_to_the_app(client, invite):
    response = await client.get(f"/i/{invite['token']}")

    assert f'href="rosemary://i/{invite["token"]}"' in response.text


async def test_landing_page_reveals_no_name_or_address(client, user, invite):
    response = await client.get(f"/i/{invite['token']}")

    assert "Quill" not in response.text
    assert user.email not in response.text


async def test_landing_page_does_not_accept(client, user, invite, execute_statement):
    await client.get(f"/i/{invite['token']}", headers=user.headers)

    assert (await execute_statement(select(Invite.status))).scalar_one() == "pending"


async def test_landing_page_of_revoked_invite_is_not_found(client, owner, invite):
    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    response = await client.get(f"/i/{invite['token']}")

    assert response.status_code == 404
    assert "This invitation is no longer active" in response.text
