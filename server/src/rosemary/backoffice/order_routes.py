import re
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from fastapi.responses import RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.backoffice.audit_log import record_action
from rosemary.backoffice.dependencies import CurrentStaff
from rosemary.backoffice.models import StaffAction
from rosemary.backoffice.pages import NO_STORE_HEADERS, Pagination, Renderer
from rosemary.core.context import Context
from rosemary.core.errors import ValidationFailedError
from rosemary.core.pages import PAGE_HEADERS
from rosemary.core.transactions import DatabaseSession
from rosemary.orders import fulfilment, production_files
from rosemary.orders.errors import OrderStatusConflictError
from rosemary.orders.models import Order, OrderStatus
from rosemary.orders.queries import find_order, get_order, lock_order

router = APIRouter()

# Accepts "10001", "#10001" and "Order 10001". Nine digits fit the integer column.
ORDER_NUMBER_PATTERN = re.compile(r"\D*(\d{1,9})\D*")
ACTION_BY_STATUS = {
    OrderStatus.IN_PRODUCTION: StaffAction.START_PRODUCTION,
    OrderStatus.SHIPPED: StaffAction.MARK_SHIPPED,
    OrderStatus.DELIVERED: StaffAction.MARK_DELIVERED,
    OrderStatus.CANCELLED: StaffAction.CANCEL_ORDER,
}


async def render_order(
    renderer: Renderer,
    session: AsyncSession,
    order: Order,
    status_code: int = 200,
    /,
    **values: object,
) -> Response:
    return await renderer.render_page(
        "order.html",
        status_code,
        order=order,
        next_statuses=fulfilment.get_next_statuses(order),
        has_production_files=await production_files.has_production_files(session, order),
        is_production_blocked=await production_files.is_production_blocked(session, order),
        max_tracking_number_length=fulfilment.MAX_TRACKING_NUMBER_LENGTH,
        **values,
    )


@router.get("/orders")
async def show_order_queue(
    renderer: Renderer,
    pagination: Pagination,
    session: DatabaseSession,
    status: OrderStatus = OrderStatus.PAID,
    number: str = "",
) -> Response:
    match = ORDER_NUMBER_PATTERN.fullmatch(number)
    if match and (order := await find_order(session, Order.number == int(match[1]))):
        return RedirectResponse(f"/staff/orders/{order.id}", 303)
    return await renderer.render_page(
        "orders.html",
        orders=await fulfilment.list_orders_by_status(
            session, status, pagination.offset, pagination.limit
        ),
        count_by_status=await fulfilment.count_orders_by_status(session),
        selected_status=status,
        unmatched_number=number,
        pagination=pagination,
    )


@router.get("/refunds")
async def show_failed_refunds(renderer: Renderer, session: DatabaseSession) -> Response:
    orders = await fulfilment.list_orders_with_failed_refund(session)
    return await renderer.render_page("refunds.html", orders=orders)


@router.get("/orders/{order_id}")
async def show_staff_order(
    order_id: UUID, account: CurrentStaff, renderer: Renderer, session: DatabaseSession
) -> Response:
    order = await get_order(session, order_id)
    record_action(session, account, StaffAction.VIEW, order)
    return await render_order(renderer, session, order)


@router.post("/orders/{order_id}/status")
async def submit_order_status(
    order_id: UUID,
    account: CurrentStaff,
    renderer: Renderer,
    session: DatabaseSession,
    context: Context,
    status: Annotated[OrderStatus, Form()],
    tracking_number: Annotated[str, Form()] = "",
) -> Response:
    try:
        order = await fulfilment.transition_order(
            session, context.settings, order_id, status, tracking_number
        )
    except ValidationFailedError:
        order = await get_order(session, order_id)
        return await render_order(
            renderer, session, order, 422, refused_tracking_number=tracking_number
        )
    except OrderStatusConflictError:
        order = await get_order(session, order_id)
        return await render_order(renderer, session, order, 409, has_conflict=True)
    record_action(session, account, ACTION_BY_STATUS[order.status], order)
    return RedirectResponse(f"/staff/orders/{order_id}", 303)


@router.post("/orders/{order_id}/tracking-number")
async def submit_tracking_correction(
    order_id: UUID,
    account: CurrentStaff,
    renderer: Renderer,
    session: DatabaseSession,
    context: Context,
    tracking_number: Annotated[str, Form()] = "",
) -> Response:
    order = await lock_order(session, order_id)
    try:
        has_changed = await fulfilment.correct_tracking_number(
            session, context.settings, order, tracking_number
        )
    except ValidationFailedError:
        return await render_order(
            renderer, session, order, 422, refused_tracking_number=tracking_number
        )
    except OrderStatusConflictError:
        return await render_order(renderer, session, order, 409, has_conflict=True)
    if has_changed:
        record_action(session, account, StaffAction.CORRECT_TRACKING_NUMBER, order)
    return RedirectResponse(f"/staff/orders/{order_id}", 303)


@router.post("/orders/{order_id}/retry-refund")
async def submit_refund_retry(
    order_id: UUID, account: CurrentStaff, session: DatabaseSession
) -> Response:
    order = await fulfilment.retry_refund(session, order_id)
    record_action(session, account, StaffAction.RETRY_REFUND, order)
    return RedirectResponse(f"/staff/orders/{order_id}", 303)


@router.get("/orders/{order_id}/items/{item_id}/production-file")
async def download_production_file(
    order_id: UUID, item_id: UUID, account: CurrentStaff, session: DatabaseSession
) -> Response:
    file = await production_files.get_production_file(session, order_id, item_id)
    order = await session.get_one(Order, order_id)
    record_action(session, account, StaffAction.DOWNLOAD_PRODUCTION_FILE, order)
    disposition = {"Content-Disposition": f'attachment; filename="{file.file_name}"'}
    headers = PAGE_HEADERS | NO_STORE_HEADERS | disposition
    return Response(file.svg, headers=headers, media_type="image/svg+xml")
