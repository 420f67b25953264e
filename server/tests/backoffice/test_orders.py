import hashlib
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from rosemary.core.database import get_current_time
from rosemary.memorials.models import Memorial
from rosemary.orders.anonymization import anonymize_user_orders
from rosemary.orders.models import Order, OrderItem
from rosemary.payments.interface import RefundStatus


@pytest.fixture
def order_url(paid_order):
    return f"/staff/orders/{paid_order['id']}"


@pytest.fixture
def file_url(paid_order, order_url):
    return f"{order_url}/items/{paid_order['items'][0]['id']}/production-file"


@pytest.fixture
async def failed_refund_order(paid_order, execute_statement):
    await execute_statement(
        update(Order).values(
            status="cancelled", cancellation_reason="buyer", refund_status=RefundStatus.FAILED
        )
    )
    return paid_order


@pytest.fixture
async def memorial_deleted_during_production(paid_order, transition_order, execute_statement):
    await transition_order(paid_order, "in_production")
    await execute_statement(update(Memorial).values(deleted_at=get_current_time()))


async def list_row_links(staff, path, **params):
    return [link["href"] for link in (await staff.get_page(path, **params)).select("tbody a")]


async def test_queue_lists_order_under_its_status(staff, order_url):
    assert await list_row_links(staff, "/staff/orders") == [order_url]
    assert await list_row_links(staff, "/staff/orders", status="shipped") == []


async def test_order_is_found_by_number(staff, paid_order, order_url):
    number = f" Order #{paid_order['number']} "

    response = await staff.client.get("/staff/orders", params={"number": number})

    assert response.url.path == order_url


@pytest.mark.parametrize("number", ["7", "9" * 30, "Ada"])
async def test_unknown_number_is_reported(staff, number):
    assert "No order has that number" in (await staff.get_page("/staff/orders", number=number)).text


async def test_detail_shows_exact_engraving(
    staff, buyer, public_memorial, create_cart_item, buy_cart
):
    engraving_text = "  Forever <b>Loved\nada & Sam "
    await create_cart_item(buyer, public_memorial, engraving_text=engraving_text)
    order = await buy_cart(buyer)

    page = await staff.get_page(f"/staff/orders/{order['id']}")

    assert page.select_one("pre").text == engraving_text


async def test_detail_shows_address(staff, order_url):
    assert "12 Orchard Lane" in (await staff.get_page(order_url)).text


async def test_order_moves_to_delivered(staff, buyer, paid_order, order_url):
    await staff.submit_form(f"{order_url}/status", status="in_production")
    await staff.submit_form(f"{order_url}/status", status="shipped", tracking_number=" RM 48 ")
    await staff.submit_form(f"{order_url}/status", status="delivered")

    order = await buyer.get_order(paid_order)
    assert (order["status"], order["trackingNumber"]) == ("delivered", "RM 48")


async def test_shipping_requires_tracking_number(
    staff, buyer, paid_order, order_url, transition_order
):
    await transition_order(paid_order, "in_production")

    response = await staff.submit_form(f"{order_url}/status", status="shipped", tracking_number=" ")

    assert "Enter a tracking number" in response.text
    assert (await buyer.get_order(paid_order))["status"] == "in_production"


async def test_outdated_form_shows_current_status(staff, buyer, paid_order, order_url):
    await buyer.post_cancellation(paid_order)

    response = await staff.submit_form(f"{order_url}/status", status="in_production")

    assert response.status_code == 409
    assert "The buyer cancelled this order" in response.text


async def test_production_file_matches_its_hash(
    staff, paid_order, file_url, transition_order, execute_statement
):
    await transition_order(paid_order, "in_production")

    response = await staff.client.get(file_url)

    expected_hash = (await execute_statement(select(OrderItem.production_sha256))).scalar_one()
    assert hashlib.sha256(response.content).hexdigest() == expected_hash


async def test_production_file_is_withheld_before_production(staff, file_url):
    assert (await staff.client.get(file_url)).status_code == 409


@pytest.mark.usefixtures("memorial_deleted_during_production")
async def test_production_file_of_deleted_memorial_is_withheld(staff, file_url):
    assert (await staff.client.get(file_url)).status_code == 409


@pytest.mark.usefixtures("memorial_deleted_during_production")
async def test_detail_warns_of_memorial_deleted_during_production(staff, order_url):
    assert "Do not engrave this order" in (await staff.get_page(order_url)).text


async def test_failed_refund_is_listed(staff, failed_refund_order, order_url):
    assert await list_row_links(staff, "/staff/refunds") == [order_url]


async def test_failed_refund_is_retried(staff, buyer, failed_refund_order, order_url):
    form = (await staff.get_page(order_url)).select_one("main form")

    await staff.submit_form(form["action"])

    assert (await buyer.get_order(failed_refund_order))["refundStatus"] == "pending"


async def test_anonymized_order_is_shown_without_address(
    context, staff, buyer, paid_order, order_url, transition_order
):
    await transition_order(paid_order, "in_production", "shipped", "delivered")
    async with context.session_factory.begin() as session:
        await anonymize_user_orders(session, buyer.id)

    assert "Removed with the buyer’s account" in (await staff.get_page(order_url)).text
    assert "Account deleted" in (await staff.get_page("/staff/orders", status="delivered")).text


@pytest.mark.parametrize(
    ("path", "expected_status"),
    [
        ("orders/{}", 404),
        ("orders/1", 422),
        ("orders?status=lost", 422),
        (f"log?page={2**70}", 422),
    ],
)
async def test_error_is_a_page(staff, path, expected_status):
    response = await staff.client.get(f"/staff/{path.format(uuid4())}")

    assert response.status_code == expected_status
    assert "Back to the staff pages" in response.text
