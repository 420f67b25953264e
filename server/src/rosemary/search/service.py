from dataclasses import dataclass
from datetime import MAXYEAR, MINYEAR
from itertools import chain

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.memorials.models import Memorial
from rosemary.memorials.name_tokens import build_length_marker, fold_text, tokenize_query
from rosemary.search.corrections import generate_corrections
from rosemary.search.planning import Position, Scan, build_tiers, join_adjacent_tokens, plan_scans
from rosemary.search.queries import MATCH_QUERY, PAGE_SIZE, STATISTICS_QUERY

MAX_QUERY_TOKENS = 8


@dataclass(frozen=True)
class SearchQuery:
    name: str
    birth_year: int | None = None
    death_year: int | None = None


async def plan_search(session: AsyncSession, name: str, position: Position | None) -> list[Scan]:
    folded_name = fold_text(name)
    tokens = tokenize_query(folded_name)[:MAX_QUERY_TOKENS]
    if not tokens:
        return []
    corrections = [generate_corrections(token) for token in tokens]
    words = list(chain(join_adjacent_tokens(tokens), *corrections))
    result = await session.execute(STATISTICS_QUERY, {"prefixes": tokens, "words": words})
    row_counts, indexed_words = result.one()
    if position is not None:
        # The scan to resume must be planned even if its last row was deleted meanwhile.
        indexed_words.append(position.token)
    tiers = build_tiers(
        dict(zip(tokens, row_counts, strict=True)),
        build_length_marker(folded_name),
        corrections,
        set(indexed_words),
    )
    return list(plan_scans(tiers, position))


async def find_memorials(
    session: AsyncSession, query: SearchQuery, position: Position | None = None
) -> tuple[list[Memorial], Position | None]:
    """Return the page of public memorials after `position`, and the position of the next page."""
    scans = await plan_search(session, query.name, position)
    if not scans:
        return [], None
    result = await session.execute(
        MATCH_QUERY,
        {
            **{field: [getattr(scan, field) for scan in scans] for field in Scan._fields},
            "min_birth_year": query.birth_year or MINYEAR,
            "max_birth_year": query.birth_year or MAXYEAR,
            "min_death_year": query.death_year or MINYEAR,
            "max_death_year": query.death_year or MAXYEAR,
        },
    )
    rows = result.all()
    memorials = [row.Memorial for row in rows[:PAGE_SIZE]]
    if len(rows) <= PAGE_SIZE:
        return memorials, None
    memorial, tier_index, driver_index, token = rows[PAGE_SIZE - 1]
    return memorials, Position(tier_index, driver_index, token, memorial.id)
