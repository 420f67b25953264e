from datetime import timedelta

from sqlalchemy import delete

from rosemary.accounts.models import AuthToken, EmailCode
from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import register_periodic_job


@register_periodic_job(timedelta(hours=1))
async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(delete(AuthToken).where(AuthToken.expires_at < now))
        await session.execute(delete(EmailCode).where(EmailCode.expires_at < now))
