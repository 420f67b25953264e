from datetime import timedelta

from sqlalchemy import delete

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import register_periodic_job
from rosemary.exports.models import ExportLink


@register_periodic_job(timedelta(hours=1))
async def delete_expired_export_links(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(ExportLink).where(ExportLink.expires_at < get_current_time()))
