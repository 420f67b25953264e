from rosemary.core.events import build_user_topic

SUBJECT = "The memorial for Ada Quill has no successor now"


def list_subjects(inbox, user):
    return [mail.subject for mail in inbox.list_mail(user.email)]


async def test_owner_is_mailed_when_the_successor_leaves(
    client, memorial_path, owner, user, successor_invite, inbox
):
    (await client.post(f"{memorial_path}/leave", headers=user.headers)).raise_for_status()

    assert SUBJECT in list_subjects(inbox, owner)


async def test_owner_is_mailed_when_the_successor_is_purged(
    owner, successor, close_account, run_deletion_jobs, inbox
):
    await close_account(successor)

    await run_deletion_jobs(after_days=30)

    assert SUBJECT in list_subjects(inbox, owner)


async def test_owner_is_not_mailed_about_their_own_revocation(
    client, owner, successor_invite, inbox
):
    await client.delete(f"/invites/{successor_invite['id']}", headers=owner.headers)

    assert SUBJECT not in list_subjects(inbox, owner)


async def test_revocation_refreshes_the_owners_transfers(
    client, owner, successor_invite, record_published_events
):
    async with record_published_events() as resources_by_topic:
        await client.delete(f"/invites/{successor_invite['id']}", headers=owner.headers)

    assert "transfers" in resources_by_topic[build_user_topic(owner.id)]
