import pytest
from sqlalchemy import delete, update

from rosemary.cart.models import CartItem
from rosemary.core.database import get_current_time
from rosemary.core.rate_limits import count_attempt
from rosemary.memorials.models import Memorial, Visibility
from rosemary.orders import router
from rosemary.orders.placement import NEW_ORDERS_PER_USER
from rosemary.plaques.models import PlaqueProduct, ShippingZone


@pytest.mark.parametrize("text", ["  Forever Loved\nada ", "Jose\u0301\r\nJosé", "<b>&amp;", ""])
async def test_engraving_text_reaches_order_unchanged(
    client, buyer, public_memorial, catalogue, buy_cart, text
):
    item = {
        "productId": catalogue[0].id,
        "memorialId": str(public_memorial.id),
        "font": "roman",
        "engravingText": text,
    }
    await client.post("/cart/items", json=item, headers=buyer.headers)

    order = await buyer.get_order(await buy_cart(buyer))

    assert order["items"][0]["engravingText"] == text


async def test_total_is_sum_of_items_and_shipping(
    buyer, public_memorial, catalogue, create_cart_item
):
    await create_cart_item(buyer, public_memorial, quantity=3)
    await create_cart_item(buyer, public_memorial, product_id=catalogue[1].id)

    order = await buyer.place_order(totalCents=1)

    assert order["totalCents"] == 3 * catalogue[0].price_cents + catalogue[1].price_cents + 900


async def test_order_has_proof_shown_in_cart(buyer, unpaid_order):
    cart = await buyer.get_cart()

    assert unpaid_order["items"][0]["proofSvg"] == cart["items"][0]["proofSvg"]


async def test_later_changes_do_not_alter_order(client, buyer, paid_order, execute_statement):
    await execute_statement(update(PlaqueProduct).values(name="Renamed", price_cents=1))
    await execute_statement(update(Memorial).values(full_name="Renamed"))
    await client.delete(f"/addresses/{buyer.address_id}", headers=buyer.headers)

    assert await buyer.get_order(paid_order) == paid_order


@pytest.mark.usefixtures("buyer_cart_item")
async def test_orders_are_rate_limited(context, buyer):
    async with context.session_factory.begin() as session:
        await count_attempt(session, NEW_ORDERS_PER_USER, buyer.id, NEW_ORDERS_PER_USER.max_count)

    assert (await buyer.post_order()).status_code == 429


async def test_empty_cart_is_refused(buyer):
    assert (await buyer.post_order()).json()["code"] == "cart_empty"


@pytest.mark.usefixtures("buyer_cart_item")
async def test_unconfirmed_engraving_is_refused(buyer):
    response = await buyer.post_order(engravingConfirmed=False)

    assert (response.status_code, response.json()["code"]) == (422, "engraving_not_confirmed")


@pytest.mark.usefixtures("buyer_cart_item")
async def test_address_of_another_user_is_refused(buyer, create_buyer, owner):
    other_buyer = await create_buyer(owner)

    response = await buyer.post_order(addressId=other_buyer.address_id)

    assert response.json()["code"] == "address_not_found"


@pytest.mark.usefixtures("buyer_cart_item")
async def test_country_without_shipping_zone_is_refused(buyer, execute_statement):
    await execute_statement(delete(ShippingZone))

    assert (await buyer.post_order()).json()["code"] == "shipping_unavailable"


@pytest.mark.parametrize(
    ("statement", "expected_code"),
    [
        (update(Memorial).values(deleted_at=get_current_time()), "memorial_removed"),
        (update(Memorial).values(visibility=Visibility.PRIVATE), "memorial_private"),
        (update(PlaqueProduct).values(active=False), "product_unavailable"),
        (update(PlaqueProduct).values(max_engraving_chars=1), "engraving_too_long"),
    ],
)
async def test_refusal_names_unavailable_cart_item(
    buyer, buyer_cart_item, execute_statement, statement, expected_code
):
    await execute_statement(statement)

    error = (await buyer.post_order()).json()

    assert error["code"] == expected_code
    assert error["details"]["cartItemId"] == str(buyer_cart_item.id)


@pytest.mark.usefixtures("buyer_cart_item")
async def test_unchanged_cart_matches_expectation(buyer):
    cart = await buyer.get_cart()

    response = await buyer.post_order(
        expectedItems=cart["items"], expectedTotalCents=cart["totalCents"]
    )

    assert response.status_code == 201


@pytest.mark.usefixtures("buyer_cart_item")
@pytest.mark.parametrize(
    "statement",
    [update(CartItem).values(engraving_text="Ada"), update(PlaqueProduct).values(price_cents=1)],
    ids=["text", "price"],
)
async def test_cart_changed_after_review_is_refused(buyer, execute_statement, statement):
    cart = await buyer.get_cart()
    await execute_statement(statement)

    response = await buyer.post_order(
        expectedItems=cart["items"], expectedTotalCents=cart["totalCents"]
    )

    assert response.json()["code"] == "cart_changed"
    assert await buyer.list_order_statuses() == []


@pytest.mark.usefixtures("buyer_cart_item")
async def test_checkout_is_unavailable_without_processor(context, buyer, monkeypatch):
    monkeypatch.setattr(context.services, "find_implementation", lambda _interface: None)

    response = await buyer.post_order()

    assert (response.status_code, response.json()["code"]) == (503, "payments_unavailable")
    assert await buyer.list_order_statuses() == []


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/confirm-payment"), ("POST", "/cancel")]
)
async def test_order_of_another_user_is_not_found(client, owner, paid_order, method, suffix):
    path = f"/orders/{paid_order['id']}{suffix}"

    response = await client.request(method, path, headers=owner.headers)

    assert response.json()["code"] == "order_not_found"


@pytest.mark.usefixtures("paid_order")
async def test_list_omits_orders_of_other_users(client, owner):
    assert (await client.get("/orders", headers=owner.headers)).json()["items"] == []


@pytest.mark.usefixtures("paid_order")
async def test_list_omits_proofs(client, buyer):
    [order] = (await client.get("/orders", headers=buyer.headers)).json()["items"]

    assert order["items"][0].keys() == {"productName", "memorialName", "quantity"}


@pytest.mark.usefixtures("buyer_cart_item")
async def test_list_is_paginated_newest_first(client, buyer, monkeypatch):
    monkeypatch.setattr(router, "PAGE_SIZE", 2)
    order_ids = [(await buyer.place_order(key))["id"] for key in "abc"]

    first_page = (await client.get("/orders", headers=buyer.headers)).json()
    params = {"cursor": first_page["nextCursor"]}
    last_page = (await client.get("/orders", params=params, headers=buyer.headers)).json()

    assert [order["id"] for order in first_page["items"] + last_page["items"]] == order_ids[::-1]
    assert last_page["nextCursor"] is None
