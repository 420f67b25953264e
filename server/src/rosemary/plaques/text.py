"""Validates engraving text. Nothing here changes it."""

import re
import unicodedata

from rosemary.core.errors import ApiError
from rosemary.plaques.errors import (
    TEXT_FIELD,
    EngravingCharacterInvisibleError,
    EngravingCharacterMissingError,
    EngravingTooLongError,
)
from rosemary.plaques.schemas import EngravingNotice, EngravingNoticeKind
from rosemary.plaques.shaping import MISSING_GLYPH_ID, PlaqueFont, ShapedLine, shape_line

LINE_BREAK = re.compile("\r\n|[\n\r\u2028\u2029]")
SPACES = " \u00a0"
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zs"}
NOTICE_PATTERNS = {
    EngravingNoticeKind.LEADING_SPACE: re.compile(r"^\s+\S"),
    EngravingNoticeKind.DOUBLED_SPACE: re.compile(r"\S\s{2,}\S"),
    EngravingNoticeKind.TRAILING_SPACE: re.compile(r"\S\s+$"),
    EngravingNoticeKind.BLANK_LINE: re.compile(r"^\s*$"),
}


def split_lines(text: str) -> list[str]:
    return LINE_BREAK.split(text) if text else []


def find_notices(text: str) -> list[EngravingNotice]:
    return [
        EngravingNotice(kind=kind, line=line_number)
        for line_number, line in enumerate(split_lines(text), start=1)
        for kind, pattern in NOTICE_PATTERNS.items()
        if pattern.search(line)
    ]


def get_character_name(character: str) -> str:
    """Return the Unicode name, or a description for a code point that has none."""
    if character == "\t":
        return "TAB"
    is_control = unicodedata.category(character) == "Cc"
    return unicodedata.name(character, "CONTROL CHARACTER" if is_control else "UNNAMED CHARACTER")


def build_character_error(
    error_class: type[ApiError], reason: str, character: str, line_number: int
) -> ApiError:
    code_point, name = f"U+{ord(character):04X}", get_character_name(character)
    return error_class(
        f"Character {character!r} ({code_point} {name}) on line {line_number} {reason}.",
        field=TEXT_FIELD,
        details={
            "character": character,
            "codePoint": code_point,
            "characterName": name,
            "line": line_number,
        },
    )


def validate_characters(font: PlaqueFont, line: ShapedLine, line_number: int) -> None:
    missing_indexes = {
        glyph.character_index for glyph in line.glyphs if glyph.glyph_id == MISSING_GLYPH_ID
    }
    # HarfBuzz gives default-ignorable characters, such as variation selectors, an empty glyph.
    empty_indexes = {glyph.character_index for glyph in line.glyphs if not glyph.has_outline}
    empty_indexes -= missing_indexes
    for index, character in enumerate(line.text):
        if character in SPACES:
            continue
        if index in empty_indexes or unicodedata.category(character) in INVISIBLE_CATEGORIES:
            raise build_character_error(
                EngravingCharacterInvisibleError, "is invisible", character, line_number
            )
        if index in missing_indexes:
            raise build_character_error(
                EngravingCharacterMissingError, f"is not in font {font}", character, line_number
            )


def shape_engraving_text(font: PlaqueFont, text: str, max_length: int) -> list[ShapedLine]:
    """Shape each line of `text`; raise if it is too long or a character cannot be engraved."""
    if len(text) > max_length:
        raise EngravingTooLongError(
            f"{TEXT_FIELD} has {len(text)} code points; maxEngravingChars is {max_length}.",
            field=TEXT_FIELD,
            details={"length": len(text), "maxLength": max_length},
        )
    lines = [shape_line(font, line) for line in split_lines(text)]
    for line_number, line in enumerate(lines, start=1):
        validate_characters(font, line, line_number)
    return lines
