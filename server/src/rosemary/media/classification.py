"""Classifies an uploaded file by its content and applies the limits of its kind."""

import asyncio
from dataclasses import dataclass
from pathlib import Path

from rosemary.media.errors import MediaDamagedError
from rosemary.media.file_formats import detect_extension
from rosemary.media.images import LOADER_BY_EXTENSION, read_image_size
from rosemary.media.limits import (
    MAX_PHOTO_MEGAPIXELS,
    MAX_VIDEO_MEGAPIXELS,
    check_duration,
    check_pixel_count,
)
from rosemary.media.models import MediaKind
from rosemary.media.probe import measure_duration, probe_file

PROBE_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Classification:
    kind: MediaKind
    extension: str
    duration_sec: int | None = None


async def classify_file(path: Path) -> Classification:
    """Read only the structure of the file. Damaged pixels or samples surface in the worker."""
    extension = await asyncio.to_thread(detect_extension, path)
    if extension in LOADER_BY_EXTENSION:
        size = await asyncio.to_thread(read_image_size, path, extension)
        check_pixel_count(size.width, size.height, MAX_PHOTO_MEGAPIXELS)
        return Classification(MediaKind.PHOTO, extension)

    try:
        async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
            probe = await probe_file(path)
            duration = await measure_duration(path, probe)
    except TimeoutError as error:
        raise MediaDamagedError(f"Probing exceeded {PROBE_TIMEOUT_SECONDS} s.") from error
    if probe.video:
        check_pixel_count(probe.video.width, probe.video.height, MAX_VIDEO_MEGAPIXELS)
    kind = MediaKind.VIDEO if probe.video else MediaKind.AUDIO
    # Rounding accepts a recording that a camera stopped a few frames after the limit.
    duration_sec = max(1, round(duration))
    check_duration(duration_sec, kind)
    return Classification(kind, extension, duration_sec)
