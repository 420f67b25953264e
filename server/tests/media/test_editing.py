import pytest

EDIT_REQUESTS = [
    ("PATCH", "", {"caption": "At the harbour"}),
    ("POST", "/move", {"afterId": None}),
    ("DELETE", "", None),
]


async def test_gallery_lists_only_ready_photos_and_videos(
    client, public_memorial, create_media_item
):
    for kind in ("photo", "video", "audio"):
        for status in ("uploading", "ready", "failed"):
            await create_media_item(public_memorial, kind, status, caption=f"{status} {kind}")

    page = (await client.get(f"/memorials/{public_memorial.id}/media")).json()

    assert [item["caption"] for item in page["items"]] == ["ready photo", "ready video"]


async def test_gallery_has_60_items_a_page(client, public_memorial, create_media_items):
    items = await create_media_items(public_memorial, 61)
    url = f"/memorials/{public_memorial.id}/media"

    first_page = (await client.get(url)).json()
    last_page = (await client.get(url, params={"cursor": first_page["nextCursor"]})).json()

    assert len(first_page["items"]) == 60
    assert [item["id"] for item in last_page["items"]] == [str(items[60].id)]
    assert last_page["nextCursor"] is None


async def test_owner_lists_every_status(client, owner, public_memorial, create_media_item):
    statuses = ["uploading", "ready", "failed"]
    for status in statuses:
        await create_media_item(public_memorial, "audio", status)

    response = await client.get(f"/memorials/{public_memorial.id}/media/all", headers=owner.headers)

    assert [item["status"] for item in response.json()["items"]] == statuses


@pytest.mark.parametrize(
    "path",
    ["/memorials/{0.memorial_id}/media/all", "/memorials/{0.memorial_id}/quota", "/media/{0.id}"],
)
async def test_non_member_cannot_read_unpublished_state(
    client, user, public_memorial, create_media_item, path
):
    item = await create_media_item(public_memorial, status="uploading")

    assert (await client.get(path.format(item), headers=user.headers)).status_code == 403


@pytest.mark.parametrize("path", ["/memorials/{0.memorial_id}/media", "/media/{0.id}"])
async def test_private_items_need_membership(client, private_memorial, create_media_item, path):
    item = await create_media_item(private_memorial)

    assert (await client.get(path.format(item))).json()["code"] == "memorial_private"


@pytest.mark.parametrize("caption", ["Ada & Samuel, <1962>", ""])
async def test_caption_is_saved(client, owner, public_memorial, create_media_item, caption):
    item = await create_media_item(public_memorial, caption="Wedding")

    await client.patch(f"/media/{item.id}", json={"caption": caption}, headers=owner.headers)

    assert (await client.get(f"/media/{item.id}")).json()["caption"] == caption


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ({"caption": "a" * 501}, "too_long"),
        ({"caption": "Harbour", "previous": {"caption": ""}}, "edit_conflict"),
    ],
)
async def test_refused_caption_names_the_cause(
    client, owner, public_memorial, create_media_item, body, expected_code
):
    item = await create_media_item(public_memorial, caption="Wedding")

    response = await client.patch(f"/media/{item.id}", json=body, headers=owner.headers)

    assert response.json()["fieldErrors"] == {"caption": expected_code}


@pytest.mark.parametrize(("method", "suffix", "body"), EDIT_REQUESTS)
async def test_viewer_cannot_edit(
    client, public_memorial, create_member, create_media_item, method, suffix, body
):
    viewer = await create_member(public_memorial)
    url = f"/media/{(await create_media_item(public_memorial)).id}{suffix}"

    assert (await client.request(method, url, json=body, headers=viewer.headers)).status_code == 403


@pytest.mark.parametrize(("method", "suffix", "body"), EDIT_REQUESTS)
async def test_edit_increments_the_content_version(
    client, owner, public_memorial, create_media_item, method, suffix, body
):
    item = await create_media_item(public_memorial)
    memorial_url = f"/memorials/{public_memorial.id}"
    initial_version = (await client.get(memorial_url)).json()["contentVersion"]

    await client.request(method, f"/media/{item.id}{suffix}", json=body, headers=owner.headers)

    assert (await client.get(memorial_url)).json()["contentVersion"] > initial_version
