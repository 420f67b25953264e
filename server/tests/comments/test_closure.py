import asyncio

import pytest

from rosemary.comments.models import CommentStatus
from rosemary.comments.queries import count_pending_comments


@pytest.fixture
async def comment(user, public_memorial, create_comment):
    await create_comment(public_memorial, rating=5)
    return await create_comment(public_memorial, author_id=user.id, text="Zebedee", rating=1)


@pytest.fixture
def fetch_visible_state(client, public_memorial, comment):
    """Return a function that gives the rating and whether the public page shows `comment`."""

    async def fetch_visible_state():
        page = await client.get(f"/m/{public_memorial.qr_slug}")
        memorial = (await client.get(f"/memorials/{public_memorial.id}")).json()
        return {"is_visible": comment.text in page.text, "rating": memorial["ratingAvg"]}

    return fetch_visible_state


async def test_closure_hides_comments_and_ratings(user, close_account, fetch_visible_state):
    assert await fetch_visible_state() == {"is_visible": True, "rating": 3}

    await close_account(user)

    assert await fetch_visible_state() == {"is_visible": False, "rating": 5}


async def test_restore_shows_them_again(client, user, close_account, fetch_visible_state):
    await close_account(user)

    await client.post("/auth/restore", json={"email": user.email, "password": user.password})

    assert await fetch_visible_state() == {"is_visible": True, "rating": 3}


async def test_closure_removes_comments_from_the_pending_count(
    context, user, public_memorial, create_comment, close_account
):
    await create_comment(public_memorial, author_id=user.id, status=CommentStatus.PENDING)

    await close_account(user)

    async with context.session_factory() as session:
        pending_counts = await count_pending_comments(session, [public_memorial.id])
    assert pending_counts == {public_memorial.id: 0}


async def test_mutual_commenters_can_close_concurrently(
    client, user, owner, comment, create_memorial, create_comment, close_account
):
    await create_comment(await create_memorial(user.id), author_id=owner.id)

    await asyncio.gather(close_account(user), close_account(owner))

    for closed_user in (user, owner):
        assert (await client.get("/me", headers=closed_user.headers)).status_code == 401
