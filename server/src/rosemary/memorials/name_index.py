"""Maintains the index that the `search` package reads. A private name is never in it."""

from itertools import pairwise
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import delete, exists
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.models import Memorial, NameToken, NameWord, Visibility
from rosemary.memorials.name_tokens import list_deletion_variants, tokenize_name

INDEXED_FIELDS = {"full_name", "birth_date", "passing_date", "visibility"}


class NameTokenRow(NamedTuple):
    memorial_id: UUID
    token: str
    previous_token: str
    name_vector: str
    name_length: int
    birth_year: int
    death_year: int


def build_token_rows(
    memorial_id: UUID, full_name: str, birth_year: int, death_year: int
) -> list[NameTokenRow]:
    tokens = tokenize_name(full_name)
    shared_values = (" ".join(tokens), len(full_name), birth_year, death_year)
    return [
        NameTokenRow(memorial_id, token, previous_token, *shared_values)
        for previous_token, token in pairwise(["", *tokens])
    ]


async def replace_token_rows(
    session: AsyncSession, memorial_id: UUID, rows: list[NameTokenRow]
) -> None:
    """Store `rows` as the memorial's only rows, and keep `NameWord` equal to the tokens in use."""
    former_tokens = await session.scalars(
        delete(NameToken).where(NameToken.memorial_id == memorial_id).returning(NameToken.token)
    )
    words = sorted({*former_tokens, *(row.token for row in rows)})
    if not words:
        return
    # The upsert locks the words in order, so that none is deleted while another name gains it.
    await session.execute(
        insert(NameWord)
        .values([{"word": word, "variants": list_deletion_variants(word)} for word in words])
        .on_conflict_do_update(index_elements=[NameWord.word], set_={"word": NameWord.word})
    )
    if rows:
        await session.execute(insert(NameToken), [row._asdict() for row in rows])
    is_used = exists().where(NameToken.token == NameWord.word)
    await session.execute(delete(NameWord).where(NameWord.word.in_(words), ~is_used))


async def update_name_index(session: AsyncSession, memorial: Memorial) -> None:
    """Reindex `memorial`. Every change to one of `INDEXED_FIELDS` must call this."""
    years = (memorial.birth_date.year, memorial.passing_date.year)
    is_public = memorial.visibility is Visibility.PUBLIC
    rows = build_token_rows(memorial.id, memorial.full_name, *years) if is_public else []
    await replace_token_rows(session, memorial.id, rows)
