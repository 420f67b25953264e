"""Locates and writes the files in `MEDIA_DIRECTORY`. `file_deletion` deletes the stored ones."""

import asyncio
import contextlib
import os
import shutil
from collections.abc import AsyncIterator, Iterable
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from rosemary.core.database import get_current_time
from rosemary.core.settings import Settings

# Longer than any job's timeout and the idle timeout of an upload.
ABANDONED_FILE_AGE = timedelta(hours=3)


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
