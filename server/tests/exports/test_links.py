from datetime import datetime

import pytest
import time_machine

from rosemary.exports.mail import format_size


@pytest.fixture
def create_link(client, private_memorial, owner):
    async def create_link(**body):
        path = f"/memorials/{private_memorial.id}/export-links"
        return (await client.post(path, json=body, headers=owner.headers)).json()

    return create_link


async def test_link_downloads_the_announced_size_without_signing_in(
    client, private_memorial, owner, create_link
):
    path = f"/memorials/{private_memorial.id}/export-size"
    size = (await client.get(path, headers=owner.headers)).json()
    link = await create_link()

    response = await client.get(link["url"])

    assert len(response.content) == int(response.headers["Content-Length"]) == size["bytes"]
    assert 'filename="Memorial-Ada-Quill.zip"' in response.headers["Content-Disposition"]


async def test_link_is_mailed_only_on_request(settings, owner, create_link, inbox):
    await create_link()
    link = await create_link(sendMail=True)

    [mail] = inbox.list_mail(owner.email)
    assert settings.app_origin + link["url"] in mail.text


async def test_expired_link_shows_a_page(client, create_link):
    link = await create_link()

    with time_machine.travel(datetime.fromisoformat(link["expiresAt"])):
        response = await client.get(link["url"])

    assert response.status_code == 404
    assert "This download link has expired" in response.text


@pytest.mark.parametrize("token", ["0123abcd", "%00"])
async def test_unknown_link_shows_a_page(client, token):
    assert "This download link has expired" in (await client.get(f"/exports/{token}")).text


async def test_link_ends_when_the_memorial_is_deleted(client, private_memorial, owner, create_link):
    link = await create_link()

    await client.delete(f"/memorials/{private_memorial.id}", headers=owner.headers)

    assert (await client.get(link["url"])).status_code == 404


async def test_link_stays_cancelled_when_a_transfer_is_reversed(
    client, private_memorial, owner, create_member, create_link
):
    link = await create_link()
    member = await create_member(private_memorial)
    path = f"/memorials/{private_memorial.id}/transfer-offer"

    for sender, recipient in ((owner, member), (member, owner)):
        await client.put(path, json={"userId": str(recipient.id)}, headers=sender.headers)
        (await client.post(f"{path}/accept", headers=recipient.headers)).raise_for_status()

    assert (await client.get(link["url"])).status_code == 404


@pytest.mark.parametrize(
    ("byte_count", "expected_size"),
    [(200_000, "1 MB"), (3_100_000, "3 MB"), (4_630_000_000, "4.6 GB")],
)
def test_mailed_size_is_rounded_to_the_nearest_unit(byte_count, expected_size):
    assert format_size(byte_count) == expected_size
