"""Converts every exception to the API's error format."""

import logging

from fastapi import FastAPI, Request, Response, WebSocket, status
from fastapi.exceptions import RequestValidationError
from fastapi.requests import HTTPConnection
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from structlog.contextvars import get_contextvars

from rosemary.core.engine import DatabaseConnectionError, is_transient_database_error
from rosemary.core.errors import (
    FIELD_ERROR_CODES,
    ApiError,
    BadRequestError,
    InternalError,
    NotFoundError,
    PageError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from rosemary.core.pages import render_message_page
from rosemary.core.request_log import REQUEST_ID_HEADER

logger = logging.getLogger(__name__)

FIELD_ERROR_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "string_unicode": "invalid_characters",
    **{code: code for code in FIELD_ERROR_CODES},
}
ERROR_CLASS_BY_STATUS: dict[int, type[ApiError]] = {404: NotFoundError, 413: PayloadTooLargeError}
# The heading and text that a browser gets instead of JSON.
PAGE_TEXT_BY_ERROR_CLASS: dict[type[ApiError], tuple[str, str]] = {
    NotFoundError: ("We can’t find this page", "Please check that the link is complete."),
    RateLimitedError: (
        "That was too many attempts",
        "Nothing has been lost. Please try again later.",
    ),
    ServiceUnavailableError: (
        "We can’t show this just now",
        "Nothing has been lost. Please try again in a few minutes.",
    ),
}


def accepts_html(connection: HTTPConnection) -> bool:
    return "text/html" in connection.headers.get("accept", "")


def build_error_response(connection: HTTPConnection, error: ApiError) -> Response:
    page_text = PAGE_TEXT_BY_ERROR_CLASS.get(type(error))
    if page_text is None or not accepts_html(connection):
        return error.build_response()
    settings = connection.app.state.context.settings
    response = render_message_page(settings, *page_text, status_code=error.status_code)
    response.headers.update(error.headers)
    return response


def convert_validation_error(error: RequestValidationError) -> ValidationFailedError:
    field_errors: dict[str, str] = {}
    messages: list[str] = []
    for item in error.errors():
        # The first part of `loc` is the source, such as "body" or "query".
        field = ".".join(str(part) for part in item["loc"][1:] or item["loc"])
        field_errors[field] = FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(item["type"], "invalid_value")
        messages.append(f"{field}: {item['msg']}")
    return ValidationFailedError("; ".join(messages), field_errors)


async def handle_database_error(connection: HTTPConnection, error: Exception) -> Response | None:
    """Answer an outage or an exhausted pool with 503. Any other `error` is a defect."""
    if isinstance(error, DBAPIError) and not is_transient_database_error(error):
        raise error
    logger.error("The database is unavailable", exc_info=error)
    if isinstance(connection, WebSocket):
        await connection.close(status.WS_1013_TRY_AGAIN_LATER)
        return None
    return build_error_response(connection, ServiceUnavailableError("The database is unavailable."))


def register_error_handlers(app: FastAPI) -> None:
    for error_class in (DatabaseConnectionError, DBAPIError, PoolTimeoutError):
        app.exception_handler(error_class)(handle_database_error)

    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        return build_error_response(request, error)

    @app.exception_handler(PageError)
    async def handle_page_error(_request: Request, error: PageError) -> Response:
        return error.response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        if accepts_html(request) and any(item["loc"][0] == "path" for item in error.errors()):
            return build_error_response(request, NotFoundError("A path parameter is malformed."))
        return convert_validation_error(error).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        error_class = ERROR_CLASS_BY_STATUS.get(error.status_code, BadRequestError)
        response = build_error_response(request, error_class(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        error = InternalError("The request failed with an unexpected error.")
        # This handler runs outside the middleware that adds the header to other responses.
        error.headers[REQUEST_ID_HEADER] = get_contextvars()["request_id"]
        return error.build_response()
