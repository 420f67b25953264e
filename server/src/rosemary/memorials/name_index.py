"""Maintains the index that the `search` package reads. A private name is never in it."""

from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.models import Memorial, NameToken, Visibility
from rosemary.memorials.name_tokens import build_length_marker, fold_text, tokenize_name

INDEXED_FIELDS = {"full_name", "birth_date", "passing_date", "visibility"}


class NameTokenRow(NamedTuple):
    memorial_id: UUID
    token: str
    previous_token: str
    name_vector: str
    birth_year: int
    death_year: int


def build_token_rows(
    memorial_id: UUID, full_name: str, birth_year: int, death_year: int
) -> list[NameTokenRow]:
    folded_name = fold_text(full_name)
    tokens = tokenize_name(folded_name)
    name_vector = " ".join([*tokens, build_length_marker(folded_name)])
    return [
        NameTokenRow(memorial_id, token, previous_token, name_vector, birth_year, death_year)
        for previous_token, token in pairwise(["", *tokens])
    ]


async def update_name_index(session: AsyncSession, memorial: Memorial) -> None:
    """Replace the rows of `memorial`. Every change to one of `INDEXED_FIELDS` must call this."""
    await session.execute(delete(NameToken).where(NameToken.memorial_id == memorial.id))
    rows = build_token_rows(
        memorial.id, memorial.full_name, memorial.birth_date.year, memorial.passing_date.year
    )
    if rows and memorial.visibility is Visibility.PUBLIC:
        await session.execute(insert(NameToken), [row._asdict() for row in rows])
