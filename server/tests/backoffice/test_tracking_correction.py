import pytest


@pytest.fixture
async def correction_url(paid_order, transition_order):
    await transition_order(paid_order, "in_production", "shipped", tracking_number="RM 1")
    return f"/staff/orders/{paid_order['id']}/tracking-number"


async def test_order_shows_corrected_number(staff, buyer, paid_order, correction_url):
    await staff.submit_form(correction_url, tracking_number=" RM 2 ")

    assert (await buyer.get_order(paid_order))["trackingNumber"] == "RM 2"


async def test_repeated_correction_is_mailed_once(staff, buyer, correction_url, inbox):
    for _ in range(2):
        await staff.submit_form(correction_url, tracking_number="RM 2")

    assert sum("Tracking number\nRM 2" in mail.text for mail in inbox.list_mail(buyer.email)) == 1


async def test_correction_is_logged(staff, correction_url):
    await staff.submit_form(correction_url, tracking_number="RM 2")

    assert "Corrected the tracking number" in (await staff.get_page("/staff/log")).text


async def test_blank_number_is_refused(staff, buyer, paid_order, correction_url):
    response = await staff.submit_form(correction_url, tracking_number=" ")

    assert "Enter a tracking number" in response.text
    assert (await buyer.get_order(paid_order))["trackingNumber"] == "RM 1"


async def test_delivered_order_is_refused(staff, paid_order, correction_url, transition_order):
    await transition_order(paid_order, "delivered")

    response = await staff.submit_form(correction_url, tracking_number="RM 2")

    assert response.status_code == 409
