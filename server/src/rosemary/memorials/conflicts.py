"""Field-level optimistic concurrency for PATCH requests."""

from datetime import date
from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel

from rosemary.core.schemas import clear_invisible_text
from rosemary.memorials.dates import truncate_date
from rosemary.memorials.errors import EditConflictError


def has_conflict(previous_value: object, stored_value: object) -> bool:
    if isinstance(stored_value, str):
        # Release 1.0.0 stored invisible text, which validation clears in `previous_value`.
        stored_value = clear_invisible_text(stored_value)
    return previous_value not in (None, stored_value)


def collect_changes(row: object, update: BaseModel, previous: BaseModel | None) -> dict[str, Any]:
    """Return the non-null fields of `update` that differ from `row`.

    Raise `EditConflictError` if the stored value of one of them is not its value in `previous`.
    """
    values = update.model_dump(exclude_none=True, exclude={"previous"}, by_alias=False)
    for name, value in values.items():
        # Each date is stored truncated to the precision in its `<name>_precision` column.
        if isinstance(value, date):
            precision = values.get(f"{name}_precision", getattr(row, f"{name}_precision"))
            values[name] = truncate_date(value, precision)
    changes = {name: value for name, value in values.items() if getattr(row, name) != value}
    conflicting_fields = [
        to_camel(name)
        for name in changes
        if has_conflict(getattr(previous, name, None), getattr(row, name))
    ]
    if conflicting_fields:
        raise EditConflictError(conflicting_fields)
    return changes
