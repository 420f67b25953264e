"""Turns a query into an ordered list of index scans.

Results come in tiers, from exact matches to corrected ones. Each tier reads the index rows of
one of its terms, the driver, and tests the other terms against each row's `name_vector`. Rows are
read in result order, so a page costs about the same for a common name as for a rare one.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import Field

from rosemary.core.schemas import VerbatimText
from rosemary.memorials.models import MAX_FULL_NAME_LENGTH
from rosemary.search.corrections import select_corrections

# Counting stops here; a term with this many rows is common.
MAX_COUNTED_ROWS = 1000
# Among common terms, a prefix shorter than this is assumed to have the most rows.
SELECTIVE_PREFIX_LENGTH = 4
MAX_CHARACTER = "\U0010ffff"
MIN_UUID = UUID(int=0)
INITIALS_TOKEN = re.compile("[a-z]{2,3}")
# Titles, suffixes and years, which people type beside a name that is stored without them.
OPTIONAL_TOKEN = re.compile(
    r"mrs?|ms|miss|dr|prof|rev|fr|sir|dame|capt|sgt|jr|sr|aunt|auntie|uncle|grand[mp]a|\d+"
)


class Position(NamedTuple):
    """The sort key of a result. It fixes the driver, whose choice depends on changing counts."""

    tier_index: int
    driver_index: Annotated[int, Field(ge=0)]
    token: VerbatimText
    name_length: Annotated[int, Field(ge=0, le=MAX_FULL_NAME_LENGTH)]
    memorial_id: UUID


class Scan(NamedTuple):
    """The rows from `first_token` to `last_token` whose key follows the `start_` fields."""

    tier_index: int
    driver_index: int
    condition: str
    first_token: str
    last_token: str
    start_token: str
    start_length: int = 0
    start_id: UUID = MIN_UUID


@dataclass(frozen=True)
class Term:
    """Matches a name that has one of `words`, or with `is_prefix` a token that starts with it."""

    words: list[str]
    is_prefix: bool = False
    row_count: int = MAX_COUNTED_ROWS - 1

    def format_condition(self) -> str:
        suffix = ":*" if self.is_prefix else ""
        return f"({'|'.join(word + suffix for word in self.words)})"


@dataclass(frozen=True)
class Tier:
    terms: list[Term]

    def format_condition(self) -> str:
        """Return a tsquery. Tokens hold only letters, marks and digits, so none needs quoting."""
        return "&".join(term.format_condition() for term in self.terms)

    def choose_driver(self) -> int:
        """Return the index of the rarest term; in a tie the last, which is usually a surname."""
        costs = [
            (term.row_count, -min(len(term.words[0]), SELECTIVE_PREFIX_LENGTH), -index)
            for index, term in enumerate(self.terms)
        ]
        return costs.index(min(costs))


def join_adjacent_tokens(tokens: list[str]) -> list[str]:
    return [first + second for first, second in pairwise(tokens)]


def select_essential_terms(terms: list[Term]) -> list[Term]:
    """Return the first and last name among `terms`, or no term if that would omit none."""
    name_terms = [term for term in terms if not OPTIONAL_TOKEN.fullmatch(term.words[0])]
    del name_terms[1:-1]
    return name_terms if len(name_terms) < len(terms) else []


def split_initials(terms: list[Term]) -> list[Term]:
    """Read the first of several `terms` as initials, if it is short: "jrr" as "J. R. R."."""
    token = terms[0].words[0]
    if len(terms) == 1 or not INITIALS_TOKEN.fullmatch(token):
        return []
    return [*(Term([letter]) for letter in token), *terms[1:]]


def build_tiers(row_counts: dict[str, int], similar_words: set[str]) -> list[Tier]:
    """Return the tiers, best first. The keys of `row_counts` are the query's tokens."""
    exact_terms = [Term([token], False, row_count) for token, row_count in row_counts.items()]
    prefix_terms = [Term([token], True, row_count) for token, row_count in row_counts.items()]

    def replace_terms(index: int, term_count: int, words: list[str]) -> Tier:
        term = Term([word for word in words if word in similar_words])
        return Tier([*prefix_terms[:index], *prefix_terms[index + term_count :], term])

    joined_tokens = join_adjacent_tokens(list(row_counts))
    corrections = [select_corrections(token, similar_words) for token in row_counts]
    return [
        Tier(exact_terms),
        Tier(prefix_terms),
        *(replace_terms(index, 2, [word]) for index, word in enumerate(joined_tokens)),
        *(replace_terms(index, 1, words) for index, words in enumerate(corrections)),
        Tier(select_essential_terms(prefix_terms)),
        Tier(split_initials(prefix_terms)),
    ]


def plan_scans(tiers: list[Tier], position: Position | None) -> Iterator[Scan]:
    """Yield the scans of the results after `position`. No two scans match the same memorial."""
    exclusions = ""
    for tier_index, tier in enumerate(tiers):
        if not tier.terms or not all(term.words for term in tier.terms):
            continue
        if position is None or tier_index > position.tier_index:
            yield from plan_tier_scans(tier, tier_index, tier.choose_driver(), exclusions)
        elif tier_index == position.tier_index and position.driver_index < len(tier.terms):
            scans = plan_tier_scans(tier, tier_index, position.driver_index, exclusions)
            yield from resume_scans(scans, position)
        exclusions += f"&!({tier.format_condition()})"


def plan_tier_scans(
    tier: Tier, tier_index: int, driver_index: int, exclusions: str
) -> Iterator[Scan]:
    driver = tier.terms[driver_index]
    condition = tier.format_condition() + exclusions
    for word in driver.words:
        last_token = word + MAX_CHARACTER if driver.is_prefix else word
        yield Scan(tier_index, driver_index, condition, word, last_token, word)
        condition += f"&!{word}"


def resume_scans(scans: Iterator[Scan], position: Position) -> Iterator[Scan]:
    for scan in scans:
        if scan.first_token <= position.token <= scan.last_token:
            yield scan._replace(
                start_token=position.token,
                start_length=position.name_length,
                start_id=position.memorial_id,
            )
            yield from scans
