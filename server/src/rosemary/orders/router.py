from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Depends, Request
from fastapi.responses import HTMLResponse
from pydantic import Field, TypeAdapter

from rosemary.accounts.dependencies import (
    BearerToken,
    CurrentUser,
    IdempotencyKey,
    get_current_user,
    get_verified_user,
)
from rosemary.core.context import Context
from rosemary.core.errors import BadRequestError
from rosemary.core.pages import create_page_environment, render_page
from rosemary.core.pagination import Page, decode_cursor, encode_cursor
from rosemary.core.transactions import DatabaseSession, open_transaction
from rosemary.orders import checkout, queries
from rosemary.orders.cancellation import cancel_order_as_buyer
from rosemary.orders.models import Order
from rosemary.orders.schemas import OrderCreate, OrderResponse, OrderSummary
from rosemary.orders.settlement import synchronize_payment
from rosemary.payments.interface import WEBHOOK_PATH, WebhookSignatureError
from rosemary.payments.service import get_payments

router = APIRouter(tags=["orders"])

PAGE_SIZE = 10
CURSOR_TYPE: TypeAdapter[int] = TypeAdapter(
    Annotated[int, Field(ge=0, le=queries.MAX_ORDER_NUMBER)]
)
RETURN_TEMPLATE = create_page_environment("rosemary.orders").get_template("order_return.html")


async def get_buyer_id(context: Context, token: BearerToken) -> UUID:
    """Like `VerifiedUser`, but releases the database connection before the handler runs."""
    async with open_transaction(context) as session:
        user = await get_verified_user(await get_current_user(session, context, token))
    return user.id


BuyerId = Annotated[UUID, Depends(get_buyer_id)]


@router.post("/orders", status_code=201)
async def create_order(
    body: OrderCreate,
    user_id: BuyerId,
    context: Context,
    background_tasks: BackgroundTasks,
    idempotency_key: IdempotencyKey = None,
) -> OrderResponse:
    """Order the cart. Open `paymentUrl` only if the returned status is `pending_payment`.

    Retry 503 `payment_status_unknown` with the same `Idempotency-Key`. After `payment_failed`,
    use a new key.
    """
    order = await checkout.start_checkout(context, user_id, body, idempotency_key, background_tasks)
    return OrderResponse.model_validate(order)


@router.get("/orders")
async def list_orders(
    user: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> Page[OrderSummary]:
    query = queries.SUMMARY_QUERY.where(Order.user_id == user.id).order_by(Order.number.desc())
    if cursor:
        query = query.where(Order.number < decode_cursor(cursor, CURSOR_TYPE))
    orders = (await session.scalars(query.limit(PAGE_SIZE + 1))).all()
    items = [OrderSummary.model_validate(order) for order in orders[:PAGE_SIZE]]
    next_cursor = encode_cursor(items[-1].number) if len(orders) > PAGE_SIZE else None
    return Page(items=items, next_cursor=next_cursor)


@router.get("/orders/{order_id}")
async def get_order(order_id: UUID, user: CurrentUser, session: DatabaseSession) -> OrderResponse:
    order = await queries.get_order(session, order_id, Order.user_id == user.id)
    return OrderResponse.model_validate(order)


@router.post("/orders/{order_id}/confirm-payment")
async def confirm_order_payment(
    order_id: UUID, user_id: BuyerId, context: Context, background_tasks: BackgroundTasks
) -> OrderResponse:
    """Call this when the payment page has closed: it cancels a payment that is still payable."""
    order = await checkout.confirm_payment(context, order_id, user_id, background_tasks)
    return OrderResponse.model_validate(order)


@router.post("/orders/{order_id}/cancel")
async def cancel_order(
    order_id: UUID, user: CurrentUser, session: DatabaseSession, context: Context
) -> OrderResponse:
    order = await cancel_order_as_buyer(session, context.settings, order_id, user.id)
    return OrderResponse.model_validate(order)


@router.get("/orders/{order_id}/return", include_in_schema=False)
async def render_order_return_page(order_id: UUID, context: Context) -> HTMLResponse:
    """Send the browser to the app. The page is unauthenticated, so it reads no order."""
    return render_page(RETURN_TEMPLATE, context.settings, app_link=f"rosemary://orders/{order_id}")


@router.post(WEBHOOK_PATH, status_code=204, include_in_schema=False)
async def receive_payment_webhook(
    request: Request, context: Context, background_tasks: BackgroundTasks
) -> None:
    try:
        payment_id = get_payments(context).parse_webhook(await request.body(), request.headers)
    except WebhookSignatureError as error:
        raise BadRequestError("The webhook signature is missing or invalid.") from error
    if payment_id is None:
        return
    async with context.session_factory() as session:
        order = await queries.find_order(session, Order.payment_id == payment_id)
    if order is not None:
        # After a decline the buyer may still be on the page, entering another card.
        await synchronize_payment(context, order, background_tasks, cancel_if_payable=False)
