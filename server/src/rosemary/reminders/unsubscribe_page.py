"""Unsubscribes without signing in. Mail scanners follow links, so only the POST changes anything.

The POST also serves one-click unsubscribing (RFC 8058). The pages name no memorial, because the
link outlives the recipient's access to it.
"""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import Context
from rosemary.core.pages import create_page_environment, render_message_page, render_page
from rosemary.core.settings import Settings
from rosemary.core.transactions import DatabaseSession
from rosemary.reminders.models import Reminder

router = APIRouter(prefix="/unsubscribe/{token}", include_in_schema=False)

UNSUBSCRIBE_TEMPLATE = create_page_environment("rosemary.reminders").get_template(
    "unsubscribe.html"
)


async def find_reminder(session: AsyncSession, token: str) -> Reminder | None:
    if not token.isalnum():
        return None
    reminders = await session.scalars(select(Reminder).where(Reminder.unsubscribe_token == token))
    return reminders.one_or_none()


def render_unknown_token_page(settings: Settings) -> HTMLResponse:
    return render_message_page(
        settings,
        "We could not find this reminder",
        "It may have ended already, or part of the link may be missing. You can also turn "
        "reminders off on the memorial in the Rosemary app.",
        status_code=404,
    )


@router.get("")
async def render_unsubscribe_page(
    token: str, session: DatabaseSession, context: Context
) -> HTMLResponse:
    if await find_reminder(session, token) is None:
        return render_unknown_token_page(context.settings)
    return render_page(UNSUBSCRIBE_TEMPLATE, context.settings)


@router.post("")
async def unsubscribe_reminder(
    token: str, session: DatabaseSession, context: Context
) -> HTMLResponse:
    reminder = await find_reminder(session, token)
    if reminder is None:
        return render_unknown_token_page(context.settings)
    reminder.birthday = reminder.anniversary = False
    return render_message_page(
        context.settings,
        "These reminders have stopped",
        "You can turn them on again in the Rosemary app whenever you wish.",
    )
