"""The mail about pending comments. It holds counts and none of their text."""

from collections.abc import Sequence

from rosemary.core.mail import Mail, MailLink
from rosemary.core.settings import Settings
from rosemary.memorials.models import Memorial
from rosemary.memorials.slugs import build_memorial_link


def format_comment_count(count: int) -> str:
    return "1 tribute" if count == 1 else f"{count:,} tributes"


def build_moderation_mail(
    settings: Settings, recipient: str, pending_counts: Sequence[tuple[Memorial, int]]
) -> Mail:
    total_count = sum(count for _memorial, count in pending_counts)
    heading = "A tribute is waiting" if total_count == 1 else "Tributes are waiting"
    first_memorial = pending_counts[0][0]
    return Mail(
        recipient=recipient,
        subject=f"{heading} for you",
        heading=heading,
        paragraphs=[
            "\n".join(
                f"You have {format_comment_count(count)} to read for {memorial.full_name}."
                for memorial, count in pending_counts
            ),
            "Nothing appears until it is approved, so there is no hurry.",
        ],
        link=MailLink(
            label="Open Rosemary", url=build_memorial_link(settings, first_memorial.qr_slug)
        ),
        footnote="On your phone, open the memorial and choose Moderation from its menu.",
    )
