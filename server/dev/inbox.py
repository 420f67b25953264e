"""Routes that show the mail received by `smtp_server`."""

import email
import email.policy

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from pydantic import BaseModel

from dev.smtp_server import INBOX_DIRECTORY
from rosemary.core.templating import create_template_environment

router = APIRouter(prefix="/dev", include_in_schema=False)
templates = create_template_environment("dev", "rosemary.core")

MAX_PAGE_MAIL_COUNT = 50


class ReceivedMail(BaseModel):
    to: str
    subject: str
    text: str
    html: str
    headers: dict[str, str]


def parse_mail(content: bytes) -> ReceivedMail:
    message = email.message_from_bytes(content, policy=email.policy.default)
    text, html = (part.get_content().replace("\r\n", "\n") for part in message.iter_parts())
    return ReceivedMail(
        to=message["To"], subject=message["Subject"], text=text, html=html, headers=dict(message)
    )


@router.get("/mail")
def list_mail(to: str | None = None) -> list[ReceivedMail]:
    """List the mail to the address `to`, or all mail, newest first."""
    paths = sorted(INBOX_DIRECTORY.glob("*.eml"), reverse=True)
    mails = (parse_mail(path.read_bytes()) for path in paths)
    return [mail for mail in mails if to is None or mail.to == to.strip().lower()]


@router.get("/inbox")
def render_inbox(to: str | None = None) -> HTMLResponse:
    mails = list_mail(to)[:MAX_PAGE_MAIL_COUNT]
    return HTMLResponse(templates.get_template("inbox.html").render(mails=mails))
