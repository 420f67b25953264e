import pytest

from rosemary.comments.models import CommentStatus
from rosemary.core.events import build_memorial_topic, build_user_topic
from rosemary.reports.models import ReportReason


def build_path(target):
    return f"/{target.__tablename__}/{target.id}"


async def post_report(client, target, reporter, **fields):
    url = f"{build_path(target)}/reports"
    response = await client.post(url, json={"reason": "spam"} | fields, headers=reporter.headers)
    response.raise_for_status()


async def submit_decision(staff, target, decision):
    (await staff.submit_form(f"/staff{build_path(target)}", decision=decision)).raise_for_status()


async def list_target_paths(staff, path):
    links = (await staff.get_page(path)).select("tbody a")
    return [link["href"].removeprefix("/staff") for link in links]


@pytest.fixture
async def comment(public_memorial, create_comment):
    return await create_comment(public_memorial, rating=1)


async def test_queue_lists_each_target_once(client, staff, public_memorial, comment, create_user):
    for reason in ReportReason:
        await post_report(client, comment, await create_user(), reason=reason)
    await post_report(client, public_memorial, await create_user())

    paths = await list_target_paths(staff, "/staff/reports")

    assert paths == [build_path(comment), build_path(public_memorial)]


@pytest.mark.parametrize("decision", ["dismiss_reports", "take_down"])
async def test_decision_closes_only_the_reports_of_its_target(
    client, staff, public_memorial, comment, user, decision
):
    await post_report(client, comment, user)
    await post_report(client, public_memorial, user)

    await submit_decision(staff, public_memorial, decision)

    assert await list_target_paths(staff, "/staff/reports") == [build_path(comment)]


async def test_dismissal_keeps_the_comment(client, staff, public_memorial, comment, user):
    await post_report(client, comment, user)

    await submit_decision(staff, comment, "dismiss_reports")

    assert (await client.get(build_path(public_memorial))).json()["commentCount"] == 1
    assert await list_target_paths(staff, "/staff/reports") == []


async def test_markup_stays_text_on_review_page(
    client, staff, public_memorial, user, create_comment
):
    comment = await create_comment(public_memorial, text="<q>text</q>", author_name="<q>name</q>")
    await post_report(client, comment, user, note="<q>note</q>")

    page = await staff.get_page(f"/staff/comments/{comment.id}")

    assert page.text.count("<q>") == 3


async def test_unreported_private_content_is_hidden(
    staff, private_memorial, create_comment, create_media_item
):
    comment = await create_comment(private_memorial)
    item = await create_media_item(private_memorial)
    paths = [build_path(private_memorial), build_path(comment), f"/media/{item.id}/small.webp"]

    responses = [await staff.client.get(f"/staff{path}") for path in paths]

    assert {response.status_code for response in responses} == {404}


async def test_reported_comment_does_not_reveal_its_private_memorial(
    client, staff, private_memorial, owner, create_comment
):
    await post_report(client, await create_comment(private_memorial), owner)

    assert (await staff.client.get(f"/staff/memorials/{private_memorial.id}")).status_code == 404


async def test_reported_private_memorial_is_shown(client, staff, private_memorial, create_member):
    await post_report(client, private_memorial, await create_member(private_memorial))

    page = await staff.get_page(f"/staff/memorials/{private_memorial.id}")

    assert page.h1.text == "Ada Quill"


@pytest.mark.parametrize("kind", ["photo", "video", "audio"])
async def test_media_of_taken_down_memorial_is_served(
    staff, public_memorial, create_media_item, kind
):
    await create_media_item(public_memorial, kind)
    await submit_decision(staff, public_memorial, "take_down")
    page = await staff.get_page(f"/staff/memorials/{public_memorial.id}")

    response = await staff.client.get(page.select_one("figure [src]")["src"])

    assert response.status_code == 200


@pytest.mark.parametrize("template", [" {} ", "https://rosemary.example/m/{}?utm=mail"])
async def test_memorial_is_found_by_code_or_link(staff, public_memorial, template):
    code = template.format(public_memorial.qr_slug.lower())

    assert (await staff.get_page("/staff/reports", code=code)).h1.text == "Ada Quill"


async def test_taken_down_memorial_is_unavailable(client, staff, public_memorial, owner):
    await submit_decision(staff, public_memorial, "take_down")

    response = await client.get(build_path(public_memorial), headers=owner.headers)

    assert response.json()["code"] == "memorial_removed"


async def test_takedown_notifies_viewers_and_members(
    staff, public_memorial, owner, record_published_events
):
    async with record_published_events() as events:
        await submit_decision(staff, public_memorial, "take_down")

    assert events[build_memorial_topic(public_memorial.id)] == {"memorial"}
    assert "memorials" in events[build_user_topic(owner.id)]


async def test_reinstated_memorial_is_available(client, staff, public_memorial):
    await submit_decision(staff, public_memorial, "take_down")

    await submit_decision(staff, public_memorial, "reinstate")

    assert (await client.get(build_path(public_memorial))).status_code == 200


async def test_owner_is_mailed_once_per_takedown(staff, public_memorial, comment, owner, inbox):
    for target in (comment, comment, public_memorial, public_memorial):
        await submit_decision(staff, target, "take_down")

    subjects = [mail.subject for mail in inbox.list_mail(owner.email)]
    assert subjects == ["We have removed a tribute", "We have taken a memorial offline"]


async def test_takedowns_are_listed_newest_first(staff, public_memorial, comment):
    await submit_decision(staff, comment, "take_down")
    await submit_decision(staff, public_memorial, "take_down")

    paths = await list_target_paths(staff, "/staff/takedowns")

    assert paths == [build_path(public_memorial), build_path(comment)]


async def test_taken_down_comment_and_rating_are_removed(client, staff, public_memorial, comment):
    await submit_decision(staff, comment, "take_down")

    memorial = (await client.get(build_path(public_memorial))).json()

    assert (memorial["comments"]["items"], memorial["ratingCount"]) == ([], 0)


@pytest.mark.parametrize("action", ["approve", "undo"])
async def test_owner_cannot_restore_taken_down_comment(client, staff, owner, comment, action):
    await submit_decision(staff, comment, "take_down")

    response = await client.post(f"/comments/{comment.id}/{action}", headers=owner.headers)

    assert response.json()["code"] == "comment_taken_down"


@pytest.mark.parametrize("status", CommentStatus)
async def test_reinstated_comment_has_its_earlier_status(
    client, staff, public_memorial, owner, create_comment, status
):
    comment = await create_comment(public_memorial, status=status)
    await post_report(client, comment, owner)
    await submit_decision(staff, comment, "take_down")

    await submit_decision(staff, comment, "reinstate")

    url = f"/memorials/{public_memorial.id}/moderation-queue?status={status}"
    assert (await client.get(url, headers=owner.headers)).json()["totalCount"] == 1
