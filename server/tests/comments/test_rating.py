import asyncio

import pytest

from rosemary.comments.models import CommentStatus


@pytest.fixture
def get_rating(client, public_memorial):
    """Return a function that reads the memorial's (average, count)."""

    async def get_rating():
        memorial = (await client.get(f"/memorials/{public_memorial.id}")).json()
        return memorial["ratingAvg"], memorial["ratingCount"]

    return get_rating


@pytest.fixture
def create_pending_rating(public_memorial, create_comment):
    async def create_pending_rating(rating, **columns):
        return await create_comment(
            public_memorial, status=CommentStatus.PENDING, rating=rating, **columns
        )

    return create_pending_rating


@pytest.fixture
def moderate_comment(client, owner):
    async def moderate_comment(comment, action):
        response = await client.post(f"/comments/{comment.id}/{action}", headers=owner.headers)
        response.raise_for_status()

    return moderate_comment


async def test_approval_counts_the_rating(create_pending_rating, moderate_comment, get_rating):
    await moderate_comment(await create_pending_rating(4), "approve")

    assert await get_rating() == (4, 1)


@pytest.mark.parametrize(
    ("later_rating", "action", "expected_average"),
    [(5, "approve", 5), (5, "reject", 2), (5, "undo", 2), (None, "approve", 2)],
)
async def test_only_later_approved_rating_replaces_earlier_one(
    user,
    create_pending_rating,
    moderate_comment,
    get_rating,
    later_rating,
    action,
    expected_average,
):
    await moderate_comment(await create_pending_rating(2, author_id=user.id), "approve")

    await moderate_comment(await create_pending_rating(later_rating, author_id=user.id), action)

    assert await get_rating() == (expected_average, 1)


async def test_order_of_approval_does_not_matter(
    user, create_pending_rating, moderate_comment, get_rating
):
    earlier = await create_pending_rating(2, author_id=user.id)
    later = await create_pending_rating(5, author_id=user.id)

    await moderate_comment(later, "approve")
    await moderate_comment(earlier, "approve")

    assert await get_rating() == (5, 1)


async def test_deleting_later_comment_restores_earlier_rating(
    client, public_memorial, user, create_comment, get_rating
):
    await create_comment(public_memorial, author_id=user.id, rating=2)
    later = await create_comment(public_memorial, author_id=user.id, rating=5)

    await client.delete(f"/comments/{later.id}", headers=user.headers)

    assert await get_rating() == (2, 1)


async def test_undo_removes_the_rating(
    public_memorial, create_comment, moderate_comment, get_rating
):
    await moderate_comment(await create_comment(public_memorial, rating=3), "undo")

    assert await get_rating() == (0, 0)


async def test_concurrent_decisions_give_exact_rating(
    public_memorial, create_comment, create_pending_rating, moderate_comment, get_rating
):
    approved = [await create_comment(public_memorial, rating=1) for _ in range(5)]
    pending = [await create_pending_rating(rating) for rating in [4, 5] * 5]

    await asyncio.gather(
        *(moderate_comment(comment, "approve") for comment in pending * 2),
        *(moderate_comment(comment, "reject") for comment in approved),
    )

    assert await get_rating() == (4.5, 10)
