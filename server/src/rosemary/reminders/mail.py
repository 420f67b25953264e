"""The wording of a reminder."""

from rosemary.core.mail import Mail, MailLink
from rosemary.core.settings import Settings
from rosemary.memorials.models import Memorial
from rosemary.memorials.slugs import build_memorial_link
from rosemary.reminders.models import Reminder


def describe_day(full_name: str, is_birthday: bool, is_anniversary: bool) -> str:
    if is_birthday and is_anniversary:
        return f"Today is {full_name}’s birthday, and the anniversary of their passing."
    if is_birthday:
        return f"Today is {full_name}’s birthday."
    return f"Today is the anniversary of {full_name}’s passing."


def build_reminder_mail(
    settings: Settings, reminder: Reminder, memorial: Memorial, recipient: str, day_description: str
) -> Mail:
    return Mail(
        recipient=recipient,
        subject=f"Remembering {memorial.full_name} today",
        heading=f"Remembering {memorial.full_name}",
        paragraphs=[
            day_description,
            "If you would like a quiet moment with their story, it is there whenever you are "
            "ready.",
        ],
        link=MailLink(
            label="Visit the memorial", url=build_memorial_link(settings, memorial.qr_slug)
        ),
        footnote="You asked Rosemary to remind you of this day.",
        unsubscribe_url=f"{settings.app_origin}/unsubscribe/{reminder.unsubscribe_token}",
    )
