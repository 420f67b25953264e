import pytest
from bs4 import BeautifulSoup
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.fake_payments.router import router


@pytest.fixture
async def browser(context):
    dev_app = FastAPI()
    dev_app.state.context = context
    dev_app.include_router(router)
    transport = ASGITransport(dev_app)
    async with AsyncClient(transport=transport, base_url=context.settings.app_origin) as browser:
        yield browser


async def submit_form(browser, order, card_number):
    return await browser.post(order["paymentUrl"], data={"card_number": card_number})


async def test_page_shows_order_total(browser, unpaid_order):
    response = await browser.get(unpaid_order["paymentUrl"])

    assert BeautifulSoup(response.text, "html.parser").button.text == "Pay $138.00"


async def test_approved_card_redirects_to_return_page(browser, unpaid_order):
    response = await submit_form(browser, unpaid_order, "4242 4242 4242 4242")

    expected_url = f"https://rosemary.example/orders/{unpaid_order['id']}/return"
    assert (response.status_code, response.headers["location"]) == (303, expected_url)


async def test_declined_card_shows_error(browser, unpaid_order):
    response = await submit_form(browser, unpaid_order, "4000-0000-0000-0002")

    assert "Your card was declined" in response.text


async def test_unknown_card_leaves_payment_open(browser, unpaid_order, list_payment_statuses):
    await submit_form(browser, unpaid_order, "1234")

    assert await list_payment_statuses() == ["open"]


async def test_cancelled_payment_has_no_form(browser, buyer, unpaid_order):
    await buyer.confirm_payment(unpaid_order)

    response = await browser.get(unpaid_order["paymentUrl"])

    assert BeautifulSoup(response.text, "html.parser").form is None


@pytest.mark.usefixtures("buyer_cart_item")
async def test_timeout_switch_is_set_over_http(browser, buyer):
    await browser.put("/dev/payments/switches", json={"timeout": "request"})

    assert (await buyer.post_order()).json()["code"] == "payment_status_unknown"


async def test_wrong_amount_card_fails_the_order(browser, buyer, unpaid_order):
    await submit_form(browser, unpaid_order, "4000 0000 0000 0101")

    assert (await buyer.confirm_payment(unpaid_order))["paymentFailureReason"] == "amount_mismatch"


async def test_refund_to_unrefundable_card_fails(browser, buyer, unpaid_order, settle_refunds):
    await submit_form(browser, unpaid_order, "4000 0000 0000 5126")
    await buyer.post_cancellation(await buyer.confirm_payment(unpaid_order))

    await settle_refunds()

    assert (await buyer.get_order(unpaid_order))["refundStatus"] == "failed"
