import pytest

from rosemary.core.pagination import encode_cursor

# Several of these match one query in more than one way.
NAMES = ["Mary Hale", "Mary Maryam Hale", "Maryam Marylou Hale-Hales", "Mark Marc Hale"]


async def list_remaining_ids(client, name, cursor=""):
    memorial_ids = []
    while cursor is not None:
        page = (await client.get("/search", params={"name": name, "cursor": cursor})).json()
        memorial_ids += [item["id"] for item in page["items"]]
        cursor = page["nextCursor"]
    return memorial_ids


@pytest.mark.parametrize("query", ["m", "mary", "hale mary", "mary hale", "mrs hale"])
async def test_pages_list_each_match_once(client, create_public_memorials, query):
    memorials = await create_public_memorials(*NAMES * 17)

    memorial_ids = await list_remaining_ids(client, query)

    assert sorted(memorial_ids) == sorted(str(memorial.id) for memorial in memorials)


async def test_order_is_stable_when_word_frequencies_change(client, create_public_memorials):
    memorials = await create_public_memorials(*["Maria Hales", "Mary Hale"] * 12)
    first_page = (await client.get("/search?name=mar hal")).json()
    await create_public_memorials("Ada Hale")

    remaining_ids = await list_remaining_ids(client, "mar hal", first_page["nextCursor"])

    memorial_ids = [item["id"] for item in first_page["items"]] + remaining_ids
    assert sorted(memorial_ids) == sorted(str(memorial.id) for memorial in memorials)


async def test_cursor_of_another_query_ends_the_list(client, public_memorial):
    cursor = encode_cursor([1, 7, "hale", 9, public_memorial.id])

    assert await list_remaining_ids(client, "ada", cursor) == []
