from rosemary.comments.models import CommentCounter, CommentStatus
from rosemary.comments.purge import delete_user_comments
from rosemary.comments.queries import count_pending_comments, list_approved_comments
from rosemary.memorials.models import Memorial


async def test_purge_deletes_only_the_comments_of_the_user(
    context, user, public_memorial, create_comment
):
    other_comment = await create_comment(public_memorial)
    await create_comment(public_memorial, author_id=user.id)
    await create_comment(public_memorial, author_id=user.id, status=CommentStatus.PENDING)

    async with context.session_factory.begin() as session:
        await delete_user_comments(session, user.id)

        page = await list_approved_comments(session, public_memorial.id)
        pending_counts = await count_pending_comments(session, [public_memorial.id])
    assert [comment.id for comment in page.items] == [other_comment.id]
    assert pending_counts == {public_memorial.id: 0}


async def test_purge_recalculates_the_aggregates(context, user, public_memorial, create_comment):
    await create_comment(public_memorial, rating=5)
    await create_comment(public_memorial, author_id=user.id, rating=1)

    async with context.session_factory.begin() as session:
        await delete_user_comments(session, user.id)

        memorial = await session.get_one(Memorial, public_memorial.id)
        counter = await session.get_one(CommentCounter, memorial.id)
    assert (memorial.rating_avg, memorial.rating_count, counter.approved_count) == (5, 1, 1)
    assert memorial.content_version == public_memorial.content_version + 3
