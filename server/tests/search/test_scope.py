import pytest
from sqlalchemy import select

from rosemary.core.database import get_current_time
from rosemary.memorials.models import NameToken, NameWord


async def test_owner_finds_only_the_public_memorial(
    client, owner, public_memorial, private_memorial
):
    response = await client.get("/search?name=Ada", headers=owner.headers)

    assert [item["id"] for item in response.json()["items"]] == [str(public_memorial.id)]


@pytest.mark.parametrize("column", ["deleted_at", "taken_down_at"])
async def test_unavailable_memorial_is_not_found(create_public_memorials, search_names, column):
    await create_public_memorials("Ada Quill", **{column: get_current_time()})

    assert await search_names("ada") == []


async def test_change_to_private_removes_name_from_index(
    client, owner, public_memorial, execute_statement
):
    body = {"visibility": "private"}
    await client.patch(f"/memorials/{public_memorial.id}", json=body, headers=owner.headers)

    assert (await execute_statement(select(NameToken))).all() == []
    assert (await execute_statement(select(NameWord))).all() == []


async def test_shared_word_stays_correctable_after_a_rename(
    client, owner, create_public_memorials, search_names
):
    memorial, _ = await create_public_memorials("John Hale", "John Quill")
    body = {"fullName": "Peter Hale"}
    await client.patch(f"/memorials/{memorial.id}", json=body, headers=owner.headers)

    assert await search_names("jhon") == ["John Quill"]


async def test_change_to_public_makes_name_searchable(
    client, owner, private_memorial, search_names
):
    body = {"visibility": "public"}
    await client.patch(f"/memorials/{private_memorial.id}", json=body, headers=owner.headers)

    assert await search_names("ada") == ["Ada Quill"]


async def test_only_the_current_name_is_found(client, owner, public_memorial, search_names):
    body = {"fullName": "Ada Hale"}
    await client.patch(f"/memorials/{public_memorial.id}", json=body, headers=owner.headers)

    assert (await search_names("hale"), await search_names("quill")) == (["Ada Hale"], [])


async def test_year_filter_uses_the_corrected_date(client, owner, public_memorial, search_names):
    body = {"birthDate": "1939-03-14"}
    await client.patch(f"/memorials/{public_memorial.id}", json=body, headers=owner.headers)

    assert await search_names("ada", birthYear=1939) == ["Ada Quill"]
