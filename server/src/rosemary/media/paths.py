"""The files of a media item."""

from enum import StrEnum
from pathlib import Path

from rosemary.core.settings import Settings
from rosemary.core.storage import get_storage_directory
from rosemary.media.models import MediaItem, MediaKind


class Rendition(StrEnum):
    """The value is both the file name and the last segment of the URL."""

    SMALL = "small.webp"
    MEDIUM = "medium.webp"
    LARGE = "large.webp"
    VIDEO = "video.mp4"
    AUDIO = "audio.m4a"


IMAGE_RENDITIONS = (Rendition.SMALL, Rendition.MEDIUM, Rendition.LARGE)
RENDITIONS_BY_KIND = {
    MediaKind.PHOTO: IMAGE_RENDITIONS,
    MediaKind.VIDEO: (*IMAGE_RENDITIONS, Rendition.VIDEO),
    MediaKind.AUDIO: (Rendition.AUDIO,),
}
MAIN_RENDITION_BY_KIND = {
    MediaKind.PHOTO: Rendition.LARGE,
    MediaKind.VIDEO: Rendition.VIDEO,
    MediaKind.AUDIO: Rendition.AUDIO,
}


def get_item_directory(settings: Settings, item: MediaItem) -> Path:
    return get_storage_directory(settings, item.memorial_id, item.storage_id)


def get_original_path(settings: Settings, item: MediaItem) -> Path:
    return get_item_directory(settings, item) / f"original.{item.original_extension}"


def get_rendition_path(settings: Settings, item: MediaItem, rendition: Rendition) -> Path:
    return get_item_directory(settings, item) / rendition
