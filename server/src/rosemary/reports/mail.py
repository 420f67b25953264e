"""Tells a memorial's owner about a takedown or its reversal."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.mail import Mail
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail
from rosemary.memorials.models import Memorial


@dataclass(frozen=True)
class OwnerNotice:
    heading: str
    # A format string with the field `name`, the memorial's full name.
    message: str


MEMORIAL_TAKEN_DOWN = OwnerNotice(
    "We have taken a memorial offline",
    "After reviewing a report, we found that the memorial for {name} does not meet our terms. "
    "It cannot be opened for now, by you or through its QR code. Nothing has been deleted.",
)
MEMORIAL_REINSTATED = OwnerNotice(
    "A memorial has been reinstated",
    "We have looked again at the memorial for {name} and put it back as it was.",
)
COMMENT_TAKEN_DOWN = OwnerNotice(
    "We have removed a tribute",
    "After reviewing a report, we removed a tribute from the memorial for {name} because it does "
    "not meet our terms. The rest of the memorial is unchanged.",
)
COMMENT_REINSTATED = OwnerNotice(
    "A tribute has been reinstated",
    "We have looked again at a tribute that we removed from the memorial for {name}, and put it "
    "back as it was. You can still remove it yourself.",
)


async def enqueue_owner_notice(
    session: AsyncSession, settings: Settings, memorial_id: UUID, notice: OwnerNotice
) -> None:
    memorial = await session.get_one(Memorial, memorial_id)
    owner = await session.get_one(User, memorial.owner_id)
    mail = Mail(
        recipient=owner.email,
        subject=notice.heading,
        heading=notice.heading,
        paragraphs=[notice.message.format(name=memorial.full_name)],
        footnote=f"To ask us about this, write to {settings.support_email} and mention "
        f"the code {memorial.qr_slug}.",
    )
    enqueue_mail(session, mail)
