"""Measures the lines of an engraving as one block with a common font size and line pitch."""

from dataclasses import dataclass
from itertools import pairwise

from rosemary.plaques.errors import (
    TEXT_FIELD,
    EngravingLineTooWideError,
    EngravingTooManyLinesError,
)
from rosemary.plaques.shaping import ShapedLine

# Both are multiples of the capital height.
MIN_LINE_PITCH = 1.75
MIN_LINE_CLEARANCE = 0.1


@dataclass(frozen=True)
class TextBlock:
    """One or more lines. All measurements are in em."""

    lines: list[ShapedLine]
    capital_height: float

    @property
    def line_pitch(self) -> float:
        """The distance between baselines at which no descender touches the next line."""
        outline_pitch = max(
            (upper.descent + lower.ascent for upper, lower in pairwise(self.lines)), default=0
        )
        return max(
            MIN_LINE_PITCH * self.capital_height,
            outline_pitch + MIN_LINE_CLEARANCE * self.capital_height,
        )

    @property
    def width(self) -> float:
        return max(line.width for line in self.lines)

    @property
    def height(self) -> float:
        baseline_span = (len(self.lines) - 1) * self.line_pitch
        return self.lines[0].ascent + baseline_span + self.lines[-1].descent

    def require_fit(self, max_width: float, max_height: float) -> None:
        """Raise for the first line that exceeds `max_width` or ends below `max_height`."""
        for line_number, line in enumerate(self.lines, start=1):
            if TextBlock(self.lines[:line_number], self.capital_height).height > max_height:
                raise EngravingTooManyLinesError(
                    f"Line {line_number} is below the text area at the minimum capital height.",
                    field=TEXT_FIELD,
                    details={"line": line_number, "maxLines": line_number - 1},
                )
            if line.width > max_width:
                raise EngravingLineTooWideError(
                    f"Line {line_number} exceeds the text width at the minimum capital height.",
                    field=TEXT_FIELD,
                    details={"line": line_number, "text": line.text},
                )
