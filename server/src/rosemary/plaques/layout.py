"""Positions the artwork and text on the left of a plate and the QR code on its right."""

from dataclasses import dataclass
from itertools import product as cartesian_product

from rosemary.core.errors import ValidationFailedError
from rosemary.plaques.artwork import ARTWORKS, Artwork
from rosemary.plaques.errors import QrCodeTooLargeError
from rosemary.plaques.materials import MATERIAL_PROPERTIES, MaterialProperties
from rosemary.plaques.models import PlaqueProduct
from rosemary.plaques.qr_codes import outline_qr_code
from rosemary.plaques.schemas import GlyphLayout, HoleLayout, PathLayout, PlaqueLayout, TextLayout
from rosemary.plaques.shaping import (
    PlaqueFont,
    ShapedLine,
    load_typeface,
    outline_glyph,
    shape_line,
)
from rosemary.plaques.text import find_notices, shape_engraving_text
from rosemary.plaques.text_block import TextBlock

CORNER_RADIUS_MM = 3
HOLE_RADIUS_MM = 1.75
HOLE_INSET_MM = 6.5
# Leaves 1 mm beside a screw head of 7 mm.
MIN_MARGIN_WITH_HOLES_MM = 11
SLUG_FONT = PlaqueFont.MODERN
# react-native-svg on Android draws text one character at a time, without contextual forms.
CONTEXTUAL_FONTS = (PlaqueFont.CLASSIC, PlaqueFont.SCRIPT)

# Ratios to the plate's height.
MARGIN_RATIO = 0.1
COLUMN_GAP_RATIO = 0.05
QR_CODE_SIZE_RATIO = 0.4
SLUG_GAP_RATIO = 0.025
SLUG_CAPITAL_HEIGHT_RATIO = 0.03
# A font with a small lower case gets taller capitals, so that all four look equally large.
CAPITAL_HEIGHT_RATIOS = {
    PlaqueFont.ROMAN: 0.07,
    PlaqueFont.CLASSIC: 0.07,
    PlaqueFont.SCRIPT: 0.09,
    PlaqueFont.MODERN: 0.068,
}
ARTWORK_GAP_RATIO = 0.055
MIN_ARTWORK_HEIGHT_RATIO = 0.2
MAX_ARTWORK_HEIGHT_RATIO = 0.3
STANDALONE_ARTWORK_HEIGHT_RATIO = 0.55

MAX_ARTWORK_WIDTH_RATIO = 0.62  # To the text area's width.
MAX_CODE_COLUMN_WIDTH_RATIO = 0.6  # To the width between the margins.


@dataclass(frozen=True)
class PlaqueDesign:
    product: PlaqueProduct
    font: PlaqueFont
    artwork_id: str | None
    text: str
    link: str
    slug: str

    @property
    def material(self) -> MaterialProperties:
        return MATERIAL_PROPERTIES[self.product.material]


@dataclass(frozen=True)
class Area:
    center_x: float
    center_y: float
    width: float
    height: float


def validate_options(design: PlaqueDesign) -> None:
    product = design.product
    if design.font not in product.fonts:
        raise ValidationFailedError(
            f"Product {product.id} has no font {design.font}.", {"font": "invalid_value"}
        )
    if design.artwork_id not in (None, *product.artwork_ids):
        raise ValidationFailedError(
            f"Product {product.id} has no artwork {design.artwork_id}.",
            {"artworkId": "invalid_value"},
        )


def calculate_font_size(design: PlaqueDesign, font: PlaqueFont, height_ratio: float) -> float:
    """Return the size for capitals of `height_ratio` of the plate, or the material's minimum."""
    capital_height = max(
        height_ratio * design.product.height_mm, design.material.min_capital_height_mm
    )
    return capital_height / load_typeface(font).capital_height_em


def position_path(path: str, scale: float, bounds: Area) -> PathLayout:
    x, y = bounds.center_x - bounds.width / 2, bounds.center_y - bounds.height / 2
    transform = f"translate({x:.3f} {y:.3f}) scale({scale:.6f})"
    return PathLayout(
        path=path, transform=transform, x=x, y=y, width=bounds.width, height=bounds.height
    )


def position_glyphs(
    line: ShapedLine, font: PlaqueFont, font_size: float, x: float, baseline: float
) -> list[GlyphLayout]:
    scale = font_size / load_typeface(font).units_per_em
    scaling = f"scale({scale:.6f} {-scale:.6f})"
    return [
        GlyphLayout(
            path=outline_glyph(font, glyph.glyph_id),
            transform=(
                f"translate({x + glyph.x * scale:.3f} {baseline - glyph.y * scale:.3f}) {scaling}"
            ),
        )
        for glyph in line.glyphs
        if glyph.has_outline
    ]


def position_line(
    line: ShapedLine, font: PlaqueFont, font_size: float, center_x: float, baseline: float
) -> TextLayout:
    width = line.advance * font_size
    x = center_x - width / 2
    glyphs = (
        position_glyphs(line, font, font_size, x, baseline) if font in CONTEXTUAL_FONTS else None
    )
    return TextLayout(
        text=line.text,
        font=font,
        font_size=font_size,
        x=x,
        baseline=baseline,
        width=width,
        glyphs=glyphs,
    )


def position_holes(product: PlaqueProduct) -> list[HoleLayout]:
    centers = cartesian_product(
        (HOLE_INSET_MM, product.width_mm - HOLE_INSET_MM),
        (HOLE_INSET_MM, product.height_mm - HOLE_INSET_MM),
    )
    return [HoleLayout(x=x, y=y, radius=HOLE_RADIUS_MM) for x, y in centers]


def position_code(
    design: PlaqueDesign, content: Area, is_centered: bool
) -> tuple[PathLayout, TextLayout]:
    """Position the QR code, with the slug under it, at the right or the centre of `content`."""
    outline = outline_qr_code(design.link, design.material.is_dark)
    size = max(
        QR_CODE_SIZE_RATIO * design.product.height_mm,
        design.material.min_module_size_mm * outline.module_count,
    )
    group_length = len(design.slug) // 2
    slug = shape_line(SLUG_FONT, f"{design.slug[:group_length]} {design.slug[group_length:]}")
    font_size = calculate_font_size(design, SLUG_FONT, SLUG_CAPITAL_HEIGHT_RATIO)
    baseline_offset = size + SLUG_GAP_RATIO * design.product.height_mm + slug.ascent * font_size
    width = max(size, slug.width * font_size)
    height = baseline_offset + slug.descent * font_size
    if width > MAX_CODE_COLUMN_WIDTH_RATIO * content.width or height > content.height:
        raise QrCodeTooLargeError(
            f"The QR code of a link of {len(design.link)} characters needs {size:.0f} mm and does "
            f"not fit product {design.product.id}. Use a larger product or a shorter APP_ORIGIN.",
            field="productId",
        )

    center_x = content.center_x + (0 if is_centered else (content.width - width) / 2)
    top = content.center_y - height / 2
    bounds = Area(center_x, top + size / 2, size, size)
    return (
        position_path(outline.path, size / outline.module_count, bounds),
        position_line(slug, SLUG_FONT, font_size, center_x, top + baseline_offset),
    )


def position_artwork(
    artwork: Artwork, area: Area, max_height: float, height_below: float
) -> PathLayout:
    """Centre `artwork` in `area` together with the `height_below` that follows it."""
    scale = min(max_height / artwork.height, MAX_ARTWORK_WIDTH_RATIO * area.width / artwork.width)
    center_y = area.center_y - height_below / 2
    bounds = Area(area.center_x, center_y, artwork.width * scale, artwork.height * scale)
    return position_path(artwork.path, scale, bounds)


def position_inscription(
    design: PlaqueDesign, lines: list[ShapedLine], area: Area
) -> tuple[PathLayout | None, list[TextLayout]]:
    """Fit the artwork and `lines` into `area`. The artwork shrinks before the text does."""
    plate_height = design.product.height_mm
    artwork = ARTWORKS[design.artwork_id] if design.artwork_id else None
    if not design.text.strip():
        max_height = STANDALONE_ARTWORK_HEIGHT_RATIO * plate_height
        return position_artwork(artwork, area, max_height, 0) if artwork else None, []

    gap = ARTWORK_GAP_RATIO * plate_height
    reserved_height = gap + MIN_ARTWORK_HEIGHT_RATIO * plate_height if artwork else 0
    max_text_height = area.height - reserved_height
    block = TextBlock(lines, load_typeface(design.font).capital_height_em)
    min_font_size = design.material.min_capital_height_mm / block.capital_height
    block.require_fit(area.width / min_font_size, max_text_height / min_font_size)
    font_size = min(
        calculate_font_size(design, design.font, CAPITAL_HEIGHT_RATIOS[design.font]),
        area.width / block.width,
        max_text_height / block.height,
    )

    text_height = block.height * font_size
    text_top = area.center_y - text_height / 2
    artwork_layout = None
    if artwork:
        max_height = min(MAX_ARTWORK_HEIGHT_RATIO * plate_height, area.height - gap - text_height)
        artwork_layout = position_artwork(artwork, area, max_height, gap + text_height)
        text_top = artwork_layout.y + artwork_layout.height + gap
    first_baseline = text_top + lines[0].ascent * font_size
    pitch = block.line_pitch * font_size
    return artwork_layout, [
        position_line(line, design.font, font_size, area.center_x, first_baseline + index * pitch)
        for index, line in enumerate(lines)
    ]


def compute_layout(design: PlaqueDesign) -> PlaqueLayout:
    """Return the geometry of `design`, or raise the reason why it cannot be engraved."""
    product = design.product
    validate_options(design)
    shaped_lines = shape_engraving_text(design.font, design.text, product.max_engraving_chars)

    width, height = product.width_mm, product.height_mm
    margin = max(MARGIN_RATIO * height, MIN_MARGIN_WITH_HOLES_MM if product.has_holes else 0)
    content = Area(width / 2, height / 2, width - 2 * margin, height - 2 * margin)
    has_inscription = bool(design.artwork_id or design.text.strip())
    qr_code, slug = position_code(design, content, is_centered=not has_inscription)
    text_width = min(qr_code.x, slug.x) - COLUMN_GAP_RATIO * height - margin
    text_area = Area(margin + text_width / 2, content.center_y, text_width, content.height)
    artwork, lines = position_inscription(design, shaped_lines, text_area)
    return PlaqueLayout(
        width=width,
        height=height,
        corner_radius=CORNER_RADIUS_MM,
        finish=design.material.finish,
        holes=position_holes(product) if product.has_holes else [],
        artwork=artwork,
        lines=lines,
        qr_code=qr_code,
        slug=slug,
        notices=find_notices(design.text),
    )
