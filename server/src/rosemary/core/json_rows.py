"""Reads the rows of a query as one JSON array.

Pydantic validates the decoded dicts several times faster than it reads ORM objects, and one
statement can return several lists.
"""

from typing import Any

from pydantic import BaseModel
from sqlalchemy import JSON, ScalarSelect, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession
from sqlalchemy.sql.elements import KeyedColumnElement

from rosemary.core.database import AnySelect, Base

JsonRow = dict[str, Any]


def list_response_columns(
    model: type[Base], schema: type[BaseModel]
) -> list[KeyedColumnElement[Any]]:
    """Return the columns of `model` that `schema` has a field for."""
    return [column for column in model.__table__.columns if column.key in schema.model_fields]


def aggregate_json_rows(query: AnySelect) -> ScalarSelect[list[JsonRow]]:
    rows = func.json_agg(query.subquery().table_valued())
    return select(func.coalesce(rows, literal_column("'[]'"), type_=JSON)).scalar_subquery()


async def load_json_rows(
    session: AsyncSession | AsyncConnection, query: AnySelect
) -> list[JsonRow]:
    return (await session.execute(select(aggregate_json_rows(query)))).scalar_one()
