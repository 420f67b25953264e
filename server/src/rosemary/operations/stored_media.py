"""Compares the stored files with the database, and rebuilds renditions."""

import asyncio
import hashlib
from collections.abc import AsyncIterator
from pathlib import Path

from sqlalchemy import ColumnElement, exists, select

from rosemary.core.context import AppContext
from rosemary.core.errors import ApiError
from rosemary.core.file_deletion import DELETE_STORED_FILES_JOB
from rosemary.core.models import Job
from rosemary.core.settings import Settings
from rosemary.core.storage import get_memorials_directory
from rosemary.media.models import MediaItem, MediaStatus
from rosemary.media.paths import RENDITIONS_BY_KIND, get_original_path, get_rendition_path
from rosemary.media.processing import render_item

BATCH_SIZE = 500


async def iterate_items(
    context: AppContext, *conditions: ColumnElement[bool]
) -> AsyncIterator[MediaItem]:
    """Yield the matching items. No transaction stays open while the caller reads their files."""
    first_query = query = select(MediaItem).where(*conditions).order_by(MediaItem.id)
    while True:
        async with context.session_factory() as session:
            items = (await session.scalars(query.limit(BATCH_SIZE))).all()
        if not items:
            return
        for item in items:
            yield item
        query = first_query.where(MediaItem.id > items[-1].id)


async def is_item_deleted(context: AppContext, item: MediaItem) -> bool:
    async with context.session_factory() as session:
        query = select(exists().where(MediaItem.storage_id == item.storage_id))
        return not await session.scalar(query)


def find_original_defect(settings: Settings, item: MediaItem) -> str | None:
    try:
        with get_original_path(settings, item).open("rb") as file:
            checksum = hashlib.file_digest(file, "sha256").hexdigest()
    except OSError as error:
        return f"the original is unreadable: {error.strerror}"
    return None if checksum == item.checksum else "the original does not match its checksum"


def find_rendition_defect(settings: Settings, item: MediaItem) -> str | None:
    renditions = RENDITIONS_BY_KIND[item.kind]
    names = [name for name in renditions if not get_rendition_path(settings, item, name).is_file()]
    return f"renditions are missing: {', '.join(sorted(names))}" if names else None


async def verify_item(context: AppContext, item: MediaItem) -> str | None:
    """Return the first defect of the files of `item`, if any."""
    defect = await asyncio.to_thread(find_original_defect, context.settings, item)
    if defect or item.status is not MediaStatus.READY:
        return defect
    return find_rendition_defect(context.settings, item)


async def regenerate_item(context: AppContext, item: MediaItem) -> str | None:
    """Replace the renditions of `item`, or keep them and return the defect that prevents it."""
    if defect := await asyncio.to_thread(find_original_defect, context.settings, item):
        return defect
    try:
        await render_item(context, item)
    except ApiError as error:
        return f"the original is not decodable: {error.code}"
    return None


async def list_orphan_directories(context: AppContext) -> list[Path]:
    """List the storage directories that belong to no item and to no pending deletion."""
    root = get_memorials_directory(context.settings)
    # Files are listed first, then jobs, then items: the order in which an upload completes.
    directories = sorted(await asyncio.to_thread(list, root.glob("*/*")))
    job_query = select(Job.payload).where(Job.name == DELETE_STORED_FILES_JOB.name)
    async with context.session_factory() as session:
        deletions = await session.scalars(job_query)
        names = {deletion["storage_id"] or deletion["memorial_id"] for deletion in deletions}
        names.update(map(str, await session.scalars(select(MediaItem.storage_id))))
    return [path for path in directories if names.isdisjoint((path.name, path.parent.name))]
