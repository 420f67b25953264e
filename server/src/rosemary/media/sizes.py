"""The pixel sizes of renditions."""

from typing import NamedTuple

from rosemary.media.paths import Rendition

# The maximum (short edge, long edge). A square tile crops to the short edge.
MAX_EDGES_BY_RENDITION = {
    Rendition.SMALL: (400, 1000),
    Rendition.MEDIUM: (960, 1920),
    Rendition.LARGE: (1500, 4000),
    Rendition.VIDEO: (720, 1280),
}


class Size(NamedTuple):
    width: int
    height: int


def calculate_rendition_size(width: int, height: int, rendition: Rendition) -> Size:
    """Scale `width` and `height` down to the bounds of `rendition`. Nothing is enlarged."""
    max_short_edge, max_long_edge = MAX_EDGES_BY_RENDITION[rendition]
    scale = min(1, max_short_edge / min(width, height), max_long_edge / max(width, height))
    return Size(max(1, round(width * scale)), max(1, round(height * scale)))
