import asyncio
from datetime import datetime, timedelta

from sqlalchemy import update

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.core.events import build_memorial_topic, build_user_topic
from rosemary.deletion.memorials import restore_memorial
from rosemary.deletion.tasks import purge_expired_deletions
from rosemary.memorials.models import MemberRole, Memorial


async def test_deleted_memorial_is_removed_at_once(client, public_memorial, delete_memorial):
    await delete_memorial(public_memorial)

    response = await client.get(f"/memorials/{public_memorial.id}")

    assert response.json()["code"] == "memorial_removed"


async def test_editor_cannot_delete(client, public_memorial, create_member):
    editor = await create_member(public_memorial, MemberRole.EDITOR)

    response = await client.delete(f"/memorials/{public_memorial.id}", headers=editor.headers)

    assert response.status_code == 403


async def test_deleted_list_gives_the_purge_time(
    client, owner, public_memorial, private_memorial, delete_memorial
):
    await delete_memorial(public_memorial)

    [item] = (await client.get("/deleted-memorials", headers=owner.headers)).json()["items"]

    purge_at, deleted_at = map(datetime.fromisoformat, (item["purgeAt"], item["deletedAt"]))
    assert purge_at - deleted_at == timedelta(days=30)


async def test_deleted_list_omits_memorials_of_others(
    client, public_memorial, create_member, delete_memorial
):
    member = await create_member(public_memorial)
    await delete_memorial(public_memorial)

    assert (await client.get("/deleted-memorials", headers=member.headers)).json()["items"] == []


async def test_restore_on_the_last_day_keeps_media(
    client, owner, public_memorial, create_media_item, delete_memorial, run_deletion_jobs
):
    item = await create_media_item(public_memorial)
    await delete_memorial(public_memorial)
    await run_deletion_jobs(after_days=29.9)

    await client.post(f"/memorials/{public_memorial.id}/restore", headers=owner.headers)
    await run_deletion_jobs(after_days=1)

    assert (await client.get(f"/media/{item.id}/small.webp")).status_code == 200


async def test_deletion_notifies_viewers_and_members(
    public_memorial, create_member, delete_memorial, record_published_events
):
    member = await create_member(public_memorial)

    async with record_published_events() as resources_by_topic:
        await delete_memorial(public_memorial)

    assert "memorial" in resources_by_topic[build_memorial_topic(public_memorial.id)]
    assert "memorials" in resources_by_topic[build_user_topic(member.id)]


async def test_preview_counts_plaques(client, owner, public_memorial, paid_order):
    path = f"/memorials/{public_memorial.id}/deletion-preview"

    assert (await client.get(path, headers=owner.headers)).json()["plaqueCount"] == 1


async def test_order_awaiting_production_is_cancelled(
    public_memorial, buyer, paid_order, delete_memorial
):
    await delete_memorial(public_memorial)

    assert (await buyer.get_order(paid_order))["status"] == "cancelled"


async def test_buyer_of_a_produced_plaque_is_mailed(
    public_memorial, buyer, paid_order, transition_order, delete_memorial, inbox
):
    await transition_order(paid_order, "in_production")

    await delete_memorial(public_memorial)

    assert inbox.list_mail(buyer.email)[-1].subject == "The memorial for Ada Quill has been removed"


async def test_owner_gets_one_warning_7_days_before_the_purge(
    owner, public_memorial, delete_memorial, run_deletion_jobs, inbox
):
    await delete_memorial(public_memorial)

    mail_counts = []
    for day_count in (22, 1, 1):
        await run_deletion_jobs(after_days=day_count)
        mail_counts.append(len(inbox.list_mail(owner.email)))

    assert mail_counts == [0, 1, 1]


async def test_owner_is_not_asked_to_restore_a_taken_down_memorial(
    owner, public_memorial, delete_memorial, execute_statement, run_deletion_jobs, inbox
):
    await delete_memorial(public_memorial)
    await execute_statement(update(Memorial).values(taken_down_at=get_current_time()))

    await run_deletion_jobs(after_days=24)

    assert inbox.list_mail(owner.email) == []


async def test_second_deletion_has_its_own_warning(
    client, owner, public_memorial, delete_memorial, run_deletion_jobs, inbox
):
    for _ in range(2):
        await delete_memorial(public_memorial)
        await run_deletion_jobs(after_days=24)
        await client.post(f"/memorials/{public_memorial.id}/restore", headers=owner.headers)

    assert len(inbox.list_mail(owner.email)) == 2


async def test_purge_removes_the_name_from_every_table(
    create_public_memorials, delete_memorial, run_deletion_jobs, find_tables_containing
):
    [memorial] = await create_public_memorials("Zebedee Hale")
    await delete_memorial(memorial)

    await run_deletion_jobs(after_days=30)

    assert await find_tables_containing("zebedee") == set()


async def test_purge_removes_only_the_memorials_files(
    public_memorial,
    private_memorial,
    create_media_item,
    delete_memorial,
    run_deletion_jobs,
    list_stored_files,
):
    await create_media_item(private_memorial)
    expected_files = list_stored_files()
    await create_media_item(public_memorial, is_profile_photo=True)
    await delete_memorial(public_memorial)

    await run_deletion_jobs(after_days=30)

    assert sorted(list_stored_files()) == sorted(expected_files)


async def test_purged_slug_stays_removed(
    client, public_memorial, delete_memorial, run_deletion_jobs
):
    await delete_memorial(public_memorial)
    await run_deletion_jobs(after_days=30)

    response = await client.get(f"/memorials/by-slug/{public_memorial.qr_slug}")

    assert response.json()["code"] == "memorial_removed"


async def test_purge_skips_a_concurrently_restored_memorial(
    client, context, owner, create_memorial, count_blocked_connections
):
    memorial = await create_memorial(deleted_at=get_current_time() - timedelta(days=31))

    async with asyncio.timeout(60), context.session_factory.begin() as session:
        await restore_memorial(session, memorial.id, await session.get_one(User, owner.id))
        purge_task = asyncio.create_task(purge_expired_deletions(context))
        while not await count_blocked_connections():
            assert not purge_task.done()
    await purge_task

    assert (await client.get(f"/memorials/{memorial.id}", headers=owner.headers)).status_code == 200
