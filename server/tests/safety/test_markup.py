"""Every name, caption, event, comment, note and address of the scenario contains `MARKUP`."""

import io
import zipfile
from datetime import timedelta

import pytest
from bs4 import BeautifulSoup

from rosemary.core.database import get_current_time
from rosemary.core.mail import Mail, MailLink, send_mail
from rosemary.reminders.tasks import send_due_reminders
from tests.safety.route_table import ROUTES
from tests.safety.scenario import MARKUP


def find_injections(html):
    return BeautifulSoup(html, "html.parser").select("x-injected, [x-injected]")


def has_markup_as_text(html):
    return MARKUP in BeautifulSoup(html, "html.parser").get_text()


async def test_markup_stays_text_in_the_pages_and_mail_of_every_route(
    scenario, take_snapshot, inbox
):
    snapshot = await take_snapshot()
    documents = {}

    for name, route in ROUTES.items():
        # A refused form repeats what was typed into it.
        for actor in {"anonymous", route.main_actor}:
            response = await scenario.call_route(name, actor)
            if response.headers.get("content-type", "").startswith("text/html"):
                documents[f"{name} as {actor}"] = response.text
        await snapshot.restore_rows()
    documents |= {
        f"Mail {index}: {mail.subject}": mail.html for index, mail in enumerate(inbox.mails)
    }

    assert [name for name, html in documents.items() if find_injections(html)] == []
    assert has_markup_as_text(documents["GET /m/{qr_slug} as anonymous"])


@pytest.mark.parametrize(
    ("route_name", "actor"),
    [
        ("GET /cart/items/{item_id}/proof.svg", "owner"),
        ("GET /staff/orders/{order_id}/items/{item_id}/production-file", "staff"),
    ],
)
async def test_markup_adds_no_element_to_an_engraving_file(scenario, route_name, actor):
    response = await scenario.call_route(route_name, actor)

    assert "<x-injected" not in response.raise_for_status().text


async def test_markup_stays_text_in_the_exported_page(scenario):
    response = await scenario.call_route("GET /memorials/{memorial_id}/export", "owner")

    with zipfile.ZipFile(io.BytesIO(response.content)) as archive:
        [html] = [archive.read(name) for name in archive.namelist() if name.endswith(".html")]
    assert has_markup_as_text(html)
    assert find_injections(html) == []


async def test_markup_stays_text_in_scheduled_mail(
    context, memorial, unsubscribe_token, inbox, delete_memorial, run_deletion_jobs, time_machine
):
    now, birth_date = get_current_time(), memorial.birth_date
    time_machine.move_to(
        (now - timedelta(days=366)).replace(month=birth_date.month, day=birth_date.day, hour=9)
    )
    await send_due_reminders(context)
    time_machine.move_to(now)
    await delete_memorial(memorial)
    await run_deletion_jobs(after_days=28)

    assert sum(has_markup_as_text(mail.html) for mail in inbox.mails) >= 2
    assert [mail.subject for mail in inbox.mails if find_injections(mail.html)] == []


async def test_mail_template_escapes_every_field(context, inbox):
    mail = Mail(
        recipient="noor@example.com",
        paragraphs=[MARKUP],
        link=MailLink(label=MARKUP, url=MARKUP),
        **dict.fromkeys(["subject", "heading", "code", "footnote", "unsubscribe_url"], MARKUP),
    )

    await send_mail(context, mail)

    assert find_injections(inbox.mails[0].html) == []
