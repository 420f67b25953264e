from datetime import timedelta

from rosemary.core.context import AppContext
from rosemary.core.expiry import delete_expired_rows
from rosemary.core.jobs import register_periodic_job
from rosemary.exports.models import ExportLink


@register_periodic_job(timedelta(hours=1))
async def delete_expired_export_links(context: AppContext) -> None:
    await delete_expired_rows(context, ExportLink)
