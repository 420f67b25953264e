"""The page that an invite link opens without the app. It names nobody and changes nothing."""

from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.pages import create_page_environment, render_message_page, render_page
from rosemary.core.settings import Settings
from rosemary.invites.models import Invite, InviteStatus
from rosemary.invites.queries import build_token_filter
from rosemary.memorials.models import MEMORIAL_IS_AVAILABLE, Memorial

INVITE_TEMPLATE = create_page_environment("rosemary.invites").get_template("invite.html")


async def render_landing_page(
    session: AsyncSession, settings: Settings, token: str
) -> HTMLResponse:
    invite = await session.scalar(
        select(Invite)
        .join(Memorial)
        .where(
            build_token_filter(token), Invite.status != InviteStatus.REVOKED, MEMORIAL_IS_AVAILABLE
        )
    )
    if invite is None:
        return render_message_page(
            settings,
            "This invitation is no longer active",
            "Please ask the person who invited you to send a new one.",
            status_code=404,
        )
    return render_page(INVITE_TEMPLATE, settings, invite=invite)
