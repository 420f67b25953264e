import asyncio

import pytest

from rosemary.memorials.models import MemberRole


async def test_offer_is_mailed_once(member, create_offer, inbox):
    await create_offer(member)
    await create_offer(member)

    [mail] = inbox.list_mail(member.email)
    assert mail.subject == "Will you look after the memorial for Ada Quill?"


async def test_offer_is_listed_for_both_parties(owner, recipient, list_transfers):
    [received], [sent] = await list_transfers(recipient), await list_transfers(owner)

    assert (received["kind"], received["isIncoming"]) == ("offer", True)
    assert (sent["kind"], sent["isIncoming"]) == ("offer", False)


async def test_accepting_makes_the_former_owner_an_editor(owner, recipient, accept_offer, get_role):
    await accept_offer(recipient)

    assert (await get_role(recipient), await get_role(owner)) == ("owner", "editor")


async def test_slug_opens_the_memorial_after_a_transfer(
    client, private_memorial, recipient, accept_offer
):
    await accept_offer(recipient)

    path = f"/memorials/by-slug/{private_memorial.qr_slug}"
    response = await client.get(path, headers=recipient.headers)

    assert response.json()["ownerId"] == str(recipient.id)


async def test_new_owner_can_revoke_the_former_owner(
    client, memorial_path, owner, recipient, accept_offer
):
    await accept_offer(recipient)
    invites = await client.get(f"{memorial_path}/invites", headers=recipient.headers)

    await client.delete(f"/invites/{invites.json()['items'][0]['id']}", headers=recipient.headers)

    assert (await client.get(memorial_path, headers=owner.headers)).status_code == 403


async def test_concurrent_acceptances_both_succeed(recipient, accept_offer):
    responses = await asyncio.gather(accept_offer(recipient), accept_offer(recipient))

    assert [response.status_code for response in responses] == [204, 204]


async def test_exactly_one_of_accept_and_cancel_succeeds(
    client, memorial_path, owner, recipient, accept_offer
):
    responses = await asyncio.gather(
        accept_offer(recipient),
        client.delete(f"{memorial_path}/transfer-offer", headers=owner.headers),
    )

    assert sum(response.is_success for response in responses) == 1


async def test_new_offer_replaces_the_earlier_one(
    private_memorial, member, create_member, create_offer, accept_offer
):
    await create_offer(member)
    await create_offer(await create_member(private_memorial))

    response = await accept_offer(member)

    assert response.json()["code"] == "transfer_offer_not_found"


async def test_declining_ends_the_offer_and_mails_the_owner(
    client, memorial_path, owner, recipient, get_ownership, inbox
):
    await client.post(f"{memorial_path}/transfer-offer/decline", headers=recipient.headers)

    assert (await get_ownership(owner))["offer"] is None
    assert "has declined" in inbox.list_mail(owner.email)[0].text


async def test_offer_needs_an_invited_member(owner, user, create_offer):
    responses = [await create_offer(user), await create_offer(owner)]

    assert {response.json()["code"] for response in responses} == {"recipient_not_member"}


async def test_closed_account_gets_no_offer(member, create_offer, close_account):
    await close_account(member)

    assert (await create_offer(member)).json()["code"] == "recipient_not_member"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "transfer-offer"),
        ("DELETE", "transfer-offer"),
        ("PUT", "successor"),
        ("DELETE", "successor"),
        ("POST", "claim/decline"),
    ],
)
async def test_editor_cannot_manage_ownership(
    client, private_memorial, memorial_path, create_member, method, path
):
    editor = await create_member(private_memorial, MemberRole.EDITOR)

    response = await client.request(
        method, f"{memorial_path}/{path}", json={"userId": str(editor.id)}, headers=editor.headers
    )

    assert response.json()["code"] == "forbidden"


async def test_other_members_see_neither_offer_nor_successor(
    private_memorial, successor, create_member, create_offer, get_ownership, list_transfers
):
    await create_offer(successor)
    other_member = await create_member(private_memorial)

    ownership = await get_ownership(other_member)

    assert (ownership["offer"], ownership["succession"]) == (None, None)
    assert await list_transfers(other_member) == []


async def test_non_member_cannot_see_who_owns_a_public_memorial(client, public_memorial, user):
    response = await client.get(f"/memorials/{public_memorial.id}/ownership", headers=user.headers)

    assert response.json()["code"] == "forbidden"


async def test_transfer_cancels_the_claim_of_another_member(
    private_memorial, claimant, create_member, create_offer, accept_offer, list_transfers
):
    recipient = await create_member(private_memorial)
    await create_offer(recipient)

    await accept_offer(recipient)

    assert await list_transfers(claimant) == []


async def test_revoking_an_invite_cancels_its_offer_nomination_and_claim(
    client,
    private_memorial,
    owner,
    user,
    create_accepted_invite,
    create_offer,
    nominate_successor,
    start_claim,
    list_transfers,
):
    invite = await create_accepted_invite(private_memorial, user)
    for send_request in (create_offer, nominate_successor, start_claim):
        (await send_request(user)).raise_for_status()

    await client.delete(f"/invites/{invite['id']}", headers=owner.headers)

    assert await list_transfers(owner) == []


async def test_media_above_the_new_owners_quota_stays_visible(
    client, private_memorial, memorial_path, member, create_media_item, create_offer, accept_offer
):
    for _ in range(4):
        await create_media_item(private_memorial, "video")
    await create_offer(member)

    await accept_offer(member)

    memorial = (await client.get(memorial_path, headers=member.headers)).json()
    assert (memorial["role"], memorial["plusEnabled"]) == ("owner", False)
    assert len(memorial["gallery"]["items"]) == 4
