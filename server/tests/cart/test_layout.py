from itertools import count

import pytest

from rosemary.plaques.shaping import PlaqueFont, load_typeface


async def test_layout_has_the_slug_of_the_memorial(post_layout, private_memorial, owner):
    response = await post_layout(owner.headers, memorialId=str(private_memorial.id))

    assert response.json()["slug"]["text"].replace(" ", "") == private_memorial.qr_slug


async def test_non_member_gets_no_layout_of_private_memorial(post_layout, private_memorial, user):
    response = await post_layout(user.headers, memorialId=str(private_memorial.id))

    assert response.json()["code"] == "memorial_private"


async def test_layout_without_memorial_has_a_sample_code(post_layout):
    assert (await post_layout()).json()["slug"]["text"] == "YOUR CODE"


@pytest.mark.parametrize("line_break", ["\r\n", "\r", "\u2028"])
async def test_line_break_styles_give_the_same_layout(post_layout, line_break):
    expected_layout = (await post_layout(engravingText="Ada\nQuill")).json()

    assert (await post_layout(engravingText=f"Ada{line_break}Quill")).json() == expected_layout


async def test_spaces_are_kept_and_reported(post_layout):
    lines = ["  Forever Loved", "", "a\u00a0 da "]

    layout = (await post_layout(engravingText="\n".join(lines))).json()

    assert [line["text"] for line in layout["lines"]] == lines
    assert layout["notices"] == [
        {"kind": "leading_space", "line": 1},
        {"kind": "blank_line", "line": 2},
        {"kind": "doubled_space", "line": 3},
        {"kind": "trailing_space", "line": 3},
    ]


@pytest.mark.parametrize("font", PlaqueFont)
async def test_non_breaking_space_is_accepted(post_layout, font):
    response = await post_layout(font=font, engravingText="Ada\u00a0Quill")

    assert response.json()["lines"][0]["text"] == "Ada\u00a0Quill"


@pytest.mark.parametrize(
    ("character", "reason", "code_point", "name"),
    [
        ("🌹", "missing", "U+1F339", "ROSE"),
        ("愛", "missing", "U+611B", "CJK UNIFIED IDEOGRAPH-611B"),
        ("\u0489", "missing", "U+0489", "COMBINING CYRILLIC MILLIONS SIGN"),
        ("\t", "invisible", "U+0009", "TAB"),
        ("\x1b", "invisible", "U+001B", "CONTROL CHARACTER"),
        ("\u00ad", "invisible", "U+00AD", "SOFT HYPHEN"),
        ("\u2003", "invisible", "U+2003", "EM SPACE"),
        ("\u200b", "invisible", "U+200B", "ZERO WIDTH SPACE"),
        ("\u202e", "invisible", "U+202E", "RIGHT-TO-LEFT OVERRIDE"),
        ("\ufe0f", "invisible", "U+FE0F", "VARIATION SELECTOR-16"),
    ],
)
async def test_refused_character_is_named(post_layout, character, reason, code_point, name):
    response = await post_layout(engravingText=f"Ada\nQuill{character}x")

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"engravingText": f"engraving_character_{reason}"}
    assert response.json()["details"] == {
        "character": character,
        "codePoint": code_point,
        "characterName": name,
        "line": 2,
    }


@pytest.mark.parametrize("font", PlaqueFont)
async def test_right_to_left_text_is_refused_by_its_first_letter(post_layout, font):
    response = await post_layout(font=font, engravingText="שלום")

    assert response.json()["details"]["characterName"] == "HEBREW LETTER SHIN"


async def test_text_over_the_product_limit_is_refused(post_layout):
    response = await post_layout(engravingText="i" * 81)

    assert response.json()["code"] == "engraving_too_long"
    assert response.json()["details"] == {"length": 81, "maxLength": 80}


@pytest.mark.parametrize(("product_id", "minimum_mm"), [("brass-150x100", 3), ("slate-150x100", 5)])
async def test_line_shrinks_to_minimum_capital_height_and_is_then_refused(
    post_layout, product_id, minimum_mm
):
    for length in count(15):
        response = await post_layout(productId=product_id, engravingText="Ada\n" + "n" * length)
        if response.is_error:
            break
        font_size = response.json()["lines"][1]["fontSize"]

    capital_height = font_size * load_typeface(PlaqueFont.ROMAN).capital_height_em
    assert minimum_mm <= capital_height < minimum_mm * length / (length - 1)
    assert response.json()["code"] == "engraving_line_too_wide"
    assert response.json()["details"] == {"line": 2, "text": "n" * length}


async def test_first_line_below_the_text_area_is_named(post_layout):
    response = await post_layout(productId="slate-150x100", engravingText="\n".join("ABCDEFGH"))

    assert response.json()["code"] == "engraving_too_many_lines"
    assert response.json()["details"] == {"line": 7, "maxLines": 6}


async def test_code_is_centered_without_text_and_artwork(post_layout):
    qr_code = (await post_layout(engravingText="", artworkId=None)).json()["qrCode"]

    assert qr_code["x"] + qr_code["width"] / 2 == 75


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("productId", "oak-10x10", "product_unavailable"),
        ("productId", "brass\x00", "invalid_value"),
        ("font", "gothic", "invalid_value"),
        ("artworkId", "anchor", "invalid_value"),
        ("engravingText", "Ada\x00", "invalid_characters"),
    ],
)
async def test_invalid_option_is_refused(post_layout, field, value, expected_code):
    assert (await post_layout(**{field: value})).json()["fieldErrors"] == {field: expected_code}
