import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.accounts.models import User
from rosemary.core.context import AppContext
from rosemary.core.jobs import register_periodic_job
from rosemary.core.transactions import open_transaction
from rosemary.deletion.purge import build_expiry_condition, purge_account, purge_memorial
from rosemary.deletion.purge_warnings import enqueue_account_warnings, enqueue_memorial_warnings
from rosemary.memorials.models import Memorial

logger = logging.getLogger(__name__)


@register_periodic_job(timedelta(hours=1))
async def send_purge_warnings(context: AppContext) -> None:
    async with open_transaction(context) as session:
        await enqueue_account_warnings(session)
        await enqueue_memorial_warnings(session)


async def purge_expired_rows(
    context: AppContext,
    model: type[Memorial | User],
    purge_row: Callable[[AsyncSession, UUID], Awaitable[None]],
) -> None:
    """Purge each row in its own transaction, so that one failure does not block the others."""
    async with context.session_factory() as session:
        row_ids = list(await session.scalars(select(model.id).where(build_expiry_condition(model))))
    for row_id in row_ids:
        try:
            async with open_transaction(context) as session:
                await purge_row(session, row_id)
        except DBAPIError:
            logger.exception("The purge of %s %s failed", model.__name__, row_id)


@register_periodic_job(timedelta(hours=1))
async def purge_expired_deletions(context: AppContext) -> None:
    await purge_expired_rows(context, Memorial, purge_memorial)
    await purge_expired_rows(
        context, User, lambda session, user_id: purge_account(session, context.settings, user_id)
    )
