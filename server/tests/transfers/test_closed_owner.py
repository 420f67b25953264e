"""Offers and claims after the owner has closed their account."""

import pytest
from sqlalchemy import update

from rosemary.core.database import get_current_time
from rosemary.memorials.models import Memorial


async def test_memorial_of_a_closed_account_is_listed_for_its_successor(
    owner, successor, close_account, list_transfers
):
    closure = await close_account(owner)

    [item] = await list_transfers(successor)

    assert item["purgeAt"] == closure["purgeAt"]


async def test_claim_restores_the_memorial_of_a_closed_account(
    owner, successor, close_account, start_claim, advance_claims, run_deletion_jobs, get_role
):
    await close_account(owner)
    await run_deletion_jobs(after_days=20)
    await start_claim(successor)

    await run_deletion_jobs(after_days=29)
    await advance_claims(days=1)
    await run_deletion_jobs(after_days=2)

    assert await get_role(successor) == "owner"


async def test_transferred_memorial_outlives_the_former_owners_account(
    owner, member, create_offer, accept_offer, close_account, run_deletion_jobs, get_role
):
    await create_offer(member)
    await accept_offer(member)

    await close_account(owner)
    await run_deletion_jobs(after_days=31)

    assert await get_role(member) == "owner"


async def test_deliberately_deleted_memorial_cannot_be_claimed(
    client, memorial_path, owner, successor, close_account, start_claim
):
    await client.delete(memorial_path, headers=owner.headers)
    await close_account(owner)

    assert (await start_claim(successor)).json()["code"] == "memorial_removed"


async def test_open_offer_is_listed_with_the_purge_time(
    owner, recipient, close_account, list_transfers
):
    closure = await close_account(owner)

    [item] = await list_transfers(recipient)

    assert (item["kind"], item["purgeAt"]) == ("offer", closure["purgeAt"])


async def test_accepting_an_open_offer_prevents_the_purge(
    owner, recipient, close_account, accept_offer, run_deletion_jobs, get_role
):
    await close_account(owner)

    await accept_offer(recipient)
    await run_deletion_jobs(after_days=31)

    assert await get_role(recipient) == "owner"


async def test_recipient_is_mailed_and_reminded(
    owner, recipient, close_account, run_deletion_jobs, inbox
):
    await close_account(owner)
    await run_deletion_jobs(after_days=23)

    mails = inbox.list_mail(recipient.email)
    assert sum("is waiting for your answer" in mail.subject for mail in mails) == 2


async def test_deletion_preview_names_the_recipient(client, owner, recipient):
    response = await client.get("/me/deletion-preview", headers=owner.headers)

    assert response.json()["memorials"][0]["offerRecipientName"] == "Noor"


async def test_other_member_cannot_accept(
    private_memorial, owner, recipient, create_member, close_account, accept_offer
):
    other_member = await create_member(private_memorial)
    await close_account(owner)

    assert (await accept_offer(other_member)).json()["code"] == "memorial_removed"


@pytest.mark.parametrize("column", ["deleted_at", "taken_down_at"])
async def test_offer_does_not_undo_a_deletion_or_a_takedown(
    owner, recipient, execute_statement, close_account, accept_offer, column
):
    await execute_statement(update(Memorial).values({column: get_current_time()}))
    await close_account(owner)

    assert (await accept_offer(recipient)).json()["code"] == "memorial_removed"
