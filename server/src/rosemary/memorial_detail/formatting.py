"""The Jinja filters of the memorial page."""

import re
from collections.abc import Iterator
from datetime import datetime
from functools import lru_cache

from rosemary.core.templating import DESIGN_TOKENS
from rosemary.media.paths import Rendition
from rosemary.media.schemas import MediaItemResponse
from rosemary.media.sizes import calculate_rendition_size
from rosemary.memorials.dates import PartialDate
from rosemary.timeline.schemas import TimelineEventResponse

BLANK_LINES = re.compile(r"\n\s*\n")


def split_paragraphs(text: str) -> list[str]:
    return BLANK_LINES.split(text)


def format_event_date(event: TimelineEventResponse) -> str:
    return PartialDate(event.date, event.date_precision, event.approximate).format_date()


def format_day(timestamp: datetime) -> str:
    return PartialDate(timestamp.date()).format_date()


def format_duration(total_seconds: int) -> str:
    minutes, seconds = divmod(total_seconds, 60)
    return f"{minutes}:{seconds:02}"


def format_count(count: int) -> str:
    return f"{count:,}"


def get_initial(name: str) -> str:
    return next((character for character in name if character.isalnum()), name[:1]).upper()


def choose_initial_color(name: str) -> str:
    colors: list[str] = DESIGN_TOKENS["fixedColors"]["initialBackgrounds"]
    return colors[sum(map(ord, name)) % len(colors)]


def select_kind(items: list[MediaItemResponse], kind: str) -> list[MediaItemResponse]:
    return [item for item in items if item.kind == kind]


def number_items(items: list[MediaItemResponse]) -> Iterator[tuple[int, MediaItemResponse]]:
    return enumerate(items, start=1)


@lru_cache(maxsize=1024)
def calculate_square_widths(width: int, height: int) -> tuple[int, ...]:
    """Return the short edge of each rendition, from the largest. Most photos share a few sizes."""
    renditions = (Rendition.LARGE, Rendition.MEDIUM, Rendition.SMALL)
    return tuple(
        min(calculate_rendition_size(width, height, rendition)) for rendition in renditions
    )


def build_square_srcset(item: MediaItemResponse) -> str:
    """List the renditions of `item` by the width that each has when cropped to a square."""
    if not (item.image and item.width and item.height):
        return ""
    urls = (item.image.large_url, item.image.medium_url, item.image.small_url)
    # A small original gives renditions of equal width, and srcset allows each width once.
    url_by_width = dict(zip(calculate_square_widths(item.width, item.height), urls, strict=True))
    return ", ".join([f"{url} {width}w" for width, url in url_by_width.items()])


FILTERS = {
    function.__name__: function
    for function in (
        split_paragraphs,
        format_event_date,
        format_day,
        format_duration,
        format_count,
        get_initial,
        choose_initial_color,
        select_kind,
        number_items,
        build_square_srcset,
    )
}
