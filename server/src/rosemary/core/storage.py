"""The layout of `MEDIA_DIRECTORY`, and the one job that deletes stored files."""

import asyncio
import contextlib
import os
import shutil
from collections.abc import AsyncIterator, Iterable
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from rosemary.core.context import AppContext
from rosemary.core.database import get_current_time
from rosemary.core.jobs import JobDefinition, enqueue_job, register_job
from rosemary.core.models import Job
from rosemary.core.settings import Settings
from rosemary.core.transactions import open_autocommit_session

# Longer than any job's timeout and the idle timeout of an upload.
ABANDONED_FILE_AGE = timedelta(hours=3)
# Each deletion holds this advisory lock in shared mode, and a backup holds it exclusively.
DELETION_LOCK_KEY = func.hashtextextended("file_deletion", 0)
SUSPENDED_DELETION_DELAY = timedelta(minutes=10)


class FileDeletion(BaseModel):
    memorial_id: UUID
    # None deletes all files of the memorial.
    storage_id: UUID | None


def get_memorials_directory(settings: Settings) -> Path:
    """Return the directory of all stored files, which is what a backup copies."""
    return settings.media_directory / "memorials"


def get_memorial_directory(settings: Settings, memorial_id: UUID) -> Path:
    return get_memorials_directory(settings) / str(memorial_id)


def get_storage_directory(settings: Settings, memorial_id: UUID, storage_id: UUID) -> Path:
    """Return the directory of one media item's original and renditions."""
    return get_memorial_directory(settings, memorial_id) / str(storage_id)


def get_staging_root(settings: Settings) -> Path:
    """Return the directory of incomplete files. It shares a file system with the stored ones."""
    return settings.media_directory / "staging"


@contextlib.asynccontextmanager
async def open_staging_directory(settings: Settings, name: str) -> AsyncIterator[Path]:
    """Yield a new directory for incomplete files; delete it and its content on exit."""
    directory = get_staging_root(settings) / name
    await asyncio.to_thread(directory.mkdir, parents=True)
    try:
        yield directory
    finally:
        await asyncio.to_thread(shutil.rmtree, directory, ignore_errors=True)


def delete_stale_staging_directories(settings: Settings) -> None:
    """Delete the staging directories that a killed process left."""
    cutoff_timestamp = (get_current_time() - ABANDONED_FILE_AGE).timestamp()
    for directory in get_staging_root(settings).glob("*"):
        # A directory in use can disappear during the scan.
        with contextlib.suppress(FileNotFoundError):
            paths = [directory, *directory.rglob("*")]
            if max(path.stat().st_mtime for path in paths) < cutoff_timestamp:
                shutil.rmtree(directory)


def flush_to_disk(paths: Iterable[Path]) -> None:
    """Call fsync on each file or directory, so that it survives a power failure."""
    for path in paths:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


def store_files(paths: Iterable[Path], storage_directory: Path) -> None:
    """Move the flushed files at `paths` into `storage_directory`, without copying them."""
    storage_directory.mkdir(parents=True, exist_ok=True)
    for path in paths:
        path.replace(storage_directory / path.name)
    flush_to_disk([storage_directory, *storage_directory.parents[:2]])


async def delete_stored_files(context: AppContext, deletion: FileDeletion) -> None:
    """Delete the files of a media item or a memorial. Nothing else deletes stored files."""
    settings, memorial_id = context.settings, deletion.memorial_id
    if deletion.storage_id is None:
        directory = get_memorial_directory(settings, memorial_id)
    else:
        directory = get_storage_directory(settings, memorial_id, deletion.storage_id)
    async with context.session_factory.begin() as session:
        lock_query = select(func.pg_try_advisory_xact_lock_shared(DELETION_LOCK_KEY))
        if not await session.scalar(lock_query):
            run_at = get_current_time() + SUSPENDED_DELETION_DELAY
            enqueue_job(session, DELETE_STORED_FILES_JOB, deletion, run_at)
        elif await asyncio.to_thread(directory.exists):
            await asyncio.to_thread(shutil.rmtree, directory)


DELETE_STORED_FILES_JOB: JobDefinition[FileDeletion] = register_job(
    JobDefinition("delete_stored_files", FileDeletion, delete_stored_files)
)


@contextlib.asynccontextmanager
async def suspend_file_deletion(context: AppContext) -> AsyncIterator[None]:
    """Postpone all deletions of stored files until exit, or until this process dies."""
    async with open_autocommit_session(context) as session:
        await session.execute(select(func.pg_advisory_lock(DELETION_LOCK_KEY)))
        try:
            yield
        finally:
            # This raises if the connection, and with it the lock, was lost in the meantime.
            await session.execute(select(func.pg_advisory_unlock(DELETION_LOCK_KEY)))


def enqueue_file_deletion(
    session: AsyncSession, memorial_id: UUID, storage_id: UUID | None = None
) -> None:
    """After the commit, delete the files of `storage_id`, or without it, of the whole memorial."""
    deletion = FileDeletion(memorial_id=memorial_id, storage_id=storage_id)
    enqueue_job(session, DELETE_STORED_FILES_JOB, deletion)


async def reserve_storage_id(context: AppContext, memorial_id: UUID) -> UUID:
    """Return a new storage id whose files are deleted unless `confirm_storage_id` commits.

    Files are stored before their row commits, so a crash in between would otherwise orphan them.
    """
    storage_id = uuid4()
    deletion = FileDeletion(memorial_id=memorial_id, storage_id=storage_id)
    async with context.session_factory.begin() as session:
        run_at = get_current_time() + ABANDONED_FILE_AGE
        enqueue_job(session, DELETE_STORED_FILES_JOB, deletion, run_at)
    return storage_id


async def confirm_storage_id(session: AsyncSession, storage_id: UUID) -> None:
    await session.execute(
        delete(Job).where(
            Job.name == DELETE_STORED_FILES_JOB.name,
            Job.payload.contains({"storage_id": str(storage_id)}),
        )
    )
