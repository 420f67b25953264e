"""Renders the staff pages, with their navigation, pagination and errors."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse
from sqlalchemy import func, select

from rosemary.backoffice.dependencies import CookieToken, CurrentStaff, create_csrf_token
from rosemary.core.context import Context
from rosemary.core.errors import ApiError, PageError
from rosemary.core.pages import PageLink, create_page_environment, render_message_page, render_page
from rosemary.core.settings import Settings
from rosemary.core.transactions import DatabaseSession
from rosemary.orders.formatting import format_amount, format_delivery_address
from rosemary.orders.models import Order
from rosemary.payments.interface import RefundStatus
from rosemary.reports.queries import count_reported_content

PAGE_SIZE = 50
MAX_PAGE_NUMBER = 1_000_000
NO_STORE_HEADERS = {"Cache-Control": "no-store"}
ERROR_TEXT_BY_STATUS = {
    403: ("This form has expired", "Nothing was changed. Reload the page and try again."),
    404: ("Not found", "It has been deleted, or it is private and has no open report."),
    409: ("That is no longer possible", "Nothing was changed. Check the order’s current state."),
    422: ("That did not work", "Nothing was changed. Check the address or the form."),
    429: ("Too many attempts", "Please wait a few minutes and try again."),
}


def format_time(value: datetime) -> str:
    return f"{value.day} {value:%b %Y, %H:%M %Z}"


templates = create_page_environment("rosemary.backoffice")
templates.filters.update(
    format_time=format_time,
    format_amount=format_amount,
    format_delivery_address=format_delivery_address,
)


def render_staff_template(
    name: str, settings: Settings, status_code: int = 200, /, **values: object
) -> HTMLResponse:
    template = templates.get_template(f"staff/{name}")
    response = render_page(template, settings, status_code=status_code, **values)
    response.headers.update(NO_STORE_HEADERS)
    return response


@dataclass(frozen=True)
class StaffPageRenderer:
    """Renders a page inside the layout of a signed-in staff member."""

    account: CurrentStaff
    token: CookieToken
    session: DatabaseSession
    context: Context

    async def render_page(
        self, name: str, status_code: int = 200, /, **values: object
    ) -> HTMLResponse:
        refund_query = select(func.count()).where(Order.refund_status == RefundStatus.FAILED)
        return render_staff_template(
            name,
            self.context.settings,
            status_code,
            account=self.account,
            csrf_token=create_csrf_token(self.context.settings, self.token),
            failed_refund_count=await self.session.scalar(refund_query),
            reported_content_count=await count_reported_content(self.session),
            **values,
        )


@dataclass(frozen=True)
class OffsetPagination:
    page: Annotated[int, Query(ge=1, le=MAX_PAGE_NUMBER)] = 1
    page_size = PAGE_SIZE
    # The extra row shows whether a next page exists.
    limit = PAGE_SIZE + 1

    @property
    def offset(self) -> int:
        return (self.page - 1) * PAGE_SIZE


Renderer = Annotated[StaffPageRenderer, Depends()]
Pagination = Annotated[OffsetPagination, Depends()]


async def convert_errors_to_pages(context: Context) -> AsyncIterator[None]:
    try:
        yield
    except (ApiError, RequestValidationError) as error:
        status_code = error.status_code if isinstance(error, ApiError) else 422
        title, message = ERROR_TEXT_BY_STATUS.get(status_code, ERROR_TEXT_BY_STATUS[422])
        links = [PageLink("Back to the staff pages", "/staff")]
        raise PageError(
            render_message_page(
                context.settings, title, message, status_code=status_code, links=links
            )
        ) from error
