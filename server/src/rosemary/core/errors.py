"""The API's error format, and the errors that belong to no feature."""

from typing import Annotated, ClassVar

from fastapi.responses import JSONResponse, Response
from pydantic import Field, JsonValue

from rosemary.core.schemas import ApiModel

FIELD_ERROR_CODES = (
    "required",
    "too_short",
    "too_long",
    "invalid_characters",
    "invalid_email",
    "invalid_value",
)


def declare_error_codes(schema: dict[str, JsonValue]) -> None:
    """List the code of every `ApiError` subclass in the OpenAPI `schema`."""
    codes = {error_class.code for error_class in ApiError.__subclasses__()}
    schema["enum"] = [*sorted(codes.union(FIELD_ERROR_CODES))]


ErrorCode = Annotated[str, Field(json_schema_extra=declare_error_codes)]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, ErrorCode] | None = None
    details: dict[str, str | int] | None = None


class ApiError(Exception):
    """A refusal with a stable `code`. Each code has one direct subclass.

    `field` is the camelCase request field that caused the error. `details` holds the values that
    the app needs to word it, such as a limit.
    """

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(
        self, message: str, *, field: str | None = None, details: dict[str, str | int] | None = None
    ) -> None:
        super().__init__(message)
        self.field_errors = {field: self.code} if field else None
        self.details = details
        self.headers: dict[str, str] = {}

    def build_response(self) -> JSONResponse:
        """Return the response. A handler returns it instead of raising to commit its writes."""
        body = ErrorResponse(
            code=self.code, message=str(self), field_errors=self.field_errors, details=self.details
        )
        return JSONResponse(body.model_dump(exclude_none=True), self.status_code, self.headers)


class PageError(Exception):
    """Rolls back the request's transaction and sends `response`, a web page or a redirect."""

    def __init__(self, response: Response) -> None:
        super().__init__(f"The page request ended with status {response.status_code}.")
        self.response = response


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"

    def __init__(self, message: str, field_errors: dict[str, str]) -> None:
        super().__init__(message)
        self.field_errors = field_errors


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            f"Rate limit {limit_name!r} is exceeded for the next {retry_after_seconds} s.",
            details={"retryAfterSeconds": retry_after_seconds},
        )
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
