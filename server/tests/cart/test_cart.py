import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import delete, update

from rosemary.cart.service import MAX_LINE_COUNT
from rosemary.core.context import get_context
from rosemary.core.database import get_current_time
from rosemary.core.services import Services
from rosemary.memorials.models import Memorial, Visibility
from rosemary.plaques.models import PlaqueProduct, ShippingZone


@pytest.fixture
def patch_item(client, buyer, buyer_cart_item):
    async def patch_item(**fields):
        path = f"/cart/items/{buyer_cart_item.id}"
        return await client.patch(path, json=fields, headers=buyer.headers)

    return patch_item


async def test_empty_cart_costs_nothing(buyer):
    cart = await buyer.get_cart()

    assert (cart["items"], cart["totalCents"], cart["orderingAvailable"]) == ([], 0, True)


async def test_total_includes_shipping_to_default_address(buyer, public_memorial, post_cart_item):
    await post_cart_item(buyer, public_memorial, quantity=2)
    await post_cart_item(buyer, public_memorial, productId="slate-150x100")

    cart = await buyer.get_cart()

    assert (cart["subtotalCents"], cart["shippingCents"], cart["totalCents"]) == (40700, 900, 41600)
    assert (cart["itemCount"], cart["currency"]) == (3, "USD")


@pytest.mark.parametrize(
    ("country", "postcode", "expected_cents"), [("FR", "75001", 1500), ("NZ", "6011", 2500)]
)
async def test_shipping_follows_the_zone_of_the_address(
    client, buyer, buyer_cart_item, post_address, country, postcode, expected_cents
):
    address = (await post_address(buyer, country=country, postcode=postcode)).json()

    response = await client.get(f"/cart?addressId={address['id']}", headers=buyer.headers)

    assert response.json()["shippingCents"] == expected_cents


async def test_shipping_is_null_without_address(client, user, public_memorial, create_cart_item):
    await create_cart_item(user, public_memorial)

    cart = (await client.get("/cart", headers=user.headers)).json()

    assert (cart["shippingCents"], cart["totalCents"]) == (None, 12900)


async def test_shipping_is_null_outside_every_zone(buyer, buyer_cart_item, execute_statement):
    await execute_statement(delete(ShippingZone).where(ShippingZone.id != "canada-and-europe"))

    assert (await buyer.get_cart())["shippingCents"] is None


async def test_address_of_another_user_is_refused(client, buyer, owner):
    response = await client.get(f"/cart?addressId={buyer.address_id}", headers=owner.headers)

    assert response.json()["code"] == "address_not_found"


async def test_ordering_is_unavailable_without_payments(app, context, buyer, monkeypatch):
    context_without_payments = replace(context, services=Services())
    monkeypatch.setitem(app.dependency_overrides, get_context, lambda: context_without_payments)

    assert (await buyer.get_cart())["orderingAvailable"] is False


async def test_proof_has_the_qr_code_of_the_preview(
    user, public_memorial, post_cart_item, post_layout
):
    layout = (await post_layout(memorialId=str(public_memorial.id))).json()

    item = (await post_cart_item(user, public_memorial)).json()

    assert layout["qrCode"]["path"] in item["proofSvg"]


async def test_preview_url_serves_the_proof(client, buyer, buyer_cart_item):
    [item] = (await buyer.get_cart())["items"]

    response = await client.get(item["previewUrl"], headers=buyer.headers)

    assert response.text == item["proofSvg"]


async def test_unverified_user_cannot_add(unverified_user, public_memorial, post_cart_item):
    response = await post_cart_item(unverified_user, public_memorial)

    assert response.json()["code"] == "email_not_verified"


async def test_non_member_cannot_add_for_private_memorial(user, private_memorial, post_cart_item):
    assert (await post_cart_item(user, private_memorial)).json()["code"] == "memorial_private"


async def test_member_can_add_for_private_memorial(private_memorial, create_member, post_cart_item):
    response = await post_cart_item(await create_member(private_memorial), private_memorial)

    assert response.json()["memorial"]["visibility"] == "private"


@pytest.mark.parametrize("quantity", [0, 11, 1.5, 2**63])
async def test_invalid_quantity_is_refused(user, public_memorial, post_cart_item, quantity):
    response = await post_cart_item(user, public_memorial, quantity=quantity)

    assert response.json()["fieldErrors"] == {"quantity": "invalid_value"}


async def test_concurrent_retries_add_one_line(buyer, public_memorial, post_cart_item):
    await asyncio.gather(*(post_cart_item(buyer, public_memorial, "key") for _ in range(3)))

    assert await buyer.list_cart_quantities() == [1]


async def test_line_limit_holds_under_concurrent_requests(
    user, public_memorial, create_cart_item, post_cart_item
):
    for _ in range(MAX_LINE_COUNT - 1):
        await create_cart_item(user, public_memorial)

    responses = await asyncio.gather(*(post_cart_item(user, public_memorial) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_update_changes_only_the_given_fields(patch_item):
    item = (await patch_item(quantity=10, font="script")).json()

    assert (item["quantity"], item["fontName"], item["artworkName"]) == (10, "Script", "Sprig")


async def test_null_artwork_id_removes_the_artwork(patch_item):
    assert (await patch_item(artworkId=None)).json()["artworkName"] is None


async def test_refused_update_changes_nothing(buyer, patch_item):
    expected_cart = await buyer.get_cart()

    response = await patch_item(engravingText="Ada 🌹", quantity=2)

    assert response.json()["code"] == "engraving_character_missing"
    assert await buyer.get_cart() == expected_cart


async def test_update_checks_access_to_the_new_memorial(patch_item, private_memorial):
    response = await patch_item(memorialId=str(private_memorial.id))

    assert response.json()["code"] == "memorial_private"


async def test_deleted_item_is_not_listed(client, buyer, buyer_cart_item):
    await client.delete(f"/cart/items/{buyer_cart_item.id}", headers=buyer.headers)

    assert await buyer.list_cart_quantities() == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("GET", "/proof.svg")]
)
async def test_item_of_another_user_is_not_found(client, owner, buyer_cart_item, method, suffix):
    path = f"/cart/items/{buyer_cart_item.id}{suffix}"

    response = await client.request(method, path, json={}, headers=owner.headers)

    assert response.json()["code"] == "cart_item_not_found"


@pytest.mark.parametrize(
    "columns", [{"visibility": Visibility.PRIVATE}, {"deleted_at": get_current_time()}]
)
async def test_unavailable_memorial_is_omitted(buyer, buyer_cart_item, execute_statement, columns):
    await execute_statement(update(Memorial).values(columns))

    [item] = (await buyer.get_cart())["items"]

    assert item["problem"] == "memorial_unavailable"
    assert (item["memorial"], item["proofSvg"]) == (None, None)


@pytest.mark.parametrize(
    ("columns", "expected_problem"),
    [({"active": False}, "product_unavailable"), ({"max_engraving_chars": 5}, "design_invalid")],
)
async def test_catalogue_change_is_reported_on_the_item(
    buyer, buyer_cart_item, execute_statement, columns, expected_problem
):
    await execute_statement(update(PlaqueProduct).values(columns))

    assert (await buyer.get_cart())["items"][0]["problem"] == expected_problem


async def test_item_is_deleted_with_its_memorial(buyer, buyer_cart_item, execute_statement):
    await execute_statement(delete(Memorial))

    assert await buyer.list_cart_quantities() == []
