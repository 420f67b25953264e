import math
from random import Random
from xml.etree import ElementTree

import pytest
import pyvips
import zxingcpp

from rosemary.memorials.slugs import CROCKFORD_ALPHABET, SLUG_LENGTH
from rosemary.plaques.artwork import ARTWORKS
from rosemary.plaques.engraving import engrave_plaque
from rosemary.plaques.errors import QrCodeTooLargeError
from rosemary.plaques.shaping import PlaqueFont, outline_text

PIXELS_PER_MM = 6
# Has joined letters, ligatures, contextual forms and accents that overlap their letters.
COMPLEX_TEXT = "Françoise Øst\nThe first, forever\nQuietly loved"
# These give QR versions 4 to 7. Version 7 has an alignment pattern at its centre.
ORIGINS = [
    "http://localhost:8000",
    "https://rosemary.example",
    "https://memorials.rosemary.example",
    "https://memorials.saltby-funeral-directors.example",
]


def rasterize_svg(svg, width_mm):
    image = pyvips.Image.thumbnail_buffer(svg.encode(), round(width_mm * PIXELS_PER_MM))
    return image.flatten(background=255).colourspace("b-w").copy_memory()


def convert_to_pixels(*lengths):
    return [round(length * PIXELS_PER_MM) for length in lengths]


def decode_qr_code(image):
    pixels = memoryview(bytes(image.write_to_memory())).cast("B", (image.height, image.width))
    [barcode] = zxingcpp.read_barcodes(pixels, formats=zxingcpp.QRCode, try_invert=False)
    return barcode


def count_symbol_modules(barcode):
    return 17 + 4 * int(barcode.extra["Version"])


def cover_symbol_center(image, barcode, brightness):
    top_left, bottom_right = barcode.position.top_left, barcode.position.bottom_right
    symbol_size = bottom_right.x - top_left.x
    size = math.ceil(symbol_size * math.sqrt(0.15))
    inset = (symbol_size - size) // 2
    x, y = top_left.x + inset, top_left.y + inset
    return image.draw_rect(brightness, x, y, size, size, fill=True)


def measure_max_pixel_difference(first_svg, second_svg):
    first, second = (rasterize_svg(svg, width_mm=300) for svg in (first_svg, second_svg))
    return (first - second).abs().max()


def is_blank(image, x, y, width, height):
    return image.crop(*convert_to_pixels(x, y, width, height)).min() == 255


@pytest.mark.parametrize("origin", ORIGINS)
def test_proof_decodes_whole_and_with_its_center_covered(build_design, each_product_id, origin):
    slug = "".join(Random(each_product_id + origin).choices(CROCKFORD_ALPHABET, k=SLUG_LENGTH))
    engraving = engrave_plaque(build_design(each_product_id, origin=origin, slug=slug))
    image = rasterize_svg(engraving.proof_svg, engraving.layout.width)

    barcode = decode_qr_code(image)

    assert (barcode.text, barcode.ec_level) == (f"{origin}/m/{slug}", "H")
    assert decode_qr_code(cover_symbol_center(image, barcode, 0)).text == barcode.text
    assert decode_qr_code(cover_symbol_center(image, barcode, 255)).text == barcode.text


def test_code_keeps_module_size_and_quiet_zone_with_long_origin(build_design, each_product_id):
    engraving = engrave_plaque(build_design(each_product_id, origin=ORIGINS[-1]))
    barcode = decode_qr_code(rasterize_svg(engraving.proof_svg, engraving.layout.width))

    module_size = engraving.layout.qr_code.width / (count_symbol_modules(barcode) + 8)
    quiet_zone = barcode.position.top_left.x / PIXELS_PER_MM - engraving.layout.qr_code.x

    assert round(module_size, 3) >= (1.0 if "slate" in each_product_id else 0.8)
    assert quiet_zone / module_size == pytest.approx(4, abs=0.25)


def test_origin_too_long_for_product_is_refused(build_design):
    with pytest.raises(QrCodeTooLargeError, match="APP_ORIGIN"):
        engrave_plaque(build_design("steel-105x70", origin=f"https://{'long.' * 30}example"))


def test_proof_and_production_file_have_the_same_outlines(build_design, each_product_id):
    engraving = engrave_plaque(build_design(each_product_id))

    proof_paths, production_paths = (
        [path.attrib for path in ElementTree.fromstring(svg).iterfind(".//{*}path")]
        for svg in (engraving.proof_svg, engraving.production_svg)
    )

    assert len(proof_paths) == 5
    assert proof_paths == production_paths


@pytest.mark.parametrize("font", PlaqueFont)
def test_production_file_is_the_same_under_the_even_odd_rule(build_design, font):
    svg = engrave_plaque(build_design(font=font, text=COMPLEX_TEXT)).production_svg

    even_odd_svg = svg.replace('id="engrave"', 'fill-rule="evenodd"')

    assert measure_max_pixel_difference(svg, even_odd_svg) < 128


@pytest.mark.parametrize("font", ["classic", "script"])
def test_preview_glyphs_match_the_production_outlines(build_design, font):
    engraving = engrave_plaque(build_design(font=font, text=COMPLEX_TEXT))
    root = ElementTree.fromstring(engraving.production_svg)
    group = root.find("*[@id='engrave']")

    # The lines are between the artwork and code, and the slug.
    group[2:-1] = [
        ElementTree.Element(group[0].tag, d=glyph.path, transform=glyph.transform)
        for line in engraving.layout.lines
        for glyph in line.glyphs
    ]

    preview_svg = (
        ElementTree.tostring(root, encoding="unicode").replace("ns0:", "").replace(":ns0", "")
    )
    assert measure_max_pixel_difference(engraving.production_svg, preview_svg) < 128


def test_script_words_do_not_touch():
    def count_contours(text):
        return outline_text(PlaqueFont.SCRIPT, text, 10, 0, 0).count("M")

    assert count_contours("The first") == count_contours("The") + count_contours("first")


def test_production_file_is_in_millimetres(build_design):
    root = ElementTree.fromstring(engrave_plaque(build_design()).production_svg)

    assert root.attrib == {"width": "150mm", "height": "100mm", "viewBox": "0 0 150 100"}


def test_markup_in_text_is_outlined(build_design):
    root = ElementTree.fromstring(engrave_plaque(build_design(text='"/><text>&')).production_svg)

    tags = {element.tag.partition("}")[2] for element in root.iter()}
    assert tags == {"svg", "g", "rect", "circle", "path"}


@pytest.mark.parametrize("font", PlaqueFont)
def test_decomposed_accents_have_the_outlines_of_composed_ones(build_design, font):
    decomposed = engrave_plaque(build_design(font=font, text="Jose\u0301 Nu\u0301n\u0303ez"))
    composed = engrave_plaque(build_design(font=font, text="José Núñez"))

    assert decomposed.production_svg == composed.production_svg


@pytest.mark.parametrize("font", PlaqueFont)
def test_swashes_stay_clear_of_margins_artwork_and_code(build_design, font):
    text = "\n".join(["jÅ Jeffrey Q Zygmunt Wolf"] * 3)
    engraving = engrave_plaque(build_design(font=font, text=text, artwork_id="oak"))
    artwork, qr_code = engraving.layout.artwork, engraving.layout.qr_code

    image = rasterize_svg(engraving.production_svg, engraving.layout.width)

    assert not is_blank(image, 11, 10, 3, 80)
    assert is_blank(image, 1, 10, 9.8, 80)
    assert is_blank(image, 10, 1, 130, 9.8)
    assert is_blank(image, 10, 89.2, 130, 9.8)
    assert is_blank(image, qr_code.x - 4.5, 1, 4.5, 98)
    assert is_blank(image, 1, artwork.y + artwork.height + 0.2, qr_code.x, 5)


@pytest.mark.parametrize("artwork", ARTWORKS.values(), ids=ARTWORKS)
def test_artwork_fills_its_view_box(artwork):
    image = pyvips.Image.thumbnail_buffer(artwork.svg.encode(), 300).flatten(background=255)

    bounds = image.copy_memory().find_trim(line_art=True)

    assert bounds == pytest.approx([0, 0, image.width, image.height], abs=3)


async def test_cart_proof_decodes_to_the_memorial_link(user, public_memorial, post_cart_item):
    item = (await post_cart_item(user, public_memorial)).json()

    barcode = decode_qr_code(rasterize_svg(item["proofSvg"], item["product"]["widthMm"]))

    assert barcode.text == f"https://rosemary.example/m/{public_memorial.qr_slug}"
