"""The fake processor's hosted payment page and its switches."""

from typing import Annotated

from fastapi import APIRouter, Depends, Form, Response
from fastapi.responses import RedirectResponse

from dev.fake_payments.processor import (
    APPROVED_CARD,
    DECLINED_CARD,
    SLOW_CARD,
    UNREFUNDABLE_CARD,
    WRONG_AMOUNT_CARD,
    FakePayments,
)
from dev.fake_payments.store import PaymentRecord, Switches, Transaction
from dev.fake_payments.webhooks import run_webhook_delivery
from rosemary.core.context import Context
from rosemary.core.pages import PageLink, create_page_environment, render_message_page, render_page
from rosemary.core.settings import Settings
from rosemary.orders.formatting import format_amount
from rosemary.payments.interface import PAYABLE_STATUSES, PaymentStatus

router = APIRouter(prefix="/dev/payments", include_in_schema=False, lifespan=run_webhook_delivery)

PAYMENT_TEMPLATE = create_page_environment("dev.fake_payments").get_template("payment.html")
RESULT_BY_TEST_CARD = {
    APPROVED_CARD: "Approves",
    DECLINED_CARD: "Declines",
    SLOW_CARD: "Slow bank",
    WRONG_AMOUNT_CARD: "Wrong sum",
    UNREFUNDABLE_CARD: "No refund",
}


async def get_fake_payments(context: Context) -> FakePayments:
    return FakePayments(context.settings)


Processor = Annotated[FakePayments, Depends(get_fake_payments)]


async def get_payment_record(payment_id: str, payments: Processor) -> PaymentRecord:
    return await payments.store.run_transaction(
        lambda transaction: transaction.get_payment(payment_id)
    )


Record = Annotated[PaymentRecord, Depends(get_payment_record)]


def build_page_response(
    settings: Settings, record: PaymentRecord, card_number: str = "", error: str | None = None
) -> Response:
    request = record.request
    if record.get_status() is PaymentStatus.CANCELLED:
        return render_message_page(
            settings,
            "This payment has ended",
            "Your card was not charged. You can check out again from your cart.",
            links=[PageLink("Back to Rosemary", request.return_url)],
        )
    if record.get_status() not in PAYABLE_STATUSES:
        return RedirectResponse(request.return_url, status_code=303)
    return render_page(
        PAYMENT_TEMPLATE,
        settings,
        request=request,
        amount=format_amount(request.amount_cents, request.currency),
        result_by_test_card=RESULT_BY_TEST_CARD,
        card_number=card_number,
        error=error,
    )


@router.get("/switches")
async def get_switches(payments: Processor) -> Switches:
    return await payments.store.run_transaction(Transaction.get_switches)


@router.put("/switches")
async def set_switches(body: Switches, payments: Processor) -> Switches:
    """Replace all switches. An omitted one returns to its default."""
    await payments.set_switches(body)
    return body


@router.get("/{payment_id}")
async def render_payment_page(record: Record, context: Context) -> Response:
    return build_page_response(context.settings, record)


@router.post("/{payment_id}")
async def submit_payment_form(
    record: Record, payments: Processor, context: Context, card_number: Annotated[str, Form()] = ""
) -> Response:
    digits = "".join(filter(str.isdigit, card_number))
    if digits in RESULT_BY_TEST_CARD:
        record = await payments.submit_card(record.id, digits)
        error = "Your card was declined. Try another card, or cancel."
    else:
        error = "Enter one of the test cards below."
    return build_page_response(context.settings, record, card_number, error)
