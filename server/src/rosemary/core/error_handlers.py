"""Converts every exception to the API's error format."""

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from rosemary.core.errors import (
    FIELD_ERROR_CODES,
    ApiError,
    BadRequestError,
    InternalError,
    NotFoundError,
    PageError,
    PayloadTooLargeError,
    ValidationFailedError,
)

FIELD_ERROR_CODE_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "string_unicode": "invalid_characters",
    **{code: code for code in FIELD_ERROR_CODES},
}
ERROR_CLASS_BY_STATUS: dict[int, type[ApiError]] = {404: NotFoundError, 413: PayloadTooLargeError}


def convert_validation_error(error: RequestValidationError) -> ValidationFailedError:
    field_errors: dict[str, str] = {}
    messages: list[str] = []
    for item in error.errors():
        # The first part of `loc` is the source, such as "body" or "query".
        field = ".".join(str(part) for part in item["loc"][1:] or item["loc"])
        field_errors[field] = FIELD_ERROR_CODE_BY_PYDANTIC_TYPE.get(item["type"], "invalid_value")
        messages.append(f"{field}: {item['msg']}")
    return ValidationFailedError("; ".join(messages), field_errors)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return error.build_response()

    @app.exception_handler(PageError)
    async def handle_page_error(_request: Request, error: PageError) -> Response:
        return error.response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        return convert_validation_error(error).build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        error_class = ERROR_CLASS_BY_STATUS.get(error.status_code, BadRequestError)
        response = error_class(error.detail).build_response()
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return InternalError("The request failed with an unexpected error.").build_response()
