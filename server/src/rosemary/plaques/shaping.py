"""Shapes and outlines text in the bundled fonts."""

from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, lru_cache
from pathlib import Path
from typing import NamedTuple

import pathops
import uharfbuzz as harfbuzz
from fontTools.pens.svgPathPen import SVGPathPen
from fontTools.pens.transformPen import TransformPen
from fontTools.ttLib import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
MISSING_GLYPH_ID = 0


class PlaqueFont(StrEnum):
    ROMAN = "roman"
    CLASSIC = "classic"
    SCRIPT = "script"
    MODERN = "modern"

    @property
    def display_name(self) -> str:
        return self.capitalize()


FONT_PATHS = {
    PlaqueFont.ROMAN: FONT_DIRECTORY / "Marcellus-Regular.ttf",
    PlaqueFont.CLASSIC: FONT_DIRECTORY / "CormorantGaramond-SemiBold.ttf",
    PlaqueFont.SCRIPT: FONT_DIRECTORY / "GreatVibes-Regular.ttf",
    PlaqueFont.MODERN: FONT_DIRECTORY / "Lato-Regular.ttf",
}
# The entry and exit strokes of Great Vibes bridge its narrow space, which joins separate words.
EXTRA_WORD_SPACING_EM = {PlaqueFont.SCRIPT: 0.1}


@dataclass(frozen=True)
class Typeface:
    harfbuzz_font: harfbuzz.Font
    units_per_em: int
    capital_height_em: float


class ShapedGlyph(NamedTuple):
    """A glyph and its origin in font units."""

    glyph_id: int
    character_index: int
    x: int
    y: int
    has_outline: bool


@dataclass(frozen=True)
class ShapedLine:
    """A line and its measurements in em.

    `width` is centred on `advance` and also contains the swashes that overhang it. `ascent` is at
    least the capital height.
    """

    text: str
    glyphs: list[ShapedGlyph]
    advance: float
    width: float
    ascent: float
    descent: float


@cache
def load_typeface(font: PlaqueFont) -> Typeface:
    face = harfbuzz.Face(FONT_PATHS[font].read_bytes())
    with TTFont(FONT_PATHS[font]) as tables:
        return Typeface(harfbuzz.Font(face), face.upem, tables["OS/2"].sCapHeight / face.upem)


@cache
def measure_glyph(font: PlaqueFont, glyph_id: int) -> tuple[int, int, int, int]:
    """Return the left, top, right and bottom edges of the outline, in font units."""
    left, top, width, height = load_typeface(font).harfbuzz_font.get_glyph_extents(glyph_id)
    return left, top, left + width, top + height


def shape_line(font: PlaqueFont, text: str) -> ShapedLine:
    typeface = load_typeface(font)
    if not text:
        return ShapedLine(text, [], 0, 0, typeface.capital_height_em, 0)

    buffer = harfbuzz.Buffer()
    buffer.add_codepoints([ord(character) for character in text])
    # No bundled font covers a right-to-left script, and the process locale must have no effect.
    buffer.direction = "ltr"
    buffer.language = "en"
    buffer.guess_segment_properties()
    buffer.cluster_level = harfbuzz.BufferClusterLevel.CHARACTERS
    harfbuzz.shape(typeface.harfbuzz_font, buffer)

    word_spacing = round(EXTRA_WORD_SPACING_EM.get(font, 0) * typeface.units_per_em)
    glyphs = []
    advance = 0
    # The bounding box edges of every glyph, and the origin of the line.
    x_edges, y_edges = [0], [0]
    for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
        x, y = advance + position.x_offset, position.y_offset
        left, top, right, bottom = measure_glyph(font, info.codepoint)
        glyphs.append(ShapedGlyph(info.codepoint, info.cluster, x, y, left != right))
        x_edges += (x + left, x + right)
        y_edges += (y + top, y + bottom)
        advance += position.x_advance + (word_spacing if text[info.cluster].isspace() else 0)

    overhang = max(-min(x_edges), max(x_edges) - advance)
    return ShapedLine(
        text,
        glyphs,
        advance=advance / typeface.units_per_em,
        width=(advance + 2 * overhang) / typeface.units_per_em,
        ascent=max(max(y_edges) / typeface.units_per_em, typeface.capital_height_em),
        descent=-min(y_edges) / typeface.units_per_em,
    )


def format_coordinate(value: float) -> str:
    return f"{round(value, 3):g}"


@cache
def outline_glyph(font: PlaqueFont, glyph_id: int) -> str:
    """Return the SVG path data of a glyph in font units, whose y axis points up."""
    pen = SVGPathPen(None, ntos=format_coordinate)
    load_typeface(font).harfbuzz_font.draw_glyph_with_pen(glyph_id, pen)
    return str(pen.getCommands())


# Every request for a cart renders the same lines again.
@lru_cache(maxsize=512)
def outline_text(font: PlaqueFont, text: str, font_size: float, x: float, baseline: float) -> str:
    """Return the SVG path data of `text`, starting at (`x`, `baseline`), without overlaps."""
    typeface = load_typeface(font)
    path = pathops.Path()
    for glyph in shape_line(font, text).glyphs:
        glyph_pen = TransformPen(path.getPen(), (1, 0, 0, 1, glyph.x, glyph.y))
        typeface.harfbuzz_font.draw_glyph_with_pen(glyph.glyph_id, glyph_pen)
    # Engraving software that fills by the even-odd rule would leave each overlap blank. If Skia
    # cannot merge `path`, it stays unchanged and is still correct under SVG's non-zero rule.
    with suppress(pathops.PathOpsError):
        path.simplify()

    scale = font_size / typeface.units_per_em
    pen = SVGPathPen(None, ntos=format_coordinate)
    path.draw(TransformPen(pen, (scale, 0, 0, -scale, x, baseline)))
    return str(pen.getCommands())
