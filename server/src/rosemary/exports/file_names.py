"""File names that every operating system accepts, and that need no quoting in a header."""

import re
from collections import Counter
from collections.abc import Iterable
from pathlib import PureWindowsPath
from uuid import UUID

from anyascii import anyascii

from rosemary.media.models import MediaItem, MediaKind

MAX_STEM_LENGTH = 60
DIRECTORY_BY_KIND = {
    MediaKind.PHOTO: "photos",
    MediaKind.VIDEO: "videos",
    MediaKind.AUDIO: "recordings",
}


def build_file_name(prefix: str, text: str, extension: str) -> str:
    """Join `prefix` and the ASCII words of `text`. `prefix` rules out Windows' device names."""
    words = re.findall("[A-Za-z0-9_]+", anyascii(text))
    stem = "-".join([prefix, *words])[:MAX_STEM_LENGTH].rstrip("-")
    return f"{stem}.{extension}"


def assign_original_paths(items: Iterable[MediaItem]) -> dict[UUID, str]:
    """Return the archive path of each original. Numbering keeps the order and the names unique."""
    file_counts: Counter[str] = Counter()
    paths = {}
    for item in items:
        directory = "profile-photo" if item.is_profile_photo else DIRECTORY_BY_KIND[item.kind]
        file_counts[directory] += 1
        # `PureWindowsPath` splits at both kinds of slash.
        stem = PureWindowsPath(item.original_name).stem
        file_name = build_file_name(f"{file_counts[directory]:03}", stem, item.original_extension)
        paths[item.id] = f"originals/{directory}/{file_name}"
    return paths
