"""Keyset pagination with opaque cursors."""

import base64
from typing import Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json

from rosemary.core.errors import ValidationFailedError
from rosemary.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
SortKeyT = TypeVar("SortKeyT")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(sort_key: object) -> str:
    """Encode the `sort_key` of a page's last row, such as `(created_at, id)`."""
    return base64.urlsafe_b64encode(to_json(sort_key)).decode()


def decode_cursor(cursor: str, sort_key_type: TypeAdapter[SortKeyT]) -> SortKeyT:
    try:
        return sort_key_type.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(
            "cursor is not a nextCursor value of this list.", {"cursor": "invalid_value"}
        ) from error
