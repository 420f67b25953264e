import pytest
from sqlalchemy import delete

from rosemary.core.database import get_current_time
from rosemary.memorials import slugs
from rosemary.memorials.models import Memorial, Visibility


async def test_anonymous_user_can_view_public_memorial(client, public_memorial):
    response = await client.get(f"/memorials/by-slug/{public_memorial.qr_slug}")

    assert response.json()["fullName"] == "Ada Quill"


async def test_non_member_cannot_view_private_memorial(client, private_memorial, user):
    response = await client.get(f"/memorials/{private_memorial.id}", headers=user.headers)

    assert (response.status_code, response.json()["code"]) == (403, "memorial_private")


async def test_member_can_view_private_memorial(client, private_memorial, create_member):
    member = await create_member(private_memorial)

    response = await client.get(f"/memorials/{private_memorial.id}", headers=member.headers)

    assert response.json()["role"] == "viewer"


async def test_deleted_memorial_is_unavailable_to_its_owner(client, create_memorial, owner):
    memorial = await create_memorial(deleted_at=get_current_time())

    response = await client.get(f"/memorials/{memorial.id}", headers=owner.headers)

    assert (response.status_code, response.json()["code"]) == (404, "memorial_removed")


async def test_slug_of_purged_memorial_is_reported_as_removed(
    client, public_memorial, execute_statement
):
    await execute_statement(delete(Memorial))

    response = await client.get(f"/memorials/by-slug/{public_memorial.qr_slug}")

    assert response.json()["code"] == "memorial_removed"


@pytest.mark.parametrize("slug", ["7K2M9QX4TB", "short", "%00"])
async def test_unknown_slug_is_not_found(client, slug):
    response = await client.get(f"/memorials/by-slug/{slug}")

    assert (response.status_code, response.json()["code"]) == (404, "memorial_not_found")


@pytest.mark.parametrize("typed_slug", ["011m9qx4tb", "011M9 QX4TB", "011M9-QX4TB", "OILM9QX4TB"])
async def test_slug_lookup_accepts_typing_variants(
    client, create_memorial, monkeypatch, typed_slug
):
    monkeypatch.setattr(slugs, "generate_slug", lambda: "011M9QX4TB")
    await create_memorial(visibility=Visibility.PUBLIC)

    response = await client.get(f"/memorials/by-slug/{typed_slug}")

    assert response.status_code == 200
