import pytest
from sqlalchemy import update

from rosemary.memorials.models import MemberRole, Memorial


@pytest.fixture
def patch_memorial(client, owner, private_memorial):
    def patch_memorial(user=owner, **fields):
        return client.patch(f"/memorials/{private_memorial.id}", json=fields, headers=user.headers)

    return patch_memorial


async def test_slug_survives_edit(patch_memorial, private_memorial):
    response = await patch_memorial(fullName="Ada M. Quill", qrSlug="0000000000")

    assert response.json()["qrSlug"] == private_memorial.qr_slug


async def test_edit_increments_content_version(patch_memorial, private_memorial):
    response = await patch_memorial(bio="A teacher.")

    assert response.json()["contentVersion"] == private_memorial.content_version + 1


async def test_new_date_is_checked_against_stored_date(patch_memorial):
    response = await patch_memorial(passingDate="1924-11-02")

    assert response.json()["fieldErrors"] == {"passingDate": "passing_before_birth"}


async def test_field_changed_by_another_device_conflicts(patch_memorial):
    await patch_memorial(bio="From the tablet.")

    response = await patch_memorial(bio="From the phone.", previous={"bio": ""})

    assert (response.status_code, response.json()["fieldErrors"]) == (409, {"bio": "edit_conflict"})


async def test_edits_of_different_fields_are_merged(patch_memorial):
    await patch_memorial(bio="From the tablet.")

    memorial = (await patch_memorial(obituary="From the phone.", previous={"obituary": ""})).json()

    assert (memorial["bio"], memorial["obituary"]) == ("From the tablet.", "From the phone.")


async def test_repeated_edit_does_not_conflict(patch_memorial):
    await patch_memorial(bio="A teacher.", previous={"bio": ""})

    response = await patch_memorial(bio="A teacher.", previous={"bio": ""})

    assert response.status_code == 200


async def test_repeated_edit_of_a_truncated_date_does_not_conflict(patch_memorial):
    edit = {"birthDate": "1939-03-14", "birthDatePrecision": "year"}
    previous = {"birthDate": "1938-03-14", "birthDatePrecision": "day"}
    await patch_memorial(**edit, previous=previous)

    assert (await patch_memorial(**edit, previous=previous)).status_code == 200


@pytest.mark.parametrize(("field", "column"), [("fullName", "full_name"), ("bio", "bio")])
async def test_stored_invisible_text_can_be_replaced(
    patch_memorial, execute_statement, field, column
):
    await execute_statement(update(Memorial).values({column: "\u200b"}))

    response = await patch_memorial(**{field: "Ada"}, previous={field: "\u200b"})

    assert response.status_code == 200


async def test_viewer_cannot_edit(patch_memorial, private_memorial, create_member):
    viewer = await create_member(private_memorial)

    assert (await patch_memorial(viewer, bio="Changed.")).status_code == 403


async def test_editor_cannot_change_visibility(patch_memorial, private_memorial, create_member):
    editor = await create_member(private_memorial, MemberRole.EDITOR)

    assert (await patch_memorial(editor, visibility="public")).status_code == 403
