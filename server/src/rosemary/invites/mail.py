from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.database import get_current_time
from rosemary.core.mail import Mail, MailLink
from rosemary.core.rate_limits import RateLimit, count_attempt
from rosemary.core.settings import Settings
from rosemary.core.tasks import enqueue_mail
from rosemary.invites.models import Invite
from rosemary.memorials.models import MemberRole, Memorial

MAILS_PER_OWNER = RateLimit("invite_mails", 200, timedelta(days=1))
MAILS_PER_OWNER_AND_RECIPIENT = RateLimit("invite_mails_to_recipient", 10, timedelta(days=1))

DESCRIPTION_BY_ROLE = {
    MemberRole.VIEWER: "You can read the story, see the photos and leave a tribute of your own.",
    MemberRole.EDITOR: "You can help to write the story, add photos and look after the tributes.",
}


async def send_invite_mail(
    session: AsyncSession, settings: Settings, invite: Invite, owner: User
) -> None:
    await count_attempt(session, MAILS_PER_OWNER, owner.id)
    await count_attempt(session, MAILS_PER_OWNER_AND_RECIPIENT, f"{owner.id}:{invite.email}")
    memorial = await session.get_one(Memorial, invite.memorial_id)
    mail = Mail(
        recipient=invite.email,
        subject=f"{owner.display_name} invited you to remember {memorial.full_name}",
        heading=f"Remembering {memorial.full_name}",
        paragraphs=[
            f"{owner.display_name} has invited you to the memorial for {memorial.full_name}.",
            DESCRIPTION_BY_ROLE[invite.role],
        ],
        link=MailLink(label="Open the invitation", url=f"{settings.app_origin}/i/{invite.token}"),
        footnote=f"Open this on your phone, and sign in to Rosemary as {invite.email}. "
        "If you do not know the sender, you can ignore this email.",
    )
    enqueue_mail(session, mail)
    invite.last_sent_at = get_current_time()
