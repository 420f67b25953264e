"""Accepts an upload. No database connection is held while its body streams."""

import asyncio
import errno
import logging
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from fastapi import BackgroundTasks, Request
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.file_deletion import confirm_storage_id, reserve_storage_id
from rosemary.core.rate_limits import count_attempt
from rosemary.core.storage import flush_to_disk, open_staging_directory, store_files
from rosemary.core.transactions import open_transaction
from rosemary.media.classification import classify_file
from rosemary.media.editing import delete_item
from rosemary.media.errors import MediaUnsupportedError, StorageFullError
from rosemary.media.limits import UPLOADED_MEGABYTES_PER_USER, check_byte_count, count_megabytes
from rosemary.media.models import MediaItem, MediaKind, MediaStatus
from rosemary.media.multipart import ReceivedFile, receive_file
from rosemary.media.ordering import allocate_last_sort_order
from rosemary.media.paths import get_original_path
from rosemary.media.quota import load_quota
from rosemary.media.tasks import enqueue_processing
from rosemary.memorials.access import Permission, lock_memorial
from rosemary.memorials.versions import notify_memorial_viewers

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Upload:
    media_id: UUID
    memorial_id: UUID
    user_id: UUID
    declared_kind: MediaKind | None = None
    is_profile_photo: bool = False
    started_at: datetime = field(default_factory=get_current_time)


async def authorize_upload(
    session: AsyncSession, upload: Upload, kind: MediaKind | None
) -> MediaItem | None:
    """Lock the memorial and check access and the quota of `kind`.

    If an earlier attempt with the same Idempotency-Key was accepted, return its item instead of
    checking the quota. An attempt whose processing failed may be repeated.
    """
    memorial = await lock_memorial(session, upload.memorial_id, upload.user_id, Permission.EDIT)
    item = await session.get(MediaItem, upload.media_id)
    if item is not None and item.status is not MediaStatus.FAILED:
        return item
    if not upload.is_profile_photo:
        quota = await load_quota(session, memorial.id, memorial.owner_id)
        quota.require_capacity(kind)
    return None


async def build_item(upload: Upload, file: ReceivedFile) -> MediaItem:
    content = await classify_file(file.path)
    if upload.is_profile_photo and content.kind is not MediaKind.PHOTO:
        raise MediaUnsupportedError(f"A profile photo must be of kind photo, got {content.kind}.")
    check_byte_count(file.byte_count, content.kind)
    return MediaItem(
        id=upload.media_id,
        memorial_id=upload.memorial_id,
        kind=content.kind,
        is_profile_photo=upload.is_profile_photo,
        original_name=file.name,
        original_extension=content.extension,
        byte_count=file.byte_count,
        checksum=file.checksum,
        duration_sec=content.duration_sec,
        created_at=upload.started_at,
    )


async def append_item(session: AsyncSession, item: MediaItem) -> None:
    """Insert `item` last in its locked memorial, replacing a failed attempt with the same id."""
    if failed_item := await session.get(MediaItem, item.id):
        await delete_item(session, failed_item)
    item.sort_order = await allocate_last_sort_order(session, item.memorial_id)
    session.add(item)
    await session.flush()
    enqueue_processing(session, item)
    notify_memorial_viewers(session, item.memorial_id)


async def store_upload(
    context: AppContext,
    upload: Upload,
    file: ReceivedFile,
    background_tasks: BackgroundTasks | None = None,
) -> MediaItem:
    """Turn the staged `file` into a media item. The original is on disk before the commit."""
    item = await build_item(upload, file)
    item.storage_id = await reserve_storage_id(context, upload.memorial_id)
    original_path = get_original_path(context.settings, item)
    staged_path = await asyncio.to_thread(file.path.rename, file.path.with_name(original_path.name))
    await asyncio.to_thread(flush_to_disk, [staged_path])
    async with open_transaction(context, background_tasks) as session:
        if accepted_item := await authorize_upload(session, upload, item.kind):
            return accepted_item
        megabyte_count = count_megabytes(item.byte_count)
        await count_attempt(session, UPLOADED_MEGABYTES_PER_USER, upload.user_id, megabyte_count)
        await append_item(session, item)
        await confirm_storage_id(session, item.storage_id)
        await asyncio.to_thread(store_files, [staged_path], original_path.parent)
    return item


async def receive_upload(
    context: AppContext, upload: Upload, request: Request, background_tasks: BackgroundTasks
) -> MediaItem:
    try:
        async with open_staging_directory(context.settings, f"upload-{uuid4()}") as directory:
            file = await receive_file(request, upload.declared_kind, directory / "upload")
            return await store_upload(context, upload, file, background_tasks)
    except OSError as error:
        if error.errno not in (errno.ENOSPC, errno.EDQUOT):
            raise
        logger.error("Refused an upload because MEDIA_DIRECTORY is full")
        raise StorageFullError("The server has no disk space for the file.") from error
