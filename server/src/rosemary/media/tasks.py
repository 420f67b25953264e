import asyncio
from dataclasses import replace
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.jobs import (
    JobDefinition,
    JobQueue,
    enqueue_job,
    register_job,
    register_periodic_job,
)
from rosemary.core.storage import delete_stale_staging_directories
from rosemary.media.models import MediaItem, MediaKind
from rosemary.media.processing import ProcessingPayload, process_item

# A fault of the server never fails an item: the job is retried until the fault is repaired.
RENDER_PHOTO_JOB = register_job(
    JobDefinition(
        "render_photo", ProcessingPayload, process_item, max_retry_delay=timedelta(hours=3)
    )
)
TRANSCODE_MEDIA_JOB = register_job(
    replace(
        RENDER_PHOTO_JOB,
        name="transcode_media",
        queue=JobQueue.TRANSCODE,
        timeout=timedelta(minutes=50),
    )
)


def enqueue_processing(session: AsyncSession, item: MediaItem) -> None:
    definition = RENDER_PHOTO_JOB if item.kind is MediaKind.PHOTO else TRANSCODE_MEDIA_JOB
    payload = ProcessingPayload(memorial_id=item.memorial_id, storage_id=item.storage_id)
    enqueue_job(session, definition, payload)


@register_periodic_job(timedelta(hours=1))
async def delete_abandoned_uploads(context: AppContext) -> None:
    await asyncio.to_thread(delete_stale_staging_directories, context.settings)
