from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from rosemary.core.schemas import ApiModel
from rosemary.plaques.materials import PlaqueFinish, PlaqueMaterial
from rosemary.plaques.shaping import PlaqueFont

CatalogueId = Annotated[str, Field(pattern=r"^[a-z0-9-]{1,60}$")]
Millimetres = Annotated[float, AfterValidator(lambda value: round(value, 3))]


class EngravingNoticeKind(StrEnum):
    LEADING_SPACE = "leading_space"
    TRAILING_SPACE = "trailing_space"
    DOUBLED_SPACE = "doubled_space"
    BLANK_LINE = "blank_line"


class EngravingNotice(ApiModel):
    """Whitespace that is kept but may be unintended. `line` starts at 1."""

    kind: EngravingNoticeKind
    line: int


class HoleLayout(ApiModel):
    x: Millimetres
    y: Millimetres
    radius: Millimetres


class GlyphLayout(ApiModel):
    path: str
    transform: str


class TextLayout(ApiModel):
    """One line. `x` is its start and `width` its advance, both including any outer spaces."""

    text: str
    font: PlaqueFont
    font_size: Millimetres
    x: Millimetres
    baseline: Millimetres
    width: Millimetres
    glyphs: list[GlyphLayout] | None = Field(description="If present, drawn instead of `text`.")


class PathLayout(ApiModel):
    """A path to fill with the engraving colour. `transform` maps it to the given bounding box."""

    path: str
    transform: str
    x: Millimetres
    y: Millimetres
    width: Millimetres
    height: Millimetres


class PlaqueLayout(ApiModel):
    """All lengths are in millimetres from the top left corner of the plate."""

    width: Millimetres
    height: Millimetres
    corner_radius: Millimetres
    finish: PlaqueFinish
    holes: list[HoleLayout]
    artwork: PathLayout | None
    lines: list[TextLayout]
    qr_code: PathLayout
    slug: TextLayout
    notices: list[EngravingNotice]


class ArtworkResponse(ApiModel):
    id: str
    name: str
    image_url: str


class ProductSummary(ApiModel):
    id: str
    name: str
    description: str
    mounting: str
    delivery_estimate: str
    material: PlaqueMaterial
    width_mm: int
    height_mm: int
    price_cents: int
    currency: str
    fonts: list[PlaqueFont]
    max_engraving_chars: int
    active: bool


class ProductResponse(ProductSummary):
    artworks: list[ArtworkResponse]
    sample_layout: PlaqueLayout
