import asyncio

import pytest
from sqlalchemy import select

from rosemary.core.pagination import encode_cursor
from rosemary.media.models import MediaItem
from rosemary.media.ordering import MAX_SORT_ORDER
from tests.media.samples import PHOTO


@pytest.fixture
def move_item(client, owner):
    async def move_item(item, anchor):
        body = {"afterId": str(anchor.id) if anchor else None}
        return await client.post(f"/media/{item.id}/move", json=body, headers=owner.headers)

    return move_item


@pytest.fixture
def list_captions(client, public_memorial):
    async def list_captions():
        page = (await client.get(f"/memorials/{public_memorial.id}/media")).json()
        return [item["caption"] for item in page["items"]]

    return list_captions


@pytest.mark.parametrize(
    ("moved_caption", "anchor_caption", "expected_order"),
    [
        ("c", None, "cabd"),
        ("d", "a", "adbc"),
        ("a", "c", "bcad"),
        ("b", "a", "abcd"),
        ("b", "b", "abcd"),
    ],
)
async def test_item_moves_after_its_anchor(
    list_captions,
    public_memorial,
    create_media_item,
    move_item,
    moved_caption,
    anchor_caption,
    expected_order,
):
    items = {
        caption: await create_media_item(public_memorial, caption=caption) for caption in "abcd"
    }

    await move_item(items[moved_caption], items.get(anchor_caption))

    assert await list_captions() == list(expected_order)


async def test_anchor_in_another_memorial_is_refused(
    public_memorial, private_memorial, create_media_item, move_item
):
    item, anchor = (
        await create_media_item(public_memorial),
        await create_media_item(private_memorial),
    )

    assert (await move_item(item, anchor)).status_code == 404


async def test_sort_orders_stay_unique_under_concurrent_moves_and_uploads(
    public_memorial, create_media_items, move_item, upload_file, execute_statement
):
    items = await create_media_items(public_memorial, 6)

    await asyncio.gather(
        *(upload_file(public_memorial, PHOTO) for _ in range(4)),
        *(move_item(item, items[index - 3]) for index, item in enumerate(items)),
    )

    sort_orders = (await execute_statement(select(MediaItem.sort_order))).scalars()
    assert len(set(sort_orders)) == 10


async def test_move_into_a_gap_changes_one_row(
    public_memorial, create_media_item, move_item, execute_statement
):
    items = [await create_media_item(public_memorial, sort_order=order) for order in (0, 8, 16, 24)]

    await move_item(items[3], items[0])

    assert set((await execute_statement(select(MediaItem.sort_order))).scalars()) == {0, 4, 8, 16}


async def test_move_between_consecutive_sort_orders_keeps_unlisted_items_in_order(
    client, owner, public_memorial, create_media_item, move_item
):
    """Release 1.0.0 numbered the items of every kind and status without gaps."""
    photo = await create_media_item(public_memorial, sort_order=1)
    recording = await create_media_item(public_memorial, "audio", sort_order=2)
    failed_photo = await create_media_item(public_memorial, status="failed", sort_order=3)
    video = await create_media_item(public_memorial, "video", sort_order=4)

    await move_item(video, photo)

    response = await client.get(f"/memorials/{public_memorial.id}/media/all", headers=owner.headers)
    expected_ids = [str(item.id) for item in (photo, video, recording, failed_photo)]
    assert [item["id"] for item in response.json()["items"]] == expected_ids


async def test_order_holds_after_a_gap_is_used_up(
    public_memorial, create_media_item, move_item, list_captions
):
    items = [await create_media_item(public_memorial, caption=str(index)) for index in range(15)]

    for item in items[1:]:
        await move_item(item, items[0])

    assert await list_captions() == [str(index) for index in (0, *range(14, 0, -1))]


async def test_item_moves_after_the_largest_sort_order(
    public_memorial, create_media_item, move_item, list_captions
):
    item = await create_media_item(public_memorial, caption="a")
    anchor = await create_media_item(public_memorial, caption="b", sort_order=MAX_SORT_ORDER)

    await move_item(item, anchor)

    assert await list_captions() == ["b", "a"]


async def test_cursor_continues_after_a_negative_sort_order(
    client, public_memorial, create_media_item
):
    item = await create_media_item(public_memorial, sort_order=-1)

    response = await client.get(
        f"/memorials/{public_memorial.id}/media", params={"cursor": encode_cursor(-2)}
    )

    assert [item["id"] for item in response.json()["items"]] == [str(item.id)]
