# ruff: noqa: RUF001 (names in other scripts are the subject of these tests)
from random import Random

import pytest


@pytest.mark.parametrize(
    ("query", "full_name"),
    [
        ("ADA", "Ada Quill"),
        ("  quill,  ada ", "Ada Quill"),
        ("a qui", "Ada Quill"),
        ("Ａｄａ", "Ada Quill"),
        ("jose nunez", "José Núñez"),
        ("Jose\u0301", "José Núñez"),
        ("josé", "Jose Nunez"),
        ("obrien", "Maeve O’Brien"),
        ("o brien", "Maeve O’Brien"),
        ("o'brien", "Maeve O’Brien"),
        ("O´Brien", "Maeve O Brien"),
        ("o brien", "Maeve Obrien"),
        ("brien", "Maeve O’Brien"),
        ("smith jones", "Ann Smith-Jones"),
        ("smithjones", "Ann Smith-Jones"),
        ("smith–jones", "Ann Smith Jones"),
        ("park ji-sung", "Jisung Park"),
        ("vanderberg", "Piet van der Berg"),
        ("peggy", "Margaret “Peggy” Hale"),
        ("lukasz", "Łukasz Nowak"),
        ("soren", "Søren Holm"),
        ("strauss", "Emil Strauß"),
        ("isik", "İpek Işık"),
        ("nguyen duc", "Nguyễn Văn Đức"),
        ("Li", "Wei Li"),
        ("太郎", "山田太郎"),
        ("山田 太郎", "山田太郎"),
        ("山田太郎", "山田 太郎"),
        ("王", "王小明"),
        ("민준", "김민준"),
        ("さくら", "佐々木さくら"),
        ("петр", "Пётр Иванов"),
        ("ivanov", "Пётр Иванов"),
        ("ΝΙΚΟΣ", "Νίκος Παππάς"),
        ("احمد", "أَحْمَد حداد"),
        ("فاطمه", "فاطمة منصور"),
        ("عبدالله", "عبد الله صالح"),
        ("शर्मा", "प्रिया शर्मा"),
        ("jhon", "John Hale"),
        ("jon hale", "John Hale"),
        ("johnn", "John Hale"),
        ("john gale", "John Hale"),
        ("jhon ha", "John Hale"),
        ("шукин", "Иван Щукин"),
        ("mueller", "Hans Müller"),
        ("Ada Quill’s", "Ada Quill"),
        ("jrr hale", "J.R.R. Hale"),
        ("T.J. Hale", "TJ Hale"),
        ("Mrs Quill", "Ada Quill"),
        ("Dr. John Hale Jr.", "John Hale"),
        ("Ada M. Quill", "Ada Quill"),
        ("Ada Mary Quill", "Ada M. Quill"),
        ("Ada Quill (1938–2024)", "Ada Quill"),
    ],
)
async def test_query_finds_name(create_public_memorials, search_names, query, full_name):
    await create_public_memorials(full_name, "Unrelated Person")

    assert await search_names(query) == [full_name]


@pytest.mark.parametrize(
    ("query", "full_name"),
    [
        ("ida", "Ada Quill"),
        ("ill", "Ada Quill"),
        ("ada hale", "Ada Quill"),
        ("ada quill hale", "Ada Quill"),
        ("mrs 1938", "Ada Quill"),
        ("qiull", "Ada Quell"),
        ("中田", "田中花子"),
    ],
)
async def test_query_omits_different_name(create_public_memorials, search_names, query, full_name):
    await create_public_memorials(full_name)

    assert await search_names(query) == []


@pytest.mark.parametrize("query", ["", " ", "%", "_", "'", "\\", "x:* | !y & (", "🌿", "#8", "ـ"])
async def test_symbols_match_nothing(public_memorial, search_names, query):
    assert await search_names(query) == []


async def test_results_rank_from_exact_to_corrected(create_public_memorials, search_names):
    expected_names = ["John Hale", "John Peter Hale", "Johnny Hale", "Joan Hale"]
    await create_public_memorials(*reversed(expected_names))

    assert await search_names("john hale") == expected_names


async def test_name_without_the_typed_middle_name_ranks_last(create_public_memorials, search_names):
    expected_names = ["John Peter Hale", "John Petr Hale", "John Hale"]
    await create_public_memorials(*expected_names)

    assert await search_names("john peter hale") == expected_names


async def test_transposition_ranks_before_other_corrections(create_public_memorials, search_names):
    await create_public_memorials("Chon Lee", "John Lee", "Jhon Lee")

    assert await search_names("jhon") == ["Jhon Lee", "John Lee", "Chon Lee"]


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({"birthYear": 1899}, ["Ada Hale"]),
        ({"deathYear": 2024}, ["Ada Quill"]),
        ({"birthYear": 1899, "deathYear": 2024}, []),
    ],
)
async def test_years_filter_results(
    public_memorial, create_public_memorials, search_names, filters, expected_names
):
    await create_public_memorials("Ada Hale", birth_date="1899-12-31", passing_date="1970-01-01")

    assert await search_names("ada", **filters) == expected_names


@pytest.mark.parametrize(
    "full_name", ["".join(chr(0x20000 + index * 97) for index in range(120)), "ﷺ" * 120, "x" * 120]
)
async def test_longest_name_is_searchable(create_public_memorials, search_names, full_name):
    await create_public_memorials(full_name)

    assert await search_names(full_name) == [full_name]


async def test_name_in_any_script_finds_itself(create_public_memorials, search_names):
    random = Random(0)
    letters = [chr(code_point) for code_point in range(0x21, 0x3400)]
    names = ["".join(random.choices(letters, k=12)) + "x" for _ in range(25)]

    for memorial in await create_public_memorials(*names):
        assert memorial.full_name in await search_names(memorial.full_name)


@pytest.mark.parametrize(
    "parameters",
    [{"name": "a\x00"}, {"name": "a" * 121}, {"birthYear": 10**12}, {"cursor": "not a cursor"}],
)
async def test_invalid_parameter_is_named(client, parameters):
    response = await client.get("/search", params={"name": "ada"} | parameters)

    assert response.json()["fieldErrors"].keys() == parameters.keys()
