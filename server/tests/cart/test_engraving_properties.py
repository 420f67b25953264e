import unicodedata
from functools import cache

import hypothesis
import pytest
from fontTools.ttLib import TTFont
from hypothesis import HealthCheck, given, seed, strategies

from rosemary.core.errors import ApiError
from rosemary.plaques.layout import compute_layout
from rosemary.plaques.shaping import FONT_PATHS, PlaqueFont

PROPERTY_SETTINGS = hypothesis.settings(
    database=None,
    deadline=None,
    # Every example leaves the cart empty, so the examples can share the fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


@cache
def list_covered_characters(font):
    """Return the characters with an outline, read without HarfBuzz."""
    with TTFont(FONT_PATHS[font]) as tables:
        return [
            chr(code_point)
            for code_point, glyph_name in tables.getBestCmap().items()
            if tables["glyf"][glyph_name].numberOfContours
            and unicodedata.category(chr(code_point)) not in {"Cc", "Cf"}
        ]


@pytest.mark.parametrize("font", PlaqueFont)
def test_every_covered_character_is_accepted(build_design, font):
    for character in list_covered_characters(font):
        assert compute_layout(build_design(font=font, text=character)).lines[0].text == character


@pytest.mark.parametrize("font", PlaqueFont)
@seed(1938)
@hypothesis.settings(PROPERTY_SETTINGS, max_examples=15)
@given(data=strategies.data())
async def test_covered_text_that_fits_reaches_the_order_unchanged(
    buyer, public_memorial, post_cart_item, buy_cart, font, data
):
    # Three lines of 10 characters fit the default product in every font.
    characters = strategies.sampled_from(list_covered_characters(font)) | strategies.just(" ")
    lines = data.draw(strategies.lists(strategies.text(characters, max_size=10), max_size=3))
    text = data.draw(strategies.sampled_from(["\n", "\r\n", " \n "])).join(lines)

    response = await post_cart_item(buyer, public_memorial, font=font, engravingText=text)
    assert response.status_code == 201
    [item] = (await buyer.get_order(await buy_cart(buyer)))["items"]

    assert item["engravingText"].encode() == text.encode()


@pytest.mark.parametrize("font", PlaqueFont)
@seed(2024)
@hypothesis.settings(PROPERTY_SETTINGS, max_examples=100)
@given(data=strategies.data())
def test_refusal_names_the_character_or_line(build_design, font, data):
    uncovered_characters = strategies.characters(min_codepoint=0x10000, max_codepoint=0x1CFFF)
    invisible_characters = strategies.characters(categories=["Cc", "Cf"], exclude_characters="\r\n")
    wide_text = strategies.text("MWO", min_size=35, max_size=50)
    invalid_text = data.draw(uncovered_characters | invisible_characters | wide_text)
    valid_line = strategies.text(list_covered_characters(font), max_size=6)
    lines = data.draw(strategies.lists(valid_line, min_size=1, max_size=3))
    index = data.draw(strategies.integers(0, len(lines) - 1))
    lines[index] += invalid_text

    with pytest.raises(ApiError) as error:
        compute_layout(build_design(font=font, text="\n".join(lines)))

    expected = {"character": invalid_text} if len(invalid_text) == 1 else {"text": lines[index]}
    assert error.value.details.items() >= (expected | {"line": index + 1}).items()
