from rosemary.core.database import get_current_time


async def test_list_omits_memorials_of_other_users(client, public_memorial, user):
    response = await client.get("/memorials", headers=user.headers)

    assert response.json()["items"] == []


async def test_list_omits_deleted_memorials(client, create_memorial, owner):
    await create_memorial(deleted_at=get_current_time())

    response = await client.get("/memorials", headers=owner.headers)

    assert response.json()["items"] == []


async def test_list_gives_role_of_member(client, private_memorial, create_member):
    member = await create_member(private_memorial)

    response = await client.get("/memorials", headers=member.headers)

    assert [item["role"] for item in response.json()["items"]] == ["viewer"]
