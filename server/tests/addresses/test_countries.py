import pytest

from rosemary.addresses.countries import (
    format_address_lines,
    load_rules_by_country,
    normalize_postcode,
)
from rosemary.addresses.schemas import PostalAddress


@pytest.fixture
async def countries(client):
    return {item["code"]: item for item in (await client.get("/countries")).json()["items"]}


async def test_country_names_its_fields(countries):
    assert countries["US"] == {
        "code": "US",
        "name": "United States",
        "city": {"label": "Town or city", "isRequired": True},
        "region": {"label": "State", "isRequired": True},
        "postcode": {"label": "ZIP code", "isRequired": True},
        "postcodeExample": "95014",
    }


async def test_unused_fields_are_null(countries):
    assert (countries["GB"]["region"], countries["AE"]["postcode"]) == (None, None)


@pytest.mark.parametrize(
    ("country", "expected_fields"),
    [("US", {"region", "postcode"}), ("GB", {"postcode"}), ("AE", {"region"}), ("IE", set())],
)
async def test_required_fields_depend_on_country(user, post_address, country, expected_fields):
    response = await post_address(user, country=country, region="", postcode="")

    assert response.json().get("fieldErrors", {}) == dict.fromkeys(expected_fields, "required")


@pytest.mark.parametrize(
    ("country", "typed_postcode", "expected_postcode"),
    [
        ("gb", "sw1a1aa", "SW1A 1AA"),
        ("GB", " SW1 A1AA. ", "SW1A 1AA"),
        ("US", "221621010", "22162-1010"),
        ("US", "02134", "02134"),
        ("CA", "h3z-2y7", "H3Z 2Y7"),
        ("NL", "1234ab", "1234 AB"),
        ("NL", "NL-1234 AB", "1234 AB"),
        ("IE", "d6wf209", "D6W F209"),
        ("PL", "00950", "00-950"),
        ("DE", "D-53225", "53225"),
        ("LV", "1073", "LV-1073"),
        ("JP", "\u3012\uff11\uff15\uff14\u30fc\uff10\uff10\uff12\uff13", "154-0023"),
    ],
)
async def test_postcode_is_normalized(
    user, post_address, country, typed_postcode, expected_postcode
):
    response = await post_address(user, country=country, region="North", postcode=typed_postcode)

    assert response.json()["postcode"] == expected_postcode


@pytest.mark.parametrize(("country", "text"), [("IE", "Dublin 2"), ("IE", "Sligo"), ("BM", "none")])
async def test_word_is_not_stored_as_a_postcode(user, post_address, country, text):
    response = await post_address(user, country=country, postcode=text)

    assert response.json()["fieldErrors"] == {"postcode": "invalid_value"}


def test_every_example_postcode_is_accepted_without_separators():
    refused_examples = [
        (country, example)
        for country, rules in load_rules_by_country().items()
        for example in rules.postal_code_examples
        if normalize_postcode(example.lower().replace(" ", "").replace("-", ""), rules) is None
    ]

    assert refused_examples == []


@pytest.mark.parametrize(
    ("field", "value"), [("postcode", "12345"), ("postcode", "-"), ("country", "ZZ")]
)
async def test_invalid_value_names_its_field(user, post_address, field, value):
    response = await post_address(user, **{field: value})

    assert response.json()["fieldErrors"] == {field: "invalid_value"}


def test_shipping_label_of_every_country_contains_every_field():
    fields = {name: f"<{name}>".upper() for name in PostalAddress.model_fields.keys() - {"country"}}

    missing_values = [
        (country, value)
        for country in load_rules_by_country()
        for value in fields.values()
        if value not in "".join(format_address_lines(PostalAddress(**fields, country=country)))
    ]

    assert missing_values == []
