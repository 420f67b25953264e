import asyncio
from datetime import timedelta

import pytest

from rosemary.core.database import get_current_time
from rosemary.memorials.models import Visibility


@pytest.fixture
def run_jobs_after(time_machine, run_due_jobs):
    async def run_jobs_after(delay):
        time_machine.move_to(get_current_time() + delay, tick=True)
        await run_due_jobs()

    return run_jobs_after


async def test_owner_is_mailed_without_the_text(public_memorial, owner, user, post_comment, inbox):
    await post_comment(public_memorial, user, text="Unkind words")

    [mail] = inbox.list_mail(owner.email)
    assert "1 tribute to read for Ada Quill" in mail.text
    assert "Unkind" not in mail.text + mail.html


async def test_owner_comment_sends_no_mail(public_memorial, owner, post_comment, inbox):
    await post_comment(public_memorial, owner)

    assert inbox.mails == []


async def test_one_mail_is_sent_per_hour_across_memorials(
    create_memorial, owner, create_user, post_comment, run_jobs_after, inbox
):
    memorials = [await create_memorial(visibility=Visibility.PUBLIC) for _ in range(2)]
    authors = [await create_user() for _ in range(3)]

    await asyncio.gather(
        *(post_comment(memorial, author) for memorial in memorials for author in authors)
    )
    await run_jobs_after(timedelta(minutes=58))

    assert len(inbox.list_mail(owner.email)) == 1


async def test_comment_within_the_hour_is_mailed_after_it(
    public_memorial, owner, user, post_comment, run_jobs_after, inbox
):
    for _ in range(3):
        await post_comment(public_memorial, user)

    await run_jobs_after(timedelta(minutes=61))

    _first_mail, second_mail = inbox.list_mail(owner.email)
    assert "3 tributes to read for Ada Quill" in second_mail.text


async def test_delayed_mail_is_skipped_when_queue_is_empty(
    client, public_memorial, owner, user, post_comment, run_jobs_after, inbox
):
    for _ in range(2):
        comment = (await post_comment(public_memorial, user)).json()
        await client.post(f"/comments/{comment['id']}/approve", headers=owner.headers)

    await run_jobs_after(timedelta(minutes=61))

    assert len(inbox.list_mail(owner.email)) == 1


async def test_delayed_mail_is_skipped_for_a_deleted_memorial(
    public_memorial, user, post_comment, delete_memorial, run_jobs_after, inbox
):
    for _ in range(2):
        await post_comment(public_memorial, user)
    await delete_memorial(public_memorial)
    inbox.mails.clear()

    await run_jobs_after(timedelta(minutes=61))

    assert inbox.mails == []
