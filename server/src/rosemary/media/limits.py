"""The limits of each kind of media item, and of a user's uploads."""

import math
from dataclasses import dataclass
from datetime import timedelta

from rosemary.core.rate_limits import RateLimit
from rosemary.media.errors import MediaTooLargeError, MediaTooLongError, MediaTooManyPixelsError
from rosemary.media.models import MediaKind

# The binary unit, so that a file is accepted whichever unit the user's device displays.
MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 500 * MEGABYTE
MAX_PHOTO_MEGAPIXELS = 250
MAX_VIDEO_MEGAPIXELS = 36
UPLOADS_PER_USER = RateLimit("uploads", 2000, timedelta(hours=1))
# Bounds the files that use no quota: failed items, and profile photos that await processing.
UPLOADED_MEGABYTES_PER_USER = RateLimit("uploaded_megabytes", 100 * 1024, timedelta(days=1))


@dataclass(frozen=True)
class KindLimits:
    free_count: int
    plus_count: int
    max_bytes: int = MAX_FILE_BYTES
    max_duration_sec: int | None = None


LIMITS_BY_KIND = {
    MediaKind.PHOTO: KindLimits(free_count=30, plus_count=500, max_bytes=25 * MEGABYTE),
    MediaKind.VIDEO: KindLimits(free_count=3, plus_count=50, max_duration_sec=5 * 60),
    MediaKind.AUDIO: KindLimits(free_count=5, plus_count=100, max_duration_sec=15 * 60),
}


def count_megabytes(byte_count: int) -> int:
    return math.ceil(byte_count / MEGABYTE)


def get_max_bytes(kind: MediaKind | None) -> int:
    return LIMITS_BY_KIND[kind].max_bytes if kind else MAX_FILE_BYTES


def check_byte_count(byte_count: int, kind: MediaKind | None) -> None:
    limit = get_max_bytes(kind)
    if byte_count > limit:
        raise MediaTooLargeError(
            f"The file exceeds the limit of {limit} bytes.", details={"limitBytes": limit}
        )


def check_duration(duration_sec: int, kind: MediaKind) -> None:
    limit = LIMITS_BY_KIND[kind].max_duration_sec
    if limit is not None and duration_sec > limit:
        raise MediaTooLongError(
            f"The {kind} duration of {duration_sec} s exceeds the limit of {limit} s.",
            details={"kind": kind.value, "durationSec": duration_sec, "limitSec": limit},
        )


def check_pixel_count(width: int, height: int, max_megapixels: int) -> None:
    megapixels = math.ceil(width * height / 1_000_000)
    if megapixels > max_megapixels:
        raise MediaTooManyPixelsError(
            f"The size {width}x{height} exceeds the limit of {max_megapixels} megapixels.",
            details={"megapixels": megapixels, "limitMegapixels": max_megapixels},
        )
