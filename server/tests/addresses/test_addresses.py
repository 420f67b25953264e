import asyncio

import pytest

from rosemary.addresses import service


@pytest.fixture
def list_default_flags(client):
    async def list_default_flags(user):
        response = await client.get("/addresses", headers=user.headers)
        return [(item["name"], item["isDefault"]) for item in response.json()["items"]]

    return list_default_flags


@pytest.fixture
async def address_path(user, post_address):
    return f"/addresses/{(await post_address(user, name='Home')).json()['id']}"


async def test_default_address_is_preselected_at_checkout(
    client, user, post_address, public_memorial, create_cart_item
):
    await create_cart_item(user, public_memorial)

    address = (await post_address(user, isDefault=True)).json()

    assert (await client.get("/cart", headers=user.headers)).json()["addressId"] == address["id"]


async def test_first_address_is_default(user, post_address, list_default_flags):
    await post_address(user, name="Home")
    await post_address(user, name="Work")

    assert await list_default_flags(user) == [("Home", True), ("Work", False)]


async def test_update_moves_default(client, user, address_path, post_address, list_default_flags):
    await post_address(user, name="Work", isDefault=True)

    await client.patch(address_path, json={"isDefault": True}, headers=user.headers)

    assert await list_default_flags(user) == [("Home", True), ("Work", False)]


async def test_default_cannot_be_cleared(client, user, address_path):
    response = await client.patch(address_path, json={"isDefault": False}, headers=user.headers)

    assert response.json()["isDefault"] is True


async def test_deleting_default_promotes_newest_address(
    client, user, address_path, post_address, list_default_flags
):
    await post_address(user, name="Work")
    await post_address(user, name="Church")

    await client.delete(address_path, headers=user.headers)

    assert await list_default_flags(user) == [("Church", True), ("Work", False)]


@pytest.mark.parametrize("is_default", [True, False])
async def test_concurrent_additions_leave_one_default(
    user, post_address, list_default_flags, is_default
):
    await asyncio.gather(*(post_address(user, isDefault=is_default) for _ in range(4)))

    assert [flag for _, flag in await list_default_flags(user)] == [True, False, False, False]


async def test_retry_creates_one_address(client, user, list_default_flags):
    body = {"name": "Home", "line1": "1 Main Street", "country": "GI"}
    headers = user.headers | {"Idempotency-Key": "key"}

    await asyncio.gather(*(client.post("/addresses", json=body, headers=headers) for _ in range(2)))

    assert await list_default_flags(user) == [("Home", True)]


async def test_update_keeps_omitted_fields(client, user, address_path):
    await client.patch(address_path, json={"line2": " Flat  2 "}, headers=user.headers)

    [address] = (await client.get("/addresses", headers=user.headers)).json()["items"]
    assert (address["line1"], address["line2"]) == ("12 Orchard Lane", "Flat 2")


async def test_changed_country_revalidates_stored_fields(client, user, address_path):
    response = await client.patch(address_path, json={"country": "US"}, headers=user.headers)

    assert response.json()["fieldErrors"] == {"region": "required", "postcode": "invalid_value"}


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_address_of_another_user_is_not_found(client, owner, address_path, method):
    response = await client.request(method, address_path, json={}, headers=owner.headers)

    assert response.json()["code"] == "address_not_found"


async def test_unverified_user_cannot_add_address(unverified_user, post_address):
    assert (await post_address(unverified_user)).status_code == 403


async def test_address_count_is_limited(user, post_address, monkeypatch):
    monkeypatch.setattr(service, "MAX_ADDRESS_COUNT", 1)
    await post_address(user)

    assert (await post_address(user)).json()["code"] == "address_limit_reached"
