"""Typesets the printable card with Typst, which shapes any script and finds fallback fonts."""

import json
import tempfile
import unicodedata
from functools import cache
from pathlib import Path
from typing import cast

import pyvips
import typst
from anyascii import anyascii

from rosemary.core.settings import Settings
from rosemary.core.templating import DESIGN_TOKENS
from rosemary.exports.qr_codes import render_qr_code
from rosemary.exports.schemas import PaperSize
from rosemary.memorials.models import Memorial
from rosemary.memorials.slugs import build_memorial_link

PACKAGE_DIRECTORY = Path(__file__).parent
CARD_SOURCE = (PACKAGE_DIRECTORY / "templates" / "card.typ").read_bytes()
JPEG_QUALITY = 92


@cache
def load_fonts() -> typst.Fonts:
    """Index the bundled fonts, and the system's for the scripts that those lack."""
    return typst.Fonts(font_paths=[PACKAGE_DIRECTORY / "fonts"])


def is_right_to_left(text: str) -> bool:
    """Apply the rule of HTML's dir="auto": the first character with a direction decides."""
    directions = map(unicodedata.bidirectional, text)
    return next((item for item in directions if item in ("L", "R", "AL")), "L") != "L"


def compile_pdf(source: bytes, inputs: dict[str, str], root: Path | None = None) -> bytes:
    compiler = typst.Compiler(source, root=root, font_paths=load_fonts(), sys_inputs=inputs)
    # PDF/A makes a missing glyph an error instead of an empty box.
    return cast(bytes, compiler.compile(pdf_standards="a-2b"))


def transliterate_unsupported_word(word: str) -> str:
    """Return `word`, in Latin letters and without symbols if no installed font covers it."""
    try:
        compile_pdf(b"#sys.inputs.word", {"word": word})
    except typst.TypstError:
        return anyascii("".join(item for item in word if unicodedata.category(item)[0] not in "CS"))
    return word


def render_card(
    settings: Settings, memorial: Memorial, photo_path: Path | None, paper_size: PaperSize
) -> bytes:
    link = build_memorial_link(settings, memorial.qr_slug)
    full_name = " ".join(map(transliterate_unsupported_word, memorial.full_name.split())).strip()
    has_photo = photo_path is not None and photo_path.is_file()
    card = {
        "paperSize": paper_size,
        "fullName": full_name,
        "isRightToLeft": is_right_to_left(full_name),
        "dates": f"{memorial.birth.format_date()} – {memorial.passing.format_date()}",
        "qrSlug": memorial.qr_slug,
        "address": link.removeprefix("https://"),
        "hasPhoto": has_photo,
        "colors": DESIGN_TOKENS["colors"]["light"],
        "sprig": DESIGN_TOKENS["sprig"],
    }
    with tempfile.TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        (directory / "qr-code.svg").write_bytes(render_qr_code(link, "svg"))
        if has_photo:
            # A PDF embeds JPEG as it is, but would store WebP losslessly at many times the size.
            pyvips.Image.new_from_file(photo_path).jpegsave(directory / "photo.jpg", Q=JPEG_QUALITY)
        return compile_pdf(CARD_SOURCE, {"card": json.dumps(card)}, directory)
