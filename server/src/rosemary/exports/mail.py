"""The mail that holds a download link."""

from rosemary.accounts.models import User
from rosemary.core.mail import Mail, MailLink
from rosemary.core.settings import Settings
from rosemary.exports.links import LINK_LIFETIME
from rosemary.exports.schemas import DownloadLinkResponse
from rosemary.memorials.models import Memorial


def format_size(byte_count: int) -> str:
    megabytes = max(1, round(byte_count / 1_000_000))
    return f"{megabytes} MB" if megabytes < 1000 else f"{megabytes / 1000:.1f} GB"


def build_link_mail(
    settings: Settings, memorial: Memorial, owner: User, link: DownloadLinkResponse, byte_count: int
) -> Mail:
    return Mail(
        recipient=owner.email,
        subject=f"Your copy of the memorial for {memorial.full_name}",
        heading="Your copy is ready",
        paragraphs=[
            f"It holds the story, photos, videos, recordings and tributes of {memorial.full_name}, "
            "and opens without Rosemary or the internet.",
            f"The download is about {format_size(byte_count)}. It is easiest on a computer.",
        ],
        link=MailLink(label="Download the memorial", url=settings.app_origin + link.url),
        footnote=f"The link works for {LINK_LIFETIME.days} days, for anyone who has it.",
    )
