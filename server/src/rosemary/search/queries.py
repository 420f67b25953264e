"""The two statements of a search. Each is built once, because building costs more than running."""

from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnClause,
    Executable,
    Integer,
    ScalarSelect,
    SmallInteger,
    Text,
    Uuid,
    bindparam,
    cast,
    func,
    literal_column,
    or_,
    select,
    true,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.types import TypeEngine

from rosemary.memorials.models import (
    MEMORIAL_IS_AVAILABLE,
    Memorial,
    NameToken,
    NameWord,
    Visibility,
)
from rosemary.memorials.schemas import MemorialIdentity
from rosemary.search.planning import MAX_CHARACTER, MAX_COUNTED_ROWS, Scan

PAGE_SIZE = 20
SCAN_FIELD_TYPES = (Integer, Integer, TSQUERY, Text, Text, Text, Integer, Uuid)


def bind_value(name: str, value_type: TypeEngine[Any]) -> ScalarSelect[Any]:
    """Hide a parameter's value from the planner, so that PostgreSQL reuses one generic plan."""
    return select(cast(bindparam(name), value_type)).scalar_subquery()


def bind_array(name: str, item_type: type[TypeEngine[Any]]) -> ScalarSelect[Any]:
    return bind_value(name, ARRAY(item_type, dimensions=1))


def inline_constant(value: int) -> ColumnClause[int]:
    return literal_column(str(value), Integer)


prefix = func.unnest(bind_array("prefixes", Text), type_=Text).column_valued("prefix")
prefix_rows = (
    select(NameToken.token)
    .where(NameToken.token.between(prefix, prefix + MAX_CHARACTER))
    .limit(inline_constant(MAX_COUNTED_ROWS))
    .correlate_except(NameToken)
    .subquery()
)
similar_words = select(NameWord.word).where(NameWord.variants.overlap(bind_array("variants", Text)))

# Returns the bounded row count of each of `prefixes`, and the words that have one of `variants`.
STATISTICS_QUERY = select(
    func.array(
        select(select(func.count()).select_from(prefix_rows).scalar_subquery())
        .select_from(prefix.scalar_alias)
        .scalar_subquery()
    ),
    func.array(similar_words.scalar_subquery()),
)

scans = (
    func.unnest(*map(bind_array, Scan._fields, SCAN_FIELD_TYPES))
    .table_valued(*Scan._fields, with_ordinality="scan_number")
    .render_derived("scans")
)
sort_key = (NameToken.token, NameToken.name_length, NameToken.memorial_id)
scan_rows = (
    select(*sort_key)
    .join(Memorial)
    .where(
        NameToken.token.between(scans.c.start_token, scans.c.last_token),
        NameToken.name_vector.bool_op("@@")(scans.c.condition),
        NameToken.previous_token < scans.c.first_token,
        or_(
            NameToken.token > scans.c.start_token,
            tuple_(*sort_key[1:]) > tuple_(scans.c.start_length, scans.c.start_id),
        ),
        Memorial.visibility == Visibility.PUBLIC,
        MEMORIAL_IS_AVAILABLE,
    )
    .order_by(*sort_key)
    .limit(inline_constant(PAGE_SIZE + 1))
    .correlate(scans)
)


@cache
def build_match_query(*year_fields: str) -> Executable:
    """Return a statement that runs scans in order until the page is full.

    Its parameters are an array for each field of `Scan`, and a year for each of `year_fields`.
    """
    years = {field: bind_value(field, SmallInteger()) for field in year_fields}
    year_conditions = [getattr(NameToken, field) == year for field, year in years.items()]
    matches = scan_rows.where(*year_conditions).lateral("matches")
    # A lateral join keeps the order of each scan's rows. Naming their key here would add a sort,
    # which reads into the next scan even when the page is full.
    page = (
        select(scans.c.scan_number, scans.c.tier_index, scans.c.driver_index, matches)
        .join_from(scans, matches, true())
        .order_by(scans.c.scan_number)
        .limit(inline_constant(PAGE_SIZE + 1))
        .subquery("page")
    )
    summary_columns = [getattr(Memorial, name) for name in MemorialIdentity.model_fields]
    return (
        select(*summary_columns, Memorial.photo_placeholder)
        .add_columns(page.c.tier_index, page.c.driver_index, page.c.token)
        .join_from(page, Memorial, Memorial.id == page.c.memorial_id)
        .order_by(page.c.scan_number, page.c.token, page.c.name_length, page.c.memorial_id)
    )
