from datetime import MAXYEAR, MINYEAR, timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, Query
from pydantic import TypeAdapter

from rosemary.accounts.dependencies import get_optional_user
from rosemary.core.context import Context
from rosemary.core.pagination import Page, decode_cursor, encode_cursor
from rosemary.core.rate_limits import RateLimit, limit_requests_per_ip
from rosemary.core.schemas import SingleLineText
from rosemary.core.transactions import DatabaseSession
from rosemary.memorials.models import MAX_FULL_NAME_LENGTH
from rosemary.memorials.responses import build_memorial_summary
from rosemary.memorials.schemas import MemorialSummary
from rosemary.search.planning import Position
from rosemary.search.service import SearchQuery, find_memorials

router = APIRouter(tags=["search"])

# Sized for several hundred funeral guests who share one IP address and search as they type.
SEARCHES_PER_IP = RateLimit("searches", 3000, timedelta(minutes=1))
POSITION_TYPE = TypeAdapter(Position)


@router.get(
    "/search",
    dependencies=[Depends(limit_requests_per_ip(SEARCHES_PER_IP)), Depends(get_optional_user)],
)
async def search_memorials(
    session: DatabaseSession,
    context: Context,
    name: Annotated[SingleLineText, Query(max_length=MAX_FULL_NAME_LENGTH)],
    birth_year: Annotated[int | None, Query(alias="birthYear", ge=MINYEAR, le=MAXYEAR)] = None,
    death_year: Annotated[int | None, Query(alias="deathYear", ge=MINYEAR, le=MAXYEAR)] = None,
    cursor: str | None = None,
) -> Page[MemorialSummary]:
    """List the public memorials that match `name`, exact matches first."""
    memorials, next_position = await find_memorials(
        session,
        SearchQuery(name, birth_year, death_year),
        decode_cursor(cursor, POSITION_TYPE) if cursor else None,
    )
    return Page(
        items=[build_memorial_summary(context.settings, memorial, None) for memorial in memorials],
        next_cursor=encode_cursor(next_position) if next_position else None,
    )
