import asyncio
from datetime import datetime

import pytest
import time_machine
from sqlalchemy import update

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.memorials.models import Memorial
from rosemary.reminders.tasks import send_due_reminders

BIRTHDAY_MORNING = "2031-03-14T08:00Z"


@pytest.fixture
def save_reminder(client, user):
    async def save_reminder(memorial, **fields):
        body = {"birthday": True, "anniversary": True, "timeZone": "Europe/London"} | fields
        path = f"/memorials/{memorial.id}/reminders"
        return await client.put(path, json=body, headers=user.headers)

    return save_reminder


@pytest.fixture
def send_reminders(context, inbox):
    """Return a function that runs the periodic job at a time and returns the mail it sent."""

    async def send_reminders(iso_time):
        inbox.mails.clear()
        with time_machine.travel(datetime.fromisoformat(iso_time)):
            await send_due_reminders(context)
        return list(inbox.mails)

    return send_reminders


@pytest.fixture
async def unsubscribe_url(public_memorial, save_reminder, send_reminders):
    await save_reminder(public_memorial)
    [mail] = await send_reminders("2030-03-14T08:00Z")
    return mail.headers["List-Unsubscribe"].strip("<>")


async def test_reminders_are_off_by_default(client, public_memorial, user):
    response = await client.get(f"/memorials/{public_memorial.id}/reminders", headers=user.headers)

    assert (response.json()["birthday"], response.json()["anniversary"]) == (False, False)


@pytest.mark.parametrize(
    ("iso_time", "expected_text"),
    [
        (BIRTHDAY_MORNING, "Today is Ada Quill’s birthday."),
        ("2031-11-02T08:00Z", "Today is the anniversary of Ada Quill’s passing."),
    ],
)
async def test_mail_names_the_day(
    public_memorial, save_reminder, send_reminders, iso_time, expected_text
):
    await save_reminder(public_memorial)

    [mail] = await send_reminders(iso_time)

    assert expected_text in mail.text


@pytest.mark.parametrize(
    ("time_zone", "utc_offset"),
    [
        ("Pacific/Auckland", "+13:00"),
        ("America/Los_Angeles", "-07:00"),
        ("Asia/Calcutta", "+05:30"),
    ],
)
async def test_mail_is_sent_at_eight_in_the_recipients_time_zone(
    public_memorial, save_reminder, send_reminders, time_zone, utc_offset
):
    await save_reminder(public_memorial, timeZone=time_zone)

    local_times = ["2031-03-13T20:00", "2031-03-14T07:59", "2031-03-14T08:00"]
    mail_counts = [len(await send_reminders(time + utc_offset)) for time in local_times]

    assert mail_counts == [0, 0, 1]


@pytest.mark.parametrize(("local_time", "expected_count"), [("20:59", 1), ("21:00", 0)])
async def test_mail_is_sent_until_the_evening_after_an_outage(
    public_memorial, save_reminder, send_reminders, local_time, expected_count
):
    await save_reminder(public_memorial)

    assert len(await send_reminders(f"2031-03-14T{local_time}Z")) == expected_count


@pytest.mark.parametrize(
    ("retry_time", "expected_count"), [("2031-03-14T23:59+13:00", 1), ("2031-03-15T00:00+13:00", 0)]
)
async def test_mail_is_retried_only_on_its_day_after_an_smtp_outage(
    public_memorial, save_reminder, send_reminders, inbox, run_due_jobs, retry_time, expected_count
):
    await save_reminder(public_memorial, timeZone="Pacific/Auckland")
    inbox.is_available = False
    await send_reminders("2031-03-14T08:00+13:00")
    inbox.is_available = True

    with time_machine.travel(datetime.fromisoformat(retry_time)):
        await run_due_jobs()

    assert len(inbox.mails) == expected_count


async def test_mail_is_sent_once_a_year(public_memorial, save_reminder, send_reminders):
    await save_reminder(public_memorial)

    times = [BIRTHDAY_MORNING, "2031-03-14T08:15Z", "2031-03-15T08:00Z", "2032-03-14T08:00Z"]

    assert [len(await send_reminders(time)) for time in times] == [1, 0, 0, 1]


async def test_concurrent_runs_send_one_mail(context, public_memorial, save_reminder, inbox):
    await save_reminder(public_memorial)

    with time_machine.travel(datetime.fromisoformat(BIRTHDAY_MORNING)):
        await asyncio.gather(send_due_reminders(context), send_due_reminders(context))

    assert len(inbox.mails) == 1


async def test_changing_the_time_zone_does_not_repeat_the_mail(
    public_memorial, save_reminder, send_reminders
):
    await save_reminder(public_memorial)
    await send_reminders(BIRTHDAY_MORNING)

    await save_reminder(public_memorial, timeZone="America/New_York")

    assert await send_reminders("2031-03-14T08:00-04:00") == []


@pytest.mark.parametrize(
    ("day", "expected_mail_count"),
    [("2031-02-28", 1), ("2031-03-01", 0), ("2032-02-28", 0), ("2032-02-29", 1)],
)
async def test_29_february_falls_on_the_28th_in_other_years(
    create_memorial, save_reminder, send_reminders, day, expected_mail_count
):
    await save_reminder(await create_memorial(visibility="public", birth_date="1940-02-29"))

    assert len(await send_reminders(f"{day}T08:00Z")) == expected_mail_count


async def test_birthday_and_anniversary_on_one_day_share_a_mail(
    create_memorial, save_reminder, send_reminders
):
    await save_reminder(await create_memorial(visibility="public", passing_date="2024-03-14"))

    [mail] = await send_reminders(BIRTHDAY_MORNING)

    assert "birthday, and the anniversary" in mail.text


async def test_day_of_passing_is_not_an_anniversary(public_memorial, save_reminder, send_reminders):
    await save_reminder(public_memorial)

    assert await send_reminders("2024-11-02T12:00Z") == []


async def test_only_the_chosen_day_is_mailed(public_memorial, save_reminder, send_reminders):
    await save_reminder(public_memorial, birthday=False)

    assert await send_reminders(BIRTHDAY_MORNING) == []


@pytest.mark.parametrize(
    "statement",
    [
        update(Memorial).values(visibility="private"),
        update(Memorial).values(deleted_at=get_current_time()),
        update(Memorial).values(birth_date_precision="month"),
        update(User).values(deleted_at=get_current_time()),
    ],
    ids=["private", "deleted", "day_unknown", "account_closed"],
)
async def test_eligibility_is_checked_again_when_sending(
    public_memorial, save_reminder, send_reminders, execute_statement, statement
):
    await save_reminder(public_memorial)

    await execute_statement(statement)

    assert await send_reminders(BIRTHDAY_MORNING) == []


async def test_date_without_a_day_is_refused(create_memorial, save_reminder):
    memorial = await create_memorial(visibility="public", birth_date_precision="year")

    response = await save_reminder(memorial)

    assert response.json()["fieldErrors"] == {"birthday": "reminder_day_unknown"}


@pytest.mark.parametrize("time_zone", ["London", "Europe", "", "UTC\x00"])
async def test_unknown_time_zone_is_refused(public_memorial, save_reminder, time_zone):
    response = await save_reminder(public_memorial, timeZone=time_zone)

    assert response.json()["fieldErrors"] == {"timeZone": "invalid_value"}


async def test_non_member_cannot_opt_in_to_a_private_memorial(private_memorial, save_reminder):
    assert (await save_reminder(private_memorial)).json()["code"] == "memorial_private"


async def test_one_click_post_unsubscribes(client, unsubscribe_url, send_reminders):
    await client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert await send_reminders(BIRTHDAY_MORNING) == []


async def test_opening_the_link_only_asks(client, unsubscribe_url, send_reminders):
    response = await client.get(unsubscribe_url)

    assert "Stop reminders</button>" in response.text
    assert len(await send_reminders(BIRTHDAY_MORNING)) == 1


@pytest.mark.parametrize("token", ["0123abcd", "%00"])
async def test_unknown_token_gets_a_page(client, token):
    response = await client.post(f"/unsubscribe/{token}")

    assert response.status_code == 404
    assert "We could not find this reminder" in response.text
