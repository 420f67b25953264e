from dataclasses import replace

import pytest
from sqlalchemy import delete, insert, update

from rosemary.core.database import get_current_time
from rosemary.memorials.succession import Succession

MARKER = "Zebedee"


@pytest.fixture
async def successor(public_memorial, create_member, execute_statement):
    member = await create_member(public_memorial)
    await execute_statement(
        insert(Succession).values(memorial_id=public_memorial.id, successor_id=member.id)
    )
    return member


@pytest.fixture
async def marked_user(create_user):
    return await create_user(email="zebedee@example.com", display_name=MARKER)


@pytest.fixture
async def marked_content(
    client,
    marked_user,
    public_memorial,
    private_memorial,
    create_memorial,
    create_media_item,
    send_invite,
    create_accepted_invite,
):
    """Store `MARKER` in each kind of content that a user can write or receive."""
    memorial = await create_memorial(marked_user.id, full_name=MARKER, visibility="public")
    await create_media_item(memorial, caption=MARKER)
    await send_invite(public_memorial, marked_user.email)
    await create_accepted_invite(private_memorial, marked_user)
    for path, body in [
        (f"{memorial.id}/timeline-events", {"date": "1960-01-01", "title": MARKER}),
        (f"{memorial.id}/invites", {"email": "sister-of-zebedee@example.com"}),
        (f"{public_memorial.id}/comments", {"text": MARKER}),
        (f"{public_memorial.id}/reports", {"reason": "other", "note": MARKER}),
    ]:
        response = await client.post(f"/memorials/{path}", json=body, headers=marked_user.headers)
        response.raise_for_status()


@pytest.fixture
async def marked_order(
    marked_user, public_memorial, create_buyer, post_address, create_cart_item, buy_cart
):
    address = (await post_address(marked_user, name=MARKER)).json()
    buyer = replace(await create_buyer(marked_user), address_id=address["id"])
    await create_cart_item(buyer, public_memorial, engraving_text=MARKER)
    order = await buy_cart(buyer)
    await create_cart_item(buyer, public_memorial, engraving_text=MARKER)
    return order


async def test_purge_leaves_no_personal_data(
    marked_user,
    marked_content,
    marked_order,
    transition_order,
    close_account,
    run_deletion_jobs,
    find_tables_containing,
    list_stored_files,
    inbox,
):
    await transition_order(marked_order, "in_production")
    inbox.is_available = False
    await close_account(marked_user)
    assert await find_tables_containing(MARKER) > {"users", "jobs", "invites", "name_words"}

    await run_deletion_jobs(after_days=30)
    assert await find_tables_containing(MARKER) == {"orders", "order_items"}
    await transition_order(marked_order, "shipped", "delivered")

    assert await find_tables_containing(MARKER) == set()
    assert await find_tables_containing(marked_user.id) == set()
    assert list_stored_files() == []


async def test_purge_leaves_no_former_address(
    client,
    marked_user,
    marked_content,
    private_memorial,
    send_invite,
    change_email,
    close_account,
    run_deletion_jobs,
    find_tables_containing,
    inbox,
):
    await change_email(marked_user, "second-zebedee@example.com")
    await change_email(marked_user, "third-zebedee@example.com")
    await client.post(f"/memorials/{private_memorial.id}/leave", headers=marked_user.headers)
    inbox.is_available = False
    await send_invite(private_memorial, "second-zebedee@example.com")
    await close_account(marked_user)

    await run_deletion_jobs(after_days=30)

    assert await find_tables_containing(MARKER) == set()


async def test_purge_keeps_invites_to_a_former_address_that_another_user_verified(
    client,
    user,
    public_memorial,
    create_user,
    send_invite,
    change_email,
    close_account,
    run_deletion_jobs,
):
    await change_email(user, "new@example.com")
    other_user = await create_user(email=user.email)
    await send_invite(public_memorial, other_user.email)
    await close_account(user)

    await run_deletion_jobs(after_days=30)

    response = await client.get("/me/invites", headers=other_user.headers)
    assert len(response.json()["items"]) == 1


async def test_purge_removes_the_users_rating(
    client, user, public_memorial, create_comment, close_account, run_deletion_jobs
):
    await create_comment(public_memorial, rating=5)
    await create_comment(public_memorial, author_id=user.id, rating=1)
    await close_account(user)

    await run_deletion_jobs(after_days=30)

    memorial = (await client.get(f"/memorials/{public_memorial.id}")).json()
    assert (memorial["ratingAvg"], memorial["ratingCount"]) == (5, 1)


async def test_purge_keeps_invites_to_other_addresses(
    user, public_memorial, send_invite, close_account, run_deletion_jobs, find_tables_containing
):
    await send_invite(public_memorial, "ruth@example.com")
    await close_account(user)

    await run_deletion_jobs(after_days=30)

    assert await find_tables_containing("ruth@example.com") == {"invites"}


async def test_purge_keeps_invites_to_an_unverified_address(
    unverified_user,
    public_memorial,
    send_invite,
    close_account,
    run_deletion_jobs,
    find_tables_containing,
):
    await send_invite(public_memorial, unverified_user.email)
    await close_account(unverified_user)

    await run_deletion_jobs(after_days=30)

    assert await find_tables_containing(unverified_user.email) == {"invites"}


async def test_successor_is_mailed_and_reminded(
    owner, successor, close_account, run_deletion_jobs, inbox
):
    await close_account(owner)
    await run_deletion_jobs(after_days=23)

    subjects = [mail.subject for mail in inbox.list_mail(successor.email)]
    assert subjects == ["Would you look after the memorial for Ada Quill?"] * 2


async def test_pending_claim_postpones_only_its_memorial_and_the_owner(
    owner,
    public_memorial,
    private_memorial,
    successor,
    execute_statement,
    close_account,
    run_deletion_jobs,
    find_tables_containing,
):
    await close_account(owner)
    await execute_statement(update(Succession).values(claimed_at=get_current_time()))

    await run_deletion_jobs(after_days=30)

    assert "memorials" in await find_tables_containing(public_memorial.id)
    assert await find_tables_containing(owner.email) == {"users"}
    assert await find_tables_containing(private_memorial.id) == set()


async def test_purge_resumes_when_the_claim_ends(
    owner, successor, execute_statement, close_account, run_deletion_jobs, find_tables_containing
):
    await close_account(owner)
    await execute_statement(update(Succession).values(claimed_at=get_current_time()))
    await run_deletion_jobs(after_days=30)

    await execute_statement(delete(Succession))
    await run_deletion_jobs(after_days=1)

    assert await find_tables_containing(owner.id) == set()
