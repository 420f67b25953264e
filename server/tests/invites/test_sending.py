import asyncio

import pytest

from rosemary.core.events import build_user_topic
from rosemary.invites import sending
from rosemary.invites.mail import MAILS_PER_OWNER_AND_RECIPIENT
from rosemary.memorials.models import MemberRole

EMAIL = "ruth@example.com"


@pytest.fixture
def invites_url(private_memorial):
    return f"/memorials/{private_memorial.id}/invites"


async def test_new_invite_is_pending_and_view_only(private_memorial, send_invite):
    invite = await send_invite(private_memorial, " Ruth@Example.com ")

    assert (invite["email"], invite["status"], invite["role"]) == (EMAIL, "pending", "viewer")


async def test_mail_holds_the_link(private_memorial, send_invite, inbox):
    invite = await send_invite(private_memorial, EMAIL)

    [mail] = inbox.list_mail(EMAIL)
    assert mail.subject == "Margaret Quill invited you to remember Ada Quill"
    assert f"https://rosemary.example/i/{invite['token']}" in mail.text


async def test_markup_in_name_stays_text_in_mail(create_memorial, send_invite, inbox):
    await send_invite(await create_memorial(full_name="<b>Ada</b>"), EMAIL)

    assert "<b>" not in inbox.mails[0].html
    assert "&lt;b&gt;Ada" in inbox.mails[0].html


async def test_invite_notifies_recipient(
    private_memorial, user, send_invite, record_published_events
):
    async with record_published_events() as events:
        await send_invite(private_memorial, user.email)

    assert events[build_user_topic(user.id)] == {"invites"}


async def test_owner_role_is_refused(client, invites_url, owner):
    body = {"email": EMAIL, "role": "owner"}

    assert (await client.post(invites_url, json=body, headers=owner.headers)).status_code == 422


async def test_address_of_member_is_refused(client, invites_url, owner):
    response = await client.post(invites_url, json={"email": owner.email}, headers=owner.headers)

    assert response.json()["fieldErrors"] == {"email": "already_member"}


@pytest.mark.parametrize(
    ("headers", "expected_statuses"), [({}, [201, 409]), ({"Idempotency-Key": "a"}, [201, 201])]
)
async def test_concurrent_duplicates_send_one_mail(
    client, invites_url, owner, inbox, headers, expected_statuses
):
    requests = [
        client.post(invites_url, json={"email": EMAIL}, headers=owner.headers | headers)
        for _ in range(2)
    ]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == expected_statuses
    assert len(inbox.mails) == 1


async def test_list_shows_each_status(
    client, invites_url, private_memorial, owner, user, send_invite, create_accepted_invite
):
    revoked = await send_invite(private_memorial, "pilar@example.com")
    await client.delete(f"/invites/{revoked['id']}", headers=owner.headers)
    await create_accepted_invite(private_memorial, user)
    await send_invite(private_memorial, EMAIL)

    items = (await client.get(invites_url, headers=owner.headers)).json()["items"]

    assert [(item["status"], item["displayName"]) for item in items] == [
        ("pending", None),
        ("accepted", "Noor"),
        ("revoked", None),
    ]


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/memorials/{memorialId}/invites"),
        ("POST", "/memorials/{memorialId}/invites"),
        ("POST", "/invites/{id}/resend"),
        ("PATCH", "/invites/{id}"),
        ("DELETE", "/invites/{id}"),
    ],
)
async def test_editor_cannot_manage_invites(
    client, private_memorial, create_member, send_invite, method, path
):
    editor = await create_member(private_memorial, MemberRole.EDITOR)
    url = path.format(**await send_invite(private_memorial, EMAIL))
    body = {"email": "pilar@example.com", "role": "editor"}

    response = await client.request(method, url, json=body, headers=editor.headers)

    assert response.json()["code"] == "forbidden"


async def test_resend_mails_the_same_link(client, private_memorial, owner, send_invite, inbox):
    invite = await send_invite(private_memorial, EMAIL)

    await client.post(f"/invites/{invite['id']}/resend", headers=owner.headers)

    assert [invite["token"] in mail.text for mail in inbox.mails] == [True, True]


async def test_resend_is_rate_limited(client, private_memorial, owner, send_invite, inbox):
    invite = await send_invite(private_memorial, EMAIL)

    for _ in range(MAILS_PER_OWNER_AND_RECIPIENT.max_count):
        response = await client.post(f"/invites/{invite['id']}/resend", headers=owner.headers)

    assert response.status_code == 429
    assert len(inbox.mails) == MAILS_PER_OWNER_AND_RECIPIENT.max_count


async def test_revoked_invite_cannot_be_resent(client, private_memorial, owner, send_invite):
    invite = await send_invite(private_memorial, EMAIL)
    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    response = await client.post(f"/invites/{invite['id']}/resend", headers=owner.headers)

    assert response.json()["code"] == "invite_not_pending"


async def test_invite_beyond_the_limit_is_refused(
    client, owner, private_memorial, invites_url, send_invite, monkeypatch
):
    monkeypatch.setattr(sending, "MAX_INVITE_COUNT", 1)
    await send_invite(private_memorial, "tom@example.com")

    response = await client.post(invites_url, json={"email": EMAIL}, headers=owner.headers)

    assert (response.status_code, response.json()["code"]) == (409, "invite_limit_reached")
