"""Reads the rows of a query as one JSON array.

Pydantic validates the decoded dicts several times faster than it reads ORM objects, and one
statement can return several lists.
"""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import JSON, ColumnElement, Date, ScalarSelect, case, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.sql.elements import KeyedColumnElement

from rosemary.core.database import AnySelect, Base

JsonRow = dict[str, Any]

MIN_DATE = literal_column("DATE '0001-01-01'", Date)
MAX_DATE = literal_column("DATE '9999-12-31'", Date)


def list_response_columns(
    model: type[Base], schema: type[BaseModel]
) -> list[KeyedColumnElement[Any]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


def clamp_date_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """asyncpg stores `MIN_DATE` and `MAX_DATE` as infinities, which are not dates in JSON."""
    if not isinstance(column.type, Date):
        return column
    limits = ((column < MIN_DATE, MIN_DATE), (column > MAX_DATE, MAX_DATE))
    return case(*limits, else_=column).label(column.key)


def aggregate_json_rows(query: AnySelect) -> ScalarSelect[list[JsonRow]]:
    query = query.with_only_columns(*map(clamp_date_column, query.selected_columns))
    rows = func.json_agg(query.subquery().table_valued())
    return select(func.coalesce(rows, literal_column("'[]'"), type_=JSON)).scalar_subquery()


async def load_json_rows(
    session: AsyncSession | AsyncConnection, query: AnySelect
) -> list[JsonRow]:
    return (await session.execute(select(aggregate_json_rows(query)))).scalar_one()
