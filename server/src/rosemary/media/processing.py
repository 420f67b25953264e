"""Creates the renditions of an uploaded item and records the outcome."""

import asyncio
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.errors import ApiError
from rosemary.core.settings import Settings
from rosemary.core.storage import flush_to_disk, open_staging_directory, store_files
from rosemary.core.transactions import open_transaction
from rosemary.media.images import RenderedImage, render_image
from rosemary.media.models import MediaItem, MediaKind, MediaStatus
from rosemary.media.paths import Rendition, get_item_directory, get_original_path
from rosemary.media.profile_photos import publish_profile_photo
from rosemary.media.transcoding import render_video, transcode_file
from rosemary.memorials.models import Memorial
from rosemary.memorials.versions import increment_content_version, notify_memorial_viewers


class ProcessingPayload(BaseModel):
    memorial_id: UUID
    storage_id: UUID


async def lock_stored_item(
    session: AsyncSession, memorial_id: UUID, storage_id: UUID, status: MediaStatus
) -> MediaItem | None:
    """Lock the memorial and return the item, unless it was deleted or has left `status`."""
    await session.execute(
        select(Memorial.id).where(Memorial.id == memorial_id).with_for_update(key_share=True)
    )
    return await session.scalar(select(MediaItem).filter_by(storage_id=storage_id, status=status))


async def find_pending_item(session: AsyncSession, payload: ProcessingPayload) -> MediaItem | None:
    return await lock_stored_item(
        session, payload.memorial_id, payload.storage_id, MediaStatus.UPLOADING
    )


async def write_renditions(
    settings: Settings, item: MediaItem, output_directory: Path
) -> RenderedImage | None:
    path = get_original_path(settings, item)
    # A missing original is a storage fault, which is retried, and not a damaged upload.
    await asyncio.to_thread(path.stat)
    duration_sec = item.duration_sec or 0
    match item.kind:
        case MediaKind.PHOTO:
            extension = item.original_extension
            return await asyncio.to_thread(render_image, path, extension, output_directory)
        case MediaKind.VIDEO:
            return await render_video(path, duration_sec, output_directory)
        case MediaKind.AUDIO:
            await transcode_file(path, duration_sec, output_directory / Rendition.AUDIO)
            return None


async def mark_ready(session: AsyncSession, item: MediaItem, image: RenderedImage | None) -> None:
    item.status, item.failure_code, item.failure_details = MediaStatus.READY, None, None
    if image is not None:
        item.width, item.height = image.size
        item.placeholder = image.placeholder
    if item.is_profile_photo:
        await publish_profile_photo(
            session, await session.get_one(Memorial, item.memorial_id), item
        )
    await increment_content_version(session, item.memorial_id)


async def record_failure(context: AppContext, payload: ProcessingPayload, error: ApiError) -> None:
    """Keep the original: a decoder also reports its own faults, such as low memory, as damage."""
    async with open_transaction(context) as session:
        if item := await find_pending_item(session, payload):
            item.status = MediaStatus.FAILED
            item.failure_code, item.failure_details = error.code, error.details
            notify_memorial_viewers(session, item.memorial_id)


async def render_item(context: AppContext, item: MediaItem) -> None:
    """Store the renditions of `item` and mark it ready. Raise `ApiError` if it is undecodable."""
    settings = context.settings
    async with open_staging_directory(settings, f"renditions-{uuid4()}") as directory:
        image = await write_renditions(settings, item, directory)
        paths = await asyncio.to_thread(lambda: list(directory.iterdir()))
        await asyncio.to_thread(flush_to_disk, paths)
        # Under the lock, so that no file is stored for an item that was deleted meanwhile.
        async with open_transaction(context) as session:
            locked_item = await lock_stored_item(
                session, item.memorial_id, item.storage_id, item.status
            )
            if locked_item:
                await asyncio.to_thread(store_files, paths, get_item_directory(settings, item))
                await mark_ready(session, locked_item, image)


async def process_item(context: AppContext, payload: ProcessingPayload) -> None:
    async with context.session_factory.begin() as session:
        item = await find_pending_item(session, payload)
    if item is None:
        return
    try:
        await render_item(context, item)
    except ApiError as error:
        await record_failure(context, payload, error)
