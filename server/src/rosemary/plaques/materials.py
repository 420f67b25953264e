"""The engraving limits and the appearance of each material."""

from dataclasses import dataclass
from enum import StrEnum

from rosemary.core.schemas import ApiModel


class PlaqueMaterial(StrEnum):
    BRASS = "brass"
    STEEL = "steel"
    SLATE = "slate"
    PORCELAIN = "porcelain"


class PlaqueFinish(ApiModel):
    """`gradientColors` are evenly spaced stops from the top left to the bottom right corner."""

    gradient_colors: list[str]
    edge_color: str
    hole_color: str
    engraving_color: str


@dataclass(frozen=True)
class MaterialProperties:
    finish: PlaqueFinish
    min_capital_height_mm: int = 3
    min_module_size_mm: float = 0.8
    # The engraved areas of a dark material are lighter than its surface.
    is_dark: bool = False


MATERIAL_PROPERTIES = {
    PlaqueMaterial.BRASS: MaterialProperties(
        PlaqueFinish(
            gradient_colors=["#EBD391", "#C9A253", "#DFBF78"],
            edge_color="#F1DEA9",
            hole_color="#8C6D2F",
            engraving_color="#2A2110",
        )
    ),
    PlaqueMaterial.STEEL: MaterialProperties(
        PlaqueFinish(
            gradient_colors=["#ECEFF1", "#B9C0C6", "#DDE1E4"],
            edge_color="#F5F7F8",
            hole_color="#7D868D",
            engraving_color="#1B2024",
        )
    ),
    PlaqueMaterial.SLATE: MaterialProperties(
        PlaqueFinish(
            gradient_colors=["#4C535B", "#2E333A", "#3E454D"],
            edge_color="#626A73",
            hole_color="#16191D",
            engraving_color="#EDEBE4",
        ),
        min_capital_height_mm=5,
        min_module_size_mm=1.0,
        is_dark=True,
    ),
    PlaqueMaterial.PORCELAIN: MaterialProperties(
        PlaqueFinish(
            gradient_colors=["#FFFFFF", "#F1ECE0", "#FCFAF4"],
            edge_color="#E2DCCD",
            hole_color="#BDB5A2",
            engraving_color="#1F463B",
        )
    ),
}
