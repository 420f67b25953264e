from dataclasses import dataclass
from itertools import chain

from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from rosemary.core.database import AnyRow
from rosemary.memorials.name_tokens import list_deletion_variants, tokenize_query
from rosemary.search.planning import Position, Scan, build_tiers, join_adjacent_tokens, plan_scans
from rosemary.search.queries import PAGE_SIZE, STATISTICS_QUERY, build_match_query

MAX_QUERY_TOKENS = 8


@dataclass(frozen=True)
class SearchQuery:
    name: str
    birth_year: int | None = None
    death_year: int | None = None


async def plan_search(
    connection: AsyncConnection, name: str, position: Position | None
) -> list[Scan]:
    tokens = tokenize_query(name)[:MAX_QUERY_TOKENS]
    if not tokens:
        return []
    variants = list(chain(join_adjacent_tokens(tokens), *map(list_deletion_variants, tokens)))
    result = await connection.execute(STATISTICS_QUERY, {"prefixes": tokens, "variants": variants})
    row_counts, similar_words = result.one()
    if position is not None:
        # The scan to resume must be planned even if its last row was deleted meanwhile.
        similar_words += tokenize_query(position.token)
    tiers = build_tiers(dict(zip(tokens, row_counts, strict=True)), set(similar_words))
    return list(plan_scans(tiers, position))


async def find_memorials(
    session: AsyncSession, query: SearchQuery, position: Position | None = None
) -> tuple[list[AnyRow], Position | None]:
    """Return the page of public memorials after `position`, and the position of the next page."""
    connection = await session.connection()
    scans = await plan_search(connection, query.name, position)
    if not scans:
        return [], None
    filters = {"birth_year": query.birth_year, "death_year": query.death_year}
    years = {field: year for field, year in filters.items() if year is not None}
    scan_arrays = {field: [getattr(scan, field) for scan in scans] for field in Scan._fields}
    result = await connection.execute(build_match_query(*years), {**scan_arrays, **years})
    rows = result.all()
    memorials = list(rows[:PAGE_SIZE])
    if len(rows) <= PAGE_SIZE:
        return memorials, None
    row = memorials[-1]
    return memorials, Position(
        row.tier_index, row.driver_index, row.token, len(row.full_name), row.id
    )
