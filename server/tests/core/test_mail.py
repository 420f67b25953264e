from datetime import timedelta

import pytest

from rosemary.core.database import get_current_time
from rosemary.core.mail import Mail
from rosemary.core.tasks import enqueue_mail
from rosemary.core.transactions import open_transaction


async def commit_mail(context, **fields):
    defaults = {"recipient": "ruth@example.com", "subject": "Hi", "heading": "Hi", "paragraphs": []}
    async with open_transaction(context) as session:
        enqueue_mail(session, Mail(**defaults | fields))


async def test_markup_stays_text_in_html_part(context, inbox):
    await commit_mail(context, paragraphs=["<b>Ada</b>"])

    assert "&lt;b&gt;Ada&lt;/b&gt;" in inbox.mails[0].html


@pytest.mark.parametrize("subject", ["Ada\r\nX-Added: 1", "=?utf-8?q?Ada=0D=0AX-Added:_1?="])
async def test_subject_cannot_add_header(context, inbox, subject):
    await commit_mail(context, subject=subject)

    assert "X-Added" not in inbox.mails[0].headers


async def test_mail_is_sent_once_after_smtp_outage(context, inbox, run_due_jobs, time_machine):
    inbox.is_available = False
    await commit_mail(context)
    inbox.is_available = True
    time_machine.move_to(get_current_time() + timedelta(minutes=1))

    await run_due_jobs()

    assert len(inbox.mails) == 1
