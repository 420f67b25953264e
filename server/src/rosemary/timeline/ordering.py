"""Positions events in a timeline whose manual order may differ from date order."""

from collections.abc import Iterable, Sequence
from itertools import accumulate, pairwise

from rosemary.memorials.dates import PartialDate
from rosemary.timeline.models import TimelineEvent


def find_insertion_index(dates: Iterable[PartialDate], new_date: PartialDate) -> int:
    """Return the last index that puts `new_date` out of order with the fewest `dates`."""
    comparisons = (date.is_before(new_date) - new_date.is_before(date) for date in dates)
    scores = accumulate(comparisons, initial=0)
    _, index = max((score, index) for index, score in enumerate(scores))
    return index


def is_in_date_order(events: Sequence[TimelineEvent]) -> bool:
    return not any(
        second.partial_date.is_before(first.partial_date) for first, second in pairwise(events)
    )


def insert_event(other_events: Sequence[TimelineEvent], index: int, event: TimelineEvent) -> None:
    """Assign consecutive `sort_order` values with `event` at `index` of `other_events`."""
    for sort_order, item in enumerate([*other_events[:index], event, *other_events[index:]]):
        item.sort_order = sort_order


def insert_event_by_date(other_events: Sequence[TimelineEvent], event: TimelineEvent) -> None:
    dates = (other_event.partial_date for other_event in other_events)
    insert_event(other_events, find_insertion_index(dates, event.partial_date), event)
