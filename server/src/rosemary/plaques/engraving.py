"""Renders the proof and the production file from the same outlines.

Neither SVG contains user text as characters, so neither needs escaping.
"""

from dataclasses import dataclass

from rosemary.plaques.layout import PlaqueDesign, compute_layout
from rosemary.plaques.schemas import PlaqueLayout
from rosemary.plaques.shaping import outline_text

SVG_MEDIA_TYPE = "image/svg+xml"
SVG_NAMESPACE = "http://www.w3.org/2000/svg"
EDGE_WIDTH_MM = 0.7


@dataclass(frozen=True)
class Engraving:
    layout: PlaqueLayout
    proof_svg: str
    production_svg: str


def render_outlines(layout: PlaqueLayout) -> str:
    shapes = [
        f'<path transform="{shape.transform}" d="{shape.path}"/>'
        for shape in (layout.artwork, layout.qr_code)
        if shape is not None
    ]
    lines = [
        f'<path d="{outline_text(line.font, line.text, line.font_size, line.x, line.baseline)}"/>'
        for line in (*layout.lines, layout.slug)
        if line.text.strip()
    ]
    return "".join(shapes + lines)


def render_holes(layout: PlaqueLayout) -> str:
    return "".join(
        f'<circle cx="{hole.x:g}" cy="{hole.y:g}" r="{hole.radius:g}"/>' for hole in layout.holes
    )


def render_plate(layout: PlaqueLayout, fill: str, inset: float = 0) -> str:
    return (
        f'<rect x="{inset:g}" y="{inset:g}" width="{layout.width - 2 * inset:g}" '
        f'height="{layout.height - 2 * inset:g}" rx="{layout.corner_radius - inset:g}" '
        f'fill="{fill}"/>'
    )


def render_proof(layout: PlaqueLayout, outlines: str, gradient_id: str) -> str:
    finish = layout.finish
    stops = "".join(
        f'<stop offset="{index / (len(finish.gradient_colors) - 1):g}" stop-color="{color}"/>'
        for index, color in enumerate(finish.gradient_colors)
    )
    return (
        f'<svg xmlns="{SVG_NAMESPACE}" viewBox="0 0 {layout.width:g} {layout.height:g}">'
        f'<defs><linearGradient id="{gradient_id}" x1="0" y1="0" x2="1" y2="1">'
        f"{stops}</linearGradient></defs>"
        f"{render_plate(layout, finish.edge_color)}"
        f"{render_plate(layout, f'url(#{gradient_id})', EDGE_WIDTH_MM)}"
        f'<g fill="{finish.hole_color}" stroke="{finish.edge_color}" stroke-width="0.4">'
        f"{render_holes(layout)}</g>"
        f'<g fill="{finish.engraving_color}">{outlines}</g></svg>'
    )


def render_production_file(layout: PlaqueLayout, outlines: str) -> str:
    return (
        f'<svg xmlns="{SVG_NAMESPACE}" width="{layout.width:g}mm" height="{layout.height:g}mm" '
        f'viewBox="0 0 {layout.width:g} {layout.height:g}">'
        '<g id="cut" fill="none" stroke="#FF0000" stroke-width="0.025">'
        f"{render_plate(layout, 'none')}{render_holes(layout)}</g>"
        f'<g id="engrave" fill="#000000">{outlines}</g></svg>'
    )


def engrave_plaque(design: PlaqueDesign) -> Engraving:
    """Validate, lay out and render `design`. This is CPU-bound: call it in a thread."""
    layout = compute_layout(design)
    outlines = render_outlines(layout)
    # Ids are global in an HTML document, so proofs of different materials must not share one.
    proof_svg = render_proof(layout, outlines, gradient_id=f"{design.product.material}-surface")
    return Engraving(layout, proof_svg, render_production_file(layout, outlines))
