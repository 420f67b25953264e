import re

import pytest

from rosemary.core.events import build_user_topic


@pytest.fixture
def decline_url(claimant, owner, inbox):
    return re.search(r"https://\S+/claims/\S+", inbox.list_mail(owner.email)[0].text)[0]


async def test_successor_is_notified_of_the_nomination(successor, list_transfers, inbox):
    assert [item["kind"] for item in await list_transfers(successor)] == ["nomination"]
    assert "Margaret Quill has named you" in inbox.list_mail(successor.email)[0].text


async def test_only_the_successor_can_claim(
    private_memorial, successor, create_member, start_claim
):
    response = await start_claim(await create_member(private_memorial))

    assert response.json()["code"] == "not_successor"


async def test_repeated_claim_mails_the_owner_once(owner, claimant, start_claim, inbox):
    await start_claim(claimant)

    [mail] = inbox.list_mail(owner.email)
    assert mail.subject == "Noor asks to take over the memorial for Ada Quill"


async def test_owner_is_reminded_three_times(owner, claimant, advance_claims, inbox):
    reminder_counts = []
    for day_count in (6, 7, 8, 21, 22, 28, 29):
        await advance_claims(days=day_count)
        mails = inbox.list_mail(owner.email)
        reminder_counts.append(sum(mail.subject.startswith("Reminder") for mail in mails))

    assert reminder_counts == [0, 1, 1, 2, 2, 3, 3]


async def test_new_claim_restarts_the_reminders(
    client, memorial_path, owner, claimant, start_claim, advance_claims, inbox
):
    await advance_claims(days=7)
    await client.delete(f"{memorial_path}/claim", headers=claimant.headers)

    await start_claim(claimant)
    await advance_claims(days=7)

    mails = inbox.list_mail(owner.email)
    assert [mail.subject.startswith("Reminder") for mail in mails] == [False, True, False, True]


@pytest.mark.parametrize(("minute_count", "expected_role"), [(-1, "viewer"), (0, "owner")])
async def test_claim_completes_after_30_days(
    claimant, advance_claims, get_role, minute_count, expected_role
):
    await advance_claims(days=30, minutes=minute_count)

    assert await get_role(claimant) == expected_role


async def test_claim_declined_in_the_app_never_completes(
    client, memorial_path, owner, claimant, advance_claims, get_role, inbox
):
    await client.post(f"{memorial_path}/claim/decline", headers=owner.headers)
    await advance_claims(days=31)

    assert await get_role(owner) == "owner"
    assert "has declined your request" in inbox.list_mail(claimant.email)[-1].text


async def test_withdrawn_claim_leaves_the_nomination(
    client, memorial_path, claimant, list_transfers
):
    await client.delete(f"{memorial_path}/claim", headers=claimant.headers)

    assert [item["kind"] for item in await list_transfers(claimant)] == ["nomination"]


async def test_new_successor_does_not_inherit_the_claim(
    private_memorial, owner, claimant, create_member, nominate_successor, advance_claims, get_role
):
    await nominate_successor(await create_member(private_memorial))

    await advance_claims(days=31)

    assert await get_role(owner) == "owner"


@pytest.mark.parametrize(("method", "expected_kind"), [("GET", "claim"), ("POST", "nomination")])
async def test_mailed_link_declines_only_when_confirmed(
    client, owner, decline_url, list_transfers, method, expected_kind
):
    response = await client.request(method, decline_url)

    assert response.status_code == 200
    assert [item["kind"] for item in await list_transfers(owner)] == [expected_kind]


async def test_truncated_link_reveals_no_name(client, decline_url):
    response = await client.get(decline_url[:-1])

    assert response.status_code == 404
    assert "Ada" not in response.text


async def test_link_does_not_decline_a_later_claim(client, claimant, decline_url, start_claim):
    await client.post(decline_url)
    await start_claim(claimant)

    assert (await client.post(decline_url)).status_code == 404


async def test_pending_claim_does_not_undo_a_deliberate_deletion(
    client, memorial_path, owner, claimant, advance_claims, inbox
):
    await client.delete(memorial_path, headers=owner.headers)

    await advance_claims(days=30)

    assert (await client.get(memorial_path, headers=claimant.headers)).status_code == 404
    assert "no longer available" in inbox.list_mail(claimant.email)[-1].text


async def test_claim_of_a_closed_account_never_completes(
    owner, claimant, close_account, advance_claims, get_role
):
    await close_account(claimant)

    await advance_claims(days=30)

    assert await get_role(owner) == "owner"


async def test_claim_publishes_a_live_event_to_the_owner(
    owner, successor, start_claim, record_published_events
):
    async with record_published_events() as resources_by_topic:
        await start_claim(successor)

    assert "transfers" in resources_by_topic[build_user_topic(owner.id)]
