"""Builds mail as plain text plus HTML and sends it over SMTP."""

import logging
from datetime import datetime
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import urlsplit

import aiosmtplib
from pydantic import BaseModel

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.schemas import SingleLineText
from rosemary.core.settings import Settings
from rosemary.core.templating import create_template_environment

logger = logging.getLogger(__name__)
templates = create_template_environment("rosemary.core")

SMTP_TIMEOUT_SECONDS = 20
FIRST_PERMANENT_SMTP_CODE = 500
# At the default 78 columns, a long List-Unsubscribe URL is folded into encoded words.
MAIL_POLICY = SMTP.clone(max_line_length=998)


class MailLink(BaseModel):
    label: str
    url: str


class MailSection(BaseModel):
    label: str
    text: str = ""
    # Shown in a box, with its whitespace.
    verbatim_text: str = ""


class Mail(BaseModel):
    """The content of a mail, in display order. Every value is plain text."""

    recipient: str
    subject: SingleLineText
    heading: str
    paragraphs: list[str]
    sections: list[MailSection] = []
    code: str | None = None
    link: MailLink | None = None
    footnote: str | None = None
    unsubscribe_url: str | None = None
    # From this time on the text is untrue, so the mail is dropped instead of retried.
    expires_at: datetime | None = None


def build_message(settings: Settings, mail: Mail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = mail.recipient
    # The email package decodes "=?" as an RFC 2047 encoded word, which can hide a line break.
    message["Subject"] = mail.subject.replace("=?", "= ?")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.app_origin).hostname)
    if mail.unsubscribe_url:
        message["List-Unsubscribe"] = f"<{mail.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    text = templates.get_template("mail.txt").render(mail=mail, settings=settings)
    html = templates.get_template("mail.html").render(mail=mail, settings=settings)
    message.set_content(text, cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message


async def send_mail(context: AppContext, mail: Mail) -> None:
    if mail.expires_at and mail.expires_at <= get_current_time():
        logger.warning("Dropped a mail that expired before it could be sent")
        return
    settings = context.settings
    try:
        await aiosmtplib.send(
            build_message(settings, mail).as_bytes(policy=MAIL_POLICY),
            sender=parseaddr(settings.mail_sender)[1],
            recipients=[mail.recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            local_hostname=urlsplit(settings.app_origin).hostname,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except aiosmtplib.SMTPRecipientsRefused as error:
        smtp_code = error.recipients[0].code
        if smtp_code < FIRST_PERMANENT_SMTP_CODE:
            raise
        logger.warning("Dropped a mail whose recipient was refused with SMTP code %d", smtp_code)
